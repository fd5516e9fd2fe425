import { randomUUID } from "expo-crypto";
import { failureStatus } from "@/lib/http/api-failure";
import { reportsService } from "@/services/reports.service";
import type { ReportRequest, ReviewStatus } from "@/types/api";
import { toStorableText } from "@/types/text-schemas";
import { oneAtATime } from "./one-at-a-time";
import { forgetReports, keepReports, type OwnReport, useReportsStore } from "./reports-store";
import { signedInUserId, useSessionStore } from "./session-store";

/** Returns the report's id. */
export function queueReport(report: Omit<ReportRequest, "id" | "createdAt">): string {
  const userId = useSessionStore.getState().account?.id;
  if (!userId) throw new Error("only a signed-in driver can report");
  const id = randomUUID();
  const createdAt = new Date().toISOString();
  keepReports(userId, [
    { ...report, note: toStorableText(report.note), id, createdAt, userId, status: "queued" },
  ]);
  sendQueuedReports().catch(() => {});
  return id;
}

export function deleteQueuedReport(reportId: string): void {
  if (reportId === useReportsStore.getState().sendingId) return;
  const ownId = useSessionStore.getState().account?.id;
  forgetReports(({ id, userId, status }) => id === reportId && userId === ownId && status === "queued");
}

function oldestQueued(): OwnReport | undefined {
  const ownId = signedInUserId();
  return useReportsStore
    .getState()
    .reports.findLast(({ userId, status }) => userId === ownId && status === "queued");
}

async function verdictOn(report: OwnReport): Promise<ReviewStatus> {
  try {
    return (await reportsService.send(report)).status;
  } catch (error) {
    const status = failureStatus(error) ?? 0;
    if (status >= 400 && status < 500 && status !== 401) return "rejected";
    throw error;
  }
}

/** Sends the signed-in driver's queue, oldest first. It fails at the first report that must wait. */
export const sendQueuedReports = oneAtATime(async () => {
  for (let report = oldestQueued(); report; report = oldestQueued()) {
    useReportsStore.setState({ sendingId: report.id });
    const status = await verdictOn(report).finally(() => useReportsStore.setState({ sendingId: undefined }));
    keepReports(report.userId, [{ ...report, status }]);
  }
});

/** Brings in the operator's verdicts, and reports made on the driver's other devices. */
export async function refreshReports(): Promise<void> {
  const userId = signedInUserId();
  if (!userId) return;
  // A throttled report must not hide the verdicts on the others.
  await sendQueuedReports().catch((error: unknown) => {
    if (failureStatus(error) !== 503) throw error;
  });
  const records = await reportsService.listOwn();
  if (signedInUserId() === userId) keepReports(userId, records);
}
