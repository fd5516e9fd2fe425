import { readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { brotliDecompressSync } from "node:zlib";
import { describe, expect, it } from "vitest";
import { openMapEngine } from "@/lib/engine/map-engine";
import { finishWork } from "@/lib/map-package/work";
import { MAP_FONTS, TILE_FIELDS } from "@/lib/map-style/tile-schema";
import { readResource } from "@/platform/engine/worker/map-resources";
import { openPackageFile } from "./package-file";
import { temporaryFolder } from "./testing";
import { decodeTile, featuresAt } from "./testing/read-tiles";

// Phones hold packages like this one, so never build it again: add another for a new format.
describe("the sample town, as release 0.1.0 built it", () => {
  const file = join(temporaryFolder(), "town.mbtiles");
  const packed = readFileSync(new URL("testing/sample-town-0.1.0.mbtiles.br", import.meta.url));
  writeFileSync(file, brotliDecompressSync(packed));
  const database = openPackageFile(file);
  const engine = openMapEngine(database);
  const { center } = engine.info;
  const find = (text) => engine.search({ text, near: center })[0];

  it("has the tiles, glyphs and sprites that the style asks for", async () => {
    const layers = new Set();
    for (const { tile_data } of database.all("SELECT tile_data FROM tiles")) {
      for (const { layer } of decodeTile(tile_data)) layers.add(layer);
    }
    expect([...layers].sort()).toEqual(Object.keys(TILE_FIELDS).sort());
    const names = featuresAt(database, center, 14, "road_names").map(({ properties }) => properties.name);
    expect(names).toContain("Av. Brasil");
    const glyphs = Object.values(MAP_FONTS).map((font) => `glyphs/${font}/0-255.pbf`);
    for (const path of ["tiles.json", "tiles/0/0/0", "sprites/sprite@2x.png", ...glyphs]) {
      expect(await readResource(database, "map:", path), path).toBeDefined();
    }
  });

  it("finds places, kinds of place, house numbers and the nearest address", () => {
    expect(find("igreja matriz").name).toBe("Igreja Matriz");
    expect(find("farmácia").name).toBe("Farmácia Central");
    const house = find("av brasil 370");
    expect(house.name).toBe("Avenida Brasil, 370");
    expect(house.isApproximate).toBeFalsy();
    expect(engine.nearestAddress(house).name).toContain("Avenida Brasil");
  });

  it("routes, with street names", () => {
    const wording = { language: "pt-BR", units: "km", streetNamesOn: true };
    const request = { from: find("rodoviária"), to: find("posto da ponte"), departAtMs: 1.8e12, wording };
    const { route } = finishWork(engine.route(request));
    expect(route.maneuvers.map(({ streetName }) => streetName)).toContain("Avenida Brasil");
  });
});
