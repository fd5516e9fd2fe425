import { z } from "zod";
import { create } from "zustand";
import { isTripActive } from "@/lib/guidance/trip-progress";
import { location } from "@/platform/location/location";
import { voice } from "@/platform/voice/voice";
import { persistStore } from "../persistence";
import { currentLanguage, useSettingsStore } from "../settings-store";
import { useTripStore } from "./trip-store";

interface TripNotices {
  hasSeenBatteryWarning: boolean;
  showsBatteryWarning: boolean;
  showsMissingVoice: boolean;
}

export const useTripNoticesStore = create<TripNotices>(() => ({
  hasSeenBatteryWarning: false,
  showsBatteryWarning: false,
  showsMissingVoice: false,
}));

export function dismissBatteryWarning(): void {
  useTripNoticesStore.setState({ hasSeenBatteryWarning: true, showsBatteryWarning: false });
}

export function dismissMissingVoice(): void {
  useTripNoticesStore.setState({ showsMissingVoice: false });
}

/** Told once in a run of the app for each language. */
const checkedLanguages = new Set<string>();

async function checkVoice(): Promise<void> {
  const language = currentLanguage();
  if (!useSettingsStore.getState().voiceOn || checkedLanguages.has(language)) return;
  checkedLanguages.add(language);
  if (!(await voice.hasVoiceFor(language))) useTripNoticesStore.setState({ showsMissingVoice: true });
}

export async function startTripNotices(): Promise<void> {
  await persistStore(useTripNoticesStore, {
    key: "trip-notices",
    version: 1,
    schema: z.object({ hasSeenBatteryWarning: z.boolean() }),
    pick: ({ hasSeenBatteryWarning }) => ({ hasSeenBatteryWarning }),
  });
  useTripStore.subscribe(({ state, simulation }, previous) => {
    if (!isTripActive(state) || previous.state !== "preview") return;
    checkVoice().catch(console.warn);
    if (
      location.canGuideInBackground &&
      !simulation &&
      !useTripNoticesStore.getState().hasSeenBatteryWarning
    ) {
      useTripNoticesStore.setState({ showsBatteryWarning: true });
    }
  });
}
