import { NODE_BITS, NODE_MASK, REACH_BASE } from "../map-package/road-page";
import type { Labels } from "./labels";
import type { RoadGraph } from "./road-graph";

const WAIT_SHARE = 0.25;
const GRACE_S = 300;
/** A way round a closure or jam may use any street within this much driving of it. */
const DETOUR_REACH_S = 3600;
/** Obstacles this close together count as one. */
const SAME_OBSTACLE_S = 600;

const REACHES_S = Float32Array.from({ length: 256 }, (_, steps) => REACH_BASE ** steps);

/**
 * Holds back steps off the estimated route onto streets too minor to matter so far from both ends of
 * the trip. Without it, one closure would make the search flood every town on the way.
 * Places along the trip are named by the cost left from there.
 */
export class WaitingStreets {
  private waiting: { label: number; priority: number; leftS: number }[] = [];
  private readonly obstaclesLeftS: number[] = [];

  constructor(
    private readonly graph: RoadGraph,
    private readonly labels: Labels,
  ) {}

  /** How far back in the queue the next label goes, which ends at `head`. */
  waitS(head: number, drivenS: number, leftS: number, priority: number): number {
    const reachS = REACHES_S[this.graph.page(head >> NODE_BITS).reaches[head & NODE_MASK]];
    const beyondS = Math.min(drivenS, leftS) - reachS - GRACE_S;
    if (beyondS <= 0 || this.hasObstacleWithin(DETOUR_REACH_S, leftS)) return 0;
    this.waiting.push({ label: this.labels.arcs.length, priority, leftS });
    return WAIT_SHARE * beyondS;
  }

  /** Gives the streets around an obstacle their true place in the queue. */
  meetObstacle(leftS: number): void {
    if (this.hasObstacleWithin(SAME_OBSTACLE_S, leftS)) return;
    this.obstaclesLeftS.push(leftS);
    this.waiting = this.waiting.filter((street) => {
      const isNear = Math.abs(street.leftS - leftS) < DETOUR_REACH_S;
      if (isNear) this.labels.queue.push(street.label, street.priority);
      return !isNear;
    });
  }

  private hasObstacleWithin(spanS: number, leftS: number): boolean {
    return this.obstaclesLeftS.length > 0 && this.obstaclesLeftS.some((atS) => Math.abs(atS - leftS) < spanS);
  }
}
