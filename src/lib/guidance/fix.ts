import type { LatLon } from "../geo/coordinates";
import { DEVIATION, GPS } from "./thresholds";

/** One GPS reading. What the receiver does not know is left out. */
export interface Fix extends LatLon {
  timeMs: number;
  accuracyM?: number;
  speedMps?: number;
  headingDeg?: number;
  isExternal?: boolean;
}

export type GpsStatus = "fixed" | "searching" | "none" | "external";

export function secondsBetween(earlier: Fix, later: Fix): number {
  return (later.timeMs - earlier.timeMs) / 1000;
}

export function accuracyOf({ accuracyM = GPS.usualAccuracyM }: Fix): number {
  return accuracyM;
}

/** Further than this from the route, a fix is off it. */
export function offRouteM({ accuracyM = 0 }: Fix): number {
  return Math.max(DEVIATION.offM, accuracyM);
}

export function isAccurate({ accuracyM = 0 }: Fix): boolean {
  return accuracyM <= GPS.worstAccuracyM;
}
