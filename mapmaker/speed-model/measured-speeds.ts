import { BIN_S, BINS_PER_DAY, BINS_PER_WEEK } from "@/lib/map-package/week-time";
import { plainWord } from "../input/plain-word";
import { forEachRow } from "../input/read-table";
import { readText } from "../input/read-text";
import type { TableRow } from "../input/table-row";

export interface MeasuredSpeeds {
  /** By 15-minute bin from Monday 00:00 local time; NaN where nothing was measured. */
  kmhByBin(wayId: number, isForward: boolean): Float32Array | undefined;
}

const COLUMNS = {
  required: {
    way_id: ["osm_way_id", "osm_id", "way", "via"],
    speed_kmh: ["speed", "kmh", "speed_kph", "velocidade", "velocidade_kmh"],
    weekday: ["day", "day_of_week", "dia", "dia_da_semana"],
    time: ["from", "hour", "hora", "horario"],
  },
  optional: { direction: ["sentido", "direcao"], until: ["to", "ate"] },
};
type Column = keyof typeof COLUMNS.required | keyof typeof COLUMNS.optional;

const DAY_NAMES = ["mon seg", "tue ter", "wed qua", "thu qui", "fri sex", "sat sab", "sun dom"];
type Direction = "forward" | "backward" | "both";
const DIRECTIONS = new Map<string, Direction>([
  ["forward", "forward"],
  ["ida", "forward"],
  ["backward", "backward"],
  ["volta", "backward"],
  ["both", "both"],
  ["ambos", "both"],
  ["", "both"],
]);
const SPEED_RANGE_KMH = { lowest: 1, highest: 160 };

function dayNamed(text: string): number {
  const start = plainWord(text).slice(0, 3);
  return start.length < 2
    ? -1
    : DAY_NAMES.findIndex((names) => names.startsWith(start) || names.endsWith(` ${start}`));
}

/** Numbers are refused: some weeks start on Sunday, some on Monday, some at 0 and some at 1. */
function readDays(row: TableRow<Column>): { firstDay: number; dayCount: number } {
  const [first, last = first] = row
    .text("weekday")
    .replace(/-feira/gi, "")
    .split(/[-–]/)
    .map(dayNamed);
  if (first < 0 || last < 0) row.refuse("weekday", "a day's name or a range such as Mon-Fri");
  return { firstDay: first, dayCount: ((last - first + 7) % 7) + 1 };
}

/** In bins since midnight, not rounded. */
function readClock(row: TableRow<Column>, column: Column): number {
  const match = /^(\d{1,2})(?:[:h](\d\d)?)?(?::\d\d(?:\.\d+)?)?\s*(?:([ap])\.?m\.?)?$/i.exec(
    row.text(column),
  );
  const [, hour, minute = 0, half] = match ?? [];
  const hours = half ? (Number(hour) % 12) + (half.toLowerCase() === "p" ? 12 : 0) : Number(hour);
  const bins = (hours * 3600 + Number(minute) * 60) / BIN_S;
  return bins <= BINS_PER_DAY && Number(minute) < 60 ? bins : row.refuse(column, "a time such as 17:45");
}

interface Measurement {
  direction: Direction;
  /** Of the week. The same bins are covered on each of the days that follow. */
  firstBin: number;
  binCount: number;
  dayCount: number;
  kmh: number;
  /** The same way's row before this one: a list for each of millions of ways would double the memory. */
  earlier?: Measurement;
}

function readMeasurement(row: TableRow<Column>, earlier?: Measurement): Measurement {
  const direction =
    DIRECTIONS.get(row.text("direction").toLowerCase()) ??
    row.refuse("direction", "forward, backward or both");
  const kmh = row.number("speed_kmh");
  const { lowest, highest } = SPEED_RANGE_KMH;
  if (kmh < lowest || kmh > highest) row.refuse("speed_kmh", `a speed from ${lowest} to ${highest} km/h`);
  const fromBin = Math.floor(readClock(row, "time"));
  const untilBin = row.text("until") ? Math.ceil(readClock(row, "until")) : fromBin + 1;
  const binCount = untilBin > fromBin ? untilBin - fromBin : untilBin + BINS_PER_DAY - fromBin;
  const { firstDay, dayCount } = readDays(row);
  return { direction, firstBin: firstDay * BINS_PER_DAY + fromBin, binCount, dayCount, kmh, earlier };
}

/** Measurements of one bin are averaged by the time that they take, not by their speed. */
function meanKmhByBin(measurements: Measurement[]): Float32Array {
  const hoursPerKm = new Float64Array(BINS_PER_WEEK);
  const counts = new Float32Array(BINS_PER_WEEK);
  for (const { firstBin, binCount, dayCount, kmh } of measurements) {
    for (let day = 0; day < dayCount; day++) {
      for (let step = 0; step < binCount; step++) {
        const bin = (firstBin + day * BINS_PER_DAY + step) % BINS_PER_WEEK;
        hoursPerKm[bin] += 1 / kmh;
        counts[bin]++;
      }
    }
  }
  return counts.map((count, bin) => count / hoursPerKm[bin]);
}

/** Reads a CSV of `way_id,direction,weekday,time,speed_kmh`; see docs/speeds.md. */
export async function readMeasuredSpeeds(file: string): Promise<MeasuredSpeeds> {
  const lastByWay = new Map<number, Measurement>();
  forEachRow(file, await readText(file), COLUMNS, (row) => {
    if (!row.text("speed_kmh")) return;
    const wayId = row.wholeNumber("way_id");
    lastByWay.set(wayId, readMeasurement(row, lastByWay.get(wayId)));
  });
  if (lastByWay.size === 0) throw new Error(`${file} has no speeds`);
  return {
    kmhByBin(wayId, isForward) {
      const opposite = isForward ? "backward" : "forward";
      const measurements: Measurement[] = [];
      for (let row = lastByWay.get(wayId); row; row = row.earlier) {
        if (row.direction !== opposite) measurements.push(row);
      }
      return measurements.length > 0 ? meanKmhByBin(measurements) : undefined;
    },
  };
}
