import type { LayerSpecification, LineLayerSpecification } from "@maplibre/maplibre-gl-style-spec";
import type { MapColors } from "./map-colors";
import { byKind, byZoom, fromLayer, isKind, type Expression } from "./style-parts";
import type { RoadKind } from "./tile-schema";

const WIDTH_ZOOMS = [3, 6, 9, 12, 14, 16, 18, 20];
/** Points across, at each of those zooms. */
const WIDTHS: Partial<Record<RoadKind, number[]>> = {
  motorway: [0.6, 1.3, 2, 3.4, 6, 14, 36, 120],
  trunk: [0.4, 1, 1.7, 3, 5.5, 13, 34, 112],
  primary: [0, 0.5, 1.3, 2.6, 5.2, 13, 32, 104],
  secondary: [0, 0.3, 0.9, 2, 4.4, 11.5, 29, 96],
  tertiary: [0, 0, 0.6, 1.4, 3.6, 10, 26, 84],
  street: [0, 0, 0, 0.6, 2.2, 7.5, 21, 68],
  pedestrian: [0, 0, 0, 0, 1.4, 4.5, 14, 44],
  service: [0, 0, 0, 0, 0.8, 3.5, 11, 36],
};
const CASING_WIDTHS = [0, 0, 0.6, 0.6, 0.6, 1.2, 1.7, 2.5];
const LINK_WIDTH_SHARE = 0.65;

const isCarriageway = isKind(...Object.keys(WIDTHS));
const level: Expression = ["coalesce", ["get", "level"], 0];

function roadWidth(share: number, casings: number): Expression {
  const stops = WIDTH_ZOOMS.map((zoom, i) => {
    const widths = Object.fromEntries(
      Object.entries(WIDTHS).map(([kind, byStop]) => [kind, byStop[i] * share]),
    );
    const width = ["*", byKind(widths, 0), ["case", ["has", "link"], LINK_WIDTH_SHARE, 1]];
    return [zoom, ["+", width, casings * CASING_WIDTHS[i]]];
  });
  return byZoom(Object.fromEntries(stops), 1.5);
}

function roadColor({ highway, avenue, street, pedestrian }: MapColors, part: "fill" | "casing"): Expression {
  const colors = {
    motorway: highway[part],
    trunk: highway[part],
    primary: avenue[part],
    secondary: avenue[part],
    pedestrian: part === "fill" ? pedestrian : street.casing,
  };
  return byKind(colors, street[part]);
}

/** `cased` from the zoom at which a road is wide enough for a casing, and `hairline` until then. */
function onceCased(cased: Expression | number, hairline: Expression | number): Expression {
  const casedBut = (...kinds: RoadKind[]): Expression => ["case", isKind(...kinds), hairline, cased];
  return [
    "step",
    ["zoom"],
    hairline,
    10,
    casedBut("secondary", "tertiary", "street"),
    11,
    casedBut("tertiary", "street"),
    12,
    casedBut("street"),
    13,
    cased,
  ];
}

function line(
  id: string,
  filter: Expression,
  paint: LineLayerSpecification["paint"],
  { minzoom = 0, cap = "butt" as "butt" | "round" } = {},
): LayerSpecification {
  const layout = { "line-cap": cap, "line-join": "round" } as const;
  return { id, type: "line", ...fromLayer("roads"), minzoom, filter, layout, paint };
}

/** The casing, surface and one-way arrows of the roads at one height. */
function deck(name: string, isOnDeck: Expression, colors: MapColors, isDay: boolean): LayerSpecification[] {
  const filter: Expression = ["all", isCarriageway, isOnDeck];
  const isTunnel = name === "tunnel";
  const [fill, casing] = [roadColor(colors, "fill"), roadColor(colors, "casing")];
  // A hairline has no room for a casing, so by day it takes the casing's colour to show on pale land.
  const surface = isDay ? onceCased(fill, casing) : fill;
  return [
    line(
      `${name}-casing`,
      filter,
      {
        "line-color": isTunnel && !isDay ? fill : casing,
        "line-width": roadWidth(1, name.startsWith("bridge") ? 3.2 : 2),
        "line-opacity": onceCased(1, 0),
        ...(isTunnel && { "line-dasharray": [0.5, 0.35] }),
      },
      { minzoom: 10, cap: name === "road" ? "round" : "butt" },
    ),
    line(
      `${name}-surface`,
      filter,
      { "line-color": isTunnel ? colors.cover.urban : surface, "line-width": roadWidth(1, 0) },
      { cap: isTunnel ? "butt" : "round" },
    ),
    {
      id: `${name}-arrows`,
      type: "symbol",
      ...fromLayer("roads"),
      minzoom: 15.5,
      filter: ["all", ["has", "oneway"], isOnDeck],
      layout: {
        "symbol-placement": "line",
        "symbol-spacing": 140,
        "icon-image": isDay ? "one-way-day" : "one-way-night",
        "icon-size": byZoom({ 15: 0.6, 18: 1.1 }),
        "icon-rotation-alignment": "map",
        "icon-padding": 1,
      },
    },
  ];
}

export function roadLayers(colors: MapColors, isDay: boolean): LayerSpecification[] {
  const rails = (id: string, isOnDeck: Expression) =>
    line(id, ["all", isKind("rail"), isOnDeck], {
      "line-color": colors.rail,
      "line-width": byZoom({ 11: 0.6, 15: 1.4, 18: 3 }),
      "line-dasharray": [5, 1.5],
    });
  return [
    ...deck("tunnel", ["<", level, 0], colors, isDay),
    line("ferries", isKind("ferry"), {
      "line-color": colors.waterText,
      "line-width": byZoom({ 9: 0.8, 16: 2 }),
      "line-dasharray": [3, 3],
    }),
    line("runways", isKind("runway", "taxiway"), {
      "line-color": colors.runway,
      "line-width": byZoom({ 10: byKind({ runway: 1.5 }, 0), 18: byKind({ runway: 150 }, 50) }, 1.9),
    }),
    line(
      "paths",
      isKind("path"),
      { "line-color": colors.buildingEdge, "line-width": byZoom({ 15: 0.6, 18: 2.5 }) },
      { minzoom: 15 },
    ),
    line("tracks", isKind("track"), {
      "line-color": colors.unpaved,
      "line-width": byZoom({ 13: 0.7, 18: 4 }, 1.4),
      "line-dasharray": [3, 2],
    }),
    ...deck("road", ["==", level, 0], colors, isDay),
    line(
      "unpaved-dashes",
      ["all", isCarriageway, ["has", "unpaved"]],
      {
        "line-color": colors.unpaved,
        "line-width": roadWidth(0.3, 0.6),
        "line-dasharray": [3, 2],
        "line-opacity": byZoom({ 11: 0, 12: 0.8 }),
      },
      { minzoom: 11 },
    ),
    rails("rails", ["==", level, 0]),
    ...deck("bridge", ["==", level, 1], colors, isDay),
    ...deck("bridge-high", [">", level, 1], colors, isDay),
    rails("rail-bridges", [">", level, 0]),
  ];
}
