import { transfer, wrap, type Remote } from "comlink";
import type { MapFiles } from "./map-files-api";
import { mapsFolder, packageFile } from "./opfs";
import type { writeAt } from "./writer.worker";

let writer: Remote<typeof writeAt> | undefined;

function unlessMissing(error: DOMException): undefined {
  if (error.name !== "NotFoundError") throw error;
}

export const mapFiles: MapFiles = {
  async freeBytes() {
    const { quota = 0, usage = 0 } = await navigator.storage.estimate();
    return quota - usage;
  },

  async folders() {
    const names: string[] = [];
    for await (const name of (await mapsFolder()).keys()) names.push(name);
    return names;
  },

  async remove(folder) {
    await (await mapsFolder()).removeEntry(folder, { recursive: true }).catch(unlessMissing);
  },

  async sizeBytes(folder) {
    const handle = await packageFile(folder).catch(unlessMissing);
    return handle ? (await handle.getFile()).size : 0;
  },

  async read(folder, offset, length) {
    const file = await (await packageFile(folder)).getFile();
    return new Uint8Array(await file.slice(offset, offset + length).arrayBuffer());
  },

  async write(folder, offset, bytes) {
    if (!writer) {
      writer = wrap<typeof writeAt>(new Worker("/writer.worker.js", { type: "module" }));
      // Without this, the browser may drop the map when the disk runs low.
      void navigator.storage.persist();
    }
    await writer(folder, offset, transfer(bytes, [bytes.buffer]));
  },
};
