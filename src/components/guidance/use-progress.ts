import { useShallow } from "zustand/react/shallow";
import type { TripProgress } from "@/lib/guidance/trip-progress";
import { useTripStore } from "@/store/trip/trip-store";

/** Pick values as they are shown, already rounded: a fix then renders only the parts whose text changed. */
export function useProgress<Shown>(pick: (progress: TripProgress) => Shown): Shown | undefined {
  return useTripStore(useShallow(({ progress }) => progress && pick(progress)));
}
