import { distanceM, type LatLon } from "../geo/coordinates";
import { kindTerm, streetTypeTerm, wordCountTerm } from "./index-format";
import type { Entry, IndexReader, PostcodeSpot } from "./index-reader";
import { rememberedName, typedStreetType } from "./name-match";
import { isTown, type NamedArea } from "./named-areas";
import type { ParsedQuery, QueryWord } from "./parse-query";
import { isNumeric, joinKeys, type NameWords } from "./words";

/** A query, with all that is known before any entry is judged. */
export interface Search {
  reader: IndexReader;
  query: ParsedQuery;
  near: LatLon;
  /** False when `near` is only the middle of the map. */
  isNearKnown: boolean;
  namedAreas: NamedArea[];
  /** Where the query's CEP is. */
  atPostcode: PostcodeSpot[];
  /** The words at which a name may begin. */
  starts: number[];
}

const MAX_NAME_WORDS = 8;
const MAX_STARTS = 3;
const MAX_ANCHORS = 3;
const SAME_ANCHOR_M = 2000;

/** The first word, and those after a leading town, kind of place or name: "Casa da Ana, Rua Sete, 10". */
export function nameStarts({ words, categories }: ParsedQuery, namedAreas: readonly NamedArea[]): number[] {
  const leading = [...categories, ...namedAreas.filter(({ area }) => isTown(area))];
  const atTypes = words
    .map((_, i) => i)
    .filter((i) => words[i].plain.length > 1 && typedStreetType(words, i) >= 0);
  const afterLeading = leading.filter(({ start }) => start === 0).map(({ end }) => end);
  const starts = [...new Set([0, ...atTypes, ...afterLeading])];
  return starts.filter((start) => start < words.length && !words[start].isIdle).slice(0, MAX_STARTS);
}

function wordTerms(reader: IndexReader, { key, prefix, otherKeys }: QueryWord): string {
  if (prefix === undefined) return key;
  const wholeKeys = key.startsWith(prefix) ? otherKeys : [key, ...otherKeys];
  return `(${[reader.startingWith(prefix), ...wholeKeys].join(" OR ")})`;
}

/** Where to look for a name that takes the words from `start` to `end`: in the places that the other words name. */
function anchorsFor({ namedAreas, atPostcode, near }: Search, start: number, end: number): LatLon[] {
  const named = namedAreas.filter((span) => span.start >= end || span.end <= start);
  const longestFirst = named.sort((a, b) => b.end - b.start - (a.end - a.start)).map(({ area }) => area);
  const towns = longestFirst.filter(isTown);
  const districts = longestFirst.filter((area) => !isTown(area));
  const inNamedTown = districts.find((area) => towns.some((town) => town.id === area.townId));
  const anchors: LatLon[] = [];
  for (const point of [atPostcode[0], inNamedTown, ...towns, districts[0]]) {
    if (point && anchors.every((other) => distanceM(other, point) > SAME_ANCHOR_M)) anchors.push(point);
  }
  return [...anchors.slice(0, MAX_ANCHORS), near];
}

/** Whether the word at `end` looks like the start of something other than the name. */
function mayEndName({ query, namedAreas }: Search, end: number): boolean {
  const word: QueryWord | undefined = query.words[end];
  if (!word || word.startsClause || word.isIdle || isNumeric(word.plain)) return true;
  return [...namedAreas, ...query.categories, query.state].some((span) => span?.start === end);
}

function entriesNamed(search: Search, start: number, first: number, end: number): Entry[] {
  const { reader, query } = search;
  const words = query.words.slice(first, end);
  const loose = words.map((word) => wordTerms(reader, word)).join(" AND ");
  const whole = `${words.map((word) => word.key).join(" AND ")} AND ${wordCountTerm(words.length)}`;
  const category = query.categories.find((span) => span.end === start || span.start === end)?.category;
  const key = joinKeys(words);
  const streetType = typedStreetType(query.words, start);
  const narrowing = streetType >= 0 ? streetTypeTerm(streetType) : category && kindTerm(category);
  const count = end === query.words.length ? 25 : 10;
  const found: Entry[] = [];
  for (const anchor of anchorsFor(search, start, end)) {
    const nearest = reader.nearest(loose, anchor, count, 5);
    found.push(...nearest);
    if (nearest.length === 0) break;
    // Near names that merely hold these words must not crowd out the very name, or the type asked for.
    const names = nearest.map((entry) => rememberedName(entry.names[0]));
    const isTyped = (name: NameWords): boolean => streetType < 0 || name.streetType === streetType;
    if (names.some((name) => isTyped(name) && joinKeys(name.words) === key) && !category) continue;
    found.push(...reader.nearest(whole, anchor, 8, 2));
    if (narrowing) found.push(...reader.nearest(`${loose} AND ${narrowing}`, anchor, count, 3));
  }
  return found;
}

function entriesFrom(search: Search, start: number): Entry[] {
  const { words } = search.query;
  const first = typedStreetType(words, start) < 0 ? start : start + 1;
  const clauseEnd = words.findIndex((word, i) => i > first && word.startsClause);
  const found: Entry[] = [];
  for (
    let end = Math.min(clauseEnd < 0 ? words.length : clauseEnd, first + MAX_NAME_WORDS);
    end > first;
    end--
  ) {
    if (found.length === 0 || mayEndName(search, end)) found.push(...entriesNamed(search, start, first, end));
  }
  return found;
}

/** The entries that the query may mean, each once, for match-cost.ts to put in order. */
export function findCandidates(search: Search): Entry[] {
  const { reader, query, near } = search;
  const found = search.starts.flatMap((start) => entriesFrom(search, start));
  found.push(
    ...reader.withIds(
      search.atPostcode.map(({ entryId }) => entryId),
      near,
    ),
  );
  if (query.loneStreetType !== undefined)
    found.push(...reader.nearest(streetTypeTerm(query.loneStreetType), near, 20, 5));
  const townWords = query.words.slice(0, query.state?.start);
  if (townWords.length > 0) found.push(...reader.townEntries(joinKeys(townWords), near));
  for (const { start, end, category } of query.categories) {
    if (start > 0) continue;
    for (const anchor of anchorsFor(search, start, end)) {
      found.push(...reader.nearest(kindTerm(category), anchor, 20, 5));
    }
  }
  return [...new Map(found.map((entry) => [entry.id, entry])).values()];
}
