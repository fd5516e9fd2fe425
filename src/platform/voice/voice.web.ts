import type { Language } from "@/lib/directions/route";
import { chooseVoice } from "./choose-voice";
import type { Voice } from "./voice-api";

const synthesis: SpeechSynthesis | undefined = globalThis.speechSynthesis;

// Chromium starts loading its voices at the first request for them.
synthesis?.getVoices();

function browserVoiceFor(language: Language): SpeechSynthesisVoice | undefined {
  return chooseVoice(synthesis?.getVoices() ?? [], language, (candidate) => ({
    locale: candidate.lang,
    needsNetwork: !candidate.localService && !navigator.onLine,
    merit: Number(candidate.localService) * 2 + Number(candidate.default),
  }));
}

export const voice: Voice = {
  async say(text, language, { interrupt } = {}) {
    if (!synthesis) return;
    if (interrupt) synthesis.cancel();
    const utterance = new SpeechSynthesisUtterance(text);
    utterance.lang = language;
    utterance.voice = browserVoiceFor(language) ?? null;
    synthesis.speak(utterance);
  },
  stop: () => synthesis?.cancel(),
  isInCall: () => false,
  // Some browsers list no voices and speak all the same, so an empty list proves nothing.
  hasVoiceFor: async (language) =>
    synthesis?.getVoices().length === 0 || browserVoiceFor(language) !== undefined,
};
