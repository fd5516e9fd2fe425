import { createStore, type StoreApi } from "zustand/vanilla";
import { distanceM, type LatLon } from "../geo/coordinates";
import type { CameraMove, CameraPose, MoveCamera, ScreenPoint, SeenPose } from "./pose";

export const SWING_MS = 700;
export const AUTO_RECENTER_MS = 15_000;
const SETTLE_MS = 300;
const ZOOM_NOTCH = 0.25;
const AREA_NOTCH_M = 5000;

export interface RigState {
  /** In "free" the user holds the map, and nothing moves it. */
  mode: "follow" | "free" | "overview";
  /** Whether there is a pose yet. */
  isAimed: boolean;
  /** The car, or the dot of the Map screen. */
  marker?: { position: LatLon; headingDeg: number };
  /** Set while the map slides under a marker that stays at this spot of the screen. */
  pinnedAt?: ScreenPoint;
  /** In notches, so that what is sized by it is seldom rebuilt. */
  zoom: number;
  /** Within 5 km of the map's center, for the same reason. */
  area?: LatLon;
}

export interface CameraRig extends StoreApi<RigState> {
  /** The pose last asked for, or the one that the user left the map in. */
  pose(): CameraPose | undefined;
  /** Returns the way to disconnect. */
  connect(moveCamera: MoveCamera): () => void;
  /** An eased change of view: recentering, tilting, an overview. */
  swingTo(pose: CameraPose): void;
  /** A steady move to the next fix. It waits for a swing to end. */
  glideTo(pose: CameraPose, durationMs: number): void;
  setMode(mode: RigState["mode"]): void;
  /** Where the map reports that it is. */
  noteSeen(seen: SeenPose): void;
  stop(): void;
}

interface RigOptions {
  /** Whether a map left alone returns to the car. */
  recentersItself: boolean;
  reducesMotion: boolean;
}

/** Turns poses into camera commands, and keeps track of who has the camera: the car or the user. */
export function createCameraRig({ recentersItself, reducesMotion }: RigOptions): CameraRig {
  const store = createStore<RigState>(() => ({ mode: "follow", isAimed: false, zoom: 16 }));
  let moveCamera: MoveCamera | undefined;
  let target: CameraPose | undefined;
  let swingTimer: ReturnType<typeof setTimeout> | undefined;
  let recenterTimer: ReturnType<typeof setTimeout> | undefined;

  function send(durationMs: number, easing: CameraMove["easing"]): void {
    if (target) moveCamera?.({ pose: target, durationMs, easing });
  }

  function pin(): void {
    if (store.getState().mode === "follow") store.setState({ pinnedAt: target?.focus });
  }

  function cancelSwing(): void {
    clearTimeout(swingTimer);
    swingTimer = undefined;
  }

  function setMode(mode: RigState["mode"]): void {
    clearTimeout(recenterTimer);
    if (mode === "free" && recentersItself) recenterTimer = setTimeout(setMode, AUTO_RECENTER_MS, "follow");
    const isChange = mode !== store.getState().mode;
    if (isChange || mode === "free") cancelSwing();
    if (isChange) store.setState({ mode, pinnedAt: undefined });
  }

  return {
    ...store,
    pose: () => target,
    setMode,
    connect(move) {
      moveCamera = move;
      send(0, "ease");
      pin();
      return () => {
        if (moveCamera === move) moveCamera = undefined;
      };
    },
    swingTo(pose) {
      target = pose;
      if (!store.getState().isAimed) store.setState({ isAimed: true, zoom: pose.zoom, area: pose.center });
      cancelSwing();
      if (!moveCamera || reducesMotion) {
        send(0, "ease");
        return pin();
      }
      const { pinnedAt } = store.getState();
      if (pinnedAt && (pinnedAt.x !== pose.focus.x || pinnedAt.y !== pose.focus.y)) {
        store.setState({ pinnedAt: undefined });
      }
      send(SWING_MS, "ease");
      swingTimer = setTimeout(() => {
        swingTimer = undefined;
        // Catches up with fixes held back.
        send(SETTLE_MS, "linear");
        pin();
      }, SWING_MS);
    },
    glideTo(pose, durationMs) {
      target = pose;
      if (swingTimer === undefined) send(durationMs, "linear");
    },
    noteSeen(seen) {
      const { mode, zoom, area } = store.getState();
      if (mode === "free" && target && swingTimer === undefined) target = { ...target, ...seen };
      if (Math.abs(seen.zoom - zoom) >= ZOOM_NOTCH) store.setState({ zoom: seen.zoom });
      if (!area || distanceM(area, seen.center) > AREA_NOTCH_M) store.setState({ area: seen.center });
    },
    stop() {
      cancelSwing();
      clearTimeout(recenterTimer);
    },
  };
}
