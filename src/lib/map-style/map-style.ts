import type { StyleSpecification } from "@maplibre/maplibre-gl-style-spec";
import { groundLayers } from "./ground-layers";
import { labelLayers } from "./label-layers";
import { MAP_COLORS, type MapScheme } from "./map-colors";
import { roadLayers } from "./road-layers";
import { TILE_SOURCE_ID } from "./style-parts";
import { MAX_TILE_ZOOM } from "./tile-schema";

export { buildingExtrusionLayer } from "./ground-layers";
export { FIRST_LABEL_LAYER_ID } from "./label-layers";
export { MAP_COLORS, type MapScheme } from "./map-colors";
export { ALERT_ICONS, MAP_FONTS } from "./tile-schema";

const MAP_CREDIT = "© OpenStreetMap contributors";

export interface MapStyleOptions {
  scheme: MapScheme;
  /** The URL of a TileJSON document or an `mbtiles://` file, or a list of `{z}/{x}/{y}` templates. */
  tiles: string | { urls: string[] };
  /** With `{fontstack}` and `{range}`. */
  glyphsUrl: string;
  /** Without `@2x` or an extension. */
  spriteUrl: string;
}

/** The one style of phones and the web. It uses only what MapLibre Native supports. */
export function buildMapStyle({ scheme, tiles, glyphsUrl, spriteUrl }: MapStyleOptions): StyleSpecification {
  const colors = MAP_COLORS[scheme];
  const location = typeof tiles === "string" ? { url: tiles } : { tiles: tiles.urls, maxzoom: MAX_TILE_ZOOM };
  return {
    version: 8,
    name: scheme,
    glyphs: glyphsUrl,
    sprite: spriteUrl,
    light: { anchor: "map", position: [1.2, 330, 40], intensity: scheme === "day" ? 0.18 : 0.25 },
    sources: { [TILE_SOURCE_ID]: { type: "vector", ...location, attribution: MAP_CREDIT } },
    layers: [...groundLayers(colors), ...roadLayers(colors, scheme === "day"), ...labelLayers(colors)],
  };
}
