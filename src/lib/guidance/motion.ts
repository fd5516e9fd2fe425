import { bearingDeg, distanceM, turnAngleDeg } from "../geo/coordinates";
import type { Fix } from "./fix";
import { GPS, MOTION } from "./thresholds";

/** The last usable fix, with what the receiver left out worked out from those before it. */
export interface Motion {
  fix: Fix;
  speedMps: number;
  /** Only while the car moves fast enough for it to mean something. */
  headingDeg?: number;
  /** The fixes before this one, oldest first. */
  earlier: readonly Fix[];
  /** How many fixes in a row have agreed with the car's speed. */
  steadyCount: number;
}

const STEADY_FIXES = 3;
const MOST_EARLIER_FIXES = 20;

export function angleBetweenDeg(fromDeg: number, toDeg: number): number {
  return Math.abs(turnAngleDeg(fromDeg, toDeg));
}

function outrunsSpeed(last: Motion, fix: Fix): boolean {
  const elapsedS = (fix.timeMs - last.fix.timeMs) / 1000;
  const reachM = Math.max(last.speedMps, fix.speedMps ?? 0) * elapsedS + elapsedS * elapsedS;
  return distanceM(last.fix, fix) > reachM + MOTION.spikeM;
}

/** A sudden leap out of a steady drive. If the next fixes stay there, it was real. */
export function isSpike(last: Motion | undefined, fix: Fix): boolean {
  if (!last || last.steadyCount < STEADY_FIXES) return false;
  return fix.timeMs - last.fix.timeMs <= MOTION.spikeS * 1000 && outrunsSpeed(last, fix);
}

export function nextMotion(last: Motion | undefined, fix: Fix): Motion {
  const isSteady = last !== undefined && !outrunsSpeed(last, fix);
  const before = !last ? [] : isSteady ? [...last.earlier, last.fix] : [last.fix];
  const oldestMs = fix.timeMs - MOTION.baselineS * 1000;
  const earlier = before
    .filter((each, index) => each.timeMs >= oldestMs || index === before.length - 1)
    .slice(-MOST_EARLIER_FIXES);
  const base: Fix | undefined = earlier[0];
  const measuredMps = base ? (distanceM(base, fix) * 1000) / (fix.timeMs - base.timeMs) : 0;
  const speedMps = Math.min(MOTION.fastestMps, fix.speedMps ?? measuredMps);
  // The straight line across a long gap says little about the way the car now faces.
  const hasBase = base !== undefined && fix.timeMs - base.timeMs <= 3 * GPS.silenceS * 1000;
  const headingDeg = fix.headingDeg ?? (hasBase && measuredMps > 0 ? bearingDeg(base, fix) : undefined);
  return {
    fix,
    speedMps,
    headingDeg: speedMps >= MOTION.movingMps ? headingDeg : undefined,
    earlier,
    steadyCount: isSteady ? last.steadyCount + 1 : 0,
  };
}
