import { type LatLon } from "../geo/coordinates";
import type { CarPlacement } from "./car-placement";
import type { ControlsSize } from "./fit-camera";
import { type CameraPose, clamp, clearCenter, isInClear, type ScreenPoint, type Viewport } from "./pose";

/** MapLibre Native stops at 60°, where it loads several times as many tiles. */
export const PITCH_3D_DEG = 55;

export interface CameraView {
  viewport: Viewport;
  is3d: boolean;
  isNorthUp: boolean;
  /** An overview keeps clear of these too. */
  controls?: ControlsSize;
  /** Nothing of the route is then left to show, even if the car came by another road. */
  hasArrived?: boolean;
}

export interface ManeuverAhead {
  point: LatLon;
  /** The way through it and out, to be shown too where there is room. */
  wayOut?: LatLon[];
  distanceM: number;
}

const TOWN_ZOOM = 16.4;
const HIGHWAY_ZOOM = 14.9;
const JUNCTION_ZOOM = 17.2;
const HIGHWAY_JUNCTION_ZOOM = 16.1;
const TOWN_SPEED_MPS = 40 / 3.6;
const HIGHWAY_SPEED_MPS = 110 / 3.6;
/** Perspective shows more road at one zoom, so 3D can sit closer. */
const ZOOM_BONUS_3D = 0.5;
/** How far the camera backs off to show a maneuver; a farther one is left to the card. */
const MOST_ZOOM_OUT = 1.3;
export const MANEUVER_MARGIN_POINTS = 44;
const ZOOM_STEP = 0.05;
const ZOOM_IN_PER_S = 0.3;
const ZOOM_OUT_PER_S = 0.4;

function mix(from: number, to: number, share: number): number {
  return from + (to - from) * clamp(share, 0, 1);
}

/** Low on the screen when the road ahead is up. It ignores the top card, so lanes don't move the car. */
function carFocus({ viewport, isNorthUp }: CameraView): ScreenPoint {
  const middle = clearCenter(viewport);
  const bottom = viewport.height - viewport.covered.bottom;
  if (isNorthUp) return { x: middle.x, y: Math.round(bottom * 0.6) };
  return { x: middle.x, y: Math.round(bottom - clamp(viewport.height * 0.16, 88, 170)) };
}

/** Out with speed, and in over the last 14 s before a maneuver. */
function wantedZoom(speedMps: number, maneuver: ManeuverAhead | undefined): number {
  const speedShare = (speedMps - TOWN_SPEED_MPS) / (HIGHWAY_SPEED_MPS - TOWN_SPEED_MPS);
  const cruising = mix(TOWN_ZOOM, HIGHWAY_ZOOM, speedShare);
  if (!maneuver) return cruising;
  const secondsAway = maneuver.distanceM / Math.max(speedMps, TOWN_SPEED_MPS);
  return mix(cruising, mix(JUNCTION_ZOOM, HIGHWAY_JUNCTION_ZOOM, speedShare), (14 - secondsAway) / 9);
}

/** The closest zoom, up to the pose's own, that shows the points, if one in reach does. */
function zoomShowing(pose: CameraPose, viewport: Viewport, points: LatLon[]): number | undefined {
  for (let zoom = pose.zoom; zoom >= pose.zoom - MOST_ZOOM_OUT; zoom -= ZOOM_STEP) {
    const tried = { ...pose, zoom };
    if (points.every((point) => isInClear(tried, viewport, point, MANEUVER_MARGIN_POINTS))) return zoom;
  }
  return undefined;
}

/** The camera behind the car. With the last pose, the zoom changes no faster than the eye follows. */
export function followCar(
  car: CarPlacement,
  maneuver: ManeuverAhead | undefined,
  view: CameraView,
  last?: { zoom: number; elapsedS: number },
): CameraPose {
  const pose: CameraPose = {
    center: car.position,
    zoom: wantedZoom(car.speedMps, maneuver) + (view.is3d ? ZOOM_BONUS_3D : 0),
    bearingDeg: view.isNorthUp ? 0 : car.headingDeg,
    pitchDeg: view.is3d ? PITCH_3D_DEG : 0,
    focus: carFocus(view),
  };
  const showing = (points: LatLon[]): number | undefined => zoomShowing(pose, view.viewport, points);
  const zoom =
    (maneuver && (showing([maneuver.point, ...(maneuver.wayOut ?? [])]) ?? showing([maneuver.point]))) ??
    pose.zoom;
  if (!last) return { ...pose, zoom };
  const least = last.zoom - ZOOM_OUT_PER_S * last.elapsedS;
  return { ...pose, zoom: clamp(zoom, least, last.zoom + ZOOM_IN_PER_S * last.elapsedS) };
}

/** The camera of the Map screen: the position in the middle, and heading up only in 3D. */
export function watchPosition(
  position: LatLon,
  headingDeg: number | undefined,
  view: CameraView,
): CameraPose {
  const middle = clearCenter(view.viewport);
  return {
    center: position,
    zoom: view.is3d ? 16.5 : 15.6,
    bearingDeg: view.isNorthUp ? 0 : (headingDeg ?? 0),
    pitchDeg: view.is3d ? PITCH_3D_DEG : 0,
    focus: { x: middle.x, y: Math.round(middle.y + (view.is3d ? view.viewport.height * 0.12 : 0)) },
  };
}
