import { MAX_TILE_ZOOM, type LandKind } from "@/lib/map-style/tile-schema";
import type { Tags } from "../../osm/osm-elements";
import { AREA, type Traits } from "../tile-feature";
import { isSet, tagTable } from "./tag-table";

const METRES_PER_LEVEL = 3;
const METRES_PER_FOOT = 0.3048;
const UNKNOWN_HEIGHT_M = 5;
/** Taller than anything built in Brazil, so a greater height is a typing error. */
const MAX_HEIGHT_M = 350;

const coverOf = tagTable<LandKind | "water">([
  ["water", "natural=water waterway=riverbank|dock"],
  ["park", "leisure=park|garden|golf_course|playground"],
  ["pitch", "leisure=pitch|stadium|track"],
  ["water", "landuse=reservoir|basin"],
  ["park", "landuse=recreation_ground|village_green|cemetery"],
  ["wood", "natural=wood landuse=forest"],
  ["grass", "natural=scrub|grassland|heath|wetland landuse=grass|meadow"],
  ["sand", "natural=sand|beach|dune"],
  ["urban", "landuse=residential|commercial|retail"],
  ["industry", "landuse=industrial|railway|port|quarry|military"],
  ["airport", "aeroway=aerodrome|apron"],
  ["campus", "amenity=university|college|school|hospital"],
]);

/** Reads "12", "12,5 m" and "40 ft". */
function readHeightM(height: string | undefined, levels: string | undefined): number | undefined {
  const given =
    parseFloat(height?.replace(",", ".") ?? "") * (/ft|'/.test(height ?? "") ? METRES_PER_FOOT : 1);
  const plausible = [given, parseFloat(levels ?? "") * METRES_PER_LEVEL].find(
    (m) => m >= 1 && m <= MAX_HEIGHT_M,
  );
  return plausible && Math.round(plausible);
}

function buildingTraits(tags: Tags): Traits {
  const height = readHeightM(tags.height, tags["building:levels"]) ?? UNKNOWN_HEIGHT_M;
  // A fuel station's canopy floats over the road beneath it.
  const base =
    readHeightM(tags.min_height, tags["building:min_level"]) ?? (tags.building === "roof" ? height - 1 : 0);
  const properties = { height, base: base > 0 && base < height ? base : undefined };
  return { layer: "buildings", shape: AREA, minZoom: MAX_TILE_ZOOM, properties };
}

/** `minZoom` is the lowest that the kind may have: a small area shows later. */
export function areaTraits(tags: Tags): Traits | undefined {
  if (tags.location === "underground") return undefined;
  if (isSet(tags.building)) return buildingTraits(tags);
  const kind = coverOf(tags);
  if (!kind) return undefined;
  if (kind === "water") return { layer: "water", shape: AREA, minZoom: 3, properties: {} };
  return { layer: "land", shape: AREA, minZoom: kind === "wood" ? 6 : 8, properties: { kind } };
}
