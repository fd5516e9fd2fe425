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

/** Those of a dozen towns, or of a city's district. Beyond them, the core holds the ways round. */
const PAGE_COUNT = 32;
const SPANS = 1.5;
const PAGES_PER_SLICE = 8;

/** Links of a minute lie in towns, and those of a quarter hour on highways, whatever road they start on. */
const LINK_SPEED_MPS = { least: 4, perS: 1 / 60, most: 22 };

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

function addBypassNodes(
  graph: RoadGraph,
  page: RoadPage,
  { center, radiusM }: Obstacle,
  nodes: number[],
): void {
  const { nodeLats, nodeLons, firstRises, riseTimes, firstNode } = page;
  const south = page.cornerLat - latToUnits(center.lat);
  const west = page.cornerLon - lonToUnits(center.lon);
  const northMPerUnit = METRES_PER_DEGREE / UNITS_PER_DEGREE;
  const eastMPerUnit = metresPerDegreeLon(center.lat) / UNITS_PER_DEGREE;
  for (let place = 0, count = page.firstArcs.length - 1; place < count; place++) {
    const first = firstRises[place];
    let node = firstNode + place;
    let timeS: number;
    if (firstRises[place + 1] > first + 1) timeS = longestRiseS(page, place);
    else if (riseTimes[first] > 0) continue;
    else {
      node = graph.storedId(node);
      timeS = longestRiseS(graph.page(node >> NODE_BITS), node & NODE_MASK);
    }
    const northM = (south + nodeLats[place]) * northMPerUnit;
    const eastM = (west + nodeLons[place]) * eastMPerUnit;
    const squaredM = northM * northM + eastM * eastM;
    const mostM = radiusM + timeS * LINK_SPEED_MPS.most;
    if (squaredM > mostM * mostM) continue;
    if (Math.sqrt(squaredM) <= radiusM + linkSpanM(timeS, fastestRoadKmh(graph, page, place)))
      nodes.push(node);
  }
}

/**
 * The nodes at which a way round an obstacle may leave the hierarchy's links. A node got no shortcut where
 * a rival path was as quick, and that path is no longer than two of its links. So the obstacle can have cut
 * it only if it lies within about the node's longest link: a few hundred nodes, from alleys to highways.
 */
export function* findBypassNodes(graph: RoadGraph, obstacle: Obstacle): Work<number[]> {
  const { lat, lon } = obstacle.center;
  const nodes = obstacle.nodes.slice();
  const withinUnits =
    ((obstacle.radiusM + SPANS * linkSpanM(obstacle.longestRiseS, 0)) * UNITS_PER_DEGREE) / METRES_PER_DEGREE;
  const pageIds = graph.store.pageBoxes.neighbors(lonToUnits(lon), latToUnits(lat), PAGE_COUNT, withinUnits);
  for (let i = 0; i < pageIds.length; i++) {
    if (i % PAGES_PER_SLICE === 0) yield;
    addBypassNodes(graph, graph.page(pageIds[i]), obstacle, nodes);
  }
  return nodes;
}
