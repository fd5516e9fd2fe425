import { DrizzleQueryError, lte } from "drizzle-orm";
import type { ReviewStatus } from "@/types/api";
import { readCameras } from "../cameras/read-cameras";
import { listChanges, publishChanges, reopenRoad } from "../changes/publish-changes";
import { type ImportedRow, type ImportedSet, importRows } from "../database/data-sets";
import type { Database } from "../database/database";
import { incidents } from "../database/schema";
import { readPlaces } from "../places/read-places";
import { acceptReport, listReports, rejectReport, type ReviewDetails } from "../reports/report-review";
import { readIncidents } from "../traffic/read-incidents";

const READERS: { [Name in ImportedSet]: (file: string) => Promise<ImportedRow<Name>[]> } = {
  places: readPlaces,
  cameras: readCameras,
  incidents: readIncidents,
};

const MOST_IMPORTED_ROWS = 100_000;

async function importFile<Name extends ImportedSet>(
  database: Database,
  dataSet: Name,
  file: string,
  replace: boolean,
) {
  const rows = await READERS[dataSet](file);
  if (rows.length > MOST_IMPORTED_ROWS) {
    throw new Error(
      `${file} has ${rows.length} ${dataSet}, over the limit of ${MOST_IMPORTED_ROWS} a file: split it`,
    );
  }
  const importedCount = await importRows(database, dataSet, rows, replace);
  await database.delete(incidents).where(lte(incidents.validUntil, new Date()));
  return { importedCount, repeatedCount: rows.length - importedCount };
}

/** All that the operator can do. Arguments and results are JSON, so that a running server can be asked to do it. */
export function createOperations(database: Database) {
  return {
    listReports: (status: ReviewStatus | "all") => listReports(database, status),
    acceptReport: (id: string, details: ReviewDetails) => acceptReport(database, id, details),
    rejectReport: (id: string) => rejectReport(database, id),
    listChanges: () => listChanges(database),
    publishChanges: (drafts: object[]) => publishChanges(database, drafts),
    reopenRoad: (closureId: string) => reopenRoad(database, closureId),
    importFile: (dataSet: ImportedSet, file: string, replace: boolean) =>
      importFile(database, dataSet, file, replace),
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
