import { distanceM, type LatLon } from "../geo/coordinates";
import type { ChangedStreets } from "./changed-streets";
import { areaText, describeEntry, describeHouse, pointOf } from "./describe";
import type { House } from "./house-list";
import { wordCountTerm } from "./index-format";
import type { Entry, IndexReader } from "./index-reader";
import type { SearchResult } from "./search-result";
import type { RoadsNear } from "./street-shapes";
import { splitName } from "./words";

interface AddressSources {
  reader: IndexReader;
  roadsNear: RoadsNear;
  changedStreets: ChangedStreets;
}

const ROAD_RADII_M = [80, 400];
/** A pin this near a mapped number is on that plot. */
const ON_PLOT_M = 20;
const NEAR_HOUSE_M = 60;
const STREETS_TRIED = 4;
const NEIGHBOURS_READ = 30;

/** The index's entries for the street of this name that passes the point. */
function streetsNamed(reader: IndexReader, name: string, point: LatLon): Entry[] {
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

/** The graph lacks pedestrian streets, so the streets and shop addresses around the point are tried too. */
function streetNamesAround(neighbours: readonly Entry[]): string[] {
  const names = neighbours.map(({ kind, names: [name], street }) =>
    kind === "street" ? name : street.replace(/, \w+$/, ""),
  );
  return [...new Set(names)].filter(Boolean).slice(0, STREETS_TRIED);
}

function nearestHouse(
  { reader, changedStreets }: AddressSources,
  streetNames: Iterable<string>,
  point: LatLon,
  ownRoad?: string,
): SearchResult | undefined {
  let best: { street: Entry; house: House; awayM: number } | undefined;
  for (const name of streetNames) {
    // On a side street, the corner house of the main road is not the address.
    const reachM = name === ownRoad ? NEAR_HOUSE_M : ON_PLOT_M;
    for (const street of streetsNamed(reader, name, point)) {
      for (const house of reader.houses(street)) {
        const awayM = distanceM(house, point);
        if (awayM < Math.min(reachM, best?.awayM ?? Infinity)) best = { street, house, awayM };
      }
    }
  }
  return (
    best &&
    describeHouse(
      reader,
      changedStreets.renamed(best.street).names[0],
      best.house,
      best.house,
      best.awayM < ON_PLOT_M,
    )
  );
}

/** A house if one is near, else the nearest named road, else whatever has a name within a few kilometres. */
export function findNearestAddress(sources: AddressSources, point: LatLon): SearchResult | undefined {
  const { reader, roadsNear } = sources;
  const roads = namedRoadsNear(roadsNear, point);
  const [ownRoad]: (string | undefined)[] = [...roads.keys()];
  const neighbours = reader.within("", point, NEIGHBOURS_READ);
  const house = nearestHouse(
    sources,
    new Set([...roads.keys(), ...streetNamesAround(neighbours)]),
    point,
    ownRoad,
  );
  if (house) return house;

  const neighbour: Entry | undefined = neighbours[0];
  if (!ownRoad) return neighbour && { ...describeEntry(reader, neighbour), isApproximate: true };
  const address = areaText(neighbour && reader.area(neighbour.areaId));
  return { kind: "street", name: ownRoad, address, ...pointOf(roads.get(ownRoad)!) };
}
