import type { Leg } from "../leg";
import type { TripCosts } from "../trip-costs";
import type { CostEstimates } from "./cost-estimates";
import type { Guide } from "./guide";
import { bestVia, startSeeds, withTurnsS } from "./leg-seeds";

/** A car this far off its schedule meets other rush hours. */
const MAX_SLIP_S = 1800;
/** A reroute that costs this much more than the old estimates say has left the roads that they know. */
const SOUND = { share: 1.02, extraS: 900 };

const keyOf = ({ avoidTolls, avoidUnpaved }: TripCosts, { ends }: Leg): string =>
  JSON.stringify([avoidTolls, avoidUnpaved, ends]);

/** Keeps the estimates of a long trip among obstacles, so that its reroutes need not find the ways round again. */
export class TripMemory {
  private last: { key: string; estimates: CostEstimates } | undefined;

  keep(costs: TripCosts, leg: Leg, estimates: CostEstimates): void {
    this.last = { key: keyOf(costs, leg), estimates };
  }

  /** Gives nothing for what is left of a trip once that costs less than `leastCostS`. */
  recall(costs: TripCosts, leg: Leg, leastCostS: number): (Guide & { costS: number }) | undefined {
    if (this.last?.key !== keyOf(costs, leg)) return undefined;
    const { estimates } = this.last;
    const { costS, timeS } = bestVia(estimates, startSeeds(costs, leg));
    const slipS = Math.abs(leg.departS + withTurnsS(timeS) - estimates.riseCosts.anchorEpochS);
    if (costS < leastCostS || slipS > MAX_SLIP_S) return undefined;
    return { estimates, costS, soundToS: SOUND.share * costS + SOUND.extraS };
  }
}
