import { sql } from "drizzle-orm";
import Flatbush from "flatbush";
import type { Bounds } from "@/lib/geo/coordinates";
import type { SpeedCamera } from "@/lib/map-package/map-change";
import type { KeepCurrent } from "../database/data-sets";
import type { Database } from "../database/database";
import { queryRows } from "../database/json-sql";
import { createJsonCache } from "../http/json-cache";

type CameraFinder = (box: Bounds) => SpeedCamera[];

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
    const imported = await queryRows<{ camera: SpeedCamera }>(
      database,
      sql`
        SELECT json_strip_nulls(
          json_build_object('id', id, 'lat', lat, 'lon', lon, 'heading', heading, 'limitKmh', limit_kmh)
        ) AS camera FROM cameras`,
    );
    return {
      within: indexCameras([...mapped, ...imported.map(({ camera }) => camera)]),
      asJson: createJsonCache(),
    };
  });
  return async (box: Bounds): Promise<Buffer> => {
    const { within, asJson } = await current();
    return asJson(box, () => within(box));
  };
}
