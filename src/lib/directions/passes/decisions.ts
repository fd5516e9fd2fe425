import type { Work } from "../../map-package/work";
import type { RoadPath } from "../../routing/road-path";
import type { Step } from "../step";
import { junctionStep } from "./junctions";
import { joinsRingFromInside, pointRoundaboutStep, roundaboutStep, touchesRoundabout } from "./roundabouts";

/** Features and junctions are measured separately, and may disagree by rounding. */
const SAME_SPOT_M = 1;
const SEGMENTS_PER_SLICE = 512;

/** One step for each place, from segment `first` to segment `last`, where the driver must choose or act. */
export function* findDecisions(path: RoadPath, first: number, last: number): Work<Step[]> {
  const { segments } = path;
  const miniRoundaboutsM = path.features
    .filter(({ kind }) => kind === "miniRoundabout")
    .map(({ atDistanceM }) => atDistanceM);
  let nextMini = 0;

  const stepAfter = (from: number): Step | undefined => {
    const approach = segments[from];
    const onward = segments[from + 1];
    const to = from + 1;
    if (onward.road.roadClass === "ferry" && !onward.road.isRoundabout) {
      return approach.road.roadClass === "ferry" ? undefined : { type: "ferry", from, to, turnAngleDeg: 0 };
    }
    if (approach.road.isRoundabout) {
      const isFirstOfRing = from === first || !segments[from - 1].road.isRoundabout;
      const isUnannounced = from === first || (isFirstOfRing && joinsRingFromInside(segments[from - 1]));
      return isUnannounced ? roundaboutStep(path, from, true) : undefined;
    }
    if (onward.road.isRoundabout && !joinsRingFromInside(approach)) return roundaboutStep(path, to, false);

    while (nextMini < miniRoundaboutsM.length && miniRoundaboutsM[nextMini] < onward.startM - SAME_SPOT_M)
      nextMini++;
    const isMini =
      nextMini < miniRoundaboutsM.length && miniRoundaboutsM[nextMini] < onward.startM + SAME_SPOT_M;
    const isTurningBack = (approach.id ^ 1) === onward.id;
    if ((isMini && approach.branches.length > 0) || touchesRoundabout(path, from)) {
      return pointRoundaboutStep(path, from, isTurningBack);
    }
    if (isTurningBack) return { type: "uturn", from, to, turnAngleDeg: -180, side: "left" };
    return junctionStep(path, from);
  };

  const steps: Step[] = [];
  for (let from = first; from < last; from++) {
    const step = stepAfter(from);
    if (step) steps.push(step);
    if (from % SEGMENTS_PER_SLICE === 0) yield;
  }
  return steps;
}
