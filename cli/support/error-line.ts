import { getSystemErrorMap } from "node:util";
import { oneLine } from "./output";

function causeOf(error: unknown): string {
  if (!(error instanceof Error)) return String(error);
  const { errno, path } = error as NodeJS.ErrnoException;
  const reason = errno === undefined ? undefined : getSystemErrorMap().get(errno)?.[1];
  return path && reason ? `${path}: ${reason}` : error.message;
}

/** Damage deep in a package shows only when that part is read, as a fault of SQLite or of a decoder. */
function isDecodingFault(error: unknown): boolean {
  return error instanceof Error && /^(Sqlite|Range|Type|Syntax)Error$/.test(error.name);
}

export function errorLine(error: unknown, mapFile?: string): string {
  const cause = causeOf(error);
  const blamesMap = mapFile !== undefined && isDecodingFault(error);
  const text = blamesMap ? `${mapFile} may be damaged: build or download it again (${cause})` : cause;
  return `turnbyturn: ${oneLine(text)}\n`;
}
