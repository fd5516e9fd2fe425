import initSqlite, { type PreparedStatement, type Sqlite3Static } from "@sqlite.org/sqlite-wasm";
import type { PackageDatabase, SqlValue } from "@/lib/map-package/package-database";
import { openSyncFile, type SyncFile } from "../../files/opfs";

export interface WasmDatabase extends PackageDatabase {
  close(): void;
}

const VFS_NAME = "package";

/**
 * A SQLite file system of one unchanging file. Those that come with sqlite-wasm need either special
 * headers or a second copy of the package, made in their own layout.
 */
function installPackageVfs({ capi, wasm, vfs }: Sqlite3Static, file: SyncFile): void {
  const succeed = (): 0 => capi.SQLITE_OK;
  const io = Object.assign(new capi.sqlite3_io_methods(), { $iVersion: 1 });
  const system = Object.assign(new capi.sqlite3_vfs(), {
    $iVersion: 1,
    $szOsFile: new capi.sqlite3_file().structInfo.sizeof,
    $mxPathname: 64,
  });
  vfs.installVfs({
    io: {
      struct: io,
      methods: {
        xClose: succeed,
        xLock: succeed,
        xUnlock: succeed,
        xSectorSize: succeed,
        xFileControl: () => capi.SQLITE_NOTFOUND,
        xDeviceCharacteristics: () => capi.SQLITE_IOCAP_IMMUTABLE as 0,
        xFileSize(_file, sizeOut) {
          wasm.poke64(sizeOut, file.getSize());
          return capi.SQLITE_OK;
        },
        xRead(_file, into, length, offset) {
          const target = wasm.heap8u().subarray(into, into + length);
          const readBytes = file.read(target, { at: Number(offset) });
          target.fill(0, readBytes);
          return readBytes === length ? capi.SQLITE_OK : capi.SQLITE_IOERR_SHORT_READ;
        },
      },
    },
    vfs: {
      struct: system,
      name: VFS_NAME,
      methods: {
        xFullPathname(_vfs, name, outLength, out) {
          wasm.cstrncpy(out, name, outLength);
          return capi.SQLITE_OK;
        },
        xOpen(_vfs, _name, sqliteFile) {
          wasm.pokePtr(sqliteFile, io.pointer);
          return capi.SQLITE_OK;
        },
      },
    },
  });
}

const unusedSystems = { kvvfs: true, opfs: true, "opfs-vfs": true, "opfs-sahpool": true, "opfs-wl": true };
Object.assign(globalThis, { sqlite3ApiConfig: { disable: { vfs: unusedSystems } } });
/** Begun before any package is asked for. If the connection was down then, opening tries again. */
const loadingSqlite = initSqlite().catch(() => undefined);

export async function openWasmDatabase(folder: string): Promise<WasmDatabase> {
  const sqlite = (await loadingSqlite) ?? (await initSqlite());
  const file = await openSyncFile(folder, "read-only");
  installPackageVfs(sqlite, file);
  const database = new sqlite.oo1.DB("package", "r", VFS_NAME);
  database.exec("PRAGMA temp_store = MEMORY");
  const statements = new Map<string, PreparedStatement>();

  return {
    all<Row>(sql: string, params: readonly SqlValue[] = []): Row[] {
      let statement = statements.get(sql);
      if (!statement) statements.set(sql, (statement = database.prepare(sql)));
      try {
        if (params.length > 0) statement.bind(params);
        const rows: Row[] = [];
        while (statement.step()) rows.push(statement.get({}) as Row);
        return rows;
      } finally {
        statement.reset(true);
      }
    },
    close() {
      database.close();
      file.close();
    },
  };
}
