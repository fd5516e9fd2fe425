import { describe, expect, it } from "vitest";
import { avenue, drawnRoads, street } from "../testing/drawn-roads";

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
