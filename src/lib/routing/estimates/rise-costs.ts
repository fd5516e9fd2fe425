import { RISE_DOWN, RISE_UP, type RoadPage } from "../../map-package/road-page";
import { CONGESTION_WEEKS } from "../../map-package/road-store";
import { BIN_S, secondOfWeek, WEEK_S } from "../../map-package/week-time";
import { GATE_PENALTY_S } from "../penalties";
import type { TripCosts } from "../trip-costs";

/** Whether costs are of the way from a node to the trip's end, or from the trip's start to a node. */
export type Anchor = "end" | "start";

/** What the links of the hierarchy cost on one trip, with the rush taken at the hour that the car would pass. */
export class RiseCosts {
  /** The direction of the rises that lead away from the anchor, and of those that lead to it. */
  readonly awayFlag: number;
  readonly towardsFlag: number;
  /** The time within the last `costS`, which a hot loop reads without an allocation. */
  lastTimeS = 0;
  private readonly binsPerS: number;
  private readonly anchorBin: number;
  private readonly congestionSums: Float64Array;

  constructor(
    readonly trip: TripCosts,
    anchor: Anchor,
    readonly anchorEpochS: number,
  ) {
    this.awayFlag = anchor === "end" ? RISE_DOWN : RISE_UP;
    this.towardsFlag = anchor === "end" ? RISE_UP : RISE_DOWN;
    this.binsPerS = (anchor === "end" ? -1 : 1) / BIN_S;
    this.anchorBin = (secondOfWeek(anchorEpochS, 0) + (CONGESTION_WEEKS >> 1) * WEEK_S) / BIN_S;
    this.congestionSums = trip.graph.store.congestionSums;
  }

  /** For a rise whose end nearer the anchor is `fromAnchorS` away from it. */
  costS(page: RoadPage, i: number, fromAnchorS: number): number {
    const { binsPerS, congestionSums, trip } = this;
    const { riseUnitS } = page;
    let timeS = page.riseTimes[i] * riseUnitS;
    const rushS = page.riseRushes[i] * riseUnitS;
    const nearBin = this.anchorBin + (page.utcOffsetMin * 60) / BIN_S + fromAnchorS * binsPerS;
    const farBin = nearBin + (timeS + rushS / 2) * binsPerS;
    const firstBin = (binsPerS > 0 ? nearBin : farBin) | 0;
    const endBin = ((binsPerS > 0 ? farBin : nearBin) | 0) + 1;
    timeS += (rushS * (congestionSums[endBin] - congestionSums[firstBin])) / (endBin - firstBin);
    this.lastTimeS = timeS;
    const avoided =
      (trip.avoidTolls ? page.riseTolls[i] : 0) + (trip.avoidUnpaved ? page.riseUnpaveds[i] : 0);
    return timeS + avoided * riseUnitS + page.riseGates[i] * GATE_PENALTY_S;
  }

  /** The same for an arc of the real roads, with its overlays. */
  arcCostS(arc: number, fromAnchorS: number): number {
    const { trip } = this;
    const kind = trip.graph.kind(arc);
    const lengthM = trip.graph.lengthM(arc);
    const epochS = this.anchorEpochS + Math.sign(this.binsPerS) * fromAnchorS;
    this.lastTimeS = trip.timeS(kind, lengthM, 1, true, epochS);
    return this.lastTimeS + trip.penaltyS(kind, lengthM);
  }
}
