import { closeSync, fstatSync, openSync, readSync } from "node:fs";
import { promisify } from "node:util";
import { inflate } from "node:zlib";
import { PbfReader } from "pbf";
import { PbfBlock, type ElementKind } from "./pbf-block";

// Both limits are the format's own.
const MAX_HEADER_BYTES = 64 * 1024;
const MAX_BLOB_BYTES = 32 * 1024 * 1024;
const KNOWN_FEATURES = new Set(["OsmSchema-V0.6", "DenseNodes"]);
const OTHER_COMPRESSIONS: Record<number, string | undefined> = {
  4: "LZMA",
  5: "bzip2",
  6: "LZ4",
  7: "Zstandard",
};
/** Blocks inflate on Node's thread pool while the one before them is decoded. */
const BLOCKS_AHEAD = 3;

const inflateAsync = promisify(inflate);

interface BlobEntry {
  type: string;
  offset: number;
  sizeBytes: number;
  /** Known once the block has been read, so that later passes can skip it. */
  kinds?: Set<ElementKind>;
}

class UnsupportedPbf extends Error {}

/** An .osm.pbf file, read one kind of element at a time. Errors begin with `name`. */
export class PbfFile {
  private readonly descriptor: number;
  private readonly blobs: BlobEntry[] = [];

  constructor(
    path: string,
    private readonly name: string,
  ) {
    this.descriptor = openSync(path, "r");
    try {
      this.listBlobs();
    } catch (error) {
      this.close();
      throw error;
    }
  }

  /** The bytes that a pass over this kind has to read. */
  bytesOf(kind: ElementKind): number {
    return this.blobsWith(kind).reduce((sum, blob) => sum + blob.sizeBytes, 0);
  }

  /** Yields the elements of one kind a block at a time, with the block's size in the file. */
  async *read<Kind extends ElementKind>(kind: Kind): AsyncGenerator<[ReturnType<PbfBlock[Kind]>, number]> {
    const blobs = this.blobsWith(kind);
    const inflating: Promise<Uint8Array>[] = [];
    for (let i = 0, started = 0; i < blobs.length; i++) {
      for (; started < Math.min(blobs.length, i + BLOCKS_AHEAD); started++) {
        const bytes = this.unpack(blobs[started]);
        bytes.catch(() => {}); // Reported when its turn comes.
        inflating.push(bytes);
      }
      const blob = blobs[i];
      let elements;
      try {
        const bytes = await inflating.shift()!;
        if (blob.type === "OSMHeader") checkFeatures(bytes);
        const block = new PbfBlock(blob.type === "OSMData" ? bytes : new Uint8Array());
        blob.kinds = block.kinds;
        elements = (block.kinds.has(kind) ? block : new PbfBlock(new Uint8Array()))[kind]();
      } catch (error) {
        if (error instanceof UnsupportedPbf) throw new Error(`${this.name} ${error.message}`);
        throw this.damagedAt(blob.offset);
      }
      yield [elements as ReturnType<PbfBlock[Kind]>, blob.sizeBytes];
    }
  }

  close(): void {
    closeSync(this.descriptor);
  }

  private blobsWith(kind: ElementKind): BlobEntry[] {
    return this.blobs.filter((blob) => blob.kinds?.has(kind) ?? true);
  }

  private listBlobs(): void {
    const fileBytes = fstatSync(this.descriptor).size;
    for (let offset = 0; offset < fileBytes;) {
      const headerBytes = this.bytesAt(offset, 4).readUInt32BE();
      if (headerBytes > MAX_HEADER_BYTES) throw this.damagedAt(offset);
      const pbf = new PbfReader(this.bytesAt(offset + 4, headerBytes));
      const blob: BlobEntry = { type: "", offset: offset + 4 + headerBytes, sizeBytes: 0 };
      try {
        for (let field; (field = pbf.nextField());) {
          if (field === 1) blob.type = pbf.readString();
          else if (field === 3) blob.sizeBytes = pbf.readVarint();
        }
      } catch {
        throw this.damagedAt(offset);
      }
      const isKnownType = blob.type === "OSMData" || blob.type === "OSMHeader";
      if (!isKnownType || blob.sizeBytes > MAX_BLOB_BYTES) throw this.damagedAt(offset);
      offset = blob.offset + blob.sizeBytes;
      if (offset > fileBytes) throw this.cutOff();
      this.blobs.push(blob);
    }
  }

  private async unpack({ offset, sizeBytes }: BlobEntry): Promise<Uint8Array> {
    const pbf = new PbfReader(this.bytesAt(offset, sizeBytes));
    let chunkSize = 1 << 20;
    for (let field; (field = pbf.nextField());) {
      if (field === 1) return pbf.readBytes();
      if (field === 2) chunkSize = Math.min(pbf.readVarint(), MAX_BLOB_BYTES) + 64;
      else if (field === 3)
        return inflateAsync(pbf.readBytes(), { chunkSize, maxOutputLength: MAX_BLOB_BYTES });
      else if (OTHER_COMPRESSIONS[field]) {
        throw new UnsupportedPbf(`is compressed with ${OTHER_COMPRESSIONS[field]}: save it with zlib`);
      }
    }
    throw new Error("a blob is empty");
  }

  private bytesAt(offset: number, length: number): Buffer {
    const bytes = Buffer.allocUnsafe(length);
    if (readSync(this.descriptor, bytes, 0, length, offset) < length) throw this.cutOff();
    return bytes;
  }

  private cutOff(): Error {
    return new Error(`${this.name} is cut off: download or copy it again`);
  }

  private damagedAt(offset: number): Error {
    return new Error(`${this.name} is damaged near byte ${offset}: download or copy it again`);
  }
}

function checkFeatures(headerBlock: Uint8Array): void {
  const pbf = new PbfReader(headerBlock);
  for (let field; (field = pbf.nextField());) {
    const feature = field === 4 && pbf.readString();
    if (feature && !KNOWN_FEATURES.has(feature)) {
      throw new UnsupportedPbf(
        `needs ${JSON.stringify(feature.slice(0, 40))}, which is not supported: use a plain extract`,
      );
    }
  }
}
