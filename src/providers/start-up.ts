import { create } from "zustand";
import { keepAppOffline, takeOverStorage, type Obstacle } from "@/platform/app-host/app-host";
import { startMapPackage } from "@/store/map-package/start-up";
import { startOnlineFeatures } from "@/store/online/start-up";
import { loadPlaces } from "@/store/places/places-store";
import { loadSettings } from "@/store/settings-store";
import { startTrips } from "@/store/trip/start-up";
import { loadFonts } from "@/theme/load-fonts";

/** One area that fails to start must not keep the driver from the others. */
async function startEach(...starts: (() => Promise<void>)[]): Promise<void> {
  await Promise.all(starts.map((start) => start().catch(console.error)));
}

export const useStartUpStore = create<{ hasStarted: boolean; obstacle?: Obstacle }>(() => ({
  hasStarted: false,
}));

async function startStores(): Promise<void> {
  await takeOverStorage((obstacle) => useStartUpStore.setState({ obstacle }));
  await startEach(loadSettings, loadPlaces, startMapPackage);
  await startEach(startOnlineFeatures, startTrips);
}

let starting: Promise<void> | undefined;

/** Runs once, behind the splash screen, so that no screen flashes a default. */
export function startApp(): Promise<void> {
  starting ??= startEach(loadFonts, startStores).then(() => {
    useStartUpStore.setState({ hasStarted: true, obstacle: undefined });
    keepAppOffline();
  });
  return starting;
}
