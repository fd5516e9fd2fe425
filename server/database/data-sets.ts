import { lte, sql } from "drizzle-orm";
import type { Database } from "./database";
import { chunksOf, upsertSql } from "./json-sql";
import { cameras, incidents, places, revisions } from "./schema";

type DataSet = typeof revisions.$inferSelect.dataSet;

const IMPORTED_TABLES = { places, cameras, incidents };
/** How long another process's edit may go unseen. */
const RECHECK_MS = 1_000;

export type ImportedSet = keyof typeof IMPORTED_TABLES;
export type ImportedRow<Name extends ImportedSet> = (typeof IMPORTED_TABLES)[Name]["$inferInsert"];

export async function markEdited(transaction: Database, dataSet: DataSet): Promise<void> {
  await transaction
    .insert(revisions)
    .values({ dataSet, revision: 1 })
    .onConflictDoUpdate({ target: revisions.dataSet, set: { revision: sql`${revisions.revision} + 1` } });
}

/** Adds rows, or updates those with the same id, all or nothing. `replace` drops every other row. */
export async function importRows<Name extends ImportedSet>(
  database: Database,
  dataSet: Name,
  rows: readonly ImportedRow<Name>[],
  replace: boolean,
): Promise<{ importedCount: number; repeatedCount: number }> {
  const table: (typeof IMPORTED_TABLES)[ImportedSet] = IMPORTED_TABLES[dataSet];
  const distinct = [...new Map(rows.map((row) => [row.id, row])).values()];
  await database.transaction(async (transaction) => {
    // First, because it also makes two imports of one data set take turns.
    await markEdited(transaction, dataSet);
    if (replace) await transaction.delete(table);
    for (const chunk of chunksOf(distinct)) await transaction.execute(upsertSql(table, chunk));
    await transaction.delete(incidents).where(lte(incidents.validUntil, new Date()));
  });
  // The embedded database never does this by itself, so a live feed would fill the disk with dead rows.
  await database.execute(sql`VACUUM ${table}`);
  return { importedCount: distinct.length, repeatedCount: rows.length - distinct.length };
}

/** Keeps something built from a data set in memory, and builds it again after each edit by any instance. */
export type KeepCurrent = <Copy>(dataSet: DataSet, build: () => Promise<Copy>) => () => Promise<Copy>;

export function watchDataSets(database: Database): { keepCurrent: KeepCurrent; refresh(): void } {
  const copies: (() => Promise<unknown>)[] = [];
  let lastCheck: { atMs: number; rows: Promise<(typeof revisions.$inferSelect)[]> } | undefined;

  async function revisionOf(name: DataSet): Promise<number> {
    if (!lastCheck || performance.now() - lastCheck.atMs > RECHECK_MS) {
      lastCheck = { atMs: performance.now(), rows: database.select().from(revisions).execute() };
    }
    return (await lastCheck.rows).find(({ dataSet }) => dataSet === name)?.revision ?? 0;
  }

  function keepCurrent<Copy>(dataSet: DataSet, build: () => Promise<Copy>): () => Promise<Copy> {
    let kept: { revision: number; copy: Promise<Copy> } | undefined;
    async function current(): Promise<Copy> {
      const revision = await revisionOf(dataSet);
      if (!kept || kept.revision < revision) {
        kept = { revision, copy: build() };
        kept.copy.catch(() => (kept = undefined));
      }
      return kept.copy;
    }
    copies.push(current);
    return current;
  }

  /** Builds what is stale now, so that no driver waits for it. One that fails is built again when asked for. */
  function refresh(): void {
    lastCheck = undefined;
    for (const current of copies) current().catch(() => {});
  }

  return { keepCurrent, refresh };
}
