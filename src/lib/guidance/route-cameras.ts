import { METRES_PER_DEGREE, metresPerDegreeLon } from "../geo/coordinates";
import { bearingAlongDeg, projectOnLine } from "../geo/measured-line";
import type { SpeedCamera } from "../map-package/map-change";
import type { NearbyRoad, RoadPath } from "../routing/road-path";
import { angleBetweenDeg } from "./motion";
import { firstIndexBeyond } from "./route-lookup";
import { ALERTS } from "./thresholds";

export interface RouteCamera {
  camera: SpeedCamera;
  atM: number;
  offsetM: number;
}

const POINTS_PER_RUN = 16;

function watches({ heading }: SpeedCamera, travelDeg: number): boolean {
  return heading === undefined || angleBetweenDeg(heading, travelDeg) <= ALERTS.cameraHeadingDeg;
}

/** The cameras beside the route that face its traffic, in order. */
export function camerasBeside({ line }: RoadPath, cameras: readonly SpeedCamera[]): RouteCamera[] {
  const byLat = [...cameras].sort((a, b) => a.lat - b.lat);
  const latMargin = ALERTS.cameraOffsetM / METRES_PER_DEGREE;
  const found: RouteCamera[] = [];
  for (let first = 0; first < line.lats.length - 1 && byLat.length > 0; first += POINTS_PER_RUN) {
    const last = Math.min(line.lats.length - 1, first + POINTS_PER_RUN);
    const lats = line.lats.subarray(first, last + 1);
    const north = Math.max(...lats) + latMargin;
    const runM = line.distancesM[last] - line.distancesM[first];
    const lonReach = (runM + ALERTS.cameraOffsetM) / metresPerDegreeLon(north);
    let index = firstIndexBeyond(byLat, Math.min(...lats) - latMargin, (camera) => camera.lat);
    for (; index < byLat.length && byLat[index].lat <= north; index++) {
      const camera = byLat[index];
      if (Math.abs(camera.lon - line.lons[first]) > lonReach) continue;
      const { alongM, offsetM } = projectOnLine(line, camera, first, last);
      if (offsetM > ALERTS.cameraOffsetM || !watches(camera, bearingAlongDeg(line, alongM))) continue;
      found.push({ camera, atM: alongM, offsetM });
    }
  }
  found.sort((a, b) => a.atM - b.atM);
  // A camera near the seam of two runs is found by both.
  const isBetter = (other: RouteCamera | undefined, each: RouteCamera, winsTie: boolean): boolean =>
    other?.camera === each.camera &&
    (other.offsetM < each.offsetM || (winsTie && other.offsetM === each.offsetM));
  return found.filter(
    (each, i) => !isBetter(found[i - 1], each, true) && !isBetter(found[i + 1], each, false),
  );
}

/** Whether a cross street, a marginal or the other carriageway has the better claim to the camera. */
export function isOnAnotherRoad(
  { camera, offsetM }: RouteCamera,
  roadsNearCamera: readonly NearbyRoad[],
): boolean {
  return roadsNearCamera.some(
    (nearby) =>
      nearby.offsetM + ALERTS.cameraRoadMarginM < offsetM &&
      !nearby.road.isLocalAccess &&
      (watches(camera, nearby.bearingDeg) ||
        (!nearby.road.isOneWay && watches(camera, nearby.bearingDeg + 180))),
  );
}
