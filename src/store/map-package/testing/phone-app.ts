import { mkdtempSync, readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import Database from "better-sqlite3";
import { afterEach, beforeEach, vi } from "vitest";
import * as fakes from "@/platform/files/testing/fake-phone-storage";
import { compileAsciiMap, temporaryFolder } from "../../../../mapmaker/testing";
import { startMapServer } from "./map-server";

export const { phone } = fakes;
export let server: Awaited<ReturnType<typeof startMapServer>>;
export const town = await compileAsciiMap({
  map: "a----b----c",
  ways: { abc: { highway: "residential", name: "Rua das Flores" } },
  only: ["roads", "search", "tiles"],
});

const root = temporaryFolder();
export let changeAppState: (state: string) => void;
export const comeToFront = () => changeAppState("active");

vi.doMock("expo-file-system", () => fakes.fileSystem);
vi.doMock("expo-file-system/legacy", () => fakes.legacyFileSystem);
vi.doMock("expo-sqlite", () => fakes.sqlite);
vi.doMock("expo-crypto", () => fakes.crypto);
vi.doMock("expo/fetch", () => ({ fetch }));
vi.doMock("@react-native-async-storage/async-storage", () => ({ default: fakes.asyncStorage }));
vi.doMock("@/platform/backend-url", () => ({ backendUrl: () => server.url }));
vi.doMock("@/platform/voice/drive-support", () => ({
  excludeFromBackup: (uri: string) => phone.excludedFromBackup.push(uri),
}));
vi.doMock("react-native", () => ({
  AppState: {
    currentState: "active",
    addEventListener: (_: string, listener: () => void) => (changeAppState = listener),
  },
}));

export function packageBytes(version: string, info = {}): Buffer {
  const database = new Database(readFileSync(town.file));
  database
    .prepare("UPDATE metadata SET value = json_patch(value, ?) WHERE name = 'turnbyturn'")
    .run(JSON.stringify({ version, ...info }));
  return database.serialize();
}

export const publish = (version: string) => server.publish(version, packageBytes(version));
export const storedFolders = () => readdirSync(join(phone.documents, "maps"));

/** A cold start: only the disk is left from any run before. */
export async function launch() {
  vi.resetModules();
  const { useMapPackageStore, ...store } = await import("../map-package-store");
  await (await import("../start-up")).startMapPackage();
  return {
    ...store,
    ...(await import("../download-actions")),
    ...(await import("../open-map")),
    state: useMapPackageStore.getState,
  };
}

/** With "v1" installed, and "v2" on the server. */
export async function launchWithUpdate() {
  const app = await launch();
  await app.downloadMap();
  publish("v2");
  server.askedChunks = [];
  return app;
}

export function resetPhone() {
  Object.assign(phone, {
    documents: mkdtempSync(join(root, "phone")),
    freeBytes: Infinity,
    beforeChange() {},
  });
  phone.values.clear();
  publish("v1");
}

beforeEach(async () => {
  server = await startMapServer();
  resetPhone();
});
afterEach(() => server.close());
