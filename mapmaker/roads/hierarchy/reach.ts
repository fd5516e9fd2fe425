import {
  BASE,
  FIRST_PART,
  GATE_PENALTY_DS,
  GATES,
  HEAD,
  LINK_SIZE,
  NEXT_IN,
  NEXT_OUT,
  NO_LINK,
  SECOND_PART,
  type ShortcutGraph,
  TAIL,
} from "./shortcut-graph";

/**
 * For each node, an upper bound in free-flow seconds on how far it lies from the nearer end of any
 * fastest route through it. Such a route climbs the hierarchy and comes down again, so a node is on
 * it either within its longest climb, or inside a shortcut between two such nodes.
 */
export function boundReachesS(graph: ShortcutGraph, order: Int32Array): Float32Array {
  const { links, firstIn, firstOut } = graph;
  const timeS = (link: number): number => (links[link + BASE] - links[link + GATES] * GATE_PENALTY_DS) / 10;
  const climbsS = new Float32Array(graph.nodeCount);
  const linkReachesS = new Float32Array(graph.linksEnd / LINK_SIZE);
  const climb = (node: number, link: number, higher: number): void => {
    climbsS[higher] = Math.max(climbsS[higher], climbsS[node] + timeS(link));
    linkReachesS[link / LINK_SIZE] = climbsS[node] + timeS(link);
  };
  for (const node of order) {
    for (let link = firstOut[node]; link !== NO_LINK; link = links[link + NEXT_OUT])
      climb(node, link, links[link + HEAD]);
    for (let link = firstIn[node]; link !== NO_LINK; link = links[link + NEXT_IN])
      climb(node, link, links[link + TAIL]);
  }

  // A shortcut comes after its parts, so going backwards hands each bound down in one pass.
  for (
    let link = graph.linksEnd - LINK_SIZE;
    link >= 0 && links[link + FIRST_PART] !== NO_LINK;
    link -= LINK_SIZE
  ) {
    const reachS = linkReachesS[link / LINK_SIZE];
    const middle = links[links[link + FIRST_PART] + HEAD];
    climbsS[middle] = Math.max(climbsS[middle], reachS);
    for (const field of [FIRST_PART, SECOND_PART]) {
      const part = links[link + field] / LINK_SIZE;
      linkReachesS[part] = Math.max(linkReachesS[part], reachS);
    }
  }
  return climbsS;
}
