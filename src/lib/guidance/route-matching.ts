import { bearingDeg, distanceM, RADIANS_PER_DEGREE, spanBearingDeg } from "../geo/coordinates";
import { pointIndexAt, projectOnLine } from "../geo/measured-line";
import type { RoadPath } from "../routing/road-path";
import type { Fix } from "./fix";
import { angleBetweenDeg, type Motion } from "./motion";
import { headingCostM } from "./road-under-car";
import { onwardBearingDeg } from "./route-lookup";
import { DEVIATION, GPS, MATCHING, MOTION } from "./thresholds";

export interface Match {
  /** Negative while the car approaches a route that was planned from ahead of it. */
  alongM: number;
  offsetM: number;
  /** The route's direction at the matched spot. */
  bearingDeg: number;
  /** The last fix that was on the route. The next is looked for within the car's reach from it. */
  anchor?: { fix: Fix; alongM: number; speedMps: number };
}

export const AT_ROUTE_START: Match = { alongM: 0, offsetM: 0, bearingDeg: 0 };

/** Noise of this size along the road is not progress. */
const DRIFT_M = 25;
const CRAWL_MPS = 4;

export function offRouteM({ accuracyM = 0 }: Fix): number {
  return Math.max(DEVIATION.offM, accuracyM);
}

function searchWindow({ anchor }: Match, { fix, speedMps, earlier }: Motion, firstReachM: number) {
  if (!anchor) return { fromM: 0, toM: firstReachM, expectedM: 0, slackM: firstReachM };
  const elapsedS = (fix.timeMs - anchor.fix.timeMs) / 1000;
  const movedM = distanceM(anchor.fix, fix);
  const drivenM = Math.max(movedM, ((speedMps + anchor.speedMps) / 2) * Math.min(elapsedS, GPS.silenceS));
  // Across a gap on a winding road, the car gets much further than the straight line shows.
  const gapS = (fix.timeMs - (earlier[earlier.length - 1] ?? fix).timeMs) / 1000;
  const mostM = 1.5 * Math.max(speedMps, anchor.speedMps) * gapS;
  const reachM = Math.min(MATCHING.longestWindowM, Math.max(2 * drivenM, mostM));
  return {
    fromM: anchor.alongM - MATCHING.windowBehindM - Math.min(movedM, MATCHING.longestWindowM),
    toM: anchor.alongM + MATCHING.windowAheadM + reachM,
    expectedM: anchor.alongM + drivenM,
    slackM: Math.max(drivenM / 2, gapS > GPS.silenceS ? mostM - drivenM : 0),
  };
}

function bestSpot({ line }: RoadPath, last: Match, motion: Motion, firstReachM: number): Match {
  const { fromM, toM, expectedM, slackM } = searchWindow(last, motion, firstReachM);
  // The rougher the fix, the less its offset counts against heading and steady progress.
  const offsetWeight = Math.min(1, GPS.usualAccuracyM / (motion.fix.accuracyM ?? GPS.usualAccuracyM));
  const lastPiece = pointIndexAt(line, toM);
  let best = last;
  let bestCost = Infinity;
  for (let piece = pointIndexAt(line, fromM); piece <= lastPiece; piece++) {
    const { alongM, offsetM } = projectOnLine(line, motion.fix, piece, piece + 1);
    const jumpM = Math.max(0, Math.abs(alongM - expectedM) - slackM);
    const placeCost = offsetM * offsetWeight + jumpM * MATCHING.jumpCost;
    if (placeCost >= bestCost) continue;
    const { lats, lons } = line;
    const pieceDeg = spanBearingDeg(lats[piece], lons[piece], lats[piece + 1], lons[piece + 1]);
    const cost = placeCost + headingCostM(motion.headingDeg, pieceDeg);
    if (cost >= bestCost) continue;
    bestCost = cost;
    best = { alongM, offsetM, bearingDeg: pieceDeg };
  }
  return best;
}

/** Takes the route as going on backwards from its start, for `leadInM`. */
function beforeStart(path: RoadPath, { fix }: Motion, leadInM: number): Match | undefined {
  const start = { lat: path.line.lats[0], lon: path.line.lons[0] };
  const startDeg = onwardBearingDeg(path, 0);
  const radians = angleBetweenDeg(bearingDeg(fix, start), startDeg) * RADIANS_PER_DEGREE;
  const behindM = distanceM(fix, start) * Math.cos(radians);
  if (behindM <= 0 || behindM > leadInM + DRIFT_M) return undefined;
  return { alongM: -behindM, offsetM: distanceM(fix, start) * Math.sin(radians), bearingDeg: startDeg };
}

/** Progress does not slip back with noise, and a standing or crawling car does not leap ahead with it. */
function steadied(found: Match, { anchor }: Match, { fix, speedMps, headingDeg }: Motion): number {
  // A car that has not moved yet is at the start, and must not lose a first turn to noise.
  if (!anchor)
    return speedMps < MOTION.standingMps && found.alongM <= DRIFT_M
      ? Math.min(0, found.alongM)
      : found.alongM;
  if (Math.abs(found.alongM - anchor.alongM) > DRIFT_M) return found.alongM;
  if (headingDeg !== undefined && angleBetweenDeg(headingDeg, found.bearingDeg) > 90) return found.alongM;
  if (speedMps < MOTION.standingMps || found.alongM < anchor.alongM) return anchor.alongM;
  if (speedMps >= CRAWL_MPS) return found.alongM;
  const elapsedS = (fix.timeMs - anchor.fix.timeMs) / 1000;
  return Math.min(found.alongM, anchor.alongM + 1.5 * Math.max(speedMps, anchor.speedMps) * elapsedS);
}

/**
 * Where the car is along the route. Only the stretch within its reach is looked at, so the work does
 * not grow with the route, and a route that crosses itself cannot make progress jump.
 * `leadInM` is how far ahead of the car the route was planned from.
 */
export function matchToRoute(path: RoadPath, last: Match, motion: Motion, leadInM: number): Match {
  const fromStartM = last.anchor
    ? 0
    : distanceM(motion.fix, { lat: path.line.lats[0], lon: path.line.lons[0] });
  const firstReachM = MATCHING.windowAheadM + Math.min(MATCHING.longestWindowM, 2 * fromStartM);
  let found = bestSpot(path, last, motion, firstReachM);
  const isApproaching = found.alongM === 0 && leadInM > 0;
  if (isApproaching) found = beforeStart(path, motion, leadInM) ?? found;
  if (found.offsetM > offRouteM(motion.fix)) return { ...found, anchor: last.anchor };
  const alongM = steadied(found, last, motion);
  return { ...found, alongM, anchor: { fix: motion.fix, alongM, speedMps: motion.speedMps } };
}
