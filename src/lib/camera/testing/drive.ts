import { movePoint } from "../../geo/coordinates";
import { bearingAlongDeg, lineLengthM, lineThrough, pointAlong } from "../../geo/measured-line";

export const ORIGIN = { lat: -25.43, lon: -49.27 };
export const PHONE = { width: 390, height: 844, covered: { top: 190, right: 0, bottom: 100, left: 0 } };

/** A route of straight legs, each `[bearingDeg, lengthM]`, with a turn between each two. */
export function routeOfLegs(legs, stepM = 50) {
  const points = [ORIGIN];
  const corners = [];
  for (const [bearing, lengthM] of legs) {
    const steps = Math.ceil(lengthM / stepM);
    for (let i = 0; i < steps; i++) points.push(movePoint(points.at(-1), bearing, lengthM / steps));
    corners.push(points.length - 1);
  }
  const line = lineThrough(points);
  const maneuver = (type, atDistanceM) => ({
    type,
    atDistanceM,
    endDistanceM: atDistanceM,
    turnAngleDeg: 90,
  });
  const maneuvers = [
    maneuver("depart", 0),
    ...corners.slice(0, -1).map((corner) => maneuver("turnRight", line.distancesM[corner])),
    maneuver("arrive", lineLengthM(line)),
  ];
  return { line, maneuvers, segments: [], destination: points.at(-1) };
}

export function progressAt({ line, maneuvers }, alongM, speedMps, timeS) {
  const next = maneuvers.findIndex(({ endDistanceM }) => endDistanceM > alongM);
  return {
    timeMs: timeS * 1000,
    position: pointAlong(line, alongM),
    headingDeg: bearingAlongDeg(line, alongM),
    speedMps,
    isOnRoute: true,
    alongM,
    maneuverIndex: next < 0 ? maneuvers.length - 1 : next,
  };
}
