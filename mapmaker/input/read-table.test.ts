import { truncateSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import fc from "fast-check";
import { expect, it } from "vitest";
import { temporaryFolder } from "../testing";
import { forEachRow, readTable } from "./read-table";
import { readDecimal } from "./table-row";

const COLUMNS = { required: { name: ["município"], lat: ["latitude"] }, optional: { speed_kmh: [] } };
const CLEAN = "name,lat\nSão José,-25.5\n";
const file = join(temporaryFolder(), "table.csv");

async function read(contents) {
  writeFileSync(file, contents);
  const rows = await readTable(file, COLUMNS);
  return rows.map((row) => [row.text("name"), row.number("lat"), row.optionalNumber("speed_kmh")]);
}

it.each([
  ["a clean file", CLEAN],
  ["semicolons and decimal commas", "name;lat\r\nSão José;-25,5\r\n"],
  ["tabs", CLEAN.replaceAll(",", "\t")],
  ["quoted decimal commas", 'name,lat\n"São José","-25,5"'],
  ["title and blank rows", 'sep=;\nRelatório "2027, janeiro\n;\nname;lat\n\n;\nSão José;-25,5\n'],
  ["other headings in another order", " LATITUDE ,Municipio,Speed (km/h)\n-25.5, São José ,N/A"],
  ["a repeated header", `${CLEAN}name,lat\n`],
  ["a byte order mark", `\ufeff${CLEAN}`],
  ["UTF-16", Buffer.from(`\ufeff${CLEAN}`, "utf16le")],
  ["Latin-1", Buffer.from(CLEAN, "latin1")],
])("reads %s", async (_, contents) => expect(await read(contents)).toEqual([["São José", -25.5, undefined]]));

it.each([
  ["", /table.csv is empty/],
  ["name,lon\nA,1", /has no column named lat/],
  ["name,lat\n\nA,north", /line 3: lat is "north", not a number/],
  ["name,lat\nA,#N/D", /line 2: lat is "#N\/D"/],
  ["name;lat\nA;-25.438.012", /line 2: lat is "-25.438.012"/],
  ["name,lat\nA,-25,5", /line 2 has 3 cells/],
  ['name,lat\n"A,1', /table.csv: .*Quote/],
])("refuses %j", (contents, message) => expect(read(contents)).rejects.toThrow(message));

it("refuses a file past the size limit without reading it", async () => {
  truncateSync(file, 200e6);
  await expect(readTable(file, COLUMNS)).rejects.toThrow(/over the limit of 128 MB/);
  truncateSync(file);
});

it("reads a number back as either locale writes it", () => {
  fc.assert(
    fc.property(fc.integer(), fc.constantFrom("pt-BR", "en-US"), (cents, locale) => {
      expect(readDecimal((cents / 100).toLocaleString(locale, { minimumFractionDigits: 2 }))).toBe(
        cents / 100,
      );
    }),
    { seed: 1 },
  );
});

it("names the file in every refusal", () => {
  fc.assert(
    fc.property(fc.string({ unit: fc.constantFrom(...',;"\n\r1a. ') }), (body) => {
      try {
        forEachRow("f.csv", `name,lat\n${body}`, COLUMNS, (row) => row.number("lat"));
      } catch (error) {
        expect(error.message).toMatch(/^f\.csv/);
      }
    }),
    { seed: 1, numRuns: 500 },
  );
});
