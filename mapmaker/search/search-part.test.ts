import fc from "fast-check";
import { beforeAll, describe, expect, it } from "vitest";
import { distanceM } from "@/lib/geo/coordinates";
import { openPlaceIndex } from "@/lib/search/place-index";
import { compileAsciiMap, compiledExtract, describeWithShared } from "../testing";

const street = (name, tags = {}) => ({ highway: "residential", name, ...tags });
const house = (name, number, tags = {}) => ({ "addr:street": name, "addr:housenumber": number, ...tags });
const XV = "Rua XV de Novembro";

describe("two towns with streets of one name", () => {
  let map, index;
  const first = (text, near = "a") => index.search({ text, near: map.at(near) })[0];
  const expectAt = (result, letter, withinM = 5) =>
    expect(distanceM(result, map.at(letter))).toBeLessThan(withinM);

  beforeAll(async () => {
    const gap = " ".repeat(200);
    map = await compileAsciiMap({
      gridM: 100,
      map: `
        1 3 2   4  ${gap}  5 6
        a-------b  ${gap}  e-f-g
        C N F   P  ${gap}    L G
        c---h---d  ${gap}
        i---j---k  ${gap}  m-n-o
        p---q---r  `,
      ways: {
        ab: street(XV),
        efg: street("Rua Quinze de Novembro"),
        chd: street("Avenida Doutor Luiz de Souza", { old_name: "Avenida das Araucárias" }),
        ijk: { highway: "trunk", name: "Linha Verde", ref: "BR-116;BR-476" },
        pqr: street("Travessa Luiz de Souza"),
        mno: street("Rua Curitiba"),
      },
      nodes: {
        1: house(XV, "100", { "addr:postcode": "80020-310" }),
        2: house("R. XV de Novembro", "500"),
        4: house(XV, "900 B"),
        5: house("Rua Quinze de Novembro", "100"),
        6: house("Rua Quinze de Novembro", "300", { "addr:postcode": "83800000" }),
        C: { place: "city", name: "Curitiba", population: "200000", "IBGE:GEOCODIGO": "4106902" },
        L: { place: "town", name: "São José da Lapa", population: "40000", "IBGE:GEOCODIGO": "4213" },
        N: { place: "suburb", name: "Centro" },
        F: { amenity: "fuel" },
        G: { amenity: "fuel", name: "Ipiranga" },
        P: { amenity: "pharmacy", name: "Drogaria São João", ...house(XV, "s/n") },
      },
      only: ["search"],
    });
    index = openPlaceIndex(map.database);
  });

  it.each([
    "R. XV de Novembro, 100 - Centro, Curitiba - PR, 80020-310",
    "rua quinze de novembro 100",
    "15 novembro 100",
    "RUA XV DE NOVEMBRO Nº 100 APTO 12, BRASIL",
    "100 Rua XV de Novembro, Curitiba",
    "Casa da Ana, Rua XV de Novembro, 100",
    "80020310 100",
  ])("finds the house in %s", (text) => {
    expect(first(text)).toMatchObject({
      kind: "address",
      name: `${XV}, 100`,
      address: "Centro, Curitiba - PR",
    });
    expect(first(text).isApproximate ?? first(text).isPartialMatch).toBeUndefined();
    expectAt(first(text), "1");
  });

  it("prefers the named town, then the CEP's, then the nearest", () => {
    expectAt(first("rua xv de novembro 100", "e"), "5");
    expectAt(first("rua xv de novembro 100 curitiba", "e"), "1");
    expectAt(first("rua xv de novembro 100 sao jose da lapa sc"), "5");
    expectAt(first("rua xv de novembro, 100, sao jose da l"), "5");
    expectAt(first("rua xv de novembro, 100, 83800-000"), "5");
  });

  it("interpolates a number on the nearest street, though another town has it mapped", () => {
    const result = first("rua xv de novembro 300");
    expect(result).toMatchObject({ name: `${XV}, 300`, isApproximate: true });
    expectAt(result, "3");
  });

  it("tells 900B from 900, and marks a number on a street that has none", () => {
    expect(first("rua xv de novembro 900b").isApproximate).toBeUndefined();
    expect(first("rua xv de novembro 900").isApproximate).toBe(true);
    expect(first("linha verde 55")).toMatchObject({ name: "Linha Verde, 55", isApproximate: true });
  });

  it.each([
    ["rua quin", XV],
    ["rua x", XV],
    ["av", "Avenida Doutor Luiz de Souza"],
    ["av dr luis sousa", "Avenida Doutor Luiz de Souza"],
    ["av luiz de souza", "Avenida Doutor Luiz de Souza"],
    ["tv luiz de souza", "Travessa Luiz de Souza"],
    ["araucarias", "Avenida Doutor Luiz de Souza"],
    ["BR 116", "BR-116"],
    ["br476 km 20", "BR-476"],
    ["curi", "Curitiba"],
    ["rua curitiba", "Rua Curitiba"],
    ["lapa", "São José da Lapa"],
    ["centro", "Centro"],
    ["80020-310", XV],
    ["posto", "Posto de combustível"],
    ["gas station near me", "Posto de combustível"],
    ["posto ipiranga", "Ipiranga"],
    ["postos em sao jose da lapa", "Ipiranga"],
    ["farmácia", "Drogaria São João"],
    ["farmacia s joao", "Drogaria São João"],
    ["-25,4312 -49,2701", "-25.43120, -49.27010"],
  ])("%s gives %s", (text, name) => expect(first(text)?.name).toBe(name));

  it.each([
    "Rua XV de Novembro, 100, Blumenau",
    "Rua XV de Outubro, 100",
    "Rua Luiz, 5,",
    "Linha Verde, São José da Lapa",
    "80020-999",
  ])("marks its answer to %s as partial", (text) => expect(first(text).isPartialMatch).toBe(true));

  it("takes any text", () => {
    const syntax = fc.string({
      unit: fc.constantFrom(
        ..."\"'*^:()-+,. _%\0",
        "AND ",
        "NEAR",
        "rua ",
        "de ",
        "1",
        "_k4",
        "constructor ",
      ),
    });
    fc.assert(
      fc.property(fc.oneof(syntax, fc.string({ unit: "binary" })), (text) =>
        index.search({ text }).every(({ name, lat, lon }) => name !== "" && Number.isFinite(lat + lon)),
      ),
      { seed: 1, numRuns: 1000 },
    );
    expect(index.search({ text: "x ".repeat(500_000) }).length).toBeLessThanOrEqual(20);
    expect(index.search({ text: " " })).toEqual([]);
  });
});

it("names the town by its border, not by the nearest centre", async () => {
  const border = (name, level, way, tags = {}) => ({
    tags: { type: "boundary", boundary: "administrative", admin_level: level, name, ...tags },
    members: way.map((part) => [part, "outer"]),
  });
  const { database } = await compileAsciiMap({
    gridM: 200,
    map: `
      a-----------b-----c
      |W      xy  | zvE |
      d-----------e-----f`,
    ways: { bade: {}, be: {}, bcfe: {}, xy: street("Rua Um"), zv: street("Rua Um") },
    nodes: { W: { place: "village", name: "Oeste" }, E: { place: "city", name: "Leste" } },
    relations: [
      border("Oeste", "8", ["bade", "be"]),
      border("Leste", "8", ["bcfe", "be"]),
      border("Cortada", "8", ["bade", "missing"]),
      border("Paraná", "4", ["bade", "bcfe"], { "ISO3166-2": "BR-PR" }),
    ],
    only: ["search"],
  });
  const results = openPlaceIndex(database).search({ text: "rua 1" });
  expect(results.map(({ address }) => address).sort()).toEqual(["Leste - PR", "Oeste - PR"]);
});

describeWithShared("real maps", () => {
  it.each([
    [
      "curitiba-centro",
      "R. XV de Novembro, 362 - Centro, Curitiba - PR, 80020-310",
      "Rua XV de Novembro, 362",
    ],
    ["curitiba-centro", "rua quinze de novembro", "Rua XV de Novembro"],
    ["curitiba-centro", "80020310", "Rua XV de Novembro"],
    ["curitiba-centro", "shopping estacao", "Shopping Estação"],
    ["sao-paulo-centro-roads", "av paulista 1000", "Avenida Paulista, 1000"],
    ["sao-paulo-centro-roads", "consolacao", "Rua da Consolação"],
    ["brasilia", "shis qi 7 conj 15", "SHIS QI 7 Conjunto 15"],
    ["fortaleza", "BR 116", "BR-116"],
  ])("%s: %s", async (extract, text, name) => {
    const { database } = await compiledExtract(extract, ["search"]);
    expect(openPlaceIndex(database).search({ text })[0].name).toBe(name);
  });

  it("finds the nearest of thousands of matches", async () => {
    const index = openPlaceIndex((await compiledExtract("fortaleza", ["search"])).database);
    for (const near of [
      { lat: -3.73, lon: -38.5 },
      { lat: -3.83, lon: -38.59 },
    ]) {
      const results = index.search({ text: "rua jo", near });
      expect(results.slice(0, 5).filter((result) => distanceM(result, near) < 1500)).toHaveLength(5);
    }
    expect(index.search({ text: "rua sa", near: { lat: -30, lon: -51 } })).toHaveLength(20);
  });
});
