import { type Bounds, type LatLon, RADIANS_PER_DEGREE } from "../geo/coordinates";
import { type MeasuredLine, pointIndexAt } from "../geo/measured-line";
import { type CameraPose, clamp, clearCenter, type Viewport, WORLD_POINTS } from "./pose";

const CLOSEST_ZOOM = 17;
/** Room for the pin above its point, and for the labels of the start and the alternatives. */
const MARGIN_X_POINTS = 56;
const MARGIN_Y_POINTS = 54;

/** The box around lines, each from `fromM` on, and loose points. */
export function boundsAround(lines: readonly MeasuredLine[], points: readonly LatLon[], fromM = 0): Bounds {
  const bounds = { south: 90, west: 180, north: -90, east: -180 };
  const add = (lat: number, lon: number): void => {
    bounds.south = Math.min(bounds.south, lat);
    bounds.north = Math.max(bounds.north, lat);
    bounds.west = Math.min(bounds.west, lon);
    bounds.east = Math.max(bounds.east, lon);
  };
  for (const line of lines) {
    for (let i = pointIndexAt(line, fromM); i < line.lats.length; i++) add(line.lats[i], line.lons[i]);
  }
  for (const point of points) add(point.lat, point.lon);
  return bounds;
}

function mercatorDeg(lat: number): number {
  return Math.asinh(Math.tan(lat * RADIANS_PER_DEGREE)) / RADIANS_PER_DEGREE;
}

/** Flat and north up, with the whole box clear of the cards. */
export function fitBounds({ south, west, north, east }: Bounds, viewport: Viewport): CameraPose {
  const { width, height, covered } = viewport;
  const zoomFitting = (spanDeg: number, clearPoints: number, margin: number): number =>
    Math.log2((Math.max(clearPoints - 2 * margin, clearPoints / 2, 1) * 360) / (WORLD_POINTS * spanDeg));
  const zoom = Math.min(
    zoomFitting(east - west, width - covered.left - covered.right, MARGIN_X_POINTS),
    zoomFitting(
      mercatorDeg(north) - mercatorDeg(south),
      height - covered.top - covered.bottom,
      MARGIN_Y_POINTS,
    ),
  );
  const middle = ((mercatorDeg(north) + mercatorDeg(south)) / 2) * RADIANS_PER_DEGREE;
  return {
    center: { lat: Math.atan(Math.sinh(middle)) / RADIANS_PER_DEGREE, lon: (west + east) / 2 },
    zoom: clamp(zoom, 1, CLOSEST_ZOOM),
    bearingDeg: 0,
    pitchDeg: 0,
    focus: clearCenter(viewport),
  };
}
