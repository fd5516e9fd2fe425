import { describe, expect, it } from "vitest";
import { describeWithShared, compiledExtract, sharedPath } from "../../../mapmaker/testing";
import { readFileSync } from "node:fs";
import { openMapEngine } from "../engine/map-engine";
import { finishWork } from "../map-package/work";
import { FERRY_WAIT_S } from "./delays";
import { ban, drawnRoads, NIGHT, requestFor, RUSH } from "./testing/drawn-roads";

const street = { highway: "residential" };
const avenue = { highway: "primary" };
const highway = { highway: "trunk", maxspeed: "100" };

describe("turn restrictions", () => {
  const block = (relations, origin = undefined) =>
    drawnRoads({
      map: `
        d---e
        |   |
        |   |
        a---b---c
            |
            s`,
      ways: { sb: street, be: street, ed: street, da: street, ab: street, bc: street },
      relations,
      origin,
    });

  it("turns where nothing bans it", async () => {
    expect((await block([])).path("s", "a")).toBe("sba");
  });

  it("keeps a no_left_turn, from its own road only", async () => {
    const roads = await block([ban("sb", "b", "ab", { restriction: "no_left_turn" })]);
    expect(roads.path("s", "a")).toBe("sbeda");
    expect(roads.path("c", "a")).toBe("cba");
  });

  it("keeps an only_straight_on", async () => {
    const roads = await block([ban("sb", "b", "be", { restriction: "only_straight_on" })]);
    expect(roads.path("s", "c")).toBe("sbedabc");
  });

  it.each([
    ["that excepts cars", { restriction: "no_left_turn", except: "bus;motorcar" }],
    ["for lorries", { "restriction:hgv": "no_left_turn" }],
  ])("ignores a ban %s", async (_, tags) => {
    expect((await block([ban("sb", "b", "ab", tags)])).path("s", "a")).toBe("sba");
  });

  it("keeps a timed ban by the local clock at the junction, when the car gets there", async () => {
    const manaus = { lat: -3.1, lon: -60.02 };
    const timed = { "restriction:conditional": "no_left_turn @ (Mo-Fr 07:00-09:00)" };
    const roads = await block([ban("sb", "b", "ab", timed)], manaus);
    const leaving = (time) => roads.path("s", "a", { departAt: `${time}-04:00` });
    expect(leaving("2027-01-06T06:30")).toBe("sba");
    expect(leaving("2027-01-06T06:59:55")).toBe("sbeda");
    expect(leaving("2027-01-06T08:30")).toBe("sbeda");
    expect(leaving("2027-01-06T08:59:55")).toBe("sba");
    expect(leaving("2027-01-09T08:30")).toBe("sba");
  });

  it("skips and counts a broken relation", async () => {
    const roads = await block([ban("sb", "b", "gone", { restriction: "only_right_turn" })]);
    expect(roads.path("s", "a")).toBe("sba");
    expect(Object.entries(roads.skipped)).toEqual([[expect.stringMatching(/restriction/), 1]]);
  });

  const dividedAvenue = (relations) =>
    drawnRoads({
      map: `
            n
            |
        h---g---f
            |   |
        a---b---c
            |
            s`,
      ways: {
        ab: { ...avenue, oneway: "yes" },
        bcfg: { ...avenue, oneway: "yes" },
        gh: { ...avenue, oneway: "yes" },
        sb: street,
        bg: street,
        gn: street,
      },
      relations,
    });

  it("keeps a ban via a way, for cars from its first road only", async () => {
    const roads = await dividedAvenue([ban("ab", "bg", "gh", { restriction: "no_u_turn" })]);
    expect(roads.path("a", "h")).toBe("abcfgh");
    expect(roads.path("a", "n")).toBe("abgn");
    expect(roads.path("s", "h")).toBe("sbgh");
  });

  it("keeps an only_* via a way", async () => {
    const roads = await dividedAvenue([ban("ab", "bg", "gn", { restriction: "only_left_turn" })]);
    expect(roads.path("a", "h")).not.toBe("abgh");
    expect(roads.path("a", "n")).toBe("abgn");
  });
});

describe("U-turns", () => {
  const crossing = (relations) =>
    drawnRoads({
      map: `
        a---b-c
            | |
            s x
              |
              y`,
      ways: { sb: street, ab: street, bc: street, cxy: street },
      relations: [ban("sb", "b", "ab", { restriction: "no_left_turn" }), ...relations],
    });

  it("goes round the block before turning back to dodge a ban", async () => {
    const roads = await drawnRoads({
      map: `
          d-e
          | |
        z-a-b-c-f
            | |
            s g`,
      ways: { sb: street, za: street, ab: street, bcf: street, cg: street, beda: street },
      relations: [ban("sb", "b", "ab", { restriction: "no_left_turn" })],
    });
    expect(roads.path("s", "z")).toBe("sbedaz");
  });

  it("turns back at a dead end when there is no other way", async () => {
    expect((await crossing([])).path("s", "a")).toBe("sbcxyxcba");
  });

  it("never turns back where a sign forbids it", async () => {
    const roads = await drawnRoads({
      map: `
        a---b---c-------d
                |
                e`,
      ways: { abc: avenue, cd: avenue, ce: { ...street, oneway: "-1" } },
      relations: [ban("abc", "c", "abc", { restriction: "no_u_turn" })],
    });
    expect(roads.path("b", "a", { headingDeg: 90 })).not.toBe("bcba");
  });
});

describe("one-ways and access", () => {
  const shortCut = (tags, nodes = {}) =>
    drawnRoads({
      map: `
        s-a-x-b-t
          |   |
          |   |
          c---d`,
      ways: { sa: street, axb: { ...street, ...tags }, bt: street, acdb: street },
      nodes,
    });
  const [THROUGH, AROUND] = ["saxbt", "sacdbt"];

  it.each([
    [{ oneway: "yes" }, THROUGH],
    [{ oneway: "-1" }, AROUND],
    [{ access: "no" }, AROUND],
    [{ access: "no", motorcar: "yes" }, THROUGH],
    [{ access: "yes", motor_vehicle: "no" }, AROUND],
    [{ access: "destination" }, AROUND],
    [{ highway: "service", service: "parking_aisle" }, AROUND],
    [{ "motor_vehicle:conditional": "no @ (We 00:00-06:00)" }, AROUND],
    [{ "motor_vehicle:conditional": "no @ (Su)" }, THROUGH],
    [{ oneway: "yes", "oneway:conditional": "-1 @ (We)" }, AROUND],
  ])("with %j drives %s", async (tags, path) => {
    expect((await shortCut(tags)).path("s", "t")).toBe(path);
  });

  it.each([{ highway: "motorway" }, { junction: "roundabout" }])("takes %j as one-way", async (tags) => {
    const roads = await shortCut(tags);
    expect([roads.path("s", "t"), roads.path("t", "s")]).toEqual([THROUGH, "tbdcas"]);
  });

  it.each([
    [{}, { barrier: "bollard" }, AROUND],
    [{}, { barrier: "gate" }, AROUND],
    [{}, { barrier: "gate", access: "yes" }, THROUGH],
    [avenue, { barrier: "lift_gate" }, THROUGH],
  ])("on %j past %j drives %s", async (tags, barrier, path) => {
    expect((await shortCut(tags, { x: barrier })).path("s", "t")).toBe(path);
  });
});

describe.each([
  ["private streets", { ...street, access: "private" }],
  ["untagged streets", street],
])("a gated condominium with %s", (_, inside) => {
  const condominium = () =>
    drawnRoads({
      gridM: 200,
      map: `
        s-a-g-i-j-h-b-t
          |   |     |
          |   k     |
          |         |
          |         |
          c---------d`,
      ways: { sa: street, bt: street, acdb: street, agijhb: inside, ik: inside },
      nodes: { g: { barrier: "gate" }, h: { barrier: "lift_gate" } },
    });

  it("is never a short cut", async () => {
    expect((await condominium()).path("s", "t")).toBe("sacdbt");
  });

  it("lets a trip start or end inside, through its gate", async () => {
    const roads = await condominium();
    expect([roads.path("s", "k"), roads.path("k", "t")]).toEqual(["sagik", "kijhbt"]);
  });
});

describe("a pin off the road", () => {
  const outskirts = () =>
    drawnRoads({
      gridM: 20,
      map: `
        m-------------------------------------n
                           p

        a------------------b------------------c
        |
        |
        d                x-q-y`,
      ways: { mn: { highway: "motorway" }, dabc: street, ma: street, nc: street, xy: street },
    });

  it("by a motorway is reached by the street beside it", async () => {
    expect((await outskirts()).path("d", "p")).toBe("dab");
  });

  it("on a cut-off scrap of road is reached by the nearest road that leads there", async () => {
    const roads = await outskirts();
    expect([roads.path("d", "q"), roads.path("q", "d")]).toEqual(["dab", "bad"]);
  });

  it("far from any road is refused, naming the end", async () => {
    const { engine, at } = await outskirts();
    const atSea = { lat: -26, lon: -46 };
    const codeOf = (from, to) => finishWork(engine.route(requestFor(from, to))).error?.code;
    expect([codeOf(atSea, at("d")), codeOf(at("d"), atSea)]).toEqual([
      "startFarFromRoad",
      "destinationFarFromRoad",
    ]);
  });
});

describe("a balsa", () => {
  it("takes its duration and a wait, and is a step of its own", async () => {
    const roads = await drawnRoads({
      map: "s-a~~~~~x~~~~~b-t",
      ways: { sa: street, axb: { route: "ferry", duration: "00:20" }, bt: street },
    });
    const route = roads.route("s", "t");
    expect(route.durationS - 20 * 60 - FERRY_WAIT_S).toBeGreaterThan(0);
    expect(route.durationS - 20 * 60 - FERRY_WAIT_S).toBeLessThan(120);
    expect(route.maneuvers.filter((maneuver) => maneuver.type === "ferry")).toHaveLength(1);
    expect(route.hasFerry).toBe(true);
  });
});

describe.each([
  ["unpaved roads", { surface: "compacted" }, { avoidUnpaved: true }, (route) => route.unpavedM > 0],
  ["tolls", { toll: "yes" }, { avoidTolls: true }, (route) => route.hasTolls],
])("avoiding %s", (_, avoided, option, hasSome) => {
  const road = { highway: "tertiary" };

  it("drives 10 km to avoid 4 km", async () => {
    const roads = await drawnRoads({
      gridM: 1000,
      map: `
        sa---bt
         |   |
         |   |
         c---d`,
      ways: { sa: road, ab: { ...road, ...avoided }, bt: road, acdb: road },
    });
    expect([roads.path("s", "t"), roads.path("s", "t", option)]).toEqual(["sabt", "sacdbt"]);
    expect(hasSome(roads.route("s", "t", option))).toBe(false);
  });

  it("does not drive 30 km to avoid 200 m, and says that some is left", async () => {
    const roads = await drawnRoads({
      gridM: 200,
      map: `sa${"-".repeat(75)}c\ntb${"-".repeat(75)}d`,
      ways: { sa: road, ab: { ...road, ...avoided }, bt: road, acdb: road },
    });
    expect(roads.path("s", "t", option)).toBe("sabt");
    expect(hasSome(roads.route("s", "t", option))).toBe(true);
  });
});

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
