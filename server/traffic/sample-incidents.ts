import type { MapEngine } from "@/lib/engine/engine-api";
import { type LatLon, movePoint } from "@/lib/geo/coordinates";
import { pointsBetween } from "@/lib/geo/measured-line";
import { finishWork } from "@/lib/map-package/work";

const SAMPLES = [
  { towardsDeg: 45, delayS: 240, description: "Sample: accident" },
  { towardsDeg: 165, delayS: 120, description: "Sample: roadworks" },
  { towardsDeg: 285, delayS: 180, description: "Sample: slow traffic" },
];
const TRIP_M = 800;

/** Made-up hold-ups on the ways out of the map's centre, where a first try of the app starts. */
export function sampleIncidents(
  engine: MapEngine,
): { id: string; points: LatLon[]; delayS: number; description: string }[] {
  const { center } = engine.info;
  return SAMPLES.flatMap(({ towardsDeg, ...sample }, index) => {
    const { route } = finishWork(
      engine.route({
        from: center,
        to: movePoint(center, towardsDeg, TRIP_M),
        departAtMs: 0,
        wording: { language: "en", units: "km", streetNamesOn: false },
      }),
    );
    if (!route) return [];
    const points = pointsBetween(route.line, route.distanceM / 2, route.distanceM);
    return [{ id: `sample-${index + 1}`, points, ...sample }];
  });
}
