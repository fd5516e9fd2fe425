import { type Notice, noticePrompt, speakingTimeS } from "../directions/prompts";
import type { Prompt, Step } from "./trip";

export function isVoiceBusy({ trip, nowMs }: Step): boolean {
  return nowMs < trip.speech.busyUntilMs;
}

export function busyForS({ trip, nowMs }: Step): number {
  return Math.max(0, trip.speech.busyUntilMs - nowMs) / 1000;
}

/** Unless it interrupts, the text waits for what is being said. */
export function speak(
  { trip, effects, nowMs }: Step,
  text: string,
  details: Partial<Pick<Prompt, "interrupts" | "maneuverIndex" | "distanceToManeuverM">> = {},
): void {
  if (trip.isSilent) return;
  const startsAtMs = details.interrupts ? nowMs : Math.max(nowMs, trip.speech.busyUntilMs);
  effects.push({ type: "say", text, startsAtMs, interrupts: false, ...details });
  const busyUntilMs = startsAtMs + speakingTimeS(text) * 1000;
  trip.speech = { ...trip.speech, busyUntilMs, busyWithIndex: details.maneuverIndex };
}

export function speakNotice(step: Step, notice: Notice): void {
  speak(step, noticePrompt(notice, step.trip.wording));
}

export function oweInstruction({ trip }: Step): void {
  trip.speech = { ...trip.speech, owes: "instruction" };
}
