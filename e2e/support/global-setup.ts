import { existsSync } from "node:fs";
import { chromium } from "@playwright/test";
import { runNode, tool } from "../../scripts/run";
import { findChromium } from "./chromium";

async function runOrFail(job: string, args: string[]): Promise<void> {
  if (!(await runNode(args, { stdio: "inherit" })).isSuccess) throw new Error(`Could not ${job}`);
}

export default async function globalSetup(): Promise<void> {
  if (!findChromium() && !existsSync(chromium.executablePath())) {
    const install = [tool("@playwright/test", "playwright"), "install", "chromium"];
    await runOrFail("install Chromium: put one on PATH, or set CHROMIUM_PATH", install);
  }
  await runOrFail("build the web app", [tool("tsx"), "scripts/build-web.ts"]);
}
