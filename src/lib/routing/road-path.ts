import type { LatLon } from "../geo/coordinates";
import type { MeasuredLine } from "../geo/measured-line";
import type { FeatureKind } from "../map-package/arc-kind";
import type { Road } from "../map-package/road";
import { driveTimeS, type SpeedProfile } from "../map-package/speed-profile";

export interface PathRequest {
  from: LatLon;
  to: LatLon;
  departAtMs: number;
  /** The car's direction of travel; the path then prefers going on to turning back. */
  headingDeg?: number;
  avoidTolls?: boolean;
  avoidUnpaved?: boolean;
}

/** Another road at a junction of the path. */
export interface Branch {
  /** Pointing away from the junction. */
  bearingDeg: number;
  /** Whether the car may turn into it from the path: one-ways, restrictions and closures count. */
  canEnter: boolean;
  /** Whether traffic comes out of it into the junction. */
  hasTrafficIn: boolean;
  /** As seen driving away from the junction. */
  road: Road;
}

/** Something on the road that a driver is told of or slowed by. */
export interface RoadFeature {
  kind: FeatureKind;
  /** From the start of the path. */
  atDistanceM: number;
}

/** The path from one graph node to the next. A node is a junction, or a place where the road's tags change. */
export interface PathSegment {
  /** The directed segment, as named in `TrafficIncident.segmentIds`. */
  id: number;
  road: Road;
  /** Indexes into the path's line; `lastPoint` is the next segment's `firstPoint`. */
  firstPoint: number;
  lastPoint: number;
  startM: number;
  lengthM: number;
  /** Directions of travel, measured over the first and last 20 m or so. */
  startBearingDeg: number;
  endBearingDeg: number;
  /** Seconds from departure to entering the segment. */
  startS: number;
  /** Driving, `fixedDelayS` and `trafficDelayS` together. */
  durationS: number;
  freeFlowKmh: number;
  profile: SpeedProfile;
  utcOffsetMin: number;
  /** The turn into this segment, its signals, lombadas and booths, and the wait for a ferry. */
  fixedDelayS: number;
  trafficDelayS: number;
  /** The other roads at the segment's end, without the path's own way in and way out. */
  branches: Branch[];
  /** The number of the motorway exit at the segment's end. */
  exitRef?: string;
}

/** The roads of a route, before any wording. Plain data: it survives `structuredClone`. */
export interface RoadPath {
  departAtMs: number;
  /** From the spot on the road nearest the start to the one nearest the destination. */
  line: MeasuredLine;
  /** At least one. The first and last are cut to the line, and may have no length. */
  segments: PathSegment[];
  features: RoadFeature[];
  distanceM: number;
  /** Includes `trafficDelayS`. */
  durationS: number;
  trafficDelayS: number;
}

export interface NearbyRoad extends LatLon {
  offsetM: number;
  /** The road's direction at the nearest spot. It may be driven the opposite way too, unless one-way. */
  bearingDeg: number;
  /** The directed segment along `bearingDeg`; `segmentId ^ 1` is the opposite direction. */
  segmentId: number;
  road: Road;
}

/** The segment's `durationS` if it were entered at another time. */
export function segmentDurationS(segment: PathSegment, enterAtMs: number): number {
  const delayS = segment.fixedDelayS + segment.trafficDelayS;
  const freeFlowS = (segment.lengthM * 3.6) / segment.freeFlowKmh;
  return delayS + driveTimeS(freeFlowS, segment.profile, enterAtMs / 1000 + delayS, segment.utcOffsetMin);
}
