import { readTable, type TableColumns } from "../../mapmaker/input/read-table";

// Every instance holds all that is imported in memory, at several times its size on disk.
export const IMPORT_LIMIT_MB = 32;
const MOST_ENTRIES = 100_000;

export function checkEntryCount(file: string, count: number): void {
  if (count <= MOST_ENTRIES) return;
  throw new Error(`${file} is over the limit of ${MOST_ENTRIES.toLocaleString("en")} entries`);
}

export function readImportedTable<Required extends string, Optional extends string>(
  file: string,
  columns: TableColumns<Required, Optional>,
) {
  return readTable(file, { ...columns, mostRows: MOST_ENTRIES }, IMPORT_LIMIT_MB);
}
