import { readFileSync } from "node:fs";
import { expect, it } from "vitest";
import { compileAsciiMap, compiledExtract, describeWithShared } from "../testing";
import { readCameraFile } from "./camera-file";

const camera = { highway: "speed_camera" };
const street = { highway: "primary" };
const enforcement = { type: "enforcement", enforcement: "maxspeed", maxspeed: "40" };

it.each([
  ["watches both ways on a two-way road", {}, {}, [], {}],
  [
    "follows a one-way road, and takes its limit",
    { oneway: "yes", maxspeed: "60" },
    {},
    [],
    { heading: 90, limitKmh: 60 },
  ],
  [
    "follows a road drawn against its traffic",
    { oneway: "-1" },
    { maxspeed: "50" },
    [],
    { heading: 270, limitKmh: 50 },
  ],
  ["reads direction=backward", {}, { direction: "backward" }, [], { heading: 270 }],
  [
    "trusts a one-way road over the lens's direction",
    { oneway: "yes" },
    { direction: "270" },
    [],
    { heading: 90 },
  ],
  ["reads an enforcement relation", {}, {}, ["c"], { heading: 270, limitKmh: 40 }],
  ["watches both ways with a relation for each", {}, {}, ["a", "c"], { limitKmh: 40 }],
])("a camera %s", async (_name, wayTags, nodeTags, enforcedFrom, expected) => {
  const { file, at } = await compileAsciiMap({
    map: "a b c",
    ways: { abc: { ...street, ...wayTags } },
    nodes: { b: { ...camera, ...nodeTags } },
    relations: enforcedFrom.map((from) => ({
      tags: enforcement,
      members: [
        [from, "from"],
        ["b", "device"],
      ],
    })),
    only: ["cameras"],
  });
  const position = { lat: expect.closeTo(at("b").lat, 6), lon: expect.closeTo(at("b").lon, 6) };
  expect(await readCameraFile(file)).toEqual([{ id: expect.any(String), ...position, ...expected }]);
});

describeWithShared("cameras of central Curitiba", () => {
  it("lie beside the package and not in it", async () => {
    const { file } = await compiledExtract("curitiba-centro", ["cameras"]);
    const cameras = await readCameraFile(file);
    expect(cameras).toHaveLength(42);
    expect(cameras.filter(({ heading }) => heading !== undefined).length).toBeGreaterThan(30);
    expect(readFileSync(file).includes(cameras[0].id)).toBe(false);
  });
});
