import { CORE_SHARE, NODES_PER_PAGE } from "@/lib/map-package/road-page";
import { tollPenaltyS, unpavedPenaltyS } from "@/lib/routing/penalties";
import type { ArcKinds } from "../arc-kinds";
import type { Topology } from "../topology";
import { contract } from "./contraction";
import { boundReachesS } from "./reach";
import { ShortcutGraph } from "./shortcut-graph";

/**
 * Every search climbs to the top nodes, which are scattered over the country. They get second ids, in
 * pages of their own, so that a climb reads a few dozen pages and not one for each node.
 */
const TIER_SHARES = [CORE_SHARE, 0.03];

export interface Hierarchy {
  graph: ShortcutGraph;
  reachesS: Float32Array;
  /** The id under which each node's links are stored: its own, or one in the upper pages. */
  storedIds: Int32Array;
  /** The nodes of the upper pages, in id order. */
  upperNodes: Int32Array;
  firstUpperId: number;
}

export function buildHierarchy(
  topology: Topology,
  arcs: ArcKinds,
  onProgress: (doneShare: number) => void,
): Hierarchy {
  const { nodeCount, tails, lengthsDm } = topology;
  const graph = new ShortcutGraph(nodeCount, tails.length);
  for (const half of topology.halvesByNode) {
    const kind = arcs.kinds[arcs.kindIds[half]];
    if (!kind.isOpen) continue;
    const lengthM = lengthsDm[half >> 1] / 10;
    const driveDs = (36 * lengthM) / kind.freeFlowKmh;
    graph.addArc(
      tails[half],
      tails[half ^ 1],
      Math.max(1, Math.round(driveDs + 10 * kind.delayS)),
      Math.round(driveDs * arcs.profileTable.profiles[kind.profileId].rushSlowdown),
      Math.round(10 * tollPenaltyS(kind, lengthM)),
      Math.round(10 * unpavedPenaltyS(kind, lengthM)),
      kind.gateCount,
    );
  }
  const order = contract(graph, onProgress);
  const reachesS = boundReachesS(graph, order);

  const tierEnds = TIER_SHARES.map((share) => Math.floor(share * nodeCount));
  const upperNodes = order.reverse().slice(0, tierEnds[tierEnds.length - 1]);
  tierEnds.forEach((end, tier) => upperNodes.subarray(tierEnds[tier - 1] ?? 0, end).sort());
  const firstUpperId = Math.ceil(nodeCount / NODES_PER_PAGE) * NODES_PER_PAGE;
  const storedIds = order.map((_, node) => node);
  upperNodes.forEach((node, i) => (storedIds[node] = firstUpperId + i));
  return { graph, reachesS, storedIds, upperNodes, firstUpperId };
}
