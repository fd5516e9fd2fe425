import { expect, it } from "vitest";
import { fileWith } from "../testing/test-server";
import { readIncidents } from "./read-incidents";

const read = (validUntil, coordinates = [-49.27, -25.43]) =>
  readIncidents(
    fileWith({
      type: "Feature",
      geometry: { type: "Point", coordinates },
      properties: { delayS: 60, validUntil },
    }),
  );

it.each([
  "2027-01-06T21:00:00.000Z",
  "2027-01-06T18:00-03:00",
  "2027-01-06 18:00:00-03",
  "2027-01-06 18:00:00 -0300",
])("reads the end %s", async (time) =>
  expect((await read(time))[0].validUntil).toEqual(new Date("2027-01-06T21:00Z")),
);

it.each(["2027-01-06T18:00:00", "2027-01-06", "06/01/2027 18:00-03:00"])(
  "does not guess what %s means",
  (time) =>
    expect(read(time)).rejects.toThrow(
      "feature 1, properties.validUntil: expected an ISO time with its zone",
    ),
);

it("refuses a position given as latitude, longitude", () =>
  expect(read("2027-01-06T21:00Z", [-25.43, -49.27])).rejects.toThrow("swapped"));

it("reads a feature as GIS tools export it", async () => {
  const line = [
    [-49.27, -25.43],
    [-49.28, -25.43],
  ];
  const exported = (coordinates) =>
    readIncidents(
      fileWith({
        type: "Feature",
        geometry: { type: "MultiLineString", coordinates },
        properties: { DELAY_S: "60", valid_until: "2027-01-06T21:00Z" },
      }),
    );
  expect(await exported([line])).toMatchObject([
    { delayS: 60, geometry: { type: "LineString", coordinates: line } },
  ]);
  await expect(exported([line, line])).rejects.toThrow(
    "feature 1, geometry.type: expected one LineString or Point",
  );
});
