import type { Box, Path } from "../tile-feature";

export const isClosed = (path: Path) =>
  path[0] === path[path.length - 2] && path[1] === path[path.length - 1];

export function reversed(path: Path): Path {
  const result: Path = [];
  for (let i = path.length - 2; i >= 0; i -= 2) result.push(path[i], path[i + 1]);
  return result;
}

export function lengthOf(path: Path): number {
  let length = 0;
  for (let i = 2; i < path.length; i += 2) {
    length += Math.sqrt((path[i] - path[i - 2]) ** 2 + (path[i + 1] - path[i - 1]) ** 2);
  }
  return length;
}

/** Positive for a ring that runs clockwise on the screen. */
export function signedArea(ring: Path): number {
  let doubled = 0;
  for (let i = 4; i < ring.length; i += 2) {
    doubled +=
      (ring[i - 2] - ring[0]) * (ring[i + 1] - ring[1]) - (ring[i] - ring[0]) * (ring[i - 1] - ring[1]);
  }
  return doubled / 2;
}

export function ringContains(ring: Path, x: number, y: number): boolean {
  let isInside = false;
  for (let i = 2; i < ring.length; i += 2) {
    if (ring[i - 1] > y === ring[i + 1] > y) continue;
    const share = (y - ring[i - 1]) / (ring[i + 1] - ring[i - 1]);
    if (x < ring[i - 2] + share * (ring[i] - ring[i - 2])) isInside = !isInside;
  }
  return isInside;
}

export function ringOfBox({ left, top, right, bottom }: Box): Path {
  return [left, top, right, top, right, bottom, left, bottom, left, top];
}

/** Moves a path onto a grid, dropping points that fall on the one before. */
export function snapped(path: Path, left: number, top: number, step: number): Path {
  const result: Path = [];
  let lastX = NaN;
  let lastY = NaN;
  for (let i = 0; i < path.length; i += 2) {
    const x = Math.round((path[i] - left) / step) | 0;
    const y = Math.round((path[i + 1] - top) / step) | 0;
    if (x !== lastX || y !== lastY) result.push((lastX = x), (lastY = y));
  }
  return result;
}

/** Douglas-Peucker: no dropped point is further than `tolerance` from the result. */
export function simplified(path: Path, tolerance: number): Path {
  if (path.length <= 4) return path;
  const result = [path[0], path[1]];
  const pendingEnds = [path.length - 2];
  for (let from = 0; pendingEnds.length > 0;) {
    const to = pendingEnds[pendingEnds.length - 1];
    const dx = path[to] - path[from];
    const dy = path[to + 1] - path[from + 1];
    const squaredLength = dx * dx + dy * dy || 1;
    let furthest = -1;
    let furthestSquared = tolerance * tolerance;
    for (let i = from + 2; i < to; i += 2) {
      const x = path[i] - path[from];
      const y = path[i + 1] - path[from + 1];
      const along = Math.max(0, Math.min(1, (x * dx + y * dy) / squaredLength));
      const squared = (x - along * dx) ** 2 + (y - along * dy) ** 2;
      if (squared > furthestSquared) {
        furthest = i;
        furthestSquared = squared;
      }
    }
    if (furthest >= 0) pendingEnds.push(furthest);
    else {
      result.push(path[to], path[to + 1]);
      from = pendingEnds.pop()!;
    }
  }
  return result;
}
