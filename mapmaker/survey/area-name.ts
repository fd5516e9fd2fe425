import { basename } from "node:path";
import { containsPoint, spanM, type Bounds, type LatLon } from "@/lib/geo/coordinates";
import { BRAZIL_BOUNDS, BRAZIL_STATES } from "./brazil-states";

export interface Town extends LatLon {
  name: string;
  population: number;
}

const MIN_OVERLAP = 0.6;
/** Corner to corner. Anything larger is more than one city and its outskirts. */
const MAX_CITY_SPAN_M = 130_000;

/** The shared part of two boxes, as a share of their union. */
function overlap(a: Bounds, b: Bounds): number {
  const areaOf = ({ south, west, north, east }: Bounds) =>
    Math.max(0, north - south) * Math.max(0, east - west);
  const shared = areaOf({
    south: Math.max(a.south, b.south),
    west: Math.max(a.west, b.west),
    north: Math.min(a.north, b.north),
    east: Math.min(a.east, b.east),
  });
  return shared / (areaOf(a) + areaOf(b) - shared);
}

/** The country or a state if the roads fill one; else the city that most addresses name, or the largest town. */
export function nameArea(
  bounds: Bounds,
  towns: Town[],
  addressesByCity: Map<string, number>,
): string | undefined {
  const [region] = [{ name: "Brasil", bounds: BRAZIL_BOUNDS }, ...BRAZIL_STATES].sort(
    (a, b) => overlap(b.bounds, bounds) - overlap(a.bounds, bounds),
  );
  if (overlap(region.bounds, bounds) >= MIN_OVERLAP) return region.name;
  if (spanM(bounds.south, bounds.west, bounds.north, bounds.east) > MAX_CITY_SPAN_M) return undefined;

  const cities = [...addressesByCity].sort(([, a], [, b]) => b - a);
  const addressCount = cities.reduce((sum, [, count]) => sum + count, 0);
  const [city, count] = cities[0] ?? ["", 0];
  const [town] = towns
    .filter((one) => containsPoint(bounds, one))
    .sort((a, b) => b.population - a.population);
  // A handful of addresses is weaker evidence than a town on the map.
  return count >= (town ? 20 : 2) && count > addressCount / 2 ? city : town?.name;
}

/** "santa-maria-latest.osm.pbf" gives "Santa Maria". */
export function nameFromSource(source: string): string {
  const stem = basename(source.replace(/\?.*/, "")).replace(/(-latest|-\d{6})?(\.(osm|pbf|xml))+$/i, "");
  const words = stem.split(/[-_ ]+/).filter(Boolean);
  // Two letters are a state's initials, unless they are a preposition.
  const capitalised = (word: string) =>
    /^d[aeo]s?$/.test(word)
      ? word
      : word.length === 2
        ? word.toUpperCase()
        : word[0].toUpperCase() + word.slice(1);
  return words.map(capitalised).join(" ") || "Mapa";
}
