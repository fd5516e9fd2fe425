import { cardinalWords, ordinalWords } from "../directions/speech/number-words";
import { plainText } from "./letters";

const ROMAN_UNITS = ["", "i", "ii", "iii", "iv", "v", "vi", "vii", "viii", "ix"];

function listNumberWords(): Map<string, number> {
  const values = new Map(Object.entries({ catorze: 14, cento: 100, hum: 1 }));
  for (let value = 1; value <= 900; value += value < 20 ? 1 : value < 100 ? 10 : 100) {
    values.set(plainText(cardinalWords(value)), value);
    if (value > 10) continue;
    values.set(plainText(ordinalWords(value)), value);
    values.set(plainText(ordinalWords(value, true)), value);
  }
  return values;
}

/** The single words that numbers below a thousand are made of. */
export const NUMBER_WORDS = listNumberWords();

/** Up to XXXIX. A lone I, V or X is a letter in "Rua X", and a number after a name, as in "Pio X". */
export function romanValue(word: string, followsName: boolean): number | undefined {
  if (word.length === 1 && !followsName) return undefined;
  const parts = /^(x{0,3})(ix|iv|v?i{0,3})$/.exec(word);
  return parts ? 10 * parts[1].length + ROMAN_UNITS.indexOf(parts[2]) : undefined;
}

/** Whether `next` goes on with the same number, as "cinco" does after "vinte". */
export function continuesNumber(value: number, next: number): boolean {
  return value % 100 === 0 ? next < 100 : value % 10 === 0 && value % 100 >= 20 && next < 10;
}

/** The numbers that a half-typed word may become: "quin" gives 5, 15 and 500. */
export function numbersStartingWith(letters: string): string[] {
  if (letters.length < 3) return [];
  return [...NUMBER_WORDS].filter(([word]) => word.startsWith(letters)).map(([, value]) => String(value));
}
