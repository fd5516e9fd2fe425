import type FlatQueue from "flatqueue";

const WAIT_SHARE = 0.25;
const GRACE_S = 300;
/** A way round an obstacle may use any street nearby, and further off those of a longer reach. */
const DETOUR = { anyStreetS: 1800, reaches: 3 };
/** Obstacles this close together count as one. */
const SAME_OBSTACLE_S = 120;

interface HeldTurns {
  label: number;
  priority: number;
  waitS: number;
  leftS: number;
  reachS: number;
}

function detourReachS(obstacleLeftS: number, leftS: number): number {
  return (Math.abs(obstacleLeftS - leftS) - DETOUR.anyStreetS) / DETOUR.reaches;
}

/**
 * Holds back turns onto streets too minor to matter so far from both ends of the trip. Without it, one
 * delay would make the search flood every town on the way. A junction whose streets have waited long
 * enough joins the queue again, as its label negated. Places along the trip are named by the cost left.
 */
export class WaitingStreets {
  private readonly waiting: HeldTurns[] = [];
  private queuedCount = 0;
  private firstDue = Infinity;
  private readonly obstaclesLeftS: number[] = [];

  constructor(private readonly queue: FlatQueue<number>) {}

  /** Streets of a shorter reach are held back at this place. */
  leastReachS(drivenS: number, leftS: number): number {
    let nearestS = drivenS < leftS ? drivenS : leftS;
    const { obstaclesLeftS } = this;
    for (let i = 0; i < obstaclesLeftS.length; i++)
      nearestS = Math.min(nearestS, detourReachS(obstaclesLeftS[i], leftS));
    return nearestS - GRACE_S;
  }

  hold(label: number, priority: number, leftS: number, reachS: number, leastReachS: number): void {
    const waitS = WAIT_SHARE * (leastReachS - reachS);
    this.waiting.push({ label, priority, waitS, leftS, reachS });
    if (priority + waitS < this.firstDue) this.firstDue = priority + waitS;
  }

  /** Most searches end before any street is due, so none burdens the queue until then. */
  queueIfDue(): void {
    if (this.firstDue > (this.queue.peekValue() ?? Number.MAX_VALUE)) return;
    for (; this.queuedCount < this.waiting.length; this.queuedCount++) {
      const { label, priority, waitS } = this.waiting[this.queuedCount];
      this.queue.push(-label, priority + waitS);
    }
    this.firstDue = Infinity;
  }

  /** Gives the streets around a closure, jam or banned turn their true place in the queue. */
  meetObstacle(leftS: number): void {
    if (this.obstaclesLeftS.some((atS) => Math.abs(atS - leftS) < SAME_OBSTACLE_S)) return;
    this.obstaclesLeftS.push(leftS);
    for (const junction of this.waiting) {
      if (junction.waitS === 0 || detourReachS(leftS, junction.leftS) > junction.reachS + GRACE_S) continue;
      junction.waitS = 0;
      this.queue.push(-junction.label, junction.priority);
    }
  }
}
