import { getLocales } from "expo-localization";
import { z } from "zod";
import { create } from "zustand";
import { useShallow } from "zustand/react/shallow";
import type { Language, Wording } from "@/lib/directions/route";
import { persistStore } from "./persistence";

const settingsSchema = z.object({
  voiceOn: z.boolean(),
  streetNamesOn: z.boolean(),
  units: z.enum(["km", "mi"]),
  viewMode: z.enum(["2D", "3D"]),
  avoidTolls: z.boolean(),
  avoidUnpaved: z.boolean(),
  languageChoice: z.enum(["device", "pt-BR", "en"]),
  hasFinishedFirstRun: z.boolean(),
});

export type Settings = z.infer<typeof settingsSchema>;

export const useSettingsStore = create<Settings>(() => ({
  voiceOn: true,
  streetNamesOn: true,
  units: "km",
  viewMode: "2D",
  avoidTolls: false,
  avoidUnpaved: false,
  languageChoice: "device",
  hasFinishedFirstRun: false,
}));

export function changeSettings(changes: Partial<Settings>): void {
  useSettingsStore.setState(changes);
}

let loading: Promise<void> | undefined;

/** Safe to call again, as a background task must when it runs with no screen. */
export function loadSettings(): Promise<void> {
  loading ??= persistStore(useSettingsStore, {
    key: "settings",
    version: 1,
    schema: settingsSchema,
    pick: (settings) => settings,
  });
  return loading;
}

const deviceLanguage: Language =
  getLocales().find(({ languageCode }) => languageCode === "pt" || languageCode === "en")?.languageCode ===
  "pt"
    ? "pt-BR"
    : "en";

function languageOf({ languageChoice }: Settings): Language {
  return languageChoice === "device" ? deviceLanguage : languageChoice;
}

function wordingOf(settings: Settings): Wording {
  return { language: languageOf(settings), units: settings.units, streetNamesOn: settings.streetNamesOn };
}

export const currentLanguage = (): Language => languageOf(useSettingsStore.getState());
export const currentWording = (): Wording => wordingOf(useSettingsStore.getState());
export const useLanguage = (): Language => useSettingsStore(languageOf);
export const useWording = (): Wording => useSettingsStore(useShallow(wordingOf));
