import { createWriteStream } from "node:fs";
import { join } from "node:path";
import { pipeline } from "node:stream/promises";
import type { OsmSource } from "./osm/open-source";
import type { BuildContext } from "./package-part";

/** Gives each source as a file on disk, downloading those that are URLs. */
export async function fetchSources(
  sources: readonly string[],
  { scratchDir, progress }: Pick<BuildContext, "scratchDir" | "progress">,
): Promise<OsmSource[]> {
  const files: OsmSource[] = [];
  for (const [i, source] of sources.entries()) {
    const isUrl = /^https?:\/\//i.test(source);
    const path = isUrl ? join(scratchDir, `download-${i}`) : source;
    if (isUrl) await download(source, path, (doneShare) => progress("Downloading", doneShare));
    files.push({ path, name: source });
  }
  return files;
}

async function download(url: string, path: string, progress: (doneShare: number) => void): Promise<void> {
  try {
    const response = await fetch(url);
    if (!response.ok || !response.body) throw new Error(`the server answered ${response.status}`);
    const totalBytes = Number(response.headers.get("content-length")) || Infinity;
    let doneBytes = 0;
    async function* counted(chunks: AsyncIterable<Uint8Array>) {
      for await (const chunk of chunks) {
        progress(Math.min(1, (doneBytes += chunk.length) / totalBytes));
        yield chunk;
      }
    }
    await pipeline(counted(response.body as unknown as AsyncIterable<Uint8Array>), createWriteStream(path));
  } catch (error) {
    const { message, cause } = error as Error;
    throw new Error(`could not download ${url}: ${(cause as Error | undefined)?.message || message}`);
  }
}
