import type { Language } from "../route";
import { cardinalWords } from "./number-words";

/** A name or road number with nothing left for the voice to guess. */
export function spokenName(name: string, language: Language): string {
  const spaced = name.replace(/-(?=\d)/g, " ");
  return language === "en" ? spaced : spaced.replace(/\d+/g, (digits) => cardinalWords(Number(digits)));
}
