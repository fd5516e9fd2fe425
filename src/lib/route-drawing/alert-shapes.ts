import type { FeatureCollection } from "geojson";
import { type LatLon, movePoint } from "../geo/coordinates";
import type { SpeedCamera } from "../map-package/map-change";
import { areaShape, collect, pointShape } from "./geojson";

export function cameraShapes(cameras: readonly SpeedCamera[]): FeatureCollection {
  return collect(cameras.map((camera) => pointShape(camera)));
}

export function accuracyShapes(center: LatLon, radiusM: number): FeatureCollection {
  return collect([areaShape(Array.from({ length: 40 }, (_, i) => movePoint(center, i * 9, radiusM)))]);
}
