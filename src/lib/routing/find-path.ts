import { distanceM, isOnEarth, type LatLon } from "../geo/coordinates";
import { type ArcKind, SCRAP_NETWORK } from "../map-package/arc-kind";
import { SLOT_BITS } from "../map-package/road-page";
import type { Work } from "../map-package/work";
import { CostEstimates } from "./estimates/cost-estimates";
import { RiseCosts } from "./estimates/rise-costs";
import type { TripMemory } from "./estimates/trip-memory";
import { isOpenAt } from "./junction";
import type { ArcPath } from "./leg";
import type { RoadGraph } from "./road-graph";
import type { PathRequest } from "./road-path";
import { RoutingError } from "./routing-error";
import { resumeLeg, searchLeg } from "./search-leg";
import { MAX_SNAP_M, type Snap, snap, type SnapRequest } from "./snapping";
import type { TripCosts } from "./trip-costs";

/** When closures or bans wall an end in, a road this much further off will do instead. */
const WALK_AROUND_M = 250;
const ROAD_MOUTH_M = 10;
const MAX_ATTEMPTS = 6;
/** Ends moved by more than this share of the trip would answer another question. */
const MAX_MOVED_SHARE = 0.5;

const describe = ({ lat, lon }: LatLon): string => `${lat},${lon}`;

function noRoute({ from, to }: PathRequest): RoutingError {
  return new RoutingError("noRoute", `no open road leads from ${describe(from)} to ${describe(to)}`);
}

function snapOrRefuse(graph: RoadGraph, request: SnapRequest, role: "start" | "destination"): Snap {
  const where = `the ${role}, ${describe(request.point)},`;
  if (!isOnEarth(request.point)) throw new RoutingError("badCoordinates", `${where} is not a place on Earth`);
  const found = snap(graph, request);
  if (found) return found;
  throw new RoutingError(
    `${role}FarFromRoad`,
    `${where} is more than ${MAX_SNAP_M / 1000} km from any road of this map`,
  );
}

/** The nearest roads that lead into a network and out of it, which may be one-ways that are no part of it. */
function* snapThrough(
  costs: TripCosts,
  network: number,
  requests: readonly SnapRequest[],
  departS: number,
): Work<Snap[]> {
  const { graph } = costs;
  const snaps: Snap[] = [];
  for (const [end, request] of requests.entries()) {
    const inside = snap(graph, { ...request, accepts: (_, kind) => kind.network === network });
    if (!inside) break;
    const seeds = [{ node: graph.head(inside.spots[0].arc), costS: 0, timeS: 0 }];
    const estimates = yield* CostEstimates.from(
      new RiseCosts(costs, end === 0 ? "end" : "start", departS),
      seeds,
    );
    const accepts = (arc: number): boolean =>
      estimates.costS(end === 0 ? graph.head(arc) : arc >> SLOT_BITS) < Infinity;
    snaps.push({ ...(snap(graph, { ...request, accepts }) ?? inside), network });
  }
  return snaps;
}

/** Moves the ends of a trip that lie on cut-off roads to the nearest network that serves both. */
function* snapToOneNetwork(
  costs: TripCosts,
  requests: readonly SnapRequest[],
  snaps: readonly Snap[],
  departS: number,
): Work<Snap[] | undefined> {
  const nearby = requests.map((request) =>
    snap(costs.graph, { ...request, accepts: (_, kind) => kind.network !== SCRAP_NETWORK }),
  );
  const networks = new Set([0, ...nearby.flatMap((found) => (found ? [found.network] : []))]);
  const extraM = (pair: readonly Snap[]): number =>
    pair[0].offsetM + pair[1].offsetM - snaps[0].offsetM - snaps[1].offsetM;
  const pairs: Snap[][] = [];
  for (const network of networks) pairs.push(yield* snapThrough(costs, network, requests, departS));
  return pairs
    .filter(
      (pair) =>
        pair.length === 2 && extraM(pair) < MAX_MOVED_SHARE * distanceM(requests[0].point, requests[1].point),
    )
    .sort((a, b) => extraM(a) - extraM(b))[0];
}

/** The fastest path for a request, from and to the nearest roads that lead there. */
export function* findPath(costs: TripCosts, request: PathRequest, memory: TripMemory): Work<ArcPath> {
  const { graph } = costs;
  const departS = request.departAtMs / 1000;
  // A car on a closed road may drive out of it, but one at its mouth may not drive in.
  const mayStartOn = (arc: number, kind: ArcKind, share: number): boolean =>
    isOpenAt(kind, departS) || share * graph.lengthM(arc) > ROAD_MOUTH_M;
  const requests: SnapRequest[] = [
    { point: request.from, headingDeg: request.headingDeg, accepts: mayStartOn },
    { point: request.to },
  ];
  let snaps = [snapOrRefuse(graph, requests[0], "start"), snapOrRefuse(graph, requests[1], "destination")];
  let nearest = snaps;
  const cutOff = [new Set<number>(), new Set<number>()];

  for (let attempt = 0; attempt < MAX_ATTEMPTS; attempt++) {
    const leg = { starts: snaps[0].spots, ends: snaps[1].spots, departS };
    const resumed = request.headingDeg !== undefined && (yield* resumeLeg(costs, leg, memory));
    if (resumed) return resumed;
    const outcome = yield* searchLeg(costs, leg, memory);
    if (outcome.path) return outcome.path;
    yield;

    if (snaps[0].network !== snaps[1].network || snaps[0].network === SCRAP_NETWORK) {
      const moved = yield* snapToOneNetwork(costs, requests, snaps, departS);
      if (!moved) break;
      nearest = snaps = moved;
      continue;
    }
    const end = outcome.cutOff === "start" ? 0 : 1;
    const { network } = snaps[end];
    outcome.arcs.forEach((arc) => cutOff[end].add(arc));
    const moved = snap(graph, {
      ...requests[end],
      accepts: (arc, kind) => kind.network === network && isOpenAt(kind, departS) && !cutOff[end].has(arc),
    });
    const allowedM = Math.min(WALK_AROUND_M, MAX_MOVED_SHARE * distanceM(request.from, request.to));
    if (!moved || moved.offsetM - nearest[end].offsetM >= allowedM) break;
    snaps = end === 0 ? [moved, snaps[1]] : [snaps[0], moved];
  }
  throw noRoute(request);
}
