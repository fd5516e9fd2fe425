import {
  bearingAlongDeg,
  lineLengthM,
  type MeasuredLine,
  measureLine,
  pointsBetween,
} from "../geo/measured-line";
import { arcIndex, BEARING_STEP_DEG, SLOT_MASK } from "../map-package/road-page";
import type { Work } from "../map-package/work";
import { Junction, NO_ENTRY, type PendingBan } from "./junction";
import type { ArcPath } from "./leg";
import type { RoadGraph } from "./road-graph";
import {
  type Branch,
  type PathSegment,
  type RoadFeature,
  type RoadPath,
  segmentDurationS,
} from "./road-path";
import { jamDelayS } from "./trip-costs";

const ARCS_PER_SLICE = 128;
/** A path that starts or ends on a node may hold an arc of which it drives nothing. */
const UNDRIVEN_M = 0.5;

function withoutUndrivenEnds(graph: RoadGraph, path: ArcPath): ArcPath {
  let { arcs, startShare, endShare } = path;
  if (arcs.length > 1 && (1 - startShare) * graph.lengthM(arcs[0]) < UNDRIVEN_M)
    [arcs, startShare] = [arcs.slice(1), 0];
  if (arcs.length > 1 && endShare * graph.lengthM(arcs[arcs.length - 1]) < UNDRIVEN_M)
    [arcs, endShare] = [arcs.slice(0, -1), 1];
  return { ...path, arcs, startShare, endShare };
}

/** The path's line, and the index of each arc's last point on it. */
function* traceLine(
  graph: RoadGraph,
  { arcs, startShare, endShare }: ArcPath,
): Work<[MeasuredLine, number[]]> {
  const lats: number[] = [];
  const lons: number[] = [];
  const lastPoints: number[] = [];
  const last = arcs.length - 1;
  for (let i = 0; i <= last; i++) {
    if (i === 0 || i === last) {
      const line = graph.line(arcs[i]);
      const lengthM = lineLengthM(line);
      const points = pointsBetween(
        line,
        i === 0 ? startShare * lengthM : 0,
        i === last ? endShare * lengthM : lengthM,
      );
      for (const point of points.slice(i === 0 ? 0 : 1)) {
        lats.push(point.lat);
        lons.push(point.lon);
      }
    } else graph.appendPoints(arcs[i], lats, lons);
    lastPoints.push(lats.length - 1);
    if (i % ARCS_PER_SLICE === ARCS_PER_SLICE - 1) yield;
  }
  yield;
  return [measureLine(lats, lons), lastPoints];
}

function branchesOf(graph: RoadGraph, junction: Junction, takenSlot: number): Branch[] {
  const { page, firstIndex, degree, backSlot, kinds, delaysS } = junction;
  const branches: Branch[] = [];
  for (let slot = 0; slot < degree; slot++) {
    if (slot === backSlot || slot === takenSlot) continue;
    branches.push({
      bearingDeg: page.bearings[firstIndex + slot] * BEARING_STEP_DEG,
      canEnter: delaysS[slot] !== NO_ENTRY,
      hasTrafficIn: !(kinds[slot].isOpen && kinds[slot].isOneWay),
      road: graph.roadAt(page, firstIndex + slot),
    });
  }
  return branches;
}

/** Times a path arc by arc, and gathers all that directions and guidance need to know of it. */
export function* buildRoadPath(graph: RoadGraph, found: ArcPath, departAtMs: number): Work<RoadPath> {
  const path = withoutUndrivenEnds(graph, found);
  const { arcs } = path;
  const [line, lastPoints] = yield* traceLine(graph, path);
  yield;
  const { distancesM } = line;
  const junction = new Junction(graph);
  const segments: PathSegment[] = [];
  const features: RoadFeature[] = [];
  const departS = departAtMs / 1000;
  let pending: PendingBan[] | undefined;
  let elapsedS = 0;
  let turnS = 0;
  let trafficDelayS = 0;

  for (let i = 0; i < arcs.length; i++) {
    const arc = arcs[i];
    const page = graph.pageOfArc(arc);
    const index = arcIndex(page, arc);
    const kind = graph.kindAt(page, index);
    const road = graph.roadAt(page, index);
    const isLast = i === arcs.length - 1;
    const firstPoint = i === 0 ? 0 : lastPoints[i - 1];
    const share = (isLast ? path.endShare : 1) - (i === 0 ? path.startShare : 0);
    const segment: PathSegment = {
      id: graph.segmentId(arc),
      road,
      firstPoint,
      lastPoint: lastPoints[i],
      startM: distancesM[firstPoint],
      lengthM: distancesM[lastPoints[i]] - distancesM[firstPoint],
      startBearingDeg: page.bearings[index] * BEARING_STEP_DEG,
      endBearingDeg: 0,
      startS: elapsedS,
      durationS: 0,
      freeFlowKmh: kind.freeFlowKmh,
      profile: graph.store.profile(kind.profileId),
      utcOffsetMin: kind.utcOffsetMin,
      // A trip that ends at a ferry's far ramp has still waited for the boat.
      fixedDelayS: turnS + (isLast && road.roadClass !== "ferry" ? 0 : kind.delayS),
      trafficDelayS: kind.jams ? share * jamDelayS(kind, departS + elapsedS + turnS) : 0,
      branches: [],
      exitRef: road.exitRef,
    };
    segment.durationS = segmentDurationS(segment, departAtMs + 1000 * elapsedS);
    elapsedS += segment.durationS;
    trafficDelayS += segment.trafficDelayS;
    segments.push(segment);

    junction.arriveBy(arc, departS + elapsedS, pending);
    segment.endBearingDeg =
      (junction.page.bearings[junction.firstIndex + junction.backSlot] ^ 128) * BEARING_STEP_DEG;
    if (isLast) break;
    const slot = arcs[i + 1] & SLOT_MASK;
    segment.branches = branchesOf(graph, junction, slot);
    if (kind.endFeature) features.push({ kind: kind.endFeature, atDistanceM: distancesM[lastPoints[i]] });
    turnS = Math.max(0, junction.delaysS[slot]);
    pending = junction.pendingAfter(slot);
    if (i % ARCS_PER_SLICE === ARCS_PER_SLICE - 1) yield;
  }

  const [first, last] = [segments[0], segments[segments.length - 1]];
  // The stored bearings are those at an arc's nodes, which a cut arc does not reach.
  if (first.lengthM > 0) first.startBearingDeg = bearingAlongDeg(line, 0);
  if (last.lengthM > 0) last.endBearingDeg = bearingAlongDeg(line, lineLengthM(line));
  return {
    departAtMs,
    line,
    segments,
    features,
    distanceM: lineLengthM(line),
    durationS: elapsedS,
    trafficDelayS,
  };
}
