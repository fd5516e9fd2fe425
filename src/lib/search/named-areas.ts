import type { LatLon } from "../geo/coordinates";
import type { Area, IndexReader } from "./index-reader";
import { type ParsedQuery, phraseSpans, type Span } from "./parse-query";
import { isNumeric, streetTypeOf } from "./words";

/** Words of the query that are, among other things, the name of a town or neighbourhood. */
export interface NamedArea extends Span {
  area: Area;
}

const SHORTEST_TOWN_PREFIX = 3;

export function isTown(area: Area): boolean {
  return area.id === area.townId;
}

export function findNamedAreas(reader: IndexReader, query: ParsedQuery, near: LatLon): NamedArea[] {
  const { words, state } = query;
  const named: NamedArea[] = [];
  // From the end, so that the town is known when its neighbourhood is looked up.
  for (const { start, end, key } of phraseSpans(words).reverse()) {
    const isWholeQuery = start === 0 && end === words.length;
    const isStreetName = start === 1 && streetTypeOf(words[0]) >= 0;
    if (isWholeQuery || isStreetName || (end - start === 1 && isNumeric(key))) continue;
    const townIds = named.map(({ area }) => area.townId);
    const areas = reader.areasNamed(key, townIds, near);
    const mayBeUnfinished =
      end === words.length && words[end - 1].prefix && key.length >= SHORTEST_TOWN_PREFIX;
    if (mayBeUnfinished && !areas.some(isTown)) areas.push(...reader.townsStartingWith(key));
    for (const area of areas) {
      const isInAnotherState = state && state.start >= end && area.state && area.state !== state.code;
      if (!isInAnotherState) named.push({ start, end, area });
    }
  }
  return named;
}
