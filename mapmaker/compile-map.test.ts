import { once } from "node:events";
import { readdirSync, readFileSync, writeFileSync } from "node:fs";
import { createServer } from "node:http";
import { join } from "node:path";
import Database from "better-sqlite3";
import { beforeEach, describe, expect, it } from "vitest";
import { containsPoint } from "@/lib/geo/coordinates";
import { readPackageInfo } from "@/lib/map-package/package-info";
import { compileMap } from "./compile-map";
import { openPackageFile } from "./package-file";
import { writeSampleTown } from "./sample-town/sample-town";
import { compileAsciiMap, temporaryFolder } from "./testing";

let folder, source, outFile;
const compile = (options = {}) => compileMap({ sources: [source], outFile, only: ["search"], ...options });

beforeEach(() => {
  folder = temporaryFolder();
  [source, outFile] = [join(folder, "town.osm.pbf"), join(folder, "town.mbtiles")];
  writeSampleTown(source);
});

describe("compiling", () => {
  it("names the area and the build, and reports its stages", async () => {
    const stages = new Set();
    const { info, skipped } = await compile({ onProgress: (stage) => stages.add(stage) });
    expect(readPackageInfo(openPackageFile(outFile))).toEqual(info);
    expect(info.areaName).toBe("Vila Palmeira");
    expect(info.version).toMatch(/^\d{4}\.\d\d\.\d\d-\d{4}-[\da-f]{8}$/);
    expect(containsPoint(info.bounds, info.center)).toBe(true);
    expect(stages).toContain("Reading ways");
    expect(skipped).toEqual({});
    expect((await compile({ areaName: "Minha cidade" })).info.areaName).toBe("Minha cidade");
  });

  it("leaves an existing package, and no litter, when it fails", async () => {
    writeFileSync(outFile, "the old package");
    const failLate = (stage) => {
      if (stage === "Reading ways") throw new Error("the disk is full");
    };
    await expect(compile({ onProgress: failLate })).rejects.toThrow("the disk is full");
    expect(readFileSync(outFile, "utf8")).toBe("the old package");
    expect(readdirSync(folder).sort()).toEqual(["town.mbtiles", "town.osm.pbf"]);
  });

  it("refuses to overwrite map data", async () => {
    await expect(compile({ outFile: source })).rejects.toThrow("is also an input");
    const other = join(folder, "other.osm.pbf");
    writeSampleTown(other);
    await expect(compile({ outFile: other })).rejects.toThrow("exists and is not a map package");
  });

  it("refuses data with no road for a car", async () => {
    const ways = { ab: { highway: "footway" }, bc: { highway: "service", access: "no" } };
    await expect(compileAsciiMap({ map: "a-b-c", ways })).rejects.toThrow("no roads that a car may use");
  });

  it("downloads a source given as a URL", async () => {
    const server = createServer((request, response) => {
      if (request.url === "/town.osm.pbf") response.end(readFileSync(source));
      else response.writeHead(404).end();
    });
    await once(server.listen(0, "127.0.0.1"), "listening");
    const origin = `http://127.0.0.1:${server.address().port}`;
    try {
      expect((await compile({ sources: [`${origin}/town.osm.pbf`] })).info.areaName).toBe("Vila Palmeira");
      await expect(compile({ sources: [`${origin}/gone`] })).rejects.toThrow("the server answered 404");
    } finally {
      server.close();
    }
  });
});

describe("opening a package", () => {
  it("says what is wrong with a file that is not a whole package", async () => {
    await compile();
    const whole = readFileSync(outFile);
    const cases = [
      ["", "is empty"],
      [readFileSync(source), "not a turnbyturn map package"],
      [whole.subarray(0, whole.length / 2), "cut off or damaged"],
      [whole.subarray(0, -100), "cut off or damaged"],
    ];
    for (const [content, message] of cases) {
      writeFileSync(outFile, content);
      expect(() => openPackageFile(outFile)).toThrow(message);
    }
    expect(() => openPackageFile(join(folder, "absent"))).toThrow("does not exist");
  });

  it("refuses a newer format", async () => {
    await compile();
    const raise =
      "UPDATE metadata SET value = json_set(value, '$.formatVersion', 99) WHERE name = 'turnbyturn'";
    new Database(outFile).exec(raise).close();
    expect(() => openPackageFile(outFile)).toThrow("format 99");
  });
});
