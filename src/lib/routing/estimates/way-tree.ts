import type { Work } from "../../map-package/work";
import { NodeCosts } from "./node-costs";
import type { RiseCosts } from "./rise-costs";

const ENTRIES_PER_SLICE = 2048;
/** In place of a page: the step is along an arc. */
export const BY_ARC = -1;

/** Costs to a trip's end, with the first step of each node's way there. */
export class WayTree extends NodeCosts {
  /** By entry: the entry that its step leads to, and the step: a page and its rise, or `BY_ARC` and the arc. */
  private readonly parents = [0];
  private readonly stepPageIds = [0];
  private readonly stepIndexes = [0];

  setStep(entry: number, parent: number, pageId: number, index: number): void {
    this.parents[entry] = parent;
    this.stepPageIds[entry] = pageId;
    this.stepIndexes[entry] = index;
  }

  /** Costs every way again, for the later arrival that detours bring. */
  *retime(riseCosts: RiseCosts): Work<void> {
    const { parents } = this;
    const isDone = new Uint8Array(parents.length);
    const trail: number[] = [];
    for (let last = 1; last < parents.length; last++) {
      for (let entry = last; parents[entry] > 0 && !isDone[entry]; entry = parents[entry]) {
        isDone[entry] = 1;
        trail.push(entry);
      }
      while (trail.length > 0) this.retimeStep(trail.pop() as number, riseCosts);
      if (last % ENTRIES_PER_SLICE === 0) yield;
    }
  }

  private retimeStep(entry: number, riseCosts: RiseCosts): void {
    const { costsS, timesS } = this;
    const parent = this.parents[entry];
    const pageId = this.stepPageIds[entry];
    const index = this.stepIndexes[entry];
    const stepS =
      pageId === BY_ARC
        ? riseCosts.arcCostS(index, timesS[parent])
        : riseCosts.costS(riseCosts.trip.graph.page(pageId), index, timesS[parent]);
    costsS[entry] = costsS[parent] + stepS;
    timesS[entry] = timesS[parent] + riseCosts.lastTimeS;
  }
}
