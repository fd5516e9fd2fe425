import * as Speech from "expo-speech";
import { speakingTimeS } from "@/lib/directions/prompts";
import type { Language } from "@/lib/directions/route";
import { duckOtherAudio, releaseOtherAudio } from "./audio-focus";
import { nativeModule } from "./native-module";
import { findPhoneVoice, speechOptionsFor } from "./phone-voices";
import type { Voice } from "./voice-api";

/** Allows for a voice that the user has slowed down, and for an engine that is still starting. */
const DUCK_LIMIT_FACTOR = 2;
const DUCK_LIMIT_MARGIN_S = 3;

interface Utterance {
  text: string;
  language: Language;
  overdueAtMs?: number;
}

/** Accepted, and neither finished nor stopped. Other audio is ducked while there are any. */
const unfinished = new Set<Utterance>();
let lastJob = Promise.resolve();

/** Native calls run one after another, so that a release never overtakes the next prompt's ducking. */
function inTurn(job: () => Promise<void>): Promise<void> {
  lastJob = lastJob.then(job).catch((error: unknown) => console.warn("The voice failed", error));
  return lastJob;
}

function isInCall(): boolean {
  return nativeModule?.isInCall() ?? false;
}

function releaseIfIdle(): void {
  void inTurn(async () => {
    if (unfinished.size === 0) await releaseOtherAudio();
  });
}

function finish(utterance: Utterance): void {
  if (unfinished.delete(utterance)) releaseIfIdle();
}

function stop(): void {
  if (unfinished.size === 0) return;
  // The engines don't all report the end of utterances that were only queued.
  unfinished.clear();
  void inTurn(Speech.stop);
  releaseIfIdle();
}

function stopForCall(): void {
  if (isInCall()) stop();
}

function duckLimitS(): number {
  const speechS = [...unfinished].reduce((sum, { text }) => sum + speakingTimeS(text), 0);
  return speechS * DUCK_LIMIT_FACTOR + DUCK_LIMIT_MARGIN_S;
}

/** A dead Android engine, or an iOS voice that was deleted, takes an utterance and never reports on it. */
async function dropOverdue(): Promise<void> {
  for (const utterance of unfinished) {
    if (Date.now() <= (utterance.overdueAtMs ?? Infinity)) continue;
    unfinished.delete(utterance);
    await findPhoneVoice(utterance.language);
  }
}

async function speak(utterance: Utterance): Promise<void> {
  const onEnd = (): void => finish(utterance);
  try {
    await dropOverdue();
    const options = await speechOptionsFor(utterance.language);
    stopForCall();
    if (unfinished.has(utterance)) await duckOtherAudio(duckLimitS());
    if (!unfinished.has(utterance)) return;
    utterance.overdueAtMs = Date.now() + duckLimitS() * 1000;
    Speech.speak(utterance.text, {
      ...options,
      // These fire at the start and before each word, so a call cuts a prompt short without a timer.
      onStart: stopForCall,
      onBoundary: stopForCall,
      onDone: onEnd,
      onStopped: onEnd,
      onError: onEnd,
    });
  } catch (error) {
    onEnd();
    throw error;
  }
}

export const voice: Voice = {
  say(text, language, { interrupt } = {}) {
    if (interrupt) stop();
    const utterance = { text, language };
    unfinished.add(utterance);
    return inTurn(() => speak(utterance));
  },
  stop,
  isInCall,
  hasVoiceFor: async (language) => (await findPhoneVoice(language)) !== undefined,
};
