import type { Route } from "../directions/route";
import { NO_DEVIATION, nextDeviation, timesOff } from "./deviation";
import { type Fix, secondsBetween } from "./fix";
import { angleBetweenDeg, type Motion } from "./motion";
import { progressOf } from "./progress";
import { routeAlerts } from "./route-alerts";
import { AT_ROUTE_START, type Match, matchToRoute } from "./route-matching";
import { MATCHING, MOTION } from "./thresholds";
import { retime, trafficDelaysAfterS } from "./timetable";
import type { Trip } from "./trip";

/** The parts of a trip that start afresh with each route. */
export function freshCourse(route: Route, nowMs: number, leadInM = 0) {
  return {
    course: {
      route,
      alerts: routeAlerts(route, []),
      trafficDelaysAfterS: trafficDelaysAfterS(route),
      leadInM,
    },
    match: AT_ROUTE_START,
    deviation: NO_DEVIATION,
    timetable: retime(route, { pace: 1 }, 0, nowMs, Infinity),
  };
}

/** The straight line between sparse fixes cuts a corner, and a speed measured on it would pass for braking. */
function roundTheCorner(motion: Motion, last: Match, match: Match): Motion {
  const { fix, speedMps, accelerationMps2 } = motion;
  if (fix.speedMps !== undefined || !last.anchor || match.anchor?.fix !== fix) return motion;
  const elapsedS = secondsBetween(last.anchor.fix, fix);
  const alongMps = (match.alongM - last.anchor.alongM) / elapsedS;
  const hasTurned = angleBetweenDeg(last.bearingDeg, match.bearingDeg) > MATCHING.onRoadDeg;
  if (!hasTurned || elapsedS < MOTION.baselineS || alongMps <= speedMps) return motion;
  return {
    ...motion,
    speedMps: Math.min(alongMps, 2 * speedMps),
    accelerationMps2: Math.max(0, accelerationMps2),
  };
}

/** Brings the match, the deviation, the timing and the progress up to the trip's latest motion. */
export function trackCar(trip: Trip, elapsedS: number): void {
  const { motion, road } = trip;
  if (!motion) return;
  const { route, leadInM } = trip.course;
  const match = matchToRoute(route, trip.match, motion, leadInM);
  trip.motion = roundTheCorner(motion, trip.match, match);
  trip.match = match;
  trip.deviation = nextDeviation(trip.deviation, { path: route, match, motion, road, elapsedS });
  trip.timetable = retime(route, trip.timetable, match.alongM, motion.fix.timeMs);
  trip.progress = progressOf(trip, motion.fix.timeMs, trip.progress);
}

/** A leap does not move the car yet. Should it prove real, its time off the route has counted from the start. */
export function timeLeap(trip: Trip, fix: Fix, elapsedS: number): void {
  if (!trip.motion) return;
  const { route, leadInM } = trip.course;
  const motion = { ...trip.motion, fix };
  const match = matchToRoute(route, trip.match, motion, leadInM);
  const times = timesOff(trip.deviation, { path: route, match, motion, elapsedS });
  if (times.offS !== undefined) trip.deviation = { ...trip.deviation, ...times };
}
