import { noticePrompt, speakingTimeS } from "../directions/prompts";
import { announceAlerts } from "./announce-alerts";
import { announceManeuvers } from "./announce-maneuvers";
import { angleBetweenDeg } from "./motion";
import { LAST_MARK_M, reachedMarkM, roomToSpeakS, type Spot } from "./prompt-marks";
import { maneuverIndexAt } from "./route-lookup";
import { isVoiceBusy, oweInstruction, speak } from "./speak";
import { GPS, MATCHING, PROMPTS } from "./thresholds";
import type { Step, Trip } from "./trip";

/** A car that runs on past a turn is still matched to the corner, and must not hear what follows it. */
function followsRoute({ deviation, match, motion, course }: Trip): boolean {
  const isAtStart = match.alongM <= PROMPTS.passedM;
  if (isAtStart && (!deviation.hasJoined || course.route.maneuvers[1].type === "uturn")) return true;
  const headingDeg = motion?.headingDeg ?? match.bearingDeg;
  return deviation.isOnRoute && angleBetweenDeg(headingDeg, match.bearingDeg) <= PROMPTS.facingRouteDeg;
}

/** Across a short gap in the fixes, the car is taken to go on as it was, but not past a maneuver. */
function spotNow({ trip, nowMs }: Step): Spot | undefined {
  const { match, motion, course } = trip;
  const speedMps = motion?.speedMps ?? 0;
  const ageS = (nowMs - trip.lastSignalMs) / 1000;
  if (ageS > GPS.coastS) return undefined;
  if (ageS < GPS.overdueS) return { alongM: match.alongM, speedMps };
  const { atDistanceM } = course.route.maneuvers[maneuverIndexAt(course.route, match.alongM)];
  const alongM = match.alongM + speedMps * ageS;
  return alongM < atDistanceM - MATCHING.doubtM ? { alongM, speedMps } : undefined;
}

function announceSignalBack(step: Step, spot: Spot): void {
  const { trip } = step;
  const { route } = trip.course;
  const text = noticePrompt({ kind: "gpsBack" }, trip.wording);
  const maneuver = route.maneuvers[maneuverIndexAt(route, spot.alongM)];
  const markM = reachedMarkM(maneuver, spot) ?? Infinity;
  const isPromptDue = markM === LAST_MARK_M || maneuver.atDistanceM - spot.alongM >= markM;
  const hasTime = !isPromptDue && speakingTimeS(text) <= roomToSpeakS(trip, spot);
  trip.speech = { ...trip.speech, hasToldLoss: false };
  oweInstruction(step);
  if (hasTime && !isVoiceBusy(step)) speak(step, text);
}

/** Says what is due now. Nothing is used up while the voice has to keep quiet. */
export function announce(step: Step): void {
  const { trip } = step;
  if (trip.state !== "guiding" || trip.isSilent || trip.isSearching || !followsRoute(trip)) return;
  const spot = spotNow(step);
  if (!spot) return;
  if (trip.speech.hasToldLoss) announceSignalBack(step, spot);
  announceManeuvers(step, spot);
  announceAlerts(step, spot);
}
