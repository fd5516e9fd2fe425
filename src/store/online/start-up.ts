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
function sync(): void {
  syncedAtMs = Date.now();
  dropExpiredAlerts();
  if (!signedInUserId()) return;
  void Promise.allSettled([
    sendQueuedReports(),
    checkSubscriptionsWhenDue(),
    fetchDailyChanges(),
    fetchAlertsAhead(),
  ]);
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
  onReconnect(sync);
  AppState.addEventListener("change", (state) => state === "active" && sync());
  setInterval(() => AppState.currentState !== "background" && sync(), SYNC_EVERY_MS);
  sync();
  scheduleDailyTask().catch(console.error);
}
