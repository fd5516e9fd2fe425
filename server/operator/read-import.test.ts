import { truncateSync } from "node:fs";
import { expect, it } from "vitest";
import { describeWithShared, sharedPath } from "../../mapmaker/testing";
import { fileWith } from "../testing/test-server";
import { readImport } from "./read-import";

it("refuses a file past the limits", async () => {
  const huge = fileWith("");
  truncateSync(huge, 32_000_001);
  await expect(readImport("places", huge)).rejects.toThrow("over the limit of 32 MB");
  const long = fileWith(`lat,lon\n${"1,1\n".repeat(100_001)}`);
  await expect(readImport("cameras", long)).rejects.toThrow("over the limit of 100,000 rows");
  const features = Array(100_001).fill(null);
  await expect(readImport("incidents", fileWith({ features }))).rejects.toThrow("100,000 entries");
});

it("reads a camera's bearing and limit with their units", async () => {
  const read = (cells) =>
    readImport("cameras", fileWith(`Latitude;Longitude;Rumo;Limite\n-25,5;-49,5;${cells}`));
  expect(await read("90°;60 km/h")).toMatchObject([{ lat: -25.5, heading: 90, limitKmh: 60 }]);
  await expect(read("90;40 mph")).rejects.toThrow('line 2: limit_kmh is "40 mph"');
  await expect(read("norte;60")).rejects.toThrow('line 2: heading is "norte"');
});

describeWithShared("ANTT's camera list", () => {
  it("reads as published", async () => {
    const cameras = await readImport("cameras", sharedPath("data/antt-speed-cameras-2023.csv"));
    expect(cameras).toHaveLength(604);
    expect(cameras).toContainEqual({
      id: expect.any(String),
      lat: -23.401335,
      lon: -46.575964,
      limitKmh: 80,
    });
  });
});
