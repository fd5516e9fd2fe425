import { bearingDeg, distanceM } from "../geo/coordinates";
import { accuracyOf, type Fix, secondsBetween } from "./fix";
import { GPS, MOTION } from "./thresholds";

/** The straight line from an earlier fix to the latest. */
interface Baseline {
  ageS: number;
  lengthM: number;
  from: Fix;
}

const speedOver = ({ lengthM, ageS }: Baseline): number => lengthM / ageS;

/** Speed and heading for a receiver that gives none. `earlier` is oldest first. */
export function measureMotion(earlier: readonly Fix[], fix: Fix): { speedMps: number; headingDeg?: number } {
  if (earlier.length === 0) return { speedMps: 0 };
  const baselines = earlier
    .map((from) => ({ from, ageS: secondsBetween(from, fix), lengthM: distanceM(from, fix) }))
    .reverse();
  const oldest = baselines[baselines.length - 1];
  const outgrowsNoise = ({ lengthM }: Baseline): boolean => lengthM >= accuracyOf(fix);
  const short = baselines.find(({ ageS }) => ageS >= MOTION.baselineS) ?? oldest;
  const long = baselines.find((each) => each.ageS > short.ageS && outgrowsNoise(each)) ?? oldest;
  // Noise and stray fixes only ever add to a measured speed.
  const speedMps = Math.min(speedOver(short), speedOver(long));
  const best = outgrowsNoise(short) && speedOver(short) < 2 * speedMps ? short : long;
  // The straight line across a long gap says little about the way the car now faces.
  const showsHeading = speedMps > 0 && outgrowsNoise(best) && best.ageS <= 3 * GPS.silenceS;
  return { speedMps, headingDeg: showsHeading ? bearingDeg(best.from, fix) : undefined };
}
