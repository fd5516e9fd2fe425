import type { LatLon } from "../../geo/coordinates";
import { pointsOf } from "../../geo/geojson";
import { LIMIT_SHARE } from "../../map-package/class-speeds";
import type { MapChange, TrafficIncident } from "../../map-package/map-change";
import { SLOT_BITS } from "../../map-package/road-page";
import { WEEK_S, type WeekSpan } from "../../map-package/week-time";
import type { Work } from "../../map-package/work";
import type { RoadGraph } from "../road-graph";
import { pageIdOfArc, restyleArc, setBans } from "./graph-editing";
import { arcAtPoint, arcsAlong } from "./line-matching";
import { addNewRoad } from "./new-road";

const ALWAYS: readonly WeekSpan[] = [[0, WEEK_S / 60]];

/** Returns the arcs that it slowed. */
function changeLimit(graph: RoadGraph, run: readonly number[], limitKmh: number, point: LatLon): number[] {
  const slowed: number[] = [];
  let isFaster = false;
  for (const arc of run) {
    const { speedLimitKmh, freeFlowKmh, isUnpaved, isOpen } = graph.kind(arc);
    const scaledKmh =
      speedLimitKmh > 0 && !isUnpaved
        ? (freeFlowKmh * limitKmh) / speedLimitKmh
        : Math.min(freeFlowKmh, LIMIT_SHARE.town * limitKmh);
    isFaster ||= isOpen && scaledKmh > freeFlowKmh;
    if (scaledKmh < freeFlowKmh) slowed.push(arc);
    restyleArc(graph, arc, { speedLimitKmh: limitKmh, freeFlowKmh: scaledKmh });
  }
  if (isFaster) graph.edits.speedUps.push({ arcs: run, point });
  return slowed;
}

/** The turn is the sharpest joint of the matched arcs, so a line may start and end blocks away from it. */
function changeTurn(graph: RoadGraph, run: readonly number[], restriction: "no" | "only" | "allow"): void {
  const joints = run
    .slice(1)
    .map((to, i) => ({ from: run[i], to, bendDeg: graph.bendDeg(run[i], to) }))
    .filter(
      ({ from, to }) => graph.head(from) === to >> SLOT_BITS && graph.arcsLeaving(to >> SLOT_BITS).length > 2,
    );
  if (joints.length === 0) return;
  const { from, to } = joints.reduce((a, b) => (b.bendDeg > a.bendDeg ? b : a));
  const others = graph.bansStartingWith(from).filter(({ arcs }) => arcs.length > 2 || arcs[1] !== to);
  const banned = {
    no: [to],
    allow: [],
    only: graph.arcsLeaving(to >> SLOT_BITS).filter((arc) => arc !== to),
  }[restriction];
  setBans(graph, from, [...others, ...banned.map((arc) => ({ arcs: [from, arc] }))]);
}

/** The hours that each closed arc had before. */
type Closures = Map<number, readonly WeekSpan[] | undefined>;

function changeClosure(
  graph: RoadGraph,
  arcs: readonly number[],
  isReopened: boolean,
  closures: Closures,
): void {
  for (const arc of arcs) {
    if (!closures.has(arc)) closures.set(arc, graph.kind(arc).closedDuring);
    restyleArc(graph, arc, { closedDuring: isReopened ? closures.get(arc) : ALWAYS });
  }
}

/** Returns the arcs that it may have closed or slowed. */
function applyChange(graph: RoadGraph, change: MapChange, closures: Closures): number[] {
  const points = pointsOf(change.geometry);
  if (change.type === "newRoad") {
    addNewRoad(graph, change, points);
    return [];
  }
  const run = points.length > 1 ? arcsAlong(graph, points) : [arcAtPoint(graph, points[0]) ?? []].flat();
  const back = run.map((arc) => graph.twin(arc)).reverse();
  const both = [...run, ...back];
  switch (change.type) {
    case "roadClosed":
      changeClosure(
        graph,
        change.attrs.oneWay && points.length > 1 ? run : both,
        !!change.attrs.reopened,
        closures,
      );
      return both;
    case "name":
      for (const arc of both) restyleArc(graph, arc, {}, { name: change.attrs.name });
      return [];
    case "speedLimit":
      return [run, back].flatMap((arcs) => changeLimit(graph, arcs, change.attrs.limitKmh, points[0]));
    case "turnRestriction":
      changeTurn(graph, run, change.attrs.restriction ?? "no");
      return [];
  }
}

/** Applies changes in the order of publication. One that finds no road on this map is left out. */
export function* applyChanges(graph: RoadGraph, changes: readonly MapChange[]): Work<void> {
  const closures: Closures = new Map();
  const ordered = changes
    .map((change, place) => ({ change, place, dayMs: Date.parse(change.publishedDate) }))
    .sort((a, b) => a.dayMs - b.dayMs || a.place - b.place);
  const applied: { change: MapChange; arcs: number[] }[] = [];
  for (const { change } of ordered) {
    applied.push({ change, arcs: applyChange(graph, change, closures) });
    yield;
  }
  // Last, because a later change may have reopened a road.
  const known = new Set<number>();
  for (const { change, arcs } of applied) {
    const isWorse = (arc: number): boolean =>
      change.type !== "roadClosed" || graph.kind(arc).closedDuring === ALWAYS;
    const worse = arcs.filter((arc) => isWorse(arc) && !known.has(arc));
    worse.forEach((arc) => known.add(arc));
    yield* graph.obstacles.add(graph, worse);
  }
}

function isSegmentOf(graph: RoadGraph, segmentId: number): boolean {
  if (!Number.isInteger(segmentId) || segmentId < 0 || segmentId >= 2 ** 31) return false;
  const arc = segmentId >> 1;
  return pageIdOfArc(arc) < graph.store.pageCount && graph.arcsLeaving(arc >> SLOT_BITS).includes(arc);
}

export function* applyIncidents(graph: RoadGraph, incidents: readonly TrafficIncident[]): Work<void> {
  for (const { segmentIds, delayS, validUntil } of incidents) {
    const arcs = [...new Set(segmentIds.map(Number))]
      .filter((id) => isSegmentOf(graph, id))
      .map((id) => graph.arcOfSegment(id));
    const totalM = arcs.reduce((sum, arc) => sum + graph.lengthM(arc), 0);
    for (const arc of arcs) {
      const jam = { delayS: (delayS * graph.lengthM(arc)) / totalM, untilS: Date.parse(validUntil) / 1000 };
      restyleArc(graph, arc, { jams: [...(graph.kind(arc).jams ?? []), jam] });
    }
    yield* graph.obstacles.add(graph, arcs);
    yield;
  }
}
