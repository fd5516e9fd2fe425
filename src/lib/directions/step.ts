import { ANGLES_DEG } from "./thresholds";
import type { Maneuver } from "./route";

/** A maneuver before it has names, lanes or words. It starts at the end of segment `from`, and is over where `to` starts. */
export interface Step extends Pick<
  Maneuver,
  "type" | "turnAngleDeg" | "side" | "sharpness" | "exitNumber" | "startsInside"
> {
  from: number;
  to: number;
}

export function sideOfAngle(angleDeg: number): "left" | "right" {
  return angleDeg < 0 ? "left" : "right";
}

export function turnStep(from: number, to: number, turnAngleDeg: number): Step {
  const size = Math.abs(turnAngleDeg);
  const sharpness = size < ANGLES_DEG.slight ? "slight" : size > ANGLES_DEG.sharp ? "sharp" : "normal";
  const side = sideOfAngle(turnAngleDeg);
  return { type: side === "left" ? "turnLeft" : "turnRight", from, to, turnAngleDeg, side, sharpness };
}

export function isTurn({ type }: Step): boolean {
  return type === "turnLeft" || type === "turnRight";
}

/** A plain choice between roads, which may turn out to be part of something larger. */
export function isChoice(step: Step): boolean {
  return isTurn(step) || step.type === "keep" || step.type === "exit";
}

/** A step at a single junction, and not one joined from several. */
export function isSingle({ from, to }: Step): boolean {
  return to === from + 1;
}
