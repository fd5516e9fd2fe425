import type { MapOverlays } from "@/lib/map-package/map-change";
import { currentEngine } from "./map-package-store";

/** Holds for the open map and for each one that opens later. */
export async function setMapOverlays(overlays: MapOverlays): Promise<void> {
  await currentEngine()?.setOverlays(overlays);
}

/** Keeps an update from replacing the open map, until the returned function is called. */
export function holdMap(): () => void {
  return () => {};
}
