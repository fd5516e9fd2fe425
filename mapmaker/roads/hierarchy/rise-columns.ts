import { type PageColumns, RISE_DOWN, RISE_FLAG_BITS, RISE_UP } from "@/lib/map-package/road-page";
import type { Hierarchy } from "./build-hierarchy";
import {
  BASE,
  GATE_PENALTY_DS,
  GATES,
  HEAD,
  NEXT_IN,
  NEXT_OUT,
  NO_LINK,
  RUSH,
  TAIL,
  TOLL,
  UNPAVED,
} from "./shortcut-graph";

interface Rise {
  higher: number;
  directions: number;
  /** Time, rush, toll and unpaved. */
  costsDs: number[];
  gates: number;
}

/** The two directions of a road share a rise when they cost the same to within this. */
const MERGE_TOLERANCE = 0.002;

function risesOf({ graph, storedIds }: Hierarchy, node: number): Rise[] {
  const { links } = graph;
  const rises: Rise[] = [];
  const add = (link: number, end: number, direction: number): void => {
    const gates = links[link + GATES];
    const timeDs = links[link + BASE] - gates * GATE_PENALTY_DS;
    const costsDs = [timeDs, links[link + RUSH], links[link + TOLL], links[link + UNPAVED]];
    const higher = storedIds[links[link + end]];
    const twin = rises.find(
      (rise) =>
        rise.higher === higher &&
        rise.gates === gates &&
        !(rise.directions & direction) &&
        rise.costsDs.every((cost, i) => Math.abs(cost - costsDs[i]) <= MERGE_TOLERANCE * timeDs),
    );
    if (twin) twin.directions |= direction;
    else rises.push({ higher, directions: direction, costsDs, gates });
  };
  for (let link = graph.firstOut[node]; link !== NO_LINK; link = links[link + NEXT_OUT])
    add(link, HEAD, RISE_UP);
  for (let link = graph.firstIn[node]; link !== NO_LINK; link = links[link + NEXT_IN])
    add(link, TAIL, RISE_DOWN);
  return rises;
}

/** Fills a page's rise columns for its nodes, and returns their unit in seconds. */
export function fillRiseColumns(
  hierarchy: Hierarchy,
  firstId: number,
  nodes: Iterable<number>,
  columns: PageColumns<number[]>,
  relativeNode: (id: number) => number,
): number {
  const rises: Rise[] = [];
  let id = firstId;
  for (const node of nodes) {
    const storedId = hierarchy.storedIds[node];
    if (storedId === id++) rises.push(...risesOf(hierarchy, node));
    else rises.push({ higher: storedId, directions: RISE_UP | RISE_DOWN, costsDs: [0, 0, 0, 0], gates: 0 });
    columns.firstRises.push(rises.length);
  }
  // The unit lets the longest time fit in 16 bits.
  const unitDs = Math.ceil(rises.reduce((most, rise) => Math.max(most, rise.costsDs[0]), 1) / (2 ** 16 - 1));
  const costColumns = [columns.riseTimes, columns.riseRushes, columns.riseTolls, columns.riseUnpaveds];
  for (const rise of rises) {
    columns.rises.push((relativeNode(rise.higher) << RISE_FLAG_BITS) | rise.directions);
    costColumns.forEach((column, i) => column.push(Math.round(rise.costsDs[i] / unitDs)));
    columns.riseGates.push(rise.gates);
  }
  return unitDs / 10;
}
