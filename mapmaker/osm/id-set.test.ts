import fc from "fast-check";
import { expect, it } from "vitest";
import { IdSet } from "./id-set";

const anId = fc.oneof(
  fc.integer({ min: -40, max: 40 }),
  fc.integer({ min: 65_500, max: 65_600 }),
  fc.integer({ min: -(2 ** 45), max: 2 ** 45 }),
);

it("numbers any ids densely, in ascending order, whatever order they came in", () => {
  const property = fc.property(fc.array(anId, { size: "large" }), fc.array(anId), (added, others) => {
    const set = new IdSet();
    expect(added.map((id) => set.add(id))).toEqual(added.map((id, i) => added.indexOf(id) === i));
    set.seal();
    const sorted = [...new Set(added)].sort((a, b) => a - b);
    const asked = [...added, ...others];
    expect(asked.map((id) => set.indexOf(id))).toEqual(asked.map((id) => sorted.indexOf(id)));
    expect(set.size).toBe(sorted.length);
  });
  fc.assert(property, { seed: 1 });
});
