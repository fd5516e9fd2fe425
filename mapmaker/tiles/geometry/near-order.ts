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
  const starts = (axis: number) => Int32Array.from(shapes, ([path]) => path[axis]);
  const waiting =
    shapes.length > CANDIDATE_COUNT
      ? Array.from(hilbertOrder(starts(0), starts(1)), (i) => shapes[i])
      : shapes.slice();
  let [x, y] = [0, 0];
  const moveTo = (path: Path, at: number) => Math.abs(path[at] - x) + Math.abs(path[at + 1] - y);
  for (let next = 0; next < waiting.length; next++) {
    let best = next;
    let bestMove = Infinity;
    let isBestReversed = false;
    for (let i = next; i < Math.min(waiting.length, next + CANDIDATE_COUNT); i++) {
      const path = waiting[i][0];
      const toStart = moveTo(path, 0);
      const toEnd = mayReverse ? moveTo(path, path.length - 2) : Infinity;
      if (toStart >= bestMove && toEnd >= bestMove) continue;
      best = i;
      bestMove = Math.min(toStart, toEnd);
      isBestReversed = toEnd < toStart;
    }
    const shape = isBestReversed ? [reversed(waiting[best][0])] : waiting[best];
    waiting.copyWithin(next + 1, next, best)[next] = shape;
    [x, y] = shape[shape.length - 1].slice(-2);
  }
  return waiting;
}
