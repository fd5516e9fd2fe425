import { randomUUID } from "node:crypto";
import { eq } from "drizzle-orm";
import type { MapChange } from "@/lib/map-package/map-change";
import { mapChangeSchema } from "@/types/map-change-schema";
import { markEdited } from "../database/data-sets";
import type { Database } from "../database/database";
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
    for (const draft of drafts) {
      const change = parseInput(mapChangeSchema, { ...draft, publishedDate });
      const added = await transaction.insert(changes).values(change).onConflictDoNothing().returning();
      if (added.length > 0) published.push(change);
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
export async function listChanges(database: Database): Promise<MapChange[]> {
  const { id, publishedDate, type, geometry, attrs, sequence } = changes;
  const rows = await database
    .select({ id, publishedDate, type, geometry, attrs })
    .from(changes)
    .orderBy(publishedDate, sequence);
  return rows as MapChange[];
}
