import { type LatLon, turnAngleDeg } from "../geo/coordinates";
import type { ArcKind } from "../map-package/arc-kind";
import { ROAD_CLASSES } from "../map-package/road";
import { SLOT_BITS } from "../map-package/road-page";
import { allowsUturn } from "./junction";
import type { ArcSpot, LegStart } from "./leg";
import { type EdgeHit, edgesNear } from "./nearby-edges";
import { TURN_BACK_PENALTY_S } from "./penalties";
import type { RoadGraph } from "./road-graph";

export const MAX_SNAP_M = 3000;
const SEARCH_RADII_M = [25, 120, 600, MAX_SNAP_M];
/** Roads this nearly as good all count. */
const TIE_M = 0.6;
/** A spot this near a node lies in the crossing itself, and so on every road there. */
const IN_JUNCTION_M = 4;
/** A point this near a road is on it, whatever the road. */
const ON_ROAD_M = 6;
/** Nobody parks beside a motorway, in a tunnel or on a ferry, so these count as further off. */
const NO_STOPPING = { factor: 4, extraM: 40 };
/** A road across the car's heading counts as this much further off, and one against it as twice that. */
const CROSSWISE_M = 25;
const HEADING_TOLERANCE_DEG = 25;
const FAST_ROAD_KMH = 80;

const MOTORWAY = ROAD_CLASSES.indexOf("motorway");
const FERRY = ROAD_CLASSES.indexOf("ferry");

/** Where a trip meets the roads. */
export interface Snap {
  spots: LegStart[];
  offsetM: number;
  network: number;
}

export interface SnapRequest {
  point: LatLon;
  /** Given for a moving car, which is on a road rather than beside one. */
  headingDeg?: number;
  accepts?(arc: number, kind: ArcKind, share: number): boolean;
}

interface Candidate extends ArcSpot {
  hit: EdgeHit;
  kind: ArcKind;
  offHeadingDeg: number;
  scoreM: number;
}

function scoreOf(offsetM: number, kind: ArcKind, offHeadingDeg: number | undefined): number {
  if (offHeadingDeg !== undefined)
    return offsetM + (CROSSWISE_M * Math.max(0, offHeadingDeg - HEADING_TOLERANCE_DEG)) / 65;
  const forbidsStopping =
    kind.classIndex === MOTORWAY || kind.classIndex === FERRY || kind.isTunnel || kind.isBridge;
  return forbidsStopping && offsetM > ON_ROAD_M ? offsetM * NO_STOPPING.factor + NO_STOPPING.extraM : offsetM;
}

function mayTurnBack(kind: ArcKind): boolean {
  return allowsUturn(kind) && kind.speedLimitKmh < FAST_ROAD_KMH;
}

function junctionAt(graph: RoadGraph, { arc, share }: ArcSpot): number | undefined {
  if (Math.min(share, 1 - share) * graph.lengthM(arc) > IN_JUNCTION_M) return undefined;
  return share < 0.5 ? arc >> SLOT_BITS : graph.head(arc);
}

function candidatesWithin(
  graph: RoadGraph,
  { point, headingDeg, accepts }: SnapRequest,
  radiusM: number,
): Candidate[] {
  const candidates: Candidate[] = [];
  const consider = (hit: EdgeHit, arc: number, share: number, bearingDeg: number): void => {
    const kind = graph.kind(arc);
    if (!kind.isOpen || (accepts && !accepts(arc, kind, share))) return;
    const offHeadingDeg =
      headingDeg === undefined ? undefined : Math.abs(turnAngleDeg(headingDeg, bearingDeg));
    candidates.push({
      hit,
      arc,
      share,
      kind,
      offHeadingDeg: offHeadingDeg ?? 0,
      scoreM: scoreOf(hit.offsetM, kind, offHeadingDeg),
    });
  };
  for (const hit of edgesNear(graph, point, radiusM)) {
    consider(hit, hit.arc, hit.share, hit.bearingDeg);
    consider(hit, graph.twin(hit.arc), 1 - hit.share, hit.bearingDeg + 180);
  }
  return candidates.sort((a, b) => a.scoreM - b.scoreM);
}

export function snap(graph: RoadGraph, request: SnapRequest): Snap | undefined {
  for (const radiusM of SEARCH_RADII_M) {
    const candidates = candidatesWithin(graph, request, radiusM);
    const best = candidates[0];
    // A better score may still lie outside the circle.
    if (!best || (best.scoreM > radiusM && radiusM < MAX_SNAP_M)) continue;
    const isMoving = request.headingDeg !== undefined;
    const junction = junctionAt(graph, best);
    const chosen = candidates.filter((other) =>
      isMoving
        ? other === best || (other.hit === best.hit && mayTurnBack(other.kind))
        : other.hit === best.hit ||
          other.scoreM <= best.scoreM + TIE_M ||
          (junction !== undefined && junction === junctionAt(graph, other)),
    );
    return {
      spots: chosen.map(({ arc, share, offHeadingDeg }) => ({
        arc,
        share,
        penaltyS: offHeadingDeg > best.offHeadingDeg ? TURN_BACK_PENALTY_S : 0,
      })),
      offsetM: best.hit.offsetM,
      network: Math.min(...chosen.map(({ kind }) => kind.network)),
    };
  }
  return undefined;
}
