import * as Location from "expo-location";
import * as TaskManager from "expo-task-manager";
import { Linking, PermissionsAndroid, Platform } from "react-native";
import { accuracyOf, type Fix } from "@/lib/guidance/fix";
import { isExternalGps } from "../voice/drive-support";
import type { FixListener, LocationAccess, LocationSource } from "./location-api";
import { fixFrom } from "./reading";

const GUIDANCE_TASK = "turnbyturn-guidance";
const FIRST_ANDROID_ASKING_TO_NOTIFY = 33;
/** A rougher fix may come from Wi-Fi or a mast, which know no speed. */
const WORST_SATELLITE_ACCURACY_M = 20;

/** The lower accuracies filter by distance, so a stopped car would seem to have lost the signal. */
const EVERY_SECOND = {
  accuracy: Location.Accuracy.BestForNavigation,
  timeInterval: 1000,
  distanceInterval: 0,
};

let listener: FixListener | undefined;
let reportAccessChange = (): void => undefined;
let hasReportedSpeed = false;
let watch: Location.LocationSubscription | undefined;

function phoneFix(reading: Location.LocationObject): Fix {
  const fix = fixFrom(reading);
  if (Platform.OS !== "android") return { ...fix, isExternal: isExternalGps() };
  // Android gives 0 for what it does not know, and a Bluetooth receiver's fixes arrive as mocked ones.
  hasReportedSpeed ||= Boolean(fix.speedMps);
  const isFromSatellites = hasReportedSpeed && accuracyOf(fix) <= WORST_SATELLITE_ACCURACY_M;
  return {
    ...fix,
    speedMps: isFromSatellites ? fix.speedMps : fix.speedMps || undefined,
    headingDeg: fix.headingDeg || undefined,
    isExternal: reading.mocked === true,
  };
}

function stopWatching(): void {
  watch?.remove();
  watch = undefined;
}

async function stopGuidanceTask(): Promise<void> {
  if (await TaskManager.isTaskRegisteredAsync(GUIDANCE_TASK)) {
    await Location.stopLocationUpdatesAsync(GUIDANCE_TASK);
  }
}

TaskManager.defineTask<{ locations?: Location.LocationObject[] } | null>(GUIDANCE_TASK, async ({ data }) => {
  // With no listener, the system has revived a killed app for a trip that nobody has resumed.
  if (!listener) await stopGuidanceTask();
  else if (data?.locations) await listener(data.locations.map(phoneFix));
});

async function readAccess(): Promise<LocationAccess> {
  const [foreground, background, isSwitchedOn] = await Promise.all([
    Location.getForegroundPermissionsAsync(),
    Location.getBackgroundPermissionsAsync(),
    Location.hasServicesEnabledAsync(),
  ]);
  if (!foreground.granted) {
    const permission = foreground.status === Location.PermissionStatus.DENIED ? "denied" : "undetermined";
    return { permission, isApproximate: false, isSwitchedOn };
  }
  return {
    permission: background.granted ? "always" : "whileUsing",
    isApproximate: foreground.ios?.accuracy === "reduced" || foreground.android?.accuracy === "coarse",
    isSwitchedOn,
  };
}

export const location: LocationSource = {
  canGuideInBackground: true,
  readAccess,

  async requestWhileUsing() {
    await Location.requestForegroundPermissionsAsync();
  },

  async requestAlways() {
    // Guidance works without the notification, but then nothing shows that it is running.
    if (Platform.OS === "android" && Platform.Version >= FIRST_ANDROID_ASKING_TO_NOTIFY) {
      await PermissionsAndroid.request(PermissionsAndroid.PERMISSIONS.POST_NOTIFICATIONS);
    }
    await Location.requestBackgroundPermissionsAsync();
  },

  openSettings() {
    Linking.openSettings().catch(console.warn);
  },

  listen(next, onAccessChange) {
    listener = next;
    reportAccessChange = onAccessChange;
  },

  async setWatching(isOn) {
    if (!isOn) return stopWatching();
    watch ??= await Location.watchPositionAsync(
      // With network location off, Android would ask for it, and give no GPS fixes to a user who declines.
      { ...EVERY_SECOND, mayShowUserSettingsDialog: false },
      (reading) => listener?.([phoneFix(reading)]),
      // An error ends the watch on iOS for good, so the next call must start another.
      () => {
        stopWatching();
        reportAccessChange();
      },
    );
  },

  async setBackground(notification) {
    if (!notification) return stopGuidanceTask();
    await Location.startLocationUpdatesAsync(GUIDANCE_TASK, {
      ...EVERY_SECOND,
      activityType: Location.ActivityType.AutomotiveNavigation,
      pausesUpdatesAutomatically: false,
      showsBackgroundLocationIndicator: true,
      foregroundService: {
        notificationTitle: notification.title,
        notificationBody: notification.body,
        // JavaScript outlives an app that is swiped away. Without its service, the trip would go on blind and unseen.
        killServiceOnDestroy: false,
      },
    });
  },
};
