import { createReadStream, read } from "node:fs";
import type { FastifyInstance } from "fastify";
import parseRange from "range-parser";
import type { Manifest } from "@/types/api";
import { ApiError } from "../http/api-error";
import { CHUNK_BYTES } from "./chunk-checksums";
import type { MapShelf, ServedMap } from "./map-shelf";

const PACKAGES_PATH = "/maps/BR/packages";

/** All downloads share one descriptor, which a broken-off download must not close. */
const SHARED_DESCRIPTOR = { read, close: (_fd: number, done: () => void) => done() };

export function packageUrlOf({ publicName }: ServedMap, serverUrl: string, packageHostUrl?: string): string {
  return `${packageHostUrl?.replace(/\/+$/, "") ?? serverUrl + PACKAGES_PATH}/${publicName}`;
}

export function addMapRoutes(app: FastifyInstance, shelf: MapShelf, packageHostUrl?: string): void {
  app.get("/maps/BR/manifest", (request, reply): Manifest => {
    const { info, sizeBytes, checksum, chunkChecksums } = shelf.current;
    reply.header("cache-control", "no-cache");
    return {
      version: info.version,
      sizeBytes,
      checksum,
      url: packageUrlOf(shelf.current, `${request.protocol}://${request.host}`, packageHostUrl),
      areaName: info.areaName,
      formatVersion: info.formatVersion,
      chunkBytes: CHUNK_BYTES,
      chunkChecksums,
    };
  });

  app.route<{ Params: { name: string } }>({
    method: ["GET", "HEAD"],
    url: `${PACKAGES_PATH}/:name`,
    handler(request, reply) {
      const map = shelf.all.find(({ publicName }) => publicName === request.params.name);
      if (!map) throw new ApiError(404, "notFound", "this map is no longer served; read the manifest again");
      const { range: rangeHeader, "if-range": ifRange } = request.headers;
      const etag = `"${map.checksum}"`;
      const ranges =
        rangeHeader && (ifRange ?? etag) === etag
          ? parseRange(map.sizeBytes, rangeHeader, { combine: true })
          : undefined;
      if (ranges === -1) {
        reply.header("content-range", `bytes */${map.sizeBytes}`);
        throw new ApiError(416, "badRequest", "the range lies outside the package");
      }

      // HTTP lets a server answer a malformed or scattered range with the whole file.
      const range = typeof ranges === "object" && ranges.length === 1 ? ranges[0] : undefined;
      const { start, end } = range ?? { start: 0, end: map.sizeBytes - 1 };
      if (range) reply.code(206).header("content-range", `bytes ${start}-${end}/${map.sizeBytes}`);
      reply.headers({
        "accept-ranges": "bytes",
        "cache-control": "public, max-age=31536000, immutable",
        "content-length": end - start + 1,
        "content-type": "application/vnd.sqlite3",
        etag,
      });
      if (request.method === "HEAD") return reply.send();
      return reply.send(
        createReadStream("", {
          fd: map.handle.fd,
          fs: SHARED_DESCRIPTOR,
          start,
          end,
          highWaterMark: 1 << 18,
        }),
      );
    },
  });
}
