import { create } from "zustand";
import { containsPoint } from "@/lib/geo/coordinates";
import { failureCode } from "@/lib/http/api-failure";
import type { SpeedCamera } from "@/lib/map-package/map-change";
import { roadAlertsService } from "@/services/road-alerts.service";
import { useMapPackageStore } from "@/store/map-package/map-package-store";
import { usePositionStore } from "@/store/position-store";
import { useTripStore } from "@/store/trip/trip-store";
import type { LiveIncident } from "@/types/api";
import { createAlertCache } from "./alert-cache";
import { type Cell, cellBounds, cellsAround, pointsAhead } from "./alert-cells";
import { oneAtATime } from "./one-at-a-time";
import { refreshSubscriptions } from "./purchases";
import { signedInUserId } from "./session-store";
import { isSubscribed } from "./subscriptions-store";

/** Traffic further on will have changed by the time the car gets there. */
const TRAFFIC_REACH_M = 300_000;

export const cameraCache = createAlertCache<SpeedCamera>("speed-cameras", 24 * 3_600_000);
/** Its scope is the map version that the segment ids belong to. */
export const trafficCache = createAlertCache<LiveIncident>("traffic", 2 * 60_000);

/** The map version for which the backend no longer has traffic. */
export const useTooOldMapStore = create<{ version?: string }>(() => ({}));

/** Around the car, or around where a preview would start without one, and then along the route. */
function wantedCells(reachM: number): Cell[] {
  const { info } = useMapPackageStore.getState();
  if (!info) return [];
  const { fix } = usePositionStore.getState();
  const { route, progress } = useTripStore.getState();
  const here = fix && containsPoint(info.bounds, fix) ? fix : info.center;
  return cellsAround([here, ...(route ? pointsAhead(route.line, progress?.alongM ?? 0, reachM) : [])]);
}

async function fetchTraffic(): Promise<void> {
  const version = useMapPackageStore.getState().info?.version;
  if (!version || !isSubscribed("traffic")) return;
  try {
    await trafficCache.fill(version, wantedCells(TRAFFIC_REACH_M), (cell) =>
      roadAlertsService.incidents(cellBounds(cell), version),
    );
    useTooOldMapStore.setState({ version: undefined });
  } catch (error) {
    if (failureCode(error) === "unknownMapVersion") useTooOldMapStore.setState({ version });
    throw error;
  }
}

async function fetchCameras(): Promise<void> {
  if (!isSubscribed("speedCameras")) return;
  await cameraCache.fill("", wantedCells(Infinity), (cell) => roadAlertsService.cameras(cellBounds(cell)));
}

/** Asks the backend only for what is missing or stale, so it is cheap to call often. */
export const fetchAlertsAhead = oneAtATime(async () => {
  if (!signedInUserId()) return;
  const outcomes = await Promise.allSettled([fetchTraffic(), fetchCameras()]);
  const hasLapsed = outcomes.some(
    (outcome) => outcome.status === "rejected" && failureCode(outcome.reason) === "subscriptionRequired",
  );
  if (hasLapsed) await refreshSubscriptions();
});
