import { beforeAll, expect, it } from "vitest";
import { compileAsciiMap } from "../../../mapmaker/testing";
import { openMapEngine } from "../engine/map-engine";
import { distanceM, movePoint } from "../geo/coordinates";

const street = (name) => ({ highway: "residential", name });

let map, engine;
const search = (text, near = map.at("C")) => engine.search({ text, near });

beforeAll(async () => {
  map = await compileAsciiMap({
    gridM: 500,
    map: `
      a-b C N A S
      c-d     g-h e-f
          k-l   s-t 1u-v
      p-------------------q-------------------r`,
    ways: {
      ab: street("Rua Pinto Martins"),
      cd: street("Rua Nova"),
      st: street("Rua Dupla"),
      uv: street("Rua Dupla"),
      kl: street("Rua Nova Fortaleza"),
      ef: street("Vila Iguatemi"),
      gh: street("Praça da Sé"),
      pqr: { highway: "secondary", name: "Estrada do Paredão", ref: "ERS-706" },
    },
    nodes: {
      1: { "addr:street": "Rua Dupla", "addr:housenumber": "10" },
      C: { place: "city", name: "Fortaleza" },
      N: { place: "suburb", name: "Aeroporto" },
      A: { aeroway: "aerodrome", name: "Aeroporto Internacional Pinto Martins" },
      S: { shop: "mall", name: "Shopping Iguatemi", "addr:street": "Rua Nova" },
      h: { shop: "mall", name: "Shopping Estação" },
      d: { leisure: "park", name: "Praça do Ciclista" },
    },
    only: ["roads", "search"],
  });
  engine = openMapEngine(map.database);
});

it.each([
  ["aeroporto pinto martins", "Aeroporto Internacional Pinto Martins"],
  ["shopping est", "Shopping Estação"],
  ["iguatemi", "Shopping Iguatemi"],
  ["praça da sé", "Praça da Sé"],
  ["nova fortaleza", "Rua Nova Fortaleza"],
  ["nova, fortaleza", "Rua Nova"],
])("%s is %s", (text, name) => {
  expect(search(text)[0].name).toBe(name);
});

it.each(["estrada do paredao", "ers 706"])("%s is offered where it passes, then at its middle", (text) => {
  const [passing, middle] = search(text, movePoint(map.at("r"), 180, 2000));
  expect(distanceM(passing, map.at("r"))).toBeLessThan(10);
  expect(distanceM(middle, map.at("q"))).toBeLessThan(10);
});

it("drops a guess at a house that a stretch nearby has on the map", () => {
  expect(search("rua dupla 10").map(({ name, isApproximate }) => [name, isApproximate])).toEqual([
    ["Rua Dupla, 10", undefined],
  ]);
});

it("offers a long road once to a driver near its middle, or far from all of it", () => {
  for (const near of [map.at("q"), movePoint(map.at("r"), 180, 10_000)]) {
    expect(search("estrada do paredao", near)).toHaveLength(1);
  }
});
