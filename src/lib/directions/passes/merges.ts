import type { RoadPath } from "../../routing/road-path";
import { branchAngleDeg, netAngleDeg } from "../path-geometry";
import { isHighway } from "../road-standing";
import type { Step } from "../step";
import { LENGTHS_M } from "../thresholds";
import type { Pass } from "./rewrite";

/** The merge at the end of the ramp that `first` is on, if the car reaches a highway before segment `last` ends. */
function mergeAfter(path: RoadPath, first: number, last: number): Step | undefined {
  const { segments } = path;
  let to = first;
  while (to < last && segments[to].road.isLink) to++;
  if (to === first || !isHighway(segments[to])) return undefined;
  if (segments[to].startM - segments[first].startM < LENGTHS_M.longRamp) return undefined;
  const ramp = segments[to - 1];
  const traffic = ramp.branches.find(({ hasTrafficIn, road }) => hasTrafficIn && !road.isLink);
  if (!traffic) return undefined;
  const side = branchAngleDeg(ramp, traffic) < 0 ? "left" : "right";
  return { type: "merge", from: to - 1, to, side, turnAngleDeg: netAngleDeg(path, to - 1, to) };
}

/** A short ramp's own step names the highway. After a long one the driver is told again, where the traffic joins. */
export const addMerges: Pass = (steps, path) =>
  steps.flatMap((step, index) => {
    const merge = mergeAfter(path, step.to, steps[index + 1]?.from ?? path.segments.length - 1);
    return merge ? [step, merge] : [step];
  });
