import { metresPerPoint } from "../camera/pose";
import type { LatLon } from "../geo/coordinates";
import { lineLengthM, type MeasuredLine, pointAlong, projectOnLine } from "../geo/measured-line";

const FINGER_REACH_POINTS = 28;
const LABEL_CANDIDATES = 12;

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

/** For each line, the spot farthest from the others, where its label can't be mistaken for theirs. */
export function labelSpots(lines: readonly MeasuredLine[]): LatLon[] {
  return lines.map((line) => {
    let best = pointAlong(line, lineLengthM(line) / 2);
    let bestM = 0;
    for (let i = 2; i < LABEL_CANDIDATES - 1; i++) {
      const spot = pointAlong(line, (lineLengthM(line) * i) / LABEL_CANDIDATES);
      const apartM = Math.min(
        ...lines.map((other) => (other === line ? Infinity : projectOnLine(other, spot).offsetM)),
      );
      if (apartM > bestM && apartM < Infinity) [best, bestM] = [spot, apartM];
    }
    return best;
  });
}
