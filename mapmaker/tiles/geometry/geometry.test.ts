import fc from "fast-check";
import { expect, it } from "vitest";
import { AREA, featureOf, LINE } from "../tile-feature";
import { clipFeature } from "./clip";
import { joinLines } from "./join-lines";
import { inNearOrder } from "./near-order";
import { lengthOf, reversed, signedArea, simplified } from "./paths";

const pathWithin = (max, minLength) =>
  fc.array(fc.tuple(fc.nat(max), fc.nat(max)), { minLength, maxLength: 12 }).map((points) => points.flat());
const total = (paths, measure) => paths.reduce((sum, path) => sum + measure(path), 0);
// The cuts fall between whole numbers, so that no edge lies in two quarters.
const QUARTERS = [-1, 50.5].flatMap((left) =>
  [-1, 50.5].map((top) => ({ left, top, right: left + 51.5, bottom: top + 51.5 })),
);
const quartered = (shape, path) =>
  QUARTERS.flatMap((box) => clipFeature(featureOf({ shape }, [path]), box, 0)?.paths ?? []);
const check = (...args) => fc.assert(fc.property(...args), { seed: 3, numRuns: 500 });

it("keeps a line's length and a ring's area when cutting them in four", () => {
  check(pathWithin(100, 3), (path) => {
    expect(total(quartered(LINE, path), lengthOf)).toBeCloseTo(lengthOf(path));
    const ring = [...path, path[0], path[1]];
    expect(total(quartered(AREA, ring), signedArea)).toBeCloseTo(signedArea(ring));
  });
});

it("neither loses, adds nor reverses a segment when joining one-way lines", () => {
  const segments = (lines) =>
    lines
      .flatMap((line) => line.flatMap((_, i) => (i % 2 || i < 2 ? [] : line.slice(i - 2, i + 2).join())))
      .sort();
  check(fc.array(pathWithin(3, 2)), (lines) => {
    expect(segments(joinLines(lines, { keepsDirection: true }))).toEqual(segments(lines));
  });
});

it("keeps every line when putting them in order, and turns none round unless it may", () => {
  const texts = (shapes) => shapes.map(String).sort();
  const eitherWay = (shapes) => texts(shapes.map(([line]) => texts([line, reversed(line)])));
  check(fc.array(fc.tuple(pathWithin(100, 2))), (shapes) => {
    expect(texts(inNearOrder(shapes))).toEqual(texts(shapes));
    expect(eitherWay(inNearOrder(shapes, true))).toEqual(eitherWay(shapes));
  });
});

it("joins straight on at a junction", () => {
  const [west, south, east] = [
    [0, 0, 5, 0],
    [5, 0, 5, 5],
    [9, 0, 5, 0],
  ];
  expect(joinLines([west, south, east])).toEqual([[0, 0, 5, 0, 9, 0], south]);
});

it("drops only the points within the tolerance", () => {
  expect(simplified([0, 0, 10, 1, 20, 0, 30, 9, 40, 0], 2)).toEqual([0, 0, 20, 0, 30, 9, 40, 0]);
});
