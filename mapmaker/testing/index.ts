import { existsSync } from "node:fs";
import { describe, it } from "vitest";
import { sharedPath } from "./extracts";

export { compileAsciiMap, type AsciiMap } from "./ascii-map";
export { compiledExtract, EXTRACT_NAMES, extractPath, sharedPath } from "./extracts";
export { temporaryFolder } from "./temporary-folder";

/** Tests on the real data in ../shared. Without it they are skipped by name, except in CI, where they fail. */
export function describeWithShared(name: string, defineTests: () => void): void {
  if (existsSync(sharedPath("osm"))) describe(name, defineTests);
  else if (!process.env.CI) it.skip(`${name} (needs ../shared)`, () => {});
  else {
    it(name, () => {
      throw new Error("CI needs the real data in ../shared");
    });
  }
}
