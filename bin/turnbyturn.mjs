#!/usr/bin/env node
import { existsSync } from "node:fs";

// An installed package has only the bundle. A checkout rebuilds it when a source has changed.
if (existsSync(new URL("../cli/main.ts", import.meta.url))) {
  const { freshBundle } = await import("./bundle.mjs");
  await freshBundle("cli/main.ts");
}
await import(new URL("../dist/cli/main.mjs", import.meta.url).href);
