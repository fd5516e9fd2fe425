import { GATE_PENALTY_S } from "@/lib/routing/penalties";

/** A link is one real path between two nodes: an arc, or a shortcut over two links. These are its fields. */
export const TAIL = 0;
export const HEAD = 1;
export const NEXT_OUT = 2;
export const NEXT_IN = 3;
/** Tenths of a second: free flow with gate penalties, then what the peak and each avoid option add. */
export const BASE = 4;
export const RUSH = 5;
export const TOLL = 6;
export const UNPAVED = 7;
export const GATES = 8;
export const HOPS = 9;
export const FIRST_PART = 10;
export const SECOND_PART = 11;
export const LINK_SIZE = 12;

export const NO_LINK = -1;
export const GATE_PENALTY_DS = 10 * GATE_PENALTY_S;

/** A metric is a choice of night or peak (bit 1), avoiding tolls (bit 2) and avoiding dirt (bit 4). */
const METRIC_COUNT = 8;
export const ALL_METRICS = 2 ** METRIC_COUNT - 1;

export function costUnder(metric: number, base: number, rush: number, toll: number, unpaved: number): number {
  return base + (metric & 1 ? rush : 0) + (metric & 2 ? toll : 0) + (metric & 4 ? unpaved : 0);
}

/** One bit for each metric under which a path, given as its excess over another, is no dearer. */
export function metricsNoDearer(base: number, rush: number, toll: number, unpaved: number): number {
  if (toll === 0 && unpaved === 0) return (base <= 0 ? 0b01010101 : 0) | (base + rush <= 0 ? 0b10101010 : 0);
  let metrics = 0;
  for (let metric = 0; metric < METRIC_COUNT; metric++) {
    if (costUnder(metric, base, rush, toll, unpaved) <= 0) metrics |= 1 << metric;
  }
  return metrics;
}

/**
 * The graph during contraction. A link is named by its offset in `links`, and stands in its tail's
 * list of ways out and its head's list of ways in. Contracting a node takes its links out of its
 * neighbours' lists, so that its own lists end up holding exactly its links to higher nodes.
 */
export class ShortcutGraph {
  links: Int32Array;
  linksEnd = 0;
  readonly firstOut: Int32Array;
  readonly firstIn: Int32Array;

  constructor(
    readonly nodeCount: number,
    arcCount: number,
  ) {
    // The system lends memory only as it is touched, so room to spare costs nothing.
    this.links = new Int32Array(LINK_SIZE * (3 * arcCount + 1));
    this.firstOut = new Int32Array(nodeCount).fill(NO_LINK);
    this.firstIn = new Int32Array(nodeCount).fill(NO_LINK);
  }

  addArc(
    tail: number,
    head: number,
    timeDs: number,
    rush: number,
    toll: number,
    unpaved: number,
    gates: number,
  ): void {
    const fields = [
      tail,
      head,
      0,
      0,
      timeDs + gates * GATE_PENALTY_DS,
      rush,
      toll,
      unpaved,
      gates,
      1,
      NO_LINK,
      NO_LINK,
    ];
    const link = this.reserve();
    this.links.set(fields, link);
    this.keepIfUseful(link);
  }

  addShortcut(first: number, second: number): void {
    const link = this.reserve();
    const { links } = this;
    links[link + TAIL] = links[first + TAIL];
    links[link + HEAD] = links[second + HEAD];
    for (let field = BASE; field <= HOPS; field++)
      links[link + field] = links[first + field] + links[second + field];
    links[link + FIRST_PART] = first;
    links[link + SECOND_PART] = second;
    this.keepIfUseful(link);
  }

  /** Takes a node out of its neighbours' lists. */
  detach(node: number): void {
    const { links } = this;
    for (let link = this.firstOut[node]; link !== NO_LINK; link = links[link + NEXT_OUT]) {
      this.unlist(link, this.firstIn, HEAD, NEXT_IN);
    }
    for (let link = this.firstIn[node]; link !== NO_LINK; link = links[link + NEXT_IN]) {
      this.unlist(link, this.firstOut, TAIL, NEXT_OUT);
    }
  }

  private reserve(): number {
    if (this.linksEnd === this.links.length) {
      const larger = new Int32Array(LINK_SIZE * Math.ceil((1.3 * this.linksEnd) / LINK_SIZE));
      larger.set(this.links);
      this.links = larger;
    }
    return this.linksEnd;
  }

  /** Of the links between two nodes, only those that are the cheapest under some metric stay. */
  private keepIfUseful(link: number): void {
    const { links } = this;
    const tail = links[link + TAIL];
    const head = links[link + HEAD];
    const rivals: number[] = [];
    for (let other = this.firstOut[tail]; other !== NO_LINK; other = links[other + NEXT_OUT]) {
      if (links[other + HEAD] === head) rivals.push(other);
    }
    if (this.isOutdone(link, rivals)) return;
    this.linksEnd += LINK_SIZE;
    links[link + NEXT_OUT] = this.firstOut[tail];
    links[link + NEXT_IN] = this.firstIn[head];
    this.firstOut[tail] = this.firstIn[head] = link;
    for (let i = rivals.push(link) - 2; i >= 0; i--) {
      if (!this.isOutdone(rivals[i], rivals)) continue;
      this.unlist(rivals[i], this.firstOut, TAIL, NEXT_OUT);
      this.unlist(rivals[i], this.firstIn, HEAD, NEXT_IN);
      rivals.splice(i, 1);
    }
  }

  private isOutdone(link: number, rivals: readonly number[]): boolean {
    const { links } = this;
    let lost = 0;
    for (const rival of rivals) {
      if (rival === link) continue;
      lost |= metricsNoDearer(
        links[rival + BASE] - links[link + BASE],
        links[rival + RUSH] - links[link + RUSH],
        links[rival + TOLL] - links[link + TOLL],
        links[rival + UNPAVED] - links[link + UNPAVED],
      );
    }
    return lost === ALL_METRICS;
  }

  private unlist(link: number, firsts: Int32Array, end: number, next: number): void {
    const { links } = this;
    const node = links[link + end];
    let before = firsts[node];
    if (before === link) {
      firsts[node] = links[link + next];
      return;
    }
    while (links[before + next] !== link) before = links[before + next];
    links[before + next] = links[link + next];
  }
}
