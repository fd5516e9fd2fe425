import path from "node:path";
import { fileURLToPath } from "node:url";
import type { PgDatabase, PgQueryResultHKT } from "drizzle-orm/pg-core";

export type Database = PgDatabase<PgQueryResultHKT>;

export interface OpenDatabase {
  database: Database;
  close(): Promise<void>;
}

export const DRIZZLE_OPTIONS = { casing: "snake_case" } as const;
// This file and the bundles in dist/ both lie two folders below the package's root.
export const DATABASE_CODE_DIR = fileURLToPath(new URL("../../server/database", import.meta.url));
export const MIGRATIONS = { migrationsFolder: path.join(DATABASE_CODE_DIR, "migrations") };

export interface DatabaseLocation {
  dataDir: string;
  /** A PostgreSQL server. Without it, the database is embedded in `dataDir`, whose lock the caller must hold. */
  databaseUrl?: string;
}

/** Opens the database and brings its schema up to date. */
export async function openDatabase({ dataDir, databaseUrl }: DatabaseLocation): Promise<OpenDatabase> {
  if (databaseUrl) return (await import("./remote-database")).openRemoteDatabase(databaseUrl);
  return (await import("./embedded-database")).openEmbeddedDatabase(path.join(dataDir, "database"));
}
