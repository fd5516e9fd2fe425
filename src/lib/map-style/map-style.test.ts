import { validateStyleMin } from "@maplibre/maplibre-gl-style-spec";
import latest from "@maplibre/maplibre-gl-style-spec/dist/latest.json";
import { describe, expect, it } from "vitest";
import { buildingExtrusionLayer, buildMapStyle, FIRST_LABEL_LAYER_ID, MAP_COLORS } from "./map-style";
import { TILE_FIELDS } from "./tile-schema";

const expressionsIn = (value) => (Array.isArray(value) ? [value, ...value.flatMap(expressionsIn)] : []);
const partsOf = (layer) =>
  [layer.filter, ...Object.values({ ...layer.layout, ...layer.paint })].flatMap(expressionsIn);
/** The specification gives a version where a feature is supported, and a link to a request where it is not. */
const isOnPhones = (support) => ["android", "ios"].every((system) => /^\d/.test(support?.[system] ?? ""));

function contrast(...colors) {
  const [darker, lighter] = colors
    .map((hex) => [1, 3, 5].map((at) => parseInt(hex.slice(at, at + 2), 16) / 255))
    .map((rgb) => rgb.map((c) => (c <= 0.04045 ? c / 12.92 : ((c + 0.055) / 1.055) ** 2.4)))
    .map(([red, green, blue]) => 0.2126 * red + 0.7152 * green + 0.0722 * blue)
    .sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

describe.each(["day", "night"])("the %s style", (scheme) => {
  const style = buildMapStyle({
    scheme,
    tiles: "mbtiles:///maps/package.mbtiles",
    glyphsUrl: "file:///maps/glyphs/{fontstack}/{range}.pbf",
    spriteUrl: "file:///maps/sprites/sprite",
  });
  const layers = [...style.layers, buildingExtrusionLayer(scheme)];

  it("passes MapLibre's validator", () => {
    expect(validateStyleMin({ ...style, layers })).toEqual([]);
  });

  it("uses only properties and expressions that MapLibre Native supports", () => {
    const unsupported = [];
    for (const layer of layers) {
      for (const group of ["layout", "paint"]) {
        for (const [name, value] of Object.entries(layer[group] ?? {})) {
          const support = latest[`${group}_${layer.type}`][name]["sdk-support"];
          const isDataDriven = expressionsIn(value).some(
            ([operator]) => operator === "get" || operator === "has",
          );
          if (!isOnPhones(support[isDataDriven ? "data-driven styling" : "basic functionality"]))
            unsupported.push(name);
        }
      }
      for (const [operator] of partsOf(layer)) {
        const support = latest.expression_name.values[operator]?.["sdk-support"];
        if (support && !isOnPhones(support["basic functionality"])) unsupported.push(operator);
      }
    }
    expect(unsupported).toEqual([]);
  });

  it("reads only what the tiles hold", () => {
    for (const layer of layers.filter((one) => one.source)) {
      const read = partsOf(layer).filter(([operator]) => operator === "get" || operator === "has");
      expect(read.filter(([, key]) => !(key in TILE_FIELDS[layer["source-layer"]]))).toEqual([]);
    }
  });

  it("has all its text, and nothing else, from the first label layer up", () => {
    const first = style.layers.findIndex(({ id }) => id === FIRST_LABEL_LAYER_ID);
    expect(style.layers.filter((layer) => layer.layout?.["text-field"])).toEqual(style.layers.slice(first));
  });

  it("keeps text at a contrast of 4.5", () => {
    const { text, quietText, waterText, poiText, halo, land, water } = MAP_COLORS[scheme];
    for (const color of [text, quietText, waterText, ...Object.values(poiText)]) {
      expect(Math.min(contrast(color, halo), contrast(color, land))).toBeGreaterThanOrEqual(4.5);
    }
    expect(contrast(waterText, water)).toBeGreaterThanOrEqual(4.5);
  });
});
