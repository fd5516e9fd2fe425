import type { Feature, FeatureCollection, Position } from "geojson";
import { type LatLon, movePoint } from "../geo/coordinates";
import { lineLengthM, lineThrough, pointAlong } from "../geo/measured-line";
import type { MapChange, SpeedCamera } from "../map-package/map-change";
import { areaShape, collect, lineShape, pointShape } from "./geojson";

function pointsOf({ geometry }: MapChange): LatLon[] {
  const positions: Position[] = geometry.type === "Point" ? [geometry.coordinates] : geometry.coordinates;
  return positions.map(([lon, lat]) => ({ lat, lon }));
}

function middleOf(points: LatLon[]): LatLon {
  if (points.length === 1) return points[0];
  const line = lineThrough(points);
  return pointAlong(line, lineLengthM(line) / 2);
}

function shapesOf(change: MapChange): Feature[] {
  const points = pointsOf(change);
  const along = (kind: string, name?: string): Feature[] =>
    points.length > 1 ? [lineShape(points, { kind, name: name ?? "" })] : [];
  switch (change.type) {
    case "roadClosed":
      return change.attrs.reopened
        ? []
        : [...along("closed"), pointShape(middleOf(points), { kind: "barrier" })];
    case "newRoad":
      return along("newRoad", change.attrs.name);
    case "name":
      return [pointShape(middleOf(points), { kind: "name", name: change.attrs.name })];
    default:
      return [];
  }
}

/** Closures, new roads and corrected names. Of changes of one type at one place, the latest is drawn. */
export function changeShapes(changes: readonly MapChange[]): FeatureCollection {
  const latest = new Map<string, MapChange>();
  for (const change of changes) {
    const { lat, lon } = middleOf(pointsOf(change));
    const key = `${change.type} ${lat.toFixed(4)} ${lon.toFixed(4)}`;
    if (change.publishedDate >= (latest.get(key)?.publishedDate ?? "")) latest.set(key, change);
  }
  return collect([...latest.values()].flatMap(shapesOf));
}

export function cameraShapes(cameras: readonly SpeedCamera[]): FeatureCollection {
  return collect(cameras.map((camera) => pointShape(camera)));
}

export function accuracyShapes(center: LatLon, radiusM: number): FeatureCollection {
  return collect([areaShape(Array.from({ length: 40 }, (_, i) => movePoint(center, i * 9, radiusM)))]);
}
