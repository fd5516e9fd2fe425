import { movePoint } from "../../geo/coordinates";
import type { Fix } from "../fix";
import { MOTION } from "../thresholds";
import { normal, type Random } from "./seeded-random";

/** A half-and-half mix of these gives the real drives' offsets from the road: median 3 m, p95 14 m. */
const OPEN_SKY_M = 2.7;
const AMONG_BUILDINGS_M = 8.3;
const DRIFT_S = 40;
const SKY_CHANGES_PER_S = 1 / 120;
const GAPS_PER_S = 1 / 400;
const LONG_GAP_SHARE = 0.2;
const SPIKES_PER_S = 1 / 500;

/** Turns true positions into a phone's fixes: the error drifts, and there are gaps and spikes. */
export class NoisyReceiver {
  private spreadM: number;
  private northM: number;
  private eastM: number;
  private gapLeftS = 0;

  constructor(
    private readonly random: Random,
    private readonly reportsMotion = true,
  ) {
    this.spreadM = this.pickSpreadM();
    this.northM = normal(random) * this.spreadM;
    this.eastM = normal(random) * this.spreadM;
  }

  /** Call it once a second. Undefined during a gap. */
  read(truth: Fix): Fix | undefined {
    const { random } = this;
    if (random() < SKY_CHANGES_PER_S) this.spreadM = this.pickSpreadM();
    const kept = Math.exp(-1 / DRIFT_S);
    const freshM = this.spreadM * Math.sqrt(1 - kept * kept);
    this.northM = this.northM * kept + normal(random) * freshM;
    this.eastM = this.eastM * kept + normal(random) * freshM;

    if (this.gapLeftS === 0 && random() < GAPS_PER_S) {
      this.gapLeftS = Math.ceil(random() * (random() < LONG_GAP_SHARE ? 40 : 4));
    }
    if (this.gapLeftS > 0) {
      this.gapLeftS--;
      return undefined;
    }
    let point = movePoint(movePoint(truth, 0, this.northM), 90, this.eastM);
    if (random() < SPIKES_PER_S) point = movePoint(point, random() * 360, 60 + random() * 100);
    const fix: Fix = {
      lat: point.lat,
      lon: point.lon,
      timeMs: truth.timeMs,
      accuracyM: Math.round(1.5 * this.spreadM),
    };
    if (!this.reportsMotion) return fix;
    const { speedMps = 0, headingDeg = 0 } = truth;
    const headingErrorDeg = speedMps < MOTION.movingMps ? random() * 360 : normal(random) * 4;
    fix.speedMps = speedMps === 0 ? 0 : Math.max(0, speedMps + normal(random) * 0.3);
    fix.headingDeg = (headingDeg + headingErrorDeg + 360) % 360;
    return fix;
  }

  private pickSpreadM(): number {
    return this.random() < 0.5 ? OPEN_SKY_M : AMONG_BUILDINGS_M;
  }
}
