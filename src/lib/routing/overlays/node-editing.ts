import type { LatLon } from "../../geo/coordinates";
import { lineLengthM, lineThrough, pointsBetween } from "../../geo/measured-line";
import { type ArcKind, storeArcTexts } from "../../map-package/arc-kind";
import { storeBearing } from "../../map-package/arc-shape";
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
import type { RoadGraph } from "../road-graph";
import { addKind, pageIdOfArc, setBans, setStyle, withValue } from "./graph-editing";

const RISE_UNIT_S = 0.1;

/** Adds a node in a page of its own, below the given neighbours in the hierarchy. */
export function addNode(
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
export function addSlot(graph: RoadGraph, node: number): number {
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
export function joinArcs(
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
export function splitEdge(graph: RoadGraph, forward: number, alongM: number, radiusM: number): number {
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
