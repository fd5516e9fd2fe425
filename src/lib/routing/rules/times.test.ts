import { readFileSync } from "node:fs";
import { describe, expect, it } from "vitest";
import { compiledExtract, describeWithShared, sharedPath } from "../../../../mapmaker/testing";
import { openMapEngine } from "../../engine/map-engine";
import { finishWork } from "../../map-package/work";
import { avenue, drawnRoads, highway, NIGHT, requestFor, RUSH, street } from "../testing/drawn-roads";

describe("speeds and delays", () => {
  it.each([
    ["unpaved", 40],
    ["cobblestone", 30],
    ["sand", 20],
  ])("caps a highway of %s at %i km/h", async (surface, kmh) => {
    const roads = await drawnRoads({ gridM: 1000, map: "a----b", ways: { ab: { ...highway, surface } } });
    const { distanceM, durationS } = roads.route("a", "b");
    expect((3.6 * distanceM) / durationS).toBeCloseTo(kmh, 0);
  });

  it("stays on the highway where its ramps cut a corner", async () => {
    const ramp = { highway: "trunk_link", oneway: "yes" };
    const roads = await drawnRoads({
      map: `
               m
        s---a--x--b---t`,
      ways: { sambt: highway, ax: ramp, xb: ramp },
    });
    expect(roads.path("s", "t")).toBe("sambt");
  });

  it("stays on the avenue where back streets are shorter", async () => {
    const roads = await drawnRoads({
      map: `
        s-a---b
          |   |
          x   |
           y--c
              t`,
      ways: { sabct: avenue, axyc: street },
    });
    expect(roads.path("s", "t")).toBe("sabct");
  });

  it.each([{ highway: "traffic_signals" }, { traffic_calming: "hump" }])(
    "of two equal streets takes the one without %j",
    async (tags) => {
      const twins = (nodes) =>
        drawnRoads({
          map: `
             u-x
          s-a   b-t
             v-y`,
          ways: { sa: street, auxb: street, avyb: street, bt: street },
          nodes,
        });
      expect((await twins({ u: tags, x: tags })).path("s", "t")).toBe("savybt");
      expect((await twins({ v: tags, y: tags })).path("s", "t")).toBe("sauxbt");
    },
  );
});

describe("time of day", () => {
  const jammedAvenue = (origin = undefined) =>
    drawnRoads({
      gridM: 200,
      map: `
        s-a-----b-t
          |     |
          c-----d`,
      ways: { ab: avenue, sa: avenue, bt: avenue, acdb: avenue },
      speedsCsv: "way_id,direction,weekday,time,until,speed_kmh\n1,forward,Mon-Fri,17:00,20:00,6",
      origin,
    });

  it("takes another road while the usual one is measured as jammed, in that direction only", async () => {
    const roads = await jammedAvenue();
    expect(roads.path("s", "t", { departAt: NIGHT })).toBe("sabt");
    expect(roads.path("s", "t", { departAt: RUSH })).toBe("sacdbt");
    expect(roads.path("t", "s", { departAt: RUSH })).toBe("tbas");
  });

  it("goes by the road's own time zone", async () => {
    const roads = await jammedAvenue({ lat: -9.97, lon: -67.81 });
    expect(roads.path("s", "t", { departAt: "2027-01-06T17:30-03:00" })).toBe("sabt");
    expect(roads.path("s", "t", { departAt: "2027-01-06T19:30-05:00" })).toBe("sacdbt");
  });

  const longRoad = (speedsCsv) =>
    drawnRoads({ gridM: 1000, map: "a----b----c", ways: { ab: avenue, bc: avenue }, speedsCsv });

  it("drives each road at its speed for the time of getting there", async () => {
    const roads = await longRoad(
      "way_id,weekday,time,until,speed_kmh\n1,Wed,08:00,08:15,20\n2,Wed,08:00,08:15,5\n2,Wed,08:15,08:30,100",
    );
    const { durationS } = roads.route("a", "c", { departAt: "2027-01-06T08:00-03:00" });
    expect(durationS / (900 + 180)).toBeCloseTo(1, 1);
  });

  it("never arrives earlier for leaving later", async () => {
    const roads = await longRoad("way_id,weekday,time,until,speed_kmh\n1,Wed,08:00,08:30,6");
    const arrivalsMs = Array.from({ length: 60 }, (_, minute) => {
      const route = roads.route("a", "c", {
        departAt: Date.parse("2027-01-06T07:45-03:00") + minute * 60_000,
      });
      return route.departAtMs + route.durationS * 1000;
    });
    expect(arrivalsMs).toEqual([...arrivalsMs].sort((a, b) => a - b));
  });
});

describeWithShared("the evening rush in Fortaleza", () => {
  it("takes at least a fifth longer than the night", async () => {
    const engine = openMapEngine((await compiledExtract("fortaleza", ["roads", "search"])).database);
    const lines = readFileSync(sharedPath("trips/fortaleza.jsonl"), "utf8").split("\n").slice(0, 20);
    const totalS = (departAt) =>
      lines
        .map((line) => JSON.parse(line))
        .map(({ from, to }) =>
          requestFor({ lat: from[0], lon: from[1] }, { lat: to[0], lon: to[1] }, { departAt }),
        )
        .reduce((sumS, request) => sumS + finishWork(engine.route(request)).route.durationS, 0);
    expect(totalS(RUSH) / totalS(NIGHT)).toBeGreaterThan(1.2);
  });
});
