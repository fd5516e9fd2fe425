import { distanceM, type LatLon } from "../../geo/coordinates";
import type { Column } from "../../map-package/columns";
import { NODE_BITS, NODE_MASK, type RoadPage, SLOT_BITS } from "../../map-package/road-page";
import type { Work } from "../../map-package/work";
import type { RoadGraph } from "../road-graph";
import type { Core } from "./core";
import { eachLinkBetween, eachShortcutOver, type Link, longestRiseS } from "./links";

/** A circle round roads that are closed, or slower than the hierarchy knows. */
export interface Obstacle {
  center: LatLon;
  radiusM: number;
  /** Of the nodes whose links it blocks. A closed alley blocks only short ones. */
  longestRiseS: number;
  /** Those roads' own nodes, by their ids in the hierarchy. */
  nodes: number[];
  /** Found when a trip first meets the obstacle. */
  bypassNodes?: readonly number[];
}

const LINKS_PER_SLICE = 8;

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
    const obstacle: Obstacle = { center, radiusM: 0, longestRiseS: 0, nodes: [] };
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
      obstacle.nodes.push(tail, head);
      eachLinkBetween(graph, tail, head, undefined, (link) => mark(link, false));
      yield;
    }
    for (let done = 0; done < pending.length; done++) {
      const isMadeUp = this.core.has(pending[done].lower);
      eachShortcutOver(graph, pending[done], (link) => mark(link, isMadeUp));
      if (done % LINKS_PER_SLICE === 0) yield;
    }
  }

  /** Tells whether this is news. */
  private mark(page: RoadPage, { lower, index, flag }: Link, cause: Obstacle | undefined): boolean {
    const rises = (this.clearRises[page.id] ??= page.rises.slice());
    const wasClear = (rises[index] & flag) > 0;
    rises[index] &= ~flag;
    const causes = this.causesOf(page, index, flag) ?? [];
    if (!cause || causes.includes(cause)) return wasClear;
    cause.longestRiseS = Math.max(cause.longestRiseS, longestRiseS(page, lower & NODE_MASK));
    this.causes.set(linkKey(page, index, flag), [...causes, cause]);
    return true;
  }
}
