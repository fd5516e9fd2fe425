import { SLOT_BITS, twinAt } from "../map-package/road-page";
import type { Work } from "../map-package/work";
import type { CostEstimates } from "./estimates/cost-estimates";
import { Junction, NO_ENTRY, type PendingBan } from "./junction";
import { Labels, NO_LABEL } from "./labels";
import type { ArcPath, ArcSpot, Leg } from "./leg";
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

/** With no path, the arcs that are cut off together with the leg's start or its end. */
export type SearchOutcome =
  { path: ArcPath } | { path?: undefined; cutOff: "start" | "end"; arcs: ReadonlySet<number> };

/** Time-dependent A* over arcs. Every rule of the road applies here; the estimates only order the queue. */
export class PathSearch {
  private readonly graph: RoadGraph;
  private readonly labels = new Labels();
  private readonly junction: Junction;
  private readonly waiting: WaitingStreets;
  /** The best label by arc. A car partway through a ban via ways is in a state of its own. */
  private readonly bestByState = new Map<number | string, number>();
  private readonly endsByLabel = new Map<number, ArcSpot>();
  private readonly endJunctions: number[];

  constructor(
    private readonly costs: TripCosts,
    private readonly leg: Leg,
    private readonly estimates: CostEstimates,
    private readonly effort: Effort,
  ) {
    this.graph = costs.graph;
    this.junction = new Junction(this.graph);
    this.waiting = new WaitingStreets(this.labels.queue);
    this.endJunctions = leg.ends.map(({ arc }) => arc >> SLOT_BITS);
  }

  /** Gives nothing when the effort runs out. */
  *run(): Work<SearchOutcome | undefined> {
    const { labels } = this;
    yield;
    this.addStarts();
    while (labels.queue.length > 0) {
      if (labels.arcs.length > this.effort.maxLabels) return undefined;
      yield;
      const last = this.searchSlice();
      if (last !== NO_LABEL) return { path: this.pathTo(last) };
    }
    return { cutOff: "start", arcs: new Set(labels.arcs.slice(1)) };
  }

  private searchSlice(): number {
    const { queue, timesS, arcs } = this.labels;
    for (let step = 0; step < LABELS_PER_SLICE && queue.length > 0; step++) {
      const next = queue.pop() as number;
      const hasWaited = next < 0;
      const label = hasWaited ? -next : next;
      if (arcs[label] < 0) return label;
      if (timesS[label] >= 0) this.follow(label, hasWaited);
      this.waiting.queueIfDue();
    }
    return NO_LABEL;
  }

  private addStarts(): void {
    const { graph, costs, leg } = this;
    for (const { arc, share, penaltyS } of leg.starts) {
      const kind = graph.kind(arc);
      const lengthM = graph.lengthM(arc);
      const timeS = costs.timeS(kind, lengthM, 1 - share, true, leg.departS);
      const costS = penaltyS + timeS + costs.partPenaltyS(kind, lengthM, 1 - share, true);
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
    const totalS = costS + lastS + costs.partPenaltyS(kind, lengthM, share, false);
    this.endsByLabel.set(this.labels.add(-1, parent, totalS, timeS + lastS, totalS), end);
  }

  private follow(label: number, hasWaited: boolean): void {
    const { graph, labels, junction, waiting } = this;
    const { pendingBans } = labels;
    const arrivedS = labels.timesS[label];
    junction.arriveBy(
      labels.arcs[label],
      this.leg.departS + arrivedS,
      pendingBans.size > 0 ? pendingBans.get(label) : undefined,
    );
    const { page, firstArc, firstIndex, degree, delaysS, kinds, backSlot } = junction;
    const leftS = this.estimates.costS(firstArc >> SLOT_BITS);
    if (this.endJunctions.includes(firstArc >> SLOT_BITS)) this.addEndsAfter(label);
    const leastReachS = hasWaited ? 0 : waiting.leastReachS(arrivedS, leftS);

    let minorSlots = 0;
    let minorReachS = 0;
    let isBlocked = false;
    let goesOn = false;
    for (let slot = 0; slot < degree; slot++) {
      const kind = kinds[slot];
      if (kind.jams || (delaysS[slot] === NO_ENTRY && kind.isOpen && slot !== backSlot)) isBlocked = true;
      if (delaysS[slot] === NO_ENTRY) continue;
      const head = twinAt(page, firstIndex + slot) >> SLOT_BITS;
      const reachS = leastReachS > 0 ? graph.reachS(head) : Infinity;
      if (reachS < leastReachS) {
        minorSlots |= 1 << slot;
        if (reachS > minorReachS) minorReachS = reachS;
        continue;
      }
      if (this.enter(label, slot, head, leftS, true)) goesOn = true;
    }

    // The estimates led here, so if no major road bears them out, a minor one does or the way is barred.
    for (let slot = 0; !goesOn && slot < degree; slot++) {
      if (!(minorSlots & (1 << slot))) continue;
      const head = twinAt(page, firstIndex + slot) >> SLOT_BITS;
      goesOn = this.enter(label, slot, head, leftS, false);
    }
    if (minorSlots > 0) {
      const priority = labels.costsS[label] + this.effort.estimateWeight * leftS;
      waiting.hold(label, priority, leftS, minorReachS, leastReachS);
    }
    if (isBlocked && !goesOn) waiting.meetObstacle(leftS);
  }

  private turnCostS(slot: number): number {
    const { delaysS, backSlot } = this.junction;
    return delaysS[slot] + (slot === backSlot ? UTURN_PENALTY_S : 0);
  }

  private addEndsAfter(label: number): void {
    const { firstArc, degree, delaysS } = this.junction;
    const { costsS, timesS } = this.labels;
    for (const end of this.leg.ends) {
      const slot = end.arc - firstArc;
      if (slot < 0 || slot >= degree || delaysS[slot] === NO_ENTRY) continue;
      this.addEnd(end, end.share, label, costsS[label] + this.turnCostS(slot), timesS[label] + delaysS[slot]);
    }
  }

  /** Tells whether the arc in a slot keeps to the estimated route. It gets a label if so, or if it is major. */
  private enter(label: number, slot: number, head: number, leftHereS: number, isMajor: boolean): boolean {
    const { labels, junction, costs, bestByState } = this;
    const { costsS, timesS } = labels;
    const { page } = junction;
    const index = junction.firstIndex + slot;
    const kind = junction.kinds[slot];
    const lengthM = page.lengthsDm[index] / 10;
    const enteredS = timesS[label] + junction.delaysS[slot];
    const driveS = costs.timeS(kind, lengthM, 1, true, this.leg.departS + enteredS);
    const arcCostS = driveS + costs.penaltyS(kind, lengthM);
    const costS = costsS[label] + this.turnCostS(slot) + arcCostS;
    const leftS = this.estimates.costS(head);
    const isOnRoute = leftS < leftHereS && arcCostS + leftS <= leftHereS + OFF_ROUTE_S;
    if (!(isOnRoute || isMajor) || leftS === Infinity) return false;

    const pending = junction.pendingAfter(slot);
    const state = pending ? banState(pending) : junction.firstArc + slot;
    const rival = bestByState.get(state) ?? NO_LABEL;
    if (costsS[rival] <= costS + MIN_GAIN_S) return isOnRoute;
    timesS[rival] = -1;
    const priority = costS + this.effort.estimateWeight * leftS;
    const next = labels.add(junction.firstArc + slot, label, costS, enteredS + driveS, priority);
    bestByState.set(state, next);
    if (pending) labels.pendingBans.set(next, pending);
    return isOnRoute;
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
