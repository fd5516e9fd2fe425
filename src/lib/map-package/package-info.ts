import type { Bounds, LatLon } from "../geo/coordinates";
import type { PackageDatabase } from "./package-database";

export const PACKAGE_FORMAT_VERSION = 1;

/** Stored as JSON in the MBTiles `metadata` table, under this name. */
export const PACKAGE_INFO_KEY = "turnbyturn";

export interface PackageInfo {
  formatVersion: number;
  /** Names this build: its date and a digest of its sources. */
  version: string;
  /** The area that the package really covers, such as "Curitiba" or "Brasil". */
  areaName: string;
  bounds: Bounds;
  /** A well-mapped spot to show, and to start from, when there is no position. */
  center: LatLon;
}

export function readPackageInfo(database: PackageDatabase): PackageInfo {
  const [row] = database.all<{ value: string }>("SELECT value FROM metadata WHERE name = ?", [
    PACKAGE_INFO_KEY,
  ]);
  if (!row) throw new Error("this is not a turnbyturn map package");
  const info = JSON.parse(row.value) as PackageInfo;
  if (info.formatVersion > PACKAGE_FORMAT_VERSION) {
    throw new Error(
      `the package has format ${info.formatVersion}, and this version reads up to ${PACKAGE_FORMAT_VERSION}: update the program`,
    );
  }
  return info;
}
