export type Tags = Readonly<Record<string, string | undefined>>;

export interface OsmNode {
  id: number;
  lat: number;
  lon: number;
  tags: Tags;
}

/** A way with its nodes resolved. A node that the file lacks has NaN coordinates. */
export interface OsmWay {
  id: number;
  tags: Tags;
  nodeIds: readonly number[];
  /** Dense numbers below the count given to `begin`, one for each node of any wanted way. */
  nodeIndexes: readonly number[];
  lats: readonly number[];
  lons: readonly number[];
}

export interface OsmMember {
  type: "node" | "way" | "relation";
  ref: number;
  role: string;
}

export interface OsmRelation {
  id: number;
  tags: Tags;
  members: readonly OsmMember[];
}

/**
 * Receives the sources in this order: every relation, `begin`, every tagged node, then the ways
 * that it wants. An element that stands in several sources comes once.
 */
export interface OsmConsumer {
  relation(relation: OsmRelation): void;
  /** Asked after the relations, and maybe more than once. */
  wantsWay(id: number, tags: Tags): boolean;
  begin?(wayNodeCount: number): void;
  /** `nodeIndex` is the node's number in `OsmWay.nodeIndexes`, or -1 if no wanted way has it. */
  node(node: OsmNode, nodeIndex: number): void;
  way(way: OsmWay): void;
}
