import { type LatLon, metresPerDegreeLon, RADIANS_PER_DEGREE } from "../geo/coordinates";

export interface Insets {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

export interface ScreenPoint {
  x: number;
  y: number;
}

export type Corner = `${"top" | "bottom"}-${"left" | "right"}`;

/** The map's size on the screen, in points. */
export interface Viewport {
  width: number;
  height: number;
  /** What cards and bars hide along each edge. */
  covered: Insets;
}

export interface CameraPose {
  center: LatLon;
  zoom: number;
  bearingDeg: number;
  pitchDeg: number;
  /** Where `center` is on the screen. */
  focus: ScreenPoint;
}

/** What a gesture can change. */
export type SeenPose = Pick<CameraPose, "center" | "zoom" | "bearingDeg">;

export interface CameraMove {
  pose: CameraPose;
  /** 0 jumps. */
  durationMs: number;
  /** Glides are linear, so that one runs into the next without a pulse. */
  easing: "linear" | "ease";
}

export type MoveCamera = (move: CameraMove) => void;

/** The side of MapLibre's square world at zoom 0, in points. */
export const WORLD_POINTS = 512;

/** MapLibre's field of view puts the eye one and a half screen heights from the center. */
const EYE_DISTANCE_IN_HEIGHTS = 1.5;

export function metresPerPoint(zoom: number, lat: number): number {
  return (360 * metresPerDegreeLon(lat)) / (WORLD_POINTS * 2 ** zoom);
}

export function clamp(value: number, least: number, most: number): number {
  return Math.max(least, Math.min(most, value));
}

export function clearCenter({ width, height, covered }: Viewport): ScreenPoint {
  return { x: (covered.left + width - covered.right) / 2, y: (covered.top + height - covered.bottom) / 2 };
}

/** The padding that moves MapLibre's center to the focus. Whole numbers, as Android reads integers. */
export function paddingFor(focus: ScreenPoint, size: { width: number; height: number }): Insets {
  const shiftX = Math.round(2 * focus.x - size.width);
  const shiftY = Math.round(2 * focus.y - size.height);
  return {
    top: Math.max(0, shiftY),
    right: Math.max(0, -shiftX),
    bottom: Math.max(0, -shiftY),
    left: Math.max(0, shiftX),
  };
}

export function mercatorDeg(lat: number): number {
  return Math.asinh(Math.tan(lat * RADIANS_PER_DEGREE)) / RADIANS_PER_DEGREE;
}

/** Where a point is drawn, with perspective. Undefined when it is behind the eye. */
export function toScreen(pose: CameraPose, screenHeight: number, point: LatLon): ScreenPoint | undefined {
  const pointsPerDeg = (WORLD_POINTS * 2 ** pose.zoom) / 360;
  const east = (point.lon - pose.center.lon) * pointsPerDeg;
  const north = (mercatorDeg(point.lat) - mercatorDeg(pose.center.lat)) * pointsPerDeg;
  const bearing = pose.bearingDeg * RADIANS_PER_DEGREE;
  const pitch = pose.pitchDeg * RADIANS_PER_DEGREE;
  const ahead = north * Math.cos(bearing) + east * Math.sin(bearing);
  const right = east * Math.cos(bearing) - north * Math.sin(bearing);
  const eye = EYE_DISTANCE_IN_HEIGHTS * screenHeight;
  const depth = eye + ahead * Math.sin(pitch);
  if (depth <= 0) return undefined;
  return {
    x: pose.focus.x + (eye * right) / depth,
    y: pose.focus.y - (eye * ahead * Math.cos(pitch)) / depth,
  };
}

/** Whether the point is drawn at least `margin` points away from the cards and the screen's edges. */
export function isInClear(pose: CameraPose, viewport: Viewport, point: LatLon, margin: number): boolean {
  const { width, height, covered } = viewport;
  const at = toScreen(pose, height, point);
  return (
    at !== undefined &&
    at.x >= covered.left + margin &&
    at.x <= width - covered.right - margin &&
    at.y >= covered.top + margin &&
    at.y <= height - covered.bottom - margin
  );
}
