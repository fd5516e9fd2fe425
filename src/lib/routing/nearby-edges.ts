import { distanceM, type LatLon, METRES_PER_DEGREE, metresPerDegreeLon } from "../geo/coordinates";
import { bearingAlongDeg, lineLengthM, type LineProjection, projectOnLine } from "../geo/measured-line";
import {
  latToUnits,
  LINK_IS_FORWARD,
  lonToUnits,
  type RoadPage,
  SLOT_BITS,
  UNITS_PER_DEGREE,
} from "../map-package/road-page";
import type { RoadGraph } from "./road-graph";

/** The spot nearest to a point on the road between two nodes, as seen along its forward arc. */
export interface EdgeHit extends LineProjection {
  arc: number;
  share: number;
  bearingDeg: number;
}

/** Nearest first. */
export function edgesNear(graph: RoadGraph, point: LatLon, radiusM: number): EdgeHit[] {
  const lat = latToUnits(point.lat);
  const lon = lonToUnits(point.lon);
  const northDmPerUnit = (10 * METRES_PER_DEGREE) / UNITS_PER_DEGREE;
  const eastDmPerUnit = (10 * metresPerDegreeLon(point.lat)) / UNITS_PER_DEGREE;
  const radiusDm = 10 * radiusM;
  const hits: EdgeHit[] = [];

  const scan = (page: RoadPage): void => {
    const { nodeLats, nodeLons, firstArcs, links, lengthsDm } = page;
    const south = page.cornerLat - lat;
    const west = page.cornerLon - lon;
    for (let node = 0, nodeCount = firstArcs.length - 1; node < nodeCount; node++) {
      const northDm = (south + nodeLats[node]) * northDmPerUnit;
      const eastDm = (west + nodeLons[node]) * eastDmPerUnit;
      const squaredDm = northDm * northDm + eastDm * eastDm;
      for (let index = firstArcs[node], end = firstArcs[node + 1]; index < end; index++) {
        // No part of a road is further from its node than it is long.
        const reachDm = lengthsDm[index] + radiusDm;
        if (reachDm * reachDm < squaredDm || !(links[index] & LINK_IS_FORWARD)) continue;
        const arc = ((page.firstNode + node) << SLOT_BITS) + index - firstArcs[node];
        const line = graph.line(arc);
        const spot = projectOnLine(line, point);
        if (spot.offsetM > radiusM) continue;
        const share = spot.alongM / (lineLengthM(line) || 1);
        hits.push(Object.assign(spot, { arc, share, bearingDeg: bearingAlongDeg(line, spot.alongM) }));
      }
    }
  };

  const latSpan = radiusDm / northDmPerUnit;
  const lonSpan = radiusDm / eastDmPerUnit;
  const box = [lon - lonSpan, lat - latSpan, lon + lonSpan, lat + latSpan] as const;
  const pageIds = new Set(graph.store.pageBoxes.search(...box));
  for (const outgrown of graph.edits.outgrownPages) {
    if (distanceM(outgrown.center, point) <= outgrown.radiusM + radiusM) pageIds.add(outgrown.id);
  }
  for (const id of pageIds) scan(graph.page(id));
  return hits.sort((a, b) => a.offsetM - b.offsetM);
}
