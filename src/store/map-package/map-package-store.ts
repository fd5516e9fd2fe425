import { create } from "zustand";
import type { PackageInfo } from "@/lib/map-package/package-info";
import type { EngineClient, MapUrls } from "@/platform/engine/engine-client";

export type MapPackageState =
  "notDownloaded" | "downloading" | "paused" | "installed" | "updateAvailable" | "failed";

export interface MapPackageStore {
  state: MapPackageState;
  /** These three are set while a map is open, during an update too, and change together at a swap. */
  info?: PackageInfo;
  urls?: MapUrls;
  engine?: EngineClient;
}

export const useMapPackageStore = create<MapPackageStore>(() => ({ state: "notDownloaded" }));

export function currentEngine(): EngineClient | undefined {
  return useMapPackageStore.getState().engine;
}
