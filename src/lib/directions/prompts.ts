import { roundDistance, speedInUnits } from "./formats";
import { laneAdviceFor } from "./lanes/lane-advice";
import type { Notice } from "./notice";
import type { Language, Maneuver, Wording } from "./route";
import { spokenName } from "./speech/spoken-name";
import { LENGTHS_M } from "./thresholds";
import { ENGLISH } from "./wording/english";
import { type Labels, type Phrasebook, sideOf } from "./wording/phrasebook";
import { PORTUGUESE } from "./wording/portuguese";

export type { Notice } from "./notice";

const PHRASEBOOKS: Record<Language, Phrasebook> = { "pt-BR": PORTUGUESE, en: ENGLISH };

export interface PromptRequest {
  maneuver: Maneuver;
  /** Absent when the maneuver is due now. */
  distanceM?: number;
  /** A maneuver that follows too closely for a prompt of its own. */
  then?: Maneuver;
  /** Leaves out names, signs and lanes, for when time is short. */
  isBrief?: boolean;
}

function capitalised(phrase: string): string {
  return phrase[0].toUpperCase() + phrase.slice(1);
}

function sentence(phrase: string): string {
  return `${capitalised(phrase)}.`;
}

function spokenDistance(distanceM: number, { language, units }: Wording): string {
  return PHRASEBOOKS[language].distance(roundDistance(Math.max(10, distanceM), units));
}

/** A sign's place is said where signs are what a driver steers by, or where there is no name to say. */
function spokenLabels({ type, streetName, sign }: Maneuver, { language, streetNamesOn }: Wording): Labels {
  const say = (name?: string): string | undefined => name && spokenName(name, language);
  const exitRef = say(sign?.exitRef);
  if (!streetNamesOn) return { exitRef };
  const street = say(streetName);
  const towards = type === "exit" || type === "keep" || !street ? say(sign?.towards[0]) : undefined;
  return {
    exitRef,
    street,
    towards: towards && street?.toLowerCase().includes(towards.toLowerCase()) ? undefined : towards,
  };
}

/** Worded so that a second maneuver like the first is not taken for the same one. */
function followingAction(phrases: Phrasebook, first: Maneuver, second: Maneuver): string {
  const action = phrases.action(second, {}, true);
  if (first.type === "roundabout" && second.type === "roundabout") return phrases.atNextRoundabout(action);
  return action === phrases.action(first, {}, true) ? phrases.again(action) : action;
}

/** What the voice says about a maneuver. */
export function maneuverPrompt(
  { maneuver, distanceM, then, isBrief }: PromptRequest,
  wording: Wording,
): string {
  const phrases = PHRASEBOOKS[wording.language];
  const isAhead = distanceM !== undefined && maneuver.type !== "depart";
  let phrase = phrases.action(maneuver, isBrief ? {} : spokenLabels(maneuver, wording), isAhead);
  const advice =
    isAhead && !isBrief && distanceM >= LENGTHS_M.laneAdvice ? laneAdviceFor(maneuver) : undefined;
  if (advice) phrase = phrases.withLanes(advice, phrase);
  if (isAhead) phrase = phrases.inDistance(spokenDistance(distanceM, wording), phrase);
  if (then) phrase = phrases.andThen(phrase, followingAction(phrases, maneuver, then));
  return sentence(phrase);
}

/** For the moment of leaving a roundabout too large to count exits in. */
export function roundaboutExitPrompt(maneuver: Maneuver, wording: Wording): string {
  return maneuverPrompt({ maneuver: { ...maneuver, startsInside: true } }, wording);
}

/** The instruction for the screen. It keeps names as mapped, whether or not they are spoken. */
export function maneuverText(maneuver: Maneuver, { language }: Pick<Wording, "language">): string {
  const { streetName: street, sign } = maneuver;
  const labels = {
    street,
    exitRef: sign?.exitRef,
    towards: sign?.towards
      .filter((place) => place !== street)
      .slice(0, 2)
      .join(" / "),
  };
  return capitalised(PHRASEBOOKS[language].action(maneuver, labels, false));
}

function noticePhrase(notice: Notice, wording: Wording): string {
  const phrases = PHRASEBOOKS[wording.language];
  const far = (distanceM: number): string => spokenDistance(distanceM, wording);
  switch (notice.kind) {
    case "tollBooth":
    case "speedBump":
      return phrases.hazard(notice.kind, notice.distanceM ? far(notice.distanceM) : undefined);
    case "camera": {
      const limit = notice.limitKmh && speedInUnits(notice.limitKmh, wording.units);
      return phrases.camera(notice.distanceM ? far(notice.distanceM) : undefined, limit, wording.units);
    }
    case "longStretch": {
      const street = wording.streetNamesOn ? notice.streetName : undefined;
      return phrases.longStretch(far(notice.distanceM), street && spokenName(street, wording.language));
    }
    case "arrived":
      return phrases.arrived(sideOf(notice), notice.walkM ? far(notice.walkM) : undefined);
    default:
      return phrases.fixed[notice.kind];
  }
}

export function noticePrompt(notice: Notice, wording: Wording): string {
  return sentence(noticePhrase(notice, wording));
}

/** About how long a phone's voice takes over a prompt at its normal rate. */
export function speakingTimeS(text: string): number {
  const digitCount = text.match(/\d/g)?.length ?? 0;
  return 0.3 + (text.length + 2 * digitCount) / 15;
}
