import { MAX_TILE_ZOOM, type TileLayer } from "@/lib/map-style/tile-schema";
import { boxOfTile } from "./cut-tiles";
import { snapped } from "./geometry/paths";
import { TILE_PIXELS, tileUnits, type Path, type TileAddress } from "./tile-feature";

/** The grid of one layer of a tile, and how much detail it keeps, in steps of that grid. */
export interface Grid {
  extent: number;
  snap(path: Path): Path;
  stepsPerPixel: number;
  tolerance: number;
  minArea: number;
  minLength: number;
  isDeepest: boolean;
}

/** Only the deepest tiles are magnified, so the others need no more than two steps to a pixel. */
const OVERVIEW_EXTENT = 1024;
/** Steps of 1.2 m, which do for woods, rivers and pins. */
const DEEPEST_EXTENT = 2048;
/** The straight edges of roads and buildings would show such steps. A name's line is never drawn. */
const DEEPEST_EXTENT_BY_LAYER: Partial<Record<TileLayer, number>> = {
  roads: 4096,
  buildings: 4096,
  road_names: 1024,
};

/** Each step of `coarseness` leaves out more. */
export function gridFor(tile: TileAddress, layer: TileLayer, coarseness: number): Grid {
  const isDeepest = tile.zoom === MAX_TILE_ZOOM;
  const extent = isDeepest ? (DEEPEST_EXTENT_BY_LAYER[layer] ?? DEEPEST_EXTENT) : OVERVIEW_EXTENT;
  const { left, top } = boxOfTile(tile);
  const step = tileUnits(tile.zoom) / extent;
  return {
    extent,
    snap: (path) => snapped(path, left, top, step),
    stepsPerPixel: extent / TILE_PIXELS,
    tolerance: 1.1 + coarseness / 4,
    minArea: 6 * 1.5 ** coarseness,
    // Seen from afar, a town's own avenues are only specks.
    minLength: tile.zoom <= 5 ? 4 : 0,
    isDeepest,
  };
}
