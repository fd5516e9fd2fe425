import type { RoadPath } from "../../routing/road-path";
import { gapM, netAngleDeg, sweptAngleDeg } from "../path-geometry";
import { isSameRoad, labelOf, namesRetorno } from "../road-names";
import { isChoice, sideOfAngle, type Step } from "../step";
import { ANGLES_DEG, LENGTHS_M } from "../thresholds";
import { rewriting } from "./rewrite";

/** Whether the segments between two are built for turning round, and not streets round a block. */
function isTurningLane(path: RoadPath, from: number, to: number): boolean {
  const lane = path.segments.slice(from + 1, to);
  return lane.every(({ road }) => road.isLink || namesRetorno(road.name) || (road.isOneWay && !road.name));
}

function isOppositeCarriageway(path: RoadPath, from: number, to: number): boolean {
  const before = path.segments[from].road;
  const after = path.segments[to].road;
  const widthM = gapM(path, from, to);
  if (after.isLink && !before.isLink) return false;
  if (namesRetorno(after.name)) return false;
  const isDivided = before.isOneWay && after.isOneWay;
  if (isSameRoad(before, after)) {
    return (isDivided && widthM <= LENGTHS_M.median) || (to > from + 1 && isTurningLane(path, from, to));
  }
  if (namesRetorno(path.segments[from + 1].road.name)) return isTurningLane(path, from, to);
  // The two sides of a canal or a wide median often have different names, or none.
  const isNameless = !labelOf(before) && !labelOf(after);
  const isLeftward = sweptAngleDeg(path, from, to) < 0;
  return isDivided && isLeftward && widthM <= (isNameless ? LENGTHS_M.median : LENGTHS_M.junction);
}

/** The segment on which the car is heading back, if a retorno starts at this step. */
function retornoEnd(path: RoadPath, { from }: Step, last: number): number | undefined {
  for (let to = from + 1; to <= last && gapM(path, from, to) <= LENGTHS_M.retorno; to++) {
    const isReversed = Math.abs(netAngleDeg(path, from, to)) >= ANGLES_DEG.reverse;
    if (isReversed && isOppositeCarriageway(path, from, to)) return to;
  }
  return undefined;
}

/** Leaving a road and joining its other direction is one step, whatever the turns on the way. */
export const joinRetornos = rewriting((steps, index, path) => {
  const step = steps[index];
  if (!isChoice(step)) return undefined;
  const next: Step | undefined = steps[index + 1];
  const last = next ? (isChoice(next) ? next.to : next.from) : path.segments.length - 1;
  const to = retornoEnd(path, step, last);
  if (to === undefined) return undefined;
  const side = step.side === "straight" ? sideOfAngle(sweptAngleDeg(path, step.from, to)) : step.side;
  const uturn: Step = {
    type: "uturn",
    from: step.from,
    to,
    side,
    turnAngleDeg: side === "left" ? -180 : 180,
  };
  return { steps: [uturn], count: next && next.from < to ? 2 : 1 };
});
