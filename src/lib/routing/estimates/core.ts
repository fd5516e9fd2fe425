import { CORE_SHARE, NODE_BITS } from "../../map-package/road-page";
import type { RoadStore } from "../../map-package/road-store";
import type { Work } from "../../map-package/work";
import type { RoadGraph } from "../road-graph";
import { type LinksFromBelow, listLinksUp } from "./links";

const NODES_PER_SLICE = 64;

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
    if (this.links) return this.links;
    const links: LinksFromBelow = new Map();
    for (let i = 0; i < this.size; i++) {
      listLinksUp(graph, this.firstId + i, links);
      if (i % NODES_PER_SLICE === 0) yield;
    }
    return (this.links = links);
  }
}
