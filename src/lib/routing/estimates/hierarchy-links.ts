import {
  absoluteNode,
  CORE_SHARE,
  NODE_BITS,
  NODE_MASK,
  RISE_FLAG_BITS,
  RISE_UP,
} from "../../map-package/road-page";
import type { RoadStore } from "../../map-package/road-store";
import type { Work } from "../../map-package/work";
import type { RoadGraph } from "../road-graph";

/** The links that lead up to each of a set of nodes, which the pages list only at their lower ends. */
export type LinksFromBelow = Map<number, number[]>;

const NODES_PER_SLICE = 256;

/** Each link is two numbers: the lower node, and the index of the rise in its page. */
export function* linksFromBelow(graph: RoadGraph, lowerNodes: readonly number[]): Work<LinksFromBelow> {
  const links: LinksFromBelow = new Map();
  const list = (lower: number): void => {
    const page = graph.page(lower >> NODE_BITS);
    const { rises, firstRises } = page;
    for (let i = firstRises[lower & NODE_MASK], end = firstRises[(lower & NODE_MASK) + 1]; i < end; i++) {
      if (!(rises[i] & RISE_UP)) continue;
      const higher = absoluteNode(page, rises[i] >> RISE_FLAG_BITS);
      const known = links.get(higher);
      if (known) known.push(lower, i);
      else links.set(higher, [lower, i]);
    }
  };
  for (let first = 0; first < lowerNodes.length; first += NODES_PER_SLICE) {
    lowerNodes.slice(first, first + NODES_PER_SLICE).forEach(list);
    yield;
  }
  return links;
}

/** The top of the hierarchy. Its links alone hold the fastest way between any two of its nodes. */
export class Core {
  private readonly firstId: number;
  private readonly size: number;
  private links: LinksFromBelow | undefined;

  constructor(store: RoadStore) {
    const lastRoadPage = store.page(store.pageBoxes.numItems - 1);
    this.firstId = (lastRoadPage.id + 1) << NODE_BITS;
    this.size = Math.floor(CORE_SHARE * (lastRoadPage.firstNode + lastRoadPage.firstArcs.length - 1));
  }

  has(node: number): boolean {
    return node >= this.firstId && node < this.firstId + this.size;
  }

  *linksFromBelow(graph: RoadGraph): Work<LinksFromBelow> {
    const nodes = (): number[] => Array.from({ length: this.size }, (_, i) => this.firstId + i);
    return (this.links ??= yield* linksFromBelow(graph, nodes()));
  }
}
