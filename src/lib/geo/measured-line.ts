import { type LatLon, METRES_PER_DEGREE, metresPerDegreeLon, spanBearingDeg, spanM } from "./coordinates";

/** A polyline of two or more points, with each point's distance from the first. */
export interface MeasuredLine {
  lats: Float64Array;
  lons: Float64Array;
  distancesM: Float64Array;
}

export interface LineProjection extends LatLon {
  /** The projection lies between this point of the line and the next. */
  pointIndex: number;
  alongM: number;
  offsetM: number;
}

export function measureLine(lats: ArrayLike<number>, lons: ArrayLike<number>): MeasuredLine {
  const distancesM = new Float64Array(lats.length);
  for (let i = 1; i < lats.length; i++) {
    distancesM[i] = distancesM[i - 1] + spanM(lats[i - 1], lons[i - 1], lats[i], lons[i]);
  }
  return { lats: new Float64Array(lats), lons: new Float64Array(lons), distancesM };
}

export function lineThrough(points: readonly LatLon[]): MeasuredLine {
  return measureLine(
    points.map((point) => point.lat),
    points.map((point) => point.lon),
  );
}

export function lineLengthM(line: MeasuredLine): number {
  return line.distancesM[line.distancesM.length - 1];
}

/** The index of the point that starts the piece holding `alongM`; never the last point. */
export function pointIndexAt({ distancesM }: MeasuredLine, alongM: number): number {
  let low = 0;
  let high = distancesM.length - 2;
  while (low < high) {
    const middle = (low + high + 1) >> 1;
    if (distancesM[middle] <= alongM) low = middle;
    else high = middle - 1;
  }
  return low;
}

export function pointAlong(line: MeasuredLine, alongM: number): LatLon {
  const { lats, lons, distancesM } = line;
  const i = pointIndexAt(line, alongM);
  const pieceM = distancesM[i + 1] - distancesM[i];
  const share = pieceM > 0 ? Math.max(0, Math.min(1, (alongM - distancesM[i]) / pieceM)) : 0;
  return { lat: lats[i] + share * (lats[i + 1] - lats[i]), lon: lons[i] + share * (lons[i + 1] - lons[i]) };
}

export function bearingAlongDeg(line: MeasuredLine, alongM: number): number {
  const i = pointIndexAt(line, alongM);
  return spanBearingDeg(line.lats[i], line.lons[i], line.lats[i + 1], line.lons[i + 1]);
}

/** The nearest spot on the line between two of its points, the whole line by default. */
export function projectOnLine(
  { lats, lons, distancesM }: MeasuredLine,
  point: LatLon,
  firstPoint = 0,
  lastPoint = lats.length - 1,
): LineProjection {
  const eastScale = metresPerDegreeLon(point.lat);
  let best = firstPoint;
  let bestShare = 0;
  let bestSquared = Infinity;
  for (let i = firstPoint; i < lastPoint; i++) {
    const x = (lons[i] - point.lon) * eastScale;
    const y = (lats[i] - point.lat) * METRES_PER_DEGREE;
    const dx = (lons[i + 1] - lons[i]) * eastScale;
    const dy = (lats[i + 1] - lats[i]) * METRES_PER_DEGREE;
    const share = Math.max(0, Math.min(1, -(x * dx + y * dy) / (dx * dx + dy * dy || 1)));
    const squared = (x + share * dx) * (x + share * dx) + (y + share * dy) * (y + share * dy);
    if (squared < bestSquared) {
      best = i;
      bestShare = share;
      bestSquared = squared;
    }
  }
  return {
    lat: lats[best] + bestShare * (lats[best + 1] - lats[best]),
    lon: lons[best] + bestShare * (lons[best + 1] - lons[best]),
    pointIndex: best,
    alongM: distancesM[best] + bestShare * (distancesM[best + 1] - distancesM[best]),
    offsetM: Math.sqrt(bestSquared),
  };
}

/** The points from one distance along the line to another, cut exactly at both. */
export function pointsBetween(line: MeasuredLine, fromM: number, toM: number): LatLon[] {
  const points = [pointAlong(line, fromM)];
  for (let i = pointIndexAt(line, fromM) + 1; i < line.lats.length - 1 && line.distancesM[i] < toM; i++) {
    points.push({ lat: line.lats[i], lon: line.lons[i] });
  }
  points.push(pointAlong(line, toM));
  return points;
}
