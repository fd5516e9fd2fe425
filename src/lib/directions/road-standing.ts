import type { Road, RoadClass } from "../map-package/road";
import type { PathSegment } from "../routing/road-path";
import { isSameRoad, labelOf } from "./road-names";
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

/** How another road at a junction compares with the one that the route takes. */
export type Standing =
  /** A driveway or farm track, or an alley off a main road. */
  | "minor"
  /** Visibly smaller, or a ramp. */
  | "lesser"
  /** It looks the same, and only the name says that the route is the way on. */
  | "lookalike"
  | "equal"
  /** It looks more like the way on than the route does. */
  | "main";

export function sizeOf(road: Road): number {
  const size = SIZES[road.roadClass];
  if (road.isLocalAccess) return Math.min(size, SIZES.livingStreet);
  // One dirt road looks much like another, whatever its class.
  return road.isUnpaved ? Math.min(size, SIZES.tertiary) : size;
}

/** How far a road falls short of looking like the continuation of another. */
function shortfall(from: Road, to: Road): number {
  const shrinkage = Math.max(0, sizeOf(from) - sizeOf(to));
  const becomesLink = to.isLink && !from.isLink;
  const losesPaving = to.isUnpaved && !from.isUnpaved;
  return shrinkage + (becomesLink ? 2 : 0) + (losesPaving ? 1 : 0);
}

function keepsName(from: Road, to: Road): boolean {
  return isSameRoad(from, to) && (from.isLink || !to.isLink);
}

export function standingOf(other: Road, from: Road, taken: Road): Standing {
  const visibleLead = shortfall(from, other) - shortfall(from, taken);
  const lead = visibleLead + (keepsName(from, taken) ? 2 : 0) - (keepsName(from, other) ? 2 : 0);
  const size = sizeOf(other);
  const isTiny =
    visibleLead >= 2 && size <= SIZES.residential && sizeOf(taken) - size >= (size === 0 ? 2 : 3);
  // Where the main road takes a new name, a real street may well be taken for its continuation.
  if (isTiny && (size === 0 || !labelOf(from) || isSameRoad(from, taken))) return "minor";
  // Ramps are classed by where they lead, and all look the same.
  if (from.isLink && other.isLink && lead >= 0) return "equal";
  if (lead >= 2) return visibleLead >= 2 ? "lesser" : "lookalike";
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
