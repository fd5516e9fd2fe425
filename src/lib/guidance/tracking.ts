import type { Route } from "../directions/route";
import { NO_DEVIATION, nextDeviation } from "./deviation";
import { progressOf } from "./progress";
import { routeAlerts } from "./route-alerts";
import { AT_ROUTE_START, matchToRoute } from "./route-matching";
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

/** Brings the match, the deviation, the timing and the progress up to the trip's latest motion. */
export function trackCar(trip: Trip, elapsedS: number): void {
  const { motion, road } = trip;
  if (!motion) return;
  const { route, leadInM } = trip.course;
  const match = matchToRoute(route, trip.match, motion, leadInM);
  trip.match = match;
  trip.deviation = nextDeviation(trip.deviation, { path: route, match, motion, road, elapsedS });
  trip.timetable = retime(route, trip.timetable, match.alongM, motion.fix.timeMs);
  trip.progress = progressOf(trip, motion.fix.timeMs, trip.progress);
}
