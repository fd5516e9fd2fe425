import { METRES_PER_DEGREE, spanM } from "../../geo/coordinates";
import { latToUnits, lonToUnits, NODE_BITS, NODE_MASK, UNITS_PER_DEGREE } from "../../map-package/road-page";
import type { RoadGraph } from "../road-graph";
import { ListsByNumber } from "./lists-by-number";
import type { Obstacle } from "./obstacles";

/** A way round an obstacle is sought on the nearest pages: those of some towns, or of a city's district. */
const ZONE = { leastPages: 16, mostPages: 64, radiusUnits: (6000 * UNITS_PER_DEGREE) / METRES_PER_DEGREE };
/** Past this, the minutes that a whole district could save matter less and less. */
const LONG_TRIP_S = 3 * 3600;
/** A road matters as far from an obstacle as town traffic gets in the road's reach, and a block more. */
const ZONE_REACH = { speedMps: 15, extraM: 200, arcLengths: 3 };

interface Zone {
  obstacle: Obstacle;
  pageIds: number[];
  /** The far ends of the obstacle's links that have no other way yet. The zone is shut while there are none. */
  awaited: Set<number>;
}

/** Where a detour search leaves the hierarchy for the real roads. */
export class DetourZones {
  private readonly byObstacle = new Map<Obstacle, Zone>();
  private readonly byPage = new ListsByNumber<Zone>();
  private readonly byAwaitedNode = new ListsByNumber<Zone>();

  private readonly mostPages: number;

  constructor(
    private readonly graph: RoadGraph,
    tripS: number,
  ) {
    this.mostPages = Math.ceil(ZONE.mostPages * Math.min(1, LONG_TRIP_S / tripS));
  }

  /** Opens an obstacle's zone until `node` is reached. Returns the pages that this opens. */
  openUntil(obstacle: Obstacle, node: number): readonly number[] {
    const zone = this.byObstacle.get(obstacle) ?? this.addZone(obstacle);
    const wasShut = zone.awaited.size === 0;
    zone.awaited.add(node);
    this.byAwaitedNode.add(node, zone);
    return wasShut ? zone.pageIds : [];
  }

  reach(node: number): void {
    this.byAwaitedNode.get(node)?.forEach((zone) => zone.awaited.delete(node));
  }

  covers(roadNode: number): boolean {
    const zones = this.byPage.get(roadNode >> NODE_BITS);
    if (!zones) return false;
    const { lat, lon } = this.graph.position(roadNode);
    // A reach ends at a node, so a road between long arcs matters beyond it.
    const { firstArcs, lengthsDm } = this.graph.page(roadNode >> NODE_BITS);
    let longestDm = 0;
    for (let i = firstArcs[roadNode & NODE_MASK]; i < firstArcs[(roadNode & NODE_MASK) + 1]; i++)
      if (lengthsDm[i] > longestDm) longestDm = lengthsDm[i];
    const reachM =
      ZONE_REACH.speedMps * this.graph.reachS(roadNode) +
      ZONE_REACH.extraM +
      (ZONE_REACH.arcLengths * longestDm) / 10;
    return zones.some(
      ({ awaited, obstacle: { center, radiusM } }) =>
        awaited.size > 0 && spanM(center.lat, center.lon, lat, lon) < radiusM + reachM,
    );
  }

  private addZone(obstacle: Obstacle): Zone {
    const { lat, lon } = obstacle.center;
    const nearest = (count: number, withinUnits?: number): number[] =>
      this.graph.store.pageBoxes.neighbors(lonToUnits(lon), latToUnits(lat), count, withinUnits);
    const district = nearest(this.mostPages, ZONE.radiusUnits);
    const pageIds = district.length >= ZONE.leastPages ? district : nearest(ZONE.leastPages);
    const zone = { obstacle, pageIds, awaited: new Set<number>() };
    this.byObstacle.set(obstacle, zone);
    for (const id of pageIds) this.byPage.add(id, zone);
    return zone;
  }
}
