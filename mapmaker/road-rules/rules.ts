import type { Road } from "@/lib/map-package/road";
import type { WeekSpan } from "@/lib/map-package/week-time";
import type { RoadFeature } from "@/lib/routing/road-path";

export interface DirectionRules {
  road: Road;
  /** Whether a car may ever drive this way. */
  isOpen: boolean;
  /** Local times at which an open direction is shut. */
  closedDuring?: WeekSpan[];
}

/** What a way's tags mean for a car. At least one direction is open. */
export interface WayRules {
  forward: DirectionRules;
  backward: DirectionRules;
  /** The most that the surface allows. */
  surfaceCapKmh?: number;
  /** The whole crossing, for a ferry with a `duration`. */
  ferryDurationS?: number;
}

/** What a node's tags mean for a car on its road. */
export interface NodeRules {
  /** "blocked" stops every car; "localOnly" is a gate for trips that start or end behind it. */
  passage: "open" | "localOnly" | "blocked";
  /** A gate with no access tag: `passageOn` decides by its road. */
  isPassageAssumed?: boolean;
  feature?: RoadFeature["kind"];
  /** Set when the feature faces only one direction of its way. */
  faces?: "forward" | "backward";
  exitRef?: string;
}

export interface TurnRule {
  /** "no" bans the turn; "only" bans every other. */
  kind: "no" | "only";
  fromWayId: number;
  /** A node, or ways in driving order. */
  via: { nodeId: number } | { wayIds: number[] };
  toWayId: number;
  isUturn: boolean;
  /** Local times at which it applies; always when absent. */
  during?: WeekSpan[];
}
