import { hilbertOrder } from "../../roads/hilbert-order";
import type { Path } from "../tile-feature";
import { reversed } from "./paths";

/** How many shapes along the curve are looked at for the next one. */
const CANDIDATE_COUNT = 128;

/**
 * Orders shapes so that each starts near where the one before ended: a tile stores that move, and a short one takes
 * half the bytes. A shape is a point, a line, or an area's rings. With `mayReverse`, lines may be turned round.
 */
export function inNearOrder(shapes: Path[][], mayReverse = false): Path[][] {
  if (shapes.length < 2) return shapes;
  const startXs = new Int32Array(shapes.length).map((_, i) => shapes[i][0][0]);
  const startYs = startXs.map((_, i) => shapes[i][0][1]);
  const endXs = mayReverse ? startXs.map((_, i) => shapes[i][0].at(-2)!) : startXs;
  const endYs = mayReverse ? startXs.map((_, i) => shapes[i][0].at(-1)!) : startYs;
  const waiting = shapes.length > CANDIDATE_COUNT ? hilbertOrder(startXs, startYs) : startXs.map((_, i) => i);
  const ordered: Path[][] = [];
  for (let next = 0, x = 0, y = 0; next < waiting.length; next++) {
    let best = next;
    let bestMove = Infinity;
    let isBestReversed = false;
    for (let i = next, end = Math.min(waiting.length, next + CANDIDATE_COUNT); i < end; i++) {
      const index = waiting[i];
      const toStart = Math.abs(startXs[index] - x) + Math.abs(startYs[index] - y);
      const toEnd = Math.abs(endXs[index] - x) + Math.abs(endYs[index] - y);
      if (toStart >= bestMove && toEnd >= bestMove) continue;
      best = i;
      bestMove = Math.min(toStart, toEnd);
      isBestReversed = toEnd < toStart;
    }
    const shape = isBestReversed ? [reversed(shapes[waiting[best]][0])] : shapes[waiting[best]];
    ordered.push(shape);
    waiting.copyWithin(next + 1, next, best);
    x = shape.at(-1)!.at(-2)!;
    y = shape.at(-1)!.at(-1)!;
  }
  return ordered;
}
