import type { Route } from "../../directions/route";
import { distanceM, movePoint } from "../../geo/coordinates";
import { pointAlong, pointIndexAt, projectOnLine } from "../../geo/measured-line";
import type { Branch, PathRequest, PathSegment, RoadPath } from "../../routing/road-path";
import { angleBetweenDeg } from "../motion";
import { maneuverIndexAt, onwardBearingDeg, segmentAt, segmentIndexAt } from "../route-lookup";
import { DEVIATION, MATCHING } from "../thresholds";
import type { TripMap } from "../trip-runner";

export interface WrongTurn {
  /** Where the car leaves its route. */
  atM: number;
  path: RoadPath;
}

const INTO_BRANCH_M = 3;
const AIMS_M = [450, 900];
const MOST_JUNCTIONS = 12;
const SAMPLE_STEP_M = 20;
/** The detour stays clear of the route for this long, so that the mistake cannot go unnoticed. */
const AWAY_FOR_M = 200;
const AWAY_WITHIN_M = 200;

function getsAway({ line, distanceM: lengthM }: Route, atM: number, detour: RoadPath): boolean {
  if (projectOnLine(detour.line, pointAlong(line, lengthM)).offsetM <= DEVIATION.farOffM) return false;
  if (detour.distanceM < AWAY_WITHIN_M + AWAY_FOR_M) return false;
  const [first, last] = [pointIndexAt(line, atM - 1000), pointIndexAt(line, atM + 2000) + 1];
  for (let alongM = AWAY_WITHIN_M; alongM <= AWAY_WITHIN_M + AWAY_FOR_M; alongM += SAMPLE_STEP_M) {
    if (projectOnLine(line, pointAlong(detour.line, alongM), first, last).offsetM <= DEVIATION.farOffM)
      return false;
  }
  return true;
}

/** At the edge of a map, a one-way street can have no way out, and the router then starts on another road. */
async function routeFromRoad(map: TripMap, request: PathRequest): Promise<Route | undefined> {
  const route = await map.findRoute(request);
  return route && distanceM(request.from, pointAlong(route.line, 0)) <= MATCHING.onRoadM ? route : undefined;
}

async function detourBy(
  map: TripMap,
  route: Route,
  atM: number,
  { bearingDeg }: Branch,
): Promise<RoadPath | undefined> {
  const { departAtMs } = route;
  const junction = pointAlong(route.line, atM);
  const from = movePoint(junction, bearingDeg, INTO_BRANCH_M);
  for (const aimM of AIMS_M) {
    const to = movePoint(junction, bearingDeg, aimM);
    const detour = await routeFromRoad(map, { from, to, headingDeg: bearingDeg, departAtMs });
    const takesBranch =
      detour && angleBetweenDeg(onwardBearingDeg(detour, 0), bearingDeg) < DEVIATION.headingDeg;
    if (!takesBranch || !getsAway(route, atM, detour)) continue;
    const end = pointAlong(detour.line, detour.distanceM);
    if (await routeFromRoad(map, { from: end, to: route.destination, departAtMs })) return detour;
  }
  return undefined;
}

function waysOut({ branches, endBearingDeg }: PathSegment): Branch[] {
  const bend = (branch: Branch): number => angleBetweenDeg(endBearingDeg, branch.bearingDeg);
  return branches
    .filter(
      (branch) => branch.canEnter && !branch.road.isLocalAccess && bend(branch) < DEVIATION.backwardsDeg,
    )
    .sort((a, b) => bend(a) - bend(b));
}

/** A way along real roads that misses the next turn after `fromM`, or else turns off where the route does not. */
export async function findWrongTurn(
  map: TripMap,
  route: Route,
  fromM: number,
): Promise<WrongTurn | undefined> {
  const turns = route.maneuvers
    .slice(maneuverIndexAt(route, fromM), -1)
    .slice(0, 2)
    .map(({ atDistanceM }) => segmentAt(route, atDistanceM - 0.01));
  const onTheWay = route.segments
    .slice(segmentIndexAt(route, fromM), -1)
    .filter((each) => waysOut(each).length > 0);
  for (const wayIn of [...turns, ...onTheWay.slice(0, MOST_JUNCTIONS)]) {
    const atM = wayIn.startM + wayIn.lengthM;
    for (const branch of atM > fromM ? waysOut(wayIn) : []) {
      const path = await detourBy(map, route, atM, branch);
      if (path) return { atM, path };
    }
  }
  return undefined;
}
