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
    buildingWall: "#e9e4dd",
    highway: { fill: "#b4bfd0", casing: "#8593a9" },
    avenue: { fill: "#ffffff", casing: "#aea79d" },
    street: { fill: "#ffffff", casing: "#cfc8be" },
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
    land: "#1b1a1b",
    cover: {
      urban: "#201f20",
      industry: "#222225",
      airport: "#23242a",
      campus: "#252221",
      sand: "#2b2921",
      grass: "#1d261f",
      wood: "#1a2a1f",
      park: "#1c2d21",
      pitch: "#213626",
    },
    water: "#152a40",
    border: "#6a6473",
    building: "#292728",
    buildingEdge: "#322f30",
    buildingWall: "#46444a",
    highway: { fill: "#667793", casing: "#14161b" },
    avenue: { fill: "#66666d", casing: "#131213" },
    street: { fill: "#4a494e", casing: "#161516" },
    pedestrian: "#2f2e32",
    unpaved: "#6b645a",
    rail: "#4a484b",
    runway: "#373942",
    arrow: "#c2c0c3",
    text: "#ece9e5",
    quietText: "#b0aaa5",
    waterText: "#86aed6",
    shieldText: "#1f242c",
    halo: "#161516",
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
