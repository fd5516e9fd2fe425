import type { StoreApi } from "zustand";
import type { Route } from "@/lib/directions/route";
import type { LatLon } from "@/lib/geo/coordinates";
import type { TripProgress, TripState } from "@/lib/guidance/trip-progress";
import type { RoutingErrorCode } from "@/lib/routing/routing-error";
import type { Place } from "@/types/place";

/** `label` is set when there is no position on the map, and the route starts from a stand-in point. */
export interface TripOrigin extends LatLon {
  label?: string;
}

/** What the screens show of the trip. */
export interface TripData {
  /** "ended" also when there has been no trip. */
  state: TripState;
  destination?: Place;
  origin?: TripOrigin;
  /** The position that there was when the preview was planned, whether or not a route starts there. */
  plannedAt?: LatLon;
  /** The fastest comes first, and the alternatives are added when they are found. */
  routes: Route[];
  routeIndex: number;
  /** The chosen route, or the one being driven. */
  route?: Route;
  isRouting: boolean;
  routingError?: RoutingErrorCode | "noMap";
  /** Absent for "now". */
  departAtMs?: number;
  progress?: TripProgress;
  rerouteCount: number;
  isMuted: boolean;
  banner?: "rerouting" | "noNewRoute" | "gpsSearching";
  simulation?: { speedFactor: number };
}

export type TripDataStore = Pick<StoreApi<TripData>, "getState"> & {
  setState(data: Partial<TripData>): void;
};

export const NO_TRIP: TripData = {
  state: "ended",
  destination: undefined,
  origin: undefined,
  plannedAt: undefined,
  routes: [],
  routeIndex: 0,
  route: undefined,
  isRouting: false,
  routingError: undefined,
  departAtMs: undefined,
  progress: undefined,
  rerouteCount: 0,
  isMuted: false,
  banner: undefined,
  simulation: undefined,
};
