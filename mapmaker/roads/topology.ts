import { spanM } from "@/lib/geo/coordinates";
import { SLOT_BITS, SLOTS_PER_NODE, unitsToLat, unitsToLon } from "@/lib/map-package/road-page";
import type { BuildContext } from "../package-part";
import type { DirectionRules } from "../road-rules/rules";
import { hilbertOrder } from "./hilbert-order";
import { IntList } from "./int-list";
import type { RoadCollector } from "./road-collector";

/**
 * The roads cut at their junctions. Edge `e` has the halves `2e`, along its way, and `2e + 1`,
 * against it, so a half's twin is `half ^ 1`. Nodes have their final ids.
 */
export interface Topology {
  nodeCount: number;
  nodeLats: Int32Array;
  nodeLons: Int32Array;
  /** By node, and one more: where its halves start in `halvesByNode`. */
  firstHalves: Int32Array;
  halvesByNode: Int32Array;
  /** By half: the node that it leaves, that node's point in the collector, and its slot there. */
  tails: Int32Array;
  tailPoints: Int32Array;
  slots: Uint8Array;
  /** By edge. */
  pieces: Int32Array;
  lengthsDm: Int32Array;
}

export function arcOfHalf({ tails, slots }: Topology, half: number): number {
  return (tails[half] << SLOT_BITS) | slots[half];
}

export function halvesLeaving({ firstHalves, halvesByNode }: Topology, node: number): Int32Array {
  return halvesByNode.subarray(firstHalves[node], firstHalves[node + 1]);
}

/** Looks up the rules for driving a half. */
export function directionReader(
  roads: RoadCollector,
  { pieces }: Topology,
): (half: number) => DirectionRules {
  const ruleIds = roads.ruleIds.view();
  return (half) => roads.rules.values[ruleIds[pieces[half >> 1]]][half & 1 ? "backward" : "forward"];
}

interface Edges {
  tails: Int32Array;
  tailPoints: Int32Array;
  pieces: Int32Array;
  nodePoints: Int32Array;
}

function cutIntoEdges(roads: RoadCollector, context: BuildContext): Edges {
  const pointNodes = roads.pointNodes.view();
  const [tails, tailPoints, pieces, nodePoints] = [0, 0, 0, 0].map(() => new IntList());
  const nodeAfterIndex = new Int32Array(roads.nodeUses.length);
  const degrees = new Uint8Array(2 * pointNodes.length);

  const addEnd = (point: number): void => {
    const index = pointNodes[point];
    let node = nodeAfterIndex[index] - 1;
    const isFull = node >= 0 && degrees[node] === SLOTS_PER_NODE;
    if (isFull) context.skip(`road past the ${SLOTS_PER_NODE}th at one junction`);
    // Each road that meets a bollard gets a dead end of its own there.
    if (node < 0 || isFull || roads.nodeRules.get(index)?.passage === "blocked") {
      node = nodePoints.length;
      nodePoints.push(point);
      if (!isFull) nodeAfterIndex[index] = node + 1;
    }
    degrees[node]++;
    tails.push(node);
    tailPoints.push(point);
  };
  const addEdge = (piece: number, from: number, to: number): void => {
    // A loop is cut in two, so that no edge starts and ends at one node.
    if (pointNodes[from] === pointNodes[to]) {
      addEdge(piece, from, (from + to) >> 1);
      addEdge(piece, (from + to) >> 1, to);
      return;
    }
    addEnd(from);
    addEnd(to);
    pieces.push(piece);
  };

  let start = 0;
  roads.endPoints.view().forEach((end, piece) => {
    for (let point = start + 1; point < end; point++) {
      if (roads.nodeUses[pointNodes[point]] < 2) continue;
      addEdge(piece, start, point);
      start = point;
    }
    start = end;
  });
  return {
    tails: tails.view(),
    tailPoints: tailPoints.view(),
    pieces: pieces.view(),
    nodePoints: nodePoints.view(),
  };
}

export function buildTopology(roads: RoadCollector, context: BuildContext): Topology {
  const { tails, tailPoints, pieces, nodePoints } = cutIntoEdges(roads, context);
  const [lats, lons] = [roads.pointLats.view(), roads.pointLons.view()];
  const nodeCount = nodePoints.length;
  const order = hilbertOrder(
    nodePoints.map((point) => lons[point]),
    nodePoints.map((point) => lats[point]),
  );
  const finalIds = new Int32Array(nodeCount);
  order.forEach((node, id) => (finalIds[node] = id));

  const firstHalves = new Int32Array(nodeCount + 1);
  const slots = new Uint8Array(tails.length);
  for (let half = 0; half < tails.length; half++) {
    tails[half] = finalIds[tails[half]];
    slots[half] = firstHalves[tails[half] + 1]++;
  }
  for (let node = 0; node < nodeCount; node++) firstHalves[node + 1] += firstHalves[node];
  const halvesByNode = new Int32Array(tails.length);
  tails.forEach((node, half) => (halvesByNode[firstHalves[node] + slots[half]] = half));

  const lengthsDm = pieces.map((_, edge) => {
    let lengthM = 0;
    for (let i = tailPoints[2 * edge]; i < tailPoints[2 * edge + 1]; i++) {
      lengthM += spanM(
        unitsToLat(lats[i]),
        unitsToLon(lons[i]),
        unitsToLat(lats[i + 1]),
        unitsToLon(lons[i + 1]),
      );
    }
    return Math.max(1, Math.round(lengthM * 10));
  });
  return {
    nodeCount,
    nodeLats: order.map((node) => lats[nodePoints[node]]),
    nodeLons: order.map((node) => lons[nodePoints[node]]),
    firstHalves,
    halvesByNode,
    tails,
    tailPoints,
    slots,
    pieces,
    lengthsDm,
  };
}
