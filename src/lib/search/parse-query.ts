import { CATEGORIES, type Category, CATEGORY_TERMS } from "./categories";
import { foldSpelling } from "./letters";
import { numbersStartingWith } from "./numerals";
import { ABBREVIATIONS, IDLE_WORDS, STATES, UNIT_WORDS } from "./vocabulary";
import { isNumeric, joinKeys, nameKey, splitWords, streetTypeOf, type Word } from "./words";

export interface QueryWord extends Word {
  /** Set when the word may be unfinished: what a word of the map has to start with. */
  prefix?: string;
  /** Other keys that it may stand for. */
  otherKeys: string[];
  /** It may be left over at no cost: "nº", "apto 12", "Brasil". */
  isIdle: boolean;
}

/** The words from `start` up to, but without, `end`. */
export interface Span {
  start: number;
  end: number;
}

export interface ParsedQuery {
  words: QueryWord[];
  cep?: number;
  categories: (Span & { category: Category })[];
  state?: Span & { code: string };
  /** Set when the query is only "rua" or "av": the nearest streets of that type will do. */
  loneStreetType?: number;
}

/** Longer than any address; the rest of a pasted page is not read. */
export const MAX_QUERY_LENGTH = 300;
const MAX_WORDS = 24;
const MAX_PHRASE_WORDS = 5;
const CEP = /\b(?:cep\W*)?(\d{2})\.?(\d{3})[-–. ]?(\d{3})\b/i;

let phrases: { categories: Map<string, Category>; states: Map<string, string> } | undefined;

function knownPhrases(): NonNullable<typeof phrases> {
  return (phrases ??= {
    categories: new Map(
      CATEGORIES.flatMap((category) =>
        CATEGORY_TERMS[category].phrases.split(",").map((phrase) => [nameKey(phrase), category] as const),
      ),
    ),
    states: new Map(
      STATES.flatMap(({ code, name }) => [[nameKey(code), code] as const, [nameKey(name), code]]),
    ),
  });
}

/** The kind of place that a word or phrase, or its plural, stands for. */
export function categoryNamed(key: string): Category | undefined {
  const { categories } = knownPhrases();
  return categories.get(key) ?? (key.endsWith("s") ? categories.get(key.slice(0, -1)) : undefined);
}

/** Every run of up to five words inside one clause, the longest first at each start. */
export function phraseSpans(words: readonly Word[]): (Span & { key: string })[] {
  const spans: (Span & { key: string })[] = [];
  for (let start = 0; start < words.length; start++) {
    let end = start + 1;
    while (end < words.length && end - start < MAX_PHRASE_WORDS && !words[end].startsClause) end++;
    for (; end > start; end--) spans.push({ start, end, key: joinKeys(words.slice(start, end)) });
  }
  return spans;
}

function isUnitWord(word: Word | undefined): boolean {
  return word !== undefined && UNIT_WORDS.has(ABBREVIATIONS.get(word.plain) ?? word.plain);
}

function isIdleAt(words: readonly Word[], i: number): boolean {
  const { plain, startsClause } = words[i];
  if (i === 0) return false;
  if (IDLE_WORDS.has(plain) || isUnitWord(words[i]) || words[i + 1]?.plain === "andar") return true;
  if (startsClause) return false;
  const isLetter = plain.length === 1 && !isNumeric(plain);
  if (isUnitWord(words[i - 1])) return isLetter || isNumeric(plain);
  return isLetter && isNumeric(words[i - 1].plain);
}

/** "362 Rua XV de Novembro", as English speakers and their contact cards write it. */
function moveLeadingNumber(words: Word[]): void {
  if (words.length < 3 || !/^\d{2,}$/.test(words[0].plain) || streetTypeOf(words[1]) < 0) return;
  const [number] = words.splice(0, 1);
  const clauseEnd = words.findIndex((word, i) => i > 0 && word.startsClause);
  words.splice(clauseEnd < 0 ? words.length : clauseEnd, 0, { ...number, startsClause: true });
}

export function parseQuery(text: string): ParsedQuery {
  const cep = CEP.exec(text);
  const plainWords = splitWords(text.replace(CEP, ",")).slice(0, MAX_WORDS);
  moveLeadingNumber(plainWords);
  const isFinished = cep !== null || /[,;]\s*$/.test(text);

  const words = plainWords.map((word, i): QueryWord => {
    const isLast = i === plainWords.length - 1 && !isFinished;
    const isDigits = isNumeric(word.plain);
    const isInitial = !isDigits && (word.isShortened || (word.plain === "s" && i < plainWords.length - 1));
    const prefix = isLast || isInitial ? (isDigits ? word.key : foldSpelling(word.plain)) : undefined;
    const otherKeys = isLast && !isDigits ? numbersStartingWith(word.plain) : [];
    return { ...word, prefix, otherKeys, isIdle: isIdleAt(plainWords, i) };
  });

  const { states } = knownPhrases();
  const query: ParsedQuery = { words, categories: [], cep: cep ? Number(cep.slice(1).join("")) : undefined };
  if (words.length === 1 && streetTypeOf(words[0]) >= 0) query.loneStreetType = streetTypeOf(words[0]);
  for (const { start, end, key } of phraseSpans(words)) {
    const category = categoryNamed(key);
    if (category) query.categories.push({ start, end, category });
    const code = start > 0 && words.slice(end).every((word) => word.isIdle) ? states.get(key) : undefined;
    if (code) query.state ??= { start, end, code };
  }
  return query;
}
