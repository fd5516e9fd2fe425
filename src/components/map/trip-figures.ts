// The preview and guidance round a trip's figures alike, so that Start changes none of them.
import { writtenDuration } from "@/lib/directions/formats";

export const MINUTE_MS = 60_000;
/** A shorter delay is lost in the rounding. */
const SHOWN_DELAY_S = 30;

export function nearestMinuteMs(timeMs: number): number {
  return Math.round(timeMs / MINUTE_MS) * MINUTE_MS;
}

export function shownDelay(trafficDelayS: number): string | undefined {
  return trafficDelayS >= SHOWN_DELAY_S ? writtenDuration(trafficDelayS) : undefined;
}
