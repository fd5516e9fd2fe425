import type { LayerSpecification, SymbolLayerSpecification } from "@maplibre/maplibre-gl-style-spec";
import type { MapColors } from "./map-colors";
import { byKind, byZoom, fromLayer, isKind, type Expression } from "./style-parts";
import { MAP_FONTS, POI_GROUP_BY_KIND, type TileLayer } from "./tile-schema";

/** Layers put before this one lie over every road and under every label. */
export const FIRST_LABEL_LAYER_ID = "house-numbers";

/** The zoom from which a place of each rank shows. */
const POI_ZOOM_BY_RANK = [11, 13, 15, 16, 17];

/** A city of a million people has rank 20 or less, and larger type. */
const citySize = (points: number, extra: number): Expression => [
  "step",
  ["get", "rank"],
  points + extra,
  21,
  points,
];

type Label = Pick<SymbolLayerSpecification, "minzoom" | "maxzoom" | "filter" | "layout">;

/** Lowest priority first: where labels collide, the later layer wins. */
export function labelLayers(colors: MapColors): LayerSpecification[] {
  function label(
    id: string,
    layer: TileLayer,
    color: string | Expression,
    rest: Label,
  ): SymbolLayerSpecification {
    return {
      id,
      type: "symbol",
      ...fromLayer(layer),
      ...rest,
      layout: { "text-field": ["get", "name"], "text-font": [MAP_FONTS.medium], ...rest.layout },
      paint: { "text-color": color, "text-halo-color": colors.halo, "text-halo-width": 1.4 },
    };
  }
  const alongLine = {
    "symbol-placement": "line",
    "symbol-spacing": 280,
    "text-pitch-alignment": "viewport",
    "text-max-angle": 30,
  } as const;
  const poiColors = Object.entries(POI_GROUP_BY_KIND).map(([kind, group]) => [kind, colors.poiText[group]]);
  const pois = (rank: number) =>
    label(`pois-${rank}`, "pois", byKind(Object.fromEntries(poiColors), colors.quietText), {
      minzoom: POI_ZOOM_BY_RANK[rank],
      filter: ["==", ["get", "rank"], rank],
      layout: {
        "icon-image": ["get", "kind"],
        "icon-padding": 10,
        "text-size": 12,
        "text-anchor": "top",
        "text-offset": [0, 1.05],
        "text-max-width": 8,
        "text-line-height": 1.1,
        "text-padding": 6,
        // A driver needs the pump or the hospital cross even where its name has no room.
        "text-optional": rank <= 2,
      },
    });
  const settlements = (id: string, maxzoom: number, kinds: string[], size: Expression, font: string) =>
    label(id, "places", colors.text, {
      maxzoom,
      filter: isKind(...kinds),
      layout: {
        "text-font": [font],
        "text-size": size,
        "text-max-width": 8,
        "text-padding": 6,
        "symbol-sort-key": ["get", "rank"],
      },
    });
  const regions = (id: string, kinds: string[], zooms: Label, size: Expression) =>
    label(id, "places", colors.quietText, {
      ...zooms,
      filter: isKind(...kinds),
      layout: {
        "text-size": size,
        "text-transform": "uppercase",
        "text-letter-spacing": 0.08,
        "text-max-width": 7,
        "text-padding": 8,
      },
    });

  return [
    label(FIRST_LABEL_LAYER_ID, "addresses", colors.quietText, {
      minzoom: 17.8,
      layout: { "text-font": [MAP_FONTS.regular], "text-size": 11, "text-padding": 8 },
    }),
    label("waterway-names", "waterways", colors.waterText, {
      minzoom: 12,
      layout: {
        ...alongLine,
        "text-font": [MAP_FONTS.regular],
        "text-size": 12,
        "text-letter-spacing": 0.06,
      },
    }),
    pois(4),
    pois(3),
    label("water-names", "places", colors.waterText, {
      filter: isKind("water"),
      layout: { "text-font": [MAP_FONTS.regular], "text-size": 12.5, "text-max-width": 6 },
    }),
    label("street-names", "road_names", colors.text, {
      minzoom: 14,
      filter: ["!", ["has", "main"]],
      layout: {
        ...alongLine,
        "text-font": [MAP_FONTS.regular],
        "text-size": byZoom({ 14: 10.5, 16: 13, 18: 15 }),
      },
    }),
    pois(2),
    label("avenue-names", "road_names", colors.text, {
      minzoom: 13,
      filter: ["has", "main"],
      layout: { ...alongLine, "text-size": byZoom({ 13: 11, 16: 13.5, 18: 16 }) },
    }),
    pois(1),
    regions("districts", ["suburb", "neighbourhood"], { maxzoom: 15.5 }, byZoom({ 11: 10, 15: 12.5 })),
    {
      id: "shields",
      type: "symbol",
      ...fromLayer("roads"),
      minzoom: 6,
      filter: ["has", "number"],
      layout: {
        "symbol-placement": "line",
        "symbol-spacing": byZoom({ 6: 260, 14: 480 }),
        "icon-image": ["match", ["get", "network"], "BR", "shield-federal", "shield-state"],
        "icon-rotation-alignment": "viewport",
        "icon-padding": byZoom({ 6: 30, 14: 16 }),
        "text-field": ["format", ["get", "network"], { "font-scale": 0.72 }, "\n", {}, ["get", "number"], {}],
        "text-font": [MAP_FONTS.bold],
        "text-size": 11,
        "text-line-height": 1,
        "text-rotation-alignment": "viewport",
        "text-max-angle": 180,
      },
      paint: { "text-color": colors.shieldText },
    },
    pois(0),
    settlements("villages", 16, ["village", "hamlet"], byZoom({ 10: 11, 14: 14 }), MAP_FONTS.regular),
    regions("states", ["state"], { minzoom: 3.5, maxzoom: 6.5 }, byZoom({ 4: 10, 6: 13 })),
    settlements("towns", 15, ["town"], byZoom({ 6: 11, 10: 14, 14: 17 }), MAP_FONTS.regular),
    settlements(
      "cities",
      14,
      ["city"],
      byZoom({ 3: citySize(11.5, 1), 7: citySize(13.5, 4), 12: citySize(18, 4) }),
      MAP_FONTS.medium,
    ),
    regions("countries", ["country"], { maxzoom: 4.2 }, byZoom({ 1: 9, 5: 14 })),
  ];
}
