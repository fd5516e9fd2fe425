import { bearingDeg, distanceM, type LatLon, movePoint } from "../geo/coordinates";
import { lineLengthM, type MeasuredLine, pointAlong } from "../geo/measured-line";
import type { TripProgress } from "../guidance/trip-progress";
import { clamp } from "./pose";

/** Where the car is drawn at the end of a glide. */
export interface CarPlacement {
  position: LatLon;
  headingDeg: number;
  speedMps: number;
  timeMs: number;
  /** Absent while the car is off the route. */
  alongM?: number;
}

export type CarReading = Pick<
  TripProgress,
  "timeMs" | "position" | "headingDeg" | "speedMps" | "isOnRoute" | "alongM"
>;

const STANDING_MPS = 0.8;
/** A standing car's fixes wander this far. */
const DRIFT_M = 12;
/** Below this, a receiver's heading is noise. */
const TRUSTED_HEADING_MPS = 2;
const LONGEST_LEAD_S = 1.2;

/** A chord over the road around the car, so that a kink in the line doesn't jerk the map. */
function roadHeadingDeg(line: MeasuredLine, alongM: number, speedMps: number): number | undefined {
  const reachM = clamp(speedMps * 0.6, 6, 20);
  const behind = pointAlong(line, alongM - reachM);
  const ahead = pointAlong(line, alongM + reachM);
  return distanceM(behind, ahead) > 1 ? bearingDeg(behind, ahead) : undefined;
}

/**
 * A glide lasts until the next fix, so it aims at where the car will be by then. Returns `last`
 * itself while the car stands still. `last` must be a placement on the same line.
 */
export function placeCar(
  reading: CarReading,
  line: MeasuredLine | undefined,
  last?: CarPlacement,
): CarPlacement {
  const { speedMps, timeMs } = reading;
  if (last && speedMps < STANDING_MPS && distanceM(last.position, reading.position) < DRIFT_M) return last;
  const leadM = last ? speedMps * clamp((timeMs - last.timeMs) / 1000, 0, LONGEST_LEAD_S) : 0;

  if (!line || !reading.isOnRoute) {
    const headingDeg = last && speedMps < TRUSTED_HEADING_MPS ? last.headingDeg : reading.headingDeg;
    return { position: movePoint(reading.position, headingDeg, leadM), headingDeg, speedMps, timeMs };
  }

  let alongM = Math.min(reading.alongM + leadM, lineLengthM(line));
  // A braking car falls short of the aim. Wait for it, and never slide backwards.
  if (last?.alongM !== undefined && alongM < last.alongM && last.alongM - alongM < 3 * DRIFT_M) {
    alongM = last.alongM;
  }
  const headingDeg = roadHeadingDeg(line, alongM, speedMps) ?? reading.headingDeg;
  return { position: pointAlong(line, alongM), headingDeg, speedMps, timeMs, alongM };
}
