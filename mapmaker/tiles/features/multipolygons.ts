import type { OsmRelation, Tags } from "../../osm/osm-elements";
import { joinLines } from "../geometry/join-lines";
import { isClosed } from "../geometry/paths";
import { nestRings } from "../geometry/polygons";
import type { Path } from "../tile-feature";

interface Pending {
  tags: Tags;
  awaitedWays: number;
  outers: Int32Array[];
  inners: Int32Array[];
}

/** Gathers the ways of multipolygon relations, and lets go of each relation once its last way has come. */
export class Multipolygons {
  private readonly usesByWay = new Map<number, { pending: Pending; isInner: boolean }[]>();
  private readonly unfinished = new Set<Pending>();

  constructor(
    private readonly emit: (tags: Tags, polygons: Path[][]) => void,
    private readonly skip: (reason: string) => void,
  ) {}

  addRelation({ tags, members }: OsmRelation): void {
    const pending: Pending = { tags, awaitedWays: 0, outers: [], inners: [] };
    for (const { type, ref, role } of members) {
      const uses = this.usesByWay.get(ref) ?? [];
      if (type !== "way" || uses.at(-1)?.pending === pending) continue;
      uses.push({ pending, isInner: role === "inner" });
      this.usesByWay.set(ref, uses);
      pending.awaitedWays++;
    }
    this.unfinished.add(pending);
  }

  needsWay(id: number): boolean {
    return this.usesByWay.has(id);
  }

  addWay(id: number, path: Path): void {
    const uses = this.usesByWay.get(id);
    if (!uses) return;
    this.usesByWay.delete(id);
    const packed = Int32Array.from(path);
    for (const { pending, isInner } of uses) {
      if (path.length >= 4) (isInner ? pending.inners : pending.outers).push(packed);
      if (--pending.awaitedWays === 0) this.assemble(pending);
    }
  }

  /** Draws the rings that close, of relations with ways that never came. */
  finish(): void {
    for (const pending of this.unfinished) this.assemble(pending);
  }

  private assemble(pending: Pending): void {
    this.unfinished.delete(pending);
    const ringsOf = (ways: Int32Array[]) => joinLines(ways.map((way) => Array.from(way))).filter(isClosed);
    const outers = ringsOf(pending.outers);
    if (outers.length === 0) this.skip("multipolygon that does not close");
    else this.emit(pending.tags, nestRings(outers, ringsOf(pending.inners)));
  }
}
