import type { LatLon } from "../geo/coordinates";
import type { MapChange } from "../map-package/map-change";
import type { PackageDatabase } from "../map-package/package-database";
import { readPackageInfo } from "../map-package/package-info";
import { findCandidates, nameStarts, type Search } from "./candidates";
import { ChangedStreets } from "./changed-streets";
import { findCoordinates, formatCoordinates } from "./coordinates-text";
import { IndexReader } from "./index-reader";
import { matchEntry } from "./match-cost";
import { findNamedAreas } from "./named-areas";
import { findNearestAddress } from "./nearest-address";
import { MAX_QUERY_LENGTH, parseQuery } from "./parse-query";
import { PassingRoads } from "./passing-roads";
import { rankResults } from "./rank-results";
import type { SearchQuery, SearchResult } from "./search-result";
import type { RoadsNear } from "./street-shapes";

export interface PlaceIndex {
  /** The best first. Any text is safe. */
  search(query: SearchQuery): SearchResult[];
  nearestAddress(point: LatLon): SearchResult | undefined;
  /** Replaces the daily changes. */
  setChanges(changes: readonly MapChange[]): void;
}

const DEFAULT_LIMIT = 20;

/** `roadsNear` gives the streets their shape, with the daily changes applied; without it each is one point. */
export function openPlaceIndex(database: PackageDatabase, roadsNear: RoadsNear = () => []): PlaceIndex {
  const reader = new IndexReader(database);
  const changedStreets = new ChangedStreets(reader, roadsNear);
  const passingRoads = new PassingRoads(roadsNear);
  const { center } = readPackageInfo(database);

  const nearestAddress = (point: LatLon): SearchResult | undefined =>
    findNearestAddress({ reader, roadsNear, changedStreets }, point);

  function describePoint(point: LatLon): SearchResult {
    const nearest = nearestAddress(point);
    const address = [nearest?.name, nearest?.address].filter(Boolean).join(" - ");
    return { kind: "coordinates", name: formatCoordinates(point), address, ...point };
  }

  function prepare(text: string, position: LatLon | undefined): Search {
    const query = parseQuery(text);
    const near = position ?? center;
    const namedAreas = findNamedAreas(reader, query, near);
    const { cep } = query;
    const inSector = cep === undefined ? [] : reader.postcodeSpots(cep, near);
    const exact = inSector.filter((spot) => spot.cep === cep);
    // The map has few of the CEPs. With nothing else to go by, its neighbours are a fair suggestion.
    const atPostcode = exact.length > 0 || query.words.length > 0 ? exact : inSector;
    const starts = nameStarts(query, namedAreas);
    return { reader, query, near, isNearKnown: position !== undefined, namedAreas, atPostcode, starts };
  }

  return {
    search({ text: fullText, near, limit = DEFAULT_LIMIT }) {
      const text = fullText.slice(0, MAX_QUERY_LENGTH);
      const point = findCoordinates(text);
      if (point) return [describePoint(point)];
      const search = prepare(text, near);
      const candidates = changedStreets.layOver(search, findCandidates(search));
      const matches = candidates.flatMap((entry) => matchEntry(search, entry) ?? []);
      return rankResults(search, matches, limit, { roadsNear, passingRoads });
    },
    nearestAddress,
    setChanges: (changes) => changedStreets.set(changes),
  };
}
