import { PACKAGE_FILE_NAME } from "./map-files-api";

/** TypeScript declares this only in its worker library, which cannot be mixed with the DOM's. */
export interface SyncFile {
  read(into: Uint8Array, options: { at: number }): number;
  write(bytes: Uint8Array, options: { at: number }): number;
  getSize(): number;
  close(): void;
}

type AccessMode = "read-only" | "readwrite";

export async function mapsFolder(): Promise<FileSystemDirectoryHandle> {
  return (await navigator.storage.getDirectory()).getDirectoryHandle("maps", { create: true });
}

export async function packageFile(folder: string, create = false): Promise<FileSystemFileHandle> {
  const directory = await (await mapsFolder()).getDirectoryHandle(folder, { create });
  return directory.getFileHandle(PACKAGE_FILE_NAME, { create });
}

/** Only in a worker. */
export async function openSyncFile(folder: string, mode: AccessMode): Promise<SyncFile> {
  const handle = (await packageFile(folder, mode === "readwrite")) as unknown as {
    createSyncAccessHandle(options: { mode: AccessMode }): Promise<SyncFile>;
  };
  return handle.createSyncAccessHandle({ mode });
}
