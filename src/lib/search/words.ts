import { foldSpelling, plainText } from "./letters";
import { continuesNumber, NUMBER_WORDS, romanValue } from "./numerals";
import { ABBREVIATIONS, CONNECTIVES, STREET_TYPE_SPELLINGS, STREET_TYPES, TITLES } from "./vocabulary";

/** Names and queries are split by the same rules, so changing them changes the package format. */
export interface Word {
  /** As written, in lower case and without accents. */
  plain: string;
  /** What is compared: abbreviations spelled out, numbers in digits, like sounds folded. Only a-z and 0-9. */
  key: string;
  /** A comma, a spaced dash or a new line comes before it. */
  startsClause: boolean;
  /** Written with a full stop, so it may be cut short. */
  isShortened: boolean;
}

/** A name without its street type. */
export interface NameWords {
  /** An index into STREET_TYPES, or -1. */
  streetType: number;
  words: Word[];
}

const PIECE = /(\d+|[a-z]+)(\.?)|[,;:|()\n]|\s[-/]|-\s/g;

function splitPieces(text: string): Word[] {
  const tidy = plainText(text)
    .replace(/\bd['`]\s?/g, "")
    .replace(/['`]/g, "")
    .replace(/(\d)o\b|^(\d+)a\b/g, "$1$2")
    .replace(/\b(\d{1,2})\.(\d{3})\b/g, "$1$2")
    .replace(/\bn\.? ?(?:s|sra)\b\.?(?= +[a-z])/g, "nossa senhora");
  const words: Word[] = [];
  let startsClause = false;
  for (let piece = PIECE.exec(tidy); piece; piece = PIECE.exec(tidy)) {
    const plain = piece[1];
    if (plain) words.push({ plain, key: plain, startsClause, isShortened: piece[2] !== "" });
    startsClause = !plain;
  }
  return words;
}

export function streetTypeOf(word: Word): number {
  const full = STREET_TYPE_SPELLINGS.get(word.plain);
  return full === undefined ? -1 : STREET_TYPES.indexOf(full);
}

export function isNumeric(text: string): boolean {
  return text.charCodeAt(0) <= 57;
}

function keyOf(plain: string, followsName: boolean): string {
  if (isNumeric(plain)) return plain.replace(/^0+\B/, "");
  const value = NUMBER_WORDS.get(plain) ?? romanValue(plain, followsName);
  if (value !== undefined) return String(value);
  return foldSpelling(TITLES.get(plain) ?? ABBREVIATIONS.get(plain) ?? plain);
}

/** Splits a name or a query, leaving out the words that only join others. */
export function splitWords(text: string): Word[] {
  const pieces = splitPieces(text.replace(/(\d)\.?[ºª°]/g, "$1 "));
  const words: Word[] = [];
  pieces.forEach((word, i) => {
    const previous: Word | undefined = word.startsClause ? undefined : words[words.length - 1];
    const next: Word | undefined = pieces[i + 1];
    const followsName = previous !== undefined && streetTypeOf(previous) < 0;
    const goesOn = next !== undefined && !next.startsClause && !isNumeric(next.plain);
    // A last "do" may be the start of "Doutor", and the "E" of "Rua E" is a name.
    if (CONNECTIVES.has(word.plain) ? goesOn || followsName : word.plain === "e" && goesOn && followsName) {
      if (next) next.startsClause ||= word.startsClause;
      return;
    }
    const value = NUMBER_WORDS.get(word.plain);
    if (
      value &&
      previous &&
      NUMBER_WORDS.has(previous.plain) &&
      continuesNumber(Number(previous.key), value)
    ) {
      previous.key = String(Number(previous.key) + value);
      return;
    }
    word.key = keyOf(word.plain, followsName);
    words.push(word);
  });
  return words;
}

export function splitName(name: string): NameWords {
  const words = splitWords(name);
  const streetType = words.length > 1 ? streetTypeOf(words[0]) : -1;
  return { streetType, words: streetType < 0 ? words : words.slice(1) };
}

export function joinKeys(words: readonly Word[]): string {
  return words.map((word) => word.key).join(" ");
}

/** Equal for two spellings of one name. */
export function nameKey(name: string): string {
  return joinKeys(splitWords(name));
}
