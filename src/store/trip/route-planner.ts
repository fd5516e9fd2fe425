import type { RouteOutcome, RouteRequest } from "@/lib/engine/engine-api";
import type { LatLon } from "@/lib/geo/coordinates";
import { followsSameRoads } from "@/lib/guidance/same-roads";
import type { EngineClient } from "@/platform/engine/engine-client";
import { currentEngine } from "../map-package/map-package-store";
import { positionOnMap, standInOrigins, travelHeadingDeg } from "./preview-origin";
import { withSettings } from "./route-request";
import type { TripData, TripDataStore, TripOrigin } from "./trip-data";

type Plan = RouteOutcome & { origin: TripOrigin; request: RouteRequest };

/** Fills the preview: the fastest route first, then its alternatives. */
export class RoutePlanner {
  private planning?: AbortController;

  constructor(private readonly store: TripDataStore) {}

  cancel(): void {
    this.planning?.abort();
  }

  /** The routes on screen stay until the new ones replace them. */
  async plan(): Promise<void> {
    this.cancel();
    const { signal } = (this.planning = new AbortController());
    const { destination, route: chosen } = this.store.getState();
    const engine = currentEngine();
    if (!destination) return;
    if (!engine) return this.fail("noMap");
    this.store.setState({ isRouting: true, routingError: undefined, plannedAt: positionOnMap(engine) });
    try {
      const plan = await this.findFastest(engine, { lat: destination.lat, lon: destination.lon }, signal);
      if (signal.aborted) return;
      if (!plan?.route) return this.fail(plan?.error.code ?? "destinationFarFromRoad");
      const { origin, route, request } = plan;
      this.store.setState({ origin, routes: [route], routeIndex: 0, route, isRouting: false });

      const alternatives = await engine.alternatives(request, route, signal);
      if (signal.aborted) return;
      const routes = [route, ...alternatives];
      const keptIndex = chosen?.isAlternative
        ? routes.findIndex((each) => followsSameRoads(each, chosen))
        : 0;
      const routeIndex = Math.max(0, keptIndex);
      this.store.setState({ routes, routeIndex, route: routes[routeIndex] });
    } catch (error) {
      if (signal.aborted) return;
      console.error(error);
      if (this.store.getState().isRouting) this.fail("noRoute");
    }
  }

  private fail(routingError: TripData["routingError"]): void {
    this.store.setState({ routingError, isRouting: false, routes: [], routeIndex: 0, route: undefined });
  }

  private async findFastest(
    engine: EngineClient,
    to: LatLon,
    signal: AbortSignal,
  ): Promise<Plan | undefined> {
    const departAtMs = this.store.getState().departAtMs ?? Date.now();
    const planFrom = async (origin: TripOrigin, headingDeg?: number): Promise<Plan> => {
      const request = withSettings({
        from: { lat: origin.lat, lon: origin.lon },
        to,
        departAtMs,
        headingDeg,
      });
      return { ...(await engine.route(request, signal)), origin, request };
    };
    const fix = positionOnMap(engine);
    let plan = fix && (await planFrom({ lat: fix.lat, lon: fix.lon }, travelHeadingDeg(fix)));
    if (plan && plan.error?.code !== "startFarFromRoad") return plan;
    for await (const origin of standInOrigins(engine, to)) {
      plan = await planFrom(origin);
      if (plan.route || plan.error.code === "destinationFarFromRoad") break;
    }
    return plan;
  }
}
