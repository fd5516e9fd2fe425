import { createHash } from "node:crypto";
import type { FileHandle } from "node:fs/promises";

/** Small enough for a phone to hash between two frames, and to lose little when a download breaks off. */
export const CHUNK_BYTES = 4 * 1024 * 1024;

const sha256 = (data: string | Uint8Array) => createHash("sha256").update(data).digest("hex");

export async function hashChunks(file: FileHandle, sizeBytes: number): Promise<string[]> {
  const chunk = Buffer.allocUnsafe(CHUNK_BYTES);
  const checksums: string[] = [];
  for (let position = 0; position < sizeBytes; position += CHUNK_BYTES) {
    const { bytesRead } = await file.read(chunk, 0, CHUNK_BYTES, position);
    checksums.push(sha256(chunk.subarray(0, bytesRead)));
  }
  return checksums;
}

export function checksumOfChunks(chunkChecksums: readonly string[]): string {
  return sha256(chunkChecksums.join("\n"));
}
