import FlatQueue from "flatqueue";
import type { Column } from "../../map-package/columns";
import {
  absoluteNode,
  NODE_BITS,
  NODE_MASK,
  NODES_PER_PAGE,
  RISE_FLAG_BITS,
} from "../../map-package/road-page";
import type { Work } from "../../map-package/work";
import type { RoadGraph } from "../road-graph";
import { NodeCosts, type Seed } from "./node-costs";
import type { RiseCosts } from "./rise-costs";

/** Which links of the hierarchy count. */
export interface Scope {
  /** Costs above this may be overestimated, which spares a short trip the climb to the top. */
  limitS: number;
  /** By page, a stand-in for its `rises` column that leaves some out. */
  risesByPage: readonly (Column | undefined)[];
}

export const WHOLE_HIERARCHY: Scope = { limitS: Infinity, risesByPage: [] };

const NODES_PER_SLICE = 128;

/** The costs of the nodes above the seeds in the hierarchy. */
function* climb(riseCosts: RiseCosts, seeds: readonly Seed[], scope: Scope): Work<NodeCosts> {
  const reached = new NodeCosts(riseCosts.trip.graph.pageCount);
  const queue = new FlatQueue<number>();
  for (const { node, costS, timeS } of seeds) {
    const entry = reached.entryOf(node);
    if (costS < reached.costsS[entry]) queue.push(reached.set(node, entry, costS, timeS), costS);
  }
  while (queue.length > 0) {
    climbSlice(riseCosts, reached, queue, scope);
    yield;
  }
  return reached;
}

function climbSlice(
  riseCosts: RiseCosts,
  reached: NodeCosts,
  queue: FlatQueue<number>,
  { limitS, risesByPage }: Scope,
): void {
  const { graph } = riseCosts.trip;
  const { awayFlag } = riseCosts;
  const { nodes, costsS, timesS } = reached;
  for (let step = 0; step < NODES_PER_SLICE && queue.length > 0; step++) {
    const spentS = queue.peekValue() as number;
    const entry = queue.pop() as number;
    if (spentS > costsS[entry]) continue;
    const place = nodes[entry] & NODE_MASK;
    const page = graph.page(nodes[entry] >> NODE_BITS);
    const { firstRises, riseTimes, riseUnitS } = page;
    const rises = risesByPage[page.id] ?? page.rises;
    const drivenS = timesS[entry];
    for (let i = firstRises[place], end = firstRises[place + 1]; i < end; i++) {
      const rise = rises[i];
      if (!(rise & awayFlag)) continue;
      const leastS = spentS + riseTimes[i] * riseUnitS;
      if (leastS > limitS) continue;
      const higher = absoluteNode(page, rise >> RISE_FLAG_BITS);
      const rival = reached.entryOf(higher);
      if (leastS >= costsS[rival]) continue;
      const costS = spentS + riseCosts.costS(page, i, drivenS);
      if (costS < costsS[rival])
        queue.push(reached.set(higher, rival, costS, drivenS + riseCosts.lastTimeS), costS);
    }
  }
}

/**
 * The cost between any node and one end of a trip, from the contraction hierarchy. One small search
 * climbs from that end; a node's estimate is then the best over its own climb, worked out when first
 * asked for. Turns and bans are left out, so this guides the real search and never replaces it.
 */
export class CostEstimates {
  private readonly graph: RoadGraph;

  constructor(
    readonly riseCosts: RiseCosts,
    private readonly known: NodeCosts,
    readonly scope: Scope,
  ) {
    this.graph = riseCosts.trip.graph;
  }

  static *from(riseCosts: RiseCosts, seeds: readonly Seed[], scope = WHOLE_HIERARCHY): Work<CostEstimates> {
    return new CostEstimates(riseCosts, yield* climb(riseCosts, seeds, scope), scope);
  }

  /** The nodes that the climb from the anchor reached. */
  get climbed(): number[] {
    return this.known.nodes.slice(1);
  }

  /** Infinite when no road joins the two. */
  costS(node: number): number {
    return this.known.costsS[this.finalEntry(node)];
  }

  timeS(node: number): number {
    return this.known.timesS[this.finalEntry(node)];
  }

  private finalEntry(node: number): number {
    const { entries, costsS, timesS } = this.known;
    const place = node & NODE_MASK;
    const cell = entries.startOf(node >> NODE_BITS, NODES_PER_PAGE) + place;
    const own = entries.values[cell];
    if (own > 0) return own;

    let bestCostS = costsS[0 - own];
    let bestTimeS = timesS[0 - own];
    const { riseCosts, scope } = this;
    const { towardsFlag } = riseCosts;
    const { limitS } = scope;
    const { starts } = entries;
    const page = this.graph.page(node >> NODE_BITS);
    const { firstRises, riseTimes, riseUnitS } = page;
    const rises = scope.risesByPage[page.id] ?? page.rises;
    for (let i = firstRises[place], end = firstRises[place + 1]; i < end; i++) {
      const rise = rises[i];
      if (!(rise & towardsFlag)) continue;
      const leastS = riseTimes[i] * riseUnitS;
      if (leastS >= bestCostS || leastS > limitS) continue;
      const higher = absoluteNode(page, rise >> RISE_FLAG_BITS);
      // Most higher nodes are final already, and a call costs more than this look.
      const start = starts[higher >> NODE_BITS];
      let entry = start > 0 ? entries.values[start + (higher & NODE_MASK)] : 0;
      if (entry <= 0) entry = this.finalEntry(higher);
      if (costsS[entry] + leastS >= bestCostS) continue;
      const costS = costsS[entry] + riseCosts.costS(page, i, timesS[entry]);
      if (!(costS < bestCostS)) continue;
      bestCostS = costS;
      bestTimeS = timesS[entry] + riseCosts.lastTimeS;
    }
    timesS.push(bestTimeS);
    return (entries.values[cell] = costsS.push(bestCostS) - 1);
  }
}
