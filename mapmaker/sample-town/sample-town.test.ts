import { join } from "node:path";
import { expect, it } from "vitest";
import { readOsm } from "../osm/read-osm";
import { readWayRules } from "../road-rules/way-rules";
import { temporaryFolder } from "../testing";
import { writeSampleTown } from "./sample-town";
import { EAST_WEST_STREETS } from "./town-roads";

it("lets a car drive from any road of the town to any other", async () => {
  const scratchDir = temporaryFolder();
  const path = join(scratchDir, "town.osm.pbf");
  writeSampleTown(path);
  const steps = [];
  const roads = {
    relation() {},
    node() {},
    wantsWay: (_id, tags) => readWayRules(tags) !== undefined,
    way({ tags, nodeIds }) {
      const { forward, backward } = readWayRules(tags);
      nodeIds.slice(1).forEach((id, i) => {
        if (forward.isOpen) steps.push([nodeIds[i], id]);
        if (backward.isOpen) steps.push([id, nodeIds[i]]);
      });
    },
  };
  await readOsm([{ path, name: "town" }], [roads], { scratchDir, skip() {}, progress() {} });

  const nodeCount = new Set(steps.flat()).size;
  expect(nodeCount).toBeGreaterThan(EAST_WEST_STREETS.length ** 2);
  for (const [from, to] of [
    [0, 1],
    [1, 0],
  ]) {
    const reached = new Set([steps[0][0]]);
    for (const id of reached) for (const step of steps) if (step[from] === id) reached.add(step[to]);
    expect(reached.size).toBe(nodeCount);
  }
});
