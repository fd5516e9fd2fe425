import { expect, it } from "vitest";
import { writtenDistance, writtenDuration, speedInUnits } from "./formats";

it.each([
  [43, "40 m", "150 ft"],
  [338, "350 m", "0.2 mi"],
  [990, "1 km", "0.6 mi"],
  [1520, "1,5 km", "0.9 mi"],
  [9960, "10 km", "6.2 mi"],
  [2_140_400, "2.140 km", "1,330 mi"],
])("shows %i m as %s or %s", (distanceM, metric, imperial) => {
  expect(writtenDistance(distanceM, { language: "pt-BR", units: "km" })).toBe(metric);
  expect(writtenDistance(distanceM, { language: "en", units: "mi" })).toBe(imperial);
});

it("shows durations in hours and minutes", () => {
  const durationsS = [5, 725, 3590, 3900];
  expect(durationsS.map((durationS) => writtenDuration(durationS))).toEqual([
    "1 min",
    "12 min",
    "1 h",
    "1 h 05 min",
  ]);
});

it("converts speeds", () => {
  expect([speedInUnits(80, "km"), speedInUnits(80, "mi")]).toEqual([80, 50]);
});
