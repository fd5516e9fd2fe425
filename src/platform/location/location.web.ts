import type { FixListener, LocationPermission, LocationSource } from "./location-api";
import { fixFrom } from "./reading";

const PERMISSIONS: Record<PermissionState, LocationPermission> = {
  granted: "whileUsing",
  denied: "denied",
  prompt: "undetermined",
};

let listener: FixListener | undefined;
let reportAccessChange = (): void => undefined;
let watchId: number | undefined;
/** Some browsers go on saying "prompt" after an answer that holds for this visit only. */
let answer: LocationPermission | undefined;
/** Kept, because a collected status stops firing events. */
let status: PermissionStatus | undefined;

function noteRefusal(error: GeolocationPositionError): void {
  if (error.code !== error.PERMISSION_DENIED) return;
  answer = "denied";
  reportAccessChange();
}

export const location: LocationSource = {
  canGuideInBackground: false,

  async readAccess() {
    if (!status) {
      status = await navigator.permissions.query({ name: "geolocation" });
      status.onchange = () => {
        answer = undefined;
        reportAccessChange();
      };
    }
    return { permission: answer ?? PERMISSIONS[status.state], isApproximate: false, isSwitchedOn: true };
  },

  requestWhileUsing: () =>
    new Promise((resolve) => {
      const settle = (permission: LocationPermission): void => {
        answer = permission;
        resolve();
      };
      // The timeout counts from the answer, and having no position yet is not a refusal.
      navigator.geolocation.getCurrentPosition(
        () => settle("whileUsing"),
        (error) => settle(error.code === error.PERMISSION_DENIED ? "denied" : "whileUsing"),
        { timeout: 500, maximumAge: Infinity },
      );
    }),

  requestAlways: () => Promise.resolve(),
  openSettings: () => undefined,

  listen(next, onAccessChange) {
    listener = next;
    reportAccessChange = onAccessChange;
  },

  async setWatching(isOn) {
    if (isOn) {
      watchId ??= navigator.geolocation.watchPosition(
        (reading) => listener?.([fixFrom(reading)]),
        noteRefusal,
        {
          enableHighAccuracy: true,
        },
      );
    } else if (watchId !== undefined) {
      navigator.geolocation.clearWatch(watchId);
      watchId = undefined;
    }
  },

  setBackground: () => Promise.resolve(),
};
