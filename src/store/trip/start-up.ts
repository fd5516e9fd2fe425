import { distanceM } from "@/lib/geo/coordinates";
import { currentEngine } from "../map-package/map-package-store";
import { useRoadAlertsStore } from "../online/road-alerts-store";
import { usePositionStore } from "../position-store";
import { useSettingsStore } from "../settings-store";
import { startPositionFeed } from "./position-feed";
import { positionOnMap } from "./preview-origin";
import { startTripNotices } from "./trip-notices";
import { useTripStore } from "./trip-store";
import { startUnfinishedTrip } from "./unfinished-trip";

const PREVIEW_MOVED_M = 300;

/** A preview follows the car: when the first position comes, and when it has moved well away. */
function replanPreviewAsCarMoves(): void {
  const engine = currentEngine();
  const { state, isRouting, plannedAt, replan } = useTripStore.getState();
  const fix = engine && state === "preview" && !isRouting ? positionOnMap(engine) : undefined;
  if (fix && (!plannedAt || distanceM(fix, plannedAt) > PREVIEW_MOVED_M)) replan();
}

export async function startTrips(): Promise<void> {
  usePositionStore.subscribe(replanPreviewAsCarMoves);
  useTripStore.subscribe(({ isRouting }, previous) => {
    if (previous.isRouting && !isRouting) queueMicrotask(replanPreviewAsCarMoves);
  });
  useSettingsStore.subscribe(({ avoidTolls, avoidUnpaved }, previous) => {
    if (avoidTolls !== previous.avoidTolls || avoidUnpaved !== previous.avoidUnpaved)
      useTripStore.getState().replan();
  });
  useRoadAlertsStore.subscribe(({ cameras, incidents, changes }, previous) => {
    if (cameras !== previous.cameras) useTripStore.getState().setCameras(cameras);
    if (incidents !== previous.incidents || changes !== previous.changes) useTripStore.getState().replan();
  });
  await Promise.all([startPositionFeed(), startTripNotices(), startUnfinishedTrip()]);
}
