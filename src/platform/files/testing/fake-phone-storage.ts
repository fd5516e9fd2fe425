import { createHash } from "node:crypto";
import * as fs from "node:fs";
import { basename, dirname, join } from "node:path";
import { fileURLToPath, pathToFileURL } from "node:url";
import Database from "better-sqlite3";

/** The phone that the fakes below stand for: expo-file-system, expo-sqlite, expo-crypto and AsyncStorage. */
export const phone = {
  documents: "",
  freeBytes: Infinity,
  values: new Map<string, string>(),
  excludedFromBackup: [] as string[],
  /** Runs before each change to the disk. Throwing fails the change. */
  beforeChange: (_kind: "write" | "save" | "remove") => {},
};

class Entry {
  path: string;
  constructor(...parts: (string | Entry)[]) {
    this.path = join(...parts.map((part) => (typeof part === "string" ? part : part.path)));
  }
  get name() {
    return basename(this.path);
  }
  get exists() {
    return fs.existsSync(this.path);
  }
}

class Directory extends Entry {
  get uri() {
    return `${pathToFileURL(this.path)}/`;
  }
  list() {
    return fs.readdirSync(this.path).map((name) => new Entry(this, name));
  }
  delete() {
    phone.beforeChange("remove");
    fs.rmSync(this.path, { recursive: true });
  }
}

class File extends Entry {
  /** As on iOS, the file appears only when it is whole. */
  static createDownloadTask = (url: string, file: File, { headers, signal }: RequestInit) => ({
    async downloadAsync() {
      const bytes = await (await fetch(url, { headers, signal })).arrayBuffer();
      file.create({ intermediates: true, overwrite: true });
      file.write(new Uint8Array(bytes));
    },
  });
  bytes = async () => new Uint8Array(fs.readFileSync(this.path));
  delete = () => fs.rmSync(this.path);
  get size() {
    return fs.statSync(this.path).size;
  }
  create({ intermediates = false, overwrite = false } = {}) {
    if (intermediates) fs.mkdirSync(dirname(this.path), { recursive: true });
    fs.writeFileSync(this.path, "", { flag: overwrite ? "w" : "wx" });
  }
  write(bytes: Uint8Array) {
    fs.writeFileSync(this.path, bytes);
  }
  open(mode: string) {
    const descriptor = fs.openSync(this.path, mode === "r" ? "r" : "r+");
    return {
      offset: 0,
      readBytes(length: number) {
        const bytes = new Uint8Array(length);
        return bytes.slice(0, fs.readSync(descriptor, bytes, 0, length, this.offset));
      },
      writeBytes(bytes: Uint8Array) {
        // A write that fails has already put down half of its bytes.
        fs.writeSync(descriptor, bytes, 0, bytes.length >> 1, this.offset);
        phone.beforeChange("write");
        fs.writeSync(descriptor, bytes, 0, bytes.length, this.offset);
      },
      close: () => fs.closeSync(descriptor),
    };
  }
}

export const fileSystem = {
  Directory,
  File,
  FileMode: { ReadOnly: "r", ReadWrite: "rw" },
  Paths: {
    get cache() {
      return new Directory(phone.documents, "cache");
    },
    get document() {
      return new Directory(phone.documents);
    },
  },
};

export const legacyFileSystem = { getFreeDiskStorageAsync: async () => phone.freeBytes };

export const sqlite = {
  async openDatabaseAsync(name: string, _options: object, folderUri: string) {
    const database = new Database(join(fileURLToPath(folderUri), name));
    return {
      execAsync: async (sql: string) => database.exec(sql),
      prepareSync(sql: string) {
        const statement = database.prepare(sql);
        return {
          executeSync: (params: unknown[]) => ({ getAllSync: () => statement.all(params) }),
          finalizeSync() {},
        };
      },
      getEachAsync: (sql: string) => database.prepare(sql).all(),
      closeAsync: async () => database.close(),
    };
  },
};

export const crypto = {
  CryptoDigestAlgorithm: { SHA256: "SHA-256" },
  digest: async (_algorithm: string, bytes: Uint8Array) => createHash("sha256").update(bytes).digest(),
  digestStringAsync: () => new Promise((resolve) => setImmediate(resolve)),
};

export const asyncStorage = {
  getItem: async (key: string) => phone.values.get(key) ?? null,
  async setItem(key: string, text: string) {
    phone.beforeChange("save");
    phone.values.set(key, text);
  },
  removeItem: async (key: string) => phone.values.delete(key),
};
