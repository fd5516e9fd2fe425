import * as Speech from "expo-speech";
import { Platform } from "react-native";
import type { Language } from "@/lib/directions/route";
import { chooseVoice, type VoiceTraits } from "./choose-voice";

/** Apple's robotic and joke voices, which are listed before its normal ones. */
const NOVELTY_ID = /eloquence|speech\.synthesis/;
/** Android's alias for the voice that the user has set for a language; other listed voices may not be installed. */
const SYSTEM_CHOICE_ID = /-language$/;

const chosen = new Map<Language, Speech.Voice | undefined>();

function traitsOf({ identifier, language, quality }: Speech.Voice): VoiceTraits {
  const standing = SYSTEM_CHOICE_ID.test(identifier) ? 2 : NOVELTY_ID.test(identifier) ? -2 : 0;
  return {
    locale: language,
    needsNetwork: identifier.endsWith("-network"),
    merit: standing + (quality === Speech.VoiceQuality.Enhanced ? 1 : 0),
  };
}

/** Asks the system each time, so that a voice installed meanwhile is found. */
export async function findPhoneVoice(language: Language): Promise<Speech.Voice | undefined> {
  const voices = await Speech.getAvailableVoicesAsync().catch(() => []);
  chosen.set(language, chooseVoice(voices, language, traitsOf));
  return chosen.get(language);
}

export async function speechOptionsFor(language: Language): Promise<Speech.SpeechOptions> {
  const voice = chosen.get(language) ?? (await findPhoneVoice(language));
  // Android takes the whole of "pt-BR" for a language's name, and knows no such language.
  return { voice: voice?.identifier, language: Platform.OS === "android" ? language.slice(0, 2) : language };
}
