import { bearingDeg, distanceM, RADIANS_PER_DEGREE, spanBearingDeg } from "../geo/coordinates";
import { bearingAlongDeg, pointAlong, pointIndexAt, projectOnLine } from "../geo/measured-line";
import type { RoadPath } from "../routing/road-path";
import { accuracyOf, offRouteM, secondsBetween } from "./fix";
import { type Anchor, firstWindow, type MatchWindow, windowFrom } from "./match-window";
import { angleBetweenDeg, type Motion } from "./motion";
import { headingCostM } from "./road-under-car";
import { onwardBearingDeg } from "./route-lookup";
import { DEVIATION, GPS, MATCHING, MOTION } from "./thresholds";

export interface Match {
  /** Negative while the car approaches a route that was planned from ahead of it. */
  alongM: number;
  offsetM: number;
  /** To the nearest spot within reach, whichever way the route runs there. The rerouting limits go by this. */
  nearestM: number;
  /** The route's direction at the matched spot. */
  bearingDeg: number;
  /** The last fix that was on the route. The next is looked for within the car's reach from it. */
  anchor?: Anchor;
  /** The last place that several fixes in a row bore out, or else the start. */
  sure?: Anchor;
  /** How many fixes in a row have fitted the route, moving along it with no leap. */
  fitCount?: number;
}

export const AT_ROUTE_START: Match = { alongM: 0, offsetM: 0, nearestM: 0, bearingDeg: 0 };

/** Noise of this size along the road is not progress. */
const DRIFT_M = 25;
const CATCH_UP_RATIO = 1.5;

function bestSpot({ line }: RoadPath, last: Match, motion: Motion, window: MatchWindow): Match {
  const { fromM, toM, expectedM, slackM, slackBehindM } = window;
  // The rougher the fix, the less its offset counts against heading and steady progress.
  const offsetWeight = Math.min(1, GPS.usualAccuracyM / accuracyOf(motion.fix));
  const lastPiece = pointIndexAt(line, toM);
  let best = last;
  let bestCost = Infinity;
  let nearestM = Infinity;
  for (let piece = pointIndexAt(line, fromM); piece <= lastPiece; piece++) {
    const { alongM, offsetM } = projectOnLine(line, motion.fix, piece, piece + 1);
    nearestM = Math.min(nearestM, offsetM);
    const jumpM = Math.max(0, alongM - expectedM - slackM, expectedM - alongM - slackBehindM);
    const placeCost = offsetM * offsetWeight + jumpM * MATCHING.jumpCost;
    if (placeCost >= bestCost) continue;
    const { lats, lons } = line;
    const pieceDeg = spanBearingDeg(lats[piece], lons[piece], lats[piece + 1], lons[piece + 1]);
    // A car that faces the route's way cannot have gone back along it.
    const facesOn = motion.headingDeg !== undefined && angleBetweenDeg(motion.headingDeg, pieceDeg) < 90;
    const slipCost = facesOn && alongM < expectedM ? jumpM * MATCHING.slipBackCost : 0;
    const cost = placeCost + slipCost + headingCostM(motion.headingDeg, pieceDeg);
    if (cost >= bestCost) continue;
    bestCost = cost;
    best = { alongM, offsetM, nearestM, bearingDeg: pieceDeg };
  }
  return { alongM: best.alongM, offsetM: best.offsetM, nearestM, bearingDeg: best.bearingDeg };
}

export function misfitM({ offsetM, bearingDeg }: Match, { headingDeg }: Motion): number {
  return offsetM + headingCostM(headingDeg, bearingDeg);
}

function fits(match: Match, motion: Motion): boolean {
  return misfitM(match, motion) <= MATCHING.otherRoadMarginM;
}

/** Takes the route as going on backwards from its start, for `leadInM`. */
function beforeStart(path: RoadPath, { fix }: Motion, leadInM: number): Match | undefined {
  const start = { lat: path.line.lats[0], lon: path.line.lons[0] };
  const startDeg = onwardBearingDeg(path, 0);
  const radians = angleBetweenDeg(bearingDeg(fix, start), startDeg) * RADIANS_PER_DEGREE;
  const behindM = distanceM(fix, start) * Math.cos(radians);
  if (behindM <= 0 || behindM > leadInM + DRIFT_M) return undefined;
  const offsetM = distanceM(fix, start) * Math.sin(radians);
  return { alongM: -behindM, offsetM, nearestM: offsetM, bearingDeg: startDeg };
}

/**
 * Progress does not slip back with noise, nor outrun the car's speed, as it would at a corner or a bend:
 * it is held for as long as the fix could be an error about that place.
 */
function steadied({ line }: RoadPath, found: Match, anchor: Anchor | undefined, motion: Motion): number {
  const { fix, speedMps, headingDeg } = motion;
  const heldIfLikely = (alongM: number): number =>
    alongM !== found.alongM && distanceM(fix, pointAlong(line, alongM)) <= offRouteM(fix)
      ? alongM
      : found.alongM;
  const facesBack = headingDeg !== undefined && angleBetweenDeg(headingDeg, found.bearingDeg) > 90;
  // A car that stands now may have driven up to its stop since the last fix.
  const topMps = Math.max(speedMps, anchor?.speedMps ?? 0);
  const isGettingOn = topMps >= MOTION.standingMps && !facesBack;
  // A car that has not set off, or has yet to turn round, must not lose a first turn to noise.
  if (!anchor) return isGettingOn ? found.alongM : heldIfLikely(Math.min(0, found.alongM));
  const elapsedS = secondsBetween(anchor.fix, fix);
  if (elapsedS > GPS.coastS && topMps >= MOTION.standingMps) return found.alongM;
  if (headingDeg !== undefined && found.alongM < anchor.alongM - (facesBack ? 0 : DRIFT_M))
    return found.alongM;
  if (!isGettingOn || found.alongM < anchor.alongM) return heldIfLikely(anchor.alongM);
  const movedM = fix.speedMps === undefined ? distanceM(anchor.fix, fix) : 0;
  const mostM = CATCH_UP_RATIO * Math.max(movedM, topMps * elapsedS);
  const reachedM = Math.min(found.alongM, anchor.alongM + mostM);
  const hasTurnedCorner =
    headingDeg !== undefined &&
    speedMps >= MOTION.sureHeadingMps &&
    angleBetweenDeg(headingDeg, found.bearingDeg) < MATCHING.onRoadDeg &&
    angleBetweenDeg(headingDeg, bearingAlongDeg(line, reachedM)) > DEVIATION.headingDeg;
  return hasTurnedCorner ? found.alongM : heldIfLikely(reachedM);
}

function spotFromAnchor(path: RoadPath, last: Match, motion: Motion, leadInM: number): Match {
  const { fix, earlier } = motion;
  const gapS = secondsBetween(earlier[earlier.length - 1] ?? fix, fix);
  const found = bestSpot(
    path,
    last,
    motion,
    last.anchor ? windowFrom(last.anchor, motion, gapS) : firstWindow(path, fix),
  );
  const isApproaching = leadInM > 0 && (found.alongM === 0 || (last.anchor?.alongM ?? 0) <= 0);
  const leadIn = isApproaching ? beforeStart(path, motion, leadInM) : undefined;
  return leadIn && misfitM(leadIn, motion) <= misfitM(found, motion) + MATCHING.doubtM ? leadIn : found;
}

/** A spike, or the first fix after a gap, can lead the match onto the wrong stretch. This finds the right one. */
function spotFromSurePlace(path: RoadPath, last: Match, motion: Motion, found: Match): Match | undefined {
  const { sure } = last;
  if (!sure || motion.headingDeg === undefined || fits(found, motion)) return undefined;
  const other = bestSpot(path, last, motion, windowFrom(sure, motion, secondsBetween(sure.fix, motion.fix)));
  return fits(other, motion) && misfitM(other, motion) + MATCHING.doubtM < misfitM(found, motion)
    ? other
    : undefined;
}

/**
 * Where the car is along the route. Only the stretch within its reach is looked at, so the work does
 * not grow with the route, and a route that crosses itself cannot make progress jump.
 * `leadInM` is how far ahead of the car the route was planned from.
 */
export function matchToRoute(path: RoadPath, last: Match, motion: Motion, leadInM: number): Match {
  const { fix, speedMps, headingDeg } = motion;
  const nearby = spotFromAnchor(path, last, motion, leadInM);
  const recovered = spotFromSurePlace(path, last, motion, nearby);
  const found = recovered ?? nearby;
  const { offsetM, nearestM, bearingDeg } = found;
  if (offsetM > offRouteM(fix)) return { ...last, alongM: found.alongM, offsetM, nearestM, bearingDeg };

  const alongM = recovered ? found.alongM : steadied(path, found, last.anchor, motion);
  const anchor = { fix, alongM, speedMps };
  const hasLeapt = Math.abs(alongM - (last.anchor?.alongM ?? 0)) > DRIFT_M + 2 * speedMps;
  const followsGap = last.anchor !== undefined && secondsBetween(last.anchor.fix, fix) > GPS.coastS;
  const fitCount =
    hasLeapt || followsGap
      ? 0
      : (last.fitCount ?? 0) + Number(headingDeg !== undefined && fits(found, motion));
  const sure = fitCount >= MATCHING.sureAfterFixes ? anchor : (last.sure ?? { ...anchor, alongM: 0 });
  return { alongM, offsetM, nearestM, bearingDeg, anchor, sure, fitCount };
}
