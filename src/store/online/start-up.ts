import { AppState } from "react-native";
import { shallow } from "zustand/shallow";
import { scheduleDailyTask } from "@/platform/daily-task";
import { onReconnect } from "@/platform/network";
import { useMapPackageStore } from "@/store/map-package/map-package-store";
import { useTripStore } from "@/store/trip/trip-store";
import "./background-sync";
import { fetchDailyChanges, useDailyChangesStore } from "./daily-changes-store";
import { cameraCache, fetchAlertsAhead, trafficCache } from "./fetch-alerts";
import { loadOnlineState } from "./load-online-state";
import { dropExpiredAlerts, publishAlerts } from "./publish-alerts";
import { refreshSubscriptions } from "./purchases";
import { sendQueuedReports } from "./report-queue";
import { signedInUserId, useSessionStore } from "./session-store";
import { useSubscriptionsStore } from "./subscriptions-store";

const SYNC_EVERY_MS = 30_000;
const SUBSCRIPTION_CHECK_EVERY_MS = 3_600_000;

let nextSync: ReturnType<typeof setTimeout> | undefined;
let failedCount = 0;
let syncedAtMs = 0;
let subscriptionsCheckedAtMs = 0;

const hasPassed = (spanMs: number, sinceMs: number) => Math.abs(Date.now() - sinceMs) >= spanMs;

async function checkSubscriptionsWhenDue(): Promise<void> {
  const isPending = useSubscriptionsStore.getState().pending.length > 0;
  if (!isPending && !hasPassed(SUBSCRIPTION_CHECK_EVERY_MS, subscriptionsCheckedAtMs)) return;
  await refreshSubscriptions();
  subscriptionsCheckedAtMs = Date.now();
}

/** Each job asks the backend only when it has something due. One that fails is due again at the next sync. */
async function runDueJobs(): Promise<boolean> {
  dropExpiredAlerts();
  if (!signedInUserId()) return true;
  const jobs = [sendQueuedReports(), checkSubscriptionsWhenDue(), fetchDailyChanges(), fetchAlertsAhead()];
  return (await Promise.allSettled(jobs)).every(({ status }) => status === "fulfilled");
}

/** A connection often comes back with no word from the system, so a failure is retried soon, then ever later. */
function sync(): void {
  syncedAtMs = Date.now();
  void runDueJobs().then((hasSucceeded) => {
    failedCount = hasSucceeded ? 0 : failedCount + 1;
    const waitMs = hasSucceeded ? SYNC_EVERY_MS : Math.min(SYNC_EVERY_MS, 1_000 * 2 ** failedCount);
    clearTimeout(nextSync);
    nextSync = setTimeout(() => AppState.currentState !== "background" && sync(), waitMs);
  });
}

function fetchAlerts(): void {
  fetchAlertsAhead().catch(() => {});
}

function followStores(): void {
  for (const source of [cameraCache, trafficCache, useDailyChangesStore]) source.subscribe(publishAlerts);

  useSubscriptionsStore.subscribe(({ expiriesMs }, before) => {
    if (shallow(expiriesMs, before.expiriesMs)) return;
    publishAlerts();
    fetchAlerts();
  });

  useMapPackageStore.subscribe(({ info }, before) => {
    if (info?.version === before.info?.version) return;
    publishAlerts();
    fetchAlerts();
  });

  useSessionStore.subscribe((session, before) => {
    publishAlerts();
    if (signedInUserId(session) === signedInUserId(before)) return;
    subscriptionsCheckedAtMs = 0;
    sync();
  });

  // Android stops timers in the background, so during a drive the trip's progress is the clock.
  useTripStore.subscribe(({ route }, before) => {
    dropExpiredAlerts();
    if (hasPassed(SYNC_EVERY_MS, syncedAtMs)) sync();
    else if (route && route !== before.route) fetchAlerts();
  });
}

export async function startOnlineFeatures(): Promise<void> {
  await Promise.all([loadOnlineState(), cameraCache.load(), trafficCache.load()]);
  publishAlerts();
  followStores();
  onReconnect(() => {
    failedCount = 0;
    sync();
  });
  AppState.addEventListener("change", (state) => state === "active" && sync());
  sync();
  scheduleDailyTask().catch(console.error);
}
