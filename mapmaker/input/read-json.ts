import type { z } from "zod";
import { describeFault } from "@/types/describe-fault";
import { readText } from "./read-text";

export async function readJson(file: string, limitMb: number): Promise<unknown> {
  const text = await readText(file, limitMb);
  if (!text.trim()) throw new Error(`${file} is empty`);
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new Error(`${file} is not JSON: ${(error as Error).message}`, { cause: error });
  }
}

/** Throws at the first bad entry: `file, change 7, attrs.name: …`. */
export function checkEntries<Schema extends z.ZodType>(
  file: string,
  entryName: string,
  schema: Schema,
  entries: readonly unknown[],
): z.output<Schema>[] {
  return entries.map((entry, index) => {
    const result = schema.safeParse(entry);
    if (result.success) return result.data;
    throw new Error(`${file}, ${entryName} ${index + 1}, ${describeFault(result.error)}`);
  });
}
