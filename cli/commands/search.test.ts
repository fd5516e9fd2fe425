import { readFileSync } from "node:fs";
import Database from "better-sqlite3";
import { beforeAll, expect, it } from "vitest";
import { compileAsciiMap } from "../../mapmaker/testing";
import { expectOneLineFailure, fileOf, runCommand } from "../testing/run-command";

let town;
beforeAll(async () => {
  const pharmacy = { amenity: "pharmacy", name: "Farmácia São José" };
  town = await compileAsciiMap({
    gridM: 200,
    map: `
      a--------b
      p        q`,
    ways: { ab: { highway: "residential", name: "Rua Conceição" } },
    nodes: { p: pharmacy, q: pharmacy },
  });
});

const search = (...args) => runCommand(["search", "--map", town.file, ...args]);

it("prints a name over its position, for words typed without accents", async () => {
  expect((await search("rua", "conceicao")).stdout).toMatch(
    /^Rua Conceição\n {2}.*-25\.43\d+, -49\.26\d+\n$/,
  );
});

it("prints JSON, nearest first and no more than asked", async () => {
  const { lat, lon } = town.at("q");
  const { stdout } = await search("farmacia", "--near", `${lat},${lon}`, "--limit", "1", "--json");
  expect(JSON.parse(stdout)).toMatchObject({
    elapsedMs: expect.any(Number),
    results: [{ name: "Farmácia São José", address: expect.any(String), lon: expect.closeTo(lon, 4) }],
  });
});

it("takes coordinates for text, although they start like an option", async () => {
  const { results } = JSON.parse((await search("-25.43,-49.27", "--json")).stdout);
  expect(results).toMatchObject([{ lat: -25.43, lon: -49.27 }]);
});

it("finds a street by its changed name, and prints none of its control characters", async () => {
  const geometry = { type: "Point", coordinates: [town.at("a").lon + 0.001, town.at("a").lat] };
  const change = {
    id: "c",
    publishedDate: "2027-01-05",
    type: "name",
    geometry,
    attrs: { name: "Rua Nova\x07" },
  };
  const { stdout } = await search("rua nova", "--changes", fileOf(JSON.stringify([change])));
  expect(stdout).toMatch(/^Rua Nova\n {2}[^\n]+\n$/);
});

it("takes query syntax for plain text", async () => {
  expect(await search('zz" OR * NEAR( 😀')).toMatchObject({
    status: 0,
    stdout: expect.stringMatching(/^Nothing found/),
  });
});

/** Its description is whole, so it opens. */
const damagedInside = () => {
  const file = fileOf(readFileSync(town.file));
  new Database(file).exec("DROP TABLE search_labels").close();
  return file;
};

it.each([
  ["a mistyped option", () => search("rua", "--nearby"), /unknown option '--nearby'/],
  ["a point off the Earth", () => search("rua", "--near", "95,0"), /Latitude runs from -90 to 90/],
  ["a package damaged inside", () => search("conceicao", "--map", damagedInside()), /input may be damaged/],
])("fails in one line on %s", (_, run, cause) => expectOneLineFailure(run(), cause));
