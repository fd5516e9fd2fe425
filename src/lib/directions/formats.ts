import type { Language, Units, Wording } from "./route";

const METRES_PER_MILE = 1609.344;
const METRES_PER_FOOT = 0.3048;

export type DistanceUnit = "m" | "km" | "ft" | "mi";

export interface RoundedDistance {
  amount: number;
  unit: DistanceUnit;
}

function roundTo(value: number, step: number): number {
  return Math.round(value / step) * step;
}

/** As precise as a driver can use: 40 m, 350 m, 1.5 km, 24 km. */
export function roundDistance(distanceM: number, units: Units): RoundedDistance {
  const isMetric = units === "km";
  const short = Math.max(0, isMetric ? distanceM : distanceM / METRES_PER_FOOT);
  const roundedShort = roundTo(short, short < (isMetric ? 300 : 100) ? 10 : 50);
  // 300 m is "1,000 feet", which is easier to picture than "0.2 miles".
  if (roundedShort < (isMetric ? 1000 : 1001)) return { amount: roundedShort, unit: isMetric ? "m" : "ft" };
  const long = distanceM / (isMetric ? 1000 : METRES_PER_MILE);
  return { amount: long < 10 ? Math.round(long * 10) / 10 : Math.round(long), unit: units };
}

export function formatNumber(value: number, language: Language): string {
  const [whole, fraction] = String(value).split(".");
  const [groupMark, decimalMark] = language === "pt-BR" ? ".," : ",.";
  const grouped = whole.replace(/\B(?=(\d{3})+$)/g, groupMark);
  return fraction ? grouped + decimalMark + fraction : grouped;
}

/** "350 m", "1,5 km", "0.2 mi". */
export function writtenDistance(distanceM: number, wording: Pick<Wording, "language" | "units">): string {
  const { amount, unit } = roundDistance(distanceM, wording.units);
  return `${formatNumber(amount, wording.language)} ${unit}`;
}

/** "12 min", "1 h 05 min", "2 h". Never less than a minute. The symbols are the same in both languages. */
export function writtenDuration(durationS: number): string {
  const totalMin = Math.max(1, Math.round(durationS / 60));
  const hours = Math.floor(totalMin / 60);
  const minutes = totalMin % 60;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${String(minutes).padStart(2, "0")} min`;
}

/** A whole number of km/h or mph. */
export function speedInUnits(speedKmh: number, units: Units): number {
  return Math.round(units === "km" ? speedKmh : (speedKmh * 1000) / METRES_PER_MILE);
}
