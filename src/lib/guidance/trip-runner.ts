import type { Route } from "../directions/route";
import type { LatLon } from "../geo/coordinates";
import type { SpeedCamera } from "../map-package/map-change";
import type { NearbyRoad, PathRequest } from "../routing/road-path";
import { type Fix, isAccurate } from "./fix";
import { camerasBeside, isOnAnotherRoad } from "./route-cameras";
import { needsNearbyRoads, stepTrip } from "./step-trip";
import { ALERTS, MATCHING } from "./thresholds";
import type { Replanning, Trip, TripEffect, TripEvent } from "./trip";

export interface TripMap {
  /** `reason` is absent for a route that is not the trip's own. */
  findRoute(request: PathRequest, reason?: Replanning["reason"]): Promise<Route | undefined>;
  roadsNear(point: LatLon, radiusM: number): Promise<readonly NearbyRoad[]>;
}

export interface TripHost {
  map: TripMap;
  nowMs(): number;
  onStep(trip: Trip, effects: readonly TripEffect[], previous: Trip): void;
}

type Untimed<Event> = Event extends unknown ? Omit<Event, "nowMs"> : never;

/** Runs the state machine against a map. The app, the command and the benchmarks all drive through it. */
export class TripRunner {
  private fixQueue = Promise.resolve();
  private routeSearch?: Promise<void>;
  private cameraSearch?: Promise<void>;
  private cameras: readonly SpeedCamera[] = [];

  constructor(
    public trip: Trip,
    private readonly host: TripHost,
  ) {}

  send(event: Untimed<TripEvent>, nowMs = this.host.nowMs()): void {
    const previous = this.trip;
    const { trip, effects } = stepTrip(previous, { ...event, nowMs });
    this.trip = trip;
    this.host.onStep(trip, effects, previous);
    if (trip.course.route !== previous.course.route && this.cameras.length > 0) this.setCameras(this.cameras);
    for (const effect of effects) {
      if (effect.type === "findRoute") this.findRoute(effect.request, effect.reason);
    }
  }

  /** Fixes keep their order, and do not wait for a route that is being found. */
  receiveFix(fix: Fix): Promise<void> {
    const handled = this.fixQueue.then(async () => {
      const isInDoubt = needsNearbyRoads(this.trip) && isAccurate(fix);
      const nearbyRoads = isInDoubt ? await this.host.map.roadsNear(fix, MATCHING.nearbyRadiusM) : undefined;
      this.send({ type: "fix", fix, nearbyRoads });
    });
    this.fixQueue = handled.catch(() => undefined);
    return handled;
  }

  setCameras(cameras: readonly SpeedCamera[]): void {
    this.cameras = cameras;
    const { route } = this.trip.course;
    const beside = camerasBeside(route, cameras);
    if (this.trip.state === "preview" && beside.length > 0) this.send({ type: "camerasComing" });
    const rivals = beside.map(({ camera, offsetM }) =>
      offsetM > ALERTS.cameraRoadMarginM ? this.host.map.roadsNear(camera, offsetM) : [],
    );
    this.cameraSearch = Promise.all(rivals).then((roads) => {
      if (cameras !== this.cameras || route !== this.trip.course.route) return;
      this.send({
        type: "cameras",
        cameras: beside.filter((each, index) => !isOnAnotherRoad(each, roads[index])),
      });
    });
  }

  /** Resolves when no answer from the map is awaited. */
  async settled(): Promise<void> {
    while (this.routeSearch) await this.routeSearch;
    await this.cameraSearch;
  }

  private findRoute(request: PathRequest, reason: Replanning["reason"]): void {
    const search = this.host.map.findRoute(request, reason).then((route) => {
      if (this.routeSearch !== search) return;
      this.routeSearch = undefined;
      this.send({ type: "routeFound", route });
    });
    this.routeSearch = search;
  }
}
