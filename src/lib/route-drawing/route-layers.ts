import type {
  ExpressionSpecification,
  LineLayerSpecification,
  SymbolLayerSpecification,
} from "@maplibre/maplibre-gl-style-spec";
import { MAP_FONTS, type MapScheme } from "../map-style/map-style";
import { isKind } from "../map-style/style-parts";
import type { OverlayLayer, OverlaySlot } from "./overlay-slots";
import { ARROW_MIN_ZOOM } from "./road-arrow";
import { routeWidth } from "./route-width";

export const ROUTE_COLORS = {
  day: {
    gold: "#f2a93b",
    casing: "#4a2e0c",
    travelled: "#e9dcc6",
    travelledCasing: "#c3b297",
    alternative: "#fde6bb",
    alternativeCasing: "#8a6430",
    // A white arrow would be lost on white streets.
    arrow: "#1a1208",
    arrowOutline: "#ffffff",
  },
  night: {
    gold: "#f2b14e",
    casing: "#1a1208",
    travelled: "#7a6848",
    travelledCasing: "#2a231a",
    alternative: "#a08a68",
    alternativeCasing: "#1a1208",
    arrow: "#ffffff",
    arrowOutline: "#1a1208",
  },
} as const;

const JAM_COLOR: ExpressionSpecification = ["case", ["get", "isHeavy"], "#a3121a", "#ef4a35"];
const CASING_POINTS = 2;
const ARROW_OUTLINE_POINTS = 2.5;

interface Stroke {
  id: string;
  slot: OverlaySlot;
  color: string | ExpressionSpecification;
  width: NonNullable<LineLayerSpecification["paint"]>["line-width"];
  filter?: ExpressionSpecification;
  minzoom?: number;
}

export function strokes(source: string, list: Stroke[]): OverlayLayer[] {
  return list.map(({ id, slot, color, width, ...rest }) => ({
    slot,
    spec: {
      id: `${source}-${id}`,
      type: "line",
      source,
      layout: { "line-cap": "round", "line-join": "round" },
      paint: { "line-color": color, "line-width": width },
      ...rest,
    },
  }));
}

/** The gold line and its jams, from one piece of the route on. */
export function aheadLayers(source: string, scheme: MapScheme, firstPiece = 0): OverlayLayer[] {
  const { gold, casing } = ROUTE_COLORS[scheme];
  const only = (kind: string): ExpressionSpecification => [
    "all",
    isKind(kind),
    [">=", ["get", "piece"], firstPiece],
  ];
  return strokes(source, [
    {
      id: "casing",
      slot: "casing",
      color: casing,
      width: routeWidth(1, CASING_POINTS),
      filter: only("ahead"),
    },
    { id: "ahead", slot: "route", color: gold, width: routeWidth(), filter: only("ahead") },
    { id: "jams", slot: "jams", color: JAM_COLOR, width: routeWidth(), filter: only("jam") },
  ]);
}

export function travelledLayers(source: string, scheme: MapScheme): OverlayLayer[] {
  const { travelled, travelledCasing } = ROUTE_COLORS[scheme];
  const common = { slot: "travelled", filter: isKind("whole") } as const;
  return strokes(source, [
    { ...common, id: "travelled-casing", color: travelledCasing, width: routeWidth(0.8, 1) },
    { ...common, id: "travelled", color: travelled, width: routeWidth(0.8) },
  ]);
}

export function alternativeLayers(source: string, scheme: MapScheme): OverlayLayer[] {
  const { alternative, alternativeCasing } = ROUTE_COLORS[scheme];
  return strokes(source, [
    { id: "casing", slot: "alternatives", color: alternativeCasing, width: routeWidth(0.85, 1.5) },
    { id: "line", slot: "alternatives", color: alternative, width: routeWidth(0.85) },
  ]);
}

export function roadArrowLayers(source: string, scheme: MapScheme): OverlayLayer[] {
  const { arrow, arrowOutline } = ROUTE_COLORS[scheme];
  const part = (name: string) =>
    ({
      slot: "arrow",
      minzoom: ARROW_MIN_ZOOM,
      filter: ["==", ["get", "part"], name] as ExpressionSpecification,
    }) as const;
  const { slot, ...head } = part("head");
  return [
    ...strokes(source, [
      {
        ...part("shaft"),
        id: "shaft-outline",
        color: arrowOutline,
        width: routeWidth(0.75, ARROW_OUTLINE_POINTS),
      },
      { ...part("head"), id: "head-outline", color: arrowOutline, width: 2 * ARROW_OUTLINE_POINTS },
      { ...part("shaft"), id: "shaft", color: arrow, width: routeWidth(0.75) },
    ]),
    {
      slot,
      spec: { ...head, id: `${source}-head`, type: "fill", source, paint: { "fill-color": arrow } },
    },
    clearingLayer(source, { minzoom: ARROW_MIN_ZOOM, filter: part("clearing").filter }),
  ];
}

/** Invisible letters. They are placed before the map's labels, which then keep off them. */
export function clearingLayer(
  source: string,
  { layout, ...rest }: Pick<SymbolLayerSpecification, "minzoom" | "filter" | "layout">,
): OverlayLayer {
  return {
    slot: "clearings",
    spec: {
      ...rest,
      id: `${source}-clearing`,
      type: "symbol",
      source,
      layout: {
        "text-field": "O",
        "text-font": [MAP_FONTS.regular],
        "text-size": 14,
        "text-allow-overlap": true,
        ...layout,
      },
      paint: { "text-opacity": 0 },
    },
  };
}
