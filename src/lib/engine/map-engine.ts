import { buildRoute } from "../directions/build-route";
import type { Route } from "../directions/route";
import type { PackageDatabase } from "../map-package/package-database";
import { readPackageInfo } from "../map-package/package-info";
import type { Work } from "../map-package/work";
import type { RoadPath } from "../routing/road-path";
import { Router } from "../routing/router";
import { RoutingError } from "../routing/routing-error";
import { openPlaceIndex } from "../search/place-index";
import type { MapEngine, RouteRequest } from "./engine-api";

function routeOver(
  path: RoadPath,
  { from, to, wording, headingDeg }: RouteRequest,
  rivals?: readonly Route[],
): Work<Route> {
  return buildRoute(path, { from, destination: to, wording, headingDeg, rivals });
}

/** Reads only the package's description; routing and search each open their tables when first used. */
export function openMapEngine(database: PackageDatabase, openRouter?: Router): MapEngine {
  const info = readPackageInfo(database);
  let openPlaces: ReturnType<typeof openPlaceIndex> | undefined;
  const router = () => (openRouter ??= new Router(database));
  const roadsNear: MapEngine["roadsNear"] = (point, radiusM) => router().roadsNear(point, radiusM);
  const places = () => (openPlaces ??= openPlaceIndex(database, roadsNear));

  return {
    info,
    *route(request) {
      try {
        const path = yield* router().fastest(request);
        return { route: yield* routeOver(path, request) };
      } catch (error) {
        if (error instanceof RoutingError) return { error: { code: error.code, message: error.message } };
        throw error;
      }
    },
    *alternatives(request, fastest) {
      const routes: Route[] = [];
      for (const path of yield* router().alternatives(request, fastest)) {
        routes.push(yield* routeOver(path, request, [fastest, ...routes]));
      }
      return routes;
    },
    roadsNear,
    segmentsAlong: (line) => router().segmentsAlong(line),
    search: (query) => places().search(query),
    nearestAddress: (point) => places().nearestAddress(point),
    *setOverlays(overlays) {
      yield* router().setOverlays(overlays);
      const namesStreets = overlays.changes.some(({ type }) => type === "name" || type === "newRoad");
      if (namesStreets || openPlaces) places().setChanges(overlays.changes);
    },
  };
}
