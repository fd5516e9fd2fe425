import { RADIANS_PER_DEGREE } from "@/lib/geo/coordinates";
import { MAX_TILE_ZOOM, type TileLayer } from "@/lib/map-style/tile-schema";

/** Web Mercator, in units of one step of the most detailed tiles: about 0.6 m. */
export const WORLD_UNITS = 4096 * 2 ** MAX_TILE_ZOOM;
export const TILE_PIXELS = 512;

/** x and y in turn. A ring repeats its first point at the end. */
export type Path = number[];

export type Properties = Record<string, string | number | undefined>;

/** Everything about a feature but its geometry. */
export interface Traits {
  layer: TileLayer;
  /** As vector tiles number them: 1 point, 2 line, 3 area. */
  shape: 1 | 2 | 3;
  minZoom: number;
  maxZoom?: number;
  properties: Properties;
}

export const [POINT, LINE, AREA] = [1, 2, 3] as const;

export interface Box {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export interface TileFeature extends Box {
  traits: Traits;
  /** For an area: its outer ring, then its holes. */
  paths: Path[];
}

export interface TileAddress {
  zoom: number;
  x: number;
  y: number;
}

export const tileUnits = (zoom: number) => WORLD_UNITS / 2 ** zoom;
export const pixelUnits = (zoom: number) => tileUnits(zoom) / TILE_PIXELS;

export const worldX = (lon: number) => Math.round((lon / 360 + 0.5) * WORLD_UNITS);

export function worldY(lat: number): number {
  const sine = Math.sin(Math.max(-85.05, Math.min(85.05, lat)) * RADIANS_PER_DEGREE);
  return Math.round((0.5 - Math.atanh(sine) / (2 * Math.PI)) * WORLD_UNITS);
}

export function boxAround(paths: readonly Path[]): Box {
  let left = Infinity;
  let top = Infinity;
  let right = -Infinity;
  let bottom = -Infinity;
  for (const path of paths) {
    for (let i = 0; i < path.length; i += 2) {
      if (path[i] < left) left = path[i];
      if (path[i] > right) right = path[i];
      if (path[i + 1] < top) top = path[i + 1];
      if (path[i + 1] > bottom) bottom = path[i + 1];
    }
  }
  return { left, top, right, bottom };
}

export const overlap = (a: Box, b: Box) =>
  a.left < b.right && b.left < a.right && a.top < b.bottom && b.top < a.bottom;

export function featureOf(traits: Traits, paths: Path[]): TileFeature {
  const { left, top, right, bottom } = boxAround(paths);
  return { traits, paths, left, top, right, bottom };
}

/** The first zoom at which an area covers this many pixels. */
export function zoomWhereAreaCovers(area: number, pixels: number): number {
  return Math.max(0, Math.ceil(Math.log2(pixelUnits(0) / Math.sqrt(area / pixels))));
}
