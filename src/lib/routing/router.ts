import type { LatLon } from "../geo/coordinates";
import type { MapOverlays } from "../map-package/map-change";
import type { PackageDatabase } from "../map-package/package-database";
import { RoadStore } from "../map-package/road-store";
import type { Work } from "../map-package/work";
import { findAlternatives, MAX_SLOWER_SHARE } from "./alternatives";
import { TripMemory } from "./estimates/trip-memory";
import { findPath } from "./find-path";
import { edgesNear } from "./nearby-edges";
import { applyChanges, applyIncidents } from "./overlays/apply-overlays";
import { arcsAlong } from "./overlays/line-matching";
import { buildRoadPath } from "./path-builder";
import { RoadGraph } from "./road-graph";
import type { NearbyRoad, PathRequest, RoadPath } from "./road-path";
import { TripCosts } from "./trip-costs";

/** Routing on one package. */
export class Router {
  graph: RoadGraph;
  /** The graph with the daily changes alone: traffic comes far more often, and is laid over a copy. */
  private changed: RoadGraph;
  private changesKey = "[]";
  private memory = new TripMemory();

  constructor(database: PackageDatabase) {
    this.graph = this.changed = new RoadGraph(new RoadStore(database));
  }

  *fastest(request: PathRequest): Work<RoadPath> {
    const costs = this.costsFor(request);
    return yield* buildRoadPath(
      costs.graph,
      yield* findPath(costs, request, this.memory),
      request.departAtMs,
    );
  }

  *alternatives(request: PathRequest, fastest: RoadPath): Work<RoadPath[]> {
    const costs = this.costsFor(request);
    const { graph } = costs;
    const { segments, durationS } = fastest;
    const arcs = segments.map(({ id }) => graph.arcOfSegment(id));
    const last = arcs.length - 1;
    const startShare = Math.max(0, 1 - segments[0].lengthM / graph.lengthM(arcs[0]));
    const endShare = Math.min(1, segments[last].lengthM / graph.lengthM(arcs[last]));
    const driven = { arcs, startShare, endShare, timeS: durationS, costS: durationS };
    const paths: RoadPath[] = [];
    for (const found of yield* findAlternatives(costs, driven, request.departAtMs / 1000)) {
      paths.push(yield* buildRoadPath(graph, found, request.departAtMs));
    }
    return paths.filter((path) => path.durationS <= (1 + MAX_SLOWER_SHARE) * durationS);
  }

  *setOverlays({ changes, incidents }: MapOverlays): Work<void> {
    const changesKey = JSON.stringify(changes);
    if (changesKey !== this.changesKey) {
      const changed = new RoadGraph(this.graph.store);
      yield* applyChanges(changed, changes);
      this.changed = changed.fork();
      this.changesKey = changesKey;
    }
    const graph = this.changed.fork();
    yield* applyIncidents(graph, incidents);
    if (!graph.obstacles.isEmpty) yield* graph.obstacles.core.linksFromBelow(graph);
    this.graph = graph;
    this.memory = new TripMemory();
  }

  segmentsAlong(line: readonly LatLon[]): string[] {
    const { graph } = this;
    const arcs = line.length > 1 ? arcsAlong(graph, line) : [];
    return arcs.filter((arc) => graph.kind(arc).isOpen).map((arc) => String(graph.segmentId(arc)));
  }

  roadsNear(point: LatLon, radiusM: number): NearbyRoad[] {
    const { graph } = this;
    return edgesNear(graph, point, radiusM).map(({ arc: forward, lat, lon, offsetM, bearingDeg }) => {
      const arc = graph.kind(forward).isOpen ? forward : graph.twin(forward);
      const turnDeg = arc === forward ? 0 : 180;
      return {
        lat,
        lon,
        offsetM,
        bearingDeg: (bearingDeg + turnDeg) % 360,
        segmentId: graph.segmentId(arc),
        road: graph.road(arc),
      };
    });
  }

  costsFor({ avoidTolls = false, avoidUnpaved = false }: PathRequest): TripCosts {
    return new TripCosts(this.graph, avoidTolls, avoidUnpaved);
  }
}
