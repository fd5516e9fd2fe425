import type { Work } from "../map-package/work";
import { EnclosureCheck } from "./enclosure";
import type { CostEstimates } from "./estimates/cost-estimates";
import { type Guide, Guides } from "./estimates/guide";
import type { TripMemory } from "./estimates/trip-memory";
import type { ArcPath, Leg } from "./leg";
import { type Effort, PathSearch, type SearchOutcome } from "./path-search";
import { GATE_PENALTY_S } from "./penalties";
import type { TripCosts } from "./trip-costs";

/**
 * The weight allows for turns, which the estimates leave out. On a long trip they also spread the rush of
 * a city over a link of several hours, and a few minutes matter less.
 */
const WEIGHT = { least: 1.02, perHour: 0.005, most: 1.2 };
const MAX_LABELS = { usual: 100_000, resumed: 30_000, hopeful: 2500 };
/** A shorter trip is quickly searched afresh, and its obstacles are mostly slight. */
const LONG_TRIP_S = 3 * 3600;
/** Where the estimates prove far out, the search starts again, greedier, rather than cover a whole state. */
const LAST_EFFORTS: readonly Effort[] = [
  { estimateWeight: WEIGHT.least, maxLabels: MAX_LABELS.usual },
  { estimateWeight: 1.2, maxLabels: MAX_LABELS.usual },
  { estimateWeight: 4, maxLabels: 600_000 },
];
/** How many times dearer than with no turns or obstacles a trip is first expected to be, at most. */
const SCOPE_FACTORS = { clear: 1.3, obstructed: 3 };
/** For each slice of the search. Once the quick search has failed, an end is likely to be walled in. */
const ENCLOSURE_STEPS = { quick: 1, thorough: 8 };

const effortFor = (costS: number, maxLabels = MAX_LABELS.usual): Effort => ({
  estimateWeight: Math.min(WEIGHT.most, WEIGHT.least + (WEIGHT.perHour * costS) / 3600),
  maxLabels,
});

/** Keeps the best path of several searches for one leg. */
class Attempts {
  private best: ArcPath | undefined;

  constructor(
    private readonly costs: TripCosts,
    private readonly leg: Leg,
  ) {}

  /** Gives a path only if there is no reason to look further. */
  *follow({ estimates, soundToS }: Guide, effort: Effort): Work<SearchOutcome | undefined> {
    yield* this.search(estimates, effort);
    return this.best && this.best.costS <= soundToS ? { path: this.best } : undefined;
  }

  *quick(guides: Guides, memory?: TripMemory): Work<SearchOutcome | undefined> {
    const { plainCostS } = guides;
    const isClear = this.costs.graph.obstacles.isEmpty;
    if (!isClear && plainCostS < LONG_TRIP_S) {
      const hopeful = yield* guides.hopeful(SCOPE_FACTORS.obstructed);
      const outcome = yield* this.follow(hopeful, effortFor(plainCostS, MAX_LABELS.hopeful));
      if (outcome) return outcome;
    }
    const guide = yield* isClear ? guides.hopeful(SCOPE_FACTORS.clear) : guides.wary(SCOPE_FACTORS.clear);
    memory?.keep(this.costs, this.leg, guide.estimates);
    const outcome = yield* this.follow(guide, effortFor(plainCostS));
    return this.cutsThroughPrivateGround(plainCostS) ? undefined : outcome;
  }

  *thorough(guides: Guides): Work<SearchOutcome> {
    const { estimates } = yield* guides.hopeful(Infinity);
    for (const effort of LAST_EFFORTS) {
      const outcome = yield* this.search(estimates, effort);
      if (this.best) return { path: this.best };
      if (outcome) return outcome;
    }
    return { cutOff: "end", arcs: new Set(this.leg.ends.map(({ arc }) => arc)) };
  }

  /** A way with fewer gates may lie much further from the obstacles than wary estimates look. */
  private cutsThroughPrivateGround(plainCostS: number): boolean {
    const { best, costs } = this;
    if (!best || best.costS < plainCostS + 2 * GATE_PENALTY_S) return false;
    return best.arcs.reduce((count, arc) => count + costs.graph.kind(arc).gateCount, 0) >= 2;
  }

  private *search(estimates: CostEstimates, effort: Effort): Work<SearchOutcome | undefined> {
    const outcome = yield* new PathSearch(this.costs, this.leg, estimates, effort).run();
    if (outcome?.path && outcome.path.costS < (this.best?.costS ?? Infinity)) this.best = outcome.path;
    return outcome;
  }
}

function* unlessEnclosed<Result>(
  search: Work<Result>,
  checks: readonly EnclosureCheck[],
  stepCount: number,
): Work<Result | SearchOutcome> {
  for (;;) {
    const step = search.next();
    if (step.done) return step.value;
    for (const check of checks) {
      if (check.provesEnclosed(stepCount)) return { cutOff: check.side, arcs: check.inside };
    }
    yield;
  }
}

/** A reroute by the estimates of the route before it, where they still hold. */
export function* resumeLeg(costs: TripCosts, leg: Leg, memory: TripMemory): Work<ArcPath | undefined> {
  const guide = memory.recall(costs, leg, LONG_TRIP_S);
  if (!guide) return undefined;
  return (yield* new Attempts(costs, leg).follow(guide, effortFor(guide.costS, MAX_LABELS.resumed)))?.path;
}

/** The fastest path of a leg, or the end of it that is walled in. */
export function* searchLeg(costs: TripCosts, leg: Leg, memory?: TripMemory): Work<SearchOutcome> {
  const guides = yield* Guides.of(costs, leg);
  const checks = [
    new EnclosureCheck(costs.graph, leg, "start", guides.arrivalS),
    new EnclosureCheck(costs.graph, leg, "end", guides.arrivalS),
  ];
  const attempts = new Attempts(costs, leg);
  return (
    (yield* unlessEnclosed(attempts.quick(guides, memory), checks, ENCLOSURE_STEPS.quick)) ??
    (yield* unlessEnclosed(attempts.thorough(guides), checks, ENCLOSURE_STEPS.thorough))
  );
}
