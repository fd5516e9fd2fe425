import type { RoadPath } from "../routing/road-path";
import { progressOf } from "./progress";
import { segmentIndexAt } from "./route-lookup";
import { speakNotice } from "./speak";
import { GPS } from "./thresholds";
import type { Step } from "./trip";

/** The far end of the tunnel that the car is in or about to enter. */
function tunnelEndM(path: RoadPath, alongM: number): number | undefined {
  let endM: number | undefined;
  for (let index = segmentIndexAt(path, alongM); index < path.segments.length; index++) {
    const { startM, lengthM, road } = path.segments[index];
    if (startM > (endM ?? alongM) + GPS.tunnelMarginM) break;
    if (road.isTunnel) endM = startM + lengthM;
  }
  return endM;
}

function estimateInTunnelM({ trip }: Step, silenceS: number): number | undefined {
  const { route } = trip.course;
  const endM = trip.deviation.isOnRoute && trip.motion ? tunnelEndM(route, trip.match.alongM) : undefined;
  if (endM === undefined) return undefined;
  const speedMps = Math.max(GPS.slowestInTunnelMps, trip.motion?.speedMps ?? 0);
  return Math.min(trip.match.alongM + speedMps * silenceS, endM + GPS.tunnelMarginM, route.distanceM);
}

/** Time passes with no usable fix. */
export function waitForSignal(step: Step, isFixTooRough: boolean): void {
  const { trip, nowMs } = step;
  const silenceS = (nowMs - trip.lastSignalMs) / 1000;
  trip.isSearching ||= isFixTooRough || silenceS >= GPS.silenceS;
  if (silenceS < GPS.overdueS && !trip.isSearching) return;

  const estimatedM = estimateInTunnelM(step, silenceS) ?? (trip.isSearching ? trip.match.alongM : undefined);
  if (estimatedM !== undefined) trip.progress = progressOf(trip, nowMs, trip.progress, estimatedM);
  if (trip.isSearching && silenceS >= GPS.announceLossAfterS && !trip.speech.hasToldLoss) {
    speakNotice(step, { kind: "gpsLost" });
    trip.speech = { ...trip.speech, hasToldLoss: true };
  }
}
