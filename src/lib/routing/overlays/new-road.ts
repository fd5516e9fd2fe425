import { distanceM, type LatLon } from "../../geo/coordinates";
import { lineLengthM, lineThrough } from "../../geo/measured-line";
import { type ArcKind, readArcKind, storeArcTexts } from "../../map-package/arc-kind";
import { CLASS_SPEEDS, LIMIT_SHARE } from "../../map-package/class-speeds";
import type { MapChange } from "../../map-package/map-change";
import { ROAD_CLASSES } from "../../map-package/road";
import { NODE_BITS, RISE_DOWN, RISE_UP, SLOT_BITS, SLOT_MASK } from "../../map-package/road-page";
import { edgesNear } from "../nearby-edges";
import type { RoadGraph } from "../road-graph";
import { addNode, addSlot, joinArcs, splitEdge } from "./node-editing";

const JOIN_RADIUS_M = 60;
/** An end this near a junction joins there, and cuts no road. */
const AT_JUNCTION_M = 12;
const UNPAVED_KMH = 35;

type NewRoad = Extract<MapChange, { type: "newRoad" }>;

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
  const { townKmh, countryKmh } = CLASS_SPEEDS[roadClass];
  const usualKmh = attrs.limitKmh ? LIMIT_SHARE.town * attrs.limitKmh : (townKmh + countryKmh) / 2;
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
