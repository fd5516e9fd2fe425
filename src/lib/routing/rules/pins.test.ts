import { describe, expect, it } from "vitest";
import { movePoint } from "../../geo/coordinates";
import { finishWork } from "../../map-package/work";
import { drawnRoads, requestFor, street } from "../testing/drawn-roads";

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

it("reaches a pin in a crossing by any of its roads, and not round the block", async () => {
  const { engine, at } = await drawnRoads({
    gridM: 20,
    map: `
      s----a----b
           |    |
           |    |
           d----c`,
    ways: { sabcda: { ...street, oneway: "yes" } },
  });
  const drivenM = (southM) =>
    finishWork(engine.route(requestFor(at("s"), movePoint(at("a"), 180, southM)))).route.distanceM;
  expect(drivenM(2)).toBeCloseTo(100, -1);
  expect(drivenM(20)).toBeCloseTo(400, -1);
});
