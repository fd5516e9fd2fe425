import { replaceEqualDeep } from "@tanstack/react-query";
import { useMapPackageStore } from "@/store/map-package/map-package-store";
import { setMapOverlays } from "@/store/map-package/open-map";
import { PRODUCTS } from "@/types/api";
import { useDailyChangesStore } from "./daily-changes-store";
import { cameraCache, trafficCache } from "./fetch-alerts";
import { useRoadAlertsStore } from "./road-alerts-store";
import { isSubscribed, subscriptionOf } from "./subscriptions-store";

let nextExpiryMs = Infinity;

/** Lays what the driver is entitled to now over the engine and the screens, and drops what they are not. */
export function publishAlerts(): void {
  if (!isSubscribed("speedCameras")) cameraCache.clear();
  if (!isSubscribed("traffic")) trafficCache.clear();

  const nowMs = Date.now();
  const shown = useRoadAlertsStore.getState();
  const mapVersion = useMapPackageStore.getState().info?.version ?? "";
  const running = trafficCache.items(mapVersion).filter(({ validUntil }) => Date.parse(validUntil) > nowMs);
  // A new list makes guidance plan its route again, so an equal one keeps its identity.
  const incidents = replaceEqualDeep(shown.incidents, running);
  const cameras = replaceEqualDeep(shown.cameras, cameraCache.items(""));
  const { changes } = useDailyChangesStore.getState();

  nextExpiryMs = [
    ...incidents.map(({ validUntil }) => Date.parse(validUntil)),
    ...PRODUCTS.map((product) => subscriptionOf(product).expiresAtMs ?? 0),
  ].reduce((soonest, endMs) => (endMs > nowMs ? Math.min(soonest, endMs) : soonest), Infinity);

  if (incidents !== shown.incidents || changes !== shown.changes) {
    setMapOverlays({ changes, incidents }).catch(console.error);
  }
  useRoadAlertsStore.setState({ cameras, incidents, changes });
}

/** Cheap enough to call at each use. */
export function dropExpiredAlerts(): void {
  if (Date.now() >= nextExpiryMs) publishAlerts();
}
