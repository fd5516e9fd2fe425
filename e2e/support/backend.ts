import { spawn } from "node:child_process";
import { once } from "node:events";
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { runNode, tool } from "../../scripts/run";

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
  return output.trim().split("\n").at(-1)!;
}

/** A real `turnbyturn serve`, on a free port unless `flags` name one. */
export async function startBackend(mapFile: string, flags: string[] = []): Promise<Backend> {
  const dataDir = mkdtempSync(join(tmpdir(), "turnbyturn-e2e-"));
  const args = ["serve", "--map", mapFile, "--data", dataDir, "--port", "0", "--sample-traffic", ...flags];
  const server = spawn(process.execPath, ["bin/turnbyturn.mjs", ...args], {
    env: { ...process.env, DATABASE_URL: "" },
  });
  const exit = once(server, "close");
  let output = "";
  server.stderr.on("data", (piece) => (output += piece));
  const url = await new Promise<string>((resolve, reject) => {
    server.stdout.on("data", (piece) => {
      const address = /Listening on (http:\S+)/.exec((output += piece))?.[1];
      if (address) resolve(address);
    });
    void exit.then(() => reject(new Error(`turnbyturn serve ended: ${output}`)));
  });
  async function stop(): Promise<void> {
    server.kill("SIGKILL");
    await exit;
    rmSync(dataDir, { recursive: true, force: true });
  }
  return { url, dataDir, mapFile, stop };
}
