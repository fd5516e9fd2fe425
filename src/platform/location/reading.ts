import type { Fix } from "@/lib/guidance/fix";

/** What expo-location and the browser have in common. */
export interface Reading {
  timestamp: number;
  coords: {
    latitude: number;
    longitude: number;
    accuracy: number | null;
    heading: number | null;
    speed: number | null;
  };
}

/** An unknown value is null or NaN in a browser, and -1 on iOS. */
function known(value: number | null): number | undefined {
  return value !== null && value >= 0 ? value : undefined;
}

export function fixFrom({ timestamp, coords }: Reading): Fix {
  return {
    timeMs: timestamp,
    lat: coords.latitude,
    lon: coords.longitude,
    accuracyM: known(coords.accuracy),
    speedMps: known(coords.speed),
    headingDeg: known(coords.heading),
  };
}
