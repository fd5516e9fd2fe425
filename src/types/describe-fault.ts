import type { z } from "zod";

/** The first field at fault, and what is wrong with it. */
export function describeFault({ issues: [{ path, message }] }: z.ZodError): string {
  return path.length > 0 ? `${path.join(".")}: ${message}` : message;
}
