import type { Font } from "opentype.js";
import { PbfWriter } from "pbf";
import { MAP_FONTS } from "@/lib/map-style/tile-schema";
import { roboto, type FontWeight } from "./fonts";
import { GLYPH_SIZE, glyphBitmap } from "./glyph-bitmap";

const RANGE_SIZE = 256;
/** MapLibre measures glyphs from a line this far above the baseline; this value centres capitals on a road. */
const ASCENT = 25;
/** The style uses the bold font only on road shields. */
const SHIELD_CHARACTERS = [..." 0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZ"];

function writeGlyph(font: Font, character: string, stack: PbfWriter): void {
  const glyph = font.charToGlyph(character);
  const bitmap = glyphBitmap(glyph);
  const pbf = new PbfWriter();
  pbf.writeVarintField(1, character.charCodeAt(0));
  if (bitmap) pbf.writeBytesField(2, bitmap.distances);
  pbf.writeVarintField(3, bitmap?.width ?? 0);
  pbf.writeVarintField(4, bitmap?.height ?? 0);
  pbf.writeSVarintField(5, bitmap?.left ?? 0);
  pbf.writeSVarintField(6, (bitmap?.top ?? 0) - ASCENT);
  pbf.writeVarintField(7, Math.round(((glyph.advanceWidth ?? 0) * GLYPH_SIZE) / font.unitsPerEm));
  stack.writeBytesField(3, pbf.finish());
}

/** MapLibre's glyph files for these characters, in every font of the style, as [path, content]. */
export function* glyphFiles(labelCharacters: readonly string[]): Generator<[string, Uint8Array]> {
  const rangeStartOf = (character: string) => RANGE_SIZE * Math.floor(character.charCodeAt(0) / RANGE_SIZE);
  for (const [weight, fontName] of Object.entries(MAP_FONTS)) {
    const characters = fontName === MAP_FONTS.bold ? SHIELD_CHARACTERS : labelCharacters;
    for (const start of new Set(characters.map(rangeStartOf))) {
      const range = `${start}-${start + RANGE_SIZE - 1}`;
      const stack = new PbfWriter();
      stack.writeStringField(1, fontName);
      stack.writeStringField(2, range);
      for (const character of characters) {
        if (rangeStartOf(character) === start) writeGlyph(roboto(weight as FontWeight), character, stack);
      }
      const file = new PbfWriter();
      file.writeBytesField(1, stack.finish());
      yield [`glyphs/${fontName}/${range}.pbf`, file.finish()];
    }
  }
}
