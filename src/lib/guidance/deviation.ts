import type { RoadPath } from "../routing/road-path";
import { offRouteM } from "./fix";
import { angleBetweenDeg, type Motion } from "./motion";
import type { RoadFit } from "./road-under-car";
import { onwardBearingDeg, segmentAt } from "./route-lookup";
import { type Match, misfitM } from "./route-matching";
import { DEVIATION, MATCHING, MOTION } from "./thresholds";

/** The evidence that the car has left its route. A timer is undefined while its condition does not hold. */
export interface Deviation {
  /** False from the first doubt on: the route's prompts stop well before a reroute is sure. */
  isOnRoute: boolean;
  hasDeparted: boolean;
  /** False until the car has been on the route on a public road, as when it starts in a car park. */
  hasJoined: boolean;
  /** The route could not start on the car's road, so asking again from that road would not help. */
  isOutOfReach?: boolean;
  firstOffsetM?: number;
  furthestM: number;
  offS?: number;
  offMovingS: number;
  farOffS?: number;
  backwardsS?: number;
}

export const NO_DEVIATION: Deviation = {
  isOnRoute: true,
  hasDeparted: false,
  hasJoined: false,
  furthestM: -Infinity,
  offMovingS: 0,
};

interface Observation {
  path: RoadPath;
  match: Match;
  motion: Motion;
  road?: RoadFit;
  elapsedS: number;
}

function timed(isHolding: boolean, soFarS: number | undefined, elapsedS: number): number | undefined {
  if (!isHolding) return undefined;
  return soFarS === undefined ? 0 : soFarS + elapsedS;
}

/** A fix's timestamp may be a few milliseconds short of the whole second. */
function hasLasted(timerS: number | undefined, limitS: number): boolean {
  return timerS !== undefined && timerS >= limitS - 0.1;
}

/** Only driving counts. A stop keeps the count, unless that may be of a stray heading or of a spike's return. */
function timedBackwards(
  { backwardsS }: Deviation,
  { match, motion, elapsedS }: Observation,
): number | undefined {
  if (motion.headingDeg === undefined)
    return hasLasted(backwardsS, DEVIATION.sureBackwardsS) ? backwardsS : undefined;
  return timed(
    angleBetweenDeg(motion.headingDeg, match.bearingDeg) > DEVIATION.backwardsDeg,
    backwardsS,
    elapsedS,
  );
}

function isOnOtherRoad(last: Deviation, { match, motion, road }: Observation): boolean {
  if (!road) return false;
  const runsAlong = (towardsDeg = match.bearingDeg): boolean =>
    angleBetweenDeg(towardsDeg, match.bearingDeg) < MATCHING.partingDeg;
  const mayBeDrift = last.isOnRoute && (runsAlong(road.bearingDeg) || runsAlong(motion.headingDeg));
  const errorM = mayBeDrift ? MATCHING.worstDriftRatio * motion.driftM : (motion.fix.accuracyM ?? 0);
  return misfitM(match, motion) - road.misfitM > Math.max(MATCHING.otherRoadMarginM, errorM);
}

function breaksRule(deviation: Deviation, { path, match, motion }: Observation): boolean {
  const { headingDeg, fix } = motion;
  const headsAway =
    headingDeg !== undefined &&
    Math.max(
      angleBetweenDeg(headingDeg, match.bearingDeg),
      angleBetweenDeg(headingDeg, onwardBearingDeg(path, match.alongM)),
    ) > DEVIATION.headingDeg;
  const mayBeDrift =
    deviation.offMovingS === 0 &&
    (fix.speedMps ?? Infinity) < MOTION.standingMps &&
    match.offsetM < DEVIATION.beyondDriftM;
  return (
    (hasLasted(deviation.offS, DEVIATION.offS) && headsAway) ||
    (hasLasted(deviation.farOffS, DEVIATION.offS) && !mayBeDrift) ||
    hasLasted(deviation.offMovingS, DEVIATION.parallelMovingS) ||
    (hasLasted(deviation.backwardsS, DEVIATION.offS) && deviation.furthestM - match.alongM > DEVIATION.offM)
  );
}

/** How long the car has been beyond each of the limits. */
export function timesOff(
  last: Deviation,
  { match, motion, elapsedS }: Observation,
): Pick<Deviation, "offS" | "offMovingS" | "farOffS"> {
  const isOff = match.nearestM > offRouteM(motion.fix);
  const isMoving = motion.speedMps >= MOTION.movingMps;
  return {
    offS: timed(isOff, last.offS, elapsedS),
    offMovingS: last.offS !== undefined && isOff ? last.offMovingS + (isMoving ? elapsedS : 0) : 0,
    farOffS: timed(match.nearestM > DEVIATION.farOffM, last.farOffS, elapsedS),
  };
}

export function nextDeviation(last: Deviation, observation: Observation): Deviation {
  const { path, match, motion, road } = observation;
  const backwardsS = timedBackwards(last, observation);
  const isBackwards = hasLasted(
    backwardsS,
    motion.speedMps >= MOTION.sureHeadingMps ? 0 : DEVIATION.sureBackwardsS,
  );
  const deviation: Deviation = {
    isOnRoute: match.offsetM <= offRouteM(motion.fix) && !isBackwards && !isOnOtherRoad(last, observation),
    hasDeparted: false,
    hasJoined:
      last.hasJoined ||
      (match.offsetM <= MATCHING.onRoadM && !segmentAt(path, match.alongM).road.isLocalAccess),
    isOutOfReach: last.isOutOfReach,
    firstOffsetM: last.firstOffsetM ?? match.offsetM,
    furthestM: backwardsS !== undefined ? Math.max(last.furthestM, match.alongM) : match.alongM,
    ...timesOff(last, observation),
    backwardsS,
  };
  const isOutOfCarPark =
    deviation.hasJoined ||
    (road !== undefined &&
      !last.isOutOfReach &&
      !road.road.isLocalAccess &&
      road.offsetM <= MATCHING.onRoadM) ||
    match.offsetM > (deviation.firstOffsetM ?? 0) + DEVIATION.carParkM;
  deviation.hasDeparted = isOutOfCarPark && breaksRule(deviation, observation);
  return deviation;
}
