import { movePoint } from "../geo/coordinates";
import { bearingAlongDeg, pointAlong } from "../geo/measured-line";
import { alertsBetween } from "./route-alerts";
import { chainedManeuverIndex, maneuverIndexAt, onwardBearingDeg, segmentAt } from "./route-lookup";
import { ALERTS } from "./thresholds";
import { remainingS, trafficDelayLeftS } from "./timetable";
import type { Trip } from "./trip";
import type { TripProgress } from "./trip-progress";

type Tracked = Pick<Trip, "course" | "match" | "deviation" | "timetable" | "motion" | "road">;

function placeOnMap({ course, deviation, motion, road }: Tracked, alongM: number, lastHeadingDeg?: number) {
  const { line } = course.route;
  if (motion && !deviation.isOnRoute) {
    const { lat, lon } = road ?? motion.fix;
    return {
      position: { lat, lon },
      headingDeg: road?.bearingDeg ?? motion.headingDeg ?? lastHeadingDeg ?? 0,
    };
  }
  if (alongM > 0) return { position: pointAlong(line, alongM), headingDeg: bearingAlongDeg(line, alongM) };
  const headingDeg = onwardBearingDeg(course.route, 0);
  return { position: movePoint(pointAlong(line, 0), headingDeg, alongM), headingDeg };
}

/** `estimatedM` stands in for the match while there is no fix. */
export function progressOf(
  trip: Tracked,
  timeMs: number,
  last?: TripProgress,
  estimatedM?: number,
): TripProgress {
  const { route, alerts, trafficDelaysAfterS } = trip.course;
  const alongM = estimatedM ?? trip.match.alongM;
  const { isOnRoute } = trip.deviation;
  const maneuverIndex = maneuverIndexAt(route, alongM);
  const leftS = remainingS(route, trip.timetable, alongM);
  const camera = isOnRoute
    ? alertsBetween(alerts, alongM, alongM + ALERTS.cameraM).find(({ kind }) => kind === "camera")
    : undefined;
  const { position, headingDeg } = placeOnMap(trip, alongM, last?.headingDeg);
  return {
    timeMs,
    position,
    headingDeg,
    speedMps: trip.motion?.speedMps ?? 0,
    isOnRoute,
    isEstimate: estimatedM !== undefined,
    alongM: Math.max(0, alongM),
    maneuverIndex,
    distanceToManeuverM: Math.max(0, route.maneuvers[maneuverIndex].atDistanceM - alongM),
    thenManeuverIndex: chainedManeuverIndex(route, maneuverIndex),
    remainingM: Math.max(0, route.distanceM - alongM),
    remainingS: leftS,
    arrivalAtMs: timeMs + leftS * 1000,
    trafficDelayS: trafficDelayLeftS(route, trafficDelaysAfterS, alongM),
    speedLimitKmh: (isOnRoute ? segmentAt(route, alongM) : trip.road)?.road.speedLimitKmh,
    cameraAhead: camera && { distanceM: camera.atM - alongM, limitKmh: camera.limitKmh },
  };
}
