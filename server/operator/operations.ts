import { DrizzleQueryError } from "drizzle-orm";
import type { ReviewStatus } from "@/types/api";
import { listChanges, publishChanges, reopenRoad } from "../changes/publish-changes";
import { type ImportedRow, type ImportedSet, importRows } from "../database/data-sets";
import type { Database } from "../database/database";
import { acceptReport, listReports, rejectReport } from "../reports/report-review";
import type { ReviewDetails } from "../reports/review-details";

/** All that the operator can do. Arguments and results are JSON, so that a running server can be asked to do it. */
function createOperations(database: Database) {
  return {
    listReports: (status: ReviewStatus | "all") => listReports(database, status),
    acceptReport: (id: string, details: ReviewDetails) => acceptReport(database, id, details),
    rejectReport: (id: string) => rejectReport(database, id),
    listChanges: () => listChanges(database),
    publishChanges: (drafts: object[]) => publishChanges(database, drafts),
    reopenRoad: (closureId: string) => reopenRoad(database, closureId),
    importRows: (dataSet: ImportedSet, rows: ImportedRow<ImportedSet>[], replace: boolean) =>
      importRows(database, dataSet, rows, replace),
  };
}

export type Operations = ReturnType<typeof createOperations>;
export type OperationName = keyof Operations;

export interface OperationCall {
  name: OperationName;
  args: unknown[];
}

export async function callOperation(database: Database, { name, args }: OperationCall): Promise<unknown> {
  const operation = createOperations(database)[name] as (...args: unknown[]) => Promise<unknown>;
  try {
    return await operation(...args);
  } catch (error) {
    // A failed query's own message quotes all its parameters.
    throw error instanceof DrizzleQueryError ? error.cause : error;
  }
}
