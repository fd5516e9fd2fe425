import { CsvError, parse, type Options } from "csv-parse/sync";
import { plainWord } from "./plain-word";
import { readText } from "./read-text";
import { TableRow } from "./table-row";

/** Each column's name, with the other headings that it may have. */
export interface TableColumns<Required extends string, Optional extends string> {
  required: Record<Required, readonly string[]>;
  optional?: Record<Optional, readonly string[]>;
  /** A longer file is refused as soon as it passes this. */
  mostRows?: number;
}

const DELIMITERS = [",", ";", "\t", "|"];
const MOST_TITLE_LINES = 30;
const MOST_ROWS = 4_000_000;
const LONGEST_HEADER_CHARS = 10_000;
const LONGEST_LINE_CHARS = 1_000_000;
const LENIENT: Options = {
  relax_column_count: true,
  relax_quotes: true,
  record_delimiter: ["\r\n", "\n", "\r"],
};

/** A column's own name wins over its other headings. */
function columnIndex(header: string[], name: string, aliases: readonly string[]): number {
  return (
    [name, ...aliases].map((heading) => header.indexOf(plainWord(heading))).find((index) => index >= 0) ?? -1
  );
}

/** The header is the first line that names every required column; it also settles the delimiter. */
function findHeader(file: string, text: string, required: Record<string, readonly string[]>) {
  let missing = Object.keys(required);
  for (const [index, line] of text.split(/\r\n|\n|\r/, MOST_TITLE_LINES + 1).entries()) {
    for (const delimiter of DELIMITERS) {
      const options = { ...LENIENT, delimiter, skip_records_with_error: true };
      const header = (parse(line.slice(0, LONGEST_HEADER_CHARS), options)[0] ?? []).map(plainWord);
      const lacks = Object.keys(required).filter((name) => columnIndex(header, name, required[name]) < 0);
      if (lacks.length === 0) return { header, delimiter, headerLine: index + 1 };
      if (lacks.length < missing.length) missing = lacks;
    }
  }
  if (!text.trim()) throw new Error(`${file} is empty`);
  throw new Error(
    `${file} has no column named ${missing.join(", ")}: expected a CSV header with ${Object.keys(required).join(",")}`,
  );
}

/**
 * Reads CSV text with any usual delimiter, leaving out title rows, blank rows and repeated headers.
 * Rows are handed over one at a time, because all of them would take twenty times the text's memory.
 */
export function forEachRow<Required extends string, Optional extends string = never>(
  file: string,
  text: string,
  { required, optional, mostRows = MOST_ROWS }: TableColumns<Required, Optional>,
  visit: (row: TableRow<Required | Optional>) => void,
): void {
  const { header, delimiter, headerLine } = findHeader(file, text, required);
  const indexes = Object.fromEntries(
    Object.entries<readonly string[]>({ ...required, ...optional }).map(([name, aliases]) => [
      name,
      columnIndex(header, name, aliases),
    ]),
  ) as Record<Required | Optional, number>;

  let rowCount = 0;
  function takeRow(cells: string[], line: number): null {
    if (
      cells.every((cell) => !cell.trim()) ||
      cells.every((cell, index) => plainWord(cell) === header[index])
    )
      return null;
    // Unquoted decimal commas would shift every later cell into the wrong column.
    if (cells.slice(header.length).some((cell) => cell.trim())) {
      throw new Error(`${file}: line ${line} has ${cells.length} cells, and the header has ${header.length}`);
    }
    if (++rowCount > mostRows)
      throw new Error(`${file} is over the limit of ${mostRows.toLocaleString("en")} rows`);
    visit(new TableRow(file, line, cells, indexes));
    return null;
  }
  for (const [line] of text.matchAll(/[^\r\n]+/g)) {
    if (line.length > LONGEST_LINE_CHARS) throw new Error(`${file} has a line of over a million characters`);
  }
  try {
    parse(text, {
      ...LENIENT,
      delimiter,
      skip_empty_lines: true,
      from_line: headerLine + 1,
      on_record: (cells, { lines }) => takeRow(cells, lines),
    });
  } catch (error) {
    throw error instanceof CsvError ? new Error(`${file}: ${error.message}`, { cause: error }) : error;
  }
}

export async function readTable<Required extends string, Optional extends string = never>(
  file: string,
  columns: TableColumns<Required, Optional>,
  limitMb?: number,
): Promise<TableRow<Required | Optional>[]> {
  const rows: TableRow<Required | Optional>[] = [];
  forEachRow(file, await readText(file, limitMb), columns, (row) => rows.push(row));
  return rows;
}
