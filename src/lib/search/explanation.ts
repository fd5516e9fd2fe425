import { distanceM } from "../geo/coordinates";
import type { Search } from "./candidates";
import type { Area, Entry } from "./index-reader";
import { rememberedName, wordCost } from "./name-match";
import { isTown, type NamedArea } from "./named-areas";
import type { Span } from "./parse-query";
import { isNumeric, streetTypeOf } from "./words";

export interface TypedHouse {
  number: number;
  letter: string;
}

/** Neighbourhood borders are loose in people's minds, and a long street crosses several. */
const DISTRICT_REACH_M = 2000;

/** Tracks which words of the query an entry accounts for. */
export class Explanation {
  readonly isExplained: boolean[];

  constructor(wordCount: number) {
    this.isExplained = new Array<boolean>(wordCount).fill(false);
  }

  /** Fails when one of the words is taken already. */
  take({ start, end }: Span): boolean {
    for (let i = start; i < end; i++) if (this.isExplained[i]) return false;
    this.isExplained.fill(true, start, end);
    return true;
  }
}

/** Takes the town and neighbourhood that hold the entry, and returns the smaller of them. */
export function takeAreas(
  { namedAreas, query }: Search,
  entry: Entry,
  own: Area | undefined,
  words: Explanation,
): NamedArea | undefined {
  const holding = namedAreas.filter(({ area, start, end }) => {
    // A leading "aeroporto" is a kind of place, though a neighbourhood has that name.
    if (start === 0 && query.categories.some((span) => span.start === 0 && span.end === end)) return false;
    if (isTown(area)) return area.id === own?.townId;
    return area.id === own?.id || distanceM(area, entry) < DISTRICT_REACH_M;
  });
  const taken = holding
    .sort((a, b) => b.end - b.start - (a.end - a.start))
    .filter((span) => words.take(span));
  return taken.find(({ area }) => !isTown(area)) ?? taken[0];
}

export function takeOwnStreet({ query }: Search, entry: Entry, words: Explanation): void {
  const street = rememberedName(entry.street).words;
  query.words.forEach((typed, i) => {
    // A last "est" is the start of "Estação" sooner than "Estrada".
    const isStreetType = streetTypeOf(typed) >= 0 && i < query.words.length - 1;
    const fits = isStreetType || street.some((word) => wordCost(typed, word) !== undefined);
    if (fits) words.isExplained[i] = true;
  });
}

export function takeHouse({ query }: Search, from: number, words: Explanation): TypedHouse | undefined {
  const at = query.words.findIndex(
    ({ plain, isIdle }, i) => i >= from && !words.isExplained[i] && !isIdle && /^\d{1,5}$/.test(plain),
  );
  if (at < 0) return undefined;
  words.isExplained[at] = true;
  const next = query.words[at + 1];
  const hasLetter = next?.plain.length === 1 && !next.startsClause && !isNumeric(next.plain);
  if (hasLetter) words.isExplained[at + 1] = true;
  return { number: Number(query.words[at].key), letter: hasLetter ? next.plain.toUpperCase() : "" };
}
