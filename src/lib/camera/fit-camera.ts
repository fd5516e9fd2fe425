import { type Bounds, type LatLon, RADIANS_PER_DEGREE } from "../geo/coordinates";
import { type MeasuredLine, pointIndexAt } from "../geo/measured-line";
import {
  type CameraPose,
  clamp,
  clearCenter,
  type Insets,
  mercatorDeg,
  type Viewport,
  WORLD_POINTS,
} from "./pose";

/** Close enough for house numbers, and for the pin not to hide a car that has just arrived. */
const CLOSEST_ZOOM = 18;
const MARGIN_POINTS = 34;
/** The pin stands on its point, so the top needs this much more. */
const PIN_POINTS = 22;

/** What stands on the map's foot: a column in each corner, and a lower row between them. */
export interface ControlsSize {
  width: number;
  height: number;
  rowHeight: number;
}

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

/** Flat and north up, with the whole box clear of the cards. */
export function fitBounds({ south, west, north, east }: Bounds, viewport: Viewport): CameraPose {
  const { width, height, covered } = viewport;
  const zoomFitting = (spanDeg: number, clearPoints: number): number =>
    Math.log2(
      (Math.max(clearPoints - 2 * MARGIN_POINTS, clearPoints / 2, 1) * 360) / (WORLD_POINTS * spanDeg),
    );
  const zoom = Math.min(
    zoomFitting(east - west, width - covered.left - covered.right),
    zoomFitting(mercatorDeg(north) - mercatorDeg(south), height - covered.top - covered.bottom - PIN_POINTS),
  );
  const middle = ((mercatorDeg(north) + mercatorDeg(south)) / 2) * RADIANS_PER_DEGREE;
  const focus = clearCenter(viewport);
  return {
    center: { lat: Math.atan(Math.sinh(middle)) / RADIANS_PER_DEGREE, lon: (west + east) / 2 },
    zoom: clamp(zoom, 1, CLOSEST_ZOOM),
    bearingDeg: 0,
    pitchDeg: 0,
    focus: { x: focus.x, y: focus.y + PIN_POINTS / 2 },
  };
}

/** The same, and clear of the controls in the bottom corners: between them or above them, whichever shows it larger. */
export function fitAroundControls(bounds: Bounds, viewport: Viewport, controls: ControlsSize): CameraPose {
  const { left, right, bottom } = viewport.covered;
  const fitWith = (sides: Partial<Insets>): CameraPose =>
    fitBounds(bounds, { ...viewport, covered: { ...viewport.covered, ...sides } });
  const between = fitWith({
    left: left + controls.width,
    right: right + controls.width,
    bottom: bottom + controls.rowHeight,
  });
  const above = fitWith({ bottom: bottom + controls.height });
  return above.zoom > between.zoom ? above : between;
}
