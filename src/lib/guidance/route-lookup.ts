import type { Maneuver, Route } from "../directions/route";
import { bearingDeg } from "../geo/coordinates";
import { bearingAlongDeg, pointAlong } from "../geo/measured-line";
import type { PathSegment, RoadPath } from "../routing/road-path";
import { PROMPTS } from "./thresholds";

const BEARING_SPAN_M = 12;

/** In a list sorted by `distanceOf`, the index of the first item beyond `alongM`; the length if none is. */
export function firstIndexBeyond<Item>(
  items: readonly Item[],
  alongM: number,
  distanceOf: (item: Item) => number,
): number {
  let low = 0;
  let high = items.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (distanceOf(items[middle]) <= alongM) low = middle + 1;
    else high = middle;
  }
  return low;
}

const startOf = (segment: PathSegment): number => segment.startM;
const endOf = (maneuver: Maneuver): number => maneuver.endDistanceM;

export function segmentIndexAt({ segments }: RoadPath, alongM: number): number {
  return Math.max(0, firstIndexBeyond(segments, alongM, startOf) - 1);
}

export function segmentAt(path: RoadPath, alongM: number): PathSegment {
  return path.segments[segmentIndexAt(path, alongM)];
}

/** Never `depart`, and `arrive` to the end. */
export function maneuverIndexAt({ maneuvers }: Route, alongM: number): number {
  const index = firstIndexBeyond(maneuvers, alongM - PROMPTS.passedM, endOf);
  return Math.min(maneuvers.length - 1, Math.max(1, index));
}

/** The way that the route goes on from a spot: at a corner, the way out of it. */
export function onwardBearingDeg({ line, distanceM }: RoadPath, alongM: number): number {
  const fromM = Math.max(0, Math.min(alongM, distanceM - BEARING_SPAN_M));
  if (distanceM < BEARING_SPAN_M) return bearingAlongDeg(line, fromM);
  return bearingDeg(pointAlong(line, fromM), pointAlong(line, fromM + BEARING_SPAN_M));
}

/** The maneuver after this one, when the two are told as one. */
export function chainedManeuverIndex(route: Route, index: number, speedMps = 0): number | undefined {
  const then: Maneuver | undefined = route.maneuvers[index + 1];
  if (!then) return undefined;
  const gapM = then.atDistanceM - route.maneuvers[index].endDistanceM;
  const roadMps = segmentAt(route, then.atDistanceM - gapM / 2).freeFlowKmh / 3.6;
  return gapM <= Math.max(PROMPTS.chainM, PROMPTS.chainS * Math.max(speedMps, roadMps))
    ? index + 1
    : undefined;
}

/** The limit, or where there is none, a little over the usual speed. */
export function allowedMpsAt(path: RoadPath, alongM: number): number {
  const { road, freeFlowKmh } = segmentAt(path, alongM);
  return (road.speedLimitKmh ?? freeFlowKmh * 1.25) / 3.6;
}
