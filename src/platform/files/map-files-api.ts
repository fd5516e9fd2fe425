export const PACKAGE_FILE_NAME = "map.mbtiles";

/** Storage for map packages: one folder for each, with the package in it. */
export interface MapFiles {
  freeBytes(): Promise<number>;
  folders(): Promise<string[]>;
  remove(folder: string): Promise<void>;
  /** 0 when there is no such package. */
  sizeBytes(folder: string): Promise<number>;
  read(folder: string, offset: number, length: number): Promise<Uint8Array<ArrayBuffer>>;
  /** Creates the folder and the file if need be. */
  write(folder: string, offset: number, bytes: Uint8Array<ArrayBuffer>): Promise<void>;
}
