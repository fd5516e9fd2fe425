import { LAND_KINDS, MAX_TILE_ZOOM, ROAD_KINDS, type TileLayer } from "@/lib/map-style/tile-schema";
import type { Properties, Traits } from "./tile-feature";

/** How a feature appears at one zoom. Features with the same `key` are merged into one. */
export interface Appearance {
  key: string;
  layer: TileLayer;
  shape: Traits["shape"];
  properties: Properties;
  /** Within a layer, a higher order is drawn later. */
  order: number;
}

const DRAWING_ORDER = new Map<unknown, number>(
  ["sea", ...LAND_KINDS, ...ROAD_KINDS].map((kind, i) => [kind, i]),
);
const MAIN_ROAD_ORDER = DRAWING_ORDER.get("secondary")!;
const SHIELD_ZOOM_BY_KIND: Record<string, number | undefined> = {
  motorway: 6,
  trunk: 6,
  primary: 8,
  secondary: 9,
};

function appearance(layer: TileLayer, { shape }: Traits, properties: Properties): Appearance {
  // A ramp slips under the road that it joins.
  const order = (DRAWING_ORDER.get(properties.kind) ?? 100) - (properties.link ? 4.5 : 0);
  return { key: layer + JSON.stringify(properties), layer, shape, properties, order };
}

/** Leaves out what the style does not show at this zoom, which lets more lines merge. */
export function appearancesAt(traits: Traits, zoom: number): Appearance[] {
  if (zoom < traits.minZoom || zoom > (traits.maxZoom ?? zoom)) return [];
  const { layer, properties } = traits;
  const { kind, name } = properties;
  const from = (firstZoom: number, key: string) => (zoom >= firstZoom ? properties[key] : undefined);
  if (layer === "waterways") return [appearance(layer, traits, { kind, name: from(12, "name") })];
  if (layer !== "roads") return [appearance(layer, traits, properties)];

  const shieldZoom = SHIELD_ZOOM_BY_KIND[kind!] ?? 11;
  const road = appearance(layer, traits, {
    kind,
    link: properties.link,
    level: from(13, "level"),
    unpaved: from(11, "unpaved"),
    oneway: from(MAX_TILE_ZOOM, "oneway"),
    network: from(shieldZoom, "network"),
    number: from(shieldZoom, "number"),
  });
  // Names have lines of their own, which run on over bridges and changes of direction.
  const isNamed = name && zoom >= (road.order >= MAIN_ROAD_ORDER ? 13 : MAX_TILE_ZOOM);
  const main = road.order >= MAIN_ROAD_ORDER ? 1 : undefined;
  return isNamed ? [road, appearance("road_names", traits, { main, name })] : [road];
}
