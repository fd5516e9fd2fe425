import { PROFILE_STEPS } from "@/lib/map-package/road-store";
import { WEEK_CONGESTION } from "../speed-model/speed-model";
import { Numbering } from "./numbering";

export interface Speed {
  freeFlowKmh: number;
  profileId: number;
}

interface Profile {
  bins: Uint16Array;
  /** The most that the peak can be said to add without overstating any bin. */
  rushSlowdown: number;
}

/** Below this, a bin says too little about the peak. */
const MIN_TELLING_CONGESTION = 0.2;

export function storeBins(factors: Float32Array): Uint16Array {
  return Uint16Array.from(factors, (factor) => Math.min(2 ** 16 - 1, Math.round(factor * PROFILE_STEPS)));
}

function modelledFactors(rushSlowdown: number): Float32Array {
  return WEEK_CONGESTION.map((congestion) => 1 + rushSlowdown * congestion);
}

/** The package's distinct speed profiles. */
export class ProfileTable {
  private readonly numbering = new Numbering<Profile, string | number>();
  readonly profiles = this.numbering.values;

  modelled(freeFlowKmh: number, rushSlowdown: number): Speed {
    const profileId = this.numbering.numberOf(rushSlowdown, () => ({
      bins: storeBins(modelledFactors(rushSlowdown)),
      rushSlowdown,
    }));
    return { freeFlowKmh, profileId };
  }

  /** Bins with no measurement keep the model's speed. */
  measured(kmhByBin: Float32Array, modelKmh: number, modelSlowdown: number): Speed {
    const speeds = modelledFactors(modelSlowdown).map((factor, bin) => kmhByBin[bin] || modelKmh / factor);
    const freeFlowKmh = Math.round(Math.max(...speeds) * 10) / 10;
    const factors = speeds.map((kmh) => freeFlowKmh / kmh);
    const bins = storeBins(factors);
    const slowdowns = WEEK_CONGESTION.map((congestion, bin) =>
      congestion < MIN_TELLING_CONGESTION ? Infinity : Math.max(0, factors[bin] - 1) / congestion,
    );
    const key = Buffer.from(bins.buffer).toString("latin1");
    return {
      freeFlowKmh,
      profileId: this.numbering.numberOf(key, () => ({ bins, rushSlowdown: Math.min(...slowdowns) })),
    };
  }
}
