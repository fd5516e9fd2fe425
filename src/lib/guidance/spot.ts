import { secondsBetween } from "./fix";
import type { Motion } from "./motion";
import { allowedMpsAt, maneuverIndexAt } from "./route-lookup";
import { GPS, MATCHING, MOTION, PROMPTS } from "./thresholds";
import type { Trip } from "./trip";

/** Where the car is for the voice. During a short gap between fixes, it is ahead of the last match. */
export interface Spot {
  alongM: number;
  speedMps: number;
  /** How far before its mark a prompt starts. */
  leadM: number;
}

/** Once a fix has failed to come, a mark that lies beyond the longest coast waits for the signal. */
function coastingLeadS(motion: Motion | undefined, ageS: number): number {
  const previous = motion?.earlier[motion.earlier.length - 1];
  const isFixMissing = motion && previous && ageS > secondsBetween(previous, motion.fix);
  return isFixMissing ? Math.min(PROMPTS.coastingLeadS, GPS.coastS - ageS) : PROMPTS.coastingLeadS;
}

/** The car is taken to go on braking until it stands, or speeding up to what the road allows. */
function coasted({ match, motion, course }: Trip, forS: number): Spot {
  const { speedMps: lastMps = 0, accelerationMps2 = 0 } = motion ?? {};
  const topMps = Math.max(lastMps, allowedMpsAt(course.route, match.alongM));
  const speedMps = Math.min(topMps, Math.max(0, lastMps + accelerationMps2 * forS));
  const changingS = accelerationMps2 === 0 ? 0 : (speedMps - lastMps) / accelerationMps2;
  const drivenM = ((lastMps + speedMps) / 2) * changingS + speedMps * (forS - changingS);
  return { alongM: match.alongM + drivenM, speedMps, leadM: coastingLeadS(motion, forS) * speedMps };
}

/** Undefined when the last fix is too old or too doubtful to speak for, or the car may have passed a maneuver since. */
export function spotAt(trip: Trip, nowMs: number): Spot | undefined {
  const { match, motion, course } = trip;
  const ageS = (nowMs - trip.lastSignalMs) / 1000;
  if (ageS > GPS.coastS || motion?.isUnknown) return undefined;
  if (ageS < GPS.overdueS) {
    const speedMps = motion?.speedMps ?? 0;
    const noiseMps = motion?.fix.speedMps === undefined ? MOTION.measuredNoiseMps : 0;
    return { alongM: match.alongM, speedMps, leadM: PROMPTS.leadS * Math.max(0, speedMps - noiseMps) };
  }
  // One bare fix does not show whether the car stands or drives.
  if (motion?.earlier.length === 0 && motion.fix.speedMps === undefined) return undefined;
  const spot = coasted(trip, ageS);
  const { atDistanceM } = course.route.maneuvers[maneuverIndexAt(course.route, match.alongM)];
  return spot.alongM < atDistanceM - MATCHING.doubtM ? spot : undefined;
}
