import { SLOT_BITS } from "../../map-package/road-page";
import type { Leg } from "../leg";
import type { TripCosts } from "../trip-costs";
import type { CostEstimates } from "./cost-estimates";
import type { Seed } from "./node-costs";

/** Turns add about this share to an estimate, and are few outside towns. */
const TURNS = { share: 0.06, mostS: 480 };

export const withTurnsS = (timeS: number): number => timeS + Math.min(TURNS.share * timeS, TURNS.mostS);

export function endSeeds(costs: TripCosts, { ends }: Leg, arrivalS: number): Seed[] {
  return ends.map(({ arc, share }) => {
    const kind = costs.graph.kind(arc);
    const lengthM = costs.graph.lengthM(arc);
    const timeS = costs.timeS(kind, lengthM, share, false, arrivalS);
    return { node: arc >> SLOT_BITS, timeS, costS: timeS + costs.partPenaltyS(kind, lengthM, share, false) };
  });
}

export function startSeeds(costs: TripCosts, { starts, departS }: Leg): Seed[] {
  return starts.map(({ arc, share, penaltyS }) => {
    const kind = costs.graph.kind(arc);
    const lengthM = costs.graph.lengthM(arc);
    const timeS = costs.timeS(kind, lengthM, 1 - share, true, departS);
    const costS = penaltyS + timeS + costs.partPenaltyS(kind, lengthM, 1 - share, true);
    return { node: costs.graph.head(arc), timeS, costS };
  });
}

/** The whole trip by the best of the seeds at the end that the estimates are not anchored to. */
export function bestVia(estimates: CostEstimates, seeds: readonly Seed[]): Seed {
  return seeds
    .map(({ node, costS, timeS }) => ({
      node,
      costS: costS + estimates.costS(node),
      timeS: timeS + estimates.timeS(node),
    }))
    .reduce((a, b) => (b.costS < a.costS ? b : a));
}
