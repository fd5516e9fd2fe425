import { PbfReader } from "pbf";
import type { OsmMember, OsmRelation, Tags } from "./osm-elements";

/** Coordinates are whole numbers of 1e-7 degree, as OSM keeps them. */
export const UNITS_PER_DEGREE = 1e7;
export const MEMBER_TYPES: readonly OsmMember["type"][] = ["node", "way", "relation"];

export type ElementKind = "nodes" | "ways" | "relations";

export interface NodeColumns {
  ids: number[];
  latUnits: number[];
  lonUnits: number[];
  /** Undefined for a node without tags. */
  tags: (Tags | undefined)[];
}

export interface UnresolvedWay {
  id: number;
  tags: Tags;
  nodeIds: number[];
}

const KIND_BY_GROUP_FIELD: Record<number, ElementKind | undefined> = {
  1: "nodes",
  2: "nodes",
  3: "ways",
  4: "relations",
};

/** One PrimitiveBlock of an .osm.pbf file. Each method decodes only its own kind, and throws on damage. */
export class PbfBlock {
  readonly kinds = new Set<ElementKind>();
  private readonly pbf: PbfReader;
  private readonly groups: { start: number; end: number }[] = [];
  private readonly strings: string[] = [];
  private stringTable = { start: 0, end: 0 };
  private granularity = 100;
  private latOffset = 0;
  private lonOffset = 0;

  constructor(bytes: Uint8Array) {
    const pbf = (this.pbf = new PbfReader(bytes));
    for (let field; (field = pbf.nextField());) {
      if (field === 1) this.stringTable = this.skipMessage();
      else if (field === 2) this.groups.push(this.skipMessage());
      else if (field === 17) this.granularity = pbf.readVarint();
      else if (field === 19) this.latOffset = pbf.readVarint(true);
      else if (field === 20) this.lonOffset = pbf.readVarint(true);
    }
    for (const { start, end } of this.groups) {
      const kind = end > start && KIND_BY_GROUP_FIELD[bytes[start] >> 3];
      if (kind) this.kinds.add(kind);
    }
  }

  nodes(): NodeColumns {
    const columns: NodeColumns = { ids: [], latUnits: [], lonUnits: [], tags: [] };
    this.eachElement((field, end) => {
      if (field === 1) this.readPlainNode(columns, end);
      else if (field === 2) this.readDenseNodes(columns, end);
    });
    const { latUnits, lonUnits } = columns;
    for (let i = 0; i < latUnits.length; i++) {
      latUnits[i] = Math.round((this.latOffset + this.granularity * latUnits[i]) / 100);
      lonUnits[i] = Math.round((this.lonOffset + this.granularity * lonUnits[i]) / 100);
    }
    return columns;
  }

  ways(): UnresolvedWay[] {
    const { pbf } = this;
    const ways: UnresolvedWay[] = [];
    this.eachElement((kindField, end) => {
      if (kindField !== 3) return;
      let id = 0;
      const keys: number[] = [];
      const values: number[] = [];
      const nodeIds: number[] = [];
      for (let field; (field = pbf.nextField(end));) {
        if (field === 1) id = pbf.readVarint(true);
        else if (field === 2) pbf.readPackedVarint(keys);
        else if (field === 3) pbf.readPackedVarint(values);
        else if (field === 8) this.readDeltas(nodeIds);
      }
      ways.push({ id, tags: this.tagsOf(keys, values), nodeIds });
    });
    return ways;
  }

  relations(): OsmRelation[] {
    const { pbf } = this;
    const relations: OsmRelation[] = [];
    this.eachElement((kindField, end) => {
      if (kindField !== 4) return;
      let id = 0;
      const [keys, values, roles, refs, types]: number[][] = [[], [], [], [], []];
      for (let field; (field = pbf.nextField(end));) {
        if (field === 1) id = pbf.readVarint(true);
        else if (field === 2) pbf.readPackedVarint(keys);
        else if (field === 3) pbf.readPackedVarint(values);
        else if (field === 8) pbf.readPackedVarint(roles);
        else if (field === 9) this.readDeltas(refs);
        else if (field === 10) pbf.readPackedVarint(types);
      }
      const members = refs.map((ref, i) => {
        const type = MEMBER_TYPES[types[i]];
        if (!type) throw new Error("a member has no type");
        return { type, ref, role: this.stringAt(roles[i]) };
      });
      relations.push({ id, tags: this.tagsOf(keys, values), members });
    });
    return relations;
  }

  private readPlainNode(columns: NodeColumns, end: number): void {
    const { pbf } = this;
    let [id, lat, lon] = [0, 0, 0];
    const [keys, values]: number[][] = [[], []];
    for (let field; (field = pbf.nextField(end));) {
      if (field === 1) id = pbf.readSVarint();
      else if (field === 2) pbf.readPackedVarint(keys);
      else if (field === 3) pbf.readPackedVarint(values);
      else if (field === 8) lat = pbf.readSVarint();
      else if (field === 9) lon = pbf.readSVarint();
    }
    columns.ids.push(id);
    columns.latUnits.push(lat);
    columns.lonUnits.push(lon);
    columns.tags.push(keys.length ? this.tagsOf(keys, values) : undefined);
  }

  private readDenseNodes({ ids, latUnits, lonUnits, tags }: NodeColumns, end: number): void {
    const { pbf } = this;
    // Key and value string numbers in turn, with a 0 after each node.
    const pairs: number[] = [];
    for (let field; (field = pbf.nextField(end));) {
      if (field === 1) this.readDeltas(ids);
      else if (field === 8) this.readDeltas(latUnits);
      else if (field === 9) this.readDeltas(lonUnits);
      else if (field === 10) pbf.readPackedVarint(pairs);
    }
    if (latUnits.length !== ids.length || lonUnits.length !== ids.length) throw new Error("uneven nodes");
    for (let at = 0; tags.length < ids.length; at++) {
      let nodeTags: Record<string, string> | undefined;
      for (; at < pairs.length && pairs[at] !== 0; at += 2) {
        (nodeTags ??= {})[this.stringAt(pairs[at])] = this.stringAt(pairs[at + 1]);
      }
      tags.push(nodeTags);
    }
  }

  private eachElement(read: (field: number, end: number) => void): void {
    const { pbf } = this;
    this.strings.length = 0;
    for (pbf.pos = this.stringTable.start; pbf.pos < this.stringTable.end;) {
      pbf.readVarint();
      this.strings.push(pbf.readString());
    }
    for (const group of this.groups) {
      for (pbf.pos = group.start; pbf.pos < group.end;) {
        const field = pbf.readVarint() >> 3;
        const end = pbf.readVarint() + pbf.pos;
        if (end > group.end) throw new Error("an element overruns its group");
        read(field, end);
        pbf.pos = end;
      }
    }
  }

  private skipMessage(): { start: number; end: number } {
    const { pbf } = this;
    const length = pbf.readVarint();
    const start = pbf.pos;
    pbf.pos += length;
    if (pbf.pos > pbf.length) throw new Error("a message overruns its block");
    return { start, end: pbf.pos };
  }

  private readDeltas(into: number[]): void {
    const { pbf } = this;
    const end = pbf.readPackedEnd();
    for (let value = 0; pbf.pos < end;) into.push((value += pbf.readSVarint()));
  }

  private tagsOf(keys: number[], values: number[]): Tags {
    const tags: Record<string, string> = {};
    for (let i = 0; i < keys.length; i++) tags[this.stringAt(keys[i])] = this.stringAt(values[i]);
    return tags;
  }

  private stringAt(index: number): string {
    const text = this.strings[index];
    if (text === undefined) throw new Error("a string is missing");
    return text;
  }
}
