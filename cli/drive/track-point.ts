import type { Fix } from "@/lib/guidance/fix";

/** A fix as its file has it, before its time is read. */
export interface TrackPoint extends Omit<Fix, "timeMs"> {
  line: number;
  time: string;
}

/** Over five days at a fix a second. */
export const MOST_TRACK_POINTS = 500_000;
