import { fromVectorTileJs, type VectorTileFeatureLike, type VectorTileLayerLike } from "@maplibre/vt-pbf";
import { MAX_TILE_ZOOM } from "@/lib/map-style/tile-schema";
import { appearancesAt, type Appearance } from "./generalise";
import { joinLines } from "./geometry/join-lines";
import { inNearOrder } from "./geometry/near-order";
import { lengthOf, reversed, signedArea, simplified } from "./geometry/paths";
import {
  AREA,
  LINE,
  POINT,
  TILE_PIXELS,
  tileUnits,
  type Path,
  type TileAddress,
  type TileFeature,
  type Traits,
} from "./tile-feature";
import { gridFor, type Grid } from "./tile-grid";

const LETTER_PIXELS = 5.5;
/** The least distance between labels that the style could never show together. */
const LABEL_GAP_PIXELS = 36;

interface Group {
  appearance: Appearance;
  features: TileFeature[];
}

/** Encodes the tiles of one region. */
export class TileEncoder {
  private readonly appearancesByZoom: Map<Traits, Appearance[]>[] = [];

  /** Each step of `coarseness` leaves out more, for a tile that came out too large. Nothing if the tile is empty. */
  encode(tile: TileAddress, features: TileFeature[], coarseness: number): Uint8Array | undefined {
    const featuresByLayer = new Map<string, VectorTileFeatureLike[]>();
    for (const { appearance, features: members } of this.group(tile.zoom, features)) {
      const { layer, shape, properties } = appearance;
      if (layer === "addresses" && coarseness > 0) continue;
      const grid = gridFor(tile, layer, coarseness);
      const shapes =
        shape === LINE
          ? mergedLines(members, appearance, grid).map((line) => [line])
          : shape === AREA
            ? members.map((member) => polygonRings(member, grid)).filter((rings) => rings.length > 0)
            : members.map((member) => [grid.snap(member.paths[0])]);
      const paths = inNearOrder(shapes, shape === LINE && properties.oneway === undefined).flat();
      const { extent } = grid;
      if (paths.length === 0) continue;
      const encoded = featuresByLayer.get(layer) ?? [];
      featuresByLayer.set(layer, encoded);
      const loadGeometry = () => (shape === POINT ? [paths.flat()] : paths).map(pointsOf);
      encoded.push({ type: shape, id: undefined, extent, properties, loadGeometry } as VectorTileFeatureLike);
    }
    if (featuresByLayer.size === 0) return undefined;

    const layers: Record<string, VectorTileLayerLike> = {};
    for (const [name, list] of featuresByLayer) {
      layers[name] = {
        version: 2,
        name,
        extent: list[0].extent,
        length: list.length,
        feature: (i) => list[i],
      };
    }
    return fromVectorTileJs({ layers });
  }

  private group(zoom: number, features: TileFeature[]): Group[] {
    const known = (this.appearancesByZoom[zoom] ??= new Map());
    const groups = new Map<string, Group>();
    for (const feature of zoom < MAX_TILE_ZOOM ? withoutCrowdedLabels(features, zoom) : features) {
      let appearances: Appearance[] | undefined = known.get(feature.traits);
      if (!appearances) known.set(feature.traits, (appearances = appearancesAt(feature.traits, zoom)));
      for (const appearance of appearances) {
        const group = groups.get(appearance.key);
        if (group) group.features.push(feature);
        else groups.set(appearance.key, { appearance, features: [feature] });
      }
    }
    return [...groups.values()].sort(
      ({ appearance: a }, { appearance: b }) => a.order - b.order || byName(a, b),
    );
  }
}

/** Names compress better in alphabetical order. */
function byName(
  { properties: { name: a = "" } }: Appearance,
  { properties: { name: b = "" } }: Appearance,
): number {
  return Number(a > b) - Number(a < b);
}

function withoutCrowdedLabels(features: TileFeature[], zoom: number): TileFeature[] {
  const shown = features.filter(({ traits }) => traits.minZoom <= zoom && zoom <= (traits.maxZoom ?? zoom));
  const rankOf = ({ traits }: TileFeature) => Number(traits.properties.rank);
  const gap = (LABEL_GAP_PIXELS * tileUnits(zoom)) / TILE_PIXELS;
  const kept: TileFeature[] = [];
  for (const label of shown
    .filter(({ traits }) => traits.shape === POINT)
    .sort((a, b) => rankOf(a) - rankOf(b))) {
    const crowds = (other: TileFeature) =>
      rankOf(other) > 0 &&
      other.traits.layer === label.traits.layer &&
      Math.abs(other.left - label.left) < 1.5 * gap &&
      Math.abs(other.top - label.top) < gap;
    if (!kept.some(crowds)) kept.push(label);
  }
  return shown.filter(({ traits }) => traits.shape !== POINT).concat(kept);
}

/** Snapping comes first, so that ways shorter than a step vanish without leaving a gap in their road. */
function mergedLines(features: TileFeature[], { layer, properties }: Appearance, grid: Grid): Path[] {
  const pieces: Path[] = [];
  for (const { paths } of features) {
    for (const path of paths) {
      const piece = grid.snap(path);
      if (piece.length >= 4) pieces.push(piece);
    }
  }
  if (layer !== "road_names") {
    const lines = joinLines(pieces, { keepsDirection: properties.oneway !== undefined, minCosine: -0.9 });
    return lines
      .filter((line) => !grid.minLength || lengthOf(line) >= grid.minLength)
      .map((line) => simplified(line, grid.tolerance));
  }
  // The deepest tiles are seen magnified up to 16 times, where a name fits on a much shorter street.
  const nameLength =
    (String(properties.name).length * LETTER_PIXELS * grid.stepsPerPixel) / (grid.isDeepest ? 12 : 1);
  return joinLines(pieces, { minCosine: 0.5 })
    .filter((line) => lengthOf(line) >= nameLength)
    .map((line) => simplified(line, (grid.isDeepest ? 1 : 3) * grid.tolerance));
}

/** Wound as the format asks: the outer ring clockwise, holes the other way. */
function polygonRings({ paths }: TileFeature, grid: Grid): Path[] {
  const rings: Path[] = [];
  const tolerance = grid.tolerance * (grid.isDeepest ? 0.7 : 1.3);
  for (const path of paths) {
    const ring = simplified(grid.snap(path), tolerance);
    const area = signedArea(ring);
    if (Math.abs(area) >= grid.minArea) rings.push(area > 0 === (rings.length === 0) ? ring : reversed(ring));
    else if (rings.length === 0) break;
  }
  return rings;
}

function pointsOf(path: Path): { x: number; y: number }[] {
  const points = [];
  for (let i = 0; i < path.length; i += 2) points.push({ x: path[i], y: path[i + 1] });
  return points;
}
