import { readFileSync } from "node:fs";
import { createRequire } from "node:module";
import type * as OpenType from "opentype.js";
import type { MAP_FONTS } from "@/lib/map-style/tile-schema";

export type FontWeight = keyof typeof MAP_FONTS;

const FILE_STEMS: Record<FontWeight, string> = {
  regular: "400Regular",
  medium: "500Medium",
  bold: "700Bold",
};
const require = createRequire(import.meta.url);
const loaded = new Map<FontWeight, OpenType.Font>();

export function roboto(weight: FontWeight): OpenType.Font {
  if (!loaded.has(weight)) {
    const stem = FILE_STEMS[weight];
    const bytes = readFileSync(require.resolve(`@expo-google-fonts/roboto/${stem}/Roboto_${stem}.ttf`));
    // Node and bundlers disagree on this package's ES exports; its CommonJS build is the same for both.
    const { parse } = require("opentype.js") as typeof OpenType;
    loaded.set(weight, parse(Uint8Array.from(bytes).buffer));
  }
  return loaded.get(weight)!;
}
