import { readFileSync, writeFileSync } from "node:fs";
import { initWasm, Resvg } from "@resvg/resvg-wasm";
import { GOLD_STOPS, PALETTES } from "@/theme/palette";

const { background, selected } = PALETTES.dark;

/** Two turns, one after the other, on a canvas of 100 by 100. */
const mark = (paint: string): string => `
  <path d="M27 82V65a12 12 0 0 1 12-12h12a12 12 0 0 0 12-12v-5" fill="none" stroke="${paint}" stroke-width="13" stroke-linecap="round"/>
  <path d="M63 14l16 21H47z" fill="${paint}" stroke="${paint}" stroke-width="5" stroke-linejoin="round"/>`;

interface Design {
  markScale: number;
  paint?: string;
  /** Without it, there is no ground. */
  cornerRadius?: number;
}

function picture({ markScale, paint = "url(#gold)", cornerRadius }: Design): string {
  const stops = GOLD_STOPS.map((color, index) => `<stop offset="${index / 2}" stop-color="${color}"/>`);
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100">
    <linearGradient id="gold" gradientUnits="userSpaceOnUse" x1="25" y1="88" x2="70" y2="14">${stops.join("")}</linearGradient>
    <linearGradient id="ground" x2="0" y2="1"><stop stop-color="${selected}"/><stop offset="1" stop-color="${background}"/></linearGradient>
    ${cornerRadius === undefined ? "" : `<rect width="100" height="100" rx="${cornerRadius}" fill="url(#ground)"/>`}
    <g transform="translate(50 50) scale(${markScale}) translate(-51 -50)">${mark(paint)}</g>
  </svg>`;
}

function writePng(name: string, widthPx: number, svg: string): void {
  writeFileSync(
    `assets/${name}.png`,
    new Resvg(svg, { fitTo: { mode: "width", value: widthPx } }).render().asPng(),
  );
}

void initWasm(readFileSync("node_modules/@resvg/resvg-wasm/index_bg.wasm")).then(() => {
  writePng("icon", 1024, picture({ markScale: 0.84, cornerRadius: 0 }));
  // Android may crop all but the middle 61% of this one. It is also the splash image.
  writePng("adaptive-icon", 1024, picture({ markScale: 0.56 }));
  writePng("favicon", 96, picture({ markScale: 0.95, cornerRadius: 22 }));
  // Android shows this one whole, 24 dp high.
  writePng("notification-icon", 96, picture({ markScale: 1.18, paint: "white" }));
});
