// What the compiler writes into tiles and assets, and the style reads from them.

export const MAX_TILE_ZOOM = 14;

/** The layers of a tile, and the properties that their features may have. */
export const TILE_FIELDS = {
  backdrop: { kind: "String" },
  land: { kind: "String" },
  water: {},
  waterways: { kind: "String", name: "String" },
  borders: { kind: "String" },
  buildings: { height: "Number", base: "Number" },
  roads: {
    kind: "String",
    link: "Number",
    level: "Number",
    unpaved: "Number",
    oneway: "Number",
    network: "String",
    number: "String",
  },
  road_names: { main: "Number", name: "String" },
  places: { kind: "String", rank: "Number", name: "String" },
  pois: { kind: "String", rank: "Number", name: "String" },
  addresses: { name: "String" },
} as const;
export type TileLayer = keyof typeof TILE_FIELDS;

/** In drawing order, lowest first. */
export const ROAD_KINDS = [
  "ferry",
  "path",
  "rail",
  "taxiway",
  "runway",
  "track",
  "pedestrian",
  "service",
  "street",
  "tertiary",
  "secondary",
  "primary",
  "trunk",
  "motorway",
] as const;
export type RoadKind = (typeof ROAD_KINDS)[number];

/** In drawing order, lowest first. */
export const LAND_KINDS = [
  "urban",
  "industry",
  "airport",
  "campus",
  "sand",
  "grass",
  "wood",
  "park",
  "pitch",
] as const;
export type LandKind = (typeof LAND_KINDS)[number];

/** Each kind has a sprite of its name, coloured by its group. */
export const POI_GROUP_BY_KIND = {
  fuel: "car",
  charging: "car",
  parking: "car",
  repair: "car",
  toll: "car",
  airport: "travel",
  bus: "travel",
  train: "travel",
  hotel: "travel",
  hospital: "health",
  pharmacy: "health",
  mall: "shop",
  market: "shop",
  restaurant: "shop",
  cafe: "shop",
  park: "nature",
  beach: "nature",
  stadium: "nature",
  museum: "culture",
  theatre: "culture",
  sight: "culture",
  school: "civic",
  worship: "civic",
  police: "civic",
  government: "civic",
  bank: "civic",
} as const;
export type PoiKind = keyof typeof POI_GROUP_BY_KIND;
export type PoiGroup = (typeof POI_GROUP_BY_KIND)[PoiKind];

/** Without spaces, because MapLibre Native reads them from file URLs. */
export const MAP_FONTS = { regular: "Roboto-Regular", medium: "Roboto-Medium", bold: "Roboto-Bold" } as const;

/** Sprites for what the app draws over the map. */
export const ALERT_ICONS = { speedCamera: "speed-camera", roadClosed: "road-closed" } as const;
