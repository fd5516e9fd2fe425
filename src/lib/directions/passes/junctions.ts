import { turnAngleDeg } from "../../geo/coordinates";
import type { Road } from "../../map-package/road";
import type { Branch, PathSegment, RoadPath } from "../../routing/road-path";
import { branchAngleDeg, netAngleDeg } from "../path-geometry";
import { isSameRoad, streetNameOf } from "../road-names";
import { isHighway, sizeOf, type Standing, standingOf } from "../road-standing";
import { sideOfAngle, type Step, turnStep } from "../step";
import { ANGLES_DEG, OBVIOUS_MARGINS_DEG } from "../thresholds";

interface OtherRoad {
  angleDeg: number;
  standing: Standing;
  branch: Branch;
}

interface Junction {
  approach: PathSegment;
  onward: PathSegment;
  angleDeg: number;
  others: OtherRoad[];
}

/** Straight on, with every other way out well to the side. Most junctions are, so this allocates nothing. */
function isPlainCrossing(approach: PathSegment, angleDeg: number): boolean {
  const size = Math.abs(angleDeg);
  if (size > ANGLES_DEG.straight) return false;
  const { branches } = approach;
  for (let i = 0; i < branches.length; i++) {
    if (!branches[i].canEnter) continue;
    if (Math.abs(branchAngleDeg(approach, branches[i])) < size + OBVIOUS_MARGINS_DEG.main) return false;
  }
  return true;
}

/** A second way that a mapper has laid exactly over the route. */
function isDrawnTwice({ bearingDeg, road }: Branch, approach: PathSegment, onward: PathSegment): boolean {
  const liesAlong = (pathDeg: number, pathRoad: Road): boolean =>
    Math.abs(turnAngleDeg(pathDeg, bearingDeg)) < ANGLES_DEG.overlap &&
    road.roadClass === pathRoad.roadClass &&
    !road.isLink;
  return (
    liesAlong(onward.startBearingDeg, onward.road) || liesAlong(approach.endBearingDeg + 180, approach.road)
  );
}

/** A road that a driver who heard nothing might take instead. */
function isRival({ angleDeg, standing, branch }: OtherRoad, junction: Junction): boolean {
  const size = Math.abs(junction.angleDeg);
  // Where a road ends in a Y, the straighter arm is a poor clue, and poorer the wider the Y.
  const isY = standing === "equal" && junction.others.length === 1;
  const marginDeg = OBVIOUS_MARGINS_DEG[standing] + (isY ? Math.max(0, size - ANGLES_DEG.straight) : 0);
  return branch.canEnter && Math.abs(angleDeg) < size + marginDeg;
}

/** The road itself curves, and whatever meets it there is plainly a side road. Round a corner, only driveways are. */
function isBendPastSideRoads({ approach, onward, angleDeg, others }: Junction): boolean {
  if (Math.abs(angleDeg) > ANGLES_DEG.bend) {
    return others.every(({ standing, branch }) => standing === "minor" && sizeOf(branch.road) === 0);
  }
  const staysOnRoad = isSameRoad(approach.road, onward.road);
  return others.every(
    ({ standing }) =>
      standing === "minor" || (staysOnRoad && (standing === "lesser" || standing === "lookalike")),
  );
}

/** A ramp or carriageway joins other traffic at a shallow angle, with nowhere else to go. */
function isForcedVeer({ approach, onward, angleDeg, others }: Junction): boolean {
  const entersNewStreet =
    !approach.road.isLink && streetNameOf(approach.road) && !isSameRoad(approach.road, onward.road);
  if (entersNewStreet || Math.abs(angleDeg) > ANGLES_DEG.bend) return false;
  return others.every(
    (other) =>
      other.standing === "minor" || (!other.branch.canEnter && Math.abs(other.angleDeg) > ANGLES_DEG.veer),
  );
}

/** The main road, if the route leaves it here by a ramp or by a highway's side road. */
function roadLeftByExit({ approach, onward, angleDeg, others }: Junction): OtherRoad | undefined {
  if (
    approach.road.isLink ||
    Math.abs(angleDeg) > (isHighway(approach) ? ANGLES_DEG.bend : ANGLES_DEG.slight)
  )
    return undefined;
  const isSideRoad = isHighway(approach) && onward.road.isOneWay && !isHighway(onward);
  if (!onward.road.isLink && !isSideRoad) return undefined;
  return others.find(
    (other) =>
      other.branch.canEnter &&
      other.standing === "main" &&
      !other.branch.road.isLink &&
      Math.abs(other.angleDeg) < ANGLES_DEG.bend,
  );
}

/** Which prong of a fork the route is. */
function forkSide(angleDeg: number, prongs: OtherRoad[]): Step["side"] {
  const hasLeft = prongs.some((prong) => prong.angleDeg < angleDeg);
  const hasRight = prongs.some((prong) => prong.angleDeg >= angleDeg);
  return hasLeft && hasRight ? "straight" : hasLeft ? "right" : "left";
}

function stepAt(junction: Junction, from: number): Step | undefined {
  const { angleDeg, others } = junction;
  const size = Math.abs(angleDeg);
  const rivals = others.filter((other) => isRival(other, junction));
  const isObvious = size <= ANGLES_DEG.veer || isBendPastSideRoads(junction) || isForcedVeer(junction);
  if (rivals.length === 0 && isObvious) return undefined;

  const fork = (type: "exit" | "keep", side: Step["side"]): Step => ({
    type,
    from,
    to: from + 1,
    turnAngleDeg: angleDeg,
    side,
  });
  const prongs = others.filter(
    (other) =>
      rivals.includes(other) ||
      (other.branch.canEnter &&
        other.standing !== "minor" &&
        Math.abs(other.angleDeg - angleDeg) < ANGLES_DEG.straight),
  );
  const mainRoad = roadLeftByExit(junction);
  if (mainRoad) return fork("exit", sideOfAngle(angleDeg - mainRoad.angleDeg));
  const isFork = rivals.some((rival) => Math.abs(rival.angleDeg - angleDeg) < ANGLES_DEG.fork);
  if (size <= ANGLES_DEG.deadAhead && !isFork) return fork("keep", "straight");
  const side = forkSide(angleDeg, prongs);
  const widestDeg = side === "straight" ? ANGLES_DEG.straight : ANGLES_DEG.veer;
  if (size <= widestDeg) return fork("keep", side);
  return turnStep(from, from + 1, angleDeg);
}

/** What to say, if anything, at the ordinary junction at the end of a segment. */
export function junctionStep(path: RoadPath, from: number): Step | undefined {
  const approach = path.segments[from];
  if (approach.branches.length === 0) return undefined;
  const angleDeg = netAngleDeg(path, from, from + 1);
  if (isPlainCrossing(approach, angleDeg)) return undefined;
  const onward = path.segments[from + 1];
  const branches = approach.branches.filter((branch) => !isDrawnTwice(branch, approach, onward));
  const others = branches.map((branch) => ({
    branch,
    angleDeg: branchAngleDeg(approach, branch),
    standing: standingOf(branch.road, approach.road, onward.road),
  }));
  return stepAt({ approach, onward, angleDeg, others }, from);
}
