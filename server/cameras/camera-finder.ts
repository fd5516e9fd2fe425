import Flatbush from "flatbush";
import type { Bounds } from "@/lib/geo/coordinates";
import type { SpeedCamera } from "@/lib/map-package/map-change";
import type { KeepCurrent } from "../database/data-sets";
import type { Database } from "../database/database";
import { scanTable } from "../database/json-sql";
import { cameras } from "../database/schema";
import { createJsonCache } from "../http/json-cache";

type CameraFinder = (box: Bounds) => SpeedCamera[];
type StoredCamera = typeof cameras.$inferSelect;

const fromStored = ({ heading, limitKmh, ...camera }: StoredCamera): SpeedCamera => ({
  ...camera,
  heading: heading ?? undefined,
  limitKmh: limitKmh ?? undefined,
});

function indexCameras(all: readonly SpeedCamera[]): CameraFinder {
  if (all.length === 0) return () => [];
  const index = new Flatbush(all.length);
  for (const { lat, lon } of all) index.add(lon, lat);
  index.finish();
  return ({ west, south, east, north }) => index.search(west, south, east, north).map((i) => all[i]);
}

/** Finds among the map source's cameras and the operator's, as JSON. */
export function createCameraFinder(
  database: Database,
  keepCurrent: KeepCurrent,
  mapped: readonly SpeedCamera[],
) {
  const current = keepCurrent("cameras", async () => {
    const all = [...mapped];
    for await (const page of scanTable<StoredCamera>(database, cameras)) all.push(...page.map(fromStored));
    return { within: indexCameras(all), asJson: createJsonCache() };
  });
  return async (box: Bounds): Promise<Buffer> => {
    const { within, asJson } = await current();
    return asJson(box, () => within(box));
  };
}
