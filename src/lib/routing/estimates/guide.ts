import { distanceM } from "../../geo/coordinates";
import type { Work } from "../../map-package/work";
import type { Leg } from "../leg";
import type { TripCosts } from "../trip-costs";
import { CostEstimates, type Scope, WHOLE_HIERARCHY } from "./cost-estimates";
import { DetourSearch } from "./detour-search";
import { bestVia, endSeeds, startSeeds, withTurnsS } from "./leg-seeds";
import type { Seed } from "./node-costs";
import { RiseCosts } from "./rise-costs";
import { withSpeedUps } from "./speed-ups";

/** Few trips are slower than this along the straight line, which sets how far the first climb goes. */
const SLOW_MPS = 4;
/** A climb of this many seconds reaches the top anyway. */
const LONG_TRIP_S = 4 * 3600;
/** A retorno or a gate can add this much to the shortest trip. */
const SCOPE_EXTRA_S = 900;
/** Obstacles that cost less than this are not worth a search for ways round. */
const SLIGHT = { share: 0.003, extraS: 5 };
/** Turns add less than this to a wary estimate. A dearer route has met a ban, and left the ways that were costed. */
const SOUND = { share: 1.08, extraS: 240 };

export interface Guide {
  estimates: CostEstimates;
  /** A route that costs more may not be the best, and with none found there may still be one. */
  soundToS: number;
}

function estimatesFromStart(costs: TripCosts, leg: Leg, limitS: number): Work<CostEstimates> {
  const riseCosts = new RiseCosts(costs, "start", leg.departS);
  return CostEstimates.from(riseCosts, startSeeds(costs, leg), { ...WHOLE_HIERARCHY, limitS });
}

/** Estimates of the cost to a leg's end, set to the hour of the trip and aware of overlays. */
export class Guides {
  private readonly riseCosts: RiseCosts;

  private constructor(
    private readonly costs: TripCosts,
    private readonly leg: Leg,
    private readonly fromStart: CostEstimates,
    /** Of the trip as it would be with no overlays. */
    readonly plainCostS: number,
    readonly arrivalS: number,
  ) {
    this.riseCosts = new RiseCosts(costs, "end", arrivalS);
  }

  /** A first climb from the start finds the hour of arrival. */
  static *of(costs: TripCosts, leg: Leg): Work<Guides> {
    const ends = endSeeds(costs, leg, leg.departS);
    const [from, to] = [costs.graph.head(leg.starts[0].arc), ends[0].node].map((node) =>
      costs.graph.position(node),
    );
    yield;
    const guessS = distanceM(from, to) / SLOW_MPS + SCOPE_EXTRA_S;
    let fromStart = yield* estimatesFromStart(costs, leg, guessS > LONG_TRIP_S ? Infinity : guessS);
    if (bestVia(fromStart, ends).costS > fromStart.scope.limitS)
      fromStart = yield* estimatesFromStart(costs, leg, Infinity);
    const trip = bestVia(fromStart, ends);
    const durationS = trip.timeS < Infinity ? withTurnsS(trip.timeS) : 0;
    return new Guides(costs, leg, fromStart, trip.costS, leg.departS + durationS);
  }

  /** Knows nothing of obstacles, so it misses no way, but each one met widens the search. */
  *hopeful(scopeFactor: number): Work<Guide> {
    const limitS = this.limitS(scopeFactor);
    return { estimates: yield* this.within({ ...WHOLE_HIERARCHY, limitS }), soundToS: limitS };
  }

  /** Leads straight round obstacles, and may miss a better way round. */
  *wary(scopeFactor: number): Work<Guide> {
    const { costs, leg, plainCostS } = this;
    const limitS = this.limitS(scopeFactor);
    let estimates = yield* this.within({ limitS, risesByPage: costs.graph.obstacles.clearRises });
    const starts = startSeeds(costs, leg);
    const slightS = SLIGHT.share * plainCostS + SLIGHT.extraS;
    if (bestVia(estimates, starts).costS > plainCostS + slightS)
      estimates = yield* this.aroundObstacles(slightS);
    return { estimates, soundToS: SOUND.share * bestVia(estimates, starts).costS + SOUND.extraS };
  }

  private limitS(scopeFactor: number): number {
    return scopeFactor * (this.plainCostS + 1) + SCOPE_EXTRA_S;
  }

  private within(scope: Scope): Work<CostEstimates> {
    return this.withSpeedUps((seeds) => CostEstimates.from(this.riseCosts, seeds, scope));
  }

  private *aroundObstacles(slightS: number): Work<CostEstimates> {
    const { costs, leg, riseCosts } = this;
    const fromStart =
      this.fromStart.scope.limitS === Infinity
        ? this.fromStart
        : yield* estimatesFromStart(costs, leg, Infinity);
    const scope = { limitS: Infinity, risesByPage: costs.graph.obstacles.clearRises };
    return yield* this.withSpeedUps(function* (seeds) {
      const search = new DetourSearch(riseCosts, fromStart, startSeeds(costs, leg), slightS);
      const reached = yield* search.run(seeds);
      const arrivalS = leg.departS + withTurnsS(search.durationS);
      if (!(arrivalS < Infinity)) return new CostEstimates(riseCosts, reached, scope);
      const retimed = new RiseCosts(costs, "end", arrivalS);
      yield* reached.retime(retimed);
      return new CostEstimates(retimed, reached, scope);
    });
  }

  private withSpeedUps(estimate: (seeds: readonly Seed[]) => Work<CostEstimates>): Work<CostEstimates> {
    const { costs, leg, arrivalS } = this;
    return withSpeedUps(costs, leg, arrivalS, endSeeds(costs, leg, arrivalS), estimate);
  }
}
