import type { MapEngine } from "@/lib/engine/engine-api";
import type { Bounds, LatLon } from "@/lib/geo/coordinates";

const POINT_REACH_M = 30;

export function boundsOf(points: readonly LatLon[]): Bounds {
  const [lats, lons] = [points.map(({ lat }) => lat), points.map(({ lon }) => lon)];
  return {
    south: Math.min(...lats),
    west: Math.min(...lons),
    north: Math.max(...lats),
    east: Math.max(...lons),
  };
}

export function overlaps(a: Bounds, b: Bounds): boolean {
  return a.south <= b.north && a.north >= b.south && a.west <= b.east && a.east >= b.west;
}

/**
 * One list of segments for each direction that the incident holds up. A point holds up both directions of
 * its road, and each must carry the whole delay.
 */
export function matchIncident(engine: MapEngine, points: readonly LatLon[]): string[][] {
  if (points.length > 1) return [engine.segmentsAlong(points)].filter((ids) => ids.length > 0);
  const [nearest] = engine.roadsNear(points[0], POINT_REACH_M);
  return nearest ? [[String(nearest.segmentId)], [String(nearest.segmentId ^ 1)]] : [];
}
