import { MAX_TILE_ZOOM, type PoiKind } from "@/lib/map-style/tile-schema";
import type { Tags } from "../../osm/osm-elements";
import { POINT, type Traits } from "../tile-feature";
import { tagTable } from "./tag-table";

/** Rank 0 is a landmark for a whole city, and rank 4 matters only on its own block. */
const poiOf = tagTable<[PoiKind, number]>([
  [["fuel", 2], "amenity=fuel"],
  [["charging", 3], "amenity=charging_station"],
  [["parking", 4], "amenity=parking"],
  [["hospital", 3], "amenity=hospital"],
  [["pharmacy", 4], "amenity=pharmacy"],
  [["bus", 2], "amenity=bus_station"],
  [["restaurant", 4], "amenity=restaurant|fast_food"],
  [["cafe", 4], "amenity=cafe shop=bakery"],
  [["theatre", 3], "amenity=theatre|cinema"],
  [["school", 3], "amenity=university|college"],
  [["school", 4], "amenity=school"],
  [["worship", 4], "amenity=place_of_worship"],
  [["police", 3], "amenity=police"],
  [["government", 3], "amenity=townhall|courthouse"],
  [["bank", 4], "amenity=bank"],
  [["market", 3], "amenity=marketplace shop=supermarket"],
  [["mall", 3], "shop=mall"],
  [["repair", 4], "shop=car_repair|tyres"],
  [["hotel", 4], "tourism=hotel|motel|guest_house"],
  [["museum", 3], "tourism=museum"],
  [["sight", 3], "tourism=attraction|zoo|theme_park|viewpoint"],
  [["park", 3], "leisure=park"],
  [["stadium", 2], "leisure=stadium"],
  [["beach", 2], "natural=beach"],
  [["airport", 2], "aeroway=aerodrome"],
  [["train", 2], "railway=station"],
  [["toll", 1], "barrier=toll_booth"],
]);
const USEFUL_WITHOUT_NAME: PoiKind[] = ["fuel", "charging", "toll"];
const TILE_ZOOM_BY_POI_RANK = [11, 13];
/** In square units of about 0.6 m: a place on 15 hectares or on 1 moves up to these ranks. */
const LARGE_GROUNDS = [
  { minArea: 450_000, rank: 1 },
  { minArea: 30_000, rank: 2 },
];

/** Each with its first zoom, and the population to assume. */
const settlementOf = tagTable<[number, number]>([
  [[2, 100_000], "place=city"],
  [[5, 10_000], "place=town"],
  [[9, 1000], "place=village"],
  [[11, 500], "place=suburb"],
  [[12, 100], "place=hamlet"],
  [[14, 50], "place=neighbourhood"],
]);

export const isPoi = (tags: Tags) => poiOf(tags) !== undefined;

export function poiTraits(tags: Tags, name: string | undefined, area = 0): Traits | undefined {
  const poi = poiOf(tags);
  if (!poi || (!name && !USEFUL_WITHOUT_NAME.includes(poi[0]))) return undefined;
  const [kind, ownRank] = poi;
  const groundsRank =
    kind === "parking" ? undefined : LARGE_GROUNDS.find(({ minArea }) => area >= minArea)?.rank;
  const rank = kind === "airport" && tags.iata ? 0 : Math.min(ownRank, groundsRank ?? ownRank);
  const minZoom = TILE_ZOOM_BY_POI_RANK[rank] ?? MAX_TILE_ZOOM;
  return { layer: "pois", shape: POINT, minZoom, properties: { kind, rank, name } };
}

/** A lower rank wins where labels collide. */
export function placeTraits(
  kind: string,
  name: string,
  minZoom: number,
  rank: number,
  maxZoom?: number,
): Traits {
  return { layer: "places", shape: POINT, minZoom, maxZoom, properties: { kind, rank, name } };
}

export function readPopulation(tags: Tags): number | undefined {
  const settlement = settlementOf(tags);
  return settlement && (parseInt(tags.population?.replace(/[., ]/g, "") ?? "") || settlement[1]);
}

export function settlementTraits(tags: Tags, name: string | undefined): Traits | undefined {
  const settlement = settlementOf(tags);
  if (!settlement || !name) return undefined;
  const rank = Math.round(80 - 10 * Math.log10(Math.max(1, readPopulation(tags)!)));
  return placeTraits(tags.place!, name, settlement[0], Math.max(1, rank));
}

export function addressTraits(houseNumber: string): Traits {
  return { layer: "addresses", shape: POINT, minZoom: MAX_TILE_ZOOM, properties: { name: houseNumber } };
}
