import { distanceM, type LatLon } from "../../geo/coordinates";
import type { Column } from "../../map-package/columns";
import {
  absoluteNode,
  NODE_BITS,
  NODE_MASK,
  RISE_DOWN,
  RISE_FLAG_BITS,
  RISE_UP,
  type RoadPage,
  SLOT_BITS,
} from "../../map-package/road-page";
import type { Work } from "../../map-package/work";
import type { RoadGraph } from "../road-graph";
import type { Core } from "./hierarchy-links";

/** A circle round roads that are closed, or slower than the hierarchy knows. */
export interface Obstacle {
  center: LatLon;
  radiusM: number;
}

/** One direction of a rise. */
interface Link {
  lower: number;
  index: number;
  flag: number;
}

/** The two directions of a road may share a rise, whose times are then this far out. */
const TIME_TOLERANCE = 0.005;
const LINKS_PER_SLICE = 16;

const linkKey = (page: RoadPage, index: number, flag: number): number =>
  (page.id * 2 ** 24 + index) * 4 + flag;

/** The links of the hierarchy that run over an obstacle, and so promise too much. */
export class Obstacles {
  constructor(
    readonly core: Core,
    /** By page, its `rises` column without those links. */
    readonly clearRises: (Column | undefined)[] = [],
    /** Only for links that the core cannot make up from shorter ones. */
    private readonly causes = new Map<number, readonly Obstacle[]>(),
  ) {}

  get isEmpty(): boolean {
    return this.causes.size === 0;
  }

  fork(): Obstacles {
    const clearRises = this.clearRises.map((rises) => rises?.slice());
    return new Obstacles(this.core, clearRises, new Map(this.causes));
  }

  causesOf(page: RoadPage, index: number, flag: number): readonly Obstacle[] | undefined {
    return this.causes.get(linkKey(page, index, flag));
  }

  *add(graph: RoadGraph, arcs: readonly number[]): Work<void> {
    if (arcs.length === 0) return;
    const center = graph.position(arcs[arcs.length >> 1] >> SLOT_BITS);
    const obstacle = { center, radiusM: 0 };
    const pending: Link[] = [];
    const mark = (link: Link, isMadeUp: boolean): void => {
      if (this.mark(graph.page(link.lower >> NODE_BITS), link, isMadeUp ? undefined : obstacle))
        pending.push(link);
    };
    for (const arc of arcs) {
      const ends = [arc >> SLOT_BITS, graph.head(arc)];
      const offM = ends.map((node) => distanceM(center, graph.position(node)));
      obstacle.radiusM = Math.max(obstacle.radiusM, ...offM);
      const [tail, head] = ends.map((node) => graph.storedId(node));
      eachLinkBetween(graph, tail, head, (link) => mark(link, false));
      yield;
    }
    for (let done = 0; done < pending.length; done++) {
      const isMadeUp = this.core.has(pending[done].lower);
      eachShortcutOver(graph, pending[done], (link) => mark(link, isMadeUp));
      if (done % LINKS_PER_SLICE === 0) yield;
    }
  }

  /** Tells whether this is news. */
  private mark(page: RoadPage, { index, flag }: Link, cause: Obstacle | undefined): boolean {
    const rises = (this.clearRises[page.id] ??= page.rises.slice());
    const wasClear = (rises[index] & flag) > 0;
    rises[index] &= ~flag;
    const causes = this.causesOf(page, index, flag) ?? [];
    if (!cause || causes.includes(cause)) return wasClear;
    this.causes.set(linkKey(page, index, flag), [...causes, cause]);
    return true;
  }
}

/** A link is listed at the lower of its ends, and a page does not say which that is. */
function eachLinkBetween(
  graph: RoadGraph,
  tail: number,
  head: number,
  visit: (link: Link, page: RoadPage) => void,
): void {
  for (let flag = RISE_UP; flag <= RISE_DOWN; flag++) {
    const lower = flag === RISE_UP ? tail : head;
    const higher = flag === RISE_UP ? head : tail;
    const page = graph.page(lower >> NODE_BITS);
    const { rises, firstRises } = page;
    const last = firstRises[(lower & NODE_MASK) + 1];
    for (let index = firstRises[lower & NODE_MASK]; index < last; index++) {
      if (rises[index] & flag && absoluteNode(page, rises[index] >> RISE_FLAG_BITS) === higher)
        visit({ lower, index, flag }, page);
    }
  }
}

/** A shortcut joins two links at their lower end, and is known by taking as long as both. */
function eachShortcutOver(graph: RoadGraph, { lower, index, flag }: Link, visit: (link: Link) => void): void {
  const page = graph.page(lower >> NODE_BITS);
  const { rises, firstRises, riseTimes, riseUnitS } = page;
  const end = absoluteNode(page, rises[index] >> RISE_FLAG_BITS);
  let bothS = 0;
  const match = (link: Link, { riseTimes: times, riseUnitS: unitS }: RoadPage): void => {
    const gapS = Math.abs(times[link.index] * unitS - bothS);
    if (gapS <= TIME_TOLERANCE * bothS + unitS + riseUnitS) visit(link);
  };
  for (let i = firstRises[lower & NODE_MASK]; i < firstRises[(lower & NODE_MASK) + 1]; i++) {
    const otherEnd = absoluteNode(page, rises[i] >> RISE_FLAG_BITS);
    if (!(rises[i] & (RISE_UP + RISE_DOWN - flag)) || otherEnd === end) continue;
    bothS = (riseTimes[index] + riseTimes[i]) * riseUnitS;
    if (flag === RISE_UP) eachLinkBetween(graph, otherEnd, end, match);
    else eachLinkBetween(graph, end, otherEnd, match);
  }
}
