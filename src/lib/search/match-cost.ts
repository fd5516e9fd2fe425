import { distanceM, type LatLon } from "../geo/coordinates";
import type { Search } from "./candidates";
import { Explanation, takeAreas, takeHouse, takeOwnStreet, type TypedHouse } from "./explanation";
import type { Area, Entry, PostcodeSpot } from "./index-reader";
import { matchName, type NameMatch, rememberedName, typedStreetType } from "./name-match";
import { isTown } from "./named-areas";
import { isNumeric } from "./words";

/** One reading of the query as one entry. */
export interface Match {
  entry: Entry;
  /** The lowest comes first. One unit weighs about as much as being seven times further away. */
  cost: number;
  house?: TypedHouse;
  /** The query names the entry's town, neighbourhood or CEP. */
  isLocated: boolean;
  isPartial: boolean;
  isLoose: boolean;
  /** Set when only the CEP points to the entry. */
  postcode?: PostcodeSpot;
}

const COST = {
  /** A word next to the name that is no part of it. */
  strayNameWord: 3,
  strayWord: 1.5,
  otherName: 0.8,
  idleWord: 0.7,
  byPostcodeOnly: 0.5,
  byStreetTypeOnly: 0.5,
  otherKind: 1,
  otherState: 2,
  otherPostcode: 2,
  perDoubledDistance: 0.35,
  placeOverStreet: 0.3,
  /** With no comma, "nova fortaleza" is a near Rua Nova Fortaleza sooner than Fortaleza's Rua Nova. */
  areaRunOn: 0.6,
};

function distanceCost(from: LatLon, to: LatLon): number {
  return COST.perDoubledDistance * Math.log2(1 + distanceM(from, to) / 1000);
}

function rankCost(
  search: Search,
  entry: Entry,
  own: Area | undefined,
  namedArea: Area | undefined,
  isInNamedState: boolean,
): number {
  const fromNear = distanceCost(entry, search.near) * (search.isNearKnown && !isInNamedState ? 1 : 0.2);
  const size = Math.log10(Math.max(1000, own?.population ?? 0)) - 3;
  if (entry.kind === "town") return fromNear / 2 - 0.2 - 0.45 * size;
  const isKindTyped = search.query.categories.some(
    ({ start, category }) => start === 0 && category === entry.kind,
  );
  const kindCost =
    entry.kind === "street" || entry.kind === "district" || isKindTyped ? 0 : COST.placeOverStreet;
  if (!namedArea) return kindCost + fromNear - (search.isNearKnown ? 0 : 0.1 * size);
  const fromArea = isTown(namedArea) || namedArea.id === own?.id ? 0 : 0.3 + distanceCost(entry, namedArea);
  return kindCost + fromArea + fromNear / 10;
}

function judge(search: Search, entry: Entry, name: NameMatch): Match {
  const { query, namedAreas, atPostcode } = search;
  const own = search.reader.area(entry.areaId);
  const words = new Explanation(query.words.length);
  words.take(name);
  for (const span of query.categories) if (span.category === entry.kind) words.take(span);
  const areaSpan = takeAreas(search, entry, own, words);
  const namedArea = areaSpan?.area;
  const { state } = query;
  const takesState = !!state && words.take(state);
  const namesState = takesState && !!own?.state;
  const isOtherState = namesState && own.state !== state.code;
  if (entry.street) takeOwnStreet(search, entry, words);
  const house = entry.kind === "street" ? takeHouse(search, name.end, words) : undefined;
  const hasPostcode = atPostcode.some(({ entryId }) => entryId === entry.id);

  let cost =
    name.cost +
    rankCost(search, entry, own, namedArea, namesState && !isOtherState) +
    (isOtherState ? COST.otherState : 0);
  if (areaSpan?.start === name.end && !query.words[name.end].startsClause) cost += COST.areaRunOn;
  // The "Sé" of "Praça da Sé" is not Sergipe.
  if (takesState && !namesState) cost += COST.strayWord;
  if (atPostcode.length > 0 && !hasPostcode) {
    cost += Math.min(COST.otherPostcode, 0.5 + distanceCost(entry, atPostcode[0]));
  }
  // "aeroporto pinto martins" is no Rua Pinto Martins, however near.
  const followsKind =
    !words.isExplained[0] && query.categories.some(({ start, end }) => start === 0 && end === name.start);
  if (followsKind && typedStreetType(query.words, name.start) < 0) cost += COST.otherKind;
  const isLeftOver = (i: number): boolean => !words.isExplained[i] && !query.words[i].isIdle;
  let hasStrayNameWord = false;
  let touchesName = true;
  query.words.forEach((word, i) => {
    if (i >= name.end && (word.startsClause || !isLeftOver(i))) touchesName = false;
    if (word.isIdle && !words.isExplained[i]) cost += COST.idleWord;
    if (!isLeftOver(i)) return;
    const isNameWord = touchesName && i >= name.end && !isNumeric(word.plain);
    hasStrayNameWord ||= isNameWord;
    cost += isNameWord ? COST.strayNameWord : COST.strayWord;
  });

  const isLocated = namedArea !== undefined || hasPostcode;
  const namesOtherTown = namedAreas.some(({ area, start }) => isTown(area) && isLeftOver(start));
  // With no town or CEP to confirm it, what is left over may be a town that this map lacks.
  const isUnconfirmed =
    !isLocated && !!own?.townId && query.words.some((_, i) => i >= name.end && isLeftOver(i));
  const isElsewhere = isOtherState || isUnconfirmed || (namesOtherTown && !hasPostcode && !namedArea);
  return {
    entry,
    cost,
    house,
    isLocated,
    isLoose: !!name.isLoose,
    isPartial: hasStrayNameWord || isElsewhere,
  };
}

function matchPostcode(search: Search, entry: Entry, postcode: PostcodeSpot): Match {
  const match = judge(search, entry, {
    start: 0,
    end: 0,
    cost: COST.byPostcodeOnly * (1 + 1 / postcode.uses),
  });
  return { ...match, postcode, isPartial: match.isPartial || postcode.cep !== search.query.cep };
}

/** The best reading of the query as this entry: by one of its names, by its kind, or by its CEP. */
export function matchEntry(search: Search, entry: Entry): Match | undefined {
  const { query, starts, atPostcode } = search;
  const readings: NameMatch[] = [];
  entry.names.forEach((name, i) => {
    for (const start of starts) {
      const match = matchName(query, start, rememberedName(name), entry.kind);
      if (match) readings.push({ ...match, cost: match.cost + (i > 0 ? COST.otherName : 0) });
    }
  });
  if (rememberedName(entry.names[0]).streetType === query.loneStreetType)
    readings.push({ start: 0, end: 1, cost: COST.byStreetTypeOnly });
  const kind = query.categories.find(({ start, category }) => start === 0 && category === entry.kind);
  // For "posto" the nearest one is wanted, whatever it is called.
  if (kind) readings.push({ start: 0, end: kind.end, cost: 0 });

  const postcode = atPostcode.find(({ entryId }) => entryId === entry.id);
  let best = postcode && matchPostcode(search, entry, postcode);
  for (const reading of readings) {
    const match = judge(search, entry, reading);
    if (!best || match.cost < best.cost) best = match;
  }
  return best;
}
