import { gzipSync } from "node:zlib";
import type { Database, Statement } from "better-sqlite3";
import { inPageOrder } from "./page-packing";
import type { TileAddress } from "./tile-feature";

/** A tile of nothing but sea or forest is shorter than this, and is stored once for all its copies. */
const MAX_SHARED_BYTES = 64;
const BLOBS_PER_BATCH = 2000;

interface TileBlob {
  data: Uint8Array;
  /** Known once it is written. Until then, its tiles wait in `tiles`. */
  id?: number | bigint;
  tiles: TileAddress[];
}

/** Writes tiles behind the `tiles` view that MBTiles readers expect. */
export class TileTable {
  private readonly insertBlob: Statement;
  private readonly insertTile: Statement;
  private readonly sharedBlobs = new Map<string, TileBlob>();
  private unwritten: TileBlob[] = [];

  constructor(private readonly output: Database) {
    // The index is filled at the end, in the order of its key, which leaves no half-empty pages.
    output.exec(`
      CREATE TABLE tile_blobs (id INTEGER PRIMARY KEY, data BLOB NOT NULL);
      CREATE TABLE tile_index (
        zoom_level INTEGER, tile_column INTEGER, tile_row INTEGER, blob_id INTEGER NOT NULL,
        PRIMARY KEY (zoom_level, tile_column, tile_row)
      ) WITHOUT ROWID;
      CREATE TEMP TABLE unsorted_tiles AS SELECT * FROM tile_index;
      CREATE VIEW tiles AS
        SELECT zoom_level, tile_column, tile_row, data AS tile_data
        FROM tile_index JOIN tile_blobs ON id = blob_id`);
    this.insertBlob = output.prepare("INSERT INTO tile_blobs (data) VALUES (?)");
    this.insertTile = output.prepare("INSERT INTO unsorted_tiles VALUES (?, ?, ?, ?)");
  }

  /** Stores nothing, and gives false, if the compressed tile would be longer than `maxBytes`. */
  add(tile: TileAddress, encoded: Uint8Array, maxBytes: number): boolean {
    const sharedKey =
      encoded.length <= MAX_SHARED_BYTES ? Buffer.from(encoded).toString("latin1") : undefined;
    let blob = sharedKey === undefined ? undefined : this.sharedBlobs.get(sharedKey);
    if (!blob) {
      // Most tiles are tiny, and setting up zlib's full-size tables would take longer than compressing them.
      const isTiny = encoded.length < 2048;
      const data = gzipSync(
        encoded,
        isTiny ? { windowBits: 11, memLevel: 5, chunkSize: 2048 } : { level: 9, memLevel: 7 },
      );
      if (data.length > maxBytes) return false;
      this.unwritten.push((blob = { data, tiles: [] }));
      // Open sea and forest repeat from the first; a lone stub of road never does, so the list is emptied now and then.
      if (this.sharedBlobs.size > 20_000) this.sharedBlobs.clear();
      if (sharedKey !== undefined) this.sharedBlobs.set(sharedKey, blob);
    }
    if (blob.id === undefined) blob.tiles.push(tile);
    else this.index(tile, blob.id);
    if (this.unwritten.length === BLOBS_PER_BATCH) this.writeBlobs();
    return true;
  }

  finish(): void {
    this.writeBlobs();
    this.output.exec(
      "INSERT INTO tile_index SELECT * FROM unsorted_tiles ORDER BY 1, 2, 3; DROP TABLE unsorted_tiles",
    );
  }

  private writeBlobs(): void {
    const pageBytes = this.output.pragma("page_size", { simple: true }) as number;
    for (const blob of inPageOrder(this.unwritten, pageBytes)) {
      blob.id = this.insertBlob.run(blob.data).lastInsertRowid;
      for (const tile of blob.tiles.splice(0)) this.index(tile, blob.id);
    }
    this.unwritten = [];
  }

  private index({ zoom, x, y }: TileAddress, blobId: number | bigint): void {
    // MBTiles counts rows from the south.
    this.insertTile.run(zoom, x, 2 ** zoom - 1 - y, blobId);
  }
}
