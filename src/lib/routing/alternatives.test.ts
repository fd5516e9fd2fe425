import { expect, it } from "vitest";
import { compiledExtract, describeWithShared } from "../../../mapmaker/testing";
import { openMapEngine } from "../engine/map-engine";
import { finishWork } from "../map-package/work";
import { Router } from "./router";
import { avenue, drawnRoads, requestFor, RUSH } from "./testing/drawn-roads";
import { seededLegs } from "./testing/reference-comparison";

function offered(engine, request) {
  const { route } = finishWork(engine.route(request));
  return route ? [route, ...finishWork(engine.alternatives(request, route))] : [];
}

async function offeredOn(map, ways) {
  const { engine, at } = await drawnRoads({ gridM: 300, map, ways });
  return offered(engine, requestFor(at("s"), at("t")));
}

const named = (name, tags = {}) => ({ ...avenue, name, ...tags });

it("names each alternative by the road that sets it apart, and marks its tolls", async () => {
  const routes = await offeredOn(
    `
                      c-----------------d
      s---------------a-----------------b-----t
                      e-----------------f`,
    { sabt: named("Central"), acdb: named("Norte"), aefb: named("Sul", { toll: "yes" }) },
  );
  expect(
    routes.map(({ viaName, hasTolls, isAlternative }) => [viaName, hasTolls, isAlternative]).sort(),
  ).toEqual([
    ["Central", false, false],
    ["Norte", false, true],
    ["Sul", true, true],
  ]);
});

it.each([
  ["is over 30% slower", `s-a--------b-t${"\n".repeat(6)}  c--------d`],
  ["shares over 70% of the way", `s--------a---b--------t\n         c---d`],
])("offers no route that %s", async (_, map) => {
  expect(await offeredOn(map, { sabt: avenue, acdb: avenue })).toHaveLength(1);
});

describeWithShared("alternatives in Brasília", () => {
  it("are close in time, mostly on other roads, and drive no road twice", async () => {
    const { database } = await compiledExtract("brasilia", ["roads"]);
    const engine = openMapEngine(database);
    const { graph } = new Router(database);
    const offers = seededLegs(graph, 20, 5).map((leg) => {
      const [from, to] = [leg.starts, leg.ends].map(([{ arc }]) => graph.position(graph.head(arc)));
      return offered(engine, requestFor(from, to, { departAt: RUSH }));
    });
    expect(offers.filter((routes) => routes.length > 1).length).toBeGreaterThan(10);
    for (const [fastest, ...others] of offers) {
      for (const { segments, durationS, distanceM } of others) {
        const shared = segments.filter(({ id }) => fastest.segments.some((taken) => taken.id === id));
        expect(durationS).toBeLessThanOrEqual(1.3 * fastest.durationS);
        expect(shared.reduce((sum, { lengthM }) => sum + lengthM, 0)).toBeLessThan(0.705 * distanceM);
        expect(new Set(segments.map(({ id }) => id >> 1)).size).toBe(segments.length);
      }
    }
  });
});
