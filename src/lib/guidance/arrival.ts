import type { Route } from "../directions/route";
import { distanceM, type LatLon } from "../geo/coordinates";
import { lineThrough, pointAlong, projectOnLine } from "../geo/measured-line";
import { maneuverIndexAt } from "./route-lookup";
import { ARRIVAL } from "./thresholds";

export interface Approach {
  /** The fix before this one: a fast car can cross the whole circle between two. */
  from: LatLon;
  to: LatLon;
  alongM: number;
  isOnRoute: boolean;
  /** Moving along near the route: if another road fits better, that may be only GPS error. */
  mayBeOnRoute: boolean;
}

export function hasArrived(route: Route, { from, to, alongM, isOnRoute, mayBeOnRoute }: Approach): boolean {
  const leftM = route.distanceM - alongM;
  if (mayBeOnRoute && leftM > ARRIVAL.routeLeftM) return false;
  if (isOnRoute) {
    const mustTurnBack = route.maneuvers[maneuverIndexAt(route, alongM)].type === "uturn";
    if (leftM <= ARRIVAL.atEndM) return true;
    if (leftM > ARRIVAL.routeLeftM || (mustTurnBack && leftM > ARRIVAL.radiusM)) return false;
  }
  const stretch = lineThrough([from, to]);
  const comesNear = (point: LatLon): boolean => projectOnLine(stretch, point).offsetM <= ARRIVAL.radiusM;
  const routeEnd = pointAlong(route.line, route.distanceM);
  const isFarFromRoad = distanceM(routeEnd, route.destination) > ARRIVAL.radiusM;
  // Off the route, the road's end may be just across a median, so only the place itself counts.
  return (
    comesNear(route.destination) ||
    (isFarFromRoad && (isOnRoute || leftM <= ARRIVAL.routeLeftM) && comesNear(routeEnd))
  );
}
