import fc from "fast-check";
import type { LatLon } from "../../geo/coordinates";
import type { MapChange, MapOverlays, TrafficIncident } from "../../map-package/map-change";
import type { PackageDatabase } from "../../map-package/package-database";
import { NODES_PER_PAGE } from "../../map-package/road-page";
import { finishWork } from "../../map-package/work";
import type { Leg } from "../leg";
import type { RoadGraph } from "../road-graph";
import { Router } from "../router";
import { searchLeg } from "../search-leg";
import { snap } from "../snapping";
import { TripCosts } from "../trip-costs";
import { breaksRule, referenceSearch } from "./reference-search";

const RUSH_S = Date.parse("2027-01-06T18:00-03:00") / 1000;
const NIGHT_S = Date.parse("2027-01-06T03:00-03:00") / 1000;

const JAM = { arcCount: 12, delayS: 420 };

const CONDITIONS = [
  { name: "rush", departS: RUSH_S },
  { name: "night", departS: NIGHT_S },
  { name: "rush, avoid tolls", departS: RUSH_S, avoidTolls: true },
  { name: "night, avoid unpaved", departS: NIGHT_S, avoidUnpaved: true },
  { name: "rush, closures", departS: RUSH_S, overlay: "closures" as const },
  { name: "rush, jams", departS: RUSH_S, overlay: "jams" as const },
];

const search = (costs: TripCosts, leg: Leg) => finishWork(searchLeg(costs, leg)).path;

export function seededLegs(graph: RoadGraph, count: number, seed: number) {
  const nodeCount = (graph.store.pageBoxes.numItems - 1) * NODES_PER_PAGE;
  const spotsAt = (node: number) => snap(graph, { point: graph.position(node) })!.spots;
  const anyNode = fc.noBias(fc.nat(nodeCount - 1));
  const trips = fc.sample(fc.tuple(anyNode, anyNode), { seed, numRuns: count });
  return trips.map(([from, to]) => ({ starts: spotsAt(from), ends: spotsAt(to) }));
}

export function closureAt({ lat, lon }: LatLon): MapChange {
  const geometry = { type: "Point" as const, coordinates: [lon, lat] };
  return { id: `${lat},${lon}`, publishedDate: "2027-01-05", type: "roadClosed", geometry, attrs: {} };
}

/** Closes a leg's own route, if it has one. */
export function closureHalfway(graph: RoadGraph, leg: Leg): MapChange[] {
  const arcs = search(new TripCosts(graph, false, false), leg)?.arcs;
  if (!arcs) return [];
  const { lats, lons } = graph.line(arcs[arcs.length >> 1]);
  return [closureAt({ lat: (lats[0] + lats[1]) / 2, lon: (lons[0] + lons[1]) / 2 })];
}

/** Jams some blocks of a leg's own route, from a third of the way on. */
function jamOn(graph: RoadGraph, leg: Leg): TrafficIncident {
  const arcs = search(new TripCosts(graph, false, false), leg)?.arcs ?? [];
  const segmentIds = arcs
    .slice(arcs.length / 3)
    .slice(0, JAM.arcCount)
    .map((arc) => String(graph.segmentId(arc)));
  return { id: segmentIds.join(), segmentIds, delayS: JAM.delayS, validUntil: "2027-01-08T00:00Z" };
}

/** Routes seeded random trips under each condition, and gives each cost as a multiple of the reference's. */
export function compareWithReference(database: PackageDatabase, tripCount: number, seed: number) {
  const router = new Router(database);
  const { graph } = router;
  const legs = seededLegs(graph, tripCount, seed);
  const changes = legs.flatMap((leg) => closureHalfway(graph, { ...leg, departS: RUSH_S }));
  const incidents = legs.map((leg) => jamOn(graph, { ...leg, departS: RUSH_S }));
  const graphWith = (overlays: MapOverlays): RoadGraph => {
    finishWork(router.setOverlays(overlays));
    return router.graph;
  };
  const overlaid = {
    closures: graphWith({ changes, incidents: [] }),
    jams: graphWith({ changes: [], incidents }),
  };

  return CONDITIONS.flatMap(({ name, departS, avoidTolls = false, avoidUnpaved = false, overlay }) => {
    const costs = new TripCosts(overlay ? overlaid[overlay] : graph, avoidTolls, avoidUnpaved);
    return legs.map((ends) => {
      const leg = { ...ends, departS };
      const [ours, best] = [search(costs, leg), referenceSearch(costs, leg)];
      const ratio = ours && best ? (ours.costS + 1) / (best.costS + 1) : ours === best ? 1 : Infinity;
      return { condition: name, ratio, isFound: !!ours, breaksRule: !!ours && breaksRule(costs, ours.arcs) };
    });
  });
}
