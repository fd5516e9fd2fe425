import type { Route } from "@/lib/directions/route";
import type { RouteOutcome, RouteRequest } from "@/lib/engine/engine-api";
import type { LatLon } from "@/lib/geo/coordinates";
import type { MapOverlays } from "@/lib/map-package/map-change";
import type { PackageInfo } from "@/lib/map-package/package-info";
import type { NearbyRoad } from "@/lib/routing/road-path";
import type { SearchQuery, SearchResult } from "@/lib/search/search-result";

/** `MapEngine` for the app: no call freezes the screen, and an aborted one rejects with an "AbortError". */
export interface EngineClient {
  info: PackageInfo;
  route(request: RouteRequest, signal?: AbortSignal): Promise<RouteOutcome>;
  alternatives(request: RouteRequest, fastest: Route, signal?: AbortSignal): Promise<Route[]>;
  roadsNear(point: LatLon, radiusM: number): Promise<NearbyRoad[]>;
  segmentsAlong(line: readonly LatLon[]): Promise<string[]>;
  search(query: SearchQuery, signal?: AbortSignal): Promise<SearchResult[]>;
  nearestAddress(point: LatLon): Promise<SearchResult | undefined>;
  setOverlays(overlays: MapOverlays): Promise<void>;
}

/** Where the map style finds the package's contents. */
export interface MapUrls {
  /** The vector source's `url`. */
  tilesUrl: string;
  /** With `{fontstack}` and `{range}`. */
  glyphsUrl: string;
  spriteUrl: string;
}

export interface OpenMap {
  engine: EngineClient;
  urls: MapUrls;
  close(): Promise<void>;
}
