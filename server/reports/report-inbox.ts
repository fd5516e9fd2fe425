import { randomUUID } from "node:crypto";
import { and, eq, sql } from "drizzle-orm";
import type { ReportRequest, ReportResponse } from "@/types/api";
import { batched } from "../database/batched";
import type { Database } from "../database/database";
import { insertSql, plainRows, queryRows, textArray } from "../database/json-sql";
import { reports } from "../database/schema";
import { ApiError } from "../http/api-error";

const MOST_LISTED = 200;

/** A `ReportRecord`'s fields. */
export const REPORT_FIELDS = sql`id, type, lat, lon, note, status,
  to_char(created_at AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"') AS "createdAt"`;

/** The drivers' side of reports. */
export function createReportInbox(database: Database) {
  const insertIfNew = batched(async (rows: (typeof reports.$inferInsert)[]) => {
    const query = sql`${insertSql(reports, rows)} ON CONFLICT DO NOTHING RETURNING id, user_id AS "userId"`;
    const added = await queryRows<{ id: string; userId: string }>(database, query);
    const authors = new Map(added.map(({ id, userId }) => [id, userId]));
    return rows.map(({ id, userId }) => authors.get(id) === userId);
  });

  return {
    /** Answers only once the report is committed. */
    async submit(
      userId: string,
      { id = randomUUID(), createdAt, ...report }: ReportRequest,
    ): Promise<ReportResponse> {
      // A phone's clock may be anywhere.
      const createdAtMs = Math.max(0, Math.min(Date.now(), createdAt ? Date.parse(createdAt) : Infinity));
      if (await insertIfNew({ ...report, id, userId, createdAt: new Date(createdAtMs) }))
        return { id, status: "sent" };

      const [earlier] = await database
        .select()
        .from(reports)
        .where(and(eq(reports.id, id), eq(reports.userId, userId)));
      if (!earlier) throw new ApiError(409, "reportIdTaken", "another report has this id");
      return { id, status: earlier.status };
    },

    /** The user's own, newest first, as the JSON that the database wrote. */
    listOf: batched(async (userIds: string[]) => {
      const lists = await plainRows<{ author: string; own: string | null }>(
        database,
        sql`
          SELECT (
            SELECT json_agg(latest)::text FROM (
              SELECT ${REPORT_FIELDS} FROM reports WHERE user_id = author ORDER BY created_at DESC LIMIT ${MOST_LISTED}
            ) AS latest
          ) AS own, author
          FROM unnest(${textArray(userIds)}) AS author`,
      );
      const byAuthor = new Map(lists.map(({ author, own }) => [author, own]));
      return userIds.map((id) => byAuthor.get(id) ?? "[]");
    }),
  };
}
