import { expect, it } from "vitest";
import { parseAvoid, parseIsoTime, parseLatLon } from "./option-parsers";

it.each([
  "-25.43,-49.27",
  " -25.43, -49.27 ",
  "(-25.43 -49.27)",
  "-25,43;-49,27",
  "-25,43, -49,27",
  "-25,43,-49,27",
  "−25.43°,−49.27°",
])("reads the point %j", (text) => expect(parseLatLon(text)).toEqual({ lat: -25.43, lon: -49.27 }));

it.each(["", "-25.43", "-25.43,", "a,b", "1,2,3", "91,0", "0,181", "0x10,1"])(
  "refuses the point %j",
  (text) => {
    expect(() => parseLatLon(text)).toThrow(/LAT,LON|Latitude/);
  },
);

it.each([
  ["2027-01-06T08:00:00-03:00", -180],
  ["2027-01-06T08:00+0530", 330],
  ["2027-01-06T08:00:00.000Z", 0],
  ["2027-01-06 08:00", undefined],
])("reads the time %s", (text, utcOffsetMin) => {
  expect(parseIsoTime(text)).toEqual({ clockMs: Date.UTC(2027, 0, 6, 8), utcOffsetMin });
});

it.each(["06/01/2027 08:00", "2027-02-30T08:00", "2027-01-06T25:00", "8"])("refuses the time %s", (text) => {
  expect(() => parseIsoTime(text)).toThrow(/ISO time/);
});

it("adds up repeated avoid options, and refuses unknown ones", () => {
  expect(parseAvoid("Unpaved", parseAvoid("tolls"))).toEqual(["tolls", "unpaved"]);
  expect(() => parseAvoid("ferries")).toThrow(/tolls/);
});
