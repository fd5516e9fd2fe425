import { getPosition } from "suncalc";
import type { LatLon } from "../geo/coordinates";

/** Halfway through civil twilight, about when drivers switch their lights on. */
const DUSK_ALTITUDE_DEG = -3;

export function daylightAt(point: LatLon, timeMs: number): "day" | "night" {
  return getPosition(new Date(timeMs), point.lat, point.lon).altitude > DUSK_ALTITUDE_DEG ? "day" : "night";
}
