import type { Route, Wording } from "../directions/route";
import type { LatLon } from "../geo/coordinates";
import type { NearbyRoad, PathRequest } from "../routing/road-path";
import type { Deviation } from "./deviation";
import type { Fix } from "./fix";
import type { Motion } from "./motion";
import type { RoadFit } from "./road-under-car";
import type { AlertKind, RouteAlert } from "./route-alerts";
import type { RouteCamera } from "./route-cameras";
import type { Match } from "./route-matching";
import type { Timetable } from "./timetable";
import type { TripProgress, TripState } from "./trip-progress";

/** A route, with what is worked out once for it. */
export interface Course {
  route: Route;
  alerts: readonly RouteAlert[];
  trafficDelaysAfterS: Float64Array;
  /** How far ahead of the car the route was planned from. */
  leadInM: number;
}

/** What has been said, and for how long the voice is taken. */
export interface Speech {
  busyUntilMs: number;
  /** The maneuver being spoken of; absent for a notice. */
  busyWithIndex?: number;
  /** The last maneuver that was announced, and the nearest of its marks that is done with. */
  maneuverIndex: number;
  markM: number;
  /** The maneuver that the last prompt ended with: "…and then turn left". */
  chainedIndex?: number;
  owes?: "departure" | "instruction";
  hasToldLoss: boolean;
  /** The first prompt waits for the route's cameras, but no longer than this. */
  heldUntilMs?: number;
  /** When the car left its route, until "rerouting" is said or given up. */
  untoldDepartureMs?: number;
  alertsToldToM: Partial<Record<AlertKind, number>>;
  /** Outlives a reroute, so that a camera on both routes is told once. */
  lastCameraId?: string;
}

export interface Replanning {
  /** An update is for new traffic, changes or settings, and goes unnoticed unless the way changes. */
  reason: "departure" | "update";
  from: LatLon;
  skippedTurns: number;
  /** A route that starts with a turn too close to take, kept in case there is none from beyond it. */
  fallback?: Route;
}

/** Never changed in place: `stepTrip` returns a new one. */
export interface Trip {
  state: TripState;
  course: Course;
  wording: Wording;
  /** Muted, or in a call. */
  isSilent: boolean;
  isSearching: boolean;
  rerouteCount: number;
  /** Of any fix, and of the last accurate one. */
  lastFixMs: number;
  lastSignalMs: number;
  motion?: Motion;
  road?: RoadFit;
  match: Match;
  deviation: Deviation;
  timetable: Timetable;
  speech: Speech;
  /** Set while a `findRoute` effect awaits its answer. */
  replanning?: Replanning;
  wantsUpdate: boolean;
  /** Where and when no new route was found. */
  noRouteAt?: LatLon & { timeMs: number };
  progress: TripProgress;
}

export type TripEvent = { nowMs: number } & (
  | { type: "start"; fix?: Fix }
  /** `nearbyRoads` matter only when `needsNearbyRoads` says so. */
  | { type: "fix"; fix: Fix; nearbyRoads?: readonly NearbyRoad[] }
  /** Lets time pass without a fix. */
  | { type: "tick" }
  /** The answer to `findRoute`; no route if there is none. */
  | { type: "routeFound"; route?: Route }
  | { type: "roadsChanged" }
  /** The map is being asked which cameras are on the route. */
  | { type: "camerasComing" }
  | { type: "cameras"; cameras: readonly RouteCamera[] }
  | { type: "voice"; wording: Wording; isSilent: boolean }
  | { type: "end" }
);

export interface Prompt {
  type: "say";
  text: string;
  /** Later than the event when the prompt waits behind another. */
  startsAtMs: number;
  interrupts: boolean;
  maneuverIndex?: number;
  distanceToManeuverM?: number;
}

export type TripEffect =
  | Prompt
  | { type: "stopSpeaking" }
  | { type: "findRoute"; request: PathRequest; reason: Replanning["reason"] };

/** One event's work. Its `trip` is a fresh copy whose fields the handlers replace. */
export interface Step {
  trip: Trip;
  effects: TripEffect[];
  nowMs: number;
}
