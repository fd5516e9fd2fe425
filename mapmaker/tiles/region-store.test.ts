import { join } from "node:path";
import { expect, it } from "vitest";
import { temporaryFolder } from "../testing";
import { RegionStore } from "./region-store";
import { featureOf, LINE, tileUnits } from "./tile-feature";

it("gives the same regions however often it spills to disk", () => {
  const regionsWith = (bufferBytes) => {
    const store = new RegionStore(join(temporaryFolder(), "spill"), bufferBytes);
    const size = tileUnits(11);
    for (let i = 0; i < 50; i++) {
      const traits = { layer: "roads", shape: LINE, minZoom: 12, properties: { name: `Rua ${i}` } };
      store.add(featureOf(traits, [[700.5 * size, 1100.5 * size + i, 702.5 * size, 1100.5 * size + i]]));
    }
    return [...store.read()];
  };
  const regions = regionsWith(100);
  expect(regions.map(({ tile, features }) => [tile.x, features.length])).toEqual([
    [700, 50],
    [701, 50],
    [702, 50],
  ]);
  expect(regions).toEqual(regionsWith(Infinity));
});
