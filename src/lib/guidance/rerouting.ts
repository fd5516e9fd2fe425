import type { Maneuver, Route } from "../directions/route";
import { distanceM, type LatLon, movePoint } from "../geo/coordinates";
import { pointAlong } from "../geo/measured-line";
import { angleBetweenDeg } from "./motion";
import { progressOf } from "./progress";
import { LAST_MARK_M } from "./prompt-marks";
import { maneuverIndexAt, segmentAt } from "./route-lookup";
import { AT_ROUTE_START, matchToRoute } from "./route-matching";
import { speakNotice } from "./speak";
import { DEVIATION, MOTION, PROMPTS, REROUTE } from "./thresholds";
import { freshCourse, trackCar } from "./tracking";
import type { Replanning, Step, Trip } from "./trip";

interface Origin {
  from: LatLon;
  headingDeg?: number;
}

const SAME_JUNCTION_M = 3;

function findRoute({ trip, effects, nowMs }: Step, origin: Origin, replanning: Replanning): void {
  trip.replanning = replanning;
  const request = { ...origin, to: trip.course.route.destination, departAtMs: nowMs };
  effects.push({ type: "findRoute", request, reason: replanning.reason });
}

function findRouteFromCar(step: Step, reason: Replanning["reason"]): void {
  const { progress, motion, road, deviation } = step.trip;
  const isPlaced = (deviation.isOnRoute && deviation.hasJoined) || road !== undefined;
  const from = isPlaced || !motion ? progress.position : { lat: motion.fix.lat, lon: motion.fix.lon };
  const isParked = !deviation.hasJoined && motion?.headingDeg === undefined;
  step.trip.wantsUpdate = false;
  findRoute(
    step,
    { from, headingDeg: isParked ? undefined : progress.headingDeg },
    { reason, skippedTurns: 0 },
  );
}

/** An update waits until the driver is not in the middle of a maneuver. */
function isBetweenManeuvers({ progress }: Trip): boolean {
  const busyM = LAST_MARK_M + (PROMPTS.leadS + REROUTE.reactionS) * progress.speedMps;
  return progress.distanceToManeuverM > (progress.speedMps < MOTION.movingMps ? 0 : busyM);
}

function retryAsCarMoves(step: Step, failure: NonNullable<Trip["noRouteAt"]>): void {
  const { trip, nowMs } = step;
  if (trip.deviation.isOnRoute) {
    trip.state = "guiding";
    trip.noRouteAt = undefined;
    trip.speech = { ...trip.speech, owes: "instruction" };
  } else if (
    nowMs - failure.timeMs >= REROUTE.retryAfterS * 1000 &&
    distanceM(failure, trip.progress.position) >= REROUTE.retryAfterM
  ) {
    findRouteFromCar(step, "departure");
  }
}

/** Asks for a new route if the car's place calls for one. */
export function considerNewRoute(step: Step): void {
  const { trip } = step;
  if (trip.isSearching) return;
  if (trip.state === "guiding" && trip.deviation.hasDeparted) {
    trip.state = "rerouting";
    trip.rerouteCount++;
    speakNotice(step, { kind: "rerouting" });
    findRouteFromCar(step, "departure");
  } else if (trip.replanning) {
    return;
  } else if (trip.noRouteAt) {
    retryAsCarMoves(step, trip.noRouteAt);
  } else if (
    trip.wantsUpdate &&
    (trip.deviation.isOnRoute || !trip.deviation.hasJoined) &&
    isBetweenManeuvers(trip)
  ) {
    findRouteFromCar(step, "update");
  }
}

function leadInTo(route: Route, { motion, replanning }: Trip): number {
  return motion && replanning?.skippedTurns ? distanceM(motion.fix, pointAlong(route.line, 0)) : 0;
}

/** Such a route leads back the way that the car came, so it has no junction to go straight on at. */
function turnsBackOnTheSpot({ maneuvers: [, turn] }: Route): boolean {
  return turn.type === "uturn" && turn.atDistanceM === 0;
}

/** Where the car will be if it is past the route's first turn, or cannot take it and can go straight on. */
function beyondFirstTurn(route: Route, trip: Trip): Origin | undefined {
  const { motion } = trip;
  const turn = route.maneuvers[1];
  if (!motion || turn.type === "arrive" || turnsBackOnTheSpot(route)) return undefined;
  const { alongM, offsetM, bearingDeg } = matchToRoute(route, AT_ROUTE_START, motion, leadInTo(route, trip));
  const hasTakenIt = alongM > turn.endDistanceM + PROMPTS.passedM && offsetM <= DEVIATION.offM;
  if (hasTakenIt) return { from: pointAlong(route.line, alongM), headingDeg: bearingDeg };
  if (motion.speedMps < REROUTE.reactionFromMps) return undefined;
  if (turn.atDistanceM - alongM > REROUTE.reactionS * motion.speedMps) return undefined;
  const wayIn = segmentAt(route, turn.atDistanceM - 0.01);
  const bend = (towardsDeg: number): number => angleBetweenDeg(wayIn.endBearingDeg, towardsDeg);
  const straightOn = wayIn.branches
    .filter(
      ({ canEnter, road, bearingDeg }) =>
        canEnter && !road.isLocalAccess && bend(bearingDeg) <= REROUTE.straightOnDeg,
    )
    .sort((a, b) => bend(a.bearingDeg) - bend(b.bearingDeg))[0];
  if (!straightOn || bend(straightOn.bearingDeg) >= Math.abs(turn.turnAngleDeg)) return undefined;
  const junction = pointAlong(route.line, wayIn.startM + wayIn.lengthM);
  const headingDeg = straightOn.bearingDeg;
  return { from: movePoint(junction, headingDeg, REROUTE.pastJunctionM), headingDeg };
}

function keepsNextManeuver(route: Route, { course, match }: Trip): boolean {
  const placeOf = ({ line }: Route, { atDistanceM }: Maneuver): LatLon => pointAlong(line, atDistanceM);
  const before = course.route.maneuvers[maneuverIndexAt(course.route, match.alongM)];
  const after = route.maneuvers[1];
  return (
    before.type === after.type &&
    before.side === after.side &&
    before.exitNumber === after.exitNumber &&
    distanceM(placeOf(course.route, before), placeOf(route, after)) <= SAME_JUNCTION_M
  );
}

function adoptRoute({ trip, nowMs }: Step, route: Route, isSameWay: boolean): void {
  const { speech, match } = trip;
  const wasAnnounced = isSameWay && speech.maneuverIndex === trip.progress.maneuverIndex;
  const alertsToldToM = Object.entries(isSameWay ? speech.alertsToldToM : {});
  trip.speech = {
    ...speech,
    busyWithIndex: wasAnnounced ? 1 : undefined,
    maneuverIndex: wasAnnounced ? 1 : 0,
    chainedIndex: undefined,
    owes: isSameWay ? speech.owes : "instruction",
    alertsToldToM: Object.fromEntries(alertsToldToM.map(([kind, toM]) => [kind, toM - match.alongM])),
  };
  Object.assign(trip, freshCourse(route, nowMs, leadInTo(route, trip)));
  trip.state = "guiding";
  trip.replanning = undefined;
  trip.noRouteAt = undefined;
  if (trip.motion) trackCar(trip, 0);
  else trip.progress = progressOf(trip, nowMs);
}

export function receiveRoute(step: Step, found: Route | undefined): void {
  const { trip, nowMs } = step;
  if (!trip.replanning) return;
  const { reason, skippedTurns, fallback } = trip.replanning;
  const route = found ?? fallback;
  if (route) {
    const isSameWay = reason === "update" && keepsNextManeuver(route, trip);
    const maySkip = found && !isSameWay && skippedTurns < REROUTE.mostSkippedTurns;
    const beyond = maySkip ? beyondFirstTurn(route, trip) : undefined;
    if (beyond) findRoute(step, beyond, { reason, skippedTurns: skippedTurns + 1, fallback: route });
    else adoptRoute(step, route, isSameWay);
    return;
  }
  trip.replanning = undefined;
  if (!trip.noRouteAt) speakNotice(step, { kind: "noRoute" });
  if (reason === "departure") trip.noRouteAt = { ...trip.progress.position, timeMs: nowMs };
}
