import { randomUUID } from "node:crypto";
import { and, eq, gte, lte, sql } from "drizzle-orm";
import type { MapChange } from "@/lib/map-package/map-change";
import type { ReportRecord, ReviewStatus } from "@/types/api";
import { publishChanges } from "../changes/publish-changes";
import type { Database } from "../database/database";
import { queryRows } from "../database/json-sql";
import { reports } from "../database/schema";
import { REPORT_FIELDS } from "./report-inbox";
import { checkDetails, type ReviewDetails } from "./review-details";

type Report = typeof reports.$inferSelect;

const UUID_DIGITS = 32;

export function listReports(database: Database, status: ReviewStatus | "all"): Promise<ReportRecord[]> {
  return queryRows(
    database,
    sql`SELECT ${REPORT_FIELDS} FROM reports WHERE ${status} IN (status, 'all') ORDER BY created_at`,
  );
}

/** Finds a waiting report by the start of its id, and gives it its verdict. */
async function decide(transaction: Database, idStart: string, status: ReviewStatus): Promise<Report> {
  const digits = idStart.replaceAll("-", "");
  if (!/^[0-9a-f]{4,32}$/i.test(digits)) throw new Error(`"${idStart}" is not a report id`);
  const [first, last] = ["0", "f"].map((digit) => digits.padEnd(UUID_DIGITS, digit));
  const [report, another] = await transaction
    .select()
    .from(reports)
    .where(and(gte(reports.id, first), lte(reports.id, last)))
    .limit(2)
    .for("update");
  if (!report) throw new Error(`there is no report ${idStart}`);
  if (another) throw new Error(`several reports start with ${idStart}: give more of the id`);
  if (report.status !== "sent") throw new Error(`report ${idStart} is already ${report.status}`);
  await transaction.update(reports).set({ status }).where(eq(reports.id, report.id));
  return report;
}

/** The change has an id of its own and none of the note, so it tells nothing of who reported it. */
export function acceptReport(
  database: Database,
  idStart: string,
  details: ReviewDetails,
): Promise<MapChange> {
  return database.transaction(async (transaction) => {
    const report = await decide(transaction, idStart, "accepted");
    checkDetails(report.type, details);
    const geometry = details.line
      ? { type: "LineString", coordinates: details.line.map(({ lat, lon }) => [lon, lat]) }
      : { type: "Point", coordinates: [report.lon, report.lat] };
    const draft = { id: randomUUID(), type: report.type, geometry, attrs: details.attrs };
    return (await publishChanges(transaction, [draft]))[0];
  });
}

export async function rejectReport(database: Database, idStart: string): Promise<void> {
  await database.transaction((transaction) => decide(transaction, idStart, "rejected"));
}
