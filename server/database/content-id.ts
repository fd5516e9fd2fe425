import { createHash } from "node:crypto";

/** The same thing gets the same id in every file, so importing twice adds nothing. */
export function contentId(...parts: unknown[]): string {
  return createHash("sha256").update(JSON.stringify(parts)).digest("hex").slice(0, 16);
}
