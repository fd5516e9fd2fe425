import type { Maneuver, Route } from "../directions/route";
import { maneuverIndexAt, segmentAt } from "./route-lookup";
import { PROMPTS } from "./thresholds";
import type { Trip } from "./trip";

/** Where the car is for the voice. During a short gap between fixes, it is ahead of the last match. */
export interface Spot {
  alongM: number;
  speedMps: number;
  /** How far before its mark a prompt starts. */
  leadM: number;
}

export const LAST_MARK_M = PROMPTS.slowMarksM[PROMPTS.slowMarksM.length - 1];

/** Furthest first. */
export function marksOf({ approachKmh }: Maneuver): readonly number[] {
  return approachKmh > PROMPTS.fastRoadKmh ? PROMPTS.fastMarksM : PROMPTS.slowMarksM;
}

/** The nearest mark that the car has reached, or is about to. */
export function reachedMarkM(maneuver: Maneuver, { alongM, leadM }: Spot): number | undefined {
  const leftM = maneuver.atDistanceM - alongM - leadM;
  return marksOf(maneuver)
    .filter((markM) => leftM <= markM)
    .pop();
}

export function doneMarkM({ speech }: Trip, maneuverIndex: number): number {
  if (speech.maneuverIndex === maneuverIndex) return speech.markM;
  return speech.maneuverIndex > maneuverIndex ? 0 : Infinity;
}

/** The first mark of the following maneuver that lies beyond this one. */
export function nextOwnMarkAtM({ maneuvers }: Route, index: number): number | undefined {
  const next: Maneuver | undefined = maneuvers[index + 1];
  if (!next) return undefined;
  return marksOf(next)
    .map((markM) => next.atDistanceM - markM)
    .find((atM) => atM > maneuvers[index].endDistanceM);
}

/** The least time that the car needs, speeding up to what the road allows. */
export function soonestS(trip: Trip, { alongM, speedMps }: Spot, aheadM: number): number {
  const allowedMps = (atM: number): number => {
    const { road, freeFlowKmh } = segmentAt(trip.course.route, atM);
    return (road.speedLimitKmh ?? freeFlowKmh * 1.25) / 3.6;
  };
  const topMps = Math.max(speedMps, allowedMps(alongM), allowedMps(alongM + aheadM));
  const speedingUpS = (topMps - speedMps) / PROMPTS.accelerationMps2;
  const speedingUpM = ((topMps + speedMps) / 2) * speedingUpS;
  if (aheadM >= speedingUpM) return speedingUpS + (aheadM - speedingUpM) / topMps;
  return (
    (Math.sqrt(speedMps ** 2 + 2 * PROMPTS.accelerationMps2 * aheadM) - speedMps) / PROMPTS.accelerationMps2
  );
}

/** How long a sentence may take if the next mark's prompt is to start on time, with a fix each second. */
export function roomToSpeakS(trip: Trip, spot: Spot): number {
  const { route } = trip.course;
  const index = maneuverIndexAt(route, spot.alongM);
  const maneuver = route.maneuvers[index];
  const doneM = Math.min(doneMarkM(trip, index), reachedMarkM(maneuver, spot) ?? Infinity);
  const ownMarkM = marksOf(maneuver).find((markM) => markM < doneM);
  if (ownMarkM !== undefined) return soonestS(trip, spot, maneuver.atDistanceM - ownMarkM - spot.alongM) - 1;

  if (index === route.maneuvers.length - 1) return Infinity;
  const dueAtM = nextOwnMarkAtM(route, index) ?? maneuver.endDistanceM;
  return soonestS(trip, spot, Math.max(0, dueAtM - spot.alongM)) - 1;
}
