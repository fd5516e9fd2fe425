import type { LatLon } from "../geo/coordinates";

export type TripState = "preview" | "guiding" | "rerouting" | "arrived" | "ended";

/** Where the car is on its route: all that the screen needs after a fix. */
export interface TripProgress {
  timeMs: number;
  /** Snapped to the route while the car is on it. */
  position: LatLon;
  headingDeg: number;
  speedMps: number;
  isOnRoute: boolean;
  /** Dead reckoning, as in a tunnel. */
  isEstimate: boolean;
  alongM: number;
  /** The next maneuver, as an index into the route's. */
  maneuverIndex: number;
  distanceToManeuverM: number;
  /** The maneuver after the next, when it follows closely. */
  thenManeuverIndex?: number;
  remainingM: number;
  remainingS: number;
  arrivalAtMs: number;
  /** The traffic delay still ahead; part of `remainingS`. */
  trafficDelayS: number;
  speedLimitKmh?: number;
  cameraAhead?: { distanceM: number; limitKmh?: number };
}

export function isTripActive(state: TripState): boolean {
  return state === "guiding" || state === "rerouting";
}
