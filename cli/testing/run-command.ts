import { spawn } from "node:child_process";
import { once } from "node:events";
import { writeFileSync } from "node:fs";
import { join } from "node:path";
import { text } from "node:stream/consumers";
import { expect } from "vitest";
import { temporaryFolder } from "../../mapmaker/testing";

export function startCommand(args: string[], nodeOptions: string[] = []) {
  return spawn(process.execPath, [...nodeOptions, "bin/turnbyturn.mjs", ...args]);
}

export async function runCommand(args: string[], nodeOptions?: string[]) {
  const child = startCommand(args, nodeOptions);
  const [stdout, stderr, [status]] = await Promise.all([
    text(child.stdout),
    text(child.stderr),
    once(child, "exit"),
  ]);
  return { stdout, stderr, status: status as number };
}

export async function expectOneLineFailure(run: ReturnType<typeof runCommand>, cause: RegExp): Promise<void> {
  const { status, stdout, stderr } = await run;
  expect([status, stdout]).toEqual([1, ""]);
  expect(stderr).toMatch(/^turnbyturn: [^\n]+\n$/);
  expect(stderr).toMatch(cause);
}

export function fileOf(contents: string | Uint8Array, name = "input"): string {
  const file = join(temporaryFolder(), name);
  writeFileSync(file, contents);
  return file;
}
