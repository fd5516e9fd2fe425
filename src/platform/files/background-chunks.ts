import { Directory, File, Paths } from "expo-file-system";

// iOS suspends the app in the background, but goes on with the downloads that it was handed. Each chunk is
// one download, because a download that is cut off leaves nothing. They wait in the cache, named by checksum.

export interface WantedChunk {
  checksum: string;
  /** The value of its Range header. */
  range: string;
}

const chunksFolder = (): Directory => new Directory(Paths.cache, "map-chunks");
const chunkFile = (checksum: string): File => new File(chunksFolder(), checksum);

/** Hands the chunks to the system until `signal` aborts. One that fails is simply not there afterwards. */
export function fetchChunksWhileAway(url: string, chunks: readonly WantedChunk[], signal: AbortSignal): void {
  for (const { checksum, range } of chunks) {
    const file = chunkFile(checksum);
    if (file.exists) continue;
    File.createDownloadTask(url, file, { headers: { Range: range }, sessionType: "background", signal })
      .downloadAsync()
      .catch(() => {});
  }
}

/** Given once, and not yet verified. */
export async function takeFetchedChunk(checksum: string): Promise<Uint8Array<ArrayBuffer> | undefined> {
  const file = chunkFile(checksum);
  if (!file.exists) return undefined;
  const bytes = await file.bytes();
  file.delete();
  return bytes;
}

export function dropFetchedChunks(): void {
  const folder = chunksFolder();
  if (folder.exists) folder.delete();
}
