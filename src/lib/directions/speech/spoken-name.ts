import { memoise } from "../memoise";
import type { Language } from "../route";
import { expandAbbreviations } from "./abbreviations";
import { letterNames, readsAsWord } from "./letters";
import { cardinalWords, ordinalWords } from "./number-words";
import { romanValue } from "./roman-numerals";

/** Kings and popes are counted in ordinals up to the tenth: "Pedro segundo", but "Pio doze". */
const KINGS =
  /^(pedro|jo[aã]o|paulo|pio|le[aã]o|bento|lu[ií][sz]|man[uo]el|afonso|henrique|carlos|felipe|jos[eé]|humberto|alberto|napole[aã]o|greg[oó]rio|clemente|urbano)$/i;
const QUEENS = /^(maria|isabel|eli[sz]abeth)$/i;
const TAKES_LETTERS = /^(rua|avenida|travessa|beco|acesso|alameda|via|blocos?|quadra|conjunto|lote)$/i;
const MONTHS =
  /^(janeiro|fevereiro|março|abril|maio|junho|julho|agosto|setembro|outubro|novembro|dezembro)$/i;

/**
 * Drops asides, second names and the sector before a Brasília block ("SHIS QI 11"),
 * but not which of several carriageways this is.
 */
function withoutAsides(name: string): string {
  return name
    .replace(/\((?:pista )?(expressa|central|local|lateral|marginal)\)/i, " - pista $1")
    .replace(/^S[A-Z]{2,4} (?=[A-Z]{2,5} \d)/, "")
    .replace(/\([^()]*\)/g, " ")
    .replace(/^(\S+ \S+ \S.*?) [-–·] (?! *pista |norte|sul|leste|oeste|bloco).*/i, "$1");
}

/** Leaves words, numbers and commas, each between spaces. */
function wordsOf(name: string): string[] {
  const cleaned = withoutAsides(name.normalize("NFC").replace(/[_\s]+/g, " ")).trim();
  return expandAbbreviations(cleaned)
    .replace(/(\d)\.(?=\d{3}\b)/g, "$1")
    .replace(/(\d)[.,](?=\d)/g, "$1 vírgula ")
    .replace(/(\d) ?[º°]|(\d)o(?= )/g, "$1$2º ")
    .replace(/(\d) ?ª/g, "$1ª ")
    .replace(/(^|\D)[ºª]+/g, "$1")
    .replace(/[+&]/g, " e ")
    .replace(/ [-–·] |[/;:,]/g, " , ")
    .replace(/(\d)-(?=\d)/g, "$1 , ")
    .replace(/-(?=\d|[A-Z]{1,3}(?: |$))|([\dA-Z])-/g, "$1 ")
    .replace(/\d+[ºª]?/g, " $& ")
    .replace(/[^\dA-Za-zÀ-ɏºª'’,. -]/g, " ")
    .split(" ")
    .filter((word) => /[\dA-Za-zÀ-ɏ,]/.test(word));
}

/** "Pedro II", "XV de Novembro", "1 de Maio", "Guará I"; nothing for other digits, or the letter in "Rua X". */
function countedWords(words: string[], index: number): string | undefined {
  const word = words[index];
  const previous = words[index - 1] ?? "";
  const isDigits = /^\d+$/.test(word);
  const value = isDigits ? Number(word) : romanValue(word);
  if (value === undefined) return undefined;
  if (/^de$/i.test(words[index + 1] ?? "") && MONTHS.test(words[index + 2] ?? "")) {
    return value === 1 ? ordinalWords(1) : cardinalWords(value);
  }
  if (isDigits) return undefined;
  const isQueen = QUEENS.test(previous);
  if (value <= 10 && (isQueen || KINGS.test(previous))) return ordinalWords(value, isQueen);
  const endsName = index === words.length - 1 && /^\D{3}/.test(previous) && !TAKES_LETTERS.test(previous);
  return word.length > 1 || endsName ? cardinalWords(value) : undefined;
}

/** Road numbers keep their leading zeros, "BR zero cinquenta", but "Rua 09" does not. */
function digitWords(digits: string): string {
  const zeroCount = digits.length > 2 ? digits.search(/[1-9]|.$/) : 0;
  return "zero ".repeat(zeroCount) + cardinalWords(Number(digits));
}

function spokenWord(words: string[], index: number, language: Language): string {
  const counted = countedWords(words, index);
  if (counted) return counted;
  const isEnglish = language === "en";
  const word = words[index].replace(/\./g, "");
  if (/^\d+[ºª]$/.test(word)) return ordinalWords(parseInt(word, 10), word.endsWith("ª"));
  if (/^\d+$/.test(word)) return isEnglish ? word : digitWords(word);
  const isCapitals = word === word.toUpperCase();
  const isCode = isCapitals ? !readsAsWord(word) : /^[^aeiouy]{1,3}$/i.test(word) && /^[a-z]+$/i.test(word);
  if (!isCode) return isCapitals ? word[0] + word.slice(1).toLowerCase() : word;
  if (isEnglish) return [...word.toUpperCase()].join(" ");
  // No word or unit is written this way, so it is safe as it stands.
  return word === "BR" ? word : letterNames(word);
}

function spell(name: string, language: Language): string {
  const words = wordsOf(name);
  return words
    .map((_, index) => spokenWord(words, index, language))
    .join(" ")
    .replace(/( ,)+/g, ",")
    .replace(/^,\s*|,$/g, "");
}

const SPELLERS: Record<Language, (name: string) => string> = {
  "pt-BR": memoise((name) => spell(name, "pt-BR")),
  en: memoise((name) => spell(name, "en")),
};

/** A name or road number with nothing left for the voice to guess. Names stay Portuguese in either language. */
export function spokenName(name: string, language: Language): string {
  return SPELLERS[language](name);
}
