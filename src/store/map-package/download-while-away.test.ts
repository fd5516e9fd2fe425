import { readdirSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { expect, it, vi } from "vitest";
import { changeAppState, launch, phone, server } from "./testing/phone-app";

const cacheFolder = () => join(phone.documents, "cache/map-chunks");

/** Suspends the app at its third chunk, and returns once the system has fetched the last three. */
async function suspendedDownload() {
  const app = await launch();
  let cutOff;
  server.onChunk = (index, response) => {
    if (index < 2) return false;
    server.onChunk = undefined;
    cutOff = () => response.destroy();
    changeAppState("inactive");
    changeAppState("background");
    return true;
  };
  const download = app.downloadMap();
  await vi.waitFor(() => expect(readdirSync(cacheFolder())).toHaveLength(3));
  async function wake() {
    server.askedChunks = [];
    changeAppState("active");
    cutOff();
    await download;
    return app.state().state;
  }
  return wake;
}

it("installs from the chunks that came while the app was suspended", async () => {
  const wake = await suspendedDownload();
  expect(await wake()).toBe("installed");
  expect([server.askedChunks, readdirSync(cacheFolder())]).toEqual([[], []]);
});

it("fetches again a chunk that came damaged", async () => {
  const wake = await suspendedDownload();
  writeFileSync(join(cacheFolder(), server.manifest.chunkChecksums[3]), "a Wi-Fi login page");
  expect(await wake()).toBe("installed");
  expect(server.askedChunks).toEqual([3]);
});

it("hands nothing over before the server has answered a range", async () => {
  const app = await launch();
  Object.assign(server, { ignoresRange: true, onChunk: () => void changeAppState("inactive") });
  await app.downloadMap();
  expect([app.state().state, server.askedChunks]).toEqual(["installed", [0]]);
});
