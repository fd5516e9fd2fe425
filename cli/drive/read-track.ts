import { isOnEarth } from "@/lib/geo/coordinates";
import type { Fix } from "@/lib/guidance/fix";
import { readText } from "../../mapmaker/input/read-text";
import { utcOffsetMinAt } from "../../mapmaker/speed-model/time-zone";
import { parseCsvTrack } from "./csv-track";
import { parseGpxTrack } from "./gpx-track";
import type { TrackPoint } from "./track-point";
import { type DateOrder, dateOrderOf, parseTrackTime } from "./track-time";

const DAY_MS = 86_400_000;

function findDateOrder(file: string, points: readonly TrackPoint[]): DateOrder {
  let doubtful: TrackPoint | undefined;
  for (const point of points) {
    const order = dateOrderOf(point.time);
    if (order === "either") doubtful ??= point;
    else if (order) return order;
  }
  if (!doubtful) return "dmy";
  throw new Error(
    `${file}, line ${doubtful.line}: "${doubtful.time}" could have the day or the month first: add --date-order dmy or mdy`,
  );
}

/** Loggers that lack a speed or a heading write 0 for it all the way. */
function dropUnmeasured(points: TrackPoint[]): void {
  for (const reading of ["speedMps", "headingDeg"] as const) {
    if (points.every((point) => !point[reading])) for (const point of points) point[reading] = undefined;
  }
}

/** A time with no zone is local at the track's start. A track with no dates starts at `nowMs`. */
export function parseTrack(file: string, text: string, dateOrder?: DateOrder, nowMs = Date.now()): Fix[] {
  const parse = /^\s*</.test(text) ? parseGpxTrack : parseCsvTrack;
  // Receivers log 0,0 until they have a fix.
  const points = parse(file, text).filter(({ lat, lon }) => lat !== 0 || lon !== 0);
  if (points.length === 0) throw new Error(`${file} has no track points`);
  const stray = points.find((point) => !isOnEarth(point));
  if (stray)
    throw new Error(
      `${file}, line ${stray.line}: ${stray.lat},${stray.lon} is not a latitude and a longitude`,
    );
  dropUnmeasured(points);
  const order = dateOrder ?? findDateOrder(file, points);
  let localOffsetMin: number | undefined;
  let relativeStartMs: number | undefined;

  const fixes = points.map(({ line, time, ...fix }): Fix => {
    const where = `${file}, line ${line}`;
    const read = parseTrackTime(time, order);
    if (!time) throw new Error(`${where}: the point has no time, so the track cannot be replayed`);
    if (!read)
      throw new Error(
        `${where}: ${JSON.stringify(time.slice(0, 40))} is not a time such as 2027-01-06T08:00:00-03:00`,
      );
    if (!read.isRelative) {
      const offsetMin =
        read.utcOffsetMin ?? (localOffsetMin ??= utcOffsetMinAt(points[0].lat, points[0].lon));
      return { ...fix, timeMs: read.clockMs - offsetMin * 60_000 };
    }
    relativeStartMs ??= read.clockMs;
    const isPastMidnight = read.clockMs < relativeStartMs - DAY_MS / 2;
    return { ...fix, timeMs: nowMs + read.clockMs - relativeStartMs + (isPastMidnight ? DAY_MS : 0) };
  });
  fixes.sort((a, b) => a.timeMs - b.timeMs);
  const ordered = fixes.filter((fix, index) => fix.timeMs !== fixes[index - 1]?.timeMs);
  if (
    ordered.length * 10 < fixes.length &&
    ordered.every((fix) => (fix.timeMs - ordered[0].timeMs) % 60_000 === 0)
  ) {
    throw new Error(`${file}: the times have lost their seconds: save the column as yyyy-mm-dd hh:mm:ss`);
  }
  return ordered;
}

/** The fixes of a GPX or CSV file, in order of time. There is at least one. */
export async function readTrack(file: string, dateOrder?: DateOrder): Promise<Fix[]> {
  return parseTrack(file, await readText(file), dateOrder);
}
