import fc from "fast-check";
import { expect, it } from "vitest";
import { packColumns, unpackColumns } from "./columns";
import { driveTimeS } from "./speed-profile";
import { BINS_PER_WEEK } from "./week-time";

it("reads back packed columns, wherever the blob lies in memory", () => {
  const list = fc
    .constantFrom(0, 255, 65_535, 2 ** 32 - 1)
    .chain((max) => fc.array(fc.nat(1).map((bit) => bit * max)));
  fc.assert(
    fc.property(fc.array(list), fc.nat(3), (lists, offset) => {
      const blob = Uint8Array.of(...new Uint8Array(offset), ...packColumns(lists)).subarray(offset);
      const columns = unpackColumns(blob, lists.length);
      expect(lists.map((values, i) => [...columns[i].subarray(0, values.length)])).toEqual(lists);
    }),
    { seed: 1 },
  );
});

it("never lets a later departure arrive earlier", () => {
  const factors = fc.array(fc.integer({ min: 1, max: 9 }), { minLength: 1 });
  fc.assert(
    fc.property(factors, fc.nat(5000), fc.nat(2e9), fc.nat(2000), (cycle, freeFlowS, epochS, laterS) => {
      const profile = Float32Array.from({ length: BINS_PER_WEEK }, (_, bin) => cycle[bin % cycle.length]);
      const arrivalS = (leaveS) => leaveS + driveTimeS(freeFlowS, profile, leaveS, -180);
      expect(arrivalS(epochS + laterS)).toBeGreaterThanOrEqual(arrivalS(epochS) - 1e-3);
    }),
    { seed: 1 },
  );
});
