import type { LatLon } from "../../geo/coordinates";
import type { MapChange, TrafficIncident } from "../../map-package/map-change";
import { SLOT_BITS } from "../../map-package/road-page";
import { WEEK_S, type WeekSpan } from "../../map-package/week-time";
import type { Work } from "../../map-package/work";
import type { RoadGraph } from "../road-graph";
import { pageIdOfArc, restyleArc, setBans } from "./graph-editing";
import { arcAtPoint, arcsAlong } from "./line-matching";
import { addNewRoad, LIMIT_SHARE } from "./new-road";

const ALWAYS: readonly WeekSpan[] = [[0, WEEK_S / 60]];

function pointsOf({ geometry }: MapChange): LatLon[] {
  const positions = geometry.type === "Point" ? [geometry.coordinates] : geometry.coordinates;
  return positions.map(([lon, lat]) => ({ lat, lon }));
}

function changeLimit(graph: RoadGraph, run: readonly number[], limitKmh: number, point: LatLon): void {
  let isFaster = false;
  for (const arc of run) {
    const { speedLimitKmh, freeFlowKmh, isUnpaved, isOpen } = graph.kind(arc);
    const scaledKmh =
      speedLimitKmh > 0 && !isUnpaved
        ? (freeFlowKmh * limitKmh) / speedLimitKmh
        : Math.min(freeFlowKmh, LIMIT_SHARE * limitKmh);
    isFaster ||= isOpen && scaledKmh > freeFlowKmh;
    restyleArc(graph, arc, { speedLimitKmh: limitKmh, freeFlowKmh: scaledKmh });
  }
  if (isFaster) graph.edits.speedUps.push({ arcs: run, point });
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

function applyChange(
  graph: RoadGraph,
  change: MapChange,
  openHours: Map<number, readonly WeekSpan[] | undefined>,
): void {
  const points = pointsOf(change);
  if (change.type === "newRoad") return addNewRoad(graph, change, points);
  const run = points.length > 1 ? arcsAlong(graph, points) : [arcAtPoint(graph, points[0]) ?? []].flat();
  const back = run.map((arc) => graph.twin(arc)).reverse();
  switch (change.type) {
    case "roadClosed":
      for (const arc of change.attrs.oneWay && points.length > 1 ? run : [...run, ...back]) {
        if (!openHours.has(arc)) openHours.set(arc, graph.kind(arc).closedDuring);
        restyleArc(graph, arc, { closedDuring: change.attrs.reopened ? openHours.get(arc) : ALWAYS });
      }
      return;
    case "name":
      for (const arc of [...run, ...back]) restyleArc(graph, arc, {}, { name: change.attrs.name });
      return;
    case "speedLimit":
      for (const arcs of [run, back]) changeLimit(graph, arcs, change.attrs.limitKmh, points[0]);
      return;
    case "turnRestriction":
      return changeTurn(graph, run, change.attrs.restriction ?? "no");
  }
}

/** Applies changes in the order of publication. One that finds no road on this map is left out. */
export function* applyChanges(graph: RoadGraph, changes: readonly MapChange[]): Work<void> {
  const openHours = new Map<number, readonly WeekSpan[] | undefined>();
  const ordered = changes
    .map((change, place) => ({ change, place, dayMs: Date.parse(change.publishedDate) }))
    .sort((a, b) => a.dayMs - b.dayMs || a.place - b.place);
  for (const { change } of ordered) {
    applyChange(graph, change, openHours);
    yield;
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
    yield;
  }
}
