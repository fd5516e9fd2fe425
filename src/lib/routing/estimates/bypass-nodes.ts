import { METRES_PER_DEGREE, metresPerDegreeLon } from "../../geo/coordinates";
import {
  latToUnits,
  lonToUnits,
  NODE_BITS,
  NODE_MASK,
  type RoadPage,
  UNITS_PER_DEGREE,
} from "../../map-package/road-page";
import type { Work } from "../../map-package/work";
import type { RoadGraph } from "../road-graph";
import { longestRiseS } from "./links";
import type { Obstacle } from "./obstacles";

/** Those of several towns, or of a city's district. Beyond them, the core holds the ways round. */
const MAX_PAGES = 32;
const PAGES_PER_SLICE = 8;
/** Along the straight line. Links of a quarter hour run on highways, however slow the road that they start on. */
const LINK_SPEED_MPS = { least: 4, perS: 1 / 60, most: 22 };
/** A bypass node ranks below the blocked links, so its own links are hardly longer. */
const MAX_SPAN_FACTOR = 1.5;
const NORTH_M_PER_UNIT = METRES_PER_DEGREE / UNITS_PER_DEGREE;

function linkSpanM(timeS: number, roadKmh: number): number {
  const { least, perS, most } = LINK_SPEED_MPS;
  return timeS * Math.min(most, Math.max(least + perS * timeS, roadKmh / 3.6));
}

function fastestRoadKmh(graph: RoadGraph, page: RoadPage, place: number): number {
  let kmh = 0;
  for (let index = page.firstArcs[place]; index < page.firstArcs[place + 1]; index++)
    kmh = Math.max(kmh, graph.kindAt(page, index).freeFlowKmh);
  return kmh;
}

/** How far a node's longest link may run. */
function nodeSpanM(graph: RoadGraph, page: RoadPage, place: number): number {
  const { firstRises, riseTimes, firstNode } = page;
  // With one rise, a node is a dead end or has its links in the upper pages.
  const hasOwnLinks = firstRises[place + 1] > firstRises[place] + 1;
  if (!hasOwnLinks && riseTimes[firstRises[place]] > 0) return -Infinity;
  const node = graph.storedId(firstNode + place);
  const timeS = longestRiseS(graph.page(node >> NODE_BITS), node & NODE_MASK);
  return linkSpanM(timeS, fastestRoadKmh(graph, page, place));
}

/** By place, and 0 until worked out. The obstacles of a city all ask about the same few pages. */
const spansMByPage = new WeakMap<RoadPage, Float32Array>();

function bypassNodesOf(
  graph: RoadGraph,
  page: RoadPage,
  { center, radiusM }: Obstacle,
  withinM: number,
): number[] {
  const { nodeLats, nodeLons } = page;
  const count = page.firstArcs.length - 1;
  const spansM = spansMByPage.get(page) ?? new Float32Array(count);
  spansMByPage.set(page, spansM);
  const south = page.cornerLat - latToUnits(center.lat);
  const west = page.cornerLon - lonToUnits(center.lon);
  const eastMPerUnit = metresPerDegreeLon(center.lat) / UNITS_PER_DEGREE;
  const nodes: number[] = [];
  for (let place = 0; place < count; place++) {
    const northM = (south + nodeLats[place]) * NORTH_M_PER_UNIT;
    const eastM = (west + nodeLons[place]) * eastMPerUnit;
    const squaredM = northM * northM + eastM * eastM;
    if (squaredM > withinM * withinM) continue;
    const mostM = radiusM + (spansM[place] ||= nodeSpanM(graph, page, place));
    if (mostM >= 0 && squaredM <= mostM * mostM) nodes.push(graph.storedId(page.firstNode + place));
  }
  return nodes;
}

/**
 * The nodes at which a way round an obstacle may dip in the hierarchy. A node got no shortcut where a rival
 * path was as quick, and that path is no longer than two of its links. So the obstacle can have cut the rival
 * only if it lies within about the node's longest link: some hundred nodes, from alleys to highways.
 */
export function* findBypassNodes(graph: RoadGraph, obstacle: Obstacle): Work<number[]> {
  const { lat, lon } = obstacle.center;
  const withinM = obstacle.radiusM + MAX_SPAN_FACTOR * linkSpanM(obstacle.longestRiseS, 0);
  const pageIds = graph.store.pageBoxes.neighbors(
    lonToUnits(lon),
    latToUnits(lat),
    MAX_PAGES,
    withinM / NORTH_M_PER_UNIT,
  );
  const nodes = obstacle.nodes.slice();
  for (let i = 0; i < pageIds.length; i++) {
    if (i % PAGES_PER_SLICE === 0) yield;
    nodes.push(...bypassNodesOf(graph, graph.page(pageIds[i]), obstacle, withinM));
  }
  return nodes;
}
