import type { Maneuver } from "./route";

/** Something to tell the driver that is not a maneuver. */
export type Notice =
  | { kind: "rerouting" | "noRoute" | "gpsLost" | "gpsBack" }
  | { kind: "tollBooth" | "speedBump"; distanceM?: number }
  | { kind: "camera"; distanceM?: number; limitKmh?: number }
  | { kind: "longStretch"; distanceM: number; streetName?: string }
  | { kind: "arrived"; side?: Maneuver["side"]; walkM?: number };
