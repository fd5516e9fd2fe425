import { messagesNow } from "@/i18n";
import { tripMessages } from "@/i18n/trip";
import { containsPoint, distanceM, type LatLon, movePoint } from "@/lib/geo/coordinates";
import type { Fix } from "@/lib/guidance/fix";
import { MOTION } from "@/lib/guidance/thresholds";
import type { EngineClient } from "@/platform/engine/engine-client";
import { isGranted, usePositionStore } from "../position-store";
import type { TripOrigin } from "./trip-data";

const SHORTEST_STAND_IN_TRIP_M = 600;
const STAND_IN_DISTANCES_M = [1200, 500];
const STAND_IN_BEARINGS_DEG = [225, 45, 135, 315];
const ROAD_SEARCH_M = 200;

export function positionOnMap(engine: EngineClient): Fix | undefined {
  const { fix, permission } = usePositionStore.getState();
  return fix && isGranted(permission) && containsPoint(engine.info.bounds, fix) ? fix : undefined;
}

/** A parked car may leave either way. */
export function travelHeadingDeg({ speedMps = 0, headingDeg }: Fix): number | undefined {
  return speedMps >= MOTION.movingMps ? headingDeg : undefined;
}

/** Points of the map to start from when there is no position on it, best first. */
export async function* standInOrigins(engine: EngineClient, destination: LatLon): AsyncGenerator<TripOrigin> {
  const { center, bounds } = engine.info;
  const around = STAND_IN_DISTANCES_M.flatMap((awayM) =>
    STAND_IN_BEARINGS_DEG.map((towardsDeg) => movePoint(destination, towardsDeg, awayM)),
  );
  const points =
    distanceM(center, destination) >= SHORTEST_STAND_IN_TRIP_M ? [center, ...around] : [...around, center];
  for (const point of points.filter((each) => containsPoint(bounds, each))) {
    const roads = await engine.roadsNear(point, ROAD_SEARCH_M);
    const street = roads.find(({ road }) => !road.isLocalAccess && road.roadClass !== "motorway");
    if (!street) continue;
    const label = street.road.name ?? messagesNow(tripMessages).pointOnMap;
    yield { lat: street.lat, lon: street.lon, label };
  }
}
