import { useMemo } from "react";
import type { LatLon } from "@/lib/geo/coordinates";
import { usePositionStore } from "@/store/position-store";

/** Where the car was when the screen opened, or at its first fix: a list must not reorder under a finger. */
export function usePositionAtOpening(): LatLon | undefined {
  const hasFix = usePositionStore(({ fix }) => fix !== undefined);
  return useMemo(() => {
    const { fix } = usePositionStore.getState();
    return hasFix && fix ? { lat: fix.lat, lon: fix.lon } : undefined;
  }, [hasFix]);
}
