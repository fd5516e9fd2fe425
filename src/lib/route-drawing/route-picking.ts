import { metresPerPoint } from "../camera/pose";
import { distanceM, type LatLon } from "../geo/coordinates";
import { lineLengthM, type MeasuredLine, pointAlong, projectOnLine } from "../geo/measured-line";

const FINGER_REACH_POINTS = 28;
const LABEL_CANDIDATES = 9;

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

/** For each line, a spot far from the other lines, their labels and the pin, where its own can't be mistaken. */
export function labelSpots(lines: readonly MeasuredLine[]): LatLon[] {
  const spots: LatLon[] = [];
  for (const line of lines) {
    const lengthM = lineLengthM(line);
    const others = lines.filter((other) => other !== line);
    const candidates = Array.from({ length: LABEL_CANDIDATES }, (_, i) =>
      pointAlong(line, lengthM * (0.15 + (0.7 * i) / (LABEL_CANDIDATES - 1))),
    );
    const taken = [pointAlong(line, lengthM), ...spots];
    const scores = candidates.map((spot) => {
      const apartM = Math.min(lengthM, ...others.map((other) => projectOnLine(other, spot).offsetM));
      const room = Math.min(1, ...taken.map((other) => distanceM(other, spot) / (lengthM / 4)));
      return (apartM + lengthM / 100) * room ** 3;
    });
    spots.push(candidates[scores.indexOf(Math.max(...scores))]);
  }
  return spots;
}
