import { execFile, spawn } from "node:child_process";
import { once } from "node:events";
import path from "node:path";
import { createInterface } from "node:readline";
import { promisify } from "node:util";

// Tests and benchmarks run from the project's root.
const COMMAND = path.resolve("bin/turnbyturn.mjs");

/** So that a developer's own DATABASE_URL is never written to. */
const environment = (databaseUrl = "") => ({ ...process.env, DATABASE_URL: databaseUrl });

/** The command's output. A failure rejects with its error line. */
export async function turnbyturn(args: string[], databaseUrl?: string): Promise<string> {
  const run = promisify(execFile)(process.execPath, [COMMAND, ...args], { env: environment(databaseUrl) });
  return run.then(
    ({ stdout }) => stdout,
    ({ stderr }: { stderr: string }) => Promise.reject(new Error(stderr)),
  );
}

/** `turnbyturn serve` on a free port, in a process of its own. */
export async function spawnServer(args: string[], databaseUrl?: string) {
  const child = spawn(process.execPath, [COMMAND, "serve", "--port", "0", ...args], {
    env: environment(databaseUrl),
    stdio: ["ignore", "pipe", "inherit"],
  });
  const exit = once(child, "exit");
  const [line] = await Promise.race([once(createInterface(child.stdout), "line"), exit]);
  if (typeof line !== "string") throw new Error("the server did not start");
  return {
    url: line.replace("Listening on ", ""),
    pid: child.pid,
    /** Returns the exit status. */
    async stop(signal: NodeJS.Signals = "SIGTERM"): Promise<unknown> {
      child.kill(signal);
      return (await exit)[0];
    },
  };
}
