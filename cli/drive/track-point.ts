import type { Fix } from "@/lib/guidance/fix";

/** A fix as its file has it, before its time is read. */
export interface TrackPoint extends Omit<Fix, "timeMs"> {
  line: number;
  time: string;
}
