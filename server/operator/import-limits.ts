import { stat } from "node:fs/promises";
import { parseTable, type TableColumns } from "../../mapmaker/input/read-table";
import { readText } from "../../mapmaker/input/read-text";

// Every instance holds all that is imported in memory, at several times its size on disk.
const FILE_LIMIT_MB = 32;
const MOST_ROWS = 100_000;

export async function checkFileSize(file: string): Promise<void> {
  if ((await stat(file)).size > FILE_LIMIT_MB * 1e6) {
    throw new Error(`${file} is over the limit of ${FILE_LIMIT_MB} MB: split it`);
  }
}

export function checkRowCount(file: string, count: number): void {
  if (count > MOST_ROWS) throw new Error(`${file} is over the limit of ${MOST_ROWS} entries: split it`);
}

export async function readImportedTable<Required extends string, Optional extends string>(
  file: string,
  columns: TableColumns<Required, Optional>,
) {
  const text = await readText(file);
  // Parsing millions of rows only to refuse them would take gigabytes. Each row has a position, so a digit.
  const lineWithDigit = /\d.*/g;
  let lineCount = 0;
  while (lineWithDigit.test(text)) lineCount++;
  // Halved, since a cell may hold a line break.
  checkRowCount(file, lineCount / 2);

  const rows = parseTable(file, text, columns);
  checkRowCount(file, rows.length);
  return rows;
}
