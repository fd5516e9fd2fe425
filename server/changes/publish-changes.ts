import { randomUUID } from "node:crypto";
import { eq, sql } from "drizzle-orm";
import type { MapChange } from "@/lib/map-package/map-change";
import { mapChangeSchema } from "@/types/map-change-schema";
import { markEdited } from "../database/data-sets";
import type { Database } from "../database/database";
import { chunksOf, insertSql, queryRows } from "../database/json-sql";
import { changes } from "../database/schema";
import { parseInput } from "../http/api-error";

/**
 * Publishes under today's date, whatever a draft says: apps ask only for the days since their last change.
 * A draft whose id is already published is left out of the result.
 */
export function publishChanges(database: Database, drafts: readonly object[]): Promise<MapChange[]> {
  return database.transaction(async (transaction) => {
    await markEdited(transaction, "changes");
    const publishedDate = new Date().toISOString().slice(0, 10);
    const published: MapChange[] = [];
    for (const chunk of chunksOf(drafts)) {
      const dated = chunk.map((draft) => parseInput(mapChangeSchema, { ...draft, publishedDate }));
      const added = await queryRows<{ id: string }>(
        transaction,
        sql`${insertSql(changes, dated)} ON CONFLICT DO NOTHING RETURNING id`,
      );
      const addedIds = new Set(added.map(({ id }) => id));
      published.push(...dated.filter(({ id }) => addedIds.delete(id)));
    }
    return published;
  });
}

/** Published changes are never edited, because phones keep them: a second change lifts the closure. */
export async function reopenRoad(database: Database, closureId: string): Promise<MapChange> {
  const [closure] = await database.select().from(changes).where(eq(changes.id, closureId));
  if (closure?.type !== "roadClosed") throw new Error(`there is no closure with the id ${closureId}`);
  const { type, geometry, attrs } = closure;
  const draft = { id: randomUUID(), type, geometry, attrs: { ...attrs, reopened: true } };
  return (await publishChanges(database, [draft]))[0];
}

/** In the order that they apply. */
export function listChanges(database: Database): Promise<MapChange[]> {
  return queryRows(
    database,
    sql`SELECT id, published_date AS "publishedDate", type, geometry, attrs FROM changes ORDER BY published_date, sequence`,
  );
}
