import { distanceM, turnAngleDeg } from "../geo/coordinates";
import { type Fix, secondsBetween } from "./fix";
import { measureMotion } from "./measured-motion";
import { GPS, MOTION } from "./thresholds";

/** The last usable fix, with what the receiver left out worked out from those before it. */
export interface Motion {
  fix: Fix;
  speedMps: number;
  /** Negative while braking. */
  accelerationMps2: number;
  /** The worst recent accuracy, fading: an error outlasts the bad reception that caused it. */
  driftM: number;
  /** Only while the car moves fast enough for it to mean something. */
  headingDeg?: number;
  /** A leap, or a bare position after a gap, which may belong to any stretch that passes there. The next fix tells. */
  isUnknown: boolean;
  /** The fixes before this one, oldest first. */
  earlier: readonly Fix[];
  /** How many fixes in a row have agreed with the car's speed. */
  steadyCount: number;
}

const STEADY_FIXES = 3;
const GAP_RATIO = 3;
const MOST_EARLIER_FIXES = 20;

export function angleBetweenDeg(fromDeg: number, toDeg: number): number {
  return Math.abs(turnAngleDeg(fromDeg, toDeg));
}

function outrunsSpeed(last: Motion, fix: Fix): boolean {
  const elapsedS = secondsBetween(last.fix, fix);
  const reachM = Math.max(last.speedMps, fix.speedMps ?? 0) * elapsedS + elapsedS * elapsedS;
  return distanceM(last.fix, fix) > reachM + MOTION.spikeM;
}

function isLeap(last: Motion, fix: Fix): boolean {
  return last.steadyCount >= STEADY_FIXES && outrunsSpeed(last, fix);
}

/** A sudden leap out of a steady drive. If the next fixes stay there, it was real. */
export function isSpike(last: Motion | undefined, fix: Fix): boolean {
  return last !== undefined && isLeap(last, fix) && secondsBetween(last.fix, fix) <= MOTION.spikeS;
}

/** For a first fix far along a route that was planned from the car: it may be the spike, and not the next one. */
export function doubted(motion: Motion): Motion {
  return { ...motion, isUnknown: true, steadyCount: 0 };
}

/** A pause in the fixes of a receiver that gives them more often. A logger may record one a minute. */
function followsGap({ fix: previous, earlier }: Motion, fix: Fix): boolean {
  const pauseMs = fix.timeMs - previous.timeMs;
  const usualMs = previous.timeMs - (earlier[earlier.length - 1]?.timeMs ?? -Infinity);
  return pauseMs > GPS.coastS * 1000 && pauseMs > GAP_RATIO * usualMs;
}

function isSteady(last: Motion, fix: Fix): boolean {
  // A gap widens the car's reach so much that a stray fix can pass; less so with the receiver's own speed.
  const longestS = fix.speedMps === undefined ? MOTION.spikeS : GPS.coastS;
  return secondsBetween(last.fix, fix) <= longestS && !outrunsSpeed(last, fix);
}

/** A speed that is measured from a stray fix must not pass for the car's. */
function fastestAfter(last: Motion | undefined, fix: Fix): number {
  if (!last || last.earlier.length === 0 || last.isUnknown) return Infinity;
  return last.speedMps + MOTION.mostAccelerationMps2 * secondsBetween(last.fix, fix);
}

function accelerationSince(last: Motion, fix: Fix, speedMps: number): number {
  const gainMps = speedMps - last.speedMps;
  const noiseMps = fix.speedMps === undefined ? MOTION.measuredNoiseMps : 0;
  const sureGainMps = gainMps > 0 ? Math.max(0, gainMps - noiseMps) : gainMps;
  return Math.min(MOTION.usualAccelerationMps2, sureGainMps / secondsBetween(last.fix, fix));
}

export function nextMotion(last: Motion | undefined, fix: Fix): Motion {
  // A receiver's own speed can show up a leap from the first fix on.
  const firstCount = fix.speedMps === undefined ? 0 : STEADY_FIXES;
  const oldestMs = fix.timeMs - MOTION.longestBaselineS * 1000;
  const earlier = last
    ? [...last.earlier.filter(({ timeMs }) => timeMs >= oldestMs), last.fix].slice(-MOST_EARLIER_FIXES)
    : [];
  const isComplete = fix.speedMps !== undefined && fix.headingDeg !== undefined;
  const isAfterGap = last !== undefined && followsGap(last, fix);
  const measured = measureMotion(isComplete || isAfterGap ? [] : earlier, fix);
  const speedMps = Math.min(
    MOTION.fastestMps,
    fix.speedMps ?? Math.min(measured.speedMps, fastestAfter(last, fix)),
  );
  return {
    fix,
    speedMps,
    accelerationMps2: last ? accelerationSince(last, fix, speedMps) : 0,
    headingDeg: speedMps >= MOTION.movingMps ? (fix.headingDeg ?? measured.headingDeg) : undefined,
    driftM: Math.max(
      fix.accuracyM ?? 0,
      last ? last.driftM * Math.exp(-secondsBetween(last.fix, fix) / GPS.driftS) : 0,
    ),
    isUnknown: (isAfterGap && fix.speedMps === undefined) || (last !== undefined && isLeap(last, fix)),
    earlier,
    steadyCount: !last ? firstCount : isSteady(last, fix) ? last.steadyCount + 1 : 0,
  };
}
