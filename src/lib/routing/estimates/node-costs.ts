import { NODE_BITS, NODE_MASK, NODES_PER_PAGE } from "../../map-package/road-page";
import { PageTable } from "./page-table";

export interface Seed {
  node: number;
  costS: number;
  timeS: number;
}

/** The cheapest way found so far between each node and one end of a trip. */
export class NodeCosts {
  /** Each node's place in the lists, negated. `CostEstimates` turns it positive once the cost is final. */
  readonly entries: PageTable;
  readonly nodes: number[] = [-1];
  readonly costsS: number[] = [Infinity];
  readonly timesS: number[] = [Infinity];

  constructor(pageCount: number) {
    this.entries = new PageTable(pageCount);
  }

  /** 0 for a node not reached. */
  entryOf(node: number): number {
    const cell = this.entries.startOf(node >> NODE_BITS, NODES_PER_PAGE) + (node & NODE_MASK);
    return 0 - this.entries.values[cell];
  }

  /** Returns the node's entry, which `entryOf` gave unless the node is new. */
  set(node: number, entry: number, costS: number, timeS: number): number {
    if (entry === 0) {
      entry = this.nodes.push(node) - 1;
      const { entries } = this;
      entries.values[entries.starts[node >> NODE_BITS] + (node & NODE_MASK)] = -entry;
    }
    this.costsS[entry] = costS;
    this.timesS[entry] = timeS;
    return entry;
  }
}
