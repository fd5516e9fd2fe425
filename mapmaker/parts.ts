import { createCamerasPart } from "./cameras/cameras-part";
import { createRoadsPart } from "./roads/roads-part";
import { createSearchPart } from "./search/search-part";
import { createTilesPart } from "./tiles/tiles-part";

/** In the order that they are written. Roads go last: they need the most memory, which the others have freed by then. */
export const PACKAGE_PARTS = {
  cameras: createCamerasPart,
  search: createSearchPart,
  tiles: createTilesPart,
  roads: createRoadsPart,
};

export type PartName = keyof typeof PACKAGE_PARTS;
