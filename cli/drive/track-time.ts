import { readDecimal } from "../../mapmaker/input/table-row";
import { type ClockTime, parseIsoTime } from "../support/option-parsers";

export type DateOrder = "dmy" | "mdy";

/** `isRelative`: seconds from some start, or a time of day with no date. */
export interface TrackTime extends ClockTime {
  isRelative?: boolean;
}

const DAY_MS = 86_400_000;
const MONTHS = [
  "jan",
  "feb|fev",
  "mar",
  "apr|abr",
  "may|mai",
  "jun",
  "jul",
  "aug|ago",
  "sep|set",
  "oct|out",
  "nov",
  "dec|dez",
];
const CLOCK =
  /(?:^|[\sT,]+)(\d{1,2}):(\d\d)(?::(\d\d)([.,]\d+)?)?\s*([ap]m)?\s*(?:(Z|UTC|GMT)?([+-]\d\d(?::?\d\d)?)?)$/i;
const DATE =
  /^(\d{1,4}|\p{L}{3,9})\.?(?:[-/.]|,? (?:de )?)(\d{1,2}|\p{L}{3,9})\.?(?:[-/.]|,? (?:de )?)(\d{1,4})$/u;
/** A spreadsheet counts days from the end of 1899. */
const SPREADSHEET_EPOCH_DAY = 25_569;

const monthNamed = (text: string): number =>
  MONTHS.findIndex((names) => names.split("|").includes(text.slice(0, 3).toLowerCase())) + 1;
const twoDigits = (value: number): string => String(value).padStart(2, "0");

function dateParts(text: string): string[] | undefined {
  return DATE.exec(text.replace(CLOCK, ""))?.slice(1);
}

/** What a date says about its file's order: nothing, where it is written so as to leave no doubt. */
export function dateOrderOf(text: string): DateOrder | "either" | undefined {
  const [first, second] = (dateParts(text) ?? []).map(Number);
  if (!(first <= 31 && second <= 31) || first === second) return undefined;
  return first > 12 ? "dmy" : second > 12 ? "mdy" : "either";
}

function isoDate([first, second, third]: string[], order: DateOrder): string {
  if (/^\d{4}$/.test(first))
    return `${first}-${twoDigits(monthNamed(second) || Number(second))}-${twoDigits(Number(third))}`;
  const isMonthFirst = monthNamed(first) > 0 || (order === "mdy" && !monthNamed(second));
  const [month, day] = isMonthFirst ? [first, second] : [second, first];
  return `${third.padStart(4, "20")}-${twoDigits(monthNamed(month) || Number(month))}-${twoDigits(Number(day))}`;
}

function numericTime(text: string, value: number): TrackTime {
  if (value >= 1e11) return { clockMs: value, utcOffsetMin: 0 };
  if (value >= 1e8) return { clockMs: value * 1000, utcOffsetMin: 0 };
  const isSpreadsheetDay =
    value > SPREADSHEET_EPOCH_DAY && value < 3 * SPREADSHEET_EPOCH_DAY && /[.,]\d{4}/.test(text);
  if (isSpreadsheetDay)
    return { clockMs: Math.round(((value - SPREADSHEET_EPOCH_DAY) * DAY_MS) / 100) * 100 };
  return { clockMs: value * 1000, isRelative: true };
}

/** ISO, a spreadsheet's date and time, a time of day, or seconds. Undefined for anything else. */
export function parseTrackTime(text: string, order: DateOrder): TrackTime | undefined {
  const value = readDecimal(text);
  if (Number.isFinite(value)) return value >= 0 && value < 1e13 ? numericTime(text, value) : undefined;
  const clock = CLOCK.exec(text);
  if (!clock) return undefined;
  const [, hours, minutes, seconds = "00", fraction = "", half, utc, offset] = clock;
  const hour = half ? (Number(hours) % 12) + (half.toLowerCase() === "pm" ? 12 : 0) : Number(hours);
  const time = `${twoDigits(hour)}:${minutes}:${seconds}${fraction.replace(",", ".")}`;
  const parts = dateParts(text);
  if (!parts && clock.index > 0) return undefined;
  try {
    if (!parts) return { ...parseIsoTime(`1970-01-01T${time}`), isRelative: true };
    return parseIsoTime(`${isoDate(parts, order)}T${time}${offset ?? (utc ? "Z" : "")}`);
  } catch {
    return undefined;
  }
}
