import type { Route } from "@/lib/directions/route";
import { followsSameRoads } from "@/lib/guidance/same-roads";
import type { TripMap } from "@/lib/guidance/trip-runner";
import type { EngineClient } from "@/platform/engine/engine-client";
import { withSettings } from "./route-request";

/** The map as a trip sees it. A failing engine counts as "no route", so that guidance itself goes on. */
export function tripMap(engine: EngineClient, currentRoute: () => Route, signal: AbortSignal): TripMap {
  function report(error: unknown): void {
    if (!signal.aborted) console.error(error);
  }

  return {
    async findRoute(pathRequest, reason) {
      const request = { ...withSettings(pathRequest), isUrgent: reason === "departure" };
      const driven = currentRoute();
      try {
        const { route } = await engine.route(request, signal);
        if (!route || reason !== "update" || !driven.isAlternative) return route;
        // A driver who chose an alternative keeps it for as long as it is still one.
        const alternatives = await engine.alternatives(request, route, signal);
        return alternatives.find((each) => followsSameRoads(each, driven)) ?? route;
      } catch (error) {
        report(error);
        return undefined;
      }
    },

    roadsNear: (point, radiusM) =>
      engine.roadsNear({ lat: point.lat, lon: point.lon }, radiusM).catch((error: unknown) => {
        report(error);
        return [];
      }),
  };
}
