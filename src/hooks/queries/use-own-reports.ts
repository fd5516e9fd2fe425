import { useQuery } from "@tanstack/react-query";
import { useShallow } from "zustand/shallow";
import { giveUpWaiting } from "@/lib/http/give-up-waiting";
import { BACKEND_KEYS } from "@/lib/http/query-keys";
import { refreshReports } from "@/store/online/report-queue";
import { useReportsStore } from "@/store/online/reports-store";
import { signedInUserId, useSessionStore } from "@/store/online/session-store";

const POLL_MS = 60_000;

/** The list is the device's own, so it shows at once and offline. The query only brings it up to date. */
export function useOwnReports() {
  const ownId = useSessionStore(({ account }) => account?.id);
  const userId = useSessionStore(signedInUserId);
  const reports = useReportsStore(
    useShallow((state) => state.reports.filter((report) => report.userId === ownId)),
  );
  const refresh = useQuery({
    // A change in the queue is news of the connection, so it asks again.
    queryKey: BACKEND_KEYS.reports(
      userId,
      reports.some(({ status }) => status === "queued"),
    ),
    queryFn: () => giveUpWaiting(refreshReports()).then(() => null),
    enabled: userId !== undefined,
    refetchInterval: POLL_MS,
    refetchOnReconnect: true,
  });
  return { reports, refresh };
}
