import { BINS_PER_DAY, BINS_PER_WEEK } from "@/lib/map-package/week-time";

/** Congestion from 0 to 1 at hours of the day, from 04:00 to 04:00. */
type DayShape = [hour: number, congestion: number][];

const DAY_START_H = 4;

/**
 * A morning shoulder, a midday plateau and an evening peak twice as high, as in São Paulo. Both peaks come
 * about an hour before São Paulo's, to fit smaller cities too.
 */
// prettier-ignore
const WORKDAY: DayShape = [[4, 0], [5.25, 0], [8, 0.65], [10.5, 0.48], [15, 0.52], [17.5, 1], [18.25, 1], [20.5, 0.25], [23, 0], [28, 0]];
// prettier-ignore
const SATURDAY: DayShape = [[4, 0], [6.5, 0], [11.5, 0.45], [15, 0.3], [19, 0.35], [24, 0], [28, 0]];
// prettier-ignore
const SUNDAY: DayShape = [[4, 0], [8, 0], [12, 0.15], [18.5, 0.25], [22.5, 0], [28, 0]];

/** From Monday: the working week grows heavier towards Friday. */
const WEEK: [DayShape, weight: number][] = [
  [WORKDAY, 0.85],
  [WORKDAY, 0.9],
  [WORKDAY, 0.95],
  [WORKDAY, 0.95],
  [WORKDAY, 1],
  [SATURDAY, 1],
  [SUNDAY, 1],
];

function congestionAt(shape: DayShape, hour: number): number {
  const next = shape.findIndex(([atHour]) => atHour > hour);
  const [[fromHour, from], [untilHour, until]] = [shape[next - 1], shape[next]];
  const share = (hour - fromHour) / (untilHour - fromHour);
  return from + ((until - from) * (1 - Math.cos(Math.PI * share))) / 2;
}

/** By 15-minute bin from Monday 00:00: 0 on empty roads, 1 in Friday's evening rush. */
export const WEEK_CONGESTION = Float32Array.from({ length: BINS_PER_WEEK }, (_, bin) => {
  const weekH = (((bin + 0.5) * 24) / BINS_PER_DAY - DAY_START_H + 7 * 24) % (7 * 24);
  const [shape, weight] = WEEK[Math.floor(weekH / 24)];
  return weight * congestionAt(shape, (weekH % 24) + DAY_START_H);
});
