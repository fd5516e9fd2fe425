import FlatQueue from "flatqueue";
import {
  absoluteNode,
  NODE_BITS,
  NODE_MASK,
  RISE_DOWN,
  RISE_FLAG_BITS,
  RISE_UP,
  type RoadPage,
} from "../../map-package/road-page";
import type { Work } from "../../map-package/work";
import { isOpenAt } from "../junction";
import type { RoadGraph } from "../road-graph";
import { findBypassNodes } from "./bypass-nodes";
import type { CostEstimates } from "./cost-estimates";
import { type LinksFromBelow, listLinksUp } from "./links";
import type { Seed } from "./node-costs";
import type { Obstacle } from "./obstacles";
import type { RiseCosts } from "./rise-costs";
import { BY_ARC, WayTree } from "./way-tree";

/** Ways this much dearer than the best are costed too, as turns and bans may yet favour them. */
const MARGIN = { share: 0.01, extraS: 90 };
const MIN_GAIN_S = 0.5;
const STEPS_PER_SLICE = 16;
const OPENINGS_PER_SLICE = 128;
const ITEMS_PER_SLICE = 2048;
/** Past each count of nodes the search gets greedier, so that a country cut in hundreds of places takes seconds. */
const HASTE = [
  { nodeCount: 3000, weight: 1.1 },
  { nodeCount: 7000, weight: 1.2 },
  { nodeCount: 25_000, weight: 1.5 },
  { nodeCount: 60_000, weight: 2.5 },
];
const MAX_NODES = 400_000;

interface BlockedLink {
  causes: readonly Obstacle[];
  tail: number;
  headEntry: number;
  /** From the tail to the trip's end, had the link been clear, and the tolerance. */
  costS: number;
}

/**
 * Finds the true costs to a trip's end when obstacles lie on the way. It is A* backwards from the end: up
 * the hierarchy, across its core in both directions and down to the start, over clear links alone. Where
 * a blocked link would have served, it also goes down to the obstacle's bypass nodes.
 */
export class DetourSearch {
  /** Of the best way found. */
  durationS = Infinity;
  private readonly graph: RoadGraph;
  private readonly reached: WayTree;
  /** An entry of `reached`, or the complement of an index into `blocked`. */
  private readonly queue = new FlatQueue<number>();
  private readonly blocked: BlockedLink[] = [];
  /** By entry: whether it was followed at its present cost. */
  private readonly isFollowed = [false];
  private coreLinks: LinksFromBelow = new Map();
  /** The nodes below the core that the search may go down to, and their links. */
  private readonly opened = new Set<number>();
  private readonly openedLinks: LinksFromBelow = new Map();
  private readonly metObstacles = new Set<Obstacle>();
  private horizonS = Infinity;
  private weight = 1;

  constructor(
    private readonly riseCosts: RiseCosts,
    private readonly fromStart: CostEstimates,
    private readonly starts: readonly Seed[],
    /** A way round that loses less than this is not improved on. */
    private readonly toleranceS: number,
  ) {
    this.graph = riseCosts.trip.graph;
    this.reached = new WayTree(this.graph.pageCount);
  }

  *run(seeds: readonly Seed[]): Work<WayTree> {
    const { graph } = this;
    this.coreLinks = yield* graph.obstacles.core.linksFromBelow(graph);
    yield* this.open(this.starts.map(({ node }) => node));
    for (const { node, costS, timeS } of seeds) this.offer(node, costS, timeS, 0, 0, 0);
    for (const { nodeCount, weight } of HASTE) {
      yield* this.searchUpTo(nodeCount);
      if (this.horizonS === Infinity) yield* this.reorder(weight);
    }
    yield* this.searchUpTo(MAX_NODES);
    return this.reached;
  }

  private *searchUpTo(nodeCount: number): Work<void> {
    while (this.reached.nodes.length < nodeCount && this.hasWork()) {
      const blocked = this.searchSlice();
      if (blocked) yield* this.goRound(blocked);
      yield;
    }
  }

  private *reorder(weight: number): Work<void> {
    const waiting = this.queue.ids.slice(0, this.queue.length);
    this.queue.clear();
    this.weight = weight;
    for (let i = 0; i < waiting.length; i++) {
      this.enqueue(waiting[i]);
      if (i % ITEMS_PER_SLICE === 0) yield;
    }
  }

  private enqueue(id: number): void {
    const { reached, blocked } = this;
    const costS = id < 0 ? blocked[~id].costS : reached.costsS[id];
    const node = id < 0 ? blocked[~id].tail : reached.nodes[id];
    this.queue.push(id, costS + this.weight * this.fromStart.costS(node));
  }

  private hasWork(): boolean {
    return (this.queue.peekValue() ?? Infinity) < this.horizonS;
  }

  /** Stops at a blocked link that would have served. */
  private searchSlice(): BlockedLink | undefined {
    for (let step = 0; step < STEPS_PER_SLICE && this.hasWork(); step++) {
      const next = this.queue.pop() as number;
      if (next < 0) return this.blocked[~next];
      if (!this.isFollowed[next]) this.follow(next);
    }
    return undefined;
  }

  private offer(
    node: number,
    costS: number,
    timeS: number,
    parent: number,
    pageId: number,
    index: number,
  ): void {
    const { reached } = this;
    const rival = reached.entryOf(node);
    if (!(costS + MIN_GAIN_S < reached.costsS[rival])) return;
    if (this.weight > 1 && this.isFollowed[rival]) return;
    const entry = reached.set(node, rival, costS, timeS);
    this.isFollowed[entry] = false;
    reached.setStep(entry, parent, pageId, index);
    this.enqueue(entry);
  }

  private follow(entry: number): void {
    const { graph, reached } = this;
    const node = reached.nodes[entry];
    this.isFollowed[entry] = true;
    for (const start of this.starts) {
      if (start.node !== node) continue;
      const horizonS = (1 + MARGIN.share) * (start.costS + reached.costsS[entry]) + MARGIN.extraS;
      if (horizonS >= this.horizonS) continue;
      this.horizonS = horizonS;
      this.durationS = start.timeS + reached.timesS[entry];
    }

    const page = graph.page(node >> NODE_BITS);
    const { rises, firstRises } = page;
    for (let i = firstRises[node & NODE_MASK], end = firstRises[(node & NODE_MASK) + 1]; i < end; i++) {
      if (rises[i] & RISE_DOWN)
        this.cross(entry, page, i, RISE_DOWN, absoluteNode(page, rises[i] >> RISE_FLAG_BITS));
    }
    this.descend(entry, this.coreLinks.get(node));
    this.descend(entry, this.openedLinks.get(node));
  }

  private descend(entry: number, links: readonly number[] = []): void {
    for (let i = 0; i < links.length; i += 2)
      this.cross(entry, this.graph.page(links[i] >> NODE_BITS), links[i + 1], RISE_UP, links[i]);
  }

  private cross(entry: number, page: RoadPage, index: number, flag: number, tail: number): void {
    const { reached, riseCosts } = this;
    const { obstacles } = this.graph;
    const spentS = reached.costsS[entry];
    if (spentS + page.riseTimes[index] * page.riseUnitS >= reached.costsS[reached.entryOf(tail)]) return;
    const isClear = ((obstacles.clearRises[page.id] ?? page.rises)[index] & flag) > 0;
    const causes = isClear ? undefined : obstacles.causesOf(page, index, flag);
    if (!isClear && !causes) return;
    const costS = spentS + riseCosts.costS(page, index, reached.timesS[entry]);
    if (causes)
      this.enqueue(
        ~(this.blocked.push({ causes, tail, headEntry: entry, costS: costS + this.toleranceS }) - 1),
      );
    else this.offer(tail, costS, reached.timesS[entry] + riseCosts.lastTimeS, entry, page.id, index);
  }

  private *goRound({ causes, tail, headEntry, costS }: BlockedLink): Work<void> {
    if (this.reached.costsS[this.reached.entryOf(tail)] <= costS) return;
    this.driveArcs(tail, headEntry);
    for (const obstacle of causes) {
      if (this.metObstacles.has(obstacle)) continue;
      this.metObstacles.add(obstacle);
      yield* this.open((obstacle.bypassNodes ??= yield* findBypassNodes(this.graph, obstacle)));
    }
  }

  /** A blocked link may be a jammed arc, or may have hidden a slower arc between the same nodes. */
  private driveArcs(tail: number, headEntry: number): void {
    const { graph, reached, riseCosts } = this;
    const head = graph.roadNode(reached.nodes[headEntry]);
    const timeS = reached.timesS[headEntry];
    for (const arc of graph.arcsLeaving(graph.roadNode(tail))) {
      if (graph.head(arc) !== head || !isOpenAt(graph.kind(arc), riseCosts.anchorEpochS - timeS)) continue;
      const costS = reached.costsS[headEntry] + riseCosts.arcCostS(arc, timeS);
      this.offer(tail, costS, timeS + riseCosts.lastTimeS, headEntry, BY_ARC, arc);
    }
  }

  /** Lets the search go down to these nodes, and to all above them. */
  private *open(lowest: readonly number[]): Work<void> {
    const pending = lowest.slice();
    for (let count = 1; pending.length > 0; count++) {
      this.openNode(pending.pop() as number, pending);
      if (count % OPENINGS_PER_SLICE === 0) yield;
    }
  }

  private openNode(node: number, pending: number[]): void {
    const { graph, opened, reached } = this;
    if (opened.has(node) || graph.obstacles.core.has(node)) return;
    opened.add(node);
    listLinksUp(graph, node, this.openedLinks);
    const page = graph.page(node >> NODE_BITS);
    const { rises, firstRises } = page;
    for (let i = firstRises[node & NODE_MASK], end = firstRises[(node & NODE_MASK) + 1]; i < end; i++) {
      const higher = absoluteNode(page, rises[i] >> RISE_FLAG_BITS);
      const entry = reached.entryOf(higher);
      if (rises[i] & RISE_UP && this.isFollowed[entry]) this.cross(entry, page, i, RISE_UP, node);
      if (!opened.has(higher)) pending.push(higher);
    }
  }
}
