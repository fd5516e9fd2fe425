import { METRES_PER_DEGREE, metresPerDegreeLon, type LatLon } from "@/lib/geo/coordinates";
import type { OsmMember, OsmNode, Tags } from "../osm/osm-elements";
import { PbfFileWriter } from "../osm/pbf-writer";

/** Metres east and north of the town's origin. */
export type Spot = readonly [eastM: number, northM: number];

/** A drawing board in metres. Lines that pass through the same spot share a node there. */
export class TownPlan {
  private readonly nodesBySpot = new Map<string, OsmNode>();
  private readonly ways: { id: number; tags: Tags; nodeIds: number[] }[] = [];
  private readonly relations: { id: number; tags: Tags; members: OsmMember[] }[] = [];

  constructor(private readonly origin: LatLon) {}

  point([eastM, northM]: Spot, tags: Tags = {}): number {
    const key = `${Math.round(eastM * 10)} ${Math.round(northM * 10)}`;
    const node = this.nodesBySpot.get(key) ?? {
      id: this.nodesBySpot.size + 1,
      lat: this.origin.lat + northM / METRES_PER_DEGREE,
      lon: this.origin.lon + eastM / metresPerDegreeLon(this.origin.lat),
      tags: {},
    };
    this.nodesBySpot.set(key, { ...node, tags: { ...node.tags, ...tags } });
    return node.id;
  }

  line(spots: readonly Spot[], tags: Tags): number {
    return this.ways.push({ id: this.ways.length + 1, tags, nodeIds: spots.map((spot) => this.point(spot)) });
  }

  rectangle([west, south]: Spot, [east, north]: Spot, tags: Tags): void {
    const corners: Spot[] = [
      [west, south],
      [east, south],
      [east, north],
      [west, north],
    ];
    this.line([...corners, corners[0]], tags);
  }

  relation(tags: Tags, members: OsmMember[]): void {
    this.relations.push({ id: this.relations.length + 1, tags, members });
  }

  save(file: string): void {
    const writer = new PbfFileWriter(file);
    for (const node of this.nodesBySpot.values()) writer.node(node);
    for (const way of this.ways) writer.way(way);
    for (const relation of this.relations) writer.relation(relation);
    writer.close();
  }
}

/** A closed ring, anticlockwise from its east point, as Brazil's roundabouts run. */
export function oval([eastM, northM]: Spot, eastRadiusM: number, northRadiusM: number): Spot[] {
  return Array.from({ length: 17 }, (_, i) => {
    const angle = ((i % 16) * Math.PI) / 8;
    return [eastM + eastRadiusM * Math.cos(angle), northM + northRadiusM * Math.sin(angle)];
  });
}

/** A smooth bend from one spot to another, pulled towards `corner`. */
export function bend(from: Spot, corner: Spot, to: Spot): Spot[] {
  return Array.from({ length: 9 }, (_, i) => {
    const t = i / 8;
    const along = (axis: 0 | 1) =>
      (1 - t) ** 2 * from[axis] + 2 * t * (1 - t) * corner[axis] + t * t * to[axis];
    return [along(0), along(1)];
  });
}
