import type { MapChange } from "@/lib/map-package/map-change";
import { mapChangeSchema } from "@/types/map-change-schema";
import { readText } from "../../mapmaker/input/read-text";

/** About 100,000 changes. Parsed JSON takes many times its size in memory. */
const CHANGES_LIMIT_MB = 20;

/** Reads a JSON list of map changes. An error names the change and its field. */
export async function readChanges(file: string): Promise<MapChange[]> {
  const text = await readText(file, CHANGES_LIMIT_MB);
  if (!text.trim()) throw new Error(`${file} is empty`);
  let list: unknown;
  try {
    list = JSON.parse(text);
  } catch (error) {
    throw new Error(`${file} is not JSON: ${(error as Error).message}`, { cause: error });
  }
  if (!Array.isArray(list)) throw new Error(`${file} is not a list of map changes: expected [ … ]`);
  return list.map((entry, index) => {
    const { data, error } = mapChangeSchema.safeParse(entry);
    if (data) return data;
    const [{ path, message }] = error.issues;
    throw new Error(`${file}, change ${index + 1}${path.length ? `, ${path.join(".")}` : ""}: ${message}`);
  });
}
