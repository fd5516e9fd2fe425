import { turnAngleDeg } from "../../geo/coordinates";
import { bearingAlongDeg } from "../../geo/measured-line";
import type { PathSegment, RoadPath } from "../../routing/road-path";
import { branchAngleDeg, endM, gapM, sweptAngleDeg } from "../path-geometry";
import { isSameRoad, streetNameOf } from "../road-names";
import { isChoice, isSingle, isTurn, sideOfAngle, type Step, turnStep } from "../step";
import { ANGLES_DEG, LENGTHS_M } from "../thresholds";
import { rewriting } from "./rewrite";

/** Whether a step can be part of a turn to one side. */
function leansTo(step: Step, side: Step["side"]): boolean {
  return step.side === side || step.side === "straight";
}

/** The first segment after the link, or nameless one-way cut, that a step enters. */
function slipLaneEnd(path: RoadPath, { from }: Step): number | undefined {
  const { segments } = path;
  for (let to = from + 1; to < segments.length && gapM(path, from, to) <= LENGTHS_M.slipLane; to++) {
    const { road } = segments[to];
    const isSlip = road.isLink || (road.isOneWay && !road.isRoundabout && !road.ref && !streetNameOf(road));
    if (!isSlip) return to > from + 1 ? to : undefined;
  }
  return undefined;
}

/** A short lane that cuts a corner is the turn itself: "vire à direita", not "keep right, then join". */
export const joinSlipLanes = rewriting((steps, index, path) => {
  const step = steps[index];
  const to = isChoice(step) ? slipLaneEnd(path, step) : undefined;
  if (to === undefined) return undefined;
  const angleDeg = sweptAngleDeg(path, step.from, to);
  const side = sideOfAngle(angleDeg);
  const size = Math.abs(angleDeg);
  if (!leansTo(step, side) || size < ANGLES_DEG.slight || size > ANGLES_DEG.reverse) return undefined;
  const next: Step | undefined = steps[index + 1];
  const endsInStep = next !== undefined && next.from < to;
  if (endsInStep && !(isChoice(next) && next.to === to && next.side === side)) return undefined;
  return { steps: [turnStep(step.from, to, angleDeg)], count: endsInStep ? 2 : 1 };
});

function followsWithin(path: RoadPath, step: Step, next: Step | undefined, withinM: number): next is Step {
  return (
    next !== undefined && isChoice(step) && isChoice(next) && gapM(path, step.from, next.from + 1) <= withinM
  );
}

function hasWayStraightOn(approach: PathSegment): boolean {
  return approach.branches.some(
    (branch) => branch.canEnter && Math.abs(branchAngleDeg(approach, branch)) < ANGLES_DEG.veer,
  );
}

/** The direction of travel some way past a step's junction, from the direction before it. */
function angleBeyondDeg(path: RoadPath, step: Step, beyondM: number): number {
  const approach = path.segments[step.from];
  return turnAngleDeg(approach.endBearingDeg, bearingAlongDeg(path.line, endM(approach) + beyondM));
}

/** How far the path goes from a step's junction to the next one's, or to its end. */
function clearRunM(path: RoadPath, step: Step, next: Step | undefined): number {
  return (next ? endM(path.segments[next.from]) : path.distanceM) - endM(path.segments[step.from]);
}

/** A street that crosses another a few metres out of line is driven straight across. */
export const straightenJogs = rewriting((steps, index, path) => {
  const step = steps[index];
  const next: Step | undefined = steps[index + 1];
  if (!isChoice(step) || !isSingle(step) || Math.abs(step.turnAngleDeg) <= ANGLES_DEG.veer) return undefined;
  const isPair = clearRunM(path, step, next) <= LENGTHS_M.jog;
  if (isPair && !(next && isTurn(next) && next.side !== step.side && isSingle(next))) return undefined;
  const angleDeg = isPair
    ? sweptAngleDeg(path, step.from, next.to)
    : angleBeyondDeg(path, step, LENGTHS_M.jog);
  if (Math.abs(angleDeg) > (isPair ? ANGLES_DEG.veer : ANGLES_DEG.straight)) return undefined;
  const { from } = step;
  const { to } = isPair ? next : step;
  // With a way straight on as well, this is a hop to the next carriageway.
  const side = hasWayStraightOn(path.segments[from]) ? step.side : "straight";
  const isObvious = side === "straight" && isSameRoad(path.segments[from].road, path.segments[to].road);
  return {
    steps: isObvious ? [] : [{ type: "keep", side, from, to, turnAngleDeg: angleDeg }],
    count: isPair ? 2 : 1,
  };
});

/** Two veers the same way, inside one junction or along one side of its triangle, add up to a single turn. */
export const joinSplitTurns = rewriting((steps, index, path) => {
  const step = steps[index];
  const next = steps[index + 1];
  const isVeer = Math.abs(step.turnAngleDeg) < ANGLES_DEG.slight && step.side !== "straight";
  if (
    !followsWithin(path, step, next, isVeer && next && isTurn(next) ? LENGTHS_M.corner : LENGTHS_M.junction)
  )
    return undefined;
  const angleDeg = sweptAngleDeg(path, step.from, next.to);
  const side = sideOfAngle(angleDeg);
  if (!leansTo(step, side) || !leansTo(next, side) || Math.abs(angleDeg) > ANGLES_DEG.sharp) return undefined;
  const isStillFork = Math.abs(angleDeg) <= ANGLES_DEG.veer;
  const joined = isStillFork
    ? { ...(step.side === side ? step : next), from: step.from, to: next.to }
    : turnStep(step.from, next.to, angleDeg);
  return { steps: [joined], count: 2 };
});

/** A street that parts gently from the road and is round the corner within sight is a turn, not a fork. */
export const sharpenRoundedCorners = rewriting((steps, index, path) => {
  const step = steps[index];
  const isGentle = isChoice(step) && (!isTurn(step) || step.sharpness === "slight");
  if (!isGentle || !isSingle(step) || path.segments[step.to].road.isLink) return undefined;
  if (clearRunM(path, step, steps[index + 1]) < LENGTHS_M.corner) return undefined;
  const angleDeg = angleBeyondDeg(path, step, LENGTHS_M.corner);
  const size = Math.abs(angleDeg);
  if (sideOfAngle(angleDeg) !== step.side || size < ANGLES_DEG.bend || size > ANGLES_DEG.sharp)
    return undefined;
  return { steps: [turnStep(step.from, step.to, angleDeg)], count: 1 };
});
