import type { MapChange } from "@/lib/map-package/map-change";
import { mapChangeSchema } from "@/types/map-change-schema";
import { checkEntries, readJson } from "../../mapmaker/input/read-json";
import { hasLonFirst } from "../../mapmaker/input/swapped-position";

/** About 100,000 changes. Parsed JSON takes many times its size in memory. */
const CHANGES_LIMIT_MB = 20;

/** Reads a JSON list of map changes. An error names the change and its field. */
export async function readChanges(file: string): Promise<MapChange[]> {
  const list = await readJson(file, CHANGES_LIMIT_MB);
  if (!Array.isArray(list)) throw new Error(`${file} is not a list of map changes: expected [ … ]`);
  return checkEntries(file, "change", mapChangeSchema.check(hasLonFirst), list);
}
