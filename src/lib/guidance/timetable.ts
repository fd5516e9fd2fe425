import { type PathSegment, type RoadPath, segmentDurationS } from "../routing/road-path";
import { segmentIndexAt } from "./route-lookup";
import { TIMING } from "./thresholds";

/**
 * A car that is early or late meets other speeds than the route was planned with. The rest of the
 * route is timed again and again, a few segments at each fix, so that no fix pays for all of it.
 */
export interface Timetable {
  /** The last finished timing, over the planned time for the same stretch. */
  pace: number;
  sweep?: { nextSegment: number; startMs: number; elapsedS: number; plannedS: number };
}

function shareLeft({ startM, lengthM }: PathSegment, alongM: number): number {
  return lengthM > 0 ? Math.max(0, Math.min(1, 1 - (alongM - startM) / lengthM)) : 0;
}

function plannedLeftS(path: RoadPath, alongM: number): number {
  const segment = path.segments[segmentIndexAt(path, alongM)];
  return Math.max(0, path.durationS - segment.startS - segment.durationS * (1 - shareLeft(segment, alongM)));
}

function startSweep(path: RoadPath, alongM: number, nowMs: number): NonNullable<Timetable["sweep"]> {
  const index = segmentIndexAt(path, alongM);
  const segment = path.segments[index];
  const elapsedS = segmentDurationS(segment, nowMs) * shareLeft(segment, alongM);
  return { nextSegment: index + 1, startMs: nowMs, elapsedS, plannedS: plannedLeftS(path, alongM) };
}

export function retime(
  path: RoadPath,
  { pace, sweep }: Timetable,
  alongM: number,
  nowMs: number,
  segmentCount: number = TIMING.segmentsPerFix,
): Timetable {
  const current = sweep ?? startSweep(path, alongM, nowMs);
  const end = Math.min(path.segments.length, current.nextSegment + segmentCount);
  let elapsedS = current.elapsedS;
  for (let index = current.nextSegment; index < end; index++) {
    elapsedS += segmentDurationS(path.segments[index], current.startMs + elapsedS * 1000);
  }
  if (end < path.segments.length) return { pace, sweep: { ...current, nextSegment: end, elapsedS } };
  return { pace: current.plannedS > 0 ? elapsedS / current.plannedS : 1 };
}

export function remainingS(path: RoadPath, { pace }: Timetable, alongM: number): number {
  return plannedLeftS(path, alongM) * pace;
}

/** For each segment, the traffic delay on those after it. */
export function trafficDelaysAfterS({ segments }: RoadPath): Float64Array {
  const delaysS = new Float64Array(segments.length);
  for (let index = segments.length - 2; index >= 0; index--) {
    delaysS[index] = delaysS[index + 1] + segments[index + 1].trafficDelayS;
  }
  return delaysS;
}

export function trafficDelayLeftS(path: RoadPath, delaysAfterS: Float64Array, alongM: number): number {
  const index = segmentIndexAt(path, alongM);
  return delaysAfterS[index] + path.segments[index].trafficDelayS * shareLeft(path.segments[index], alongM);
}
