import { distanceM } from "../geo/coordinates";
import type { Search } from "./candidates";
import { describeEntry, describeHouse } from "./describe";
import { type HouseSpot, locateHouse } from "./house-numbers";
import type { Entry } from "./index-reader";
import type { Match } from "./match-cost";
import type { PassingRoads } from "./passing-roads";
import type { SearchResult } from "./search-result";
import { ontoStreet, type RoadsNear } from "./street-shapes";

type PlacedMatch = Match & { spot?: HouseSpot };

const NO_NUMBERS_COST = 1.1;
const NAMESAKE_COST = NO_NUMBERS_COST + 0.1;
/** Results this much worse than the best are noise. */
const MAX_COST_GAP = 2.9;
const SAME_PLACE_M = 250;
/** Nearer than this, two entries may be one street that crosses a border. */
const SAME_STREET_M = 3000;
/** Looking a spot up in the road graph is the dearest step, so only the first few get it. */
const SNAPPED_RESULTS = 3;

const byCost = (a: Match, b: Match): number => a.cost - b.cost;

/** Of many streets with one name the nearest town's comes first, even if another town has the number mapped. */
function demoteNamesakes({ reader, isNearKnown }: Search, sorted: Match[]): void {
  const nearest = new Map<string, Entry>();
  for (const match of sorted) {
    if (!isNearKnown || !match.house || match.isLocated) continue;
    const { entry } = match;
    const first = nearest.get(entry.names[0]) ?? entry;
    nearest.set(entry.names[0], first);
    const isInOtherTown = reader.area(first.areaId)?.townId !== reader.area(entry.areaId)?.townId;
    if (isInOtherTown && distanceM(first, entry) > SAME_STREET_M) match.cost += NAMESAKE_COST;
  }
}

function placeHouse({ reader }: Search, match: Match): PlacedMatch {
  if (!match.house) return match;
  const spot = locateHouse(reader.houses(match.entry), match.house.number, match.house.letter);
  const cost = !spot ? NO_NUMBERS_COST : spot.isExact ? 0 : 0.7 + Math.min(0.35, spot.numbersAway / 2000);
  return { ...match, spot, cost: match.cost + cost };
}

function describeMatch(
  { reader }: Search,
  { entry: whole, house, spot, postcode }: PlacedMatch,
  roadsNear?: RoadsNear,
): SearchResult {
  const entry = postcode
    ? { ...whole, lat: postcode.lat, lon: postcode.lon, areaId: postcode.areaId }
    : whole;
  if (!house) return describeEntry(reader, entry);
  const [name] = entry.names;
  if (!spot) return describeHouse(reader, name, house, entry, false);
  const { lat, lon } = (!spot.isExact && roadsNear && ontoStreet(roadsNear, spot, name)) || spot;
  return describeHouse(reader, name, house, { lat, lon, areaId: spot.areaId }, spot.isExact);
}

/** A long road that passes the driver is offered there first, and then at its middle. */
function leadWithNearStretch(search: Search, sorted: PlacedMatch[], passingRoads: PassingRoads): void {
  const [first] = sorted;
  if (first?.entry.kind !== "street" || first.house || first.isLocated || !search.isNearKnown) return;
  const entry = passingRoads.nearStretch(search, first.entry);
  if (entry) sorted.unshift({ ...first, entry });
}

/** Two entries for one place, or a guess at a house that another part of its street has on the map. */
function repeats(result: SearchResult, earlier: SearchResult): boolean {
  const reachM = result.isApproximate && !earlier.isApproximate ? SAME_STREET_M : SAME_PLACE_M;
  return earlier.name === result.name && earlier.kind === result.kind && distanceM(earlier, result) < reachM;
}

export function rankResults(
  search: Search,
  matches: Match[],
  limit: number,
  { roadsNear, passingRoads }: { roadsNear: RoadsNear; passingRoads: PassingRoads },
): SearchResult[] {
  const best = matches.sort(byCost).slice(0, limit + 10);
  demoteNamesakes(search, best);
  const placed = best
    .filter(({ cost }) => cost <= best[0].cost + MAX_COST_GAP)
    .map((match) => placeHouse(search, match))
    .sort(byCost);
  leadWithNearStretch(search, placed, passingRoads);
  const results: SearchResult[] = [];
  for (const match of placed) {
    if (results.length >= limit) break;
    const result = describeMatch(search, match, results.length < SNAPPED_RESULTS ? roadsNear : undefined);
    const isRepeat = results.some((earlier) => repeats(result, earlier));
    // A mapped house number confirms a street whose name was written loosely.
    const isPartial = match.isPartial || (match.isLoose && !match.spot?.isExact);
    if (!isRepeat) results.push(isPartial ? { ...result, isPartialMatch: true } : result);
  }
  return results;
}
