import { vi } from "vitest";

export const ANDROID_VOICES = [
  { identifier: "en-us-x-sfg-local", language: "en-US", quality: "Enhanced" },
  { identifier: "pt-pt-x-jfb-local", language: "pt-PT", quality: "Enhanced" },
  { identifier: "pt-br-x-afs-network", language: "pt-BR", quality: "Enhanced" },
  { identifier: "pt-br-x-afs-local", language: "pt-BR", quality: "Default" },
];

/** Loads the phone's voice over fakes of expo-speech, expo-audio and the local module. */
export async function startFakePhone({ os = "android", hasModule = true, voices = ANDROID_VOICES } = {}) {
  const phone = {
    voices,
    isInCall: false,
    refusesAudio: false,
    isDucked: false,
    duckLimitS: 0,
    /** The engine's queue; the first is being spoken. */
    queue: [],
    log: [],
    /** Ends each wait that the Android module was asked for. */
    waits: [],
  };
  const duck = async (limitS) => {
    if (phone.refusesAudio) throw new Error("insufficient priority");
    Object.assign(phone, { isDucked: true, duckLimitS: limitS });
    phone.log.push("duck");
  };
  const release = async () => {
    phone.isDucked = false;
    phone.log.push("release");
  };
  const setAudioModeAsync = vi.fn(async () => {});
  const nativeModule = {
    duckOthers: duck,
    releaseAudio: release,
    isInCall: () => phone.isInCall,
    ...(os === "android" && { wait: () => new Promise((resolve) => phone.waits.push(resolve)) }),
    ...(os === "ios" && { isExternalGps: () => true, excludeFromBackup: vi.fn() }),
  };

  vi.resetModules();
  vi.doMock("react-native", () => ({ Platform: { OS: os } }));
  vi.doMock("expo", () => ({ requireOptionalNativeModule: () => (hasModule ? nativeModule : null) }));
  vi.doMock("expo-audio", () => ({
    setAudioModeAsync,
    setIsAudioActiveAsync: (isActive) => (isActive ? duck(Infinity) : release()),
  }));
  vi.doMock("expo-speech", () => ({
    VoiceQuality: { Default: "Default", Enhanced: "Enhanced" },
    getAvailableVoicesAsync: async () => phone.voices,
    speak(text, options) {
      phone.queue.push({ text, ...options });
      phone.log.push(`speak ${text}`);
    },
    // Only the utterance being spoken is reported as stopped.
    async stop() {
      phone.queue.splice(0)[0]?.onStopped();
      phone.log.push("stop");
    },
  }));

  const settle = () => new Promise((resolve) => setImmediate(resolve));
  const endUtterance = (callback = "onDone") => {
    phone.queue.shift()[callback]();
    return settle();
  };
  const { voice } = await import("../voice");
  const support = await import("../drive-support");
  return { phone, voice, ...support, nativeModule, setAudioModeAsync, settle, endUtterance };
}
