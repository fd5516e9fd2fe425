import type { Lane, Maneuver } from "../route";
import { LANE_CHANGE_S } from "../thresholds";
import { type LaneAdvice, sideOf } from "../wording/phrasebook";
import { narrowedTo } from "./step-lanes";

function recommendedCount(lanes: Lane[]): number {
  return lanes.filter(({ recommended }) => recommended).length;
}

/** A maneuver's lanes, less those that would leave no time to get across for the next one. */
export function narrowedByNext(maneuver: Maneuver, next: Maneuver): Lane[] | undefined {
  const { lanes, endDistanceM, type } = maneuver;
  const side = sideOf(next);
  if (!lanes || !side || next.type === "arrive" || next.type === "merge") return lanes;
  if (next.atDistanceM - endDistanceM > (next.approachKmh / 3.6) * LANE_CHANGE_S) return lanes;
  // Where the arrows do not tell a fork's prongs apart, the lanes on its far side may lead up the other one.
  const isAcrossFork = (type === "keep" || type === "exit") && (sideOf(maneuver) ?? side) !== side;
  if (isAcrossFork && recommendedCount(lanes) === lanes.length) return lanes;
  return narrowedTo(
    lanes,
    side,
    next.lanes ? recommendedCount(next.lanes) : Math.ceil(recommendedCount(lanes) / 2),
  );
}

/** Which lanes to name aloud. Nothing when any lane will do, or when it is the outer lane that every driver would pick. */
export function laneAdviceFor({ lanes, side, type }: Maneuver): LaneAdvice | undefined {
  if (!lanes || type === "roundabout") return undefined;
  const count = recommendedCount(lanes);
  const onLeft = lanes.findIndex(({ recommended }) => recommended);
  const onRight = lanes.length - onLeft - count;
  const isOneRun = lanes.slice(onLeft, onLeft + count).every(({ recommended }) => recommended);
  if (count === lanes.length || !isOneRun) return undefined;
  const nearer = onLeft < onRight ? "left" : "right";
  const skipped = Math.min(onLeft, onRight);
  if (skipped === 0) return count === 1 && nearer === side ? undefined : { position: nearer, count, skipped };
  return count > 1 || onLeft === onRight
    ? { position: "middle", count, skipped: 0 }
    : { position: nearer, count, skipped };
}
