import { maneuverPrompt, noticePrompt, roundaboutExitPrompt, speakingTimeS } from "../directions/prompts";
import { isCameraDue } from "./announce-alerts";
import { doneMarkM, LAST_MARK_M, marksOf, reachedMarkM, roomToRunOnS, roomToSpeakS } from "./prompt-marks";
import { type Announcement, wordingsOf } from "./prompt-wordings";
import { maneuverIndexAt, segmentAt } from "./route-lookup";
import { busyForS, isVoiceBusy, speak } from "./speak";
import type { Spot } from "./spot";
import { MOTION, PROMPTS } from "./thresholds";
import type { Step } from "./trip";

/** Told this little before a mark, a maneuver would be heard twice in a row. */
const REPEAT_RATIO = 1.5;
/** A car that is less far past a mark is still at it. */
const AT_MARK_M = 5;

function say(step: Step, { index, leftM, markM }: Announcement, text: string, chainedIndex?: number): void {
  const distanceToManeuverM = Math.max(0, leftM);
  const interrupts = busyForS(step) > PROMPTS.longestWaitS;
  speak(step, text, { maneuverIndex: index, distanceToManeuverM, interrupts });
  step.trip.speech = { ...step.trip.speech, maneuverIndex: index, markM, chainedIndex, owes: undefined };
}

/** A prompt waits while it can. Then it queues behind, or cuts off, a notice or talk of a passed maneuver. */
function mayCutIn({ trip }: Step, { speedMps }: Spot, { index, leftM, markM }: Announcement): boolean {
  const { busyWithIndex, chainedIndex } = trip.speech;
  if (leftM - speedMps >= markM) return false;
  if (busyWithIndex === undefined) return leftM >= markM || (markM === LAST_MARK_M && leftM < 2 * speedMps);
  return (
    markM === LAST_MARK_M && busyWithIndex !== index && chainedIndex !== index && leftM < markM - speedMps
  );
}

function announceMark(step: Step, spot: Spot, announcement: Announcement): void {
  if (isVoiceBusy(step) && !mayCutIn(step, spot, announcement)) return;
  const { trip } = step;
  const { index, markM } = announcement;
  const choices = wordingsOf(trip, spot, announcement);
  // The next mark can slip if this prompt tells of it, or is the only chance to say the street's name.
  const mayRunOn =
    markM === LAST_MARK_M && (choices[0].thenIndex !== undefined || trip.speech.maneuverIndex < index);
  const roomS = mayRunOn ? roomToRunOnS(trip, spot, index) : roomToSpeakS(trip, spot);
  const { text, thenIndex } =
    choices.find((each) => speakingTimeS(each.text) <= roomS) ?? choices[choices.length - 1];
  say(step, announcement, text, thenIndex);
}

/** Between marks, with the true distance. It gives way to a camera, and to a mark that is about to come. */
function announceBetweenMarks(step: Step, spot: Spot, announcement: Announcement): void {
  const { trip } = step;
  const { index, leftM, markM } = announcement;
  if (isVoiceBusy(step) || isCameraDue(trip, spot)) return;
  const nextMarkM = marksOf(trip.course.route.maneuvers[index]).find((each) => each < markM) ?? 0;
  const isOwed = trip.speech.owes === "instruction";
  if (!isOwed && (trip.speech.chainedIndex === index || leftM < nextMarkM * REPEAT_RATIO)) return;
  const roomS = isOwed && spot.speedMps < MOTION.standingMps ? Infinity : roomToSpeakS(trip, spot);
  const [{ text, thenIndex }] = wordingsOf(step.trip, spot, announcement);
  if (speakingTimeS(text) + PROMPTS.pauseS <= roomS) say(step, announcement, text, thenIndex);
}

function announceDeparture(step: Step, spot: Spot): boolean {
  const { trip } = step;
  trip.speech = { ...trip.speech, owes: undefined };
  const maneuver = trip.course.route.maneuvers[0];
  const [full, brief] = [false, true].map((isBrief) => maneuverPrompt({ maneuver, isBrief }, trip.wording));
  const roomS = roomToSpeakS(trip, spot) - busyForS(step);
  const text = speakingTimeS(full) <= roomS ? full : brief;
  if (speakingTimeS(text) > roomS && spot.speedMps >= MOTION.movingMps) return false;
  speak(step, text, { maneuverIndex: 0, distanceToManeuverM: 0 });
  return true;
}

function announceLongStretch(step: Step, index: number, leftM: number): void {
  const { trip } = step;
  if (leftM < PROMPTS.longStretchM || trip.speech.maneuverIndex >= index || isVoiceBusy(step)) return;
  const { route } = trip.course;
  // A street often changes its name on the way, and the departure has just given the first one.
  const { name, ref } = segmentAt(route, route.maneuvers[index].atDistanceM - leftM / 4).road;
  const taken = index > 1 ? route.maneuvers[index - 1].streetName : undefined;
  const streetName = taken && (taken === name || ref?.includes(taken)) ? taken : undefined;
  speak(step, noticePrompt({ kind: "longStretch", distanceM: leftM, streetName }, trip.wording));
  trip.speech = { ...trip.speech, maneuverIndex: index, markM: Infinity };
}

function announceRoundaboutExit(step: Step, { alongM, speedMps }: Spot, index: number): void {
  const { trip } = step;
  const maneuver = trip.course.route.maneuvers[index];
  const isLarge = maneuver.endDistanceM - maneuver.atDistanceM >= PROMPTS.largeRoundaboutM;
  const isDue = maneuver.endDistanceM - alongM <= PROMPTS.nowM + PROMPTS.leadS * speedMps;
  if (maneuver.type !== "roundabout" || !isLarge || !isDue || doneMarkM(trip, index) === 0) return;
  if (!isVoiceBusy(step))
    say(step, { index, leftM: 0, markM: 0 }, roundaboutExitPrompt(maneuver, trip.wording));
}

/** A bad first fix can put the car far ahead. The prompts that it used up are still needed. */
function reopenMarks({ trip }: Step, { speedMps }: Spot, index: number, leftM: number): void {
  const toldAtM = Math.max(LAST_MARK_M, doneMarkM(trip, index)) + PROMPTS.leadS * speedMps;
  if (leftM <= toldAtM + PROMPTS.misplacedM) return;
  trip.speech = { ...trip.speech, maneuverIndex: index, markM: Infinity, chainedIndex: undefined };
}

/** Says what is due about the next maneuver, if anything. */
export function announceManeuvers(step: Step, spot: Spot): void {
  const { trip } = step;
  const index = maneuverIndexAt(trip.course.route, spot.alongM);
  const maneuver = trip.course.route.maneuvers[index];
  const leftM = maneuver.atDistanceM - spot.alongM;
  if (leftM < -PROMPTS.passedM) return announceRoundaboutExit(step, spot, index);

  reopenMarks(step, spot, index, leftM);
  const markM = reachedMarkM(maneuver, spot) ?? Infinity;
  const isNew = markM < doneMarkM(trip, index);
  const isAtMark = isNew && leftM >= markM - AT_MARK_M;
  const isOwed = trip.speech.owes === "instruction";
  if (isAtMark || (markM === LAST_MARK_M && (isNew || isOwed))) {
    return announceMark(step, spot, { index, leftM, markM, spokenM: isAtMark ? markM : leftM });
  }
  if (trip.speech.owes === "departure" && index === 1 && announceDeparture(step, spot)) return;
  if (isNew || isOwed) announceBetweenMarks(step, spot, { index, leftM, markM, spokenM: leftM });
  else announceLongStretch(step, index, leftM);
}
