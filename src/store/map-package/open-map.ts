import type { MapOverlays } from "@/lib/map-package/map-change";
import type { OpenMap } from "@/platform/engine/engine-client";
import { useMapPackageStore } from "./map-package-store";

let openMap: OpenMap | undefined;
let overlays: MapOverlays | undefined;
const holds = new Set<symbol>();
let onLastRelease: (() => void) | undefined;

/** Holds for the open map and for each one that opens later. */
export async function setMapOverlays(next: MapOverlays): Promise<void> {
  overlays = next;
  await openMap?.engine.setOverlays(next);
}

/** Keeps an update from replacing the open map, until the returned function is called. */
export function holdMap(): () => void {
  const hold = Symbol();
  holds.add(hold);
  return () => {
    holds.delete(hold);
    if (holds.size === 0) onLastRelease?.();
  };
}

/** Makes `next` the open map, with the overlays on it, once no trip holds the present one. */
export async function switchToMap(next: OpenMap): Promise<void> {
  const previous = openMap;
  let applied: MapOverlays | undefined;
  // A trip can start, and overlays can change, during either wait.
  for (;;) {
    if (previous && holds.size > 0) {
      useMapPackageStore.setState({ isWaitingForTrip: true });
      await new Promise<void>((resolve) => (onLastRelease = resolve));
    } else if (overlays && applied !== overlays) {
      applied = overlays;
      // Traffic names the segments of one map version, and is fetched again for the next.
      const incidents = previous ? [] : applied.incidents;
      await next.engine.setOverlays({ ...applied, incidents }).catch(console.error);
    } else break;
  }
  openMap = next;
  useMapPackageStore.setState({
    engine: next.engine,
    info: next.engine.info,
    urls: next.urls,
    isWaitingForTrip: false,
  });
  await previous?.close().catch(console.warn);
}
