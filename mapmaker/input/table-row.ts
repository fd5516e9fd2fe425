/** Reads "1.5", "1,5", "1.234,5" and "1,234.5". A lone separator is the decimal mark. */
export function readDecimal(text: string): number {
  const plain = text
    .replace("−", "-")
    .replace(/\s/g, "")
    .replace(/\.(?=\d{3}.*,)|,(?=\d{3}.*\.)/g, "")
    .replace(",", ".");
  return /^[+-]?(\d+\.?\d*|\.\d+)(e[+-]?\d+)?$/i.test(plain) ? Number(plain) : NaN;
}

const EMPTY_CELL = /^(|-|na|n\/a|#n\/a|#n\/d|nan|null|none)$/i;

/** One row of a table. Its errors name the file, the line and the value. */
export class TableRow<Column extends string> {
  constructor(
    private readonly file: string,
    readonly line: number,
    private readonly cells: readonly string[],
    private readonly indexes: Readonly<Record<Column, number>>,
  ) {}

  /** Trimmed; empty where the cell or its whole column is missing. */
  text(column: Column): string {
    const text = this.cell(column);
    return EMPTY_CELL.test(text) ? "" : text;
  }

  number(column: Column): number {
    const value = readDecimal(this.text(column));
    return Number.isFinite(value) ? value : this.refuse(column, "a number");
  }

  optionalNumber(column: Column): number | undefined {
    return this.text(column) ? this.number(column) : undefined;
  }

  /** Accepts thousands separators, but not "1.2E+09", where a spreadsheet has dropped digits. */
  wholeNumber(column: Column): number {
    const text = this.text(column).replace(/[.,]0{1,2}$/, "");
    if (!/^(\d+|\d{1,3}([.,'\s]\d{3})+)$/.test(text)) this.refuse(column, "a whole number");
    return Number(text.replace(/\D/g, ""));
  }

  /** Throws: `file, line 7: lat is "x", not a number`. */
  refuse(column: Column, expected: string): never {
    const text = this.cell(column).slice(0, 40);
    throw new Error(
      `${this.file}, line ${this.line}: ${column} is ${text ? JSON.stringify(text) : "empty"}, not ${expected}`,
    );
  }

  private cell(column: Column): string {
    return this.cells[this.indexes[column]]?.trim() ?? "";
  }
}
