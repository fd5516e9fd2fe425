import type { Route, Wording } from "../directions/route";
import type { LatLon } from "../geo/coordinates";
import type { MapOverlays } from "../map-package/map-change";
import type { PackageInfo } from "../map-package/package-info";
import type { Work } from "../map-package/work";
import type { NearbyRoad, PathRequest } from "../routing/road-path";
import type { RoutingErrorCode } from "../routing/routing-error";
import type { SearchQuery, SearchResult } from "../search/search-result";

export interface RouteRequest extends PathRequest {
  wording: Wording;
  /** Overlays can take seconds to lay. An urgent route does not wait, and uses those in force. */
  isUrgent?: boolean;
}

/** A failure is a value, so that its code survives the trip out of a web worker. */
export type RouteOutcome =
  | { route: Route; error?: undefined }
  | { route?: undefined; error: { code: RoutingErrorCode; message: string } };

/** One open map package. The phone, the browser and the command all use this. */
export interface MapEngine {
  info: PackageInfo;
  route(request: RouteRequest): Work<RouteOutcome>;
  /** Up to two, for a request and the route that it gave. */
  alternatives(request: RouteRequest, fastest: Route): Work<Route[]>;
  /** Nearest first. */
  roadsNear(point: LatLon, radiusM: number): NearbyRoad[];
  /** The directed segments along a line, in its direction, for `TrafficIncident.segmentIds`. */
  segmentsAlong(line: readonly LatLon[]): string[];
  search(query: SearchQuery): SearchResult[];
  nearestAddress(point: LatLon): SearchResult | undefined;
  /** Replaces the daily changes and the traffic. */
  setOverlays(overlays: MapOverlays): Work<void>;
}
