import { ROAD_CLASSES } from "../map-package/road";
import type { RoadFeature } from "./road-path";

/** The mean time lost at each, braking and pulling away included. */
export const FEATURE_DELAY_S: Record<RoadFeature["kind"], number> = {
  trafficSignal: 8,
  speedBump: 4,
  tollBooth: 30,
  gate: 20,
  miniRoundabout: 4,
};

/** Queueing, boarding and leaving, once for each crossing. */
export const FERRY_WAIT_S = 15 * 60;

const STRAIGHT_DEG = 25;
/** For a right angle, braking and pulling away included. Traffic keeps right, so a left turn crosses the oncoming lane. */
const RIGHT_TURN_S = 10;
const LEFT_TURN_S = 15;
/** Giving way, and more for each class by which the other road outranks ours. */
const GIVE_WAY_S = 2;
const GIVE_WAY_PER_CLASS_S = 1;
/** Neither road clearly has priority. */
const EQUAL_CROSSING_S = 1;
const LINK_CHANGE_S = 3;

const TERTIARY = ROAD_CLASSES.indexOf("tertiary");

/**
 * Seconds lost in passing a junction of three or more roads; never negative. A positive angle is to the
 * right. Class indexes are into `ROAD_CLASSES`, and `topCrossingClassIndex` is the most important of the
 * junction's other roads.
 */
export function turnDelayS(
  angleDeg: number,
  fromClassIndex: number,
  toClassIndex: number,
  topCrossingClassIndex: number,
  linkChange: boolean,
): number {
  let delayS = linkChange ? LINK_CHANGE_S : 0;
  if (angleDeg > STRAIGHT_DEG) delayS += (RIGHT_TURN_S * (angleDeg - STRAIGHT_DEG)) / (90 - STRAIGHT_DEG);
  else if (angleDeg < -STRAIGHT_DEG)
    delayS += (LEFT_TURN_S * (-angleDeg - STRAIGHT_DEG)) / (90 - STRAIGHT_DEG);

  const outranks =
    fromClassIndex - (toClassIndex < topCrossingClassIndex ? toClassIndex : topCrossingClassIndex);
  if (outranks > 0) return delayS + GIVE_WAY_S + GIVE_WAY_PER_CLASS_S * outranks;
  return fromClassIndex >= TERTIARY && fromClassIndex === topCrossingClassIndex
    ? delayS + EQUAL_CROSSING_S
    : delayS;
}
