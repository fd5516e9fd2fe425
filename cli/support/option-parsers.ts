import { InvalidArgumentError } from "commander";
import type { Language } from "@/lib/directions/route";
import { isOnEarth, type LatLon } from "@/lib/geo/coordinates";
import { readDecimal } from "../../mapmaker/input/table-row";

/** "-25.43,-49.27", also with brackets, spaces, a semicolon or decimal commas. */
export function parseLatLon(text: string): LatLon {
  const bare = text.replace(/[()[\]°]/g, "").trim();
  const parts = [/\s*;\s*/, /\s*,\s*/, /,?\s+/, /,(?=-)/]
    .map((mark) => bare.split(mark))
    .find((split) => split.length === 2);
  const [lat, lon] = parts?.map(readDecimal) ?? [NaN, NaN];
  if (Number.isNaN(lat + lon)) throw new InvalidArgumentError("Expected LAT,LON, such as -25.43,-49.27.");
  if (!isOnEarth({ lat, lon }))
    throw new InvalidArgumentError("Latitude runs from -90 to 90, and longitude from -180 to 180.");
  return { lat, lon };
}

export function numberParser(lowest: number, highest: number, { isWhole = false } = {}) {
  return (text: string): number => {
    const value = readDecimal(text);
    if (value >= lowest && value <= highest && (!isWhole || Number.isInteger(value))) return value;
    throw new InvalidArgumentError(
      `Expected a ${isWhole ? "whole " : ""}number from ${lowest} to ${highest}.`,
    );
  };
}

export function parseLanguage(text: string): Language {
  if (/^pt([-_]br)?$/i.test(text)) return "pt-BR";
  if (/^en([-_][a-z]{2})?$/i.test(text)) return "en";
  throw new InvalidArgumentError("Expected pt-BR or en.");
}

export type Avoidable = "tolls" | "unpaved";

export function parseAvoid(text: string, earlier: Avoidable[] = []): Avoidable[] {
  const named = (text.toLowerCase().match(/[^,;\s]+/g) ?? []).map((word) => {
    if (word === "tolls" || word === "unpaved") return word;
    throw new InvalidArgumentError("Expected tolls, unpaved or tolls,unpaved.");
  });
  return [...earlier, ...named];
}

export interface ClockTime {
  /** The clock's reading, as if it were UTC. */
  clockMs: number;
  /** Absent when the text names no zone. */
  utcOffsetMin?: number;
}

const ISO_TIME = /^(\d{4}-\d\d-\d\d)[T ](\d\d:\d\d)(:\d\d(?:\.\d+)?)? ?(Z|([+-])([01]\d)(?::?([0-5]\d))?)?$/i;

export function parseIsoTime(text: string): ClockTime {
  const [, date, time, seconds = "", zone, sign, hours = 0, minutes = 0] = ISO_TIME.exec(text.trim()) ?? [];
  const clockMs = Date.parse(`${date}T${time}${seconds}Z`);
  // `Date` would read 30 February as a day in March.
  if (!(clockMs >= 0) || !new Date(clockMs).toISOString().startsWith(date)) {
    throw new InvalidArgumentError(
      "Expected an ISO time, such as 2027-01-06T08:00 or 2027-01-06T08:00-03:00.",
    );
  }
  if (!zone) return { clockMs };
  return { clockMs, utcOffsetMin: (sign === "-" ? -1 : 1) * (Number(hours) * 60 + Number(minutes)) };
}
