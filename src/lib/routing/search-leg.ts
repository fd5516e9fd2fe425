import type { Work } from "../map-package/work";
import { EnclosureCheck } from "./enclosure";
import { type Guide, Guides } from "./estimates/guide";
import type { Leg } from "./leg";
import { type Effort, PathSearch, type SearchOutcome } from "./path-search";
import type { TripCosts } from "./trip-costs";

/**
 * The weight allows for turns, which the estimates leave out. On a long trip they also spread the rush of
 * a city over a link of several hours, and a few minutes matter less.
 */
const WEIGHT = { least: 1.015, perHour: 0.005, most: 1.2 };
const USUAL_MAX_LABELS = 100_000;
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

type Attempt = [guide: () => Work<Guide>, effort: Effort];

function quickAttempts(guides: Guides, { graph }: TripCosts): Attempt[] {
  const estimateWeight = Math.min(WEIGHT.most, WEIGHT.least + (WEIGHT.perHour * guides.plainCostS) / 3600);
  const usual = { estimateWeight, maxLabels: USUAL_MAX_LABELS };
  if (graph.obstacles.isEmpty) return [[() => guides.hopeful(SCOPE_FACTORS.clear), usual]];
  const hopeful: Attempt = [
    () => guides.hopeful(SCOPE_FACTORS.obstructed),
    { estimateWeight, maxLabels: SHORT_TRIP.maxLabels },
  ];
  const wary: Attempt = [() => guides.wary(SCOPE_FACTORS.clear), usual];
  return guides.plainCostS < SHORT_TRIP.costS ? [hopeful, wary] : [wary];
}

function* searchWith(guides: Guides, costs: TripCosts, leg: Leg): Work<SearchOutcome> {
  for (const [makeGuide, effort] of quickAttempts(guides, costs)) {
    const { estimates, soundToS } = yield* makeGuide();
    const outcome = yield* new PathSearch(costs, leg, estimates, effort).run();
    if (outcome?.path && outcome.path.costS <= soundToS) return outcome;
  }
  const { estimates } = yield* guides.hopeful(Infinity);
  for (const effort of LAST_EFFORTS) {
    const outcome = yield* new PathSearch(costs, leg, estimates, effort).run();
    if (outcome) return outcome;
  }
  return { cutOff: "end", arcs: new Set(leg.ends.map(({ arc }) => arc)) };
}

/** The fastest path of a leg, or the end of it that is walled in. */
export function* searchLeg(costs: TripCosts, leg: Leg): Work<SearchOutcome> {
  const guides = yield* Guides.of(costs, leg);
  const checks = [
    new EnclosureCheck(costs.graph, leg, "start", leg.departS),
    new EnclosureCheck(costs.graph, leg, "end", guides.arrivalS),
  ];
  const search = searchWith(guides, costs, leg);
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
