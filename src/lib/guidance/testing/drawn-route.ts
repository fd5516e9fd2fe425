import { buildRoute } from "../../directions/build-route";
import { bearingDeg, distanceM, METRES_PER_DEGREE, metresPerDegreeLon } from "../../geo/coordinates";
import { lineThrough } from "../../geo/measured-line";
import { BINS_PER_WEEK } from "../../map-package/week-time";
import { finishWork } from "../../map-package/work";
import { segmentDurationS } from "../../routing/road-path";
import { road } from "./plain-road";

export { road };

export const PT_BR = { language: "pt-BR", units: "km", streetNamesOn: true } as const;
/** A Wednesday, 12:00 in Curitiba. */
export const NOON_MS = Date.parse("2027-01-06T15:00:00Z");

const ORIGIN = { lat: -25.43, lon: -49.27 };
const FREE_FLOW = new Float32Array(BINS_PER_WEEK).fill(1);

/** A point, in metres east and north of the drawing's origin. */
export const at = (eastM, northM) => ({
  lat: ORIGIN.lat + northM / METRES_PER_DEGREE,
  lon: ORIGIN.lon + eastM / metresPerDegreeLon(ORIGIN.lat),
});

/** The nearby roads of a car that is on one street. */
export const streetAt = (place, bearingDeg, tags = {}) => [
  { ...at(...place), offsetM: 0, bearingDeg, segmentId: 2, road: road(tags) },
];

/**
 * A route of straight legs, each `{to: [east, north], ...road tags}`. Every leg ends at a crossroads,
 * unless it has `isBend`. The real directions code turns it into maneuvers.
 */
export function drawnRoute(
  legs,
  { from = [0, 0], destination = undefined, features = [], departAtMs = NOON_MS } = {},
) {
  const points = [from, ...legs.map((leg) => leg.to)].map(([eastM, northM]) => at(eastM, northM));
  const line = lineThrough(points);
  const bearings = legs.map((_, index) => bearingDeg(points[index], points[index + 1]));
  let startS = 0;
  const segments = legs.map(({ to, isBend, profile = FREE_FLOW, trafficDelayS = 0, ...tags }, index) => {
    const freeFlowKmh = tags.freeFlowKmh ?? 0.8 * road(tags).speedLimitKmh;
    const sideDegs = [0, 90, 270].map((turnDeg) => (bearings[index] + turnDeg) % 360);
    const segment = {
      id: 2 * (to[0] * 7919 + to[1]),
      road: road(tags),
      firstPoint: index,
      lastPoint: index + 1,
      startM: line.distancesM[index],
      lengthM: distanceM(points[index], points[index + 1]),
      startBearingDeg: bearings[index],
      endBearingDeg: bearings[index],
      startS,
      durationS: 0,
      freeFlowKmh,
      profile,
      utcOffsetMin: -180,
      fixedDelayS: 0,
      trafficDelayS,
      branches: (isBend || index === legs.length - 1 ? [] : sideDegs)
        .filter((sideDeg) => Math.abs(((sideDeg - bearings[index + 1] + 540) % 360) - 180) > 20)
        .map((sideDeg) => ({ bearingDeg: sideDeg, canEnter: true, hasTrafficIn: true, road: road() })),
    };
    segment.durationS = segmentDurationS(segment, departAtMs + startS * 1000);
    startS += segment.durationS;
    return segment;
  });
  const path = {
    departAtMs,
    line,
    segments,
    features,
    distanceM: line.distancesM[legs.length],
    durationS: startS,
    trafficDelayS: segments.reduce((sumS, segment) => sumS + segment.trafficDelayS, 0),
  };
  const end = destination ? at(...destination) : points[legs.length];
  return finishWork(buildRoute(path, { destination: end, wording: PT_BR }));
}

export const straightRoute = (options = {}) => drawnRoute([{ to: [0, 2000] }], options);

/** 1,000 m north, right, and 1,000 m east. */
export const rightTurnRoute = (tags = {}, options = {}) =>
  drawnRoute(
    [
      { to: [0, 1000], name: "Rua das Flores", ...tags },
      { to: [1000, 1000], name: "Avenida Brasil", ...tags },
    ],
    options,
  );
