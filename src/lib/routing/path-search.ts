import { SLOT_BITS, twinAt } from "../map-package/road-page";
import type { Work } from "../map-package/work";
import type { CostEstimates } from "./cost-estimates";
import { EnclosureCheck } from "./enclosure";
import type { Guide } from "./guide";
import { Junction, NO_ENTRY, type PendingBan } from "./junction";
import { Labels, NO_LABEL } from "./labels";
import type { ArcPath, ArcSpot, Leg } from "./leg";
import { PageTable } from "./page-table";
import { UTURN_PENALTY_S } from "./penalties";
import type { RoadGraph } from "./road-graph";
import type { TripCosts } from "./trip-costs";
import { WaitingStreets } from "./waiting-streets";

export interface Effort {
  /** The estimates count this many times over. Above 1, the search is narrower and a little less exact. */
  estimateWeight: number;
  maxLabels: number;
}

/** A step that loses more than this has left the estimated route. */
const OFF_ROUTE_S = 2;
/** A better way to an arc is followed up only if it gains this much. */
const MIN_GAIN_S = 0.5;

const LABELS_PER_SLICE = 64;
const ENCLOSURE_STEPS_PER_SLICE = 2;

/** With no path, the arcs that are cut off together with the leg's start or its end. */
export type SearchOutcome =
  { path: ArcPath } | { path?: undefined; cutOff: "start" | "end"; arcs: ReadonlySet<number> };

/** Time-dependent A* over arcs. Every rule of the road applies here; the guide only orders the queue. */
export class PathSearch {
  private readonly graph: RoadGraph;
  private readonly estimates: CostEstimates;
  private readonly labels = new Labels();
  private readonly junction: Junction;
  private readonly waiting: WaitingStreets;
  private readonly bestByArc: PageTable;
  /** A car partway through a ban via ways is in a state of its own. */
  private readonly bestByBanState = new Map<string, number>();
  private readonly endsByLabel = new Map<number, ArcSpot>();
  private readonly endJunctions: number[];

  constructor(
    private readonly costs: TripCosts,
    private readonly leg: Leg,
    private readonly guide: Guide,
    private readonly effort: Effort,
  ) {
    this.graph = costs.graph;
    this.estimates = guide.estimates;
    this.junction = new Junction(this.graph);
    this.waiting = new WaitingStreets(this.graph, this.labels);
    this.bestByArc = new PageTable(this.graph.pageCount);
    this.endJunctions = leg.ends.map(({ arc }) => arc >> SLOT_BITS);
  }

  /** Gives nothing when the effort runs out. */
  *run(): Work<SearchOutcome | undefined> {
    const { labels } = this;
    const enclosure = new EnclosureCheck(this.graph, this.leg, this.guide.arrivalS);
    this.addStarts();
    while (labels.queue.length > 0) {
      if (labels.arcs.length > this.effort.maxLabels) return undefined;
      yield;
      const last = this.searchSlice();
      if (last !== NO_LABEL) return { path: this.pathTo(last) };
      if (enclosure.provesEnclosed(ENCLOSURE_STEPS_PER_SLICE))
        return { cutOff: "end", arcs: enclosure.inside };
    }
    return { cutOff: "start", arcs: new Set(labels.arcs.slice(1)) };
  }

  private searchSlice(): number {
    const { queue, timesS, arcs } = this.labels;
    for (let step = 0; step < LABELS_PER_SLICE && queue.length > 0; step++) {
      const label = queue.pop() as number;
      if (arcs[label] < 0) return label;
      if (timesS[label] >= 0) this.follow(label);
    }
    return NO_LABEL;
  }

  private addStarts(): void {
    const { graph, costs, leg } = this;
    for (const { arc, share, penaltyS } of leg.starts) {
      const kind = graph.kind(arc);
      const lengthM = graph.lengthM(arc);
      const timeS = costs.timeS(kind, lengthM, 1 - share, true, leg.departS);
      const costS = penaltyS + timeS + (1 - share) * costs.penaltyS(kind, lengthM);
      this.labels.add(
        arc,
        NO_LABEL,
        costS,
        timeS,
        costS + this.effort.estimateWeight * this.estimates.costS(graph.head(arc)),
      );
      for (const end of leg.ends) {
        if (end.arc === arc && end.share >= share) this.addEnd(end, end.share - share, NO_LABEL, penaltyS, 0);
      }
    }
  }

  /** A label with the arc -1 stands for arriving. */
  private addEnd(end: ArcSpot, share: number, parent: number, costS: number, timeS: number): void {
    const { graph, costs } = this;
    const kind = graph.kind(end.arc);
    const lengthM = graph.lengthM(end.arc);
    const lastS = costs.timeS(kind, lengthM, share, false, this.leg.departS + timeS);
    const totalS = costS + lastS + share * costs.penaltyS(kind, lengthM);
    this.endsByLabel.set(this.labels.add(-1, parent, totalS, timeS + lastS, totalS), end);
  }

  private follow(label: number): void {
    const { labels, junction, costs, estimates, bestByArc, waiting } = this;
    const { costsS, timesS, pendingBans } = labels;
    const { departS } = this.leg;
    const arrivedS = timesS[label];
    const spentS = costsS[label];
    junction.arriveBy(
      labels.arcs[label],
      departS + arrivedS,
      pendingBans.size > 0 ? pendingBans.get(label) : undefined,
    );
    const { page, firstArc, firstIndex, degree, delaysS, kinds, backSlot } = junction;
    const node = firstArc >> SLOT_BITS;
    const firstCell = bestByArc.startOf(page.id, page.links.length) + firstIndex;
    const isEndJunction = this.endJunctions.includes(node);
    const leftHereS = estimates.costS(node);

    for (let slot = 0; slot < degree; slot++) {
      const turnS = delaysS[slot];
      if (kinds[slot].closedDuring || kinds[slot].jams) waiting.meetObstacle(leftHereS);
      if (turnS === NO_ENTRY) continue;
      const arc = firstArc + slot;
      const enteredS = arrivedS + turnS;
      const enteredCostS = spentS + turnS + (slot === backSlot ? UTURN_PENALTY_S : 0);
      if (isEndJunction) {
        for (const end of this.leg.ends)
          if (end.arc === arc) this.addEnd(end, end.share, label, enteredCostS, enteredS);
      }
      const pending = junction.pendingAfter(slot);
      const rival = pending
        ? (this.bestByBanState.get(banState(pending)) ?? NO_LABEL)
        : bestByArc.values[firstCell + slot];
      if (costsS[rival] <= enteredCostS) continue;

      const kind = kinds[slot];
      const lengthM = page.lengthsDm[firstIndex + slot] / 10;
      const driveS = costs.timeS(kind, lengthM, 1, true, departS + enteredS);
      const arcCostS = driveS + costs.penaltyS(kind, lengthM);
      const costS = enteredCostS + arcCostS;
      if (costsS[rival] <= costS + MIN_GAIN_S) continue;
      const head = twinAt(page, firstIndex + slot) >> SLOT_BITS;
      const leftS = estimates.costS(head);
      if (leftS === Infinity) continue;

      let priority = costS + this.effort.estimateWeight * leftS;
      if (arcCostS + leftS > leftHereS + OFF_ROUTE_S)
        priority += waiting.waitS(head, arrivedS, leftS, priority);
      timesS[rival] = -1;
      const next = labels.add(arc, label, costS, enteredS + driveS, priority);
      if (pending) {
        pendingBans.set(next, pending);
        this.bestByBanState.set(banState(pending), next);
      } else bestByArc.values[firstCell + slot] = next;
    }
  }

  private pathTo(last: number): ArcPath {
    const { labels } = this;
    const end = this.endsByLabel.get(last) as ArcSpot;
    const arcs = labels.trail(last).map((label) => (label === last ? end.arc : labels.arcs[label]));
    const start = this.leg.starts.find(({ arc }) => arc === arcs[0]) as ArcSpot;
    return {
      arcs,
      startShare: start.share,
      endShare: end.share,
      timeS: labels.timesS[last],
      costS: labels.costsS[last],
    };
  }
}

function banState(pending: readonly PendingBan[]): string {
  return pending.map(({ ban, nextIndex }) => `${ban.arcs} ${nextIndex}`).join();
}
