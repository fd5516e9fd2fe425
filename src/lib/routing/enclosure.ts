import { SLOT_BITS, SLOT_MASK } from "../map-package/road-page";
import { Junction, NO_ENTRY } from "./junction";
import type { Leg } from "./leg";
import type { RoadGraph } from "./road-graph";

/**
 * Spreads from one end of a leg beside the real search. If closures or bans wall that end in, this finds
 * out after a few blocks, where the search would have to cover the whole country.
 */
export class EnclosureCheck {
  /** Arcs that the start leads to, or that lead to the end. */
  readonly inside: Set<number>;
  private readonly frontier: Iterator<number>;
  private readonly junction: Junction;
  private readonly goals: number[];
  /** When the car would pass is unknown, so a road counts as open if it is at either end of the trip. */
  private readonly epochsS: number[];
  private hasMetGoal: boolean;

  constructor(
    private readonly graph: RoadGraph,
    { starts, ends, departS }: Leg,
    readonly side: "start" | "end",
    arrivalS: number,
  ) {
    const [own, other] = side === "start" ? [starts, ends] : [ends, starts];
    this.inside = new Set(own.map(({ arc }) => arc));
    this.goals = other.map(({ arc }) => arc);
    this.hasMetGoal = starts.some((start) =>
      ends.some((end) => end.arc === start.arc && end.share >= start.share),
    );
    this.epochsS = [departS, arrivalS];
    this.frontier = this.inside.values();
    this.junction = new Junction(graph);
  }

  /** Takes some more steps, and tells whether the other end has proved out of reach. */
  provesEnclosed(stepCount: number): boolean {
    for (let step = 0; step < stepCount && !this.hasMetGoal; step++) {
      const next = this.frontier.next();
      if (next.done) return true;
      for (const epochS of this.epochsS) {
        if (this.side === "start") this.addArcsAfter(next.value, epochS);
        else this.addArcsBefore(next.value, epochS);
      }
    }
    return false;
  }

  private add(arc: number): void {
    this.inside.add(arc);
    this.hasMetGoal ||= this.goals.includes(arc);
  }

  private addArcsAfter(arc: number, epochS: number): void {
    const { junction } = this;
    junction.arriveBy(arc, epochS, undefined);
    for (let slot = 0; slot < junction.degree; slot++) {
      if (junction.delaysS[slot] !== NO_ENTRY) this.add(junction.firstArc + slot);
    }
  }

  private addArcsBefore(next: number, epochS: number): void {
    const { graph, junction } = this;
    for (const back of graph.arcsLeaving(next >> SLOT_BITS)) {
      const arc = graph.twin(back);
      if (!graph.kind(arc).isOpen) continue;
      junction.arriveBy(arc, epochS, undefined);
      if (junction.delaysS[next & SLOT_MASK] !== NO_ENTRY) this.add(arc);
    }
  }
}
