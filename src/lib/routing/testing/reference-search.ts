import FlatQueue from "flatqueue";
import { SLOT_BITS } from "../../map-package/road-page";
import { Junction, NO_ENTRY, type PendingBan } from "../junction";
import type { Leg } from "../leg";
import { UTURN_PENALTY_S } from "../penalties";
import type { TripCosts } from "../trip-costs";

interface State {
  arc: number;
  timeS: number;
  costS: number;
  pending?: PendingBan[];
  hasArrived?: boolean;
}

/** A plain time-dependent Dijkstra over arcs, with no hierarchy, estimate or pruning. */
export function referenceSearch(costs: TripCosts, { starts, ends, departS }: Leg): State | undefined {
  const { graph } = costs;
  const junction = new Junction(graph);
  const queue = new FlatQueue<State>();
  const settled = new Set<number | string>();
  const drive = (arc: number, share: number, timeS: number, costS: number, more: Partial<State>) => {
    const [kind, lengthM] = [graph.kind(arc), graph.lengthM(arc)];
    const driveS = costs.timeS(kind, lengthM, share, !more.hasArrived, departS + timeS);
    const state = {
      arc,
      timeS: timeS + driveS,
      costS: costS + driveS + costs.partPenaltyS(kind, lengthM, share, !more.hasArrived),
      ...more,
    };
    queue.push(state, state.costS);
  };
  const enter = (arc: number, share: number, timeS: number, costS: number, pending?: PendingBan[]) => {
    drive(arc, 1 - share, timeS, costS, { pending });
    for (const end of ends) {
      if (end.arc === arc && end.share >= share)
        drive(arc, end.share - share, timeS, costS, { hasArrived: true });
    }
  };
  for (const start of starts) enter(start.arc, start.share, 0, start.penaltyS);

  for (let state = queue.pop(); state; state = queue.pop()) {
    if (state.hasArrived) return state;
    const key = state.pending ? JSON.stringify(state.pending) : state.arc;
    if (settled.has(key)) continue;
    settled.add(key);
    junction.arriveBy(state.arc, departS + state.timeS, state.pending);
    for (let slot = 0; slot < junction.degree; slot++) {
      const turnS = junction.delaysS[slot];
      if (turnS === NO_ENTRY) continue;
      const costS = state.costS + turnS + (slot === junction.backSlot ? UTURN_PENALTY_S : 0);
      enter(junction.firstArc + slot, 0, state.timeS + turnS, costS, junction.pendingAfter(slot));
    }
  }
  return undefined;
}

/** Checks a path against the bans as whole sequences, and against one-ways and full-time closures. */
export function breaksRule({ graph }: TripCosts, arcs: number[]): boolean {
  return arcs.some((arc, i) => {
    const { isOpen, closedDuring } = graph.kind(arc);
    const isShut = i > 0 && closedDuring?.[0][0] === 0 && closedDuring[0][1] >= 7 * 1440;
    const isJoined = i === 0 || graph.head(arcs[i - 1]) === arc >> SLOT_BITS;
    const isBanned = graph
      .bansStartingWith(arc)
      .some((ban) => !ban.during && ban.arcs.every((step, j) => arcs[i + j] === step));
    return !isOpen || isShut || !isJoined || isBanned;
  });
}
