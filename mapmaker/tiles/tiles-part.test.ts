import { join } from "node:path";
import { PbfReader } from "pbf";
import { beforeAll, describe, expect, it } from "vitest";
import { readPackageInfo } from "@/lib/map-package/package-info";
import { MAP_FONTS, TILE_FIELDS } from "@/lib/map-style/tile-schema";
import { compileMap } from "../compile-map";
import { TownPlan } from "../sample-town/town-plan";
import { openPackageFile } from "../package-file";
import { compileAsciiMap, compiledExtract, describeWithShared, temporaryFolder } from "../testing";
import { areasOver, decodeTile, featuresAt } from "../testing/read-tiles";
import { MAX_TILE_BYTES } from "./tiles-part";

function glyphCodes(database, font) {
  const codes = new Set();
  const within = (wanted, read) => (field, _, pbf) => field === wanted && read(pbf);
  const glyph = within(1, (pbf) => codes.add(pbf.readVarint()));
  const stack = within(3, (pbf) => pbf.readMessage(glyph, null));
  for (const { data } of database.all("SELECT data FROM assets WHERE path LIKE ?", [`glyphs/${font}/%`])) {
    new PbfReader(data).readFields(
      within(1, (pbf) => pbf.readMessage(stack, null)),
      null,
    );
  }
  return codes;
}

function expectTilesDrawable(database) {
  const letters = new Set();
  const shieldLetters = new Set();
  const fields = new Set();
  for (const { tile_data } of database.all("SELECT DISTINCT tile_data FROM tiles")) {
    expect(tile_data.length).toBeLessThan(MAX_TILE_BYTES);
    for (const { layer, feature } of decodeTile(tile_data)) {
      const name = feature.properties.name ?? "";
      for (const letter of name + name.toUpperCase()) letters.add(letter);
      const { network = "", number = "" } = feature.properties;
      for (const letter of network + number) shieldLetters.add(letter);
      for (const key in feature.properties) fields.add(`${layer}.${key}`);
    }
  }
  expect([...fields].filter((field) => !TILE_FIELDS[field.split(".")[0]][field.split(".")[1]])).toEqual([]);
  for (const font of Object.values(MAP_FONTS)) {
    const codes = glyphCodes(database, font);
    const needed = font === MAP_FONTS.bold ? shieldLetters : letters;
    expect([...needed].filter((letter) => !codes.has(letter.codePointAt(0)))).toEqual([]);
  }
}

describe("a drawn map", () => {
  const avenue = { highway: "trunk", name: "Avenida Doutor João", ref: "BR-116;PR-410" };
  let database, at, skipped;
  const propertiesOf = (layer, zoom = 14) =>
    featuresAt(database, at("a"), zoom, layer).map((f) => ({ ...f.properties }));

  beforeAll(async () => {
    ({ database, at, skipped } = await compileAsciiMap({
      only: ["tiles"],
      gridM: 20,
      origin: { lat: -25.425, lon: -49.28 },
      map: `
        a----b----c----d    o----p

        e---------f   q--r   u
        |  i--j 2 |   |  |
        |  |1 |   |   t--s   v
        |  l--k   |
        h---------g`,
      ways: {
        ab: avenue,
        cb: { ...avenue, bridge: "yes" },
        cd: avenue,
        op: { highway: "residential", oneway: "-1", surface: "dirt" },
        efg: {},
        ehg: {},
        ijkli: {},
        qrstq: { building: "yes", "building:levels": "10", amenity: "pharmacy", name: "Farmácia" },
      },
      nodes: {
        u: { amenity: "fuel", name: "Posto 東京 🚗 Sa\u0303o Łukasz ２" },
        v: { "addr:housenumber": "12" },
      },
      relations: [
        {
          tags: { type: "multipolygon", natural: "water" },
          members: [
            ["ijkli", "inner"],
            ["efg", "outer"],
            ["ehg", "outer"],
          ],
        },
        {
          tags: { type: "multipolygon", natural: "wood" },
          members: [
            ["efg", "outer"],
            ["missing", "outer"],
          ],
        },
      ],
    }));
  });

  it("marks bridges, shields and dirt roads", () => {
    expect(propertiesOf("roads")).toEqual([
      { kind: "street", unpaved: 1, oneway: 1 },
      { kind: "trunk", network: "BR", number: "116" },
      { kind: "trunk", network: "BR", number: "116", level: 1 },
    ]);
  });

  it("draws a one-way road in the direction of its traffic", () => {
    const [from, to] = featuresAt(database, at("a"), 14, "roads")[0].geometry.coordinates;
    expect(from[0]).toBeCloseTo(at("p").lon, 4);
    expect(to[0]).toBeCloseTo(at("o").lon, 4);
  });

  it("merges a road's ways into one line for its name, and at low zooms", () => {
    for (const [zoom, layer] of [
      [14, "road_names"],
      [10, "roads"],
    ]) {
      const geometries = featuresAt(database, at("a"), zoom, layer).map(({ geometry }) => geometry);
      expect(geometries).toEqual([
        { type: "LineString", coordinates: [expect.anything(), expect.anything()] },
      ]);
    }
    expect(propertiesOf("road_names")[0].name).toBe("Av. Dr. João");
  });

  it("assembles a lake around its island, and counts a wood that does not close", () => {
    expect(areasOver(database, at("2"), 14, "water")).toHaveLength(1);
    expect(areasOver(database, at("1"), 14, "water")).toEqual([]);
    expect(skipped).toEqual({ "multipolygon that does not close": 1 });
  });

  it("has buildings with heights, places and house numbers", () => {
    expect(propertiesOf("buildings")).toEqual([{ height: 30 }]);
    expect(propertiesOf("pois").map(({ kind }) => kind)).toEqual(["pharmacy", "fuel"]);
    expect(propertiesOf("addresses")).toEqual([{ name: "12" }]);
  });

  it("keeps labels to characters that have glyphs", () => {
    expect(propertiesOf("pois")[1].name).toBe("Posto São Łukasz 2");
    expectTilesDrawable(database);
  });

  it("shows land, sea and names when zoomed out", () => {
    const kindsOver = (point, zoom) => areasOver(database, point, zoom, "backdrop").map(({ kind }) => kind);
    for (const zoom of [0, 3, 6, 8]) {
      expect(kindsOver(at("a"), zoom)).toEqual(["sea", "land"]);
      expect(kindsOver({ lat: -26, lon: -47.9 }, zoom)).toEqual(["sea"]);
    }
    expect(propertiesOf("places", 3).map(({ name }) => name)).toEqual(
      expect.arrayContaining(["Paraná", "Drawing"]),
    );
  });
});

it("thins a tile that would be too large, keeping its roads and large buildings", async () => {
  const origin = { lat: -25.44, lon: -49.284 };
  const plan = new TownPlan(origin);
  plan.line(
    [
      [0, 0],
      [100, 0],
    ],
    { highway: "residential" },
  );
  plan.rectangle([0, 10], [40, 50], { building: "yes", height: "333" });
  let seed = 1;
  const random = () => (seed = (seed * 48_271) % 2_147_483_647) / 2_147_483_647;
  for (let i = 0; i < 50_000; i++) {
    const [east, north] = [1900 * random(), 1900 * random()];
    plan.rectangle([east, north], [east + 2 + 9 * random(), north + 2 + 9 * random()], { building: "yes" });
  }
  const [source, outFile] = ["dense.osm.pbf", "dense.mbtiles"].map((name) => join(temporaryFolder(), name));
  plan.save(source);
  await compileMap({ sources: [source], outFile, only: ["tiles"] });
  const database = openPackageFile(outFile);
  const [{ largest }] = database.all("SELECT max(length(tile_data)) AS largest FROM tiles");
  expect(largest).toBeLessThan(MAX_TILE_BYTES);
  expect(largest).toBeGreaterThan(MAX_TILE_BYTES / 2);
  expect(featuresAt(database, origin, 14, "roads")).toHaveLength(1);
  expect(featuresAt(database, origin, 14, "buildings").map((f) => f.properties.height)).toContain(333);
});

describeWithShared("real extracts", () => {
  it.each([
    ["curitiba-centro", "Curitiba"],
    ["santa-maria", "Santa Maria"],
    ["fortaleza", "Fortaleza"],
  ])("%s is named, and drawn at every zoom", async (name, areaName) => {
    const { database } = await compiledExtract(name);
    const info = readPackageInfo(database);
    expect(info.areaName).toBe(areaName);
    for (let zoom = 0; zoom <= 14; zoom++) {
      expect(featuresAt(database, info.center, zoom, zoom < 7 ? "backdrop" : "roads")).not.toEqual([]);
    }
    expectTilesDrawable(database);
  });

  it("puts the sea north of Fortaleza, and none in the city", async () => {
    const { database } = await compiledExtract("fortaleza");
    for (const zoom of [10, 14]) {
      expect(areasOver(database, { lat: -3.7, lon: -38.52 }, zoom, "water")).toHaveLength(1);
      expect(areasOver(database, { lat: -3.735, lon: -38.52 }, zoom, "water")).toEqual([]);
    }
  });
});
