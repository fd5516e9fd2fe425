import fc from "fast-check";
import { beforeAll, expect, it } from "vitest";
import { compileAsciiMap } from "../../../../mapmaker/testing";
import { finishWork } from "../../map-package/work";
import { Router } from "../router";
import { searchLeg } from "../search-leg";
import { snap } from "../snapping";
import { avenue, highway, RUSH, street } from "../testing/drawn-roads";
import { breaksRule, referenceSearch } from "../testing/reference-search";

const ROWS = ["abcdef", "ghijkl", "mnopqr", "stuvwx", "ABCDEF"];
const COLUMNS = [...ROWS[0]].map((_, i) => ROWS.map((row) => row[i]).join(""));
const ROAD_TAGS = [highway, street, avenue, { ...street, oneway: "yes" }];
const BLOCKS = [...ROWS, ...COLUMNS].flatMap((road) => [...road.slice(1)].map((end, i) => road[i] + end));
const departS = Date.parse(RUSH) / 1000;

// Blocks of 60 km make trips of many hours, which take the search for ways round.
const GRIDS_M = [100, 20_000];
let grids;
beforeAll(async () => {
  const map = ROWS.map((row) => [...row].join("  ")).join("\n\n\n");
  const ways = Object.fromEntries([...ROWS, ...COLUMNS].map((road, i) => [road, ROAD_TAGS[i % 4]]));
  grids = await Promise.all(GRIDS_M.map((gridM) => compileAsciiMap({ map, ways, gridM, only: ["roads"] })));
});

const letter = fc.constantFrom(...ROWS.join(""));
const block = fc.constantFrom(...BLOCKS);
const change = fc.oneof(
  { weight: 4, arbitrary: fc.tuple(fc.constant("roadClosed"), block, fc.record({ oneWay: fc.boolean() })) },
  fc.tuple(fc.constant("speedLimit"), block, fc.record({ limitKmh: fc.constantFrom(20, 110) })),
  fc.tuple(
    fc.constant("newRoad"),
    fc.constantFrom("ah", "hq", "nC", "fk"),
    fc.constant({ roadClass: "trunk" }),
  ),
);
const jam = fc.tuple(block, fc.integer({ min: 10, max: 5000 }));

it("finds a route wherever the plain Dijkstra does, legal and as quick, under any overlays", () => {
  const overlays = [fc.array(change, { maxLength: 14, size: "max" }), fc.array(jam, { maxLength: 3 })];
  fc.assert(
    fc.property(fc.nat(1), letter, letter, ...overlays, (size, from, to, changes, jams) => {
      const { database, at } = grids[size];
      const router = new Router(database);
      const incidents = jams.map(([letters, delayS]) => ({
        segmentIds: router.segmentsAlong([...letters].map(at)),
        delayS,
        validUntil: "2027-02-01T00:00Z",
      }));
      const published = changes.map(([type, letters, attrs]) => {
        const coordinates = [...letters].map(at).map(({ lat, lon }) => [lon, lat]);
        return { type, attrs, publishedDate: "2027-01-05", geometry: { type: "LineString", coordinates } };
      });
      finishWork(router.setOverlays({ changes: published, incidents }));
      const costs = router.costsFor({});
      const [starts, ends] = [from, to].map((name) => snap(router.graph, { point: at(name) }).spots);
      const leg = { starts, ends, departS };
      const [{ path }, best] = [finishWork(searchLeg(costs, leg)), referenceSearch(costs, leg)];
      expect(!!path).toBe(!!best);
      if (!path) return;
      expect(breaksRule(costs, path.arcs)).toBe(false);
      expect(path.costS).toBeLessThanOrEqual(1.03 * best.costS + 0.01);
    }),
    { seed: 7, numRuns: 80 },
  );
});
