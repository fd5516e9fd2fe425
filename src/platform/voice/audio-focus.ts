import { setAudioModeAsync, setIsAudioActiveAsync } from "expo-audio";
import { Platform } from "react-native";
import { nativeModule } from "./native-module";

/** iOS refuses to end a session whose last samples are still playing. It also bridges back-to-back prompts. */
const RELEASE_DELAY_S = 0.4;

/** Rejects when the system keeps the audio for something more important. */
export async function duckOtherAudio(limitS: number): Promise<void> {
  if (nativeModule) return nativeModule.duckOthers(limitS);
  // expo-audio has no effect on Android's speech, which then plays over the music.
  if (Platform.OS !== "ios") return;
  await setAudioModeAsync({
    interruptionMode: "duckOthers",
    playsInSilentMode: true,
    shouldPlayInBackground: true,
  });
  await setIsAudioActiveAsync(true);
}

export async function releaseOtherAudio(): Promise<void> {
  if (nativeModule) await nativeModule.releaseAudio(RELEASE_DELAY_S);
  else if (Platform.OS === "ios") await setIsAudioActiveAsync(false);
}
