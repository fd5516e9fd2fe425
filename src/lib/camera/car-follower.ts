import { createStore, type StoreApi } from "zustand/vanilla";
import type { Route } from "../directions/route";
import type { LatLon } from "../geo/coordinates";
import { lineLengthM, pointAlong } from "../geo/measured-line";
import type { TripProgress } from "../guidance/trip-progress";
import type { CameraRig, RigState } from "./camera-rig";
import { type CarPlacement, placeCar } from "./car-placement";
import { boundsAround, fitAroundControls, fitBounds } from "./fit-camera";
import { type CameraView, followCar, type ManeuverAhead } from "./follow-camera";
import { type CameraPose, clamp } from "./pose";

/** About the length of the arrow on the road. */
const WAY_OUT_M = 25;

export interface CarFollower extends StoreApi<{ fadedToM: number }> {
  /** Call at each fix, and whenever the view or the rig's mode changes. */
  update(route: Route, progress: TripProgress, view: CameraView, nowMs: number): void;
}

/** A glide slightly outlasts the wait for the next fix, so the map never pauses between two. */
export function glideTimeMs(sinceLastFixMs: number): number {
  return clamp(sinceLastFixMs * 1.05, 100, 1200);
}

function maneuverAhead(
  route: Route,
  { maneuverIndex }: TripProgress,
  car: CarPlacement,
): ManeuverAhead | undefined {
  if (car.alongM === undefined) return undefined;
  const { atDistanceM, endDistanceM } = route.maneuvers[maneuverIndex];
  const fromM = Math.max(atDistanceM, car.alongM);
  const toM = Math.max(endDistanceM + WAY_OUT_M, fromM);
  return {
    point: pointAlong(route.line, fromM),
    wayOut: [(fromM + toM) / 2, toM].map((alongM) => pointAlong(route.line, alongM)),
    distanceM: fromM - car.alongM,
  };
}

function overviewOf({ line, destination }: Route, car: LatLon, fromM: number, view: CameraView): CameraPose {
  const bounds = boundsAround(view.hasArrived ? [] : [line], [car, destination], fromM);
  return view.controls
    ? fitAroundControls(bounds, view.viewport, view.controls)
    : fitBounds(bounds, view.viewport);
}

function isSameFraming(a: CameraPose, b: CameraPose): boolean {
  return a.pitchDeg === b.pitchDeg && a.focus.x === b.focus.x && a.focus.y === b.focus.y;
}

/** Moves the camera, the car and the end of the fade along with a trip. */
export function createCarFollower(rig: CameraRig): CarFollower {
  const store = createStore(() => ({ fadedToM: 0 }));
  let last: { route: Route; progress: TripProgress; view: CameraView; mode: RigState["mode"] } | undefined;
  let car: CarPlacement | undefined;
  let fixAtMs = 0;

  function moveCar(route: Route, progress: TripProgress): CarPlacement {
    const isNewRoute = route !== last?.route;
    const before = isNewRoute && car ? { ...car, alongM: undefined } : car;
    const placed = placeCar(progress, route.line, before);
    // A pinned car is, on average, halfway through its glide, and its disc covers the difference.
    const fromM = rig.getState().pinnedAt ? (before?.alongM ?? placed.alongM) : placed.alongM;
    if (fromM !== undefined && placed.alongM !== undefined)
      store.setState({ fadedToM: Math.max((fromM + placed.alongM) / 2, placed.alongM - placed.speedMps) });
    else if (isNewRoute) store.setState({ fadedToM: progress.alongM });
    return placed;
  }

  function update(route: Route, progress: TripProgress, view: CameraView, nowMs: number): void {
    const before = car;
    const glideMs = glideTimeMs(nowMs - fixAtMs);
    if (!car || progress !== last?.progress || route !== last.route) {
      car = moveCar(route, progress);
      fixAtMs = nowMs;
    }
    if (view.hasArrived) store.setState({ fadedToM: lineLengthM(route.line) });
    const { mode } = rig.getState();
    const previous = last;
    last = { route, progress, view, mode };

    if (mode === "overview") {
      const isShown = previous?.mode === mode && previous.route === route && previous.view === view;
      if (!isShown) rig.swingTo(overviewOf(route, car.position, progress.alongM, view));
    } else if (mode === "follow") {
      const maneuver = maneuverAhead(route, progress, car);
      const current = rig.pose();
      const pose = followCar(
        car,
        maneuver,
        view,
        current && { zoom: current.zoom, elapsedS: glideMs / 1000 },
      );
      const isNewView = previous?.mode !== mode || previous.view.isNorthUp !== view.isNorthUp;
      if (isNewView || !current || !isSameFraming(current, pose)) rig.swingTo(followCar(car, maneuver, view));
      else if (car !== before) rig.glideTo(pose, glideMs);
    }
    // After the camera, because the marker is turned by the difference between the two.
    if (car !== before) rig.setState({ marker: car });
  }

  return { ...store, update };
}
