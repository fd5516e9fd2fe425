import { beforeAll, expect, it } from "vitest";
import { compileAsciiMap, compiledExtract, describeWithShared } from "../../../../mapmaker/testing";
import { movePoint } from "../../geo/coordinates";
import { finishWork } from "../../map-package/work";
import { PathSearch } from "../path-search";
import { Router } from "../router";
import { snap } from "../snapping";
import { ban, drawnRoads, highway, NIGHT, street } from "../testing/drawn-roads";
import { closureAt, closureHalfway, seededLegs } from "../testing/reference-comparison";
import { referenceSearch } from "../testing/reference-search";
import { Guides } from "./guide";

const departS = Date.parse(NIGHT) / 1000;
const LONG_TRIP = {
  gridM: 10_000,
  map: `
    s-------------------a-m-b-------------------t
                        c---d`,
  ways: { sa: highway, amb: highway, bt: highway, acdb: street },
  only: ["roads"],
};
let country;
beforeAll(async () => void (country = await compileAsciiMap(LONG_TRIP)));

/** The wary estimate from the first junction, and the true cost. */
function estimateWith(changes, incidents = []) {
  const router = new Router(country.database);
  finishWork(router.setOverlays({ changes, incidents }));
  const costs = router.costsFor({});
  const [starts, ends] = [..."st"].map((letter) => snap(router.graph, { point: country.at(letter) }).spots);
  const leg = { starts, ends, departS };
  const { estimates } = finishWork(finishWork(Guides.of(costs, leg)).wary(1.3));
  const estimateS = Math.min(...starts.map(({ arc }) => estimates.costS(router.graph.head(arc))));
  return { estimateS, trueS: referenceSearch(costs, leg).costS, router };
}

it("counts the way round a closure in its estimates", () => {
  const [open, closed] = [estimateWith([]), estimateWith([closureAt(country.at("m"))])];
  expect(closed.trueS).toBeGreaterThan(open.trueS + 1800);
  expect(closed.estimateS - open.estimateS).toBeCloseTo(closed.trueS - open.trueS, -2);
});

it("counts a jam that is quicker to sit through than to drive round", () => {
  const open = estimateWith([]);
  const segmentIds = open.router.segmentsAlong([country.at("a"), country.at("b")]);
  const jammed = estimateWith([], [{ segmentIds, delayS: 900, validUntil: "2027-01-07T00:00Z" }]);
  expect(jammed.trueS - open.trueS).toBeCloseTo(900, -1);
  expect(jammed.estimateS - open.estimateS).toBeCloseTo(900, -1);
});

it("forgets a closure that was lifted", () => {
  const closure = closureAt(country.at("m"));
  const lifted = { ...closure, publishedDate: "2027-01-06", attrs: { reopened: true } };
  expect(estimateWith([closure]).router.graph.obstacles.isEmpty).toBe(false);
  expect(estimateWith([closure, lifted]).router.graph.obstacles.isEmpty).toBe(true);
});

it("reroutes a long trip among closures as a fresh search would", () => {
  const changes = [closureAt(country.at("m"))];
  const [driving, fresh] = [estimateWith(changes).router, estimateWith(changes).router];
  const trip = { from: country.at("s"), to: country.at("t"), departAtMs: 1000 * departS };
  finishWork(driving.fastest(trip));
  const from = movePoint(trip.from, 90, 20_000);
  for (const laterS of [900, 12 * 3600]) {
    const reroute = { ...trip, from, headingDeg: 90, departAtMs: 1000 * (departS + laterS) };
    expect(finishWork(driving.fastest(reroute))).toEqual(finishWork(fresh.fastest(reroute)));
  }
  const elsewhere = { ...trip, from, headingDeg: 90, to: country.at("c") };
  expect(finishWork(driving.fastest(elsewhere)).distanceM).toBeCloseTo(190_000, -3);
});

it("goes round the block where a turn is banned hours from both ends", async () => {
  const { path } = await drawnRoads({
    gridM: 400,
    map: `
      s${"-".repeat(400)}w-a-b
      ${" ".repeat(401)}  c-d${"\n".repeat(400)}
      ${" ".repeat(401)}  t`,
    ways: { sw: highway, wa: highway, ab: street, bdc: street, ac: highway, ct: highway },
    relations: [ban("wa", "a", "ac", { restriction: "no_right_turn" })],
  });
  expect(path("s", "t")).toBe("swabdct");
});

describeWithShared("the search for ways round", () => {
  it.each(["rs-rural-toll", "brasilia", "porto-alegre"])(
    "is within a hundredth of the best among closures in %s",
    async (name) => {
      const router = new Router((await compiledExtract(name, ["roads"])).database);
      const legs = seededLegs(router.graph, 15, 3).map((ends) => ({ ...ends, departS }));
      const changes = legs.flatMap((leg) => closureHalfway(router.graph, leg));
      finishWork(router.setOverlays({ changes, incidents: [] }));
      const costs = router.costsFor({});
      const ratios = legs.flatMap((leg) => {
        const best = referenceSearch(costs, leg);
        if (!best) return [];
        const { estimates } = finishWork(finishWork(Guides.of(costs, leg)).wary(1.3));
        const search = new PathSearch(costs, leg, estimates, { estimateWeight: 1.015, maxLabels: 20_000 });
        return finishWork(search.run()).path.costS / best.costS;
      });
      expect(ratios.length).toBeGreaterThan(10);
      expect(Math.max(...ratios)).toBeLessThan(1.01);
    },
  );
});
