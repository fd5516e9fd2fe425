import type { ArcKind } from "../map-package/arc-kind";
import { driveTimeS } from "../map-package/speed-profile";
import { GATE_PENALTY_S, tollPenaltyS, unpavedPenaltyS } from "./penalties";
import type { RoadGraph } from "./road-graph";

/** The delay of an arc's jams for a car that enters at `epochS`. It is never held past a jam's end. */
export function jamDelayS(kind: ArcKind, epochS: number): number {
  let delayS = 0;
  for (const jam of kind.jams ?? []) delayS += Math.max(0, Math.min(jam.delayS, jam.untilS - epochS));
  return delayS;
}

/** What driving an arc costs on one trip. */
export class TripCosts {
  constructor(
    readonly graph: RoadGraph,
    readonly avoidTolls: boolean,
    readonly avoidUnpaved: boolean,
  ) {}

  /** `share` is how much of the arc is driven. What stands at its end counts only if the car gets there. */
  timeS(kind: ArcKind, lengthM: number, share: number, reachesEnd: boolean, epochS: number): number {
    const delayS = (reachesEnd ? kind.delayS : 0) + (kind.jams ? share * jamDelayS(kind, epochS) : 0);
    const profile = this.graph.store.profile(kind.profileId);
    return (
      delayS +
      driveTimeS((share * lengthM * 3.6) / kind.freeFlowKmh, profile, epochS + delayS, kind.utcOffsetMin)
    );
  }

  /** Counts against a route without delaying the car. */
  penaltyS(kind: ArcKind, lengthM: number): number {
    return (
      kind.gateCount * GATE_PENALTY_S +
      (this.avoidTolls ? tollPenaltyS(kind, lengthM) : 0) +
      (this.avoidUnpaved ? unpavedPenaltyS(kind, lengthM) : 0)
    );
  }

  /** For the first or last arc of a trip. A gate or booth stands at its end, but private ground may begin at either. */
  partPenaltyS(kind: ArcKind, lengthM: number, share: number, reachesEnd: boolean): number {
    if (kind.isLocalAccess) return share * this.penaltyS(kind, lengthM);
    return this.penaltyS(kind, share * lengthM) - (reachesEnd ? 0 : this.penaltyS(kind, 0));
  }

  /** Time and penalty of a whole arc, with no turn. */
  arcCostS(arc: number, epochS: number): number {
    const kind = this.graph.kind(arc);
    const lengthM = this.graph.lengthM(arc);
    return this.timeS(kind, lengthM, 1, true, epochS) + this.penaltyS(kind, lengthM);
  }
}
