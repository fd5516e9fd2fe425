import { create } from "zustand";
import type { PackageInfo } from "@/lib/map-package/package-info";
import type { EngineClient, MapUrls } from "@/platform/engine/engine-client";
import type { Manifest } from "@/types/api";
import type { FaultCode } from "./download-fault";

export type MapPackageState =
  "notDownloaded" | "downloading" | "paused" | "installed" | "updateAvailable" | "failed";

export interface MapPackageStore {
  state: MapPackageState;
  /** These three are set while a map is open, during an update too, and change together at a swap. */
  info?: PackageInfo;
  urls?: MapUrls;
  engine?: EngineClient;
  /** The server's package, when it is not the installed one. */
  offer?: Manifest;
  /** Of the offer. */
  downloadedBytes: number;
  freeBytes?: number;
  isChecking: boolean;
  /** The last check found nothing newer. */
  isUpToDate: boolean;
  /** An update is installed, and replaces the open map when the trip ends. */
  isWaitingForTrip: boolean;
  fault?: FaultCode;
}

export const useMapPackageStore = create<MapPackageStore>(() => ({
  state: "notDownloaded",
  downloadedBytes: 0,
  isChecking: false,
  isUpToDate: false,
  isWaitingForTrip: false,
}));

export function currentEngine(): EngineClient | undefined {
  return useMapPackageStore.getState().engine;
}

/** For the unpacked glyphs, and so that the map does not take the device's last bytes. */
const SPARE_BYTES = 20_000_000;

/** The free space that the rest of the download needs. The installed map stays until the swap, and frees none. */
export function neededBytes({ offer, downloadedBytes }: MapPackageStore): number {
  return offer ? offer.sizeBytes - downloadedBytes + SPARE_BYTES : 0;
}

export function lacksSpace(store: MapPackageStore): boolean {
  return store.freeBytes !== undefined && store.freeBytes < neededBytes(store);
}
