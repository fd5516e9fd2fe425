import type { LineString, Point } from "geojson";
import { z } from "zod";
import { containsPoint, type LatLon } from "@/lib/geo/coordinates";
import { pointsOf } from "@/lib/geo/geojson";

const BRAZIL = { south: -34, west: -74.1, north: 5.4, east: -28.8 };

/** Swapped, a Brazilian position lands in the ocean and would silently never be found. */
export function looksSwapped({ lat, lon }: LatLon): boolean {
  return !containsPoint(BRAZIL, { lat, lon }) && containsPoint(BRAZIL, { lat: lon, lon: lat });
}

/** A schema's check of anything with a GeoJSON geometry. */
export const hasLonFirst = z.refine<{ geometry: LineString | Point }>(
  ({ geometry }) => !pointsOf(geometry).some(looksSwapped),
  { path: ["geometry"], error: "expected [lon, lat]: these look swapped" },
);
