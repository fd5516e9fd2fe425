import type { Work } from "../map-package/work";
import { EnclosureCheck } from "./enclosure";
import type { CostEstimates } from "./estimates/cost-estimates";
import { type Guide, Guides } from "./estimates/guide";
import type { TripMemory } from "./estimates/trip-memory";
import type { ArcPath, Leg } from "./leg";
import { type Effort, PathSearch, type SearchOutcome } from "./path-search";
import type { TripCosts } from "./trip-costs";

/**
 * The weight allows for turns, which the estimates leave out. On a long trip they also spread the rush of
 * a city over a link of several hours, and a few minutes matter less.
 */
const WEIGHT = { least: 1.02, perHour: 0.005, most: 1.2 };
const USUAL_MAX_LABELS = 100_000;
const RESUME_MAX_LABELS = 30_000;
/** On a short trip a minute's error counts, and searching all round an obstacle seldom takes long. */
const SHORT_TRIP = { costS: 3 * 3600, maxLabels: 2500 };
/** Where the estimates prove far out, the search starts again, greedier, rather than cover a whole state. */
const LAST_EFFORTS: readonly Effort[] = [
  { estimateWeight: WEIGHT.least, maxLabels: USUAL_MAX_LABELS },
  { estimateWeight: 1.2, maxLabels: 100_000 },
  { estimateWeight: 4, maxLabels: 600_000 },
];
/** How many times dearer than with no turns or obstacles a trip is first expected to be, at most. */
const SCOPE_FACTORS = { clear: 1.3, obstructed: 3 };
/** The longer a search takes, the likelier that an end is walled in, and the more the checks get to do. */
const ENCLOSURE_STEPS = { slicesForEach: 128, most: 16 };

const effortFor = (costS: number, maxLabels = USUAL_MAX_LABELS): Effort => ({
  estimateWeight: Math.min(WEIGHT.most, WEIGHT.least + (WEIGHT.perHour * costS) / 3600),
  maxLabels,
});

/** Keeps the best path of several searches for one leg. */
class Attempts {
  best: ArcPath | undefined;

  constructor(
    private readonly costs: TripCosts,
    private readonly leg: Leg,
  ) {}

  *search(estimates: CostEstimates, effort: Effort): Work<SearchOutcome | undefined> {
    const outcome = yield* new PathSearch(this.costs, this.leg, estimates, effort).run();
    if (outcome?.path && outcome.path.costS < (this.best?.costS ?? Infinity)) this.best = outcome.path;
    return outcome;
  }

  /** Tells whether the guide's path leaves no reason to look further. */
  *follow({ estimates, soundToS }: Guide, effort: Effort): Work<boolean> {
    const path = (yield* this.search(estimates, effort))?.path;
    return path !== undefined && path.costS <= soundToS;
  }
}

function* searchQuickly(
  guides: Guides,
  attempts: Attempts,
  costs: TripCosts,
  leg: Leg,
  memory?: TripMemory,
): Work<boolean> {
  const { plainCostS } = guides;
  if (costs.graph.obstacles.isEmpty)
    return yield* attempts.follow(yield* guides.hopeful(SCOPE_FACTORS.clear), effortFor(plainCostS));
  if (plainCostS < SHORT_TRIP.costS) {
    const hopeful = yield* guides.hopeful(SCOPE_FACTORS.obstructed);
    if (yield* attempts.follow(hopeful, effortFor(plainCostS, SHORT_TRIP.maxLabels))) return true;
  }
  const wary = yield* guides.wary(SCOPE_FACTORS.clear);
  memory?.keep(costs, leg, wary.estimates);
  return yield* attempts.follow(wary, effortFor(plainCostS));
}

function* searchWith(guides: Guides, costs: TripCosts, leg: Leg, memory?: TripMemory): Work<SearchOutcome> {
  const attempts = new Attempts(costs, leg);
  if (!(yield* searchQuickly(guides, attempts, costs, leg, memory))) {
    const { estimates } = yield* guides.hopeful(Infinity);
    for (const effort of LAST_EFFORTS) {
      const outcome = yield* attempts.search(estimates, effort);
      if (attempts.best) break;
      if (outcome) return outcome;
    }
  }
  return attempts.best
    ? { path: attempts.best }
    : { cutOff: "end", arcs: new Set(leg.ends.map(({ arc }) => arc)) };
}

/** A reroute by the estimates of the route before it, where they still hold. */
export function* resumeLeg(costs: TripCosts, leg: Leg, memory: TripMemory): Work<ArcPath | undefined> {
  const guide = memory.recall(costs, leg, SHORT_TRIP.costS);
  const attempts = new Attempts(costs, leg);
  return guide && (yield* attempts.follow(guide, effortFor(guide.costS, RESUME_MAX_LABELS)))
    ? attempts.best
    : undefined;
}

/** The fastest path of a leg, or the end of it that is walled in. */
export function* searchLeg(costs: TripCosts, leg: Leg, memory?: TripMemory): Work<SearchOutcome> {
  const guides = yield* Guides.of(costs, leg);
  const checks = [
    new EnclosureCheck(costs.graph, leg, "start", guides.arrivalS),
    new EnclosureCheck(costs.graph, leg, "end", guides.arrivalS),
  ];
  const search = searchWith(guides, costs, leg, memory);
  for (let slices = 1; ; slices++) {
    const step = search.next();
    if (step.done) return step.value;
    const stepCount = Math.min(ENCLOSURE_STEPS.most, Math.ceil(slices / ENCLOSURE_STEPS.slicesForEach));
    for (const check of checks) {
      if (check.provesEnclosed(stepCount)) return { cutOff: check.side, arcs: check.inside };
    }
    yield;
  }
}
