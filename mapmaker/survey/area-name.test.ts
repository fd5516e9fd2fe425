import { expect, it } from "vitest";
import { nameArea, nameFromSource } from "./area-name";

const box = (south, west, north, east) => ({ south, west, north, east });
const fortaleza = box(-3.9, -38.7, -3.7, -38.4);
const towns = [
  { name: "Caucaia", lat: -3.73, lon: -38.65, population: 350_000 },
  { name: "Fortaleza", lat: -3.73, lon: -38.52, population: 2_600_000 },
  { name: "São Paulo", lat: -23.5, lon: -46.6, population: 12e6 },
];

it("names the country or a state when the roads fill it", () => {
  expect(nameArea(box(-33.7, -72.9, 4.6, -32.4), towns, new Map())).toBe("Brasil");
  expect(nameArea(box(-26.5, -54.6, -22.5, -48.3), towns, new Map())).toBe("Paraná");
});

it("does not name several states after one of them, or after their largest city", () => {
  expect(nameArea(box(-33.7, -57.6, -22.5, -48), towns, new Map([["Curitiba", 900]]))).toBeUndefined();
});

it("names a city by most of its addresses, else by the largest town inside it", () => {
  expect(
    nameArea(
      fortaleza,
      towns,
      new Map([
        ["Caucaia", 90],
        ["Fortaleza", 10],
      ]),
    ),
  ).toBe("Caucaia");
  expect(nameArea(fortaleza, towns, new Map([["Caucaia", 3]]))).toBe("Fortaleza");
});

it.each([
  ["https://example.org/centro-oeste-latest.osm.pbf?x=1", "Centro Oeste"],
  ["maps/serra_do_mar-sp.osm", "Serra do Mar SP"],
])("makes a name from %s", (source, name) => expect(nameFromSource(source)).toBe(name));
