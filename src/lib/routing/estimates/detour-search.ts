import FlatQueue from "flatqueue";
import {
  absoluteNode,
  NODE_BITS,
  NODE_MASK,
  RISE_DOWN,
  RISE_FLAG_BITS,
  RISE_UP,
  type RoadPage,
  SLOT_BITS,
} from "../../map-package/road-page";
import type { Work } from "../../map-package/work";
import { isOpenAt } from "../junction";
import type { RoadGraph } from "../road-graph";
import type { CostEstimates } from "./cost-estimates";
import { DetourZones } from "./detour-zones";
import { type LinksFromBelow, linksFromBelow } from "./links";
import { ListsByNumber } from "./lists-by-number";
import { NodeCosts, type Seed } from "./node-costs";
import type { Obstacle } from "./obstacles";
import type { RiseCosts } from "./rise-costs";

/** Ways this much dearer than the best are costed too, as turns and bans may yet favour them. */
const MARGIN = { share: 0.01, extraS: 90 };
const MIN_GAIN_S = 0.5;
const STEPS_PER_SLICE = 16;
const ITEMS_PER_SLICE = 2048;
/** A country cut in hundreds of places would take minutes to search. Past each count of nodes, the search gets greedier. */
const HASTE = [
  { nodeCount: 40_000, weight: 1.15 },
  { nodeCount: 80_000, weight: 1.5 },
  { nodeCount: 140_000, weight: 2.5 },
];
const MAX_NODES = 400_000;
/** In place of a page: the last step was along an arc. */
const BY_ARC = -1;

/**
 * Finds the true costs to a trip's end when obstacles lie on the way. It is A* backwards from the end: up
 * the hierarchy, across its core in both directions and down to the start, over clear links alone. Where
 * a blocked link would have served, it also spreads over the real roads around the obstacle.
 */
export class DetourSearch {
  /** Of the best way found. */
  durationS = Infinity;
  private readonly graph: RoadGraph;
  private readonly reached: NodeCosts;
  private readonly zones: DetourZones;
  /** An entry of `reached`, or the complement of an index into `blocked`. */
  private readonly queue = new FlatQueue<number>();
  private readonly blocked: { causes: readonly Obstacle[]; tail: number; costS: number }[] = [];
  /** By entry: whether it was followed at its present cost, and its first step, a rise or an arc, to the entry `parents`. */
  private readonly isFollowed = [false];
  private readonly parents = [0];
  private readonly stepPageIds = [0];
  private readonly stepIndexes = [0];
  private readonly followedByPage = new ListsByNumber<number>();
  private readonly linkLists: LinksFromBelow[] = [];
  private horizonS = Infinity;
  private weight = 1;

  constructor(
    private readonly riseCosts: RiseCosts,
    private readonly fromStart: CostEstimates,
    private readonly starts: readonly Seed[],
    tripS: number,
  ) {
    this.graph = riseCosts.trip.graph;
    this.reached = new NodeCosts(this.graph.pageCount);
    this.zones = new DetourZones(this.graph, tripS);
  }

  *run(seeds: readonly Seed[]): Work<NodeCosts> {
    const { graph } = this;
    const { core } = graph.obstacles;
    const belowCore = this.fromStart.climbed.filter((node) => !core.has(node));
    this.linkLists.push(yield* core.linksFromBelow(graph), yield* linksFromBelow(graph, belowCore));
    for (const { node, costS, timeS } of seeds) this.offer(node, costS, timeS, 0, 0, 0);
    for (const { nodeCount, weight } of HASTE) {
      yield* this.searchUpTo(nodeCount);
      if (this.horizonS === Infinity) yield* this.reorder(weight);
    }
    yield* this.searchUpTo(MAX_NODES);
    return this.reached;
  }

  /** Costs every way found again, for the later arrival that the detours bring. */
  *retime(riseCosts: RiseCosts): Work<void> {
    const { costsS, timesS } = this.reached;
    const { parents, stepPageIds, stepIndexes } = this;
    const isDone = new Uint8Array(parents.length);
    const retimeOne = (entry: number): void => {
      const parent = parents[entry];
      const index = stepIndexes[entry];
      const stepS =
        stepPageIds[entry] === BY_ARC
          ? riseCosts.arcCostS(index, timesS[parent])
          : riseCosts.costS(this.graph.page(stepPageIds[entry]), index, timesS[parent]);
      costsS[entry] = costsS[parent] + stepS;
      timesS[entry] = timesS[parent] + riseCosts.lastTimeS;
    };
    const trail: number[] = [];
    for (let last = 1; last < parents.length; last++) {
      for (let entry = last; parents[entry] > 0 && !isDone[entry]; entry = parents[entry]) {
        isDone[entry] = 1;
        trail.push(entry);
      }
      while (trail.length > 0) retimeOne(trail.pop() as number);
      if (last % ITEMS_PER_SLICE === 0) yield;
    }
  }

  private *searchUpTo(nodeCount: number): Work<void> {
    while (this.reached.nodes.length < nodeCount && this.searchSlice()) yield;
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

  /** Tells whether there is more to do. */
  private searchSlice(): boolean {
    const { queue } = this;
    for (let step = 0; step < STEPS_PER_SLICE; step++) {
      if (!((queue.peekValue() ?? Infinity) < this.horizonS)) return false;
      const next = queue.pop() as number;
      if (next < 0) this.openZones(this.blocked[~next].causes, this.blocked[~next].tail);
      else if (!this.isFollowed[next]) this.follow(next);
    }
    return true;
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
    this.parents[entry] = parent;
    this.stepPageIds[entry] = pageId;
    this.stepIndexes[entry] = index;
    this.enqueue(entry);
  }

  private follow(entry: number): void {
    const { graph, reached } = this;
    const node = reached.nodes[entry];
    this.isFollowed[entry] = true;
    this.zones.reach(node);
    for (const start of this.starts) {
      if (start.node !== graph.roadNode(node)) continue;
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
    for (const linkList of this.linkLists) {
      const links = linkList.get(node);
      for (let i = 0; links && i < links.length; i += 2)
        this.cross(entry, graph.page(links[i] >> NODE_BITS), links[i + 1], RISE_UP, links[i]);
    }
    this.followedByPage.add(graph.roadNode(node) >> NODE_BITS, entry);
    this.followRoads(entry);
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
    if (causes) this.enqueue(~(this.blocked.push({ causes, tail, costS }) - 1));
    else this.offer(tail, costS, reached.timesS[entry] + riseCosts.lastTimeS, entry, page.id, index);
  }

  private openZones(causes: readonly Obstacle[], tail: number): void {
    if (this.isFollowed[this.reached.entryOf(tail)]) return;
    for (const obstacle of causes) {
      for (const pageId of this.zones.openUntil(obstacle, tail))
        this.followedByPage.get(pageId)?.forEach((entry) => this.followRoads(entry));
    }
  }

  private followRoads(entry: number): void {
    const { graph, reached, riseCosts } = this;
    const node = graph.roadNode(reached.nodes[entry]);
    if (!this.zones.covers(node)) return;
    const timeS = reached.timesS[entry];
    for (const back of graph.arcsLeaving(node)) {
      const arc = graph.twin(back);
      const tail = arc >> SLOT_BITS;
      if (!this.zones.covers(tail) || !isOpenAt(graph.kind(arc), riseCosts.anchorEpochS - timeS)) continue;
      const costS = reached.costsS[entry] + riseCosts.arcCostS(arc, timeS);
      this.offer(graph.storedId(tail), costS, timeS + riseCosts.lastTimeS, entry, BY_ARC, arc);
    }
  }
}
