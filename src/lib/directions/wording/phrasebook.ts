import type { RoundedDistance } from "../formats";
import type { Maneuver, Units } from "../route";

export type Side = "left" | "right";

/** The names in one instruction, already written out for the screen or for the voice. */
export interface Labels {
  street?: string;
  exitRef?: string;
  towards?: string;
}

/** A run of neighbouring lanes that the driver should be in. */
export interface LaneAdvice {
  position: Side | "middle";
  count: number;
  /** Lanes between the run and that side: 1 for "the second lane from the left". */
  skipped: number;
}

/** One language's sentences. They come without a leading capital or a full stop, so that they can be chained. */
export interface Phrasebook {
  /** `isAhead` is set when the maneuver is not due yet. */
  action(maneuver: Maneuver, labels: Labels, isAhead: boolean): string;
  withLanes(advice: LaneAdvice, action: string): string;
  inDistance(distance: string, rest: string): string;
  andThen(first: string, second: string): string;
  again(action: string): string;
  atNextRoundabout(action: string): string;
  distance(distance: RoundedDistance): string;
  fixed: Record<"rerouting" | "noRoute" | "gpsLost" | "gpsBack", string>;
  hazard(kind: "tollBooth" | "speedBump", distance?: string): string;
  camera(distance: string | undefined, limit: number | undefined, units: Units): string;
  longStretch(distance: string, street?: string): string;
  arrived(side?: Side, walk?: string): string;
}

export function sideOf({ side }: Pick<Maneuver, "side">): Side | undefined {
  return side === "straight" ? undefined : side;
}

/** An index into the eight points of the compass, from north. */
export function compassPoint(bearingDeg = 0): number {
  return Math.round(bearingDeg / 45) % 8;
}

/** A U-turn where the car now is, at no junction: the driver must choose the moment. */
export function isOnTheSpot({ type, atDistanceM }: Maneuver): boolean {
  return type === "uturn" && atDistanceM === 0;
}

/** A U-turn on the spot has no side worth saying; a retorno's entry does. */
export function retornoSide(maneuver: Maneuver): Side | undefined {
  return maneuver.endDistanceM > maneuver.atDistanceM ? sideOf(maneuver) : undefined;
}

/** A crossing's name, after a space, less the word for a ferry that the sentence already has. */
export function ferryName({ street = "" }: Labels): string {
  return ` ${street.replace(/^(balsa|ferry[- ]?boat|ferry|travessia)( |$)/i, "")}`.trimEnd();
}
