import { randomBytes } from "node:crypto";
import { gunzipSync } from "node:zlib";
import Database from "better-sqlite3";
import { expect, it } from "vitest";
import { TileTable } from "./tile-table";

it("gives each tile back, shares the plain ones, and leaves under 2% of its pages unused", () => {
  const database = new Database(":memory:");
  database.pragma("page_size = 2048");
  const sea = Buffer.from("sea");
  const tiles = Array.from({ length: 3000 }, (_, x) => (x % 4 ? randomBytes(70 + ((x * 7919) % 5000)) : sea));
  const table = new TileTable(database);
  tiles.forEach((data, x) => table.add({ zoom: 12, x, y: 7 }, data, Infinity));
  table.finish();

  const valuesOf = (sql) => database.prepare(sql).pluck().all();
  const stored = valuesOf("SELECT tile_data FROM tiles WHERE tile_row = 4088 ORDER BY tile_column");
  expect(stored.filter((data, x) => gunzipSync(data).equals(tiles[x]))).toHaveLength(3000);
  expect(valuesOf("SELECT count(*) FROM tile_blobs")).toEqual([2251]);
  const [unusedShare] = valuesOf(
    "SELECT total(unused) / total(pgsize) FROM dbstat WHERE name = 'tile_blobs'",
  );
  expect(unusedShare).toBeLessThan(0.02);
});
