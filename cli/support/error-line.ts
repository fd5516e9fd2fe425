import { getSystemErrorMap } from "node:util";

function causeOf(error: unknown): string {
  if (!(error instanceof Error)) return String(error);
  const { errno, path } = error as NodeJS.ErrnoException;
  const reason = errno === undefined ? undefined : getSystemErrorMap().get(errno)?.[1];
  return path && reason ? `${path}: ${reason}` : error.message;
}

/** Text from maps and files may hold line breaks and terminal escapes. */
export function oneLine(text: string): string {
  return text.replace(/\s*\p{Cc}[\s\p{Cc}]*/gu, " ").trim();
}

export function errorLine(error: unknown): string {
  return `turnbyturn: ${oneLine(causeOf(error))}\n`;
}
