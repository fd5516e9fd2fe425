import { fetch } from "expo/fetch";
import { PACKAGE_FORMAT_VERSION } from "@/lib/map-package/package-info";
import { backendUrl } from "@/platform/backend-url";
import { takeFetchedChunk } from "@/platform/files/background-chunks";
import { sha256Hex } from "@/platform/files/sha256";
import { manifestSchema, type Manifest } from "@/types/api";
import { DownloadFault, failAs } from "./download-fault";

const SILENCE_LIMIT_MS = 10_000;
const CHUNK_LIMIT_BYTES = 64 << 20;

/** Runs a request that ends when `signal` aborts, or when `heard` goes uncalled for too long. */
async function whileAlive<Result>(
  signal: AbortSignal | undefined,
  request: (signal: AbortSignal, heard: () => void) => Promise<Result>,
): Promise<Result> {
  const controller = new AbortController();
  const abort = (): void => controller.abort();
  let timer: ReturnType<typeof setTimeout> | undefined;
  const heard = (): void => {
    clearTimeout(timer);
    timer = setTimeout(abort, SILENCE_LIMIT_MS);
  };
  signal?.addEventListener("abort", abort);
  if (signal?.aborted) abort();
  heard();
  try {
    return await request(controller.signal, heard).catch(failAs("connection"));
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener("abort", abort);
    abort();
  }
}

export async function fetchManifest(signal?: AbortSignal): Promise<Manifest> {
  const body = await whileAlive<unknown>(signal, async (requestSignal) => {
    const response = await fetch(`${backendUrl()}/maps/BR/manifest`, { signal: requestSignal });
    if (!response.ok) throw new DownloadFault("server");
    return response.json();
  });
  const { data: manifest } = manifestSchema.safeParse(body);
  if (!manifest) throw new DownloadFault("server");
  if (manifest.formatVersion > PACKAGE_FORMAT_VERSION) throw new DownloadFault("needsNewerApp");
  const { sizeBytes, chunkBytes, chunkChecksums, checksum } = manifest;
  if (chunkBytes > CHUNK_LIMIT_BYTES) throw new DownloadFault("server");
  const isWhole =
    chunkChecksums.length === Math.ceil(sizeBytes / chunkBytes) &&
    checksum === (await sha256Hex(new TextEncoder().encode(chunkChecksums.join("\n"))));
  if (!isWhole) throw new DownloadFault("checksum");
  return manifest;
}

export function chunkLength({ sizeBytes, chunkBytes }: Manifest, index: number): number {
  return Math.min(chunkBytes, sizeBytes - index * chunkBytes);
}

export function rangeOf(manifest: Manifest, index: number): string {
  const start = index * manifest.chunkBytes;
  return `bytes=${start}-${start + chunkLength(manifest, index) - 1}`;
}

let urlWithRanges: string | undefined;
export const answersRanges = ({ url }: Manifest): boolean => url === urlWithRanges;

interface ChunkListener {
  onChunk(index: number, bytes: Uint8Array<ArrayBuffer>): Promise<void>;
  /** How far into the package the bytes have come. */
  onProgress(offset: number): void;
}

/** Asks for one chunk. A server that ignores Range sends the whole package, and each chunk of it is handed over. */
export async function fetchChunks(
  manifest: Manifest,
  wantedIndex: number,
  signal: AbortSignal,
  { onChunk, onProgress }: ChunkListener,
): Promise<void> {
  const early = await takeFetchedChunk(manifest.chunkChecksums[wantedIndex]).catch(() => undefined);
  if (early) {
    await onChunk(wantedIndex, early);
    return onProgress(wantedIndex * manifest.chunkBytes + early.length);
  }
  return whileAlive(signal, async (requestSignal, heard) => {
    const range = rangeOf(manifest, wantedIndex);
    // Browsers would keep a second copy of the package in their HTTP cache.
    const options = { headers: { Range: range }, signal: requestSignal, cache: "no-store" };
    const response = await fetch(manifest.url, options);
    const reader = response.ok ? response.body?.getReader() : undefined;
    if (!reader) throw new DownloadFault("server");

    const isRange = response.status === 206;
    urlWithRanges = isRange ? manifest.url : undefined;
    const endIndex = isRange ? wantedIndex + 1 : manifest.chunkChecksums.length;
    let unread: Uint8Array = new Uint8Array(0);
    for (let index = isRange ? wantedIndex : 0; index < endIndex; index++) {
      const chunk = new Uint8Array(chunkLength(manifest, index));
      for (let filled = 0; filled < chunk.length;) {
        if (unread.length === 0) {
          const { value } = await reader.read();
          if (!value) throw new DownloadFault("connection");
          unread = value;
          heard();
        }
        const piece = unread.subarray(0, chunk.length - filled);
        chunk.set(piece, filled);
        filled += piece.length;
        unread = unread.subarray(piece.length);
        onProgress(index * manifest.chunkBytes + filled);
      }
      await onChunk(index, chunk);
    }
  });
}
