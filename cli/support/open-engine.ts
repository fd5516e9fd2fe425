import type { MapEngine } from "@/lib/engine/engine-api";
import { openMapEngine } from "@/lib/engine/map-engine";
import { finishWork } from "@/lib/map-package/work";
import { openPackageFile } from "../../mapmaker/package-file";

/** Opens a package for the life of the process, with the map changes of `changesFile` laid over it. */
export async function openEngineFile(mapFile: string, changesFile?: string): Promise<MapEngine> {
  const engine = openMapEngine(openPackageFile(mapFile));
  if (changesFile !== undefined) {
    const { readChanges } = await import("./read-changes");
    finishWork(engine.setOverlays({ changes: await readChanges(changesFile), incidents: [] }));
  }
  return engine;
}
