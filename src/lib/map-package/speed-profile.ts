import { BIN_S, BINS_PER_WEEK, secondOfWeek } from "./week-time";

/** How much longer than free flow a road takes, in each 15-minute bin from Monday 00:00 local time. */
export type SpeedProfile = Float32Array;

/**
 * Seconds to drive a road entered at `epochS`. The speed changes as the car crosses from one bin
 * into the next, so leaving later never arrives earlier.
 */
export function driveTimeS(
  freeFlowS: number,
  profile: SpeedProfile,
  epochS: number,
  utcOffsetMin: number,
): number {
  const weekS = secondOfWeek(epochS, utcOffsetMin);
  let bin = Math.floor(weekS / BIN_S);
  let binLeftS = (bin + 1) * BIN_S - weekS;
  let freeFlowLeftS = freeFlowS;
  let elapsedS = 0;
  while (freeFlowLeftS * profile[bin] > binLeftS) {
    freeFlowLeftS -= binLeftS / profile[bin];
    elapsedS += binLeftS;
    bin = (bin + 1) % BINS_PER_WEEK;
    binLeftS = BIN_S;
  }
  return elapsedS + freeFlowLeftS * profile[bin];
}
