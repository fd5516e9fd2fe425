import { expect, it } from "vitest";
import { ringContains } from "../geometry/paths";
import { seaPolygons } from "./coastline";

// y grows southwards, and the water is on the right of each line.
function seaOf(...coastlines) {
  const polygons = seaPolygons(coastlines, { left: 0, top: 0, right: 100, bottom: 100 }, 5);
  return (x, y) => polygons.some((rings) => rings.filter((ring) => ringContains(ring, x, y)).length === 1);
}

it("carries a coast that stops short out to the frame", () => {
  const isSea = seaOf([60, 80, 60, 50], [60, 50, 60, 20]);
  expect([isSea(90, 50), isSea(90, 5), isSea(10, 50), isSea(10, 95)]).toEqual([true, true, false, false]);
});

it("bridges a gap in the coast without flooding the land", () => {
  const isSea = seaOf([70, 120, 70, 50], [70, 52, 70, -20]);
  expect([isSea(90, 20), isSea(90, 80), isSea(10, 20), isSea(10, 80)]).toEqual([true, true, false, false]);
});

it("leaves islands dry, with or without a mainland", () => {
  const island = [80, 40, 80, 60, 90, 60, 90, 40, 80, 40];
  for (const isSea of [seaOf(island), seaOf(island, [60, 120, 60, -20])]) {
    expect([isSea(85, 50), isSea(70, 50)]).toEqual([false, true]);
  }
});

it("fills a strait between two shores", () => {
  const isSea = seaOf([40, 100, 40, 0], [60, 0, 60, 100]);
  expect([isSea(20, 50), isSea(50, 50), isSea(80, 50)]).toEqual([false, true, false]);
});
