import { useLanguage } from "@/store/settings-store";

/** "6 de fev. de 2027" */
export function useDayText(): (timeMs: number) => string {
  const language = useLanguage();
  return (timeMs) =>
    new Date(timeMs).toLocaleDateString(language, { day: "numeric", month: "short", year: "numeric" });
}
