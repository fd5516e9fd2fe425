import { distanceM, type LatLon, movePoint } from "../geo/coordinates";
import type { NearbyRoad } from "../routing/road-path";

type FindRoads = (point: LatLon, radiusM: number) => Promise<NearbyRoad[]>;

/** As far as the engine looks for the road of a reported point. */
const ROAD_RADIUS_M = 40;
const STEP_M = 25;
const MOST_STEPS = 40;

async function follow(roadsNear: FindRoads, from: NearbyRoad, turnDeg: number): Promise<LatLon[]> {
  const points: LatLon[] = [];
  for (let spot = from; points.length < MOST_STEPS;) {
    const around = await roadsNear(movePoint(spot, spot.bearingDeg + turnDeg, STEP_M), STEP_M + 1);
    const next = around.find(({ segmentId }) => segmentId === from.segmentId);
    // Past a junction, the segment's nearest spot stays at its end.
    if (!next || distanceM(next, spot) < 1) break;
    points.push({ lat: next.lat, lon: next.lon });
    spot = next;
  }
  return points;
}

/** The road nearest to a point, from one junction to the next, and at most 1 km each way. */
export async function traceRoad(roadsNear: FindRoads, point: LatLon): Promise<LatLon[] | undefined> {
  const [nearest] = await roadsNear(point, ROAD_RADIUS_M);
  if (!nearest) return undefined;
  const behind = await follow(roadsNear, nearest, 180);
  return [
    ...behind.reverse(),
    { lat: nearest.lat, lon: nearest.lon },
    ...(await follow(roadsNear, nearest, 0)),
  ];
}
