import type { RoadPath } from "../routing/road-path";

/** Whether `later`, planned from a point on `earlier`, is the rest of it. */
export function followsSameRoads(later: RoadPath, earlier: RoadPath): boolean {
  const skipped = earlier.segments.length - later.segments.length;
  // The first segment may be a stub on either side of a junction.
  return later.segments.every(({ id }, index) => index === 0 || id === earlier.segments[index + skipped]?.id);
}
