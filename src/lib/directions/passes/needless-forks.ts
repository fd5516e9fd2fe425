import { endM, gapM } from "../path-geometry";
import { isSameRoad } from "../road-names";
import type { Step } from "../step";
import { LENGTHS_M } from "../thresholds";
import { type Pass, rewriting } from "./rewrite";

/** "At the roundabout" already says not to take its bypass lane. */
export const dropRoundaboutApproaches = rewriting((steps, index, path) => {
  const step = steps[index];
  const next: Step | undefined = steps[index + 1];
  const isApproach =
    step.type === "keep" &&
    step.side !== "right" &&
    next?.type === "roundabout" &&
    gapM(path, step.from, next.from + 1) <= LENGTHS_M.roundaboutFlare;
  return isApproach ? { steps: [], count: 1 } : undefined;
});

/** A plaza is mapped as one road for each booth. Which to use is up to the driver. */
export const dropTollPlazaLanes: Pass = (steps, { segments, features }) => {
  const boothsM = features.filter(({ kind }) => kind === "tollBooth").map(({ atDistanceM }) => atDistanceM);
  return steps.filter(({ type, from }) => {
    if (type !== "keep") return true;
    const approach = segments[from];
    const forkM = endM(approach);
    const isAtPlaza = boothsM.some((boothM) => boothM > forkM && boothM - forkM <= LENGTHS_M.tollPlaza);
    const roads = [
      segments[from + 1].road,
      ...approach.branches.filter(({ canEnter }) => canEnter).map(({ road }) => road),
    ];
    return !(
      isAtPlaza && roads.every((road) => isSameRoad(approach.road, road) || road.roadClass === "service")
    );
  });
};
