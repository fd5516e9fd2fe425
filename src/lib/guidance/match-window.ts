import { distanceM } from "../geo/coordinates";
import type { RoadPath } from "../routing/road-path";
import { type Fix, offRouteM, secondsBetween } from "./fix";
import type { Motion } from "./motion";
import { GPS, MATCHING } from "./thresholds";

/** A fix, and its place on the route. */
export interface Anchor {
  fix: Fix;
  alongM: number;
  speedMps: number;
}

/** The stretch of the route in which a fix is looked for. */
export interface MatchWindow {
  fromM: number;
  toM: number;
  expectedM: number;
  /** This far beyond `expectedM`, or short of it, is no jump. */
  slackM: number;
  slackBehindM: number;
}

/** The car is at the start, or has gone on while the route was found. */
export function firstWindow({ line }: RoadPath, fix: Fix): MatchWindow {
  const fromStartM = distanceM(fix, { lat: line.lats[0], lon: line.lons[0] });
  const toM = MATCHING.windowAheadM + Math.min(MATCHING.longestWindowM, 2 * fromStartM);
  return {
    fromM: 0,
    toM,
    expectedM: 0,
    slackM: fromStartM <= offRouteM(fix) ? fromStartM : toM,
    slackBehindM: 0,
  };
}

/** For `blindS`, the car's place was not known, and on a winding road it got further than the straight line shows. */
export function windowFrom(anchor: Anchor, { fix, speedMps }: Motion, blindS: number): MatchWindow {
  const elapsedS = secondsBetween(anchor.fix, fix);
  const movedM = distanceM(anchor.fix, fix);
  const drivenM = Math.max(movedM, ((speedMps + anchor.speedMps) / 2) * Math.min(elapsedS, GPS.silenceS));
  const mostM = 1.5 * Math.max(speedMps, anchor.speedMps) * blindS;
  const reachM = Math.min(MATCHING.longestWindowM, Math.max(2 * drivenM, mostM));
  const slackM = Math.max(drivenM / 2, blindS > GPS.coastS ? mostM - drivenM : 0);
  return {
    fromM: anchor.alongM - MATCHING.windowBehindM - Math.min(movedM, MATCHING.longestWindowM),
    toM: anchor.alongM + MATCHING.windowAheadM + reachM,
    expectedM: anchor.alongM + drivenM,
    slackM,
    slackBehindM: Math.min(slackM, drivenM),
  };
}
