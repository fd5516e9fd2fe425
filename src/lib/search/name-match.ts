import { type EntryKind, spellingsOf } from "./index-format";
import { Memo } from "./memo";
import { categoryNamed, type ParsedQuery, type QueryWord, type Span } from "./parse-query";
import { STREET_TYPES, TITLES } from "./vocabulary";
import { isNumeric, type NameWords, splitName, streetTypeOf, type Word } from "./words";

/** How a run of the query's words fits a name. Costs are on the scale of match-cost.ts. */
export interface NameMatch extends Span {
  cost: number;
  /** Another street type was typed, or a word of the name, other than a title or its kind, was not. */
  isLoose?: boolean;
}

const COST = {
  otherSpelling: 0.12,
  unfinishedWord: 0.6,
  /** "rua 20 1" is more likely house 1 than the start of a longer name. */
  unfinishedNumber: 1,
  wordOutOfOrder: 0.4,
  anyWordLeftOut: 0.9,
  wordLeftOut: 0.35,
  titleLeftOut: 0.3,
  wordToCome: 0.05,
  typeLeftOut: 0.1,
  /** People drop "Rua" and "Avenida" more readily than "Travessa". */
  rareTypeLeftOut: 0.3,
  otherType: 1.5,
  /** "Rua Curitiba" is not the town. */
  typeForNoType: 3.5,
};

const splitNames = new Memo<NameWords>(5000);

/** Each keystroke brings back mostly the same names. */
export const rememberedName = (name: string): NameWords => splitNames.get(name, splitName);

/** Undefined when the typed word cannot be this one. */
export function wordCost(typed: QueryWord, word: Word): number | undefined {
  if (typed.key === word.key) return typed.plain === word.plain ? 0 : COST.otherSpelling;
  const { prefix } = typed;
  if (prefix === undefined) return undefined;
  const fits =
    typed.otherKeys.includes(word.key) || spellingsOf(word).some((text) => text.startsWith(prefix));
  if (!fits) return undefined;
  return isNumeric(prefix) ? COST.unfinishedNumber : COST.unfinishedWord;
}

/** The street type that the query has at `start`, unless nothing follows it. */
export function typedStreetType(words: readonly Word[], start: number): number {
  return start + 1 < words.length && !words[start + 1].startsClause ? streetTypeOf(words[start]) : -1;
}

function typeCost(typed: number, mapped: number, isStreet: boolean): number {
  if (typed === mapped) return 0;
  if (typed >= 0) return mapped >= 0 || isStreet ? COST.otherType : COST.typeForNoType;
  return mapped <= STREET_TYPES.indexOf("avenida") ? COST.typeLeftOut : COST.rareTypeLeftOut;
}

/** The words from `firstToCome` on are not left out: the user has not reached them yet. */
function leftOutCost(
  words: readonly Word[],
  isUsed: readonly boolean[],
  firstToCome: number,
  kind: EntryKind,
) {
  let cost = 0;
  let lacksWord = false;
  words.forEach((word, i) => {
    if (isUsed[i]) return;
    // People say "Iguatemi" for "Shopping Iguatemi".
    const isExcused = i >= firstToCome || TITLES.has(word.plain) || categoryNamed(word.key) === kind;
    cost += i >= firstToCome ? COST.wordToCome : isExcused ? COST.titleLeftOut : COST.wordLeftOut;
    lacksWord ||= !isExcused;
  });
  return { cost: cost + (lacksWord ? COST.anyWordLeftOut : 0), lacksWord };
}

/** Takes the query's words from `start` for as long as they are words of the name, in any order. */
export function matchName(
  { words: typed }: ParsedQuery,
  start: number,
  name: NameWords,
  kind: EntryKind = "street",
): NameMatch | undefined {
  const streetType = name.words[0]?.key === typed[start].key ? -1 : typedStreetType(typed, start);
  const first = streetType < 0 ? start : start + 1;
  const isUsed = name.words.map(() => false);
  let cost = typeCost(streetType, name.streetType, kind === "street");
  let lastUsed = -1;
  let end = first;
  for (; end < typed.length; end++) {
    let best = -1;
    let bestCost = Infinity;
    for (let i = 0; i < name.words.length; i++) {
      const crossesClause = end > first && typed[end].startsClause && !name.words[i].startsClause;
      const fit = isUsed[i] || crossesClause ? undefined : wordCost(typed[end], name.words[i]);
      const total = fit === undefined ? Infinity : fit + (i < lastUsed ? COST.wordOutOfOrder : 0);
      if (total < bestCost) [best, bestCost] = [i, total];
    }
    if (best < 0) break;
    isUsed[(lastUsed = best)] = true;
    cost += bestCost;
  }
  if (end === first) return undefined;
  const isMidWord = end === typed.length && typed[end - 1].key !== name.words[lastUsed].key;
  const leftOut = leftOutCost(name.words, isUsed, isMidWord ? lastUsed + 1 : Infinity, kind);
  const hasOtherType = streetType >= 0 && streetType !== name.streetType;
  return { start, end, cost: cost + leftOut.cost, isLoose: leftOut.lacksWord || hasOtherType };
}
