/** A spot on an arc, as a share of its length from its tail. */
export interface ArcSpot {
  arc: number;
  share: number;
}

export interface LegStart extends ArcSpot {
  penaltyS: number;
}

/** A search's task: from any of the starts to any of the ends. */
export interface Leg {
  starts: readonly LegStart[];
  ends: readonly ArcSpot[];
  departS: number;
}

/** Arcs in driving order, from a spot on the first to a spot on the last. */
export interface ArcPath {
  arcs: number[];
  startShare: number;
  endShare: number;
  timeS: number;
  /** Time and penalties. */
  costS: number;
}
