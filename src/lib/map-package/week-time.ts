export const BIN_S = 15 * 60;
export const BINS_PER_DAY = 96;
export const BINS_PER_WEEK = 7 * BINS_PER_DAY;
export const WEEK_S = BINS_PER_WEEK * BIN_S;

/** 1 January 1970 was a Thursday, and weeks here start on Monday. */
const EPOCH_WEEK_S = 3 * BINS_PER_DAY * BIN_S;

/** Seconds since Monday 00:00 on the local clock. */
export function secondOfWeek(epochS: number, utcOffsetMin: number): number {
  return (epochS + EPOCH_WEEK_S + utcOffsetMin * 60) % WEEK_S;
}

/** From and until, in minutes since Monday 00:00 local time; never wraps past the week's end. */
export type WeekSpan = readonly [fromMin: number, untilMin: number];

export function isDuring(spans: readonly WeekSpan[], weekS: number): boolean {
  return spans.some((span) => weekS >= span[0] * 60 && weekS < span[1] * 60);
}
