import { statSync } from "node:fs";
import Database, { type Statement } from "better-sqlite3";
import type { PackageDatabase, SqlValue } from "@/lib/map-package/package-database";
import { readPackageInfo } from "@/lib/map-package/package-info";

export interface PackageFile extends PackageDatabase {
  close(): void;
}

/** Opens a map package read-only, or throws one line that says why it is not one. */
export function openPackageFile(path: string): PackageFile {
  const stats = statSync(path, { throwIfNoEntry: false });
  if (!stats) throw new Error(`${path} does not exist`);
  if (!stats.isFile()) throw new Error(`${path} is not a file`);
  if (stats.size === 0) throw new Error(`${path} is empty`);

  const database = new Database(path, { readonly: true });
  const statements = new Map<string, Statement>();
  const file: PackageFile = {
    all<Row>(sql: string, params: readonly SqlValue[] = []): Row[] {
      let statement = statements.get(sql);
      if (!statement) statements.set(sql, (statement = database.prepare(sql)));
      return statement.all(params) as Row[];
    },
    close: () => void database.close(),
  };
  try {
    // Keeps the read lock, whose taking costs as much as reading a road page.
    database.pragma("locking_mode = EXCLUSIVE");
    readPackageInfo(file);
    const [{ sizeBytes }] = file.all<{ sizeBytes: number }>(
      "SELECT page_count * page_size AS sizeBytes FROM pragma_page_count, pragma_page_size",
    );
    if (stats.size < sizeBytes) throw new Database.SqliteError("the last page is short", "SQLITE_CORRUPT");
  } catch (error) {
    file.close();
    throw new Error(`${path}: ${describeFault(error as Error)}`);
  }
  return file;
}

function describeFault(error: Error): string {
  const isSqlite = error instanceof Database.SqliteError;
  if (
    error instanceof SyntaxError ||
    error instanceof TypeError ||
    (isSqlite && error.code === "SQLITE_CORRUPT")
  ) {
    return "the package is cut off or damaged: build or download it again";
  }
  return isSqlite ? "this is not a turnbyturn map package" : error.message;
}
