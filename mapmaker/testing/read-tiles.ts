import { gunzipSync } from "node:zlib";
import { VectorTile } from "@mapbox/vector-tile";
import { PbfReader } from "pbf";
import type { LatLon } from "@/lib/geo/coordinates";
import type { PackageDatabase } from "@/lib/map-package/package-database";
import { tileUnits, worldX, worldY } from "../tiles/tile-feature";

/** Decodes with another project's reader, so that the tests do not share the writer's mistakes. */
export function decodeTile(data: Uint8Array) {
  const { layers } = new VectorTile(new PbfReader(gunzipSync(data)));
  return Object.values(layers).flatMap((layer) =>
    Array.from({ length: layer.length }, (_, i) => ({ layer: layer.name, feature: layer.feature(i) })),
  );
}

/** The features of one layer, as GeoJSON, in the tile that holds a point. */
export function featuresAt(database: PackageDatabase, point: LatLon, zoom: number, layerName: string) {
  const [x, y] = [worldX(point.lon), worldY(point.lat)].map((units) => Math.floor(units / tileUnits(zoom)));
  const rows = database.all<{ tile_data: Uint8Array }>(
    "SELECT tile_data FROM tiles WHERE zoom_level = ? AND tile_column = ? AND tile_row = ?",
    [zoom, x, 2 ** zoom - 1 - y],
  );
  return rows
    .flatMap((row) => decodeTile(row.tile_data))
    .filter(({ layer }) => layer === layerName)
    .map(({ feature }) => feature.toGeoJSON(x, y, zoom));
}

/** The properties of each area of a layer that covers a point. */
export function areasOver(database: PackageDatabase, point: LatLon, zoom: number, layerName: string) {
  const crossings = (ring: number[][]) =>
    ring.slice(1).filter(([lon, lat], i) => {
      const [lastLon, lastLat] = ring[i];
      const crossingLon = lastLon + ((point.lat - lastLat) / (lat - lastLat)) * (lon - lastLon);
      return lat > point.lat !== lastLat > point.lat && crossingLon > point.lon;
    }).length;
  return featuresAt(database, point, zoom, layerName)
    .filter(({ geometry }) => {
      const { type, coordinates } = geometry as GeoJSON.MultiPolygon;
      const polygons = (type === "MultiPolygon" ? coordinates : [coordinates]) as number[][][][];
      return polygons.some(
        ([outer, ...holes]) => crossings(outer) % 2 && !holes.some((hole) => crossings(hole) % 2),
      );
    })
    .map(({ properties }) => ({ ...properties }));
}
