import type { LatLon } from "../geo/coordinates";
import type { RoadPath } from "../routing/road-path";

export type Language = "pt-BR" | "en";
export type Units = "km" | "mi";

export interface Wording {
  language: Language;
  units: Units;
  streetNamesOn: boolean;
}

export type ManeuverType =
  | "depart"
  | "turnLeft"
  | "turnRight"
  | "keep"
  | "exit"
  | "merge"
  | "uturn"
  | "roundabout"
  | "ferry"
  | "arrive";

export type LaneDirection =
  "reverse" | "sharpLeft" | "left" | "slightLeft" | "through" | "slightRight" | "right" | "sharpRight";

export interface Lane {
  directions: LaneDirection[];
  recommended: boolean;
  /** The arrow to light on a recommended lane. */
  taken?: LaneDirection;
}

export interface Sign {
  exitRef?: string;
  roadRefs: string[];
  /** The places named, the one that fits the route best first. */
  towards: string[];
}

export interface Maneuver {
  type: ManeuverType;
  /** From the start of the route to where the driver acts: for a roundabout or retorno, its entry. */
  atDistanceM: number;
  /** Where the maneuver is over: a roundabout's exit, a retorno's end. Otherwise `atDistanceM`. */
  endDistanceM: number;
  /** Overall change of direction; positive is to the right. */
  turnAngleDeg: number;
  /** For `keep`, "straight" is the middle way. For `arrive`, where the destination lies. */
  side?: "left" | "right" | "straight";
  sharpness?: "slight" | "normal" | "sharp";
  /** For `depart`: the direction of travel, clockwise from north. */
  bearingDeg?: number;
  /** Which exit of a roundabout, counting from 1; absent when the route ends inside it. */
  exitNumber?: number;
  /** The car is in this roundabout already, as at the start of a route, so the maneuver is at its exit. */
  startsInside?: boolean;
  /** For the screen: the name of the road taken, or else its number. */
  streetName?: string;
  /** The road taken has the name of the road that leads here. */
  staysOnRoad?: boolean;
  sign?: Sign;
  /** Left to right; present only with lane data and at least one recommended lane. */
  lanes?: Lane[];
  /** The limit of the road that leads here, or its free-flow speed where it has none. */
  approachKmh: number;
  /** For `arrive`: what is left on foot, when the destination is far from the road. */
  walkM?: number;
  /** The instruction without a distance, for the screen and for the voice. */
  text: string;
  spoken: string;
}

/** Plain data: it survives `structuredClone`. */
export interface Route extends RoadPath {
  destination: LatLon;
  isAlternative: boolean;
  /** The main road, to tell the route from its alternatives. */
  viaName?: string;
  hasTolls: boolean;
  hasFerry: boolean;
  unpavedM: number;
  /** Starts with `depart` and ends with `arrive`. */
  maneuvers: Maneuver[];
}
