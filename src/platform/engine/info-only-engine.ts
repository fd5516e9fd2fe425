import type { MapEngine } from "@/lib/engine/engine-api";
import type { PackageDatabase } from "@/lib/map-package/package-database";
import { readPackageInfo } from "@/lib/map-package/package-info";

export function openMapEngine(database: PackageDatabase): MapEngine {
  return { info: readPackageInfo(database), *setOverlays() {} } as unknown as MapEngine;
}
