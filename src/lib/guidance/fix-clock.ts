import type { Fix } from "./fix";

const DELIVERIES_KEPT = 30;
const USUAL_LAG_MS = 1500;

/**
 * Fixes carry the satellites' time, and a phone's clock may be minutes off, which would make every
 * fix look stale. The quickest recent delivery shows the difference between the two.
 */
export class FixClock {
  private lagsMs: number[] = [];

  /** One delivery, oldest first and on the phone's clock. */
  align(fixes: readonly Fix[], nowMs: number): Fix[] {
    const ordered = [...fixes].sort((a, b) => a.timeMs - b.timeMs);
    if (ordered.length === 0) return ordered;
    this.lagsMs = [...this.lagsMs.slice(1 - DELIVERIES_KEPT), nowMs - ordered[ordered.length - 1].timeMs];
    const skewMs = Math.min(...this.lagsMs);
    if (Math.abs(skewMs) <= USUAL_LAG_MS) return ordered;
    return ordered.map((fix) => ({ ...fix, timeMs: fix.timeMs + skewMs }));
  }
}
