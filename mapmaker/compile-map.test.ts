import { expect, it } from "vitest";
import { compileAsciiMap, compiledExtract, EXTRACT_NAMES } from "./testing";
import { readPackageInfo } from "@/lib/map-package/package-info";
it("compiles a drawing", async () => {
  const { info, at } = await compileAsciiMap({ map: "a--b", ways: { ab: { highway: "primary" } } });
  expect(info.bounds.east).toBeCloseTo(at("b").lon, 6);
});
