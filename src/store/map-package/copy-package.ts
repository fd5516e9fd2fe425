import { mapFiles } from "@/platform/files/map-files";
import { sha256Hex } from "@/platform/files/sha256";
import type { Manifest } from "@/types/api";
import { DownloadFault, failAs } from "./download-fault";
import { folderOf } from "./map-record";
import { chunkLength, fetchChunks } from "./package-requests";

const RETRY_DELAYS_MS = [300, 1500];

/**
 * Makes the package's folder hold every chunk of the manifest, one chunk in memory at a time.
 * What an earlier run left is hashed again, not trusted: a kill can tear a write.
 */
export async function copyPackage(
  manifest: Manifest,
  signal: AbortSignal,
  onProgress: (offset: number) => void,
): Promise<void> {
  const folder = folderOf(manifest);
  const { chunkBytes, chunkChecksums } = manifest;
  const leftBytes = await mapFiles.sizeBytes(folder);
  const matches = async (index: number, bytes: Uint8Array<ArrayBuffer>): Promise<boolean> =>
    (await sha256Hex(bytes)) === chunkChecksums[index];

  async function isOnDisk(index: number): Promise<boolean> {
    const offset = index * chunkBytes;
    const length = chunkLength(manifest, index);
    return offset + length <= leftBytes && matches(index, await mapFiles.read(folder, offset, length));
  }

  let nextIndex = 0;
  let failures = 0;

  async function onChunk(index: number, bytes: Uint8Array<ArrayBuffer>): Promise<void> {
    if (index < nextIndex) return;
    if (!(await matches(index, bytes))) throw new DownloadFault("checksum");
    await mapFiles.write(folder, index * chunkBytes, bytes).catch(failAs("storage"));
    nextIndex++;
    failures = 0;
  }

  while (nextIndex < chunkChecksums.length) {
    if (signal.aborted) throw new DownloadFault("connection");
    if (await isOnDisk(nextIndex)) {
      nextIndex++;
      continue;
    }
    try {
      await fetchChunks(manifest, nextIndex, signal, { onChunk, onProgress });
    } catch (error) {
      const isWorthRetrying = (error as DownloadFault).code !== "storage" && !signal.aborted;
      if (!isWorthRetrying || failures === RETRY_DELAYS_MS.length) throw error;
      await new Promise((resolve) => setTimeout(resolve, RETRY_DELAYS_MS[failures++]));
    }
  }
}
