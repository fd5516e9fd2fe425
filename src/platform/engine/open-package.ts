import { File, type Directory } from "expo-file-system";
import { openDatabaseAsync, type SQLiteDatabase, type SQLiteStatement } from "expo-sqlite";
import { openMapEngine } from "@/lib/engine/map-engine";
import type { PackageDatabase, SqlValue } from "@/lib/map-package/package-database";
import { packageFolder } from "../files/map-files";
import { PACKAGE_FILE_NAME } from "../files/map-files-api";
import type { OpenMap } from "./engine-client";
import { letScreenDraw } from "./let-screen-draw";
import { sliceEngine } from "./sliced-engine";

function keepingStatements(sqlite: SQLiteDatabase): PackageDatabase & { close(): Promise<void> } {
  const statements = new Map<string, SQLiteStatement>();
  return {
    all<Row>(sql: string, params: readonly SqlValue[] = []): Row[] {
      let statement = statements.get(sql);
      if (!statement) statements.set(sql, (statement = sqlite.prepareSync(sql)));
      return statement.executeSync<Row>([...params]).getAllSync();
    },
    async close() {
      for (const statement of statements.values()) statement.finalizeSync();
      await sqlite.closeAsync();
    },
  };
}

/** MapLibre Native reads tiles from the package, but glyphs and sprites only from files. */
async function unpackAssets(sqlite: SQLiteDatabase, folder: Directory): Promise<void> {
  const doneMark = new File(folder, "assets-unpacked");
  if (doneMark.exists) return;
  const assets = sqlite.getEachAsync<{ path: string; data: Uint8Array }>("SELECT path, data FROM assets");
  for await (const { path, data } of assets) {
    if (path.includes("..")) throw new Error(`the package has an asset outside its folder: ${path}`);
    const file = new File(folder, path);
    file.create({ intermediates: true, overwrite: true });
    file.write(data);
  }
  doneMark.create();
}

/** The package must exist and be verified: SQLite would create a missing file, and MapLibre aborts on a bad one. */
export async function openPackage(folderName: string): Promise<OpenMap> {
  const folder = packageFolder(folderName);
  const folderUri = folder.uri.replace(/\/$/, "");
  const sqlite = await openDatabaseAsync(
    PACKAGE_FILE_NAME,
    // The default would also finalize the statements that FTS5 keeps for itself, and crash on closing.
    { useNewConnection: true, finalizeUnusedStatementsBeforeClosing: false },
    folderUri,
  );
  const database = keepingStatements(sqlite);
  try {
    // With nothing written, this only keeps the read lock between queries. MapLibre can still read.
    await sqlite.execAsync("PRAGMA query_only = ON; PRAGMA locking_mode = EXCLUSIVE");
    const { engine, drain } = sliceEngine(openMapEngine(database), letScreenDraw);
    await unpackAssets(sqlite, folder);
    return {
      engine,
      urls: {
        tilesUrl: `${folderUri.replace(/^file:/, "mbtiles:")}/${PACKAGE_FILE_NAME}`,
        glyphsUrl: `${folderUri}/glyphs/{fontstack}/{range}.pbf`,
        spriteUrl: `${folderUri}/sprites/sprite`,
      },
      close: () => drain().then(database.close),
    };
  } catch (error) {
    await database.close();
    throw error;
  }
}
