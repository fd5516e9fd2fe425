import { SLOT_BITS, SLOT_MASK } from "../map-package/road-page";
import { Junction, NO_ENTRY } from "./junction";
import type { Leg } from "./leg";
import type { RoadGraph } from "./road-graph";

/**
 * Spreads backwards from a leg's end beside the real search. If closures or bans wall the end in,
 * this finds out after a few blocks, where the search would have to cover the whole country.
 */
export class EnclosureCheck {
  /** Arcs that lead to the end. */
  readonly inside: Set<number>;
  private readonly frontier: Iterator<number>;
  private readonly junction: Junction;
  private hasReachedStart = false;

  constructor(
    private readonly graph: RoadGraph,
    private readonly leg: Leg,
    private readonly arrivalS: number,
  ) {
    this.inside = new Set(leg.ends.map(({ arc }) => arc));
    this.frontier = this.inside.values();
    this.junction = new Junction(graph);
  }

  /** Takes some more steps, and tells whether the end has proved out of reach. */
  provesEnclosed(stepCount: number): boolean {
    const { graph, inside, junction } = this;
    if (this.hasReachedStart) return false;
    for (let step = 0; step < stepCount; step++) {
      const next = this.frontier.next();
      if (next.done) return true;
      for (const back of graph.arcsLeaving(next.value >> SLOT_BITS)) {
        const arc = graph.twin(back);
        if (!graph.kind(arc).isOpen) continue;
        junction.arriveBy(arc, this.arrivalS, undefined);
        if (junction.delaysS[next.value & SLOT_MASK] === NO_ENTRY) continue;
        this.hasReachedStart = this.leg.starts.some((start) => start.arc === arc);
        if (this.hasReachedStart) return false;
        inside.add(arc);
      }
    }
    return false;
  }
}
