import type { Work } from "../map-package/work";
import { EnclosureCheck } from "./enclosure";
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
const SHORT_TRIP = { costS: 3 * 3600, maxLabels: 8000 };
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

function* soundPath(costs: TripCosts, leg: Leg, guide: Guide, effort: Effort): Work<ArcPath | undefined> {
  const path = (yield* new PathSearch(costs, leg, guide.estimates, effort).run())?.path;
  return path && path.costS <= guide.soundToS ? path : undefined;
}

function* quickPath(
  guides: Guides,
  costs: TripCosts,
  leg: Leg,
  memory?: TripMemory,
): Work<ArcPath | undefined> {
  const { plainCostS } = guides;
  if (costs.graph.obstacles.isEmpty)
    return yield* soundPath(costs, leg, yield* guides.hopeful(SCOPE_FACTORS.clear), effortFor(plainCostS));
  if (plainCostS < SHORT_TRIP.costS) {
    const hopeful = yield* guides.hopeful(SCOPE_FACTORS.obstructed);
    const path = yield* soundPath(costs, leg, hopeful, effortFor(plainCostS, SHORT_TRIP.maxLabels));
    if (path) return path;
  }
  const wary = yield* guides.wary(SCOPE_FACTORS.clear);
  memory?.keep(costs, leg, wary.estimates);
  return yield* soundPath(costs, leg, wary, effortFor(plainCostS));
}

function* searchWith(guides: Guides, costs: TripCosts, leg: Leg, memory?: TripMemory): Work<SearchOutcome> {
  const path = yield* quickPath(guides, costs, leg, memory);
  if (path) return { path };
  const { estimates } = yield* guides.hopeful(Infinity);
  for (const effort of LAST_EFFORTS) {
    const outcome = yield* new PathSearch(costs, leg, estimates, effort).run();
    if (outcome) return outcome;
  }
  return { cutOff: "end", arcs: new Set(leg.ends.map(({ arc }) => arc)) };
}

/** A reroute by the estimates of the route before it, where they still hold. */
export function* resumeLeg(costs: TripCosts, leg: Leg, memory: TripMemory): Work<ArcPath | undefined> {
  const guide = memory.recall(costs, leg, SHORT_TRIP.costS);
  return guide && (yield* soundPath(costs, leg, guide, effortFor(guide.costS, RESUME_MAX_LABELS)));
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
