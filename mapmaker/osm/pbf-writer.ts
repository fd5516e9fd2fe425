import { closeSync, openSync, writeFileSync } from "node:fs";
import { deflateSync } from "node:zlib";
import { PbfWriter } from "pbf";
import type { OsmNode, OsmRelation, Tags } from "./osm-elements";
import { MEMBER_TYPES, UNITS_PER_DEGREE, type UnresolvedWay } from "./pbf-block";

const BLOCK_BYTES = 256 * 1024;
const GROUP_FIELD = { node: 1, way: 3, relation: 4 };

function deltas(values: readonly number[]): number[] {
  return values.map((value, i) => value - (i ? values[i - 1] : 0));
}

/** Elements of one kind, waiting to fill a block. */
class PendingBlock {
  readonly group = new PbfWriter();
  readonly stringNumbers = new Map([["", 0]]);
  stringBytes = 0;

  numberOf(text: string): number {
    let number = this.stringNumbers.get(text);
    if (number === undefined) {
      this.stringNumbers.set(text, (number = this.stringNumbers.size));
      this.stringBytes += text.length;
    }
    return number;
  }
}

/** Writes elements, in any order, as an .osm.pbf file. */
export class PbfFileWriter {
  private readonly descriptor: number;
  private readonly pending = new Map<number, PendingBlock>();

  constructor(path: string) {
    this.descriptor = openSync(path, "w");
    const header = new PbfWriter();
    header.writeStringField(4, "OsmSchema-V0.6");
    this.writeBlob("OSMHeader", header.finish());
  }

  node({ id, lat, lon, tags }: OsmNode): void {
    this.add(GROUP_FIELD.node, tags, (pbf) => {
      pbf.writeSVarintField(1, id);
      pbf.writeSVarintField(8, Math.round(lat * UNITS_PER_DEGREE));
      pbf.writeSVarintField(9, Math.round(lon * UNITS_PER_DEGREE));
    });
  }

  way({ id, tags, nodeIds }: UnresolvedWay): void {
    this.add(GROUP_FIELD.way, tags, (pbf) => {
      pbf.writeVarintField(1, id);
      pbf.writePackedSVarint(8, deltas(nodeIds));
    });
  }

  relation({ id, tags, members }: OsmRelation): void {
    this.add(GROUP_FIELD.relation, tags, (pbf, block) => {
      pbf.writeVarintField(1, id);
      pbf.writePackedVarint(
        8,
        members.map(({ role }) => block.numberOf(role)),
      );
      pbf.writePackedSVarint(9, deltas(members.map(({ ref }) => ref)));
      pbf.writePackedVarint(
        10,
        members.map(({ type }) => MEMBER_TYPES.indexOf(type)),
      );
    });
  }

  close(): void {
    for (const field of Object.values(GROUP_FIELD)) this.flush(field);
    closeSync(this.descriptor);
  }

  private add(field: number, tags: Tags, writeFields: (pbf: PbfWriter, block: PendingBlock) => void): void {
    const block = this.pending.get(field) ?? new PendingBlock();
    this.pending.set(field, block);
    const keys = Object.keys(tags).filter((key) => tags[key] !== undefined);
    const writeElement = (pbf: PbfWriter) => {
      writeFields(pbf, block);
      pbf.writePackedVarint(
        2,
        keys.map((key) => block.numberOf(key)),
      );
      pbf.writePackedVarint(
        3,
        keys.map((key) => block.numberOf(tags[key]!)),
      );
    };
    block.group.writeMessage(field, writeElement, block.group);
    if (block.group.pos + block.stringBytes > BLOCK_BYTES) this.flush(field);
  }

  private flush(field: number): void {
    const block = this.pending.get(field);
    if (!block) return;
    this.pending.delete(field);
    const strings = new PbfWriter();
    for (const text of block.stringNumbers.keys()) strings.writeStringField(1, text);
    const primitives = new PbfWriter();
    primitives.writeBytesField(1, strings.finish());
    primitives.writeBytesField(2, block.group.finish());
    this.writeBlob("OSMData", primitives.finish());
  }

  private writeBlob(type: string, content: Uint8Array): void {
    const blob = new PbfWriter();
    blob.writeVarintField(2, content.length);
    blob.writeBytesField(3, deflateSync(content, { level: 1 }));
    const header = new PbfWriter();
    header.writeStringField(1, type);
    header.writeVarintField(3, blob.pos);
    const headerLength = Buffer.alloc(4);
    headerLength.writeUInt32BE(header.pos);
    writeFileSync(this.descriptor, Buffer.concat([headerLength, header.finish(), blob.finish()]));
  }
}
