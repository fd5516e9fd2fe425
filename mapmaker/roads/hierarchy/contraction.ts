import {
  ALL_METRICS,
  HEAD,
  HOPS,
  NEXT_IN,
  NEXT_OUT,
  NO_LINK,
  type ShortcutGraph,
  TAIL,
} from "./shortcut-graph";
import { WitnessSearch } from "./witness-search";

/** Ranking a node needs only a rough count of its shortcuts; a missed rival when contracting adds a spare one. */
const RANKING_SETTLE_LIMIT = 40;
const CONTRACTING_SETTLE_LIMIT = 400;
const NIGHT_METRIC = 1;
/** Each round looks at this share of the nodes left, the least important. */
const ROUND_SHARE = 0.5;
const SAMPLE_SIZE = 1000;

/**
 * Contracts every node, and returns them from the least important to the most. It works in rounds
 * that sweep the map in page order, which keeps each search's memory in the processor's cache.
 */
export function contract(graph: ShortcutGraph, onProgress: (doneShare: number) => void): Int32Array {
  const { nodeCount, firstIn, firstOut } = graph;
  const witnesses = new WitnessSearch(graph);
  const priorities = new Float32Array(nodeCount);
  const depths = new Uint16Array(nodeCount);
  const isStale = new Uint8Array(nodeCount).fill(1);
  const order = new Int32Array(nodeCount);
  let contracted = 0;

  const shortcutsFor = (node: number, metrics: number, settleLimit: number): number[] => {
    const pairs: number[] = [];
    for (let entry = firstIn[node]; entry !== NO_LINK; entry = graph.links[entry + NEXT_IN]) {
      witnesses.findShortcuts(entry, metrics, settleLimit, pairs);
    }
    return pairs;
  };

  /** Calls `visit` with each link of a node and the node at its other end, until it returns false. */
  const everyLink = (node: number, visit: (link: number, neighbour: number) => boolean): boolean => {
    const { links } = graph;
    for (let link = firstOut[node]; link !== NO_LINK; link = links[link + NEXT_OUT]) {
      if (!visit(link, links[link + HEAD])) return false;
    }
    for (let link = firstIn[node]; link !== NO_LINK; link = links[link + NEXT_IN]) {
      if (!visit(link, links[link + TAIL])) return false;
    }
    return true;
  };

  const priorityOf = (node: number): number => {
    const { links } = graph;
    const pairs = shortcutsFor(node, NIGHT_METRIC, RANKING_SETTLE_LIMIT);
    let removed = 1;
    let removedHops = 1;
    everyLink(node, (link) => {
      removed++;
      removedHops += links[link + HOPS];
      return true;
    });
    const addedHops = pairs.reduce((sum, link) => sum + links[link + HOPS], 0);
    // Equal priorities along a chain would let each round contract only its end.
    const tieBreak = (Math.imul(node, 0x9e3779b1) >>> 0) / 2 ** 40;
    return 0.3 * depths[node] + pairs.length / removed + addedHops / removedHops + tieBreak;
  };

  const contractNode = (node: number): void => {
    const pairs = shortcutsFor(node, ALL_METRICS, CONTRACTING_SETTLE_LIMIT);
    graph.detach(node);
    for (let i = 0; i < pairs.length; i += 2) graph.addShortcut(pairs[i], pairs[i + 1]);
    everyLink(node, (_, neighbour) => {
      isStale[neighbour] = 1;
      depths[neighbour] = Math.max(depths[neighbour], depths[node] + 1);
      return true;
    });
    order[contracted++] = node;
  };

  let left = order.map((_, node) => node);
  while (left.length > 0) {
    for (const node of left) {
      if (isStale[node]) priorities[node] = priorityOf(node);
      isStale[node] = 0;
    }
    const stride = Math.ceil(left.length / SAMPLE_SIZE);
    const sample = Float32Array.from(
      { length: Math.ceil(left.length / stride) },
      (_, i) => priorities[left[i * stride]],
    ).sort();
    const ceiling = sample[Math.floor(sample.length * ROUND_SHARE)];
    let kept = 0;
    for (const node of left) {
      const priority = priorities[node];
      const isNext =
        !isStale[node] &&
        priority <= ceiling &&
        everyLink(node, (_, neighbour) => priorities[neighbour] >= priority);
      if (isNext) contractNode(node);
      else left[kept++] = node;
    }
    left = left.subarray(0, kept);
    // The last nodes have the most links, and take the most time.
    onProgress((contracted / nodeCount) ** 4);
  }
  return order;
}
