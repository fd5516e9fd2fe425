import { ESLint } from "eslint";
import { expect, it } from "vitest";

const eslint = new ESLint();

async function refusals(folder, code) {
  const [{ messages }] = await eslint.lintText(code, { filePath: `${folder}/sample.ts` });
  return messages.filter(({ ruleId }) => ruleId?.includes("restricted"));
}

it.each([
  ["src/lib/routing", 'import "../search/words";'],
  ["src/lib/guidance", 'import "@/lib/camera/pose";'],
  ["src/lib/engine", 'import "@/store/settings-store";'],
  ["src/lib/search", 'import "node:fs";'],
  ["src/lib/search", 'import "expo-crypto";'],
  ["src/lib/guidance", "Date.now();"],
  ["src/lib/guidance", "setTimeout(() => {});"],
  ["src/lib/camera", 'import "react";'],
  ["src/lib/links", 'import "@/platform/backend-url";'],
  ["src/platform", 'import "@/store/settings-store";'],
  ["src/services", 'import "@/store/settings-store";'],
  ["src/store", 'import "@/components/ui";'],
  ["src/store", 'import "@/hooks/use-screen-awake";'],
  ["src/hooks", 'import "@/components/ui";'],
  ["src/components", 'import "@/app/search";'],
  ["src/components/ui", 'import "@/components/places/place-rows";'],
  ["src/store", 'import "../../server/create-server";'],
  ["src/store", 'import "node:fs";'],
  ["mapmaker", 'import "../server/create-server";'],
  ["server", 'import "@/store/settings-store";'],
  ["cli", 'import "@/platform/backend-url";'],
  ["cli", 'import "../bench/support/statistics";'],
])("%s may not have %s", async (folder, code) => {
  expect(await refusals(folder, code)).not.toEqual([]);
});

it.each([
  ["src/lib/search", 'import "../routing/router";'],
  ["src/components", 'import "@/store/settings-store";'],
  ["cli", 'import "../server/create-server";'],
])("%s may have %s", async (folder, code) => {
  expect(await refusals(folder, code)).toEqual([]);
});
