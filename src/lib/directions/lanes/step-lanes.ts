import type { PathSegment, RoadPath } from "../../routing/road-path";
import { branchAngleDeg, gapM, netAngleDeg } from "../path-geometry";
import { sizeOf } from "../road-standing";
import type { Lane, LaneDirection } from "../route";
import { sideOfAngle, type Step } from "../step";
import { ANGLES_DEG, LENGTHS_M } from "../thresholds";
import { ARROW_ANGLES_DEG, parseTurnLanes } from "./turn-lanes";

/** The angles of the other real ways out at the end of a segment. */
function otherWaysDeg(approach: PathSegment): number[] {
  return approach.branches
    .filter(({ canEnter, road }) => canEnter && sizeOf(road) > 0)
    .map((branch) => branchAngleDeg(approach, branch));
}

/** The `turn:lanes` that describes a step's junction. They may stop short of it, at the near side of a divided road. */
function paintedBefore(path: RoadPath, step: Step, earliest: number): string | undefined {
  const { segments } = path;
  const approach = segments[step.from];
  if (approach.road.turnLanes) return approach.road.turnLanes;
  for (let i = step.from - 1; i >= earliest && gapM(path, i, step.from + 1) <= LENGTHS_M.laneLookBack; i--) {
    if (otherWaysDeg(segments[i]).some((angleDeg) => sideOfAngle(angleDeg) === step.side)) return undefined;
    if (segments[i].road.turnLanes) return segments[i].road.turnLanes;
  }
  return undefined;
}

/** The arrow for a fork's prong. "Through" serves only when the other prong has an arrow of its own. */
function forkArrow(
  side: "left" | "right",
  painted: LaneDirection[],
  hasWayBeyond: boolean,
): LaneDirection | undefined {
  const slight = side === "left" ? "slightLeft" : "slightRight";
  if (painted.includes(slight)) return slight;
  if (painted.includes(side) && !hasWayBeyond) return side;
  const hasOpposite = painted.some(
    (arrow) => arrow !== "through" && sideOfAngle(ARROW_ANGLES_DEG[arrow]) !== side,
  );
  return hasOpposite ? "through" : undefined;
}

/** The arrow nearest a turn's angle, unless another road on that side fits it better. */
function turnArrow(
  angleDeg: number,
  painted: LaneDirection[],
  othersDeg: number[],
): LaneDirection | undefined {
  const side = sideOfAngle(angleDeg);
  const misfit = (arrow: LaneDirection, ofDeg = angleDeg): number =>
    Math.abs(ARROW_ANGLES_DEG[arrow] - ofDeg);
  const isOurs = (arrow: LaneDirection): boolean => {
    if (arrow === "reverse") return false;
    const othersFit = (otherDeg: number): boolean => misfit(arrow, otherDeg) < misfit(arrow);
    if (arrow === "through") return Math.abs(angleDeg) < ANGLES_DEG.bend && !othersDeg.some(othersFit);
    if (sideOfAngle(ARROW_ANGLES_DEG[arrow]) !== side) return false;
    return (
      arrow === side ||
      !othersDeg.some(
        (otherDeg) => otherDeg * Math.sign(angleDeg) > ANGLES_DEG.straight && othersFit(otherDeg),
      )
    );
  };
  const ours = painted.filter(isOurs).sort((a, b) => misfit(a) - misfit(b));
  return ours.find((arrow) => arrow !== "through") ?? ours[0];
}

function arrowFor(path: RoadPath, step: Step, painted: LaneDirection[]): LaneDirection | undefined {
  const othersDeg = otherWaysDeg(path.segments[step.from]);
  const side = step.side ?? "straight";
  switch (step.type) {
    case "turnLeft":
    case "turnRight":
      return turnArrow(step.turnAngleDeg, painted, othersDeg);
    case "roundabout":
      return Math.abs(step.turnAngleDeg) <= ANGLES_DEG.veer
        ? "through"
        : turnArrow(step.turnAngleDeg, painted, []);
    case "uturn":
      if (side === "left" && painted.includes("reverse")) return "reverse";
      return turnArrow(side === "left" ? -90 : 90, painted, []);
    case "keep":
    case "exit": {
      if (side === "straight") return "through";
      const angleDeg = netAngleDeg(path, step.from, step.from + 1);
      return forkArrow(
        side,
        painted,
        othersDeg.some((otherDeg) => sideOfAngle(otherDeg - angleDeg) === side),
      );
    }
    default:
      return undefined;
  }
}

/** A step's lane diagram, if there is data for it from segment `earliest` on and some lane is valid. */
export function lanesFor(path: RoadPath, step: Step, earliest: number): Lane[] | undefined {
  const tag = step.startsInside ? undefined : paintedBefore(path, step, earliest);
  if (!tag) return undefined;
  const painted = parseTurnLanes(tag);
  const taken = arrowFor(path, step, [...new Set(painted.flatMap(({ arrows }) => arrows))]);
  if (!taken) return undefined;
  const lanes = painted.map(({ arrows, isEnding }): Lane => {
    const directions = [...arrows];
    return arrows.includes(taken) && !isEnding
      ? { directions, recommended: true, taken }
      : { directions, recommended: false };
  });
  if (!lanes.some(({ recommended }) => recommended)) return undefined;
  // A U-turn on a left arrow is made from the innermost lane only.
  return step.type === "uturn" && taken === "left" ? narrowedTo(lanes, "left", 1) : lanes;
}

/** Keeps only `count` of the recommended lanes, from one side. */
export function narrowedTo(lanes: Lane[], side: "left" | "right", count: number): Lane[] {
  const valid = lanes.filter(({ recommended }) => recommended);
  const kept = side === "left" ? valid.slice(0, count) : valid.slice(-count);
  return lanes.map((lane) =>
    kept.includes(lane) ? lane : { directions: lane.directions, recommended: false },
  );
}
