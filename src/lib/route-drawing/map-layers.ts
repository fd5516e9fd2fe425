import type {
  FilterSpecification,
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
import { type OverlayLayer, withOverlaySlots } from "./overlay-slots";
import { isKind, strokes } from "./route-layers";
import { routeWidth } from "./route-width";

const CLOSED_RED = "#d21f26";
export const POSITION_BLUE = "#1667e8";

export function routeViewStyle(
  scheme: MapScheme,
  urls: { tilesUrl: string; glyphsUrl: string; spriteUrl: string },
): StyleSpecification {
  const { tilesUrl, glyphsUrl, spriteUrl } = urls;
  return withOverlaySlots(
    buildMapStyle({ scheme, tiles: tilesUrl, glyphsUrl, spriteUrl }),
    FIRST_LABEL_LAYER_ID,
  );
}

/** Most places only get in a driver's way. These help, as stops or landmarks. */
const PLACES_FOR_DRIVERS = ["fuel", "charging", "toll", "hospital", "airport"];

export function withoutDistractions(style: StyleSpecification): StyleSpecification {
  const layers = style.layers.map((layer) => {
    if (layer.type !== "symbol" || layer["source-layer"] !== "pois") return layer;
    return {
      ...layer,
      filter: [
        "all",
        layer.filter,
        ["match", ["get", "kind"], PLACES_FOR_DRIVERS, true, false],
      ] as FilterSpecification,
    };
  });
  return { ...style, layers };
}

export function buildingsLayer(scheme: MapScheme): OverlayLayer {
  return { slot: "buildings", spec: buildingExtrusionLayer(scheme) };
}

function mark(source: string, id: string, rest: Partial<SymbolLayerSpecification>): OverlayLayer {
  return { slot: "marks", spec: { id: `${source}-${id}`, type: "symbol", source, minzoom: 12.5, ...rest } };
}

export function cameraLayers(source: string): OverlayLayer[] {
  return [mark(source, "marks", { layout: { "icon-image": ALERT_ICONS.speedCamera } })];
}

/** Our names are placed before the tiles' own, so a corrected name pushes the old one aside. */
export function changeLayers(source: string, scheme: MapScheme): OverlayLayer[] {
  const { avenue, text, halo } = MAP_COLORS[scheme];
  const road = { slot: "ground", minzoom: 11 } as const;
  const name = (placement: "point" | "line"): Partial<SymbolLayerSpecification> => ({
    minzoom: 14,
    layout: {
      "symbol-placement": placement,
      "text-field": ["get", "name"],
      "text-font": [MAP_FONTS.medium],
      "text-size": 13,
      "text-padding": placement === "point" ? 12 : 2,
      "symbol-spacing": 120,
    },
    paint: { "text-color": text, "text-halo-color": halo, "text-halo-width": 2 },
  });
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
    mark(source, "new-names", { ...name("line"), filter: isKind("newRoad") }),
    mark(source, "names", { ...name("point"), filter: isKind("name") }),
    mark(source, "barriers", { filter: isKind("barrier"), layout: { "icon-image": ALERT_ICONS.roadClosed } }),
  ];
}

export function accuracyLayers(source: string): OverlayLayer[] {
  const paint = { "fill-color": POSITION_BLUE, "fill-opacity": 0.14 };
  return [{ slot: "ground", spec: { id: `${source}-disc`, type: "fill", source, paint } }];
}
