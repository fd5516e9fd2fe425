const plainLetters = new Map([
  ["ß", "ss"],
  ["°", "o"],
  ["–", "-"],
  ["—", "-"],
  ["’", "'"],
  ["´", "'"],
]);

/** Remembered by letter, since on a phone `normalize` is a call into the system. */
function plainLetter(letter: string): string {
  let plain = plainLetters.get(letter);
  if (plain === undefined) {
    plain = letter.normalize("NFKD").replace(/[\u0300-\u036f\u00ad\u200b]/g, "");
    plainLetters.set(letter, (plain = plain.toLowerCase()));
  }
  return plain;
}

/** Lower case, without accents. */
export function plainText(text: string): string {
  return text.toLowerCase().replace(/[\u0080-\uffff]/g, plainLetter);
}

const SAME_SOUNDS: Record<string, string> = { ph: "f", th: "t", y: "i", z: "s", w: "v", k: "c" };

/** One spelling for Luiz and Luis, Thereza and Teresa, Mello and Melo. The start of a word folds to the start of its fold. */
export function foldSpelling(word: string): string {
  return word.replace(/ph|th|\B[yzwk]/g, (letters) => SAME_SOUNDS[letters]).replace(/\B([a-z])\1+/g, "$1");
}
