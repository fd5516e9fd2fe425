import { type Bounds, containsPoint, type LatLon, spanM } from "@/lib/geo/coordinates";
import type { OsmRelation, OsmWay, Tags } from "../osm/osm-elements";
import { emptyBox, growBox } from "./boxes";

/** The rivers that part Brazil's municipalities have millions of points, and an address needs few of them. */
const MIN_STEP_M = 25;
const EDGES_PER_BAND = 32;

/** A closed border. Its lines are in no order, since counting crossings needs none. */
export class Boundary {
  readonly bounds: Bounds = emptyBox();
  /** For each band of latitude, the runs of edges that reach into it. */
  private readonly bands: Float32Array[][];

  /** Each line holds latitudes and longitudes in turn. */
  constructor(
    readonly tags: Tags,
    lines: readonly Float32Array[],
  ) {
    let edgeCount = 0;
    for (const line of lines) {
      for (let i = 0; i < line.length; i += 2, edgeCount++) {
        growBox(this.bounds, line[i], line[i + 1]);
      }
    }
    this.bands = Array.from({ length: Math.ceil(edgeCount / EDGES_PER_BAND / 4) }, () => []);
    for (const line of lines) {
      for (let i = 0; i + 2 < line.length; i += 2 * EDGES_PER_BAND) {
        const run = line.subarray(i, i + 2 * EDGES_PER_BAND + 2);
        const lats = run.filter((_, at) => at % 2 === 0);
        const lastBand = this.bandOf(Math.max(...lats));
        for (let band = this.bandOf(Math.min(...lats)); band <= lastBand; band++) this.bands[band].push(run);
      }
    }
  }

  contains(point: LatLon): boolean {
    if (!containsPoint(this.bounds, point)) return false;
    const { lat, lon } = point;
    let isInside = false;
    for (const run of this.bands[this.bandOf(lat)]) {
      for (let i = 0; i + 2 < run.length; i += 2) {
        if (run[i] > lat === run[i + 2] > lat) continue;
        const crossingLon = run[i + 1] + ((lat - run[i]) / (run[i + 2] - run[i])) * (run[i + 3] - run[i + 1]);
        if (crossingLon > lon) isInside = !isInside;
      }
    }
    return isInside;
  }

  private bandOf(lat: number): number {
    const { south, north } = this.bounds;
    return Math.min(
      this.bands.length - 1,
      Math.floor(((lat - south) / (north - south || 1)) * this.bands.length),
    );
  }
}

/** Gathers the borders of states (level 4), municipalities (8) and neighbourhoods (10). */
export class BoundaryCollector {
  private readonly relations: { tags: Tags; wayIds: number[] }[] = [];
  private readonly lines = new Map<number, Float32Array | undefined>();

  relation({ tags, members }: OsmRelation): void {
    if (tags.boundary !== "administrative" || !tags.name || !/^(4|8|10)$/.test(tags.admin_level ?? ""))
      return;
    const ways = members.filter(({ type, role }) => type === "way" && /^(outer|inner|)$/.test(role));
    this.relations.push({ tags, wayIds: [...new Set(ways.map(({ ref }) => ref))] });
    for (const { ref } of ways) this.lines.set(ref, undefined);
  }

  wantsWay(id: number): boolean {
    return this.lines.has(id);
  }

  way({ id, lats, lons }: OsmWay): void {
    if (!this.lines.has(id) || lats.length < 2 || lats.some(Number.isNaN)) return;
    const kept = [lats[0], lons[0]];
    for (let i = 1; i < lats.length; i++) {
      const stepM = spanM(kept[kept.length - 2], kept[kept.length - 1], lats[i], lons[i]);
      if (stepM >= MIN_STEP_M || i === lats.length - 1) kept.push(lats[i], lons[i]);
    }
    this.lines.set(id, Float32Array.from(kept));
  }

  /** An extract cuts the borders at its edge; those are left out. */
  closedBoundaries(): Boundary[] {
    return this.relations.flatMap(({ tags, wayIds }) => {
      const lines = wayIds.flatMap((id) => this.lines.get(id) ?? []);
      return lines.length > 0 && lines.length === wayIds.length && isClosed(lines)
        ? [new Boundary(tags, lines)]
        : [];
    });
  }
}

function isClosed(lines: readonly Float32Array[]): boolean {
  const looseEnds = new Set<string>();
  for (const end of lines.flatMap((line) => [line.subarray(0, 2).join(), line.subarray(-2).join()])) {
    if (!looseEnds.delete(end)) looseEnds.add(end);
  }
  return looseEnds.size === 0;
}
