import type { NearbyRoad } from "../routing/road-path";
import { angleBetweenDeg, type Motion } from "./motion";
import { MATCHING } from "./thresholds";

/** A nearby road as the car would be driving it: `bearingDeg` and `segmentId` are in its direction. */
export interface RoadFit extends NearbyRoad {
  /** Offset and heading together, in metres. */
  misfitM: number;
}

const SAME_ROAD_BONUS_M = 4;
const LOCAL_ACCESS_COST_M = 6;

export function headingCostM(headingDeg: number | undefined, roadBearingDeg: number): number {
  if (headingDeg === undefined) return 0;
  return (angleBetweenDeg(headingDeg, roadBearingDeg) / 180) * MATCHING.oppositeHeadingM;
}

function asDriven(nearby: NearbyRoad, headingDeg: number): NearbyRoad {
  if (nearby.road.isOneWay || angleBetweenDeg(headingDeg, nearby.bearingDeg) <= 90) return nearby;
  return { ...nearby, bearingDeg: (nearby.bearingDeg + 180) % 360, segmentId: nearby.segmentId ^ 1 };
}

/** The road that a moving car is following, if any. A standing car is still where it was. */
export function roadUnderCar(
  { fix, headingDeg }: Motion,
  nearbyRoads: readonly NearbyRoad[],
  last: RoadFit | undefined,
): RoadFit | undefined {
  if (headingDeg === undefined)
    return nearbyRoads.some((each) => each.segmentId >> 1 === (last?.segmentId ?? -2) >> 1)
      ? last
      : undefined;
  const reachM = 2 * Math.max(MATCHING.onRoadM, fix.accuracyM ?? 0);
  let best: RoadFit | undefined;
  for (const nearby of nearbyRoads) {
    const driven = asDriven(nearby, headingDeg);
    if (driven.offsetM > reachM || angleBetweenDeg(headingDeg, driven.bearingDeg) > MATCHING.onRoadDeg)
      continue;
    const { name, isLocalAccess } = driven.road;
    const isSameRoad =
      driven.segmentId === last?.segmentId || (name !== undefined && name === last?.road.name);
    const misfitM =
      driven.offsetM +
      headingCostM(headingDeg, driven.bearingDeg) +
      (isLocalAccess ? LOCAL_ACCESS_COST_M : 0) -
      (isSameRoad ? SAME_ROAD_BONUS_M : 0);
    if (!best || misfitM < best.misfitM) best = { ...driven, misfitM };
  }
  return best;
}
