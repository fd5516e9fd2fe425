import FlatQueue from "flatqueue";
import {
  ALL_METRICS,
  BASE,
  costUnder,
  HEAD,
  metricsNoDearer,
  NEXT_OUT,
  NO_LINK,
  RUSH,
  type ShortcutGraph,
  TAIL,
  TOLL,
  UNPAVED,
} from "./shortcut-graph";

/** A node's fields in `reached`. The four parts of its cost sit where they do in a link. */
const SEARCH_NUMBER = 0;
const COST = 1;
const IS_TARGET_IN = 2;
const IS_SETTLED = 3;
const NODE_SIZE = 8;

/** Finds which paths through a node have no rival around it, and so need a shortcut. */
export class WitnessSearch {
  private readonly reached: Int32Array;
  private readonly queue = new FlatQueue<number>();
  private searchNumber = 0;
  /** The links out of the node, each with the metrics under which no way around it is known yet. */
  private readonly exits: number[] = [];
  private readonly unmatched: number[] = [];
  private exitCount = 0;

  constructor(private readonly graph: ShortcutGraph) {
    this.reached = new Int32Array(NODE_SIZE * graph.nodeCount);
  }

  /** Appends each link that, after `entry`, is the only cheapest way under one of `metrics`. */
  findShortcuts(entry: number, metrics: number, settleLimit: number, needed: number[]): void {
    const { links, firstOut } = this.graph;
    const { exits, unmatched } = this;
    this.exitCount = 0;
    for (let exit = firstOut[links[entry + HEAD]]; exit !== NO_LINK; exit = links[exit + NEXT_OUT]) {
      if (links[exit + HEAD] === links[entry + TAIL]) continue;
      exits[this.exitCount] = exit;
      unmatched[this.exitCount++] = metrics & ALL_METRICS;
    }
    for (let metric = 0; metrics >> metric > 0; metric++) {
      this.search(entry, metric, settleLimit);
      for (let i = 0; i < this.exitCount; i++) {
        if (!(unmatched[i] & (1 << metric))) continue;
        needed.push(entry, exits[i]);
        unmatched[i] = 0;
      }
    }
  }

  /** The cost of the dearest path that still lacks a rival under this metric, or -1. */
  private horizon(entry: number, metric: number): number {
    const { links } = this.graph;
    let most = -1;
    for (let i = 0; i < this.exitCount; i++) {
      if (this.unmatched[i] & (1 << metric))
        most = Math.max(most, this.linkCost(links, this.exits[i], metric));
    }
    return most < 0 ? most : most + this.linkCost(links, entry, metric);
  }

  private linkCost(links: Int32Array, link: number, metric: number): number {
    return costUnder(
      metric,
      links[link + BASE],
      links[link + RUSH],
      links[link + TOLL],
      links[link + UNPAVED],
    );
  }

  private search(entry: number, metric: number, settleLimit: number): void {
    let horizon = this.horizon(entry, metric);
    if (horizon < 0) return;
    const { reached, queue } = this;
    const { links, firstOut } = this.graph;
    const searchNumber = ++this.searchNumber;
    const skipped = links[entry + HEAD];
    const start = links[entry + TAIL];
    for (let i = 0; i < this.exitCount; i++)
      reached[NODE_SIZE * links[this.exits[i] + HEAD] + IS_TARGET_IN] = searchNumber;
    for (let field = COST; field < NODE_SIZE; field++) reached[NODE_SIZE * start + field] = 0;
    reached[NODE_SIZE * start + SEARCH_NUMBER] = searchNumber;
    queue.clear();
    queue.push(start, 0);

    for (let settled = 0; settled < settleLimit && queue.length > 0;) {
      const node = queue.pop() as number;
      const from = NODE_SIZE * node;
      if (reached[from + IS_SETTLED]) continue;
      if (reached[from + COST] >= horizon) return;
      reached[from + IS_SETTLED] = 1;
      settled++;
      for (let link = firstOut[node]; link !== NO_LINK; link = links[link + NEXT_OUT]) {
        const head = links[link + HEAD];
        const cost = reached[from + COST] + this.linkCost(links, link, metric);
        if (head === skipped || cost > horizon) continue;
        const to = NODE_SIZE * head;
        if (reached[to + SEARCH_NUMBER] === searchNumber && reached[to + COST] <= cost) continue;
        reached[to + SEARCH_NUMBER] = searchNumber;
        reached[to + COST] = cost;
        reached[to + IS_SETTLED] = 0;
        for (let field = BASE; field <= UNPAVED; field++)
          reached[to + field] = reached[from + field] + links[link + field];
        queue.push(head, cost);
        if (reached[to + IS_TARGET_IN] !== searchNumber) continue;
        this.matchExitsTo(head, entry);
        horizon = this.horizon(entry, metric);
      }
    }
  }

  /** One way around often serves every metric, which saves their searches. */
  private matchExitsTo(node: number, entry: number): void {
    const { reached } = this;
    const { links } = this.graph;
    const at = NODE_SIZE * node;
    for (let i = 0; i < this.exitCount; i++) {
      const exit = this.exits[i];
      if (links[exit + HEAD] !== node) continue;
      this.unmatched[i] &= ~metricsNoDearer(
        reached[at + BASE] - links[entry + BASE] - links[exit + BASE],
        reached[at + RUSH] - links[entry + RUSH] - links[exit + RUSH],
        reached[at + TOLL] - links[entry + TOLL] - links[exit + TOLL],
        reached[at + UNPAVED] - links[entry + UNPAVED] - links[exit + UNPAVED],
      );
    }
  }
}
