import { type FileHandle, open, readFile, rename, stat, writeFile } from "node:fs/promises";
import path from "node:path";
import { z } from "zod";
import { openPackageFile } from "../../mapmaker/package-file";
import { type PackageInfo, readPackageInfo } from "@/lib/map-package/package-info";
import { CHUNK_BYTES, checksumOfChunks, hashChunks } from "./chunk-checksums";

const SHELF_FILE = "maps.json";
const SHELF_FORMAT = 1;

const shelfSchema = z.object({
  format: z.literal(SHELF_FORMAT),
  chunkBytes: z.literal(CHUNK_BYTES),
  maps: z.array(z.object({ file: z.string(), stamp: z.string(), chunkChecksums: z.array(z.string()) })),
});
type ShelfEntry = z.infer<typeof shelfSchema>["maps"][number];

/** A package held open, so that its bytes stay the same even if a new build takes its path. */
export interface ServedMap extends ShelfEntry {
  info: PackageInfo;
  sizeBytes: number;
  checksum: string;
  /** The last part of its URL. */
  publicName: string;
  handle: FileHandle;
  database: ReturnType<typeof openPackageFile>;
}

export interface MapShelf {
  current: ServedMap;
  /** The current map, then older ones that drivers may still have. */
  all: ServedMap[];
  close(): Promise<void>;
}

async function stampOf(file: string): Promise<string> {
  const { size, mtimeMs, ino } = await stat(file);
  return `${size}:${mtimeMs}:${ino}`;
}

/** The entries whose files are as they were. The list is only a cache: without it, the maps are hashed again. */
async function readUnchangedEntries(dataDir: string): Promise<ShelfEntry[]> {
  const entries = await readFile(path.join(dataDir, SHELF_FILE), "utf8")
    .then((text) => shelfSchema.parse(JSON.parse(text)).maps)
    .catch(() => []);
  const stamps = await Promise.all(entries.map(({ file }) => stampOf(file).catch(() => undefined)));
  return entries.filter(({ stamp }, index) => stamp === stamps[index]);
}

async function writeEntries(dataDir: string, maps: readonly ServedMap[]): Promise<void> {
  const shelf = shelfSchema.parse({ format: SHELF_FORMAT, chunkBytes: CHUNK_BYTES, maps });
  const draft = path.join(dataDir, `${SHELF_FILE}.${process.pid}`);
  await writeFile(draft, JSON.stringify(shelf));
  await rename(draft, path.join(dataDir, SHELF_FILE));
}

async function openServedMap(file: string, known: readonly ShelfEntry[]): Promise<ServedMap> {
  const database = openPackageFile(file);
  const info = readPackageInfo(database);
  const handle = await open(file);
  const { size: sizeBytes } = await handle.stat();
  const chunkChecksums =
    known.find((entry) => entry.file === file)?.chunkChecksums ?? (await hashChunks(handle, sizeBytes));
  const checksum = checksumOfChunks(chunkChecksums);
  const publicName = `${info.version.replace(/[^\w.-]/g, "_")}-${checksum.slice(0, 12)}.mbtiles`;
  const stamp = await stampOf(file);
  return { file, stamp, chunkChecksums, info, sizeBytes, checksum, publicName, handle, database };
}

/** Opens the given maps, the first being current, and every map served from this data folder before. */
export async function openMapShelf(files: readonly string[], dataDir: string): Promise<MapShelf> {
  const known = await readUnchangedEntries(dataDir);
  const paths = new Set([...files.map((file) => path.resolve(file)), ...known.map(({ file }) => file)]);
  const all: ServedMap[] = [];
  for (const file of paths) all.push(await openServedMap(file, known));
  await writeEntries(dataDir, all);
  return {
    current: all[0],
    all,
    async close() {
      for (const { database, handle } of all) {
        database.close();
        await handle.close();
      }
    },
  };
}
