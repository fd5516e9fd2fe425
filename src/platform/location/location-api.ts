import type { Fix } from "@/lib/guidance/fix";

export type LocationPermission = "undetermined" | "denied" | "whileUsing" | "always";

export interface LocationAccess {
  permission: LocationPermission;
  /** The user granted only a rough position, which cannot guide a car. */
  isApproximate: boolean;
  /** False while location is switched off for the whole device. */
  isSwitchedOn: boolean;
}

/** In the background, the system keeps the app running until the promise settles. */
export type FixListener = (fixes: Fix[]) => Promise<void>;

export interface TripNotification {
  title: string;
  body: string;
}

export interface LocationSource {
  canGuideInBackground: boolean;
  readAccess(): Promise<LocationAccess>;
  /** Both requests resolve once the user has answered. */
  requestWhileUsing(): Promise<void>;
  requestAlways(): Promise<void>;
  openSettings(): void;
  /** The one listener for every fix, however it is delivered. */
  listen(listener: FixListener, onAccessChange: () => void): void;
  /** Fixes while the app is visible. */
  setWatching(isOn: boolean): Promise<void>;
  /** Fixes that go on behind other apps and a locked screen. Turn it on only while the app is visible. */
  setBackground(notification: TripNotification | undefined): Promise<void>;
}
