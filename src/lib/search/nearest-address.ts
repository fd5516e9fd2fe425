import { distanceM, type LatLon } from "../geo/coordinates";
import { areaText, describeEntry, describeHouse, pointOf } from "./describe";
import type { House } from "./house-list";
import { wordCountTerm } from "./index-format";
import type { Entry, IndexReader } from "./index-reader";
import type { SearchResult } from "./search-result";
import type { RoadsNear } from "./street-shapes";
import { splitName } from "./words";

const ROAD_RADII_M = [80, 400];
/** A pin this near a mapped number is on that plot. */
const ON_PLOT_M = 20;
const NEAR_HOUSE_M = 60;
const STREETS_TRIED = 4;

/** The index's entries for the street of this name that passes the point. */
export function streetsNamed(reader: IndexReader, name: string, point: LatLon): Entry[] {
  const { words } = splitName(name);
  if (words.length === 0) return [];
  const terms = [...words.map((word) => word.key), wordCountTerm(words.length)].join(" AND ");
  return reader.nearest(terms, point, 4, 1).filter(({ kind }) => kind === "street");
}

function namedRoadsNear(roadsNear: RoadsNear, point: LatLon): Map<string, LatLon> {
  const spots = new Map<string, LatLon>();
  for (const radiusM of ROAD_RADII_M) {
    for (const nearby of roadsNear(point, radiusM)) {
      const name = nearby.road.name ?? nearby.road.ref?.split(";")[0];
      if (name && !spots.has(name) && spots.size < STREETS_TRIED) spots.set(name, nearby);
    }
    if (spots.size > 0) break;
  }
  return spots;
}

/** A house if one is near, else the nearest named road, else whatever has a name within a few kilometres. */
export function findNearestAddress(
  reader: IndexReader,
  roadsNear: RoadsNear,
  point: LatLon,
): SearchResult | undefined {
  const roads = [...namedRoadsNear(roadsNear, point)];
  let best: { street: Entry; house: House; awayM: number } | undefined;
  for (const [i, [name]] of roads.entries()) {
    // On a side street, the corner house of the main road is not the address.
    const reachM = i === 0 ? NEAR_HOUSE_M : ON_PLOT_M;
    for (const street of streetsNamed(reader, name, point)) {
      for (const house of reader.houses(street)) {
        const awayM = distanceM(house, point);
        if (awayM < Math.min(reachM, best?.awayM ?? Infinity)) best = { street, house, awayM };
      }
    }
  }
  if (best)
    return describeHouse(reader, best.street.names[0], best.house, best.house, best.awayM < ON_PLOT_M);

  const [neighbour]: (Entry | undefined)[] = reader.within("", point, 1);
  if (roads.length === 0) return neighbour && { ...describeEntry(reader, neighbour), isApproximate: true };
  const [[name, spot]] = roads;
  return {
    kind: "street",
    name,
    address: areaText(neighbour && reader.area(neighbour.areaId)),
    ...pointOf(spot),
  };
}
