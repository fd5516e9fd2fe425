import {
  absoluteNode,
  NODE_BITS,
  NODE_MASK,
  RISE_DOWN,
  RISE_FLAG_BITS,
  RISE_UP,
  type RoadPage,
} from "../../map-package/road-page";
import type { RoadGraph } from "../road-graph";

/** One direction of a rise. */
export interface Link {
  lower: number;
  index: number;
  flag: number;
}

/** The two directions of a road may share a rise, whose times are then this far out. */
const TIME_TOLERANCE = 0.005;

export function longestRiseS({ firstRises, riseTimes, riseUnitS }: RoadPage, place: number): number {
  let longest = 0;
  for (let i = firstRises[place], end = firstRises[place + 1]; i < end; i++) {
    if (riseTimes[i] > longest) longest = riseTimes[i];
  }
  return longest * riseUnitS;
}

/** A link is listed at the lower of its ends, and a page does not say which that is. */
export function eachLinkBetween(
  graph: RoadGraph,
  tail: number,
  head: number,
  taking: { timeS: number; toleranceS: number } | undefined,
  visit: (link: Link) => void,
): void {
  for (let flag = RISE_UP; flag <= RISE_DOWN; flag++) {
    const lower = flag === RISE_UP ? tail : head;
    const higher = flag === RISE_UP ? head : tail;
    const page = graph.page(lower >> NODE_BITS);
    const { rises, firstRises, riseTimes, riseUnitS } = page;
    const leastTime = taking ? (taking.timeS - taking.toleranceS) / riseUnitS - 1 : 0;
    const mostTime = taking ? (taking.timeS + taking.toleranceS) / riseUnitS + 1 : Infinity;
    const end = firstRises[(lower & NODE_MASK) + 1];
    for (let index = firstRises[lower & NODE_MASK]; index < end; index++) {
      const time = riseTimes[index];
      if (time < leastTime || time > mostTime || !(rises[index] & flag)) continue;
      if (absoluteNode(page, rises[index] >> RISE_FLAG_BITS) === higher) visit({ lower, index, flag });
    }
  }
}

/** A shortcut joins two links at their lower end, and is known by taking as long as both. */
export function eachShortcutOver(
  graph: RoadGraph,
  { lower, index, flag }: Link,
  visit: (link: Link) => void,
): void {
  const page = graph.page(lower >> NODE_BITS);
  const { rises, firstRises, riseTimes, riseUnitS } = page;
  const end = absoluteNode(page, rises[index] >> RISE_FLAG_BITS);
  for (let i = firstRises[lower & NODE_MASK]; i < firstRises[(lower & NODE_MASK) + 1]; i++) {
    const otherEnd = absoluteNode(page, rises[i] >> RISE_FLAG_BITS);
    if (!(rises[i] & (RISE_UP + RISE_DOWN - flag)) || otherEnd === end) continue;
    const timeS = (riseTimes[index] + riseTimes[i]) * riseUnitS;
    const taking = { timeS, toleranceS: TIME_TOLERANCE * timeS + riseUnitS };
    if (flag === RISE_UP) eachLinkBetween(graph, otherEnd, end, taking, visit);
    else eachLinkBetween(graph, end, otherEnd, taking, visit);
  }
}

/**
 * By node, the links that lead up to it, which the pages list only at their lower ends. Each link is two
 * numbers: the lower node, and the index of the rise in its page.
 */
export type LinksFromBelow = Map<number, number[]>;

export function listLinksUp(graph: RoadGraph, lower: number, links: LinksFromBelow): void {
  const page = graph.page(lower >> NODE_BITS);
  const { rises, firstRises } = page;
  for (let i = firstRises[lower & NODE_MASK], end = firstRises[(lower & NODE_MASK) + 1]; i < end; i++) {
    if (!(rises[i] & RISE_UP)) continue;
    const higher = absoluteNode(page, rises[i] >> RISE_FLAG_BITS);
    const known = links.get(higher);
    if (known) known.push(lower, i);
    else links.set(higher, [lower, i]);
  }
}
