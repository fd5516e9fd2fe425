import type { Maneuver, Route } from "../directions/route";
import { allowedMpsAt, maneuverIndexAt } from "./route-lookup";
import type { Spot } from "./spot";
import { MOTION, PROMPTS } from "./thresholds";
import type { Trip } from "./trip";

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
  const { route } = trip.course;
  const topMps = Math.max(speedMps, allowedMpsAt(route, alongM), allowedMpsAt(route, alongM + aheadM));
  const speedingUpS = (topMps - speedMps) / MOTION.usualAccelerationMps2;
  const speedingUpM = ((topMps + speedMps) / 2) * speedingUpS;
  if (aheadM >= speedingUpM) return speedingUpS + (aheadM - speedingUpM) / topMps;
  return (
    (Math.sqrt(speedMps ** 2 + 2 * MOTION.usualAccelerationMps2 * aheadM) - speedMps) /
    MOTION.usualAccelerationMps2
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

/** The room for a last prompt that may run on a little past its maneuver, though never as far as the next one. */
export function roomToRunOnS(trip: Trip, spot: Spot, index: number): number {
  const [maneuver, next] = trip.course.route.maneuvers.slice(index, index + 2);
  if (!next) return Infinity;
  // Among maneuvers, a car does not speed up to what the road allows.
  const untilS = (atM: number): number => (atM - spot.alongM) / Math.max(spot.speedMps, PROMPTS.corneringMps);
  const runOnS = Math.min(untilS(maneuver.endDistanceM) + PROMPTS.runOnS, untilS(next.atDistanceM) - 1);
  return Math.max(roomToSpeakS(trip, spot), runOnS);
}
