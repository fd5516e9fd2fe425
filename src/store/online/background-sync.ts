import { defineDailyTask } from "@/platform/daily-task";
import { fetchDailyChanges } from "./daily-changes-store";
import { loadOnlineState } from "./load-online-state";
import { sendQueuedReports } from "./report-queue";

defineDailyTask(async () => {
  await loadOnlineState();
  await fetchDailyChanges().finally(sendQueuedReports);
});
