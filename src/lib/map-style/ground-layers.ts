import type { FillExtrusionLayerSpecification, LayerSpecification } from "@maplibre/maplibre-gl-style-spec";
import { MAP_COLORS, type MapColors, type MapScheme } from "./map-colors";
import { byKind, byZoom, fromLayer, isKind } from "./style-parts";

export function groundLayers(colors: MapColors): LayerSpecification[] {
  return [
    { id: "background", type: "background", paint: { "background-color": colors.land } },
    {
      id: "backdrop",
      type: "fill",
      ...fromLayer("backdrop"),
      paint: { "fill-color": byKind({ sea: colors.water }, colors.land), "fill-antialias": false },
    },
    {
      id: "land",
      type: "fill",
      ...fromLayer("land"),
      paint: { "fill-color": byKind(colors.cover, colors.land), "fill-antialias": false },
    },
    {
      id: "waterways",
      type: "line",
      ...fromLayer("waterways"),
      layout: { "line-cap": "round", "line-join": "round" },
      paint: {
        "line-color": colors.water,
        "line-width": byZoom({ 8: 0.7, 13: byKind({ river: 2 }, 0.7), 18: byKind({ river: 14 }, 5) }, 1.4),
      },
    },
    { id: "water", type: "fill", ...fromLayer("water"), paint: { "fill-color": colors.water } },
    {
      id: "state-borders",
      type: "line",
      ...fromLayer("borders"),
      filter: isKind("state"),
      paint: {
        "line-color": colors.border,
        "line-width": byZoom({ 3: 0.6, 12: 1.4 }),
        "line-dasharray": [3, 2],
      },
    },
    {
      id: "country-borders",
      type: "line",
      ...fromLayer("borders"),
      filter: isKind("country"),
      layout: { "line-join": "round" },
      paint: { "line-color": colors.border, "line-width": byZoom({ 1: 0.6, 5: 1.2, 12: 2 }) },
    },
    {
      id: "building-footprints",
      type: "fill",
      ...fromLayer("buildings"),
      minzoom: 14,
      paint: {
        "fill-color": colors.building,
        "fill-outline-color": byZoom({ 15: colors.building, 17: colors.buildingEdge }),
        "fill-opacity": byZoom({ 14: 0.3, 15: 1 }),
      },
    },
  ];
}

/** Buildings raised to their height, for the 3D view. It is not in the style: mount it under the route. */
export function buildingExtrusionLayer(scheme: MapScheme): FillExtrusionLayerSpecification {
  return {
    id: "building-extrusions",
    type: "fill-extrusion",
    ...fromLayer("buildings"),
    minzoom: 14,
    paint: {
      "fill-extrusion-color": MAP_COLORS[scheme].buildingWall,
      "fill-extrusion-height": byZoom({ 14: 0, 15: ["get", "height"] }),
      "fill-extrusion-base": byZoom({ 14: 0, 15: ["coalesce", ["get", "base"], 0] }),
      // See-through, so that the side streets behind a tower still show.
      "fill-extrusion-opacity": 0.65,
    },
  };
}
