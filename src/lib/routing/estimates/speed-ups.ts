import { distanceM } from "../../geo/coordinates";
import { SLOT_BITS } from "../../map-package/road-page";
import type { Work } from "../../map-package/work";
import type { Leg } from "../leg";
import type { TripCosts } from "../trip-costs";
import type { CostEstimates } from "./cost-estimates";
import type { Seed } from "./node-costs";

/** New or faster roads are looked at if they lie this near the trip, the nearest first. */
const SPEED_UP = { detourShare: 1.6, detourM: 3000, maxCount: 48, maxRounds: 4 };

function speedUpsNear({ graph }: TripCosts, { starts, ends }: Leg): (readonly number[])[] {
  const [from, to] = [starts[0], ends[0]].map(({ arc }) => graph.position(arc >> SLOT_BITS));
  const limitM = SPEED_UP.detourShare * distanceM(from, to) + SPEED_UP.detourM;
  return graph.edits.speedUps
    .map(({ arcs, point }) => ({ arcs, viaM: distanceM(from, point) + distanceM(point, to) }))
    .filter(({ viaM }) => viaM < limitM)
    .sort((a, b) => a.viaM - b.viaM)
    .slice(0, SPEED_UP.maxCount)
    .map(({ arcs }) => arcs);
}

/** The nodes that a run of arcs brings nearer to the end than the estimates say. */
function seedsAlong(
  costs: TripCosts,
  estimates: CostEstimates,
  arcs: readonly number[],
  arrivalS: number,
): Seed[] {
  const seeds: Seed[] = [];
  let [costS, timeS] = [Infinity, 0];
  for (const arc of [...arcs].reverse()) {
    const head = costs.graph.head(arc);
    if (estimates.costS(head) < costS) [costS, timeS] = [estimates.costS(head), estimates.timeS(head)];
    const arcS = costs.arcCostS(arc, arrivalS - timeS);
    costS += arcS;
    timeS += arcS;
    if (costS < estimates.costS(arc >> SLOT_BITS) - 1) seeds.push({ node: arc >> SLOT_BITS, costS, timeS });
  }
  return seeds;
}

/** The hierarchy knows no new or faster roads, so those that shorten the trip join its end as seeds. */
export function* withSpeedUps(
  costs: TripCosts,
  leg: Leg,
  arrivalS: number,
  ends: readonly Seed[],
  estimate: (seeds: readonly Seed[]) => Work<CostEstimates>,
): Work<CostEstimates> {
  const seeds = [...ends];
  let estimates = yield* estimate(seeds);
  const speedUps = speedUpsNear(costs, leg);
  for (let round = 0; round < SPEED_UP.maxRounds; round++) {
    const seedCount = seeds.length;
    for (const arcs of speedUps) {
      yield;
      seeds.push(...seedsAlong(costs, estimates, arcs, arrivalS));
    }
    if (seeds.length === seedCount) break;
    estimates = yield* estimate(seeds);
  }
  return estimates;
}
