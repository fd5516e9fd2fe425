import type { Language } from "@/lib/directions/route";
import { currentLanguage, useLanguage } from "@/store/settings-store";

export type Messages<Texts> = Record<Language, Texts>;

/** One area's texts. A text with a value in it is a function. Both languages must have the same keys. */
export function defineMessages<Texts>(messages: { en: Texts; "pt-BR": NoInfer<Texts> }): Messages<Texts> {
  return messages;
}

export function useMessages<Texts>(messages: Messages<Texts>): Texts {
  return messages[useLanguage()];
}

/** For code outside React. */
export function messagesNow<Texts>(messages: Messages<Texts>): Texts {
  return messages[currentLanguage()];
}
