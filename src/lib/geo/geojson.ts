import type { LineString, Point } from "geojson";
import type { LatLon } from "./coordinates";

export function pointsOf(geometry: LineString | Point): LatLon[] {
  const positions = geometry.type === "Point" ? [geometry.coordinates] : geometry.coordinates;
  return positions.map(([lon, lat]) => ({ lat, lon }));
}
