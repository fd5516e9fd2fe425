import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { runNode, tool } from "../../scripts/run";
import { spawnServer } from "../../server/testing/serve-process";

export interface Backend {
  url: string;
  dataDir: string;
  mapFile: string;
  stop(): Promise<void>;
}

/** The package of an extract in ../shared/osm, compiled once for each version of the compiler. */
export async function extractPackage(name: string): Promise<string> {
  const { isSuccess, output } = await runNode([tool("tsx"), "e2e/support/compile-extract.ts", name]);
  if (!isSuccess) throw new Error(output);
  return output.split("\n").find((line) => line.endsWith(".mbtiles"))!;
}

/** A real `turnbyturn serve`, on a free port unless `flags` name one. */
export async function startBackend(mapFile: string, flags: string[] = []): Promise<Backend> {
  const dataDir = mkdtempSync(join(tmpdir(), "turnbyturn-e2e-"));
  const server = await spawnServer(["--map", mapFile, "--data", dataDir, "--sample-traffic", ...flags]);
  async function stop(): Promise<void> {
    await server.stop("SIGKILL");
    rmSync(dataDir, { recursive: true, force: true });
  }
  return { url: server.url, dataDir, mapFile, stop };
}
