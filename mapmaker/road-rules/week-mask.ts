import type { WeekSpan } from "@/lib/map-package/week-time";

const DAY_MIN = 24 * 60;
export const WEEK_MIN = 7 * DAY_MIN;

/** One byte for each minute from Monday 00:00: 1 where something holds. */
export type WeekMask = Uint8Array;

const DAYS = ["mo", "tu", "we", "th", "fr", "sa", "su"];
const DAY = "(?:mo|tu|we|th|fr|sa|su|ph|sh)";
const HOURS = "\\d{1,2}:\\d\\d-\\d{1,2}:\\d\\d";
const RULE = new RegExp(`^((?:${DAY}(?:-${DAY})?[, ]?)*)((?:${HOURS},?)*) ?(off|closed)?$`);
/** A comma starts another rule where hours are followed by a day. */
const RULE_SEPARATOR = /;|(?<=\d),(?=[a-z])/;

function readDays(text: string): number[] {
  if (!text) return DAYS.map((_, day) => day);
  return text.split(/[, ]/).flatMap((range) => {
    const [first, last = first] = range.split("-").map((name) => DAYS.indexOf(name));
    if (first < 0 || last < 0) return [];
    return Array.from({ length: ((last - first + 7) % 7) + 1 }, (_, step) => (first + step) % 7);
  });
}

function readHours(text: string): [fromMin: number, untilMin: number][] {
  if (!text) return [[0, DAY_MIN]];
  return (text.match(new RegExp(HOURS, "g")) ?? []).map((range) => {
    const [fromH, fromM, untilH, untilM] = range.split(/[:-]/).map(Number);
    const fromMin = fromH * 60 + fromM;
    const untilMin = untilH * 60 + untilM;
    return [fromMin, untilMin > fromMin ? untilMin : untilMin + DAY_MIN];
  });
}

/**
 * Reads the weekly part of OSM's opening hours syntax, such as "Mo-Fr 07:00-10:00,17:00-20:00; Sa".
 * Holidays, dates and seasons do not repeat by the week, so their rules are left out.
 */
export function readWeekMask(openingHours: string): WeekMask {
  const mask = new Uint8Array(WEEK_MIN);
  const text = openingHours
    .toLowerCase()
    .replace(/\s+/g, " ")
    .replace(/ ?([-,;]) ?/g, "$1")
    .replace("24/7", "00:00-24:00");
  for (const rule of text.split(RULE_SEPARATOR)) {
    const [, days = "", hours = "", off] = RULE.exec(rule.trim()) ?? [];
    if (!days && !hours) continue;
    for (const day of readDays(days)) {
      for (const [fromMin, untilMin] of readHours(hours)) {
        for (let minute = fromMin; minute < untilMin; minute++) {
          mask[(day * DAY_MIN + minute) % WEEK_MIN] = off ? 0 : 1;
        }
      }
    }
  }
  return mask;
}

export function spansOf(mask: WeekMask): WeekSpan[] {
  const spans: WeekSpan[] = [];
  for (let fromMin = mask.indexOf(1); fromMin >= 0;) {
    const gapMin = mask.indexOf(0, fromMin);
    const untilMin = gapMin < 0 ? WEEK_MIN : gapMin;
    spans.push([fromMin, untilMin]);
    fromMin = mask.indexOf(1, untilMin);
  }
  return spans;
}
