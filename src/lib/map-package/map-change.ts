import type { LineString, Point } from "geojson";
import type { RoadClass } from "./road";

interface Change<Type extends string, Geometry, Attrs> {
  id: string;
  /** YYYY-MM-DD. Later changes win. */
  publishedDate: string;
  type: Type;
  geometry: Geometry;
  attrs: Attrs;
}

/**
 * A correction laid over the package. It finds its road by geometry, so it outlives a map version:
 * a line names the roads that run along it, and a point names the nearest segment.
 */
export type MapChange =
  /** Closes both directions, unless `oneWay` keeps it to the line's own. `reopened` lifts a closure. */
  | Change<"roadClosed", LineString | Point, { oneWay?: boolean; reopened?: boolean }>
  /** The line runs along the road in, through the junction, and along the road out. The default is "no". */
  | Change<"turnRestriction", LineString, { restriction?: "no" | "only" | "allow" }>
  | Change<"name", LineString | Point, { name: string }>
  | Change<"speedLimit", LineString | Point, { limitKmh: number }>
  /** Both ends join the nearest road. */
  | Change<
      "newRoad",
      LineString,
      { name?: string; oneWay?: boolean; roadClass?: RoadClass; limitKmh?: number; unpaved?: boolean }
    >;

export interface TrafficIncident {
  id: string;
  /** Directed segments of one map version. */
  segmentIds: string[];
  /** For driving all the segments; each takes its share by length. */
  delayS: number;
  /** ISO time. A car that arrives later is not delayed. */
  validUntil: string;
}

export interface SpeedCamera {
  id: string;
  lat: number;
  lon: number;
  /** The direction of the traffic that it watches; both ways when absent. */
  heading?: number;
  limitKmh?: number;
}

export interface MapOverlays {
  changes: readonly MapChange[];
  incidents: readonly TrafficIncident[];
}
