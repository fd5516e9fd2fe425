import type { PackageDatabase } from "@/lib/map-package/package-database";

interface BlobRow {
  data: Uint8Array<ArrayBuffer>;
}

function tileJson(database: PackageDatabase, packageUrl: string): object {
  const rows = database.all<{ name: string; value: string }>("SELECT name, value FROM metadata");
  const metadata = Object.fromEntries(rows.map(({ name, value }) => [name, value]));
  return {
    tilejson: "3.0.0",
    tiles: [`${packageUrl}/tiles/{z}/{x}/{y}`],
    minzoom: Number(metadata.minzoom),
    maxzoom: Number(metadata.maxzoom),
    attribution: metadata.attribution,
  };
}

async function readTile(database: PackageDatabase, [z, x, y]: number[]): Promise<ArrayBuffer | undefined> {
  const [tile] = database.all<BlobRow>(
    "SELECT tile_data AS data FROM tiles WHERE zoom_level = ? AND tile_column = ? AND tile_row = ?",
    [z, x, 2 ** z - 1 - y], // MBTiles counts rows from the south.
  );
  if (!tile) return undefined;
  return new Response(
    new Response(tile.data).body?.pipeThrough(new DecompressionStream("gzip")),
  ).arrayBuffer();
}

/** What MapLibre Native reads from a package by itself: the TileJSON, a tile, glyphs or sprites. */
export async function readResource(
  database: PackageDatabase,
  packageUrl: string,
  path: string,
): Promise<ArrayBuffer | undefined> {
  if (path === "tiles.json") return Response.json(tileJson(database, packageUrl)).arrayBuffer();
  if (path.startsWith("tiles/")) return readTile(database, path.split("/").slice(1).map(Number));
  return database.all<BlobRow>("SELECT data FROM assets WHERE path = ?", [path])[0]?.data.buffer;
}
