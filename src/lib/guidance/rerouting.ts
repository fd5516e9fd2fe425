import type { Maneuver, Route } from "../directions/route";
import { isOnTheSpot } from "../directions/wording/phrasebook";
import { distanceM, type LatLon } from "../geo/coordinates";
import { pointAlong } from "../geo/measured-line";
import { beyondFirstTurn, type Origin } from "./first-turn";
import { progressOf } from "./progress";
import { LAST_MARK_M } from "./prompt-marks";
import { maneuverIndexAt } from "./route-lookup";
import { speakNotice } from "./speak";
import { DEVIATION, MOTION, PROMPTS, REROUTE } from "./thresholds";
import { freshCourse, trackCar } from "./tracking";
import type { Replanning, Step, Trip } from "./trip";

const SAME_JUNCTION_M = 3;

function findRoute(
  { trip, effects, nowMs }: Step,
  origin: Origin,
  replanning: Omit<Replanning, "from">,
): void {
  trip.replanning = { ...replanning, from: origin.from };
  const request = { ...origin, to: trip.course.route.destination, departAtMs: nowMs };
  effects.push({ type: "findRoute", request, reason: replanning.reason });
}

function findRouteFromCar(step: Step, reason: Replanning["reason"]): void {
  const { progress, motion, road, deviation, wantsUpdate, replanning } = step.trip;
  const isPlaced = (deviation.isOnRoute && deviation.hasJoined) || road !== undefined;
  const from = isPlaced || !motion ? progress.position : { lat: motion.fix.lat, lon: motion.fix.lon };
  const isParked = !deviation.hasJoined && motion?.headingDeg === undefined;
  // A reroute may be found before new overlays are laid, so an update that was due stays due.
  step.trip.wantsUpdate = reason === "departure" && (wantsUpdate || replanning?.reason === "update");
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
    trip.speech = { ...trip.speech, untoldDepartureMs: step.nowMs };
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

/** The car's own road leads nowhere, as where a map has a flaw, so the router has started on another. */
function startsElsewhere(route: Route, { road, replanning }: Trip): boolean {
  if (!road || road.road.isLocalAccess || !replanning) return false;
  return distanceM(replanning.from, pointAlong(route.line, 0)) > DEVIATION.offM;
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
  const isOutOfReach = startsElsewhere(route, trip);
  Object.assign(trip, freshCourse(route, nowMs, leadInTo(route, trip)));
  trip.deviation = { ...trip.deviation, isOutOfReach };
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
  // Driving on only to turn back there is no better than the turn that was passed up.
  const isDeadEnd = fallback !== undefined && (!found || isOnTheSpot(found.maneuvers[1]));
  const route = isDeadEnd ? fallback : found;
  if (route) {
    const isSameWay = reason === "update" && keepsNextManeuver(route, trip);
    const maySkip = !isSameWay && skippedTurns < REROUTE.mostSkippedTurns;
    // A parked car faces no known way.
    const isUnderWay = reason === "departure" || trip.progress.speedMps >= MOTION.movingMps;
    const beyond =
      maySkip &&
      trip.motion &&
      beyondFirstTurn(route, trip.motion, leadInTo(route, trip), isUnderWay && !isDeadEnd);
    if (beyond) findRoute(step, beyond, { reason, skippedTurns: skippedTurns + 1, fallback: route });
    else adoptRoute(step, route, isSameWay);
    return;
  }
  trip.replanning = undefined;
  trip.speech = { ...trip.speech, untoldDepartureMs: undefined };
  if (!trip.noRouteAt) speakNotice(step, { kind: "noRoute" });
  if (reason === "departure") trip.noRouteAt = { ...trip.progress.position, timeMs: nowMs };
}
