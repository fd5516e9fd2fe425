import type { LatLon } from "../geo/coordinates";
import type { NearbyRoad } from "../routing/road-path";
import { nameKey } from "./words";

/** The index holds one point for each street; its shape is in the road graph. Nearest first. */
export type RoadsNear = (point: LatLon, radiusM: number) => NearbyRoad[];

/** Within the first, a spot is in its own plot and shows which side of the street it is on. */
const SNAP_RADII_M = [30, 120, 400];

/** Brings a spot that was interpolated across a bend back to its street. */
export function ontoStreet(roadsNear: RoadsNear, spot: LatLon, streetName: string): LatLon | undefined {
  const key = nameKey(streetName);
  for (const radiusM of SNAP_RADII_M) {
    const roads = roadsNear(spot, radiusM);
    const names = [...new Set(roads.map(({ road }) => road.name))];
    const name = names.find((other) => other !== undefined && nameKey(other) === key);
    if (name) return radiusM === SNAP_RADII_M[0] ? spot : roads.find(({ road }) => road.name === name);
  }
  return undefined;
}
