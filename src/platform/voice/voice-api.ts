import type { Language } from "@/lib/directions/route";

export interface SayOptions {
  /** Cuts off what is being said. Otherwise the text waits its turn. */
  interrupt?: boolean;
}

export interface Voice {
  /** Resolves once the text is handed to the speech engine, or dropped because of a call. Never rejects. */
  say(text: string, language: Language, options?: SayOptions): Promise<void>;
  stop(): void;
  isInCall(): boolean;
  hasVoiceFor(language: Language): Promise<boolean>;
}
