import type { ArcKind } from "../map-package/arc-kind";
import { ROAD_CLASSES } from "../map-package/road";
import {
  arcIndex,
  BEARING_STEP_DEG,
  NODE_MASK,
  type RoadPage,
  SLOT_BITS,
  SLOT_MASK,
  SLOTS_PER_NODE,
  type TurnBan,
  twinAt,
} from "../map-package/road-page";
import { isDuring, secondOfWeek } from "../map-package/week-time";
import { turnDelayS } from "./delays";
import type { RoadGraph } from "./road-graph";

export const NO_ENTRY = -1;
const UTURN_DELAY_S = 25;
const TRUNK = ROAD_CLASSES.indexOf("trunk");

/** A ban whose first arcs the car has just driven. */
export interface PendingBan {
  ban: TurnBan;
  nextIndex: number;
}

export function isOpenAt(kind: ArcKind, epochS: number): boolean {
  return (
    kind.isOpen &&
    !(kind.closedDuring && isDuring(kind.closedDuring, secondOfWeek(epochS, kind.utcOffsetMin)))
  );
}

/** The traffic code forbids turning round on bridges and in tunnels, and highways have their retornos. */
export function allowsUturn(kind: ArcKind): boolean {
  return kind.classIndex > TRUNK && !kind.isLink && !kind.isBridge && !kind.isTunnel;
}

/** The ways on from the end of an arc. One object is loaded again and again, so that a search allocates little. */
export class Junction {
  page!: RoadPage;
  /** The id of the arc in slot 0, and its place in the page. */
  firstArc = 0;
  firstIndex = 0;
  degree = 0;
  /** The slot that leads back the way the car came. */
  backSlot = 0;
  /** By slot. A delay is the time that the turn takes, or `NO_ENTRY`. */
  readonly kinds: ArcKind[] = [];
  readonly delaysS = new Float64Array(SLOTS_PER_NODE);
  private pending: readonly PendingBan[] | undefined = undefined;

  constructor(private readonly graph: RoadGraph) {}

  arriveBy(arc: number, epochS: number, pending: readonly PendingBan[] | undefined): void {
    const { graph, kinds, delaysS } = this;
    const fromPage = graph.pageOfArc(arc);
    const fromIndex = arcIndex(fromPage, arc);
    const from = graph.kindAt(fromPage, fromIndex);
    const back = twinAt(fromPage, fromIndex);
    const page = (this.page = graph.pageOfArc(back));
    const node = (back >> SLOT_BITS) & NODE_MASK;
    const firstIndex = (this.firstIndex = page.firstArcs[node]);
    const degree = (this.degree = page.firstArcs[node + 1] - firstIndex);
    const backSlot = (this.backSlot = back & SLOT_MASK);
    this.firstArc = back - backSlot;

    // The two most important roads ahead, so that each turn knows the top one that it crosses.
    let topSlot = -1;
    let topClass: number = ROAD_CLASSES.length;
    let secondClass: number = ROAD_CLASSES.length;
    for (let slot = 0; slot < degree; slot++) {
      const { classIndex } = (kinds[slot] = graph.kindAt(page, firstIndex + slot));
      if (slot === backSlot || classIndex >= secondClass) continue;
      if (classIndex < topClass) {
        secondClass = topClass;
        topClass = classIndex;
        topSlot = slot;
      } else secondClass = classIndex;
    }

    const { bearings } = page;
    let isDeadEnd = true;
    for (let slot = 0; slot < degree; slot++) {
      const to = kinds[slot];
      if (!to.isOpen || (to.closedDuring && !isOpenAt(to, epochS))) delaysS[slot] = NO_ENTRY;
      else if (slot === backSlot) delaysS[slot] = UTURN_DELAY_S;
      else {
        isDeadEnd = false;
        const angleDeg =
          (((bearings[firstIndex + slot] - bearings[firstIndex + backSlot]) & 255) - 128) * BEARING_STEP_DEG;
        const crossedClass = slot === topSlot ? secondClass : topClass;
        delaysS[slot] =
          degree > 2
            ? turnDelayS(angleDeg, from.classIndex, to.classIndex, crossedClass, from.isLink !== to.isLink)
            : 0;
      }
    }
    if (!isDeadEnd && (degree < 3 || !allowsUturn(from))) delaysS[backSlot] = NO_ENTRY;

    this.pending = pending;
    if (pending || from.startsBan) this.applyBans(arc, secondOfWeek(epochS, from.utcOffsetMin));
  }

  /** The bans via ways that a car carries with it into a slot. */
  pendingAfter(slot: number): PendingBan[] | undefined {
    if (!this.pending) return undefined;
    const carried = this.pending
      .filter(
        ({ ban, nextIndex }) =>
          ban.arcs[nextIndex] === this.firstArc + slot && nextIndex + 1 < ban.arcs.length,
      )
      .map(({ ban, nextIndex }) => ({ ban, nextIndex: nextIndex + 1 }));
    return carried.length > 0 ? carried : undefined;
  }

  private applyBans(arc: number, weekS: number): void {
    const started = this.graph.bansStartingWith(arc).map((ban) => ({ ban, nextIndex: 1 }));
    this.pending = [...(this.pending ?? []), ...started];
    for (const { ban, nextIndex } of this.pending) {
      const isLast = nextIndex === ban.arcs.length - 1;
      if (isLast && (!ban.during || isDuring(ban.during, weekS)))
        this.delaysS[ban.arcs[nextIndex] & SLOT_MASK] = NO_ENTRY;
    }
  }
}
