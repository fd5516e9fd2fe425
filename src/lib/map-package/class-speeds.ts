import type { RoadClass } from "./road";

interface ClassSpeeds {
  countryKmh: number;
  townKmh: number;
  /** In a metropolis. */
  rushSlowdown: number;
}

/** Set so that a metropolis's midday speeds, delays included, are near Brazil's measured means: see docs/speeds.md. */
export const CLASS_SPEEDS: Record<RoadClass, ClassSpeeds> = {
  motorway: { countryKmh: 100, townKmh: 78, rushSlowdown: 0.8 },
  trunk: { countryKmh: 82, townKmh: 52, rushSlowdown: 1 },
  primary: { countryKmh: 72, townKmh: 41, rushSlowdown: 1.1 },
  secondary: { countryKmh: 62, townKmh: 35, rushSlowdown: 1.1 },
  tertiary: { countryKmh: 50, townKmh: 30, rushSlowdown: 1 },
  unclassified: { countryKmh: 38, townKmh: 24, rushSlowdown: 0.8 },
  residential: { countryKmh: 28, townKmh: 22, rushSlowdown: 0.8 },
  livingStreet: { countryKmh: 12, townKmh: 12, rushSlowdown: 0.5 },
  service: { countryKmh: 16, townKmh: 13, rushSlowdown: 0.5 },
  track: { countryKmh: 14, townKmh: 10, rushSlowdown: 0 },
  ferry: { countryKmh: 10, townKmh: 10, rushSlowdown: 0 },
};

/** The share of the limit that traffic averages. */
export const LIMIT_SHARE = { country: 0.9, town: 0.8 };
