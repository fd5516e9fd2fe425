import type { Route } from "../directions/route";
import { isOnTheSpot } from "../directions/wording/phrasebook";
import { type LatLon, movePoint } from "../geo/coordinates";
import { pointAlong } from "../geo/measured-line";
import type { Branch, PathSegment } from "../routing/road-path";
import { accuracyOf } from "./fix";
import { angleBetweenDeg, type Motion } from "./motion";
import { onwardBearingDeg, segmentAt } from "./route-lookup";
import { AT_ROUTE_START, matchToRoute } from "./route-matching";
import { DEVIATION, MOTION, PROMPTS, REROUTE } from "./thresholds";

export interface Origin {
  from: LatLon;
  headingDeg?: number;
}

/** The public road that a driver who hears nothing would take rather than turn by `turnDeg`. */
function wayStraightOn({ branches, endBearingDeg }: PathSegment, turnDeg: number): Branch | undefined {
  const bend = ({ bearingDeg }: Branch): number => angleBetweenDeg(endBearingDeg, bearingDeg);
  return branches
    .filter((each) => each.canEnter && !each.road.isLocalAccess)
    .filter((each) => bend(each) <= REROUTE.straightOnDeg && bend(each) < turnDeg)
    .sort((a, b) => bend(a) - bend(b))[0];
}

function originAlong(route: Route, alongM: number): Origin {
  return { from: pointAlong(route.line, alongM), headingDeg: onwardBearingDeg(route, alongM) };
}

/** Where the car will be, if a new route's first turn is behind it, may be so, or comes too soon to take. */
export function beyondFirstTurn(
  route: Route,
  motion: Motion,
  leadInM: number,
  mayGoStraightOn: boolean,
): Origin | undefined {
  const turn = route.maneuvers[1];
  if (turn.type === "arrive" || isOnTheSpot(turn)) return undefined;
  const { alongM, offsetM } = matchToRoute(route, AT_ROUTE_START, motion, leadInM);
  if (alongM > turn.endDistanceM + PROMPTS.passedM && offsetM <= DEVIATION.offM)
    return originAlong(route, alongM);

  const { speedMps, fix } = motion;
  const leftM = turn.atDistanceM - alongM;
  const doubtM = 2 * accuracyOf(fix);
  const isStanding = speedMps < MOTION.movingMps;
  const tooNearM = isStanding ? accuracyOf(fix) : Math.max(doubtM, REROUTE.reactionS * speedMps);
  if (leftM > tooNearM) return undefined;
  const wayIn = segmentAt(route, turn.atDistanceM - 0.01);
  const junctionM = wayIn.startM + wayIn.lengthM;
  const headingDeg = mayGoStraightOn
    ? wayStraightOn(wayIn, Math.abs(turn.turnAngleDeg))?.bearingDeg
    : undefined;
  if (headingDeg !== undefined) {
    return {
      from: movePoint(pointAlong(route.line, junctionM), headingDeg, REROUTE.pastJunctionM),
      headingDeg,
    };
  }
  // A receiver's own heading shows at once whether the car has turned a corner, but not whether it has passed a fork.
  const bendDeg = angleBetweenDeg(wayIn.endBearingDeg, onwardBearingDeg(route, junctionM));
  const isKnownAhead = leftM > doubtM || (fix.headingDeg !== undefined && bendDeg > REROUTE.straightOnDeg);
  return isStanding || isKnownAhead ? undefined : originAlong(route, junctionM + REROUTE.pastJunctionM);
}
