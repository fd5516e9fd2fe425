import { clipFeature } from "./geometry/clip";
import { pixelUnits, tileUnits, type Box, type TileAddress, type TileFeature } from "./tile-feature";

/** Lines run this far past a tile's edge, so that a wide stroke is whole at the edge. */
const MARGIN_PIXELS = 4;

export function boxOfTile({ zoom, x, y }: TileAddress): Box {
  const size = tileUnits(zoom);
  return { left: x * size, top: y * size, right: (x + 1) * size, bottom: (y + 1) * size };
}

export const marginAt = (zoom: number) => MARGIN_PIXELS * pixelUnits(zoom);

/** Visits a tile, then each tile under it down to `lastZoom` that has something in it, with its share of the features. */
export function cutTiles(
  features: TileFeature[],
  tile: TileAddress,
  lastZoom: number,
  visit: (tile: TileAddress, features: TileFeature[]) => void,
): void {
  visit(tile, features);
  const zoom = tile.zoom + 1;
  if (zoom > lastZoom) return;
  const margin = marginAt(zoom);
  for (let quarter = 0; quarter < 4; quarter++) {
    const child = { zoom, x: 2 * tile.x + (quarter >> 1), y: 2 * tile.y + (quarter & 1) };
    const box = boxOfTile(child);
    const inside: TileFeature[] = [];
    for (const feature of features) {
      const part = zoom <= (feature.traits.maxZoom ?? zoom) && clipFeature(feature, box, margin);
      if (part) inside.push(part);
    }
    if (inside.length > 0) cutTiles(inside, child, lastZoom, visit);
  }
}
