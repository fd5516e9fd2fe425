import { clamp } from "../camera/pose";
import { shortStreetName } from "../map-style/short-street-name";

/** The mean width of a letter of Roboto Medium in street names, as a share of the font size, with some to spare. */
const LETTER_WIDTH = 0.52;

/**
 * Every text may grow by the same number of points, as at Android's 200%: small text doubles, and
 * text that is large already grows less. A short screen allows fewer points.
 */
export function mostTextScale(fontSize: number, screenHeight: number): number {
  return Math.min(2, 1 + clamp((screenHeight - 60) / 55, 5, 14) / fontSize);
}

function lineCount(text: string, fontSize: number, width: number): number {
  const lettersPerLine = width / (LETTER_WIDTH * fontSize);
  let [lines, letters] = [1, -1];
  for (const word of text.split(" ")) {
    letters += 1 + word.length;
    if (letters > lettersPerLine)
      [lines, letters] = [lines + Math.ceil(word.length / lettersPerLine), word.length];
  }
  return lines;
}

/** A street's name for a glance: shortened as on signs if it needs two lines, and smaller if it needs three. It is never cut. */
export function fitStreetName(
  name: string,
  width: number,
  sizes: { least: number; most: number },
): { text: string; fontSize: number } {
  const text = lineCount(name, sizes.most, width) > 1 ? shortStreetName(name) : name;
  let fontSize = sizes.most;
  while (fontSize > sizes.least && lineCount(text, fontSize, width) > 2)
    fontSize = Math.max(sizes.least, fontSize - 1);
  return { text, fontSize };
}
