import FlatQueue from "flatqueue";
import {
  absoluteNode,
  NODE_BITS,
  NODE_MASK,
  NODES_PER_PAGE,
  RISE_DOWN,
  RISE_FLAG_BITS,
  RISE_UP,
  type RoadPage,
} from "../map-package/road-page";
import { BIN_S, BINS_PER_WEEK, secondOfWeek, WEEK_S } from "../map-package/week-time";
import { PageTable } from "./page-table";
import { GATE_PENALTY_S } from "./penalties";
import type { RoadGraph } from "./road-graph";
import type { TripCosts } from "./trip-costs";

export interface Seed {
  node: number;
  costS: number;
  timeS: number;
}

/** Whether the estimates are of the way from a node to the trip's end, or from the trip's start to a node. */
export type Anchor = "end" | "start";

/** Enough samples to average the rush over a shortcut that takes hours. */
const MAX_RUSH_SAMPLES = 6;

/**
 * The cost between any node and one end of a trip, from the contraction hierarchy. One small search
 * climbs from that end; a node's estimate is then the best over its own climb, worked out when first
 * asked for. The rush on each shortcut is taken at the hour that the car would pass. Turns, bans and
 * overlays are left out, so this guides the real search and never replaces it.
 */
export class CostEstimates {
  /** The nodes that the climb from the anchor reached. */
  readonly climbed: number[] = [];
  /** Each node's place in the lists below: negative until its estimate is final. */
  private readonly entries: PageTable;
  private readonly costsS: number[] = [Infinity];
  private readonly timesS: number[] = [Infinity];
  private readonly graph: RoadGraph;
  private readonly clockDirection: number;
  private readonly riseFlag: number;

  constructor(
    private readonly costs: TripCosts,
    anchor: Anchor,
    private readonly anchorEpochS: number,
    seeds: readonly Seed[],
  ) {
    this.graph = costs.graph;
    this.entries = new PageTable(this.graph.pageCount);
    this.clockDirection = anchor === "end" ? -1 : 1;
    this.riseFlag = anchor === "end" ? RISE_UP : RISE_DOWN;
    this.climb(seeds, anchor === "end" ? RISE_DOWN : RISE_UP);
  }

  /** Infinite when no road joins the two. */
  costS(node: number): number {
    return this.costsS[this.finalEntry(node)];
  }

  timeS(node: number): number {
    return this.timesS[this.finalEntry(node)];
  }

  private cellOf(node: number): number {
    return this.entries.startOf(node >> NODE_BITS, NODES_PER_PAGE) + (node & NODE_MASK);
  }

  private climb(seeds: readonly Seed[], flag: number): void {
    const { costsS, timesS, entries } = this;
    const queue = new FlatQueue<number>();
    const offer = (node: number, costS: number, timeS: number): void => {
      const cell = this.cellOf(node);
      let entry = -entries.values[cell];
      if (entry === 0) {
        entry = costsS.length;
        entries.values[cell] = -entry;
      } else if (costsS[entry] <= costS) return;
      costsS[entry] = costS;
      timesS[entry] = timeS;
      queue.push(node, costS);
    };
    for (const seed of seeds) offer(seed.node, seed.costS, seed.timeS);

    while (queue.length > 0) {
      const costS = queue.peekValue() as number;
      const node = queue.pop() as number;
      const entry = -entries.values[this.cellOf(node)];
      if (costS > costsS[entry]) continue;
      this.climbed.push(node);
      const page = this.graph.page(node >> NODE_BITS);
      const { rises, firstRises } = page;
      const timeS = timesS[entry];
      for (let i = firstRises[node & NODE_MASK], end = firstRises[(node & NODE_MASK) + 1]; i < end; i++) {
        if (!(rises[i] & flag)) continue;
        const riseS = this.riseTimeS(page, i, timeS);
        offer(
          absoluteNode(page, rises[i] >> RISE_FLAG_BITS),
          costS + riseS + this.risePenaltyS(page, i),
          timeS + riseS,
        );
      }
    }
  }

  private finalEntry(node: number): number {
    const { entries, costsS, timesS, riseFlag } = this;
    const cell = entries.startOf(node >> NODE_BITS, NODES_PER_PAGE) + (node & NODE_MASK);
    const known = entries.values[cell];
    if (known > 0) return known;

    let bestCostS = costsS[-known | 0];
    let bestTimeS = timesS[-known | 0];
    const page = this.graph.page(node >> NODE_BITS);
    const { rises, firstRises, riseTimes, riseUnitS } = page;
    for (let i = firstRises[node & NODE_MASK], end = firstRises[(node & NODE_MASK) + 1]; i < end; i++) {
      if (!(rises[i] & riseFlag)) continue;
      const higher = this.finalEntry(absoluteNode(page, rises[i] >> RISE_FLAG_BITS));
      if (costsS[higher] + riseTimes[i] * riseUnitS >= bestCostS) continue;
      const riseS = this.riseTimeS(page, i, timesS[higher]);
      const costS = costsS[higher] + riseS + this.risePenaltyS(page, i);
      if (costS >= bestCostS) continue;
      bestCostS = costS;
      bestTimeS = timesS[higher] + riseS;
    }
    timesS.push(bestTimeS);
    return (entries.values[cell] = costsS.push(bestCostS) - 1);
  }

  /** For a rise whose end nearer the anchor is `fromAnchorS` away from it. */
  private riseTimeS(page: RoadPage, i: number, fromAnchorS: number): number {
    const freeFlowS = page.riseTimes[i] * page.riseUnitS;
    const rushS = page.riseRushes[i] * page.riseUnitS;
    if (rushS === 0) return freeFlowS;
    const { congestion } = this.graph.store;
    const { clockDirection } = this;
    const weekS =
      secondOfWeek(this.anchorEpochS + clockDirection * fromAnchorS, page.utcOffsetMin) + 4 * WEEK_S;
    const spanS = clockDirection * (freeFlowS + rushS / 2);
    if (freeFlowS < BIN_S)
      return freeFlowS + rushS * congestion[(((weekS + spanS / 2) / BIN_S) | 0) % BINS_PER_WEEK];
    const samples = Math.min(MAX_RUSH_SAMPLES, Math.ceil(freeFlowS / BIN_S));
    let sum = 0;
    for (let sample = 0.5; sample < samples; sample++) {
      sum += congestion[(((weekS + (spanS * sample) / samples) / BIN_S) | 0) % BINS_PER_WEEK];
    }
    return freeFlowS + (rushS * sum) / samples;
  }

  private risePenaltyS(page: RoadPage, i: number): number {
    const { avoidTolls, avoidUnpaved } = this.costs;
    const avoided = (avoidTolls ? page.riseTolls[i] : 0) + (avoidUnpaved ? page.riseUnpaveds[i] : 0);
    return avoided * page.riseUnitS + page.riseGates[i] * GATE_PENALTY_S;
  }
}
