import { create } from "zustand";
import type { Fix, GpsStatus } from "@/lib/guidance/fix";
import { location } from "@/platform/location/location";
import type { LocationAccess, LocationPermission } from "@/platform/location/location-api";

export interface PositionStore extends LocationAccess {
  /** From GPS or a simulated drive. Its heading is the last one that could be trusted. */
  fix?: Fix;
  gpsStatus: GpsStatus;
  requestWhileUsing(): Promise<LocationPermission>;
  /** Guidance goes on in the background without it. */
  requestAlways(): Promise<LocationPermission>;
  openSettings(): void;
}

export const usePositionStore = create<PositionStore>(() => ({
  gpsStatus: "none",
  permission: "undetermined",
  isApproximate: false,
  isSwitchedOn: true,
  requestWhileUsing: () => location.requestWhileUsing().then(refreshAccess, refreshAccess),
  requestAlways: () => location.requestAlways().then(refreshAccess, refreshAccess),
  openSettings: () => location.openSettings(),
}));

export function isGranted(permission: LocationPermission): boolean {
  return permission === "whileUsing" || permission === "always";
}

/** The user can change these outside the app at any time. */
export async function refreshAccess(): Promise<LocationPermission> {
  await location.readAccess().then((access) => usePositionStore.setState(access), console.warn);
  return usePositionStore.getState().permission;
}
