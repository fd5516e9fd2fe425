import { AppState } from "react-native";
import { type Fix, type GpsStatus, isAccurate } from "@/lib/guidance/fix";
import { FixClock } from "@/lib/guidance/fix-clock";
import { GPS, MOTION } from "@/lib/guidance/thresholds";
import { location } from "@/platform/location/location";
import type { TripNotification } from "@/platform/location/location-api";
import { isGranted, refreshAccess, usePositionStore } from "../position-store";

/** A trip under way. It has a notification when it follows GPS, and none when it is simulated. */
export interface FixFollower {
  notification?: TripNotification;
  onFix(fix: Fix): Promise<void>;
}

const clock = new FixClock();
let follower: FixFollower | undefined;
let lastGpsFix: Fix | undefined;
let silenceTimer: ReturnType<typeof setTimeout> | undefined;
let switching = Promise.resolve();
let backgroundFor: TripNotification | undefined;

const isSimulating = (): boolean => follower !== undefined && !follower.notification;

function statusOf(fix: Fix | undefined): GpsStatus {
  if (isSimulating()) return "fixed";
  const { permission, isSwitchedOn } = usePositionStore.getState();
  if (!isGranted(permission) || !isSwitchedOn) return "none";
  if (!fix || !isAccurate(fix) || Date.now() - fix.timeMs >= GPS.silenceS * 1000) return "searching";
  return fix.isExternal ? "external" : "fixed";
}

function showPosition(fix: Fix | undefined): void {
  usePositionStore.setState({ fix, gpsStatus: statusOf(fix) });
}

/** Every fix passes through here, from GPS or from a simulated drive. */
export async function publishFix(fix: Fix): Promise<void> {
  const isHeadingSound =
    (fix.speedMps ?? MOTION.movingMps) >= MOTION.movingMps && fix.headingDeg !== undefined;
  const headingDeg = isHeadingSound ? fix.headingDeg : usePositionStore.getState().fix?.headingDeg;
  showPosition({ ...fix, headingDeg });
  await follower?.onFix(fix);
}

async function receiveFromGps(delivery: Fix[]): Promise<void> {
  // While the app is visible, the watch and the background task both deliver each fix.
  const fixes = clock.align(delivery, Date.now()).filter((fix) => fix.timeMs > (lastGpsFix?.timeMs ?? 0));
  if (fixes.length === 0) return;
  lastGpsFix = fixes[fixes.length - 1];
  if (isSimulating()) return;
  watchForSilence();
  await Promise.all(fixes.map(publishFix));
}

function watchForSilence(): void {
  clearTimeout(silenceTimer);
  silenceTimer = setTimeout(() => void refreshAccess(), GPS.silenceS * 1000 + 50);
}

/** GPS runs while the app is visible or a trip needs it, and at no other time. */
async function switchReceiver(): Promise<void> {
  const { permission, isSwitchedOn } = usePositionStore.getState();
  const isPermitted = isGranted(permission);
  const isVisible = AppState.currentState !== "background";
  const notification = isPermitted ? follower?.notification : undefined;
  // With location switched off, Android accepts the task and then never starts it.
  if (notification !== backgroundFor && ((isVisible && isSwitchedOn) || !notification)) {
    await location.setBackground(notification).then(() => (backgroundFor = notification), console.warn);
  }
  const isOnlySource = notification !== undefined && !location.canGuideInBackground;
  await location.setWatching(isPermitted && isSwitchedOn && (isVisible || isOnlySource));
}

function switchReceiverInTurn(): Promise<void> {
  switching = switching.then(switchReceiver).catch(console.warn);
  return switching;
}

/** Resolves once the receiver is switched accordingly. */
export function setFixFollower(next: FixFollower | undefined): Promise<void> {
  const wasSimulating = isSimulating();
  follower = next;
  if (wasSimulating) showPosition(lastGpsFix);
  return switchReceiverInTurn();
}

export async function startPositionFeed(): Promise<void> {
  location.listen(receiveFromGps, () => void refreshAccess().then(switchReceiverInTurn));
  usePositionStore.subscribe((position, previous) => {
    const gpsStatus = statusOf(position.fix);
    if (gpsStatus !== position.gpsStatus) usePositionStore.setState({ gpsStatus });
    if (position.permission !== previous.permission || position.isSwitchedOn !== previous.isSwitchedOn) {
      void switchReceiverInTurn();
    }
  });
  AppState.addEventListener("change", (appState) => {
    if (appState === "active") void refreshAccess();
    void switchReceiverInTurn();
  });
  // A task that a killed run left behind has no trip.
  switching = location.setBackground(undefined).catch(console.warn);
  await refreshAccess();
}
