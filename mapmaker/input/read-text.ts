import { isUtf8 } from "node:buffer";
import { readFile, stat } from "node:fs/promises";
import { legacyHookDecode } from "@exodus/bytes/encoding-lite.js";

export const TEXT_FILE_LIMIT_MB = 128;

/** A text file as editors and spreadsheets save it: UTF-8, UTF-16 or Windows Latin-1. */
export async function readText(file: string): Promise<string> {
  const entry = await stat(file);
  if (entry.isDirectory()) throw new Error(`${file} is a folder, not a file`);
  if (entry.size > TEXT_FILE_LIMIT_MB * 1e6)
    throw new Error(`${file} is over the limit of ${TEXT_FILE_LIMIT_MB} MB`);
  const bytes = await readFile(file);
  return legacyHookDecode(bytes, isUtf8(bytes) ? "utf-8" : "windows-1252");
}
