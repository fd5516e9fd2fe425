import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { cardinalWords } from "../directions/speech/number-words";
import { packHouses, unpackHouses } from "./house-list";
import { ENTRY_KINDS } from "./index-format";
import { packLabels, unpackLabel } from "./label-page";
import { listFilter } from "./list-filter";
import { nameKey, splitWords } from "./words";

const SEEDED = { seed: 1, numRuns: 300 };

describe("name keys", () => {
  it.each([
    ["XV de Novembro", "quinze novembro"],
    ["1º de Maio", "Primeiro de Maio"],
    ["1o de maio", "01 de Maio"],
    ["Vinte e Quatro de Maio", "24 DE MAIO"],
    ["Dom Pedro II", "dom pedro segundo"],
    ["Pio X", "pio 10"],
    ["Dr. Luiz de Souza Mello", "doutor luis sousa melo"],
    ["N. Sra. da Luz", "Nossa Senhora da Luz"],
    ["Olho d'Água", "olho agua"],
    ["BR-116", "br116"],
    ["BR-020", "BR 20"],
    ["Consolação".normalize("NFD"), "consolacao"],
  ])("%s is %s", (one, other) => expect(nameKey(one)).toBe(nameKey(other)));

  it("keeps a letter that is a street's whole name", () => {
    expect(["Rua E", "Rua X", "Rua V"].map(nameKey)).toEqual(["rua e", "rua x", "rua v"]);
  });

  it("reads every spelled number below a thousand", () => {
    for (let value = 1; value < 1000; value++) expect(nameKey(cardinalWords(value))).toBe(String(value));
  });

  it("makes keys that are safe in an FTS5 expression", () => {
    const isSafe = (text) => splitWords(text).every(({ key }) => /^[a-z0-9]+$/.test(key));
    fc.assert(fc.property(fc.oneof(fc.string(), fc.string({ unit: "binary" })), isSafe), SEEDED);
  });
});

describe("stored lists", () => {
  it("give labels back as they were", () => {
    const rest = fc.string({
      unit: fc.constantFrom("a", "b", " ", "ç", ";", "😀", "😁"),
      minLength: 1,
      maxLength: 100,
    });
    const text = fc.tuple(fc.constantFrom("", "Rua ", "Praça "), rest).map((parts) => parts.join(""));
    const label = fc.record({
      kind: fc.constantFrom(...ENTRY_KINDS),
      names: text,
      street: fc.option(text, { nil: "" }),
    });
    fc.assert(
      fc.property(fc.array(label, { maxLength: 16 }), (labels) => {
        const stored = Buffer.from(packLabels(labels)).toString();
        expect(labels.map((_, i) => unpackLabel(stored, i))).toEqual(labels);
      }),
      SEEDED,
    );
  });

  it("give houses back as they were", () => {
    const street = { lat: -25.43, lon: -49.27, areaId: 7 };
    const houses = [
      { number: 10, letter: "", lat: -25.43012, lon: -49.27034, areaId: 7 },
      { number: 977, letter: "B", lat: -25.42, lon: -49.28, areaId: 3 },
    ];
    expect(unpackHouses(packHouses(houses, street), street)).toEqual(houses);
  });
});

it("filters a list by the starts of its words", () => {
  const filter = listFilter(["João, Rua XV de Novembro", "Ana, Avenida Sete"], (text) => text);
  expect(filter("joa quinze")).toEqual(["João, Rua XV de Novembro"]);
  expect(filter("av 7")).toEqual(["Ana, Avenida Sete"]);
  expect(filter("oao")).toEqual([]);
  expect(filter("")).toHaveLength(2);
});
