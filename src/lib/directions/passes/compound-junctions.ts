import type { RoadPath } from "../../routing/road-path";
import { gapM, sweptAngleDeg } from "../path-geometry";
import { isSameRoad, streetNameOf } from "../road-names";
import { isChoice, isTurn, sideOfAngle, type Step, turnStep } from "../step";
import { ANGLES_DEG, LENGTHS_M } from "../thresholds";
import { rewriting } from "./rewrite";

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
  if (side !== step.side || size < ANGLES_DEG.slight || size > ANGLES_DEG.reverse) return undefined;
  const next: Step | undefined = steps[index + 1];
  const endsInStep = next !== undefined && next.from < to;
  if (endsInStep && !(isChoice(next) && next.to === to && next.side === side)) return undefined;
  return { steps: [turnStep(step.from, to, angleDeg)], count: endsInStep ? 2 : 1 };
});

function isOneJunction(path: RoadPath, step: Step, next: Step | undefined): next is Step {
  return (
    next !== undefined &&
    isChoice(step) &&
    isChoice(next) &&
    gapM(path, step.from, next.from + 1) <= LENGTHS_M.junction
  );
}

/** A street that crosses another a few metres out of line is driven straight across. */
export const straightenJogs = rewriting((steps, index, path) => {
  const step = steps[index];
  const next = steps[index + 1];
  if (!isOneJunction(path, step, next) || !isTurn(step) || !isTurn(next) || step.side === next.side)
    return undefined;
  const turnAngleDeg = sweptAngleDeg(path, step.from, next.to);
  if (Math.abs(turnAngleDeg) > ANGLES_DEG.veer) return undefined;
  const staysOnRoad = isSameRoad(path.segments[step.from].road, path.segments[next.to].road);
  const isSlight = gapM(path, step.from, next.to) <= LENGTHS_M.junction / 2;
  const across: Step = { type: "keep", side: "straight", from: step.from, to: next.to, turnAngleDeg };
  return { steps: staysOnRoad && isSlight ? [] : [across], count: 2 };
});

/** Two veers the same way inside one junction add up to a single turn. */
export const joinSplitTurns = rewriting((steps, index, path) => {
  const step = steps[index];
  const next = steps[index + 1];
  if (!isOneJunction(path, step, next)) return undefined;
  const angleDeg = sweptAngleDeg(path, step.from, next.to);
  const side = sideOfAngle(angleDeg);
  const agrees = (part: Step): boolean => part.side === side || part.side === "straight";
  if (!agrees(step) || !agrees(next) || Math.abs(angleDeg) > ANGLES_DEG.sharp) return undefined;
  const isStillFork = Math.abs(angleDeg) <= ANGLES_DEG.veer;
  const joined = isStillFork
    ? { ...(step.side === side ? step : next), from: step.from, to: next.to }
    : turnStep(step.from, next.to, angleDeg);
  return { steps: [joined], count: 2 };
});

/** "At the roundabout" already says not to take its bypass lane. */
export const dropRoundaboutApproaches = rewriting((steps, index, path) => {
  const step = steps[index];
  const next: Step | undefined = steps[index + 1];
  const isApproach =
    step.type === "keep" &&
    step.side !== "right" &&
    next?.type === "roundabout" &&
    gapM(path, step.from, next.from + 1) <= LENGTHS_M.roundaboutFlare;
  return isApproach ? { steps: [], count: 1 } : undefined;
});
