import { createHash } from "node:crypto";
import { copyFileSync, mkdirSync, readFileSync, renameSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import Sqlite from "better-sqlite3";
import Fastify from "fastify";
import { beforeAll, expect, it, onTestFinished } from "vitest";
import { manifestSchema } from "@/types/api";
import { compileAsciiMap, temporaryFolder } from "../../mapmaker/testing";
import { sendError } from "../http/api-error";
import { addWebApp } from "../http/web-app";
import { addMapRoutes } from "./map-routes";
import { openMapShelf } from "./map-shelf";

const sha256 = (data) => createHash("sha256").update(data).digest("hex");
const compile = (name) =>
  compileAsciiMap({ map: "a b", ways: { ab: { highway: "primary", name } }, only: [] });

const largeFile = join(temporaryFolder(), "large.mbtiles");
beforeAll(async () => {
  // An open package keeps its read lock, so only a copy can be padded.
  copyFileSync((await compile("Large")).file, largeFile);
  new Sqlite(largeFile).exec("CREATE TABLE padding AS SELECT randomblob(9000000)").close();
});

async function serve(mapFile, { dataDir = temporaryFolder(), packageHostUrl, webDir } = {}) {
  const shelf = await openMapShelf([mapFile], dataDir);
  const app = Fastify({ forceCloseConnections: true }).setErrorHandler(sendError);
  await addWebApp(app, webDir);
  addMapRoutes(app, shelf, packageHostUrl);
  const url = await app.listen({ port: 0, host: "127.0.0.1" });
  onTestFinished(() => app.close().then(shelf.close));
  return {
    url,
    dataDir,
    manifest: manifestSchema.parse(await (await fetch(`${url}/maps/BR/manifest`)).json()),
  };
}

const bytesOf = async (response) => Buffer.from(await response.arrayBuffer());

it("serves ranges that match the manifest's checksums", async () => {
  const { url, chunkBytes, chunkChecksums, checksum, sizeBytes } = (await serve(largeFile)).manifest;
  expect([sizeBytes, chunkChecksums.length]).toEqual([readFileSync(largeFile).length, 3]);
  expect(checksum).toBe(sha256(chunkChecksums.join("\n")));
  for (const [index, chunkChecksum] of chunkChecksums.entries()) {
    const response = await fetch(url, {
      headers: { range: `bytes=${index * chunkBytes}-${(index + 1) * chunkBytes - 1}` },
    });
    expect([response.status, sha256(await bytesOf(response))]).toEqual([206, chunkChecksum]);
  }
  expect((await fetch(url, { headers: { range: `bytes=${sizeBytes}-` } })).status).toBe(416);
  expect((await fetch(url, { method: "HEAD" })).headers.get("content-length")).toBe(String(sizeBytes));
  expect((await fetch(`${url}.cameras.json`)).status).toBe(404);
});

it("goes on serving the same bytes after a download breaks off and a new build takes the path", async () => {
  const file = join(temporaryFolder(), "brazil.mbtiles");
  copyFileSync(largeFile, file);
  const { manifest } = await serve(file);
  await (await fetch(manifest.url)).body.cancel();
  renameSync((await compile("Next")).file, file);
  expect(sha256(await bytesOf(await fetch(manifest.url)))).toBe(sha256(readFileSync(largeFile)));
});

it("still serves the map that the data folder served before", async () => {
  const first = await serve((await compile("First")).file);
  const second = await serve((await compile("Second")).file, first);
  expect(second.manifest.version).not.toBe(first.manifest.version);
  expect((await fetch(first.manifest.url.replace(first.url, second.url))).status).toBe(200);
});

it("points at a static host when there is one", async () => {
  const { manifest } = await serve(largeFile, { packageHostUrl: "https://cdn.example.com/maps/" });
  expect(manifest.url).toMatch(/^https:\/\/cdn\.example\.com\/maps\/[\w.-]+\.mbtiles$/);
});

it("gives a browser the app's page for any screen, and a 404 for a missing file", async () => {
  const webDir = temporaryFolder();
  writeFileSync(join(webDir, "index.html"), "the app");
  mkdirSync(join(webDir, ".pnpm"));
  writeFileSync(join(webDir, ".pnpm/font.ttf"), "a font");
  const { url } = await serve(largeFile, { webDir });
  const open = (path) => fetch(url + path, { headers: { accept: "text/html" } });
  for (const path of ["/", "/reports", "/report?lat=-25.4&lon=-49.2"])
    expect(await (await open(path)).text()).toBe("the app");
  expect(await (await open("/.pnpm/font.ttf")).text()).toBe("a font");
  expect((await open("/missing.js")).status).toBe(404);
});
