import { maneuverPrompt, type PromptRequest } from "../directions/prompts";
import type { Route } from "../directions/route";
import { isOnTheSpot } from "../directions/wording/phrasebook";
import { LAST_MARK_M, nextOwnMarkAtM } from "./prompt-marks";
import { chainedManeuverIndex, segmentIndexAt } from "./route-lookup";
import type { Spot } from "./spot";
import { PROMPTS } from "./thresholds";
import type { Trip } from "./trip";

/** A side road this close before a turn is part of its junction. */
const SAME_JUNCTION_M = 10;

export interface Announcement {
  index: number;
  leftM: number;
  /** The mark that this prompt settles. */
  markM: number;
  spokenM?: number;
}

export interface PromptWording {
  text: string;
  /** The maneuver that is chained on, if one is. */
  thenIndex?: number;
}

type Variation = Partial<PromptRequest>;

const UNCHAINED: Variation = { then: undefined };
const BRIEF: Variation = { isBrief: true };
const SHORTEST: Variation = { then: undefined, isBrief: true };

/** "Turn right" with no distance must not be heard while there is an earlier street to turn into. */
function isImminent(route: Route, atM: number, { alongM, speedMps }: Spot): boolean {
  if (atM - alongM <= PROMPTS.nowM) return true;
  if (atM - alongM > PROMPTS.nowS * speedMps) return false;
  return route.segments
    .slice(segmentIndexAt(route, alongM), segmentIndexAt(route, atM - SAME_JUNCTION_M))
    .every(({ branches }) => branches.every(({ canEnter, road }) => !canEnter || road.isLocalAccess));
}

/** The last prompt is shortened only for a maneuver that the driver has heard of, and for the next one's sake. */
function lastPromptCuts({ course: { route }, speech }: Trip, index: number, hasThen: boolean): Variation[] {
  const maneuver = route.maneuvers[index];
  const wasChained = speech.chainedIndex === index;
  const hasMarkAfter = nextOwnMarkAtM(route, index) !== undefined;
  if (hasMarkAfter && isOnTheSpot(maneuver)) return [BRIEF, SHORTEST];
  if (hasMarkAfter && speech.maneuverIndex === index)
    return [{ maneuver: { ...maneuver, sign: undefined } }, BRIEF];
  // In a run of close maneuvers, whole sentences would fall further behind the car with each one.
  return wasChained && (hasMarkAfter || hasThen) ? [BRIEF] : [];
}

/** The ways to say it, fullest first. */
export function wordingsOf(trip: Trip, spot: Spot, { index, markM, spokenM }: Announcement): PromptWording[] {
  const { route } = trip.course;
  const maneuver = route.maneuvers[index];
  const isLast = markM === LAST_MARK_M;
  const chains = isLast || (markM < PROMPTS.fastMarksM[0] && maneuver.approachKmh > PROMPTS.fastRoadKmh);
  const thenIndex = chains ? chainedManeuverIndex(route, index, spot.speedMps) : undefined;
  const then = thenIndex === undefined ? undefined : route.maneuvers[thenIndex];
  const distanceM = isLast && isImminent(route, maneuver.atDistanceM, spot) ? undefined : spokenM;
  const cuts = isLast
    ? lastPromptCuts(trip, index, then !== undefined)
    : [UNCHAINED, { ...UNCHAINED, maneuver: { ...maneuver, lanes: undefined } }, SHORTEST];
  return [{}, ...cuts].map((cut) => {
    const request = { maneuver, distanceM, then, ...cut };
    return { text: maneuverPrompt(request, trip.wording), thenIndex: request.then && thenIndex };
  });
}
