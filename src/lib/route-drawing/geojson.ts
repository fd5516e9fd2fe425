import type { Feature, FeatureCollection, GeoJsonProperties, Position } from "geojson";
import type { LatLon } from "../geo/coordinates";

export function collect(features: Feature[]): FeatureCollection {
  return { type: "FeatureCollection", features };
}

export const NO_SHAPES = collect([]);

/** Rounded to 10 cm, which halves the text that a phone sends to its map. */
export function toPosition({ lat, lon }: LatLon): Position {
  return [Math.round(lon * 1e6) / 1e6, Math.round(lat * 1e6) / 1e6];
}

export function pointShape(point: LatLon, properties: GeoJsonProperties = {}): Feature {
  return { type: "Feature", properties, geometry: { type: "Point", coordinates: toPosition(point) } };
}

export function lineShape(points: readonly LatLon[], properties: GeoJsonProperties = {}): Feature {
  return {
    type: "Feature",
    properties,
    geometry: { type: "LineString", coordinates: points.map(toPosition) },
  };
}

export function areaShape(corners: readonly LatLon[], properties: GeoJsonProperties = {}): Feature {
  const ring = [...corners, corners[0]].map(toPosition);
  return { type: "Feature", properties, geometry: { type: "Polygon", coordinates: [ring] } };
}
