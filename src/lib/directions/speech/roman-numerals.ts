const NUMERAL = /^(?=[IVX]|LX)(XL|L?X{0,3})(IX|IV|V?I{0,3})$/;
const DIGITS: Record<string, number> = { I: 1, V: 5, X: 10, L: 50 };

/** Up to 89. Larger ones are more often initials or words: "DI", "MIX". */
export function romanValue(word: string): number | undefined {
  if (!NUMERAL.test(word)) return undefined;
  const values = [...word].map((letter) => DIGITS[letter]);
  return values.reduce((sum, value, i) => sum + (value < values[i + 1] ? -value : value), 0);
}
