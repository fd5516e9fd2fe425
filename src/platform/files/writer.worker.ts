import { expose } from "comlink";
import { openSyncFile } from "./opfs";

/** Only a worker can write in place; a page's writable stream copies the whole file each time it opens. */
export async function writeAt(folder: string, offset: number, bytes: Uint8Array<ArrayBuffer>): Promise<void> {
  const file = await openSyncFile(folder, "readwrite");
  try {
    if (file.write(bytes, { at: offset }) !== bytes.length) throw new Error("the write was cut short");
  } finally {
    file.close();
    // Frees the chunk now. This worker makes so little garbage that it seldom collects any.
    bytes.buffer.transfer?.(0);
  }
}

expose(writeAt);
