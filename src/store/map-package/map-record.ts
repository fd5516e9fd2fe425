import { z } from "zod";
import { mapFiles } from "@/platform/files/map-files";
import { manifestSchema } from "@/types/api";
import { storedValue } from "../persistence";
import { DownloadFault } from "./download-fault";

const recordSchema = z.object({
  installed: z
    .object({
      checksum: z.string(),
      version: z.string(),
      sizeBytes: z.number(),
      installedAt: z.iso.datetime(),
    })
    .optional(),
  download: z.object({ manifest: manifestSchema, isPaused: z.boolean() }).optional(),
});

/** Which package is installed and which is on its way. Saving it is the one step that switches maps. */
export type MapRecord = z.infer<typeof recordSchema>;

const stored = storedValue({ key: "map-package", version: 1, schema: recordSchema });
let record: MapRecord = {};

export const mapRecord = (): MapRecord => record;

/** A folder is named after its contents, so a path never holds two different maps. */
export const folderOf = ({ checksum }: { checksum: string }): string => checksum.slice(0, 16);

/** False when there is none, or it is unreadable. */
export async function loadMapRecord(): Promise<boolean> {
  const loaded = await stored.load();
  record = loaded ?? {};
  return loaded !== undefined;
}

export async function saveMapRecord(next: MapRecord): Promise<void> {
  if (!(await stored.save(next, { isQuiet: true }))) throw new DownloadFault("storage");
  record = next;
}

/** A folder that cannot be removed now is tried again at the next launch. */
export async function removeUnusedFolders(): Promise<void> {
  try {
    for (const folder of await mapFiles.folders()) {
      const isUsed = [record.installed, record.download?.manifest].some(
        (used) => used && folderOf(used) === folder,
      );
      if (!isUsed) await mapFiles.remove(folder);
    }
  } catch (error) {
    console.warn(error);
  }
}
