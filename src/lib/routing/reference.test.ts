import { expect, it } from "vitest";
import { compiledExtract, describeWithShared, EXTRACT_NAMES } from "../../../mapmaker/testing";
import { compareWithReference } from "./testing/reference-comparison";

describeWithShared("routes against a plain time-dependent Dijkstra", () => {
  it.each(EXTRACT_NAMES)("%s", async (name) => {
    const { database } = await compiledExtract(name, ["roads"]);
    const results = compareWithReference(database, 8, 1);
    expect(results.filter(({ isFound }) => isFound).length).toBeGreaterThan(0);
    expect(results.filter(({ ratio, breaksRule }) => ratio > 1.01 || ratio < 0.999 || breaksRule)).toEqual(
      [],
    );
  });
});
