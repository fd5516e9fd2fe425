import fc from "fast-check";
import { expect, it } from "vitest";
import { WordIndex } from "./word-index";

const NEAR = { lat: -25, lon: -49 };
const word = fc.constantFrom("posto", "postal", "padaria", "central", "centro", "br", "116");

it("gives the nearest places that have every typed word, as a scan of all would", () => {
  fc.assert(
    fc.property(
      fc.array(fc.array(word, { minLength: 1 }), { maxLength: 60 }),
      fc.array(word, { minLength: 1, maxLength: 2 }),
      (names, words) => {
        const places = names.map((name, i) => ({
          id: `${i}`,
          name: name.join(" "),
          address: "",
          lat: NEAR.lat + (i + 1) / 100,
          lon: NEAR.lon,
        }));
        const index = new WordIndex();
        for (const place of [...places].reverse()) index.add(place);
        const typed = words.map((whole) => whole.slice(0, 4));
        const scanned = places.filter((_, i) =>
          typed.every((start) => names[i].some((whole) => whole.startsWith(start))),
        );
        expect(index.nearest(typed.join(" ").toUpperCase(), NEAR, 5)).toEqual(scanned.slice(0, 5));
      },
    ),
    { seed: 1 },
  );
});

it("takes any text, as a name or as a search", () => {
  fc.assert(
    fc.property(fc.string({ unit: "binary" }), (text) => {
      const index = new WordIndex();
      const place = { id: "1", name: `Posto ${text}`, address: "", ...NEAR };
      index.add(place);
      expect(index.nearest(place.name, NEAR, 5)).toEqual([place]);
    }),
    { seed: 1 },
  );
});
