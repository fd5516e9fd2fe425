import fc from "fast-check";
import { expect, it } from "vitest";
import { movePoint } from "@/lib/geo/coordinates";
import { readWayRules } from "../road-rules/way-rules";
import { RoadDensity } from "./road-density";
import { modelSpeed, WEEK_CONGESTION } from "./speed-model";

const HIGHWAYS = [
  "motorway",
  "trunk",
  "primary",
  "secondary",
  "tertiary",
  "unclassified",
  "residential",
  "service",
];
const share = fc.double({ min: 0, max: 1, noNaN: true });
const surroundings = fc.record({ builtUp: share, citySize: share });

function speedOf(tags, around) {
  const rules = readWayRules(tags);
  return modelSpeed(rules, rules.forward.road, around);
}

it("never makes a lesser road faster in the same place", () => {
  fc.assert(
    fc.property(surroundings, (around) => {
      const speeds = HIGHWAYS.map((highway) => speedOf({ highway }, around).freeFlowKmh);
      expect(speeds).toEqual([...speeds].sort((a, b) => b - a));
    }),
    { seed: 1 },
  );
});

it("keeps within the limit, with a slowdown that packages can store", () => {
  fc.assert(
    fc.property(
      fc.constantFrom(...HIGHWAYS),
      fc.integer({ min: 5, max: 160 }),
      surroundings,
      (highway, limit, around) => {
        const { freeFlowKmh, rushSlowdown } = speedOf({ highway, maxspeed: String(limit) }, around);
        expect(freeFlowKmh).toBeGreaterThan(0);
        expect(freeFlowKmh).toBeLessThanOrEqual(limit);
        expect(rushSlowdown * 20).toBeCloseTo(Math.round(rushSlowdown * 20));
        expect(rushSlowdown).toBeLessThanOrEqual(1.5);
      },
    ),
    { seed: 1 },
  );
});

it("tells a city from a highway in open country, which has no rush hour", () => {
  const density = new RoadDensity();
  const { road } = readWayRules({ highway: "residential" }).forward;
  const city = { lat: -25.4, lon: -49.3 };
  const country = { lat: -24, lon: -52 };
  for (let north = -80; north < 80; north++) {
    for (let east = -80; east < 80; east++) {
      const { lat, lon } = movePoint(movePoint(city, 0, north * 100), 90, east * 100);
      density.add(lat, lon, 200, road);
    }
  }
  density.add(country.lat, country.lon, 20_000, road);
  expect(density.surroundingsAt(city.lat, city.lon)).toEqual({ builtUp: 1, citySize: 1 });
  expect(speedOf({ highway: "trunk" }, density.surroundingsAt(country.lat, country.lon)).rushSlowdown).toBe(
    0,
  );
});

it("has empty nights, a higher evening than morning, quieter weekends and no jumps", () => {
  const at = (day, hour) => WEEK_CONGESTION[day * 96 + hour * 4];
  const [wednesday, sunday] = [2, 6];
  expect(at(wednesday, 3)).toBe(0);
  expect(at(wednesday, 18.5)).toBeGreaterThan(at(wednesday, 8.5));
  expect(at(sunday, 18.5)).toBeLessThan(at(wednesday, 12));
  expect(Math.max(...WEEK_CONGESTION)).toBeLessThanOrEqual(1);
  expect(
    Math.max(...WEEK_CONGESTION.map((value, bin) => Math.abs(value - WEEK_CONGESTION.at(bin - 1)))),
  ).toBeLessThan(0.15);
});
