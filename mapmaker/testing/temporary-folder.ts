import { mkdirSync, mkdtempSync, readdirSync, rmSync, statSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

const ROOT = join(tmpdir(), `turnbyturn-tests-${process.getuid?.() ?? "user"}`);
const KEEP_MS = 30 * 60_000;
let hasSwept = false;

/** A new empty folder. Test workers are killed without an exit hook, so a later run removes it. */
export function temporaryFolder(): string {
  mkdirSync(ROOT, { recursive: true });
  for (const name of hasSwept ? [] : readdirSync(ROOT)) {
    const changedMs = statSync(join(ROOT, name), { throwIfNoEntry: false })?.mtimeMs ?? Infinity;
    if (changedMs < Date.now() - KEEP_MS) rmSync(join(ROOT, name), { recursive: true, force: true });
  }
  hasSwept = true;
  return mkdtempSync(join(ROOT, "t"));
}
