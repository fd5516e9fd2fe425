import { spanBearingDeg, turnAngleDeg } from "../geo/coordinates";
import type { Branch, PathSegment, RoadPath } from "../routing/road-path";

export function endM({ startM, lengthM }: PathSegment): number {
  return startM + lengthM;
}

/** The length of the segments strictly between two. */
export function gapM({ segments }: RoadPath, from: number, to: number): number {
  return segments[to].startM - endM(segments[from]);
}

export function branchAngleDeg(approach: PathSegment, branch: Branch): number {
  return turnAngleDeg(approach.endBearingDeg, branch.bearingDeg);
}

/** The change of direction from the end of one segment to the start of a later one, the short way round. */
export function netAngleDeg({ segments }: RoadPath, from: number, to: number): number {
  return turnAngleDeg(segments[from].endBearingDeg, segments[to].startBearingDeg);
}

/** The same, but the way the car really turns: a cloverleaf's loop is 270 to the right, not 90 to the left. */
export function sweptAngleDeg({ segments, line }: RoadPath, from: number, to: number): number {
  const { lats, lons, distancesM } = line;
  let bearingDeg = segments[from].endBearingDeg;
  let sweptDeg = 0;
  for (let i = segments[from].lastPoint; i < segments[to].firstPoint; i++) {
    if (distancesM[i + 1] === distancesM[i]) continue;
    const nextDeg = spanBearingDeg(lats[i], lons[i], lats[i + 1], lons[i + 1]);
    sweptDeg += turnAngleDeg(bearingDeg, nextDeg);
    bearingDeg = nextDeg;
  }
  return sweptDeg + turnAngleDeg(bearingDeg, segments[to].startBearingDeg);
}
