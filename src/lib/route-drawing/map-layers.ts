import type {
  LayerSpecification,
  StyleSpecification,
  SymbolLayerSpecification,
} from "@maplibre/maplibre-gl-style-spec";
import {
  ALERT_ICONS,
  buildingExtrusionLayer,
  buildMapStyle,
  FIRST_LABEL_LAYER_ID,
  MAP_COLORS,
  MAP_FONTS,
  type MapScheme,
} from "../map-style/map-style";
import { byZoom, type Expression, isKind } from "../map-style/style-parts";
import { type OverlayLayer, withOverlaySlots } from "./overlay-slots";
import { clearingLayer, strokes } from "./route-layers";
import { routeWidth } from "./route-width";

const CLOSED_RED = "#d21f26";
export const POSITION_BLUE = "#1667e8";

/** The screen that a map is on. */
export type MapPurpose = "home" | "preview" | "guidance";

/** Most places only get in a driver's way. These help, as stops or landmarks. */
const PLACES_FOR_DRIVERS = ["fuel", "charging", "toll", "hospital", "airport"];

function suitedTo(purpose: MapPurpose, layer: LayerSpecification): LayerSpecification {
  if (layer.type !== "symbol" || purpose === "home") return layer;
  if (layer["source-layer"] === "pois") {
    return { ...layer, filter: ["all", layer.filter as Expression, isKind(...PLACES_FOR_DRIVERS)] };
  }
  if (layer["source-layer"] !== "places" || purpose !== "preview") return layer;
  // A town's name steps aside from a flag or the pin, where it would otherwise be dropped.
  const layout: SymbolLayerSpecification["layout"] = {
    "text-variable-anchor": ["center", "top", "bottom", "left", "right"],
    "text-radial-offset": 1.2,
  };
  return { ...layer, layout: { ...layer.layout, ...layout } };
}

export function routeViewStyle(
  scheme: MapScheme,
  purpose: MapPurpose,
  { tilesUrl, glyphsUrl, spriteUrl }: { tilesUrl: string; glyphsUrl: string; spriteUrl: string },
): StyleSpecification {
  const style = buildMapStyle({ scheme, tiles: tilesUrl, glyphsUrl, spriteUrl });
  const layers = style.layers.map((layer) => suitedTo(purpose, layer));
  return withOverlaySlots({ ...style, layers }, FIRST_LABEL_LAYER_ID);
}

export function buildingsLayer(scheme: MapScheme): OverlayLayer {
  return { slot: "buildings", spec: buildingExtrusionLayer(scheme) };
}

function mark(source: string, id: string, rest: Partial<SymbolLayerSpecification>): OverlayLayer {
  return { slot: "marks", spec: { id: `${source}-${id}`, type: "symbol", source, minzoom: 12.5, ...rest } };
}

export function cameraLayers(source: string): OverlayLayer[] {
  return [mark(source, "marks", { minzoom: 14, layout: { "icon-image": ALERT_ICONS.speedCamera } })];
}

/** A clearing along a renamed road keeps the tiles' old name off it. */
export function changeLayers(source: string, scheme: MapScheme): OverlayLayer[] {
  const { avenue, text, halo } = MAP_COLORS[scheme];
  const road = { slot: "ground", minzoom: 11 } as const;
  return [
    ...strokes(source, [
      {
        ...road,
        id: "new-casing",
        color: avenue.casing,
        width: routeWidth(0.6, 1),
        filter: isKind("newRoad"),
      },
      { ...road, id: "new", color: avenue.fill, width: routeWidth(0.6), filter: isKind("newRoad") },
      {
        ...road,
        id: "closed-casing",
        color: "#ffffff",
        width: routeWidth(0.45, 1),
        filter: isKind("closed"),
      },
    ]),
    {
      slot: "ground",
      spec: {
        id: `${source}-closed`,
        type: "line",
        source,
        minzoom: road.minzoom,
        filter: isKind("closed"),
        paint: { "line-color": CLOSED_RED, "line-width": routeWidth(0.45), "line-dasharray": [1.2, 0.8] },
      },
    },
    clearingLayer(source, {
      minzoom: 13,
      filter: isKind("renamed"),
      layout: { "symbol-placement": "line", "symbol-spacing": 24, "text-size": 6, "text-max-angle": 180 },
    }),
    mark(source, "names", {
      minzoom: 15,
      filter: isKind("name"),
      layout: {
        "symbol-placement": "line-center",
        "text-pitch-alignment": "viewport",
        "text-field": ["get", "name"],
        "text-font": [MAP_FONTS.regular],
        "text-size": byZoom({ 15: 12, 18: 15 }),
      },
      paint: { "text-color": text, "text-halo-color": halo, "text-halo-width": 1.4 },
    }),
    mark(source, "barriers", { filter: isKind("barrier"), layout: { "icon-image": ALERT_ICONS.roadClosed } }),
  ];
}

export function accuracyLayers(source: string): OverlayLayer[] {
  const paint = { "fill-color": POSITION_BLUE, "fill-opacity": 0.14 };
  return [{ slot: "ground", spec: { id: `${source}-disc`, type: "fill", source, paint } }];
}
