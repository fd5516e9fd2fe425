import { expect, it } from "vitest";
import { readTable } from "../input/read-table";
import { describeWithShared, sharedPath } from "../testing";
import { utcOffsetMinAt } from "./time-zone";

it.each([
  ["Fernando de Noronha", -3.85, -32.42, -2],
  ["Curitiba", -25.43, -49.27, -3],
  ["Manaus", -3.1, -60.02, -4],
  ["Rio Branco", -9.97, -67.81, -5],
  ["Heidelberg", 49.41, 8.69, 1],
  ["Delhi", 28.61, 77.21, 5.5],
])("knows the time in %s", (_, lat, lon, hours) => expect(utcOffsetMinAt(lat, lon)).toBe(hours * 60));

describeWithShared("time zones of Brazil's towns", () => {
  // The list gives a municipality one zone. The legal line cuts these six, and their towns lie east of it.
  const SPLIT = ["Boca do Acre", "Itamarati", "Jutaí", "Lábrea", "Pauini", "São Paulo de Olivença"];
  const HOURS = {
    "America/Noronha": -2,
    "America/Sao_Paulo": -3,
    "America/Porto_Velho": -4,
    "America/Rio_Branco": -5,
  };

  it("agree with the list of municipalities", async () => {
    const columns = { required: { name: [], lat: [], lon: [], time_zone: [] } };
    const towns = await readTable(sharedPath("data/municipalities.csv"), columns);
    const differing = towns.filter(
      (town) => utcOffsetMinAt(town.number("lat"), town.number("lon")) !== HOURS[town.text("time_zone")] * 60,
    );
    expect(towns).toHaveLength(5570);
    expect(differing.map((town) => town.text("name"))).toEqual(SPLIT);
  });
});
