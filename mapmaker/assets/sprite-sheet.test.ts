import { expect, it } from "vitest";
import { ALERT_ICONS, buildMapStyle } from "@/lib/map-style/map-style";
import { POI_GROUP_BY_KIND } from "@/lib/map-style/tile-schema";
import { mapIcons } from "./icons";
import { spriteFiles } from "./sprite-sheet";

it("has every icon that the style and the app name, inside sheets of both densities", async () => {
  const images = ["day", "night"]
    .flatMap((scheme) => buildMapStyle({ scheme, tiles: "", glyphsUrl: "", spriteUrl: "" }).layers)
    .flatMap(
      (layer) => JSON.stringify(layer.layout?.["icon-image"] ?? "").match(/(one-way|shield)-\w+/g) ?? [],
    );
  const wanted = new Set([...images, ...Object.keys(POI_GROUP_BY_KIND), ...Object.values(ALERT_ICONS)]);
  const files = new Map((await spriteFiles()).map(([path, data]) => [path, Buffer.from(data)]));
  for (const stem of ["sprites/sprite", "sprites/sprite@2x"]) {
    const index = JSON.parse(files.get(`${stem}.json`).toString());
    expect(new Set(Object.keys(index))).toEqual(wanted);
    const [sheetWidth, sheetHeight] = [16, 20].map((at) => files.get(`${stem}.png`).readUInt32BE(at));
    const outside = Object.values(index).filter(
      (i) => i.x + i.width > sheetWidth || i.y + i.height > sheetHeight,
    );
    expect(outside).toEqual([]);
  }
  expect(mapIcons().filter(({ svg }) => svg.includes("undefined"))).toEqual([]);
});
