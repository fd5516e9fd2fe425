import { distanceM, type LatLon } from "../../geo/coordinates";
import { lineLengthM, lineThrough, pointsBetween } from "../../geo/measured-line";
import { type ArcKind, readArcKind, storeArcTexts } from "../../map-package/arc-kind";
import { storeBearing } from "../../map-package/arc-shape";
import type { MapChange } from "../../map-package/map-change";
import { ROAD_CLASSES, type RoadClass } from "../../map-package/road";
import {
  arcIndex,
  emptyPageColumns,
  latToUnits,
  LINK_FLAG_BITS,
  LINK_HAS_SHAPE,
  LINK_IS_FORWARD,
  lonToUnits,
  NODE_BITS,
  NODE_MASK,
  NODES_PER_PAGE,
  readPage,
  RISE_DOWN,
  RISE_FLAG_BITS,
  RISE_UP,
  SLOT_BITS,
  SLOT_MASK,
  storePage,
} from "../../map-package/road-page";
import { edgesNear } from "../nearby-edges";
import type { RoadGraph } from "../road-graph";
import { addKind, pageIdOfArc, setBans, setStyle, withValue } from "./graph-editing";

const JOIN_RADIUS_M = 60;
/** An end this near a junction joins there, and cuts no road. */
const AT_JUNCTION_M = 12;
const RISE_UNIT_S = 0.1;
const NEW_ROAD_KMH: Partial<Record<RoadClass, number>> = {
  motorway: 90,
  trunk: 65,
  primary: 50,
  secondary: 42,
  tertiary: 35,
};
const STREET_KMH = 25;
const UNPAVED_KMH = 35;
export const LIMIT_SHARE = 0.8;

type NewRoad = Extract<MapChange, { type: "newRoad" }>;

/** Adds a node in a page of its own, below the given neighbours in the hierarchy. */
function addNode(
  graph: RoadGraph,
  at: LatLon,
  radiusM: number,
  rises: { node: number; flag: number; timeS: number }[],
): number {
  const id = graph.pageCount;
  const columns = emptyPageColumns();
  Object.assign(columns, { nodeLats: [0], nodeLons: [0], reaches: [255], firstRises: [0, rises.length] });
  rises.forEach(({ node, flag, timeS }, i) => {
    columns.foreignNodes.push(node);
    columns.rises.push(((NODES_PER_PAGE + i) << RISE_FLAG_BITS) | flag);
    columns.riseTimes.push(Math.round(timeS / RISE_UNIT_S));
    for (const column of [columns.riseRushes, columns.riseTolls, columns.riseUnpaveds, columns.riseGates])
      column.push(0);
  });
  const header = {
    cornerLat: latToUnits(at.lat),
    cornerLon: lonToUnits(at.lon),
    utcOffsetMin: 0,
    riseUnitS: RISE_UNIT_S,
  };
  const stored = storePage(header, columns, [], []);
  graph.edits.addedPages.push(() => ({ ...readPage(id, stored), firstArcs: new Uint32Array(2) }));
  graph.edits.outgrownPages.push({ id, center: at, radiusM });
  return id << NODE_BITS;
}

/** Makes room for one more arc at a node. */
function addSlot(graph: RoadGraph, node: number): number {
  const degree = graph.arcsLeaving(node).length;
  graph.editPage(node >> NODE_BITS, (page) => {
    const next = (node & NODE_MASK) + 1;
    const [index, arcCount] = [page.firstArcs[next], page.links.length];
    for (const name of ["links", "bearings", "lengthsDm", "styles"] as const) {
      page[name] = withValue(page[name], arcCount, arcCount, 0)
        .copyWithin(index + 1, index)
        .fill(0, index, index + 1);
    }
    page.firstArcs = Uint32Array.from(page.firstArcs, (first, i) => (i >= next ? first + 1 : first));
  });
  return (node << SLOT_BITS) | degree;
}

/** Makes two arcs each other's twins, along the given points. */
function joinArcs(
  graph: RoadGraph,
  arcs: [number, number],
  points: readonly LatLon[],
  kinds: ArcKind[],
  texts: string[],
): void {
  graph.edits.shapes.set(arcs[0], points.slice(1, -1));
  arcs.forEach((arc, side) => {
    const twin = arcs[1 - side];
    const line = lineThrough(side === 0 ? points : [...points].reverse());
    const kindId = addKind(graph, kinds[side]);
    graph.editPage(pageIdOfArc(arc), (page) => {
      const [index, arcCount, foreign] = [arcIndex(page, arc), page.links.length, page.foreignNodes.length];
      const link = ((NODES_PER_PAGE + foreign) << SLOT_BITS) | (twin & SLOT_MASK);
      // The stored shape stays marked, so that the shapes after it are still found.
      const flags = (page.links[index] & LINK_HAS_SHAPE) | (side === 0 ? LINK_IS_FORWARD : 0);
      page.foreignNodes = withValue(page.foreignNodes, foreign, foreign, twin >> SLOT_BITS);
      page.links = withValue(page.links, arcCount, index, (link << LINK_FLAG_BITS) | flags);
      page.bearings = withValue(page.bearings, arcCount, index, storeBearing(line));
      page.lengthsDm = withValue(
        page.lengthsDm,
        arcCount,
        index,
        Math.max(1, Math.round(10 * lineLengthM(line))),
      );
      setStyle(page, index, kindId, texts[side]);
    });
  });
}

/** Cuts the road of a forward arc in two, and returns the node between them. */
function splitEdge(graph: RoadGraph, forward: number, alongM: number, radiusM: number): number {
  const arcs = [forward, graph.twin(forward)];
  const line = graph.line(forward);
  const halves = [pointsBetween(line, 0, alongM), pointsBetween(line, alongM, lineLengthM(line))];
  const lengthsM = [alongM, lineLengthM(line) - alongM];
  const kinds = arcs.map((arc) => graph.kind(arc));
  const texts = arcs.map((arc) => storeArcTexts(graph.road(arc)));
  const bans = arcs.map((arc) => graph.bansStartingWith(arc));
  const rises = arcs.flatMap((arc, side) =>
    [RISE_DOWN, RISE_UP].flatMap((flag) => {
      const kind = kinds[flag === RISE_DOWN ? side : 1 - side];
      return kind.isOpen
        ? [{ node: arc >> SLOT_BITS, flag, timeS: (3.6 * lengthsM[side]) / kind.freeFlowKmh }]
        : [];
    }),
  );
  const node = addNode(graph, halves[1][0], Math.max(radiusM, lengthsM[1]), rises);
  const onward = [addSlot(graph, node), addSlot(graph, node)];
  const [plainForward, plainBack] = kinds.map((kind) => ({
    ...kind,
    endFeature: undefined,
    delayS: 0,
    gateCount: 0,
  }));
  joinArcs(graph, [arcs[0], onward[1]], halves[0], [plainForward, kinds[1]], texts);
  joinArcs(graph, [onward[0], arcs[1]], halves[1], [kinds[0], plainBack], texts);
  // A ban at either junction now starts with the piece that reaches it.
  bans.forEach((list, side) => {
    if (list.length === 0) return;
    setBans(graph, arcs[side], []);
    setBans(
      graph,
      onward[side],
      list.map((ban) => ({ ...ban, arcs: [onward[side], ...ban.arcs.slice(1)] })),
    );
  });
  return node;
}

function nodeToJoin(graph: RoadGraph, point: LatLon, radiusM: number): number | undefined {
  const hit = edgesNear(graph, point, JOIN_RADIUS_M)[0];
  if (!hit) return undefined;
  const nearest = hit.share < 0.5 ? hit.arc >> SLOT_BITS : graph.head(hit.arc);
  const hasRoom = graph.arcsLeaving(nearest).length < SLOT_MASK;
  return hasRoom && distanceM(graph.position(nearest), hit) < AT_JUNCTION_M
    ? nearest
    : splitEdge(graph, hit.arc, hit.alongM, radiusM);
}

function kindsFor({ attrs }: NewRoad, neighbour: ArcKind): ArcKind[] {
  const roadClass = attrs.roadClass ?? "residential";
  const usualKmh = attrs.limitKmh ? LIMIT_SHARE * attrs.limitKmh : (NEW_ROAD_KMH[roadClass] ?? STREET_KMH);
  const freeFlowKmh = Math.min(usualKmh, attrs.unpaved ? UNPAVED_KMH : Infinity);
  const { profileId, utcOffsetMin, network } = neighbour;
  const plain = readArcKind([
    0,
    ROAD_CLASSES.indexOf(roadClass),
    attrs.limitKmh ?? 0,
    0,
    freeFlowKmh,
    profileId,
    utcOffsetMin,
    0,
    0,
    network,
    0,
  ]);
  return [true, !attrs.oneWay].map((isOpen) => ({
    ...plain,
    isOpen,
    isOneWay: !!attrs.oneWay,
    isUnpaved: !!attrs.unpaved,
  }));
}

/** Joins a road to the nearest road at each end. An end with none nearby is a dead end. */
export function addNewRoad(graph: RoadGraph, change: NewRoad, points: readonly LatLon[]): void {
  const radiusM = lineLengthM(lineThrough(points)) + 2 * JOIN_RADIUS_M;
  const tips = [points[0], points[points.length - 1]];
  const joined = tips.map((tip) => nodeToJoin(graph, tip, radiusM));
  const anchor = joined[0] ?? joined[1];
  if (anchor === undefined || joined[0] === joined[1]) return;
  const kinds = kindsFor(change, graph.kind(anchor << SLOT_BITS));
  const timeS = (3.6 * radiusM) / kinds[0].freeFlowKmh;
  const nodes = joined.map(
    (node, end) =>
      node ?? addNode(graph, tips[end], radiusM, [{ node: anchor, flag: RISE_UP | RISE_DOWN, timeS }]),
  );
  const arcs: [number, number] = [addSlot(graph, nodes[0]), addSlot(graph, nodes[1])];
  const texts = storeArcTexts({ name: change.attrs.name });
  const path = [graph.position(nodes[0]), ...points.slice(1, -1), graph.position(nodes[1])];
  joinArcs(graph, arcs, path, kinds, [texts, texts]);
  graph.edits.outgrownPages.push({ id: nodes[0] >> NODE_BITS, center: path[0], radiusM });
  arcs.forEach(
    (arc, side) => kinds[side].isOpen && graph.edits.speedUps.push({ arcs: [arc], point: tips[side] }),
  );
}
