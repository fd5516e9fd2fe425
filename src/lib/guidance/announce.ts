import { noticePrompt, speakingTimeS } from "../directions/prompts";
import { announceAlerts, announceCameraAtStart } from "./announce-alerts";
import { announceManeuvers } from "./announce-maneuvers";
import { accuracyOf } from "./fix";
import { angleBetweenDeg } from "./motion";
import { LAST_MARK_M, reachedMarkM, roomToSpeakS } from "./prompt-marks";
import { maneuverIndexAt } from "./route-lookup";
import { isVoiceBusy, oweInstruction, speak, speakNotice } from "./speak";
import { type Spot, spotAt } from "./spot";
import { PROMPTS, REROUTE } from "./thresholds";
import type { Step, Trip } from "./trip";

/** A car that runs on past a turn is still matched to the corner, and must not hear what follows it. */
function followsRoute({ deviation, match, motion, course }: Trip): boolean {
  const isAtStart = match.alongM <= PROMPTS.passedM;
  if (isAtStart && (!deviation.hasJoined || course.route.maneuvers[1].type === "uturn")) return true;
  const headingDeg = motion?.headingDeg ?? match.bearingDeg;
  return deviation.isOnRoute && angleBetweenDeg(headingDeg, match.bearingDeg) <= PROMPTS.facingRouteDeg;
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

/** "Rerouting" must not take the only seconds that there are to tell the new route's first turn. */
function announceRerouting(step: Step, sinceMs: number): void {
  const { trip, nowMs } = step;
  const isFound = trip.state === "guiding";
  if (!isFound && nowMs - sinceMs < REROUTE.noticeAfterS * 1000) return;
  trip.speech = { ...trip.speech, untoldDepartureMs: undefined };
  const { distanceToManeuverM, speedMps } = trip.progress;
  const urgentM = REROUTE.urgentTurnS * speedMps + (trip.motion ? accuracyOf(trip.motion.fix) : 0);
  if (!isFound || distanceToManeuverM > urgentM) speakNotice(step, { kind: "rerouting" });
}

/** Says what is due now. Nothing is used up while the voice has to keep quiet. */
export function announce(step: Step): void {
  const { trip } = step;
  if (trip.speech.untoldDepartureMs !== undefined) announceRerouting(step, trip.speech.untoldDepartureMs);
  if (trip.state !== "guiding" || trip.isSilent || trip.isSearching || !followsRoute(trip)) return;
  const spot = spotAt(trip, step.nowMs);
  if (!spot || step.nowMs < (trip.speech.heldUntilMs ?? -Infinity)) return;
  if (trip.speech.owes === "departure") announceCameraAtStart(step, spot);
  if (trip.speech.hasToldLoss) announceSignalBack(step, spot);
  announceManeuvers(step, spot);
  announceAlerts(step, spot);
}
