import type { Route } from "@/lib/directions/route";
import { roundTo } from "./output";

/** A route as `route --json` and `drive --json` print it. */
export function routeJson(route: Route) {
  const { lats, lons } = route.line;
  return {
    distanceM: Math.round(route.distanceM),
    durationS: Math.round(route.durationS),
    trafficDelayS: Math.round(route.trafficDelayS),
    isAlternative: route.isAlternative,
    departAt: new Date(route.departAtMs).toISOString(),
    viaName: route.viaName,
    hasTolls: route.hasTolls,
    hasFerry: route.hasFerry,
    unpavedM: Math.round(route.unpavedM),
    polyline: Array.from(lats, (lat, index) => [roundTo(lat, 6), roundTo(lons[index], 6)]),
    maneuvers: route.maneuvers.map((maneuver) => ({
      type: maneuver.type,
      side: maneuver.side,
      sharpness: maneuver.sharpness,
      exitNumber: maneuver.exitNumber,
      streetName: maneuver.streetName,
      sign: maneuver.sign,
      atDistanceM: Math.round(maneuver.atDistanceM),
      walkM: maneuver.walkM && Math.round(maneuver.walkM),
      lanes: maneuver.lanes,
      text: maneuver.text,
      spoken: maneuver.spoken,
    })),
  };
}
