import { existsSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { fileURLToPath } from "node:url";
import { describe, expect, it, vi } from "vitest";
import {
  comeToFront,
  launch,
  launchWithUpdate,
  packageBytes,
  phone,
  publish,
  resetPhone,
  server,
  storedFolders,
} from "./testing/phone-app";

const storedFile = () => join(phone.documents, "maps", storedFolders()[0], "map.mbtiles");

async function expectOldMapToWork(app, fault) {
  expect(app.state()).toMatchObject({ fault, info: { version: "v1" } });
  server.close();
  const restarted = await launch();
  expect(restarted.state().info.version).toBe("v1");
  restarted.pauseDownload();
}

describe("the first download", () => {
  it("offers the package, installs it, and opens it again with no server", async () => {
    const app = await launch();
    await app.checkForMap();
    expect(app.state()).toMatchObject({ state: "notDownloaded", offer: { version: "v1" } });
    await app.downloadMap();
    expect(readFileSync(storedFile()).equals(packageBytes("v1"))).toBe(true);
    expect(phone.excludedFromBackup.at(-1)).toMatch(/\/maps\/$/);
    server.close();
    expect((await launch()).state()).toMatchObject({ state: "installed", info: { version: "v1" } });
  });

  it("gives MapLibre Native the package and unpacked assets by absolute URL", async () => {
    const app = await launch();
    await app.downloadMap();
    const { tilesUrl, spriteUrl } = app.state().urls;
    expect(tilesUrl).toBe(`mbtiles://${storedFile()}`);
    expect(existsSync(fileURLToPath(`${spriteUrl}@2x.png`))).toBe(true);
  });

  it("stays paused across a restart, and resumes with the missing chunks", async () => {
    const app = await launch();
    server.onChunk = (index) => index === 2 && (app.pauseDownload(), true);
    await app.downloadMap();
    Object.assign(server, { onChunk: undefined, askedChunks: [] });
    const restarted = await launch();
    expect(restarted.state()).toMatchObject({
      state: "paused",
      downloadedBytes: 2 * server.manifest.chunkBytes,
    });
    await restarted.downloadMap();
    expect(server.askedChunks).toEqual([2, 3, 4]);
    expect(restarted.state().state).toBe("installed");
  });

  it("gives back the space of a cancelled download", async () => {
    const app = await launch();
    server.onChunk = (index) => index === 2 && (app.pauseDownload(), true);
    await app.downloadMap();
    await app.discardDownload();
    expect(storedFolders()).toEqual([]);
    expect((await launch()).state().state).toBe("notDownloaded");
  });
});

describe("an update", () => {
  it("is found by a check, and replaces the old map's folder", async () => {
    const app = await launchWithUpdate();
    await app.checkForMap();
    expect(app.state().state).toBe("updateAvailable");
    await app.downloadMap();
    expect(app.state().info.version).toBe("v2");
    expect(storedFolders()).toHaveLength(1);
    await app.checkForMap();
    expect(app.state()).toMatchObject({ state: "installed", isUpToDate: true });
  });

  it("is noticed at launch, and not fetched unasked", async () => {
    await launchWithUpdate();
    const app = await launch();
    await vi.waitFor(() => expect(app.state().state).toBe("updateAvailable"));
    expect(server.askedChunks).toEqual([]);
  });

  it("refuses a chunk with a bad checksum", async () => {
    const app = await launchWithUpdate();
    server.onChunk = (index, response, chunk) =>
      index === 3 && response.writeHead(206).end(Buffer.alloc(chunk.length, 7));
    await app.downloadMap();
    await expectOldMapToWork(app, "checksum");
  });

  it("refuses a manifest whose checksum does not match its chunks", async () => {
    const app = await launchWithUpdate();
    server.manifest.checksum = "0".repeat(64);
    await app.downloadMap();
    expect(server.askedChunks).toEqual([]);
    await expectOldMapToWork(app, "checksum");
  });

  it("does not start without room beside the old map", async () => {
    const app = await launchWithUpdate();
    phone.freeBytes = server.manifest.sizeBytes - 1;
    await app.downloadMap();
    expect(app.lacksSpace(app.state())).toBe(true);
    expect(server.askedChunks).toEqual([]);
    await expectOldMapToWork(app, "storage");
  });

  it("goes on when the app returns to the front after a lost connection", async () => {
    const app = await launchWithUpdate();
    server.onChunk = (index, response, chunk) =>
      index === 2 && (response.writeHead(206).write(chunk.subarray(0, 100), () => response.destroy()), true);
    await app.downloadMap();
    expect(app.state()).toMatchObject({ state: "failed", fault: "connection", info: { version: "v1" } });
    Object.assign(server, { onChunk: undefined, askedChunks: [] });
    comeToFront();
    await vi.waitFor(() => expect(app.state().info.version).toBe("v2"), 10_000);
    expect(server.askedChunks).toEqual([2, 3, 4]);
  });

  it("rides out one error page without storing it", async () => {
    const app = await launchWithUpdate();
    server.onChunk = (_, response) =>
      server.askedChunks.length === 2 && response.writeHead(503).end("<html>");
    await app.downloadMap();
    expect(readFileSync(storedFile()).equals(packageBytes("v2"))).toBe(true);
  });

  it("takes the rest in one response from a server that ignores Range", async () => {
    const app = await launchWithUpdate();
    server.onChunk = (index) => void (server.ignoresRange = index === 2);
    await app.downloadMap();
    expect(server.askedChunks).toEqual([0, 1, 2]);
    expect(readFileSync(storedFile()).equals(packageBytes("v2"))).toBe(true);
  });

  it("starts again on a version that appears in mid-download", async () => {
    const app = await launchWithUpdate();
    server.onChunk = () => void (server.askedChunks.length === 3 && publish("v3"));
    await app.downloadMap();
    expect(app.state().info.version).toBe("v3");
    expect(storedFolders()).toHaveLength(1);
  });

  it("is not fetched when the manifest names a newer format", async () => {
    const app = await launchWithUpdate();
    server.manifest.formatVersion = 99;
    await app.downloadMap();
    expect(server.askedChunks).toEqual([]);
    await expectOldMapToWork(app, "needsNewerApp");
  });

  it.each([
    ["of a newer format than its manifest says", () => packageBytes("v2", { formatVersion: 99 })],
    ["that is no package", () => Buffer.alloc(5000, "not a map")],
  ])("is removed when it is a file %s", async (_, bytes) => {
    const app = await launchWithUpdate();
    server.publish("v2", bytes());
    await app.downloadMap();
    expect(storedFolders()).toHaveLength(1);
    await expectOldMapToWork(app, "unreadable");
  });

  // To the disk, a kill and a full disk look alike: every change from some moment on is lost.
  it("leaves a working map whenever the app is killed or the disk fills, and then finishes", async () => {
    vi.spyOn(console, "warn").mockImplementation(() => {});
    const versionsAfterKill = [];
    for (let allowed = 0, wasKilled = true; wasKilled; allowed++) {
      resetPhone();
      const app = await launchWithUpdate();
      let changes = 0;
      phone.beforeChange = () => {
        if (++changes > allowed) throw new Error("no space left on device");
      };
      await app.downloadMap();
      wasKilled = changes > allowed;
      phone.beforeChange = () => {};
      const restarted = await launch();
      versionsAfterKill.push(restarted.state().info.version);
      await restarted.downloadMap();
      expect(storedFolders()).toHaveLength(1);
      expect(readFileSync(storedFile()).equals(packageBytes("v2"))).toBe(true);
    }
    expect(versionsAfterKill.join()).toMatch(/^(v1,){7}v2,v2$/);
  });
});

describe("a stored map that is not as it was left", () => {
  it("is offered again when a restored backup lacks it", async () => {
    await (await launch()).downloadMap();
    rmSync(join(phone.documents, "maps"), { recursive: true });
    const app = await launch();
    expect(app.state().state).toBe("notDownloaded");
    await app.downloadMap();
    expect(app.state().state).toBe("installed");
  });

  it("is repaired by fetching only the damaged chunk", async () => {
    vi.spyOn(console, "warn").mockImplementation(() => {});
    await (await launch()).downloadMap();
    writeFileSync(storedFile(), "damage", { flag: "r+" });
    server.askedChunks = [];
    const app = await launch();
    expect(app.state().fault).toBe("unreadable");
    await app.downloadMap();
    expect([app.state().state, server.askedChunks]).toEqual(["installed", [0]]);
  });

  it("is taken up again with no download when its record is damaged", async () => {
    await (await launch()).downloadMap();
    phone.values.set("turnbyturn.map-package", "{");
    server.askedChunks = [];
    const app = await launch();
    await app.downloadMap();
    expect([app.state().state, server.askedChunks]).toEqual(["installed", []]);
  });
});
