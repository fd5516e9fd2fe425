import type { LatLon } from "../geo/coordinates";
import { type MeasuredLine, measureLine } from "../geo/measured-line";
import { type ArcKind, type ArcRoad, readArcRoad } from "../map-package/arc-kind";
import { appendShape } from "../map-package/arc-shape";
import {
  absoluteNode,
  arcIndex,
  BEARING_STEP_DEG,
  LINK_HAS_SHAPE,
  LINK_IS_FORWARD,
  NODE_BITS,
  NODE_MASK,
  pageBans,
  pageTexts,
  REACH_BASE,
  RISE_FLAG_BITS,
  type RoadPage,
  SLOT_BITS,
  type TurnBan,
  twinAt,
  unitsToLat,
  unitsToLon,
} from "../map-package/road-page";
import type { RoadStore } from "../map-package/road-store";
import { Core } from "./estimates/core";
import { Obstacles } from "./estimates/obstacles";
import { PageCache } from "./page-cache";

const REACHES_S = Array.from({ length: 256 }, (_, steps) => REACH_BASE ** steps);

export type PageEdit = (page: RoadPage) => void;

/** What overlays have changed. Edits are made again each time their page is read. */
interface GraphEdits {
  byPage: Map<number, PageEdit[]>;
  addedPages: (() => RoadPage)[];
  /** Pages with added roads, which lie within the circle but maybe outside the page's box. */
  outgrownPages: { id: number; center: LatLon; radiusM: number }[];
  addedKinds: ArcKind[];
  /** The points between the nodes of a forward arc. */
  shapes: Map<number, readonly LatLon[]>;
  /** Runs of arcs that are quicker than the hierarchy knows. */
  speedUps: { arcs: readonly number[]; point: LatLon }[];
}

/** The road graph of a package with its overlays, read page by page through a bounded cache. */
export class RoadGraph {
  readonly cache: PageCache;
  private readonly pages: (RoadPage | undefined)[];
  private readonly kinds: (ArcKind | undefined)[];

  constructor(
    readonly store: RoadStore,
    readonly edits: GraphEdits = {
      byPage: new Map(),
      addedPages: [],
      outgrownPages: [],
      addedKinds: [],
      shapes: new Map(),
      speedUps: [],
    },
    readonly obstacles = new Obstacles(new Core(store)),
  ) {
    this.cache = new PageCache(store.pageCount);
    this.pages = this.cache.pages;
    this.kinds = new Array<ArcKind | undefined>(store.kindCount);
  }

  /** A copy to edit, while searches go on in this one. */
  fork(): RoadGraph {
    const { byPage, addedPages, outgrownPages, addedKinds, shapes, speedUps } = this.edits;
    return new RoadGraph(
      this.store,
      {
        byPage: new Map([...byPage].map(([id, pageEdits]) => [id, [...pageEdits]])),
        addedPages: [...addedPages],
        outgrownPages: [...outgrownPages],
        addedKinds: [...addedKinds],
        shapes: new Map(shapes),
        speedUps: [...speedUps],
      },
      this.obstacles.fork(),
    );
  }

  editPage(id: number, edit: PageEdit): void {
    const { byPage } = this.edits;
    if (!byPage.get(id)?.push(edit)) byPage.set(id, [edit]);
    const page = this.pages[id];
    if (page) edit(page);
  }

  get pageCount(): number {
    return this.store.pageCount + this.edits.addedPages.length;
  }

  page(id: number): RoadPage {
    return this.pages[id] ?? this.load(id);
  }

  pageOfArc(arc: number): RoadPage {
    return this.page(arc >> (SLOT_BITS + NODE_BITS));
  }

  kindAt(page: RoadPage, index: number): ArcKind {
    const id = page.kindIds[page.styles[index]];
    return this.kinds[id] ?? this.loadKind(id);
  }

  textsAt(page: RoadPage, index: number): string {
    return pageTexts(page)[page.textIndexes[page.styles[index]]];
  }

  roadAt(page: RoadPage, index: number): ArcRoad {
    return (page.roads[page.styles[index]] ??= readArcRoad(
      this.kindAt(page, index),
      this.textsAt(page, index),
    ));
  }

  kind(arc: number): ArcKind {
    const page = this.pageOfArc(arc);
    return this.kindAt(page, arcIndex(page, arc));
  }

  road(arc: number): ArcRoad {
    const page = this.pageOfArc(arc);
    return this.roadAt(page, arcIndex(page, arc));
  }

  twin(arc: number): number {
    const page = this.pageOfArc(arc);
    return twinAt(page, arcIndex(page, arc));
  }

  head(arc: number): number {
    return this.twin(arc) >> SLOT_BITS;
  }

  lengthM(arc: number): number {
    const page = this.pageOfArc(arc);
    return page.lengthsDm[arcIndex(page, arc)] / 10;
  }

  arcsLeaving(node: number): number[] {
    const { firstArcs } = this.page(node >> NODE_BITS);
    const arcs: number[] = [];
    const degree = firstArcs[(node & NODE_MASK) + 1] - firstArcs[node & NODE_MASK];
    for (let slot = 0; slot < degree; slot++) arcs.push((node << SLOT_BITS) | slot);
    return arcs;
  }

  /** How far a car turns from one arc into the next, to either side. */
  bendDeg(from: number, to: number): number {
    const [backStep, toStep] = [this.twin(from), to].map((arc) => {
      const page = this.pageOfArc(arc);
      return page.bearings[arcIndex(page, arc)];
    });
    return Math.abs(((toStep - backStep) & 255) - 128) * BEARING_STEP_DEG;
  }

  /** The road node that an id of the hierarchy stands for. */
  roadNode(storedId: number): number {
    const page = this.page(storedId >> NODE_BITS);
    return page.roadNodes.length > 0 ? page.roadNodes[storedId & NODE_MASK] : storedId;
  }

  /** The id under which the hierarchy lists a road node's links. */
  storedId(node: number): number {
    const page = this.page(node >> NODE_BITS);
    const first = page.firstRises[node & NODE_MASK];
    if (page.firstRises[(node & NODE_MASK) + 1] !== first + 1 || page.riseTimes[first] > 0) return node;
    const higher = absoluteNode(page, page.rises[first] >> RISE_FLAG_BITS);
    return this.roadNode(higher) === node ? higher : node;
  }

  /** How far from both ends of a fastest route a node can lie. */
  reachS(node: number): number {
    return REACHES_S[this.page(node >> NODE_BITS).reaches[node & NODE_MASK]];
  }

  bansStartingWith(arc: number): TurnBan[] {
    return pageBans(this.pageOfArc(arc)).filter((ban) => ban.arcs[0] === arc);
  }

  isForward(arc: number): boolean {
    const page = this.pageOfArc(arc);
    return (page.links[arcIndex(page, arc)] & LINK_IS_FORWARD) > 0;
  }

  /** An arc's public name, whose last bit is its direction. */
  segmentId(arc: number): number {
    return this.isForward(arc) ? 2 * arc : 2 * this.twin(arc) + 1;
  }

  arcOfSegment(segmentId: number): number {
    return segmentId & 1 ? this.twin(segmentId >> 1) : segmentId >> 1;
  }

  position(node: number): LatLon {
    const page = this.page(node >> NODE_BITS);
    return {
      lat: unitsToLat(page.cornerLat + page.nodeLats[node & NODE_MASK]),
      lon: unitsToLon(page.cornerLon + page.nodeLons[node & NODE_MASK]),
    };
  }

  /** Appends an arc's points after its first. */
  appendPoints(arc: number, lats: number[], lons: number[]): void {
    const page = this.pageOfArc(arc);
    const index = arcIndex(page, arc);
    const twin = twinAt(page, index);
    const twinPage = this.pageOfArc(twin);
    if (page.links[index] & LINK_IS_FORWARD) {
      this.appendInnerPoints(page, arc, lats, lons);
    } else {
      let low = lats.length;
      this.appendInnerPoints(twinPage, twin, lats, lons);
      for (let high = lats.length - 1; low < high; low++, high--) {
        const lat = lats[low];
        const lon = lons[low];
        lats[low] = lats[high];
        lons[low] = lons[high];
        lats[high] = lat;
        lons[high] = lon;
      }
    }
    const head = (twin >> SLOT_BITS) & NODE_MASK;
    lats.push(unitsToLat(twinPage.cornerLat + twinPage.nodeLats[head]));
    lons.push(unitsToLon(twinPage.cornerLon + twinPage.nodeLons[head]));
  }

  line(arc: number): MeasuredLine {
    const tail = this.position(arc >> SLOT_BITS);
    const lats = [tail.lat];
    const lons = [tail.lon];
    this.appendPoints(arc, lats, lons);
    return measureLine(lats, lons);
  }

  private appendInnerPoints(page: RoadPage, forwardArc: number, lats: number[], lons: number[]): void {
    const edited = this.edits.shapes.get(forwardArc);
    if (edited) {
      for (const point of edited) {
        lats.push(point.lat);
        lons.push(point.lon);
      }
    } else if (page.links[arcIndex(page, forwardArc)] & LINK_HAS_SHAPE) {
      appendShape(page, forwardArc, lats, lons);
    }
  }

  private loadKind(id: number): ArcKind {
    if (id >= this.store.kindCount) return this.edits.addedKinds[id - this.store.kindCount];
    return (this.kinds[id] = this.store.kind(id));
  }

  private load(id: number): RoadPage {
    const { store, edits } = this;
    const page = id < store.pageCount ? store.page(id) : edits.addedPages[id - store.pageCount]();
    edits.byPage.get(id)?.forEach((edit) => edit(page));
    this.cache.add(page);
    return page;
  }
}
