import type { Feature, FeatureCollection } from "geojson";
import { bearingDeg, type LatLon, movePoint } from "../geo/coordinates";
import { pointsOf } from "../geo/geojson";
import { lineLengthM, lineThrough, pointAlong } from "../geo/measured-line";
import type { MapChange } from "../map-package/map-change";
import { shortStreetName } from "../map-style/short-street-name";
import { collect, lineShape, pointShape } from "./geojson";

/** The road that each change of one point applies to, by the change's id, as far as they are known. */
export type RoadsOfChanges = ReadonlyMap<string, readonly LatLon[]>;

const NAME_SPACING_M = 250;
/** Long enough for a name at zoom 15, and short enough that no tile's edge cuts it. */
const BASELINE_REACH_M = 220;
const BEARING_REACH_M = 30;

function middleOf(points: readonly LatLon[]): LatLon {
  if (points.length === 1) return points[0];
  const line = lineThrough(points);
  return pointAlong(line, lineLengthM(line) / 2);
}

/** Straight lines to write a name on. MapLibre leaves out a name that is longer than its line, as on most blocks. */
function baselines(points: readonly LatLon[], name: string | undefined): Feature[] {
  if (!name || points.length < 2) return [];
  const line = lineThrough(points);
  const count = Math.max(1, Math.round(lineLengthM(line) / NAME_SPACING_M));
  return Array.from({ length: count }, (_, i) => {
    const alongM = (lineLengthM(line) * (i + 0.5)) / count;
    const alongDeg = bearingDeg(
      pointAlong(line, alongM - BEARING_REACH_M),
      pointAlong(line, alongM + BEARING_REACH_M),
    );
    const ends = [180, 0].map((turnDeg) =>
      movePoint(pointAlong(line, alongM), alongDeg + turnDeg, BASELINE_REACH_M),
    );
    return lineShape(ends, { kind: "name", name: shortStreetName(name) });
  });
}

function shapesOf(change: MapChange, roads: RoadsOfChanges): Feature[] {
  const road = roads.get(change.id) ?? pointsOf(change.geometry);
  const along = (kind: string): Feature[] => (road.length > 1 ? [lineShape(road, { kind })] : []);
  switch (change.type) {
    case "roadClosed":
      return change.attrs.reopened
        ? []
        : [...along("closed"), pointShape(middleOf(road), { kind: "barrier" })];
    case "newRoad":
      return [...along("newRoad"), ...baselines(road, change.attrs.name)];
    case "name":
      return [...along("renamed"), ...baselines(road, change.attrs.name)];
    default:
      return [];
  }
}

/** Closures, new roads and corrected names. Of changes of one type on one road, the latest is drawn. */
export function changeShapes(changes: readonly MapChange[], roads: RoadsOfChanges): FeatureCollection {
  const latest = new Map<string, MapChange>();
  for (const change of changes) {
    const { lat, lon } = middleOf(roads.get(change.id) ?? pointsOf(change.geometry));
    const key = `${change.type} ${lat.toFixed(4)} ${lon.toFixed(4)}`;
    if (change.publishedDate >= (latest.get(key)?.publishedDate ?? "")) latest.set(key, change);
  }
  return collect([...latest.values()].flatMap((change) => shapesOf(change, roads)));
}
