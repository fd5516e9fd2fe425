import { readdirSync, statSync } from "node:fs";
import { join } from "node:path";
import { describe, expect, it } from "vitest";
import { openMapEngines } from "../maps/map-engines";
import { readImport } from "../operator/read-import";
import { apiClient, newDriver } from "./api-client";
import { fileWith } from "./test-server";

function incidentFeature(points, properties = {}) {
  const coordinates = points.map(({ lat, lon }) => [lon, lat]);
  return {
    type: "Feature",
    geometry:
      points.length > 1
        ? { type: "LineString", coordinates }
        : { type: "Point", coordinates: coordinates[0] },
    properties: { delayS: 300, validUntil: new Date(Date.now() + 3_600_000).toISOString(), ...properties },
  };
}

export function roadDataCases(context) {
  const importFile = async (dataSet, contents, replace = false) =>
    context.server.operate("importRows", dataSet, await readImport(dataSet, fileWith(contents)), replace);

  describe("places", () => {
    const namesFor = async (query) =>
      (await apiClient(context.server.url).get(`/places/search?${query}`)).body.map(({ name }) => name);

    it("finds the operator's places, nearest first, and then the map's", async () => {
      expect(await namesFor("q=cafe")).toEqual(["Café do Mapa"]);
      const csv =
        "Nome;Endereço;Latitude;Longitude\nCafé São João;Rua A, 1;-23,55;-46,63\nCafé da Praça;Rua B;-25,44;-49,28\n";
      await importFile("places", csv);
      await importFile("places", csv);
      expect(await namesFor("q=cafe")).toEqual(["Café da Praça", "Café São João", "Café do Mapa"]);
      expect((await namesFor("q=CAFÉ&near=-23.5,-46.6"))[0]).toBe("Café São João");
      expect(await namesFor("q=joao sao caf")).toEqual(["Café São João"]);
      expect(await namesFor(`q=${encodeURIComponent("' | !(:* & \\")}`)).toEqual([]);
    });

    it("keeps what it has when a file is bad", async () => {
      await expect(importFile("places", "name,lat,lon\nOne,-25,-49\nTwo,-49,-25.x\n", true)).rejects.toThrow(
        "line 3",
      );
      await expect(importFile("places", "name,lat,lon\nOne,-49.27,-25.43\n", true)).rejects.toThrow(
        "swapped",
      );
      expect(await namesFor("q=praca")).toEqual(["Café da Praça"]);
    });
  });

  describe("speed cameras", () => {
    it("gives the map's and the imported ones inside a box", async () => {
      const driver = await newDriver(context.server.url, "speedCameras");
      const within = (bbox) => driver.get(`/speed-cameras?bbox=${bbox}`);
      await importFile(
        "cameras",
        "lat,lon,heading,limit_kmh,situacao\n-25.5,-49.5,90,80,Ativo\n-25.6,-49.5,,,Inativo\n-3.7,-38.5,,,\n",
      );
      const { body } = await within("-50,-26,-49,-25");
      expect(body.map(({ heading, limitKmh }) => [heading, limitKmh]).sort()).toEqual([
        [undefined, 60],
        [90, 80],
      ]);

      await importFile("cameras", "lat,lon\n", true);
      expect((await within("-50,-26,-49,-25")).body).toHaveLength(1);
      for (const bbox of ["-60,-26,-49,-25", "-49,-25,-50,-26", "-50,-26,-49", "-50,-26,,-25", "a,b,c,d"]) {
        expect((await within(bbox)).status).toBe(400);
      }
    });
  });

  it("serves every row of an import that takes several queries", async () => {
    const driver = await newDriver(context.server.url, "speedCameras");
    const rows = Array.from({ length: 2_000 }, (_, index) => `${-10 + index / 1_000},-40\n`);
    await importFile("cameras", `lat,lon\n${rows.join("")}`);
    expect((await driver.get("/speed-cameras?bbox=-41,-11,-39,-7")).body).toHaveLength(2_000);
  });

  it("reuses the embedded database's space when an import is replaced again and again", async ({ skip }) => {
    skip(!!context.server.databaseUrl);
    const folder = join(context.server.dataDir, "database/base");
    const rows = Array.from({ length: 2_000 }, (_, index) => `${-10 + index / 1_000},-41\n`).join("");
    const sizesBytes = [];
    for (let turn = 0; turn < 6; turn++) {
      await importFile("cameras", `lat,lon\n${rows}`, true);
      const files = readdirSync(folder, { recursive: true });
      sizesBytes.push(files.reduce((sum, file) => sum + statSync(join(folder, file)).size, 0));
    }
    expect(sizesBytes[5] - sizesBytes[3]).toBeLessThan(rows.length * 2);
  });

  describe("traffic", () => {
    it("names the segments of the driver's own map version", async () => {
      const { town, olderTown } = context;
      const driver = await newDriver(context.server.url, "traffic");
      const line = [town.at("e"), town.at("f")];
      const features = [
        incidentFeature(line, { id: "jam", description: "Acidente" }),
        incidentFeature([town.at("a"), town.at("b")], { validUntil: "2020-01-01T00:00:00-03:00" }),
        incidentFeature([{ lat: -3.7, lon: -38.5 }]),
      ];
      await importFile("incidents", { type: "FeatureCollection", features });

      const idsByMap = [town, olderTown].map((map) =>
        openMapEngines({ current: map }).current.segmentsAlong(line),
      );
      expect(idsByMap[0]).not.toEqual(idsByMap[1]);
      for (const [index, { info }] of [town, olderTown].entries()) {
        const { body } = await driver.get(`/traffic?mapVersion=${info.version}`);
        expect(body).toMatchObject([
          { id: "jam", segmentIds: idsByMap[index], delayS: 300, isSample: false },
        ]);
      }
      expect((await driver.get("/traffic?bbox=-47,-24,-46,-23")).body).toEqual([]);
      expect((await driver.get("/traffic?mapVersion=unheard-of")).body.error.code).toBe("unknownMapVersion");
    });

    it("holds up both directions at a point", async () => {
      const driver = await newDriver(context.server.url, "traffic");
      await importFile("incidents", incidentFeature([context.town.at("k")]), true);
      const [there, back] = (await driver.get("/traffic")).body;
      expect([there.delayS, back.delayS, there.segmentIds[0] ^ back.segmentIds[0]]).toEqual([300, 300, 1]);
    });
  });
}
