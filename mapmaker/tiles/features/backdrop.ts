import { readFileSync } from "node:fs";
import { createRequire } from "node:module";
import type { MultiPolygon, Polygon, Position } from "geojson";
import { feature, mesh } from "topojson-client";
import type { GeometryCollection, Topology } from "topojson-specification";
import { BRAZIL_STATES } from "../../survey/brazil-states";
import { clipFeature } from "../geometry/clip";
import { ringOfBox, signedArea } from "../geometry/paths";
import { labelPoint } from "../geometry/polygons";
import {
  AREA,
  featureOf,
  LINE,
  tileUnits,
  WORLD_UNITS,
  worldX,
  worldY,
  zoomWhereAreaCovers,
  type Box,
  type Path,
  type TileFeature,
  type Traits,
} from "../tile-feature";
import { placeTraits } from "./point-traits";

/** Natural Earth's outlines are too rough beyond this. */
export const MAX_BACKDROP_ZOOM = 9;
const FIRST_FINE_ZOOM = 6;
/** Enough to fill a phone's screen with the area at its centre. */
const TILES_AROUND = 1;

const SEA: Traits = { layer: "backdrop", shape: AREA, minZoom: 0, properties: { kind: "sea" } };
const LAND: Traits = { ...SEA, properties: { kind: "land" } };
const BORDER: Traits = { layer: "borders", shape: LINE, minZoom: 0, properties: { kind: "country" } };

/** A line that crosses the date line carries on past it, instead of jumping across the world. */
function project(positions: Position[]): Path {
  const path: Path = [];
  for (let i = 0, turns = 0; i < positions.length; i++) {
    const lon = positions[i][0];
    if (i > 0) turns -= Math.round((lon - positions[i - 1][0]) / 360);
    path.push(worldX(lon + 360 * turns), worldY(positions[i][1]));
  }
  return path;
}

function polygonsOf(geometry: Polygon | MultiPolygon): Path[][] {
  const polygons = geometry.type === "Polygon" ? [geometry.coordinates] : geometry.coordinates;
  return polygons.map((rings) => rings.map(project)).filter(([outer]) => outer?.[0] === outer?.at(-2));
}

function readWorld(scale: "50m" | "10m", hasLabels: boolean): TileFeature[] {
  const path = createRequire(import.meta.url).resolve(`world-atlas/countries-${scale}.json`);
  const world = JSON.parse(readFileSync(path, "utf8")) as Topology<Record<string, GeometryCollection>>;
  const { land, countries } = world.objects;
  const features = [
    featureOf(SEA, [ringOfBox({ left: 0, top: 0, right: WORLD_UNITS, bottom: WORLD_UNITS })]),
    ...feature(world, land)
      .features.flatMap(({ geometry }) => polygonsOf(geometry as MultiPolygon))
      .map((rings) => featureOf(LAND, rings)),
    ...mesh(world, countries, (a, b) => a !== b).coordinates.map((line) =>
      featureOf(BORDER, [project(line)]),
    ),
  ];
  if (!hasLabels) return features;

  const names = new Intl.DisplayNames("pt-BR", { type: "region", fallback: "none" });
  for (const { id, geometry } of feature(world, countries).features) {
    const name = id && names.of(new Intl.Locale(`und-${id}`).region!);
    const areaOf = ([outer]: Path[]) => Math.abs(signedArea(outer));
    const [mainland] = polygonsOf(geometry as MultiPolygon).sort((a, b) => areaOf(b) - areaOf(a));
    if (!name || !mainland) continue;
    features.push(
      featureOf(placeTraits("country", name, zoomWhereAreaCovers(areaOf(mainland), 900), 0), [
        labelPoint(mainland),
      ]),
    );
  }
  for (const { name, label } of BRAZIL_STATES) {
    features.push(featureOf(placeTraits("state", name, 3, 0), [project([[label.lon, label.lat]])]));
  }
  return features;
}

/**
 * Sea, land, borders and the names of countries and states around the mapped area, so that a
 * zoomed-out map is never blank. Sea and land stop after `maxShoreZoom`.
 */
export function* backdropFeatures(area: Box, maxShoreZoom: number): Generator<TileFeature> {
  let features: TileFeature[] = [];
  for (let zoom = 0; zoom <= MAX_BACKDROP_ZOOM; zoom++) {
    if (zoom === 0 || zoom === FIRST_FINE_ZOOM) features = readWorld(zoom === 0 ? "50m" : "10m", zoom === 0);
    const size = tileUnits(zoom);
    const edge = (at: number, tiles: number) => (Math.floor(at / size) + tiles) * size;
    const window = {
      left: edge(area.left, -TILES_AROUND),
      top: edge(area.top, -TILES_AROUND),
      right: edge(area.right, 1 + TILES_AROUND),
      bottom: edge(area.bottom, 1 + TILES_AROUND),
    };
    features = features.flatMap((whole) => clipFeature(whole, window, 0) ?? []);
    for (const { traits, paths } of features) {
      if (traits.minZoom > zoom || (traits.layer === "backdrop" && zoom > maxShoreZoom)) continue;
      yield featureOf({ ...traits, minZoom: zoom, maxZoom: zoom }, paths);
    }
  }
}
