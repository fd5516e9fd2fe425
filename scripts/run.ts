import { spawn, type SpawnOptions } from "node:child_process";
import { createRequire } from "node:module";
import { setPriority } from "node:os";
import { dirname, join, resolve } from "node:path";

const require = createRequire(resolve("package.json"));

export const EXPO_ENV = { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", EXPO_NO_DOTENV: "1" };

/** The script behind an installed command. Node runs it on any system, with no pnpm on PATH. */
export function tool(packageName: string, command: string = packageName): string {
  const manifestFile = resolve("node_modules", packageName, "package.json");
  const { bin } = require(manifestFile) as { bin: string | Record<string, string> };
  return join(dirname(manifestFile), typeof bin === "string" ? bin : bin[command]);
}

export interface Outcome {
  isSuccess: boolean;
  /** Empty when the output was not piped. */
  output: string;
}

export function runNode(
  args: string[],
  { stdio, env, priority }: Pick<SpawnOptions, "stdio"> & { env?: object; priority?: number } = {},
): Promise<Outcome> {
  const child = spawn(process.execPath, args, { stdio, env: { ...process.env, ...env } });
  if (child.pid && priority) setPriority(child.pid, priority);
  // Ctrl-C reaches the child by itself, but a plain kill would leave it running.
  const stop = (): never => {
    child.kill();
    process.exit(1);
  };
  process.once("SIGTERM", stop);
  child.on("close", () => process.off("SIGTERM", stop));
  const pieces: Buffer[] = [];
  for (const stream of [child.stdout, child.stderr])
    stream?.on("data", (piece: Buffer) => pieces.push(piece));
  return new Promise((done, fail) => {
    child.on("error", fail);
    child.on("close", (status) =>
      done({ isSuccess: status === 0, output: Buffer.concat(pieces).toString() }),
    );
  });
}
