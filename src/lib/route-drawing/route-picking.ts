import { metresPerPoint } from "../camera/pose";
import type { LatLon } from "../geo/coordinates";
import { type MeasuredLine, projectOnLine } from "../geo/measured-line";

const FINGER_REACH_POINTS = 28;

/** The line under a tap. Where several share the road, the chosen one stays chosen. */
export function tappedLineIndex(
  lines: readonly MeasuredLine[],
  chosen: number,
  tap: LatLon,
  zoom: number,
): number {
  const offsetsM = lines.map((line) => projectOnLine(line, tap).offsetM);
  const nearestM = Math.min(...offsetsM);
  if (nearestM > FINGER_REACH_POINTS * metresPerPoint(zoom, tap.lat)) return chosen;
  return offsetsM[chosen] - nearestM < 1 ? chosen : offsetsM.indexOf(nearestM);
}
