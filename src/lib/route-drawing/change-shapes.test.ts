import { expect, it } from "vitest";
import { ORIGIN } from "../camera/testing/drive";
import { distanceM, movePoint } from "../geo/coordinates";
import { changeShapes } from "./change-shapes";
import { toPosition } from "./geojson";

const east = (metres) => movePoint(ORIGIN, 90, metres);
const change = (type, [fromM, toM], attrs, publishedDate = "2027-01-01") => ({
  id: `${type} ${fromM}`,
  type,
  geometry: toM
    ? { type: "LineString", coordinates: [east(fromM), east(toM)].map(toPosition) }
    : { type: "Point", coordinates: toPosition(east(fromM)) },
  attrs,
  publishedDate,
});
const drawn = (changes, roads = []) =>
  changeShapes(changes, new Map(roads)).features.map(({ properties }) => properties.name ?? properties.kind);

it("draws closures that still hold, and new roads with their names", () => {
  const changes = [
    change("roadClosed", [0, 100], {}),
    change("roadClosed", [500, 600], {}),
    change("newRoad", [1000, 1040], { name: "Rua Nova" }),
    change("roadClosed", [500, 600], { reopened: true }, "2027-01-02"),
  ];
  expect(drawn(changes)).toEqual(["closed", "barrier", "newRoad", "R. Nova"]);
});

it("repeats a corrected name along all of its road", () => {
  expect(drawn([change("name", [0, 750], { name: "Certa" })])).toEqual([
    "renamed",
    "Certa",
    "Certa",
    "Certa",
  ]);
});

it("draws a change of one point on its block, where the later of two wins", () => {
  const changes = [
    change("name", [80], { name: "Depois" }, "2027-01-02"),
    change("name", [10], { name: "Antes" }),
  ];
  const roads = changes.map(({ id }) => [id, [east(0), east(100)]]);
  expect(drawn(changes, roads)).toEqual(["renamed", "Depois"]);

  const ends = changeShapes(changes, new Map(roads)).features[1].geometry.coordinates;
  const [toStart, toEnd] = ends.map(([lon, lat]) => distanceM({ lat, lon }, east(50)));
  expect(toStart).toBeGreaterThan(200);
  expect(toStart).toBeCloseTo(toEnd, 0);
});
