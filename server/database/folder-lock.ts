import { mkdirSync } from "node:fs";
import path from "node:path";
import Sqlite from "better-sqlite3";

export interface FolderLock {
  release(): void;
}

/**
 * Two processes in one embedded database would corrupt it. SQLite lends us the system's file lock,
 * which, unlike a lock file, ends with its process however that dies.
 */
export function tryLockFolder(dataDir: string, waitMs = 0): FolderLock | undefined {
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  const file = new Sqlite(path.join(dataDir, "lock"), { timeout: waitMs });
  try {
    file.exec("PRAGMA journal_mode = MEMORY; BEGIN EXCLUSIVE");
    return { release: () => void file.close() };
  } catch (error) {
    file.close();
    if (error instanceof Sqlite.SqliteError && error.code === "SQLITE_BUSY") return undefined;
    throw error;
  }
}
