import { defineConfig } from "@playwright/test";
import base from "../../playwright.config";
import { SCENES } from "./scenes";

export default defineConfig({
  ...base,
  testDir: ".",
  testMatch: "*.shots.ts",
  globalSetup: "../support/global-setup.ts",
  timeout: 300_000,
  use: { ...base.use, deviceScaleFactor: Number(process.env.SCREENSHOT_SCALE ?? 1) },
  projects: Object.keys(SCENES).map((map) => ({ name: map, use: { map }, grep: new RegExp(`${map}: `) })),
});
