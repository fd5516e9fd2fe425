import { validateStyleMin } from "@maplibre/maplibre-gl-style-spec";
import reference from "@maplibre/maplibre-gl-style-spec/src/reference/v8.json";
import { describe, expect, it } from "vitest";
import { NO_SHAPES } from "./geojson";
import { accuracyLayers, buildingsLayer, cameraLayers, changeLayers, routeViewStyle } from "./map-layers";
import { slotLayerId } from "./overlay-slots";
import { flagClearingLayers } from "./route-flags";
import { aheadLayers, alternativeLayers, roadArrowLayers, travelledLayers } from "./route-layers";

const urls = {
  tilesUrl: "mbtiles:///map.mbtiles",
  glyphsUrl: "file:///{fontstack}/{range}.pbf",
  spriteUrl: "file:///sprite",
};

describe.each([
  ["day", "preview"],
  ["night", "guidance"],
])("the %s style of the %s with every overlay", (scheme, purpose) => {
  const style = routeViewStyle(scheme, purpose, urls);
  const overlays = [
    ...roadArrowLayers("arrow", scheme),
    ...travelledLayers("route", scheme),
    ...aheadLayers("route", scheme, 3),
    ...alternativeLayers("alternatives", scheme),
    ...changeLayers("changes", scheme),
    ...cameraLayers("cameras"),
    ...accuracyLayers("accuracy"),
    ...flagClearingLayers("flags"),
    buildingsLayer(scheme),
  ];
  const indexOf = (id) => style.layers.findIndex((layer) => layer.id === id);
  for (const { slot, spec } of overlays) {
    style.sources[spec.source] ??= { type: "geojson", data: NO_SHAPES };
    style.layers.splice(indexOf(slotLayerId(slot)), 0, spec);
  }

  it("passes MapLibre's validator", () => {
    expect(validateStyleMin(style)).toEqual([]);
  });

  it("uses only what MapLibre Native has released", () => {
    for (const spec of style.layers) {
      for (const group of ["layout", "paint"]) {
        for (const [name, value] of Object.entries(spec[group] ?? {})) {
          const feature = JSON.stringify(value).includes('"get"')
            ? "data-driven styling"
            : "basic functionality";
          const released = expect.stringMatching(/^\d/);
          expect(reference[`${group}_${spec.type}`][name]["sdk-support"][feature], name).toMatchObject({
            android: released,
            ios: released,
          });
        }
      }
    }
  });

  it("draws the route over the buildings and under the names", () => {
    expect(indexOf("route-travelled")).toBeGreaterThan(indexOf(buildingsLayer(scheme).spec.id));
    expect(indexOf("route-ahead")).toBeGreaterThan(indexOf("route-casing"));
    expect(indexOf("route-ahead")).toBeLessThan(indexOf("avenue-names"));
  });
});
