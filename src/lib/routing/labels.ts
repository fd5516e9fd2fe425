import FlatQueue from "flatqueue";
import type { PendingBan } from "./junction";

export const NO_LABEL = 0;

/** Each way found to the end of an arc, and the queue of those still to follow. A label is an index here. */
export class Labels {
  readonly arcs: number[] = [0];
  readonly parents: number[] = [NO_LABEL];
  /** Both since departure. A label that has been outdone gets the time -1. */
  readonly costsS: number[] = [Infinity];
  readonly timesS: number[] = [-1];
  readonly pendingBans = new Map<number, readonly PendingBan[]>();
  readonly queue = new FlatQueue<number>();

  add(arc: number, parent: number, costS: number, timeS: number, priority: number): number {
    const label = this.arcs.push(arc) - 1;
    this.parents.push(parent);
    this.costsS.push(costS);
    this.timesS.push(timeS);
    this.queue.push(label, priority);
    return label;
  }

  /** From the start to a label. */
  trail(last: number): number[] {
    const trail: number[] = [];
    for (let label = last; label !== NO_LABEL; label = this.parents[label]) trail.push(label);
    return trail.reverse();
  }
}
