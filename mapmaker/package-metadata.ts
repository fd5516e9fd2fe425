import { createHash } from "node:crypto";
import { createReadStream } from "node:fs";
import type { Database } from "better-sqlite3";
import { PACKAGE_INFO_KEY, type PackageInfo } from "@/lib/map-package/package-info";

export function createMetadataTable(output: Database): void {
  output.exec("CREATE TABLE metadata (name TEXT PRIMARY KEY, value TEXT NOT NULL) WITHOUT ROWID");
}

export function writeMetadata(output: Database, entries: Record<string, string | number>): void {
  const insert = output.prepare("INSERT INTO metadata VALUES (?, ?)");
  for (const [name, value] of Object.entries(entries)) insert.run(name, String(value));
}

export function writePackageInfo(output: Database, info: PackageInfo): void {
  const { areaName, center } = info;
  writeMetadata(output, {
    name: areaName,
    center: [center.lon, center.lat, 14].join(),
    attribution: "© OpenStreetMap contributors",
    [PACKAGE_INFO_KEY]: JSON.stringify(info),
  });
}

/** A SHA-256, in hex, of the files' contents in order. */
export async function digestFiles(paths: readonly string[]): Promise<string> {
  const hash = createHash("sha256");
  for (const path of paths) {
    for await (const chunk of createReadStream(path, { highWaterMark: 1 << 20 }))
      hash.update(chunk as Buffer);
  }
  return hash.digest("hex");
}

/** Such as "2027.01.06-0930-3fa9c2d1": it sorts by time (UTC), and is safe in a URL and a path. */
export function versionName(builtAt: Date, sourceDigest: string): string {
  const [date, time] = builtAt.toISOString().split("T");
  return `${date.replaceAll("-", ".")}-${time.slice(0, 5).replace(":", "")}-${sourceDigest.slice(0, 8)}`;
}
