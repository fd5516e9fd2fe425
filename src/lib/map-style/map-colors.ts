import type { LandKind, PoiGroup } from "./tile-schema";

export type MapScheme = "day" | "night";

interface RoadColors {
  fill: string;
  casing: string;
}

export interface MapColors {
  land: string;
  cover: Record<LandKind, string>;
  water: string;
  border: string;
  building: string;
  buildingEdge: string;
  buildingWall: string;
  highway: RoadColors;
  avenue: RoadColors;
  street: RoadColors;
  pedestrian: string;
  unpaved: string;
  rail: string;
  runway: string;
  arrow: string;
  text: string;
  quietText: string;
  waterText: string;
  shieldText: string;
  halo: string;
  poiText: Record<PoiGroup, string>;
}

/** Behind a place's white icon, by day and by night. */
export const POI_DISC_COLORS: Record<PoiGroup, string> = {
  car: "#3f6fb5",
  travel: "#4b8598",
  health: "#cf5f66",
  shop: "#8876b8",
  nature: "#55935a",
  culture: "#b06494",
  civic: "#858a94",
};

// Gold belongs to the route, so no road is yellow or orange: highways are slate, the rest white or grey.
// The night is blue, so that the warm black cards stand out from it.
export const MAP_COLORS: Record<MapScheme, MapColors> = {
  day: {
    land: "#f5f3f0",
    cover: {
      urban: "#efece7",
      industry: "#eae8e8",
      airport: "#e6e6ea",
      campus: "#f0eadf",
      sand: "#f4edd6",
      grass: "#e4edda",
      wood: "#d2e3c8",
      park: "#d6e7cb",
      pitch: "#c6debb",
    },
    water: "#a8c8e8",
    border: "#a79fae",
    building: "#e3ded7",
    buildingEdge: "#d5cec4",
    buildingWall: "#e8e2da",
    highway: { fill: "#b4bfd0", casing: "#76869f" },
    avenue: { fill: "#ffffff", casing: "#9a9185" },
    street: { fill: "#ffffff", casing: "#bdb5a9" },
    pedestrian: "#e4e1e2",
    unpaved: "#b9ab98",
    rail: "#b5b1ae",
    runway: "#d0d1d9",
    arrow: "#8a847d",
    text: "#2f2922",
    quietText: "#6b5e52",
    waterText: "#27507c",
    shieldText: "#1f242c",
    halo: "#fbfaf8",
    poiText: {
      car: "#315a96",
      travel: "#356676",
      health: "#ab3d45",
      shop: "#66549a",
      nature: "#346839",
      culture: "#8f4574",
      civic: "#5f646d",
    },
  },
  night: {
    land: "#1d222b",
    cover: {
      urban: "#212731",
      industry: "#242933",
      airport: "#252b38",
      campus: "#272a31",
      sand: "#2f2f2d",
      grass: "#1f2d2b",
      wood: "#1b302a",
      park: "#1d342c",
      pitch: "#224034",
    },
    water: "#12304f",
    border: "#707088",
    building: "#2a313d",
    buildingEdge: "#343c4a",
    buildingWall: "#363f4f",
    highway: { fill: "#6d84ab", casing: "#12161d" },
    avenue: { fill: "#667082", casing: "#12161d" },
    street: { fill: "#4b5464", casing: "#161a21" },
    pedestrian: "#323a47",
    unpaved: "#8a8270",
    rail: "#4b5363",
    runway: "#39414f",
    arrow: "#c3c8d1",
    text: "#eceef2",
    quietText: "#adb4c0",
    waterText: "#8fb6de",
    shieldText: "#1f242c",
    halo: "#161a21",
    poiText: {
      car: "#93b6ec",
      travel: "#8fc0d0",
      health: "#eea0a5",
      shop: "#bbaee2",
      nature: "#94c898",
      culture: "#dca3c7",
      civic: "#b1b5bd",
    },
  },
};
