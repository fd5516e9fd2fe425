import { roboto } from "./fonts";

const MAX_LABEL_LENGTH = 60;
const PRINTABLE_LATIN_1 = /^[\x20-\x7e\xa1-\xac\xae-\xff]*$/;
/** For what the app writes on the map, and for Latin-1 letters whose capitals lie outside Latin-1. */
const ALWAYS_KEPT = "–—‘’“”•…−ŸΜ";

/** Keeps labels to what the font can draw, and remembers which characters need glyphs. */
export class LabelText {
  private readonly usedBeyondLatin1 = new Set(ALWAYS_KEPT);

  /** A character that Roboto lacks becomes its plain letter, or is dropped. Nothing if no text is left. */
  drawable(text: string | undefined): string | undefined {
    if (text === undefined) return undefined;
    const isPlain = PRINTABLE_LATIN_1.test(text);
    const label = (isPlain ? text : this.withKnownCharacters(text)).trim();
    return label.length > MAX_LABEL_LENGTH ? `${label.slice(0, MAX_LABEL_LENGTH - 1)}…` : label || undefined;
  }

  characters(): string[] {
    const latin1 = Array.from({ length: 256 }, (_, code) => String.fromCharCode(code));
    return [...latin1.filter((character) => PRINTABLE_LATIN_1.test(character)), ...this.usedBeyondLatin1];
  }

  private withKnownCharacters(text: string): string {
    const font = roboto("regular");
    const isKnown = (character: string) =>
      character.length === 1 && !/[\p{C}\p{M}]/u.test(character) && font.charToGlyphIndex(character) > 0;
    // The style writes some names in capitals.
    const isDrawable = (character: string) => [...(character + character.toUpperCase())].every(isKnown);
    const kept = [...text.normalize("NFC").replace(/\s/g, " ")]
      .flatMap((character) =>
        isDrawable(character) ? character : [...character.normalize("NFKD")].filter(isDrawable),
      )
      .join("")
      .replace(/ +/g, " ");
    for (const character of kept + kept.toUpperCase()) {
      if (!PRINTABLE_LATIN_1.test(character)) this.usedBeyondLatin1.add(character);
    }
    return kept;
  }
}
