import { writeFileSync } from "node:fs";
import { join } from "node:path";
import { expect, it } from "vitest";
import { temporaryFolder } from "../testing";
import { readMeasuredSpeeds } from "./measured-speeds";

const HEADER = "way_id,direction,weekday,time,speed_kmh,until\n";

function read(text) {
  const file = join(temporaryFolder(), "speeds.csv");
  writeFileSync(file, text);
  return readMeasuredSpeeds(file);
}

const measuredBins = (kmhByBin) => [...kmhByBin.entries()].filter(([, kmh]) => !Number.isNaN(kmh));

it("puts a row in its own way, direction and bin", async () => {
  const speeds = await read(`${HEADER}5000000001,backward,Tue,00:20,12`);
  expect(measuredBins(speeds.kmhByBin(5000000001, false))).toEqual([[97, 12]]);
  expect(speeds.kmhByBin(5000000001, true)).toBeUndefined();
});

it("reads ranges of days and hours, past midnight too", async () => {
  const speeds = await read(`${HEADER}7,both,Sat-Sun,23:45,30,00:15`);
  expect(measuredBins(speeds.kmhByBin(7, true)).map(([bin]) => bin)).toEqual([0, 575, 576, 671]);
});

it("reads a Brazilian spreadsheet", async () => {
  const speeds = await read("Via;Sentido;Dia;Hora;Velocidade\n1.234;ida;segunda-feira;1h30;22,5");
  expect(measuredBins(speeds.kmhByBin(1234, true))).toEqual([[6, 22.5]]);
});

it("averages two measurements by their time", async () => {
  const speeds = await read(`${HEADER}7,,Mon,12:00 AM,20\n7,,Mon,00:05,60`);
  expect(speeds.kmhByBin(7, true)[0]).toBeCloseTo(30);
});

it("counts a row for both directions with each direction's own rows", async () => {
  const speeds = await read(`${HEADER}7,forward,Mon,00:00,20\n8,,Mon,00:00,90\n7,both,Mon,00:15,60`);
  expect(measuredBins(speeds.kmhByBin(7, true)).flat()).toEqual([0, 20, 1, 60]);
  expect(measuredBins(speeds.kmhByBin(7, false))).toEqual([[1, 60]]);
});

it.each([
  ["7,forward,1,08:00,20", /line 2: weekday is "1"/],
  ["7,north,Mon,08:00,20", /direction is "north"/],
  ["7,forward,Mon,25:00,20", /time is "25:00"/],
  ["7,forward,Mon,08:00,0", /speed_kmh is "0"/],
  ["1.2E+09,forward,Mon,08:00,20", /way_id is "1.2E\+09"/],
  ["", /has no speeds/],
])("refuses %j", (row, message) => expect(read(HEADER + row)).rejects.toThrow(message));
