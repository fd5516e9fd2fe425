import { spellingsOf } from "./index-format";
import type { ParsedQuery, QueryWord, Span } from "./parse-query";
import { TITLES } from "./vocabulary";
import { isNumeric, type NameWords, splitName, streetTypeOf, type Word } from "./words";

/** How a run of the query's words fits a name. Costs are on the scale of match-cost.ts. */
export interface NameMatch extends Span {
  cost: number;
}

const COST = {
  otherSpelling: 0.05,
  unfinishedWord: 0.6,
  /** "rua 20 1" is more likely house 1 than the start of a longer name. */
  unfinishedNumber: 1,
  wordOutOfOrder: 0.4,
  anyWordLeftOut: 0.9,
  wordLeftOut: 0.35,
  titleLeftOut: 0.3,
  typeLeftOut: 0.15,
  otherType: 1.5,
};

const MAX_REMEMBERED_NAMES = 5000;
const splitNames = new Map<string, NameWords>();

/** Each keystroke brings back mostly the same names. */
export function rememberedName(name: string): NameWords {
  let split = splitNames.get(name);
  if (!split) {
    if (splitNames.size >= MAX_REMEMBERED_NAMES) splitNames.clear();
    splitNames.set(name, (split = splitName(name)));
  }
  return split;
}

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

function leftOutCost(words: readonly Word[], isUsed: readonly boolean[]): number {
  let cost = 0;
  let lacksWord = false;
  words.forEach((word, i) => {
    if (isUsed[i]) return;
    const isTitle = TITLES.has(word.plain);
    cost += isTitle ? COST.titleLeftOut : COST.wordLeftOut;
    lacksWord ||= !isTitle;
  });
  return cost + (lacksWord ? COST.anyWordLeftOut : 0);
}

/** Takes the query's words from `start` for as long as they are words of the name, in any order. */
export function matchName(
  { words: typed }: ParsedQuery,
  start: number,
  name: NameWords,
): NameMatch | undefined {
  const streetType = name.words[0]?.key === typed[start].key ? -1 : typedStreetType(typed, start);
  const first = streetType < 0 ? start : start + 1;
  const isUsed = name.words.map(() => false);
  let cost = streetType === name.streetType ? 0 : streetType < 0 ? COST.typeLeftOut : COST.otherType;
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
  return end === first ? undefined : { start, end, cost: cost + leftOutCost(name.words, isUsed) };
}
