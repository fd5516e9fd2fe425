import { drizzle } from "drizzle-orm/node-postgres";
import { migrate } from "drizzle-orm/node-postgres/migrator";
import pg from "pg";
import { DRIZZLE_OPTIONS, MIGRATIONS, type OpenDatabase } from "./database";

const MIGRATION_LOCK_ID = 0x7462_7401;
const CONNECT_TIMEOUT_MS = 5_000;
/** Calls wait for the batch before theirs, so a connection that hangs must give up. */
const QUERY_TIMEOUT_MS = 60_000;

/** Instances that start together take turns; closing the connection frees the lock. */
async function migrateAlone(pool: pg.Pool): Promise<void> {
  const client = await pool.connect();
  try {
    await client.query("SELECT pg_advisory_lock($1)", [MIGRATION_LOCK_ID]);
    await migrate(drizzle(client), MIGRATIONS);
  } finally {
    client.release(true);
  }
}

export async function openRemoteDatabase(connectionString: string): Promise<OpenDatabase> {
  if (!/^postgres(ql)?:\/\//.test(connectionString)) {
    throw new Error("DATABASE_URL must start with postgres://");
  }
  const pool = new pg.Pool({
    connectionString,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    query_timeout: QUERY_TIMEOUT_MS,
  });
  // The pool replaces a connection that drops. Unheard, the event would end the process.
  pool.on("error", () => {});
  pool.on("connect", (client) => client.on("error", () => {}));
  try {
    await migrateAlone(pool);
  } catch (error) {
    await pool.end();
    const { message, code } = ((error as Error).cause ?? error) as NodeJS.ErrnoException;
    throw new Error(`cannot use the database at DATABASE_URL: ${message || code}`);
  }
  return { database: drizzle(pool, DRIZZLE_OPTIONS), close: () => pool.end() };
}
