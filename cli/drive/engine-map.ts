import type { MapEngine, RouteRequest } from "@/lib/engine/engine-api";
import type { TripMap } from "@/lib/guidance/trip-runner";
import { finishWork } from "@/lib/map-package/work";

/** An engine as a trip's map. New routes keep the first request's wording and avoid options. */
export function engineMap(
  engine: MapEngine,
  { wording, avoidTolls, avoidUnpaved }: Pick<RouteRequest, "wording" | "avoidTolls" | "avoidUnpaved">,
): TripMap {
  return {
    findRoute: async (request) =>
      finishWork(engine.route({ ...request, wording, avoidTolls, avoidUnpaved })).route,
    roadsNear: async (point, radiusM) => engine.roadsNear(point, radiusM),
  };
}
