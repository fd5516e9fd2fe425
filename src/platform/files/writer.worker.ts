import { expose, transfer } from "comlink";
import { openSyncFile } from "./opfs";

/**
 * Only a worker can write in place; a page's writable stream copies the whole file each time it opens.
 * The bytes go back to the page, because this idle thread would let hundreds of chunks pile up uncollected.
 */
export async function writeAt(
  folder: string,
  offset: number,
  bytes: Uint8Array<ArrayBuffer>,
): Promise<ArrayBuffer> {
  const file = await openSyncFile(folder, "readwrite");
  try {
    if (file.write(bytes, { at: offset }) !== bytes.length) throw new Error("the write was cut short");
  } finally {
    file.close();
  }
  return transfer(bytes.buffer, [bytes.buffer]);
}

expose(writeAt);
