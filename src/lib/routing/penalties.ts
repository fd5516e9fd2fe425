import type { ArcKind } from "../map-package/arc-kind";

/**
 * Costs that steer the choice of route, in seconds that are no part of the arrival time. Packages
 * hold sums of the first four, so a change to them needs a new package format.
 */

/** Crossing into or out of private ground: no shortcut saves that much. */
export const GATE_PENALTY_S = 1800;
/** 4 km of dirt is worth a 23-minute detour, and 200 m about one minute. */
const UNPAVED_PENALTY_S_PER_M = 0.35;
const TOLL_PENALTY_S_PER_M = 0.15;
/** Brazilian maps often tag only the plaza as a toll road. */
const TOLL_BOOTH_PENALTY_S = 1200;

/** Turning round at a junction, beyond the time that it takes. */
export const UTURN_PENALTY_S = 150;
/** Leaving against the car's heading, in the middle of a block. */
export const TURN_BACK_PENALTY_S = 600;

export function tollPenaltyS(kind: ArcKind, lengthM: number): number {
  return (
    (kind.isToll ? lengthM * TOLL_PENALTY_S_PER_M : 0) +
    (kind.endFeature === "tollBooth" ? TOLL_BOOTH_PENALTY_S : 0)
  );
}

export function unpavedPenaltyS(kind: ArcKind, lengthM: number): number {
  return kind.isUnpaved ? lengthM * UNPAVED_PENALTY_S_PER_M : 0;
}
