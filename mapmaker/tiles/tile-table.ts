import { gzipSync } from "node:zlib";
import type { Database, Statement } from "better-sqlite3";
import type { TileAddress } from "./tile-feature";

/** A tile of nothing but sea or forest is shorter than this, and is stored once for all its copies. */
const MAX_SHARED_BYTES = 64;

/** Writes tiles behind the `tiles` view that MBTiles readers expect. */
export class TileTable {
  private readonly insertBlob: Statement;
  private readonly insertTile: Statement;
  private readonly sharedIds = new Map<string, number | bigint>();

  constructor(output: Database) {
    output.exec(`
      CREATE TABLE tile_blobs (id INTEGER PRIMARY KEY, data BLOB NOT NULL);
      CREATE TABLE tile_index (
        zoom_level INTEGER, tile_column INTEGER, tile_row INTEGER, blob_id INTEGER NOT NULL,
        PRIMARY KEY (zoom_level, tile_column, tile_row)
      ) WITHOUT ROWID;
      CREATE VIEW tiles AS
        SELECT zoom_level, tile_column, tile_row, data AS tile_data
        FROM tile_index JOIN tile_blobs ON id = blob_id`);
    this.insertBlob = output.prepare("INSERT INTO tile_blobs (data) VALUES (?)");
    this.insertTile = output.prepare("INSERT INTO tile_index VALUES (?, ?, ?, ?)");
  }

  /** Stores nothing, and gives false, if the compressed tile would be longer than `maxBytes`. */
  add({ zoom, x, y }: TileAddress, encoded: Uint8Array, maxBytes: number): boolean {
    const sharedKey =
      encoded.length <= MAX_SHARED_BYTES ? Buffer.from(encoded).toString("latin1") : undefined;
    let id = sharedKey === undefined ? undefined : this.sharedIds.get(sharedKey);
    if (id === undefined) {
      // Most tiles are tiny, and setting up zlib's full-size tables would take longer than compressing them.
      const isTiny = encoded.length < 2048;
      const data = gzipSync(
        encoded,
        isTiny ? { windowBits: 11, memLevel: 5, chunkSize: 2048 } : { level: 9 },
      );
      if (data.length > maxBytes) return false;
      id = this.insertBlob.run(data).lastInsertRowid;
      // Open sea and forest repeat from the first; a lone stub of road never does, so the list is emptied now and then.
      if (this.sharedIds.size > 100_000) this.sharedIds.clear();
      if (sharedKey !== undefined) this.sharedIds.set(sharedKey, id);
    }
    // MBTiles counts rows from the south.
    this.insertTile.run(zoom, x, 2 ** zoom - 1 - y, id);
    return true;
  }
}
