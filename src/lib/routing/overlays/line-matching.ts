import { type LatLon, turnAngleDeg } from "../../geo/coordinates";
import {
  bearingAlongDeg,
  lineLengthM,
  lineThrough,
  pointAlong,
  projectOnLine,
} from "../../geo/measured-line";
import { SLOT_BITS } from "../../map-package/road-page";
import { edgesNear } from "../nearby-edges";
import type { RoadGraph } from "../road-graph";

/** A reported point is a GPS position, and a drawn line may come from another version of the map. */
const POINT_TOLERANCE_M = 40;
const LINE_TOLERANCE_M = 20;
const MAX_ANGLE_DEG = 35;
const SAMPLE_STEP_M = 40;
const MAX_SAMPLES = 5000;
/** Between two samples lie at most a few very short arcs. */
const MAX_GAP_ARCS = 4;
const ON_LINE_M = 8;

export function arcAtPoint(graph: RoadGraph, point: LatLon): number | undefined {
  return edgesNear(graph, point, POINT_TOLERANCE_M)[0]?.arc;
}

/** The arcs between two nodes, if a few that keep to the line join them. */
function bridge(
  graph: RoadGraph,
  from: number,
  to: number,
  isOnLine: (node: number) => boolean,
  depth: number,
): number[] | undefined {
  if (from === to) return [];
  if (depth === 0) return undefined;
  for (const arc of graph.arcsLeaving(from)) {
    const head = graph.head(arc);
    const rest = head === to || isOnLine(head) ? bridge(graph, head, to, isOnLine, depth - 1) : undefined;
    if (rest) return [arc, ...rest];
  }
  return undefined;
}

/** The arcs that run along a line, in its order and direction, whether or not a car may drive them that way. */
export function arcsAlong(graph: RoadGraph, points: readonly LatLon[]): number[] {
  const line = lineThrough(points);
  const isOnLine = (node: number): boolean => projectOnLine(line, graph.position(node)).offsetM < ON_LINE_M;
  const stepM = Math.max(SAMPLE_STEP_M, lineLengthM(line) / MAX_SAMPLES);
  const arcs: number[] = [];
  for (let i = 1; i < points.length; i++) {
    const pieceM = line.distancesM[i] - line.distancesM[i - 1];
    const sampleCount = Math.ceil(pieceM / stepM);
    for (let sample = 0.5; sample < sampleCount; sample++) {
      const alongM = line.distancesM[i - 1] + (pieceM * sample) / sampleCount;
      const lineDeg = bearingAlongDeg(line, alongM);
      const offDeg = (bearingDeg: number): number => Math.abs(turnAngleDeg(lineDeg, bearingDeg));
      const hit = edgesNear(graph, pointAlong(line, alongM), LINE_TOLERANCE_M).find(
        ({ bearingDeg }) => Math.min(offDeg(bearingDeg), 180 - offDeg(bearingDeg)) < MAX_ANGLE_DEG,
      );
      if (!hit) continue;
      const arc = offDeg(hit.bearingDeg) < 90 ? hit.arc : graph.twin(hit.arc);
      const last = arcs[arcs.length - 1];
      if (arc === last) continue;
      for (let depth = 0; last !== undefined && depth <= MAX_GAP_ARCS; depth++) {
        const gap = bridge(graph, graph.head(last), arc >> SLOT_BITS, isOnLine, depth);
        if (!gap) continue;
        arcs.push(...gap);
        break;
      }
      arcs.push(arc);
    }
  }
  return arcs;
}
