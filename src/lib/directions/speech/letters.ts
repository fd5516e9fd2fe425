/** Accents that the dictionary lacks keep a voice from reading "ele" and "esse" as the pronouns. */
const LETTER_NAMES = `á bê cê dê é éfe gê agá i jota cá éle ême êne ó pê quê érre ésse tê u vê dáblio xis
  ípsilon zê`.split(/\s+/);

const TWO_LETTER_WORDS = /^(D[AEO]|N[AO]|[UE]M|AO)$/;
const SYLLABLE_START = /^([BCDFGPTV][RL]|[CLN]H|[^AEIOUY])?[AEIOUY]/;
const SYLLABLE_END = /[AEIOUY][LMNRSZX]?$/;
const CONSONANT_RUN = /[^AEIOUY]{4}|[BCDFGJKPQTV][BCDFGJKMPQV]|Q[^U]/;

/** Whether capitals spell a word, as in "RUA" and "DETRAN", or are read one by one, as in "ERS" and "SHIS". */
export function readsAsWord(capitals: string): boolean {
  if (/[^A-Z]/.test(capitals)) return true;
  if (capitals.length <= 2) return TWO_LETTER_WORDS.test(capitals);
  if (capitals.length > 6) return /[AEIOU]/.test(capitals);
  return SYLLABLE_START.test(capitals) && SYLLABLE_END.test(capitals) && !CONSONANT_RUN.test(capitals);
}

/** "SP" is "ésse pê". Left as letters, state codes get read as words or units: "se", "miligramas". */
export function letterNames(letters: string): string {
  return [...letters.toUpperCase()].map((letter) => LETTER_NAMES[letter.charCodeAt(0) - 65]).join(" ");
}
