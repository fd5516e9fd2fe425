import type { Feature, FeatureCollection } from "geojson";
import { lineLengthM, type MeasuredLine, pointsBetween } from "../geo/measured-line";
import type { RoadPath } from "../routing/road-path";
import { collect, lineShape } from "./geojson";

/**
 * The map gets a route seldom: the whole line, drawn faded, and over it the same line in numbered
 * pieces, drawn gold. A filter hides the pieces behind the car, and only the stretch from the car
 * to the end of the next piece is sent at each fix. So the fade is exact on a line of any length.
 */
export interface RouteDrawing {
  line: MeasuredLine;
  pieceM: number;
  jams: Jam[];
}

interface Jam {
  fromM: number;
  toM: number;
  isHeavy: boolean;
}

const SHORTEST_PIECE_M = 400;
/** MapLibre drops lines much shorter than a point, and an overview is some hundred points wide. */
const MOST_PIECES = 600;
const RESEND_EVERY_M = 25_000;

function findJams({ segments }: RoadPath): Jam[] {
  const jams: Jam[] = [];
  for (const { trafficDelayS, durationS, startM, lengthM } of segments) {
    if (trafficDelayS <= 0) continue;
    const isHeavy = trafficDelayS > durationS / 2;
    const last = jams[jams.length - 1];
    if (last?.isHeavy === isHeavy && startM - last.toM < 1) last.toM = startM + lengthM;
    else jams.push({ fromM: startM, toM: startM + lengthM, isHeavy });
  }
  return jams;
}

export function planDrawing(path: RoadPath): RouteDrawing {
  const pieceM = Math.max(SHORTEST_PIECE_M, lineLengthM(path.line) / MOST_PIECES);
  return { line: path.line, pieceM, jams: findJams(path) };
}

function stretchShapes({ line, jams }: RouteDrawing, fromM: number, toM: number, piece: number): Feature[] {
  const shapes = [lineShape(pointsBetween(line, fromM, toM), { kind: "ahead", piece })];
  for (const jam of jams) {
    if (jam.toM <= fromM || jam.fromM >= toM) continue;
    const points = pointsBetween(line, Math.max(fromM, jam.fromM), Math.min(toM, jam.toM));
    shapes.push(lineShape(points, { kind: "jam", piece, isHeavy: jam.isHeavy }));
  }
  return shapes;
}

export function wholeRouteShapes(drawing: RouteDrawing, firstPiece = 0): FeatureCollection {
  const { line, pieceM } = drawing;
  const lengthM = lineLengthM(line);
  const shapes = [lineShape(pointsBetween(line, 0, lengthM), { kind: "whole" })];
  for (let piece = firstPiece; piece * pieceM < lengthM; piece++) {
    shapes.push(...stretchShapes(drawing, piece * pieceM, Math.min(lengthM, (piece + 1) * pieceM), piece));
  }
  return collect(shapes);
}

/** MapLibre keeps every tile that it has cut from a line until it gets new data, so a long drive drops the pieces behind now and then. */
export function firstPieceSent({ pieceM }: RouteDrawing, alongM: number): number {
  return Math.floor((alongM - (alongM % RESEND_EVERY_M)) / pieceM);
}

export function firstPieceAhead({ pieceM }: RouteDrawing, alongM: number): number {
  return Math.floor(alongM / pieceM) + 1;
}

/** It overlaps the first piece ahead, so no gap shows whichever of filter and data reaches the map first. */
export function nearRouteShapes(drawing: RouteDrawing, alongM: number): FeatureCollection {
  const piece = firstPieceAhead(drawing, alongM);
  const toM = Math.min(lineLengthM(drawing.line), (piece + 1) * drawing.pieceM);
  return collect(alongM < toM ? stretchShapes(drawing, alongM, toM, piece) : []);
}

export function alternativeShapes(lines: readonly MeasuredLine[]): FeatureCollection {
  return collect(lines.map((line) => lineShape(pointsBetween(line, 0, lineLengthM(line)))));
}
