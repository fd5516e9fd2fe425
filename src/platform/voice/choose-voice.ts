import type { Language } from "@/lib/directions/route";

export interface VoiceTraits {
  /** As the system spells it: "pt-BR", "pt_BR", "pt". */
  locale: string;
  needsNetwork: boolean;
  /** Higher is better, among voices of one locale. */
  merit: number;
}

const PREFERRED_LOCALE: Record<Language, string> = { "pt-BR": "pt-br", en: "en-us" };

/** The best voice that speaks the language with no connection. A Brazilian voice beats a better Portuguese one. */
export function chooseVoice<T>(
  voices: T[],
  language: Language,
  traitsOf: (voice: T) => VoiceTraits,
): T | undefined {
  const wanted = PREFERRED_LOCALE[language];
  const candidates = voices.flatMap((voice) => {
    const { locale, needsNetwork, merit } = traitsOf(voice);
    const spelled = locale.toLowerCase().replace("_", "-");
    if (needsNetwork || spelled.split("-")[0] !== wanted.split("-")[0]) return [];
    return [{ voice, isExact: spelled === wanted, merit }];
  });
  return candidates.sort((a, b) => Number(b.isExact) - Number(a.isExact) || b.merit - a.merit)[0]?.voice;
}
