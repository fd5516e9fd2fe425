import { loadDailyChanges } from "./daily-changes-store";
import { loadReports } from "./reports-store";
import { loadSession } from "./session-store";
import { loadSubscriptions } from "./subscriptions-store";

let loading: Promise<unknown> | undefined;

/** Once, whether a screen or the background task asks first. */
export async function loadOnlineState(): Promise<void> {
  await (loading ??= Promise.all([loadSession(), loadReports(), loadSubscriptions(), loadDailyChanges()]));
}
