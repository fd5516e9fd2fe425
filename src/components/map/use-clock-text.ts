import { getCalendars } from "expo-localization";
import type { Language } from "@/lib/directions/route";
import { useLanguage } from "@/store/settings-store";

const DAY_MS = 86_400_000;
const formats = new Map<string, Intl.DateTimeFormat>();

/** "14:32" today, "qui. 14:32" this week, and with the date beyond that. */
function clockText(timeMs: number, language: Language): string {
  const nowMs = Date.now();
  const isToday = new Date(timeMs).toDateString() === new Date(nowMs).toDateString();
  const day = isToday ? "none" : Math.abs(timeMs - nowMs) < 6 * DAY_MS ? "weekday" : "date";
  // Making a format is slow on Hermes.
  let format = formats.get(language + day);
  if (!format) {
    const is24h = language === "pt-BR" || getCalendars()[0].uses24hourClock;
    format = new Intl.DateTimeFormat(language, {
      hour: is24h ? "2-digit" : "numeric",
      minute: "2-digit",
      hourCycle: is24h ? "h23" : "h12",
      ...(day === "weekday" && { weekday: "short" }),
      ...(day === "date" && { day: "numeric", month: "short" }),
    });
    formats.set(language + day, format);
  }
  return format.format(timeMs);
}

export function useClockText(): (timeMs: number) => string {
  const language = useLanguage();
  return (timeMs) => clockText(timeMs, language);
}
