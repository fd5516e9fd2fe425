import type { Branch, PathSegment, RoadPath } from "../../routing/road-path";
import { branchAngleDeg, netAngleDeg, sweptAngleDeg } from "../path-geometry";
import type { Step } from "../step";
import { ANGLES_DEG } from "../thresholds";

/** Entries and driveways are not exits. */
function isExit({ canEnter, road }: Branch): boolean {
  return canEnter && !road.isRoundabout && !road.isLocalAccess;
}

/** Traffic circles anticlockwise: exits lie right of the ring, and of those at one spot the rightmost comes first. */
function exitsRightOf(approach: PathSegment, angleDeg: number, upToDeg = 180): number {
  return approach.branches.filter((branch) => {
    const branchDeg = branchAngleDeg(approach, branch);
    return isExit(branch) && branchDeg > angleDeg && branchDeg < upToDeg;
  }).length;
}

/** The step for the run of roundabout segments that starts at `first`. */
export function roundaboutStep(path: RoadPath, first: number, startsInside: boolean): Step | undefined {
  const { segments } = path;
  let last = first;
  while (segments[last + 1]?.road.isRoundabout) last++;
  const from = first - 1;
  if (last === segments.length - 1) {
    return startsInside ? undefined : { type: "roundabout", from, to: first, turnAngleDeg: 0 };
  }
  const to = last + 1;
  let exitNumber = 1 + exitsRightOf(segments[last], netAngleDeg(path, last, to), ANGLES_DEG.sharp);
  for (let i = first; i < last; i++) exitNumber += exitsRightOf(segments[i], netAngleDeg(path, i, i + 1));
  if (startsInside) {
    return {
      type: "roundabout",
      from: last,
      to,
      turnAngleDeg: netAngleDeg(path, last, to),
      exitNumber,
      startsInside,
    };
  }
  exitNumber += exitsRightOf(segments[from], netAngleDeg(path, from, first), ANGLES_DEG.turnBack);
  const turnAngleDeg = Math.max(-180, Math.min(180, sweptAngleDeg(path, from, to)));
  return { type: "roundabout", from, to, turnAngleDeg, exitNumber };
}

/**
 * An entry and the first exit share one point of the ring, so that none of the ring is driven.
 * A highway that runs straight past a ring, or through its middle, is not on it.
 */
export function touchesRoundabout(path: RoadPath, from: number): boolean {
  const approach = path.segments[from];
  let isTouching = false;
  for (let i = 0; i < approach.branches.length; i++) {
    if (!approach.branches[i].road.isRoundabout) continue;
    const angleDeg = netAngleDeg(path, from, from + 1);
    if (angleDeg < ANGLES_DEG.veer || branchAngleDeg(approach, approach.branches[i]) > angleDeg) return false;
    isTouching = true;
  }
  return isTouching;
}

/** From a road through the middle of a ring, its traffic comes from the right, and joining it is a plain turn. */
export function joinsRingFromInside(approach: PathSegment): boolean {
  return approach.branches.some((branch) => {
    const angleDeg = branchAngleDeg(approach, branch);
    return (
      branch.road.isRoundabout &&
      branch.hasTrafficIn &&
      angleDeg > ANGLES_DEG.veer &&
      angleDeg < ANGLES_DEG.sharp
    );
  });
}

/** A roundabout that the path meets at a single point. */
export function pointRoundaboutStep(path: RoadPath, from: number, isTurningBack: boolean): Step {
  const turnAngleDeg = isTurningBack ? -180 : netAngleDeg(path, from, from + 1);
  const exitNumber = 1 + exitsRightOf(path.segments[from], turnAngleDeg);
  return { type: "roundabout", from, to: from + 1, turnAngleDeg, exitNumber };
}
