import type { Road, RoadClass } from "../map-package/road";
import type { PathSegment } from "../routing/road-path";
import { isSameRoad } from "./road-names";
import { HIGHWAY_KMH } from "./thresholds";

/** How large a road looks from the driver's seat. */
const SIZES: Record<RoadClass, number> = {
  motorway: 7,
  trunk: 6,
  primary: 5,
  secondary: 4,
  tertiary: 3,
  unclassified: 2,
  residential: 2,
  livingStreet: 1,
  service: 0,
  track: 0,
  ferry: 0,
};

/**
 * How another road at a junction compares with the one that the route takes.
 * "minor" is a driveway or farm track; "main" looks more like the way on than the route does.
 */
export type Standing = "minor" | "lesser" | "equal" | "main";

export function sizeOf(road: Road): number {
  return road.isLocalAccess ? Math.min(1, SIZES[road.roadClass]) : SIZES[road.roadClass];
}

/** How much a road looks like the continuation of another. */
function continuity(from: Road, to: Road): number {
  const keepsName = isSameRoad(from, to) && (from.isLink || !to.isLink);
  const shrinkage = Math.max(0, sizeOf(from) - sizeOf(to));
  const becomesLink = to.isLink && !from.isLink;
  const losesPaving = to.isUnpaved && !from.isUnpaved;
  return (keepsName ? 2 : 0) - shrinkage - (becomesLink ? 2 : 0) - (losesPaving ? 1 : 0);
}

export function standingOf(other: Road, from: Road, taken: Road): Standing {
  const lead = continuity(from, taken) - continuity(from, other);
  const sizeLead = sizeOf(taken) - sizeOf(other);
  if (lead >= 0 && sizeLead >= (sizeOf(other) === 0 ? 1 : 3) && sizeOf(other) <= 2 && lead >= 2)
    return "minor";
  if (lead >= 2 || (lead >= 0 && sizeOf(other) === 0 && sizeLead > 0)) return "lesser";
  return lead <= -2 ? "main" : "equal";
}

export function speedKmhOf({ road, freeFlowKmh }: PathSegment): number {
  return road.speedLimitKmh ?? freeFlowKmh;
}

/** A road that is left by exits and joined by merging. */
export function isHighway(segment: PathSegment): boolean {
  const { road } = segment;
  if (road.isLink) return false;
  if (road.roadClass === "motorway") return true;
  return (
    road.isOneWay &&
    (road.roadClass === "trunk" || (sizeOf(road) >= SIZES.secondary && speedKmhOf(segment) >= HIGHWAY_KMH))
  );
}
