import { z } from "zod";
import { create } from "zustand";
import { persistStore } from "@/store/persistence";
import { type ReportRecord, reportRecordSchema } from "@/types/api";

const MOST_SETTLED_REPORTS = 200;

const ownReportSchema = reportRecordSchema.extend({
  userId: z.string(),
  status: z.enum(["queued", ...reportRecordSchema.shape.status.options]),
});
export type OwnReport = z.infer<typeof ownReportSchema>;

interface ReportsState {
  /** Of every account that has used this device, newest first. */
  reports: OwnReport[];
  /** The queued report that is on its way, and so can no longer be deleted. */
  sendingId?: string;
}

export const useReportsStore = create<ReportsState>(() => ({ reports: [] }));

export function loadReports(): Promise<void> {
  return persistStore(useReportsStore, {
    key: "reports",
    version: 1,
    schema: z.object({ reports: z.array(ownReportSchema) }),
    pick: ({ reports }) => ({ reports }),
  });
}

/** Adds reports, or replaces those with their ids. The history is trimmed; the queue never is. */
export function keepReports(userId: string, records: readonly (ReportRecord | OwnReport)[]): void {
  const byId = new Map(useReportsStore.getState().reports.map((report) => [report.id, report]));
  for (const record of records) byId.set(record.id, { ...record, userId });
  let settledCount = 0;
  const reports = [...byId.values()]
    .sort((a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt))
    .filter(({ status }) => status === "queued" || ++settledCount <= MOST_SETTLED_REPORTS);
  useReportsStore.setState({ reports });
}

export function forgetReports(isForgotten: (report: OwnReport) => boolean): void {
  useReportsStore.setState(({ reports }) => ({ reports: reports.filter((report) => !isForgotten(report)) }));
}
