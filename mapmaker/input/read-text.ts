import { isUtf8 } from "node:buffer";
import { createReadStream } from "node:fs";
import { stat } from "node:fs/promises";
import { legacyHookDecode } from "@exodus/bytes/encoding-lite.js";

const TEXT_FILE_LIMIT_MB = 128;

/** A text file as editors and spreadsheets save it: UTF-8, UTF-16 or Windows Latin-1. */
export async function readText(file: string, limitMb = TEXT_FILE_LIMIT_MB): Promise<string> {
  const entry = await stat(file);
  if (entry.isDirectory()) throw new Error(`${file} is a folder, not a file`);
  const limitBytes = limitMb * 1e6;
  const overLimit = () => new Error(`${file} is over the limit of ${limitMb} MB`);
  if (entry.size > limitBytes) throw overLimit();
  // A pipe does not tell its size.
  const bytes = Buffer.concat(await createReadStream(file, { end: limitBytes }).toArray());
  if (bytes.length > limitBytes) throw overLimit();
  return legacyHookDecode(bytes, isUtf8(bytes) ? "utf-8" : "windows-1252");
}
