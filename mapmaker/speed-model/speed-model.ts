import { CLASS_SPEEDS, LIMIT_SHARE } from "@/lib/map-package/class-speeds";
import type { Road } from "@/lib/map-package/road";
import type { WayRules } from "../road-rules/rules";
import type { Surroundings } from "./road-density";

export { WEEK_CONGESTION } from "./week-congestion";

export interface ModelledSpeed {
  /** On an empty road, between junctions: turns, signals and lombadas are charged apart. */
  freeFlowKmh: number;
  /** Driving time is free-flow time × (1 + rushSlowdown × WEEK_CONGESTION[bin]). */
  rushSlowdown: number;
}

/** How far a limit above the class's usual speed raises it. In town, junctions set the pace. */
const HIGH_LIMIT_WEIGHT = { country: 0.4, town: 0.2 };
const LINK = { share: 0.75, topKmh: 55 };
const ROUNDABOUT_KMH = 28;
/** Dirt slows even a street that is already below its surface's cap. */
const ROUGH_SURFACE_SHARE = 0.8;
/** A small town has this share of a metropolis's rush. */
const SMALL_TOWN_RUSH_SHARE = 0.35;
const SLOWDOWN_STEPS = 20;

const blend = (from: number, to: number, share: number) => from + (to - from) * share;

export function modelSpeed(rules: WayRules, road: Road, { builtUp, citySize }: Surroundings): ModelledSpeed {
  const speeds = CLASS_SPEEDS[road.roadClass];
  let kmh = blend(speeds.countryKmh, speeds.townKmh, builtUp);
  if (road.isLink) kmh = Math.min(kmh * LINK.share, LINK.topKmh);
  if (road.speedLimitKmh) {
    const byLimitKmh = road.speedLimitKmh * blend(LIMIT_SHARE.country, LIMIT_SHARE.town, builtUp);
    const weight = blend(HIGH_LIMIT_WEIGHT.country, HIGH_LIMIT_WEIGHT.town, builtUp);
    kmh = Math.min(byLimitKmh, blend(kmh, byLimitKmh, weight));
  }
  if (road.isRoundabout) kmh = Math.min(kmh, ROUNDABOUT_KMH);
  if (rules.surfaceCapKmh) kmh = Math.min(kmh * ROUGH_SURFACE_SHARE, rules.surfaceCapKmh);

  const slowdown = speeds.rushSlowdown * builtUp * blend(SMALL_TOWN_RUSH_SHARE, 1, citySize);
  return {
    freeFlowKmh: Math.round(kmh),
    rushSlowdown: Math.round(slowdown * SLOWDOWN_STEPS) / SLOWDOWN_STEPS,
  };
}
