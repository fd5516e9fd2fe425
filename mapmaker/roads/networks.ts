import { SCRAP_NETWORK } from "@/lib/map-package/arc-kind";
import type { Topology } from "./topology";

/** Fewer nodes than this, outside the largest part, make a scrap rather than an island's network. */
const MIN_NETWORK_NODES = 60;

/** Depth-first from `root` over the halves allowed, calling `finish` on each node as it is left for good. */
function createWalker(topology: Topology, mayFollow: (half: number) => boolean) {
  const { firstHalves, halvesByNode, tails, nodeCount } = topology;
  const isSeen = new Uint8Array(nodeCount);
  const nextHalves = firstHalves.slice();
  const stack = new Int32Array(nodeCount);
  return (root: number, finish: (node: number) => void): void => {
    if (isSeen[root]) return;
    isSeen[root] = 1;
    stack[0] = root;
    for (let depth = 0; depth >= 0;) {
      const node = stack[depth];
      if (nextHalves[node] === firstHalves[node + 1]) {
        finish(stack[depth--]);
        continue;
      }
      const half = halvesByNode[nextHalves[node]++];
      const head = tails[half ^ 1];
      if (isSeen[head] || !mayFollow(half)) continue;
      isSeen[head] = 1;
      stack[++depth] = head;
    }
  };
}

/** Each node's strongly connected component (Kosaraju's method), numbered from the largest. */
export function findNetworks(topology: Topology, isOpen: (half: number) => boolean): Uint8Array {
  const { nodeCount } = topology;
  const finishOrder = new Int32Array(nodeCount);
  let finished = 0;
  const walkForward = createWalker(topology, isOpen);
  for (let node = 0; node < nodeCount; node++) walkForward(node, (done) => (finishOrder[finished++] = done));

  const roots = new Int32Array(nodeCount);
  const sizes = new Int32Array(nodeCount);
  const walkBackward = createWalker(topology, (half) => isOpen(half ^ 1));
  for (const root of finishOrder.reverse()) {
    walkBackward(root, (node) => {
      roots[node] = root;
      sizes[root]++;
    });
  }

  const largest = sizes.reduce((a, b) => Math.max(a, b));
  const large = finishOrder
    .filter((root) => sizes[root] >= Math.min(MIN_NETWORK_NODES, largest))
    .sort((a, b) => sizes[b] - sizes[a])
    .subarray(0, SCRAP_NETWORK);
  const numbers = new Uint8Array(nodeCount).fill(SCRAP_NETWORK);
  large.forEach((root, number) => (numbers[root] = number));
  return numbers.map((_, node) => numbers[roots[node]]);
}
