import type { Lane, LaneDirection, Maneuver } from "../directions/route";
import { type ArrowIcon, bend, corner, drawIcon, type Step, straight } from "./icon-pen";

const RING_RADIUS = 21;
/** Where each of a sign's directions starts. Square ones get more, as a flared entry skews the angle. */
const EXIT_BANDS_DEG = [28, 60, 125];
const TURN_ANGLES_DEG = { slight: 45, normal: 90, sharp: 135 };

function turn(angleDeg: number): Step[] {
  const size = Math.abs(angleDeg);
  if (size > 110) return [straight(56), bend(angleDeg, 10), straight(22)];
  if (size > 60) return [straight(36), bend(angleDeg, 18), straight(18)];
  return [straight(28), bend(angleDeg, 24), straight(16)];
}

const AHEAD = [straight(56)];
const uTurn = (sign: number): Step[] => [straight(48), bend(180 * sign, 19), straight(18)];
const fork = (sign: number): Step[] => [straight(20), bend(38 * sign, 32), straight(16)];

/** Traffic goes round anticlockwise, so a right turn is the short way. */
function roundabout(turnAngleDeg: number): ArrowIcon {
  const sharpness = EXIT_BANDS_DEG.filter((fromDeg) => Math.abs(turnAngleDeg) >= fromDeg).length;
  const exitDeg = Math.sign(turnAngleDeg) * sharpness * 45;
  const wayIn = [straight(18), corner(90)];
  return drawIcon({
    taken: [...wayIn, bend(exitDeg - 180, RING_RADIUS), corner(90), straight(11)],
    others: [[...wayIn, bend(-360, RING_RADIUS)]],
    mark: { x: 0, y: -18 - RING_RADIUS },
    stroke: 10,
  });
}

/** Undefined for a ferry and the arrival, which have pictures and not arrows. */
export function maneuverIcon(maneuver: Maneuver): ArrowIcon | undefined {
  const { type, side, sharpness = "normal", turnAngleDeg } = maneuver;
  const sign = side === "left" || (side !== "right" && turnAngleDeg < 0) ? -1 : 1;
  switch (type) {
    case "depart":
      return drawIcon({ taken: AHEAD });
    case "turnLeft":
      return drawIcon({ taken: turn(-TURN_ANGLES_DEG[sharpness]) });
    case "turnRight":
      return drawIcon({ taken: turn(TURN_ANGLES_DEG[sharpness]) });
    case "keep":
      if (side === "straight")
        return drawIcon({
          taken: AHEAD,
          others: [-1, 1].map((way) => [straight(8), bend(45 * way, 32), straight(34)]),
        });
      return drawIcon({ taken: fork(sign), others: [[...fork(-sign), straight(10)]] });
    case "exit":
      return drawIcon({ taken: [straight(18), bend(48 * sign, 28), straight(20)], others: [[straight(76)]] });
    case "merge":
      return drawIcon({
        taken: [straight(6), bend(45 * sign, 20), straight(20), bend(-45 * sign, 20), straight(10)],
        others: [
          [corner(90 * sign), { ...straight(25.9), isHidden: true }, corner(-90 * sign), straight(56)],
        ],
      });
    case "uturn":
      return drawIcon({ taken: uTurn(side === "right" ? 1 : -1) });
    case "roundabout":
      return roundabout(Math.abs(turnAngleDeg) > 160 ? -180 : turnAngleDeg);
    case "ferry":
    case "arrive":
      return undefined;
  }
}

const LANE_STEPS: Record<LaneDirection, Step[]> = {
  reverse: [straight(27), bend(-180, 15), straight(2)],
  sharpLeft: [straight(44), bend(-135, 9), straight(16)],
  left: [straight(22), bend(-90, 16), straight(10)],
  slightLeft: [straight(12), bend(-50, 24), straight(24)],
  through: [straight(60)],
  slightRight: [straight(12), bend(50, 24), straight(24)],
  right: [straight(22), bend(90, 16), straight(10)],
  sharpRight: [straight(44), bend(135, 9), straight(16)],
};

/** The arrows painted on a lane. Only a recommended lane has one that is lit. */
export function laneIcon({ directions, recommended, taken }: Lane): ArrowIcon {
  const painted: LaneDirection[] = directions.length > 0 ? directions : ["through"];
  const lit = recommended ? (taken ?? painted[0]) : undefined;
  const stepsOf = (direction: LaneDirection): Step[] =>
    // A left arrow moves up to make room for a U-turn under it.
    direction === "left" && painted.includes("reverse")
      ? [straight(28), ...LANE_STEPS.left]
      : LANE_STEPS[direction];
  return drawIcon({
    taken: lit && stepsOf(lit),
    others: painted.filter((direction) => direction !== lit).map(stepsOf),
    othersHaveHeads: true,
    standsOnBase: true,
    stroke: 12,
  });
}
