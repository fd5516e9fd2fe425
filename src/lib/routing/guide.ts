import { distanceM } from "../geo/coordinates";
import { SLOT_BITS } from "../map-package/road-page";
import type { Work } from "../map-package/work";
import { CostEstimates, type Seed } from "./cost-estimates";
import type { Leg } from "./leg";
import type { TripCosts } from "./trip-costs";

/** The estimates need the hour of arrival, which starts as a guess from the straight distance. */
const GUESS = { townMps: 6, townM: 15_000, countryMps: 17 };
const GOOD_GUESS_S = 240;
/** Turns add about this share to an estimate. */
const TURN_SHARE = 0.03;

/** New or faster roads are looked at if they lie this near the trip, the nearest first. */
const SPEED_UP = { detourShare: 1.6, detourM: 3000, maxCount: 48, maxRounds: 4 };

function endSeeds(costs: TripCosts, { ends }: Leg, arrivalS: number): Seed[] {
  return ends.map(({ arc, share }) => {
    const kind = costs.graph.kind(arc);
    const lengthM = costs.graph.lengthM(arc);
    const timeS = costs.timeS(kind, lengthM, share, false, arrivalS);
    return { node: arc >> SLOT_BITS, timeS, costS: timeS + share * costs.penaltyS(kind, lengthM) };
  });
}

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

export interface Guide {
  estimates: CostEstimates;
  arrivalS: number;
}

/** Estimates of the cost to a leg's end, set to the hour of the trip and aware of roads that overlays added. */
export function* guideFor(costs: TripCosts, leg: Leg): Work<Guide> {
  const { graph } = costs;
  const straightM = distanceM(
    graph.position(graph.head(leg.starts[0].arc)),
    graph.position(leg.ends[0].arc >> SLOT_BITS),
  );
  const townM = Math.min(straightM, GUESS.townM);
  let arrivalS = leg.departS + townM / GUESS.townMps + (straightM - townM) / GUESS.countryMps;
  const seeds = endSeeds(costs, leg, arrivalS);
  let estimates = new CostEstimates(costs, "end", arrivalS, seeds);
  yield;

  const durationS =
    (1 + TURN_SHARE) * Math.min(...leg.starts.map(({ arc }) => estimates.timeS(graph.head(arc))));
  if (durationS < Infinity && Math.abs(leg.departS + durationS - arrivalS) > GOOD_GUESS_S) {
    yield;
    arrivalS = leg.departS + durationS;
    estimates = new CostEstimates(costs, "end", arrivalS, seeds);
  }

  const speedUps = speedUpsNear(costs, leg);
  for (let round = 0; round < SPEED_UP.maxRounds; round++) {
    const seedCount = seeds.length;
    for (const arcs of speedUps) {
      yield;
      seeds.push(...seedsAlong(costs, estimates, arcs, arrivalS));
    }
    if (seeds.length === seedCount) break;
    estimates = new CostEstimates(costs, "end", arrivalS, seeds);
  }
  return { estimates, arrivalS };
}
