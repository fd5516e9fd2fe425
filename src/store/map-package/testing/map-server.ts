import { createHash } from "node:crypto";
import { once } from "node:events";
import { createServer, type ServerResponse } from "node:http";
import type { AddressInfo } from "node:net";
import type { Manifest } from "@/types/api";

const CHUNK_COUNT = 5;
const sha256 = (data: Uint8Array | string) => createHash("sha256").update(data).digest("hex");

/** A map server that can misbehave, which the real one cannot be made to. */
export async function startMapServer() {
  let bytes: Buffer;
  const http = createServer((request, response) => {
    if (request.url === "/maps/BR/manifest") return void response.end(JSON.stringify(server.manifest));
    const [start, end] = request.headers.range!.match(/\d+/g)!.map(Number);
    const index = start / server.manifest.chunkBytes;
    server.askedChunks.push(index);
    if (server.onChunk?.(index, response, bytes.subarray(start, end + 1))) return;
    if (server.url + request.url !== server.manifest.url) response.writeHead(404).end("gone");
    else if (server.ignoresRange) response.end(bytes);
    else response.writeHead(206).end(bytes.subarray(start, end + 1));
  }).listen(0, "127.0.0.1");
  await once(http, "listening");

  const server = {
    url: `http://127.0.0.1:${(http.address() as AddressInfo).port}`,
    manifest: undefined as unknown as Manifest,
    askedChunks: [] as number[],
    ignoresRange: false,
    /** True means that it has dealt with the response. */
    onChunk: undefined as ((index: number, response: ServerResponse, chunk: Buffer) => unknown) | undefined,

    publish(version: string, packageBytes: Buffer) {
      bytes = packageBytes;
      const chunkBytes = Math.ceil(bytes.length / CHUNK_COUNT);
      const chunkChecksums = Array.from({ length: CHUNK_COUNT }, (_, index) =>
        sha256(bytes.subarray(index * chunkBytes, (index + 1) * chunkBytes)),
      );
      const checksum = sha256(chunkChecksums.join("\n"));
      const url = `${server.url}/packages/${checksum}`;
      server.manifest = { version, sizeBytes: bytes.length, checksum, url, areaName: "Town", formatVersion: 1, chunkBytes, chunkChecksums };
    },

    close() {
      http.closeAllConnections();
      http.close();
    },
  };
  return server;
}
