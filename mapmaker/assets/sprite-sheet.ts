import { readFileSync } from "node:fs";
import { createRequire } from "node:module";
import { initWasm, Resvg } from "@resvg/resvg-wasm";
import { mapIcons } from "./icons";

const CELL_POINTS = 32;
const COLUMNS = 8;

let rendererReady: Promise<void> | undefined;

/** MapLibre's sprite sheets and their indexes, as [path, content]. */
export async function spriteFiles(): Promise<[string, Uint8Array][]> {
  const wasmPath = createRequire(import.meta.url).resolve("@resvg/resvg-wasm/index_bg.wasm");
  await (rendererReady ??= initWasm(readFileSync(wasmPath)));
  const placed = mapIcons().map((icon, i) => ({
    ...icon,
    x: CELL_POINTS * (i % COLUMNS),
    y: CELL_POINTS * Math.floor(i / COLUMNS),
  }));
  const sheet = `<svg xmlns="http://www.w3.org/2000/svg" width="${CELL_POINTS * COLUMNS}" height="${placed.at(-1)!.y + CELL_POINTS}">
    ${placed.map(({ x, y, svg }) => `<g transform="translate(${x} ${y})">${svg}</g>`).join("")}</svg>`;

  return [1, 2].flatMap((pixelRatio): [string, Uint8Array][] => {
    const stem = `sprites/sprite${pixelRatio === 1 ? "" : "@2x"}`;
    const index = placed.map(({ name, ...icon }) => {
      const [x, y, width, height] = [icon.x, icon.y, icon.width, icon.height].map(
        (points) => points * pixelRatio,
      );
      return [name, { x, y, width, height, pixelRatio }];
    });
    return [
      [`${stem}.png`, new Resvg(sheet, { fitTo: { mode: "zoom", value: pixelRatio } }).render().asPng()],
      [`${stem}.json`, Buffer.from(JSON.stringify(Object.fromEntries(index)))],
    ];
  });
}
