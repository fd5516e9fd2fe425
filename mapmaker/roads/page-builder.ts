import { measureLine } from "@/lib/geo/measured-line";
import { storeBearing, storeShape } from "@/lib/map-package/arc-shape";
import {
  emptyPageColumns,
  LINK_FLAG_BITS,
  LINK_HAS_SHAPE,
  LINK_IS_FORWARD,
  NODE_BITS,
  NODE_MASK,
  NODES_PER_PAGE,
  REACH_BASE,
  SLOT_BITS,
  type StoredPage,
  storePage,
  type TurnBan,
  unitsToLat,
  unitsToLon,
} from "@/lib/map-package/road-page";
import { utcOffsetMinAt } from "../speed-model/time-zone";
import type { ArcKinds } from "./arc-kinds";
import type { Hierarchy } from "./hierarchy/build-hierarchy";
import { fillRiseColumns } from "./hierarchy/rise-columns";
import { Numbering } from "./numbering";
import type { RoadCollector } from "./road-collector";
import { halvesLeaving, type Topology } from "./topology";

export interface CompiledRoads {
  roads: RoadCollector;
  topology: Topology;
  arcs: ArcKinds;
  bans: ReadonlyMap<number, TurnBan[]>;
  hierarchy: Hierarchy;
}

/** Lays out one page: road nodes with their arcs and rises, or upper nodes with their rises alone. */
export class PageBuilder {
  /** West, south, east and north of the page's nodes and forward arcs, in units. */
  readonly box: [number, number, number, number] = [Infinity, Infinity, 0, 0];
  private readonly columns = emptyPageColumns();
  private readonly foreignNodes = new Numbering<number, number>();
  private readonly styles = new Numbering<void, number>();
  private readonly texts = new Numbering<string, number>();
  private readonly bans: TurnBan[] = [];

  constructor(
    private readonly compiled: CompiledRoads,
    private readonly pageId: number,
  ) {}

  build(): StoredPage {
    const { topology, hierarchy } = this.compiled;
    const { columns } = this;
    const firstId = this.pageId << NODE_BITS;
    const upperIndex = firstId - hierarchy.firstUpperId;
    const nodes =
      upperIndex >= 0
        ? [...hierarchy.upperNodes.subarray(upperIndex, upperIndex + NODES_PER_PAGE)]
        : Array.from(
            { length: Math.min(NODES_PER_PAGE, topology.nodeCount - firstId) },
            (_, i) => firstId + i,
          );
    const cornerLat = Math.min(...nodes.map((node) => topology.nodeLats[node]));
    const cornerLon = Math.min(...nodes.map((node) => topology.nodeLons[node]));
    if (upperIndex >= 0) columns.roadNodes = nodes;
    else for (const node of nodes) this.addNode(node, cornerLat, cornerLon);

    const riseUnitS = fillRiseColumns(hierarchy, firstId, nodes, columns, (id) => this.relativeNode(id));
    columns.foreignNodes = this.foreignNodes.values;
    const middle = nodes[nodes.length >> 1];
    const utcOffsetMin = utcOffsetMinAt(
      unitsToLat(topology.nodeLats[middle]),
      unitsToLon(topology.nodeLons[middle]),
    );
    return storePage(
      { cornerLat, cornerLon, utcOffsetMin, riseUnitS },
      columns,
      this.texts.values,
      this.bans,
    );
  }

  private relativeNode(id: number): number {
    return id >> NODE_BITS === this.pageId
      ? id & NODE_MASK
      : NODES_PER_PAGE + this.foreignNodes.numberOf(id, () => id);
  }

  private addNode(node: number, cornerLat: number, cornerLon: number): void {
    const { topology, hierarchy } = this.compiled;
    const { columns } = this;
    this.widenBox(topology.nodeLats[node], topology.nodeLons[node]);
    columns.nodeLats.push(topology.nodeLats[node] - cornerLat);
    columns.nodeLons.push(topology.nodeLons[node] - cornerLon);
    columns.reaches.push(Math.ceil(Math.log(1 + hierarchy.reachesS[node]) / Math.log(REACH_BASE)));
    for (const half of halvesLeaving(topology, node)) this.addArc(half);
    columns.firstArcs.push(columns.links.length);
    columns.firstShapeBytes.push(columns.shapeBytes.length);
  }

  private addArc(half: number): void {
    const { roads, topology, bans } = this.compiled;
    const { columns } = this;
    const [lats, lons] = [roads.pointLats.view(), roads.pointLons.view()].map((all) => {
      const points: number[] = [];
      const step = half & 1 ? -1 : 1;
      for (let i = topology.tailPoints[half]; i !== topology.tailPoints[half ^ 1] + step; i += step)
        points.push(all[i]);
      return points;
    });
    let flags = 0;
    if ((half & 1) === 0) {
      flags = lats.length > 2 ? LINK_IS_FORWARD | LINK_HAS_SHAPE : LINK_IS_FORWARD;
      if (lats.length > 2) storeShape(columns.shapeBytes, lats, lons);
      lats.forEach((lat, i) => this.widenBox(lat, lons[i]));
    }
    const twin = (this.relativeNode(topology.tails[half ^ 1]) << SLOT_BITS) | topology.slots[half ^ 1];
    columns.links.push((twin << LINK_FLAG_BITS) | flags);
    columns.bearings.push(storeBearing(measureLine(lats.map(unitsToLat), lons.map(unitsToLon))));
    columns.lengthsDm.push(topology.lengthsDm[half >> 1]);
    columns.styles.push(this.styleOf(half));
    this.bans.push(...(bans.get(half) ?? []));
  }

  private styleOf(half: number): number {
    const { roads, arcs } = this.compiled;
    const kindId = arcs.kindIds[half];
    const textId = arcs.textIds[half];
    return this.styles.numberOf(textId * arcs.kinds.length + kindId, () => {
      this.columns.kindIds.push(kindId);
      this.columns.textIndexes.push(this.texts.numberOf(textId, () => roads.texts.values[textId]));
    });
  }

  private widenBox(lat: number, lon: number): void {
    const { box } = this;
    box[0] = Math.min(box[0], lon);
    box[1] = Math.min(box[1], lat);
    box[2] = Math.max(box[2], lon);
    box[3] = Math.max(box[3], lat);
  }
}
