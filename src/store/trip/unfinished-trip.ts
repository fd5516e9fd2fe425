import { z } from "zod";
import { create } from "zustand";

import { isTripActive } from "@/lib/guidance/trip-progress";
import type { Place } from "@/types/place";
import { storedValue } from "../persistence";
import { placeSchema } from "../places/places-store";
import { useTripStore } from "./trip-store";

/** A trip that should have ended longer ago than this is not offered. */
const OFFERED_FOR_MS = 12 * 3600_000;

const stored = storedValue({
  key: "unfinished-trip",
  version: 1,
  schema: z
    .object({
      destination: placeSchema,
      arrivalAtMs: z.number(),
    })
    .nullable(),
});

/** The destination of the trip that the app was killed in, until the user resumes or drops it. */
export const useUnfinishedTripStore = create<{ destination?: Place }>(() => ({}));

export function dropUnfinishedTrip(): void {
  useUnfinishedTripStore.setState({ destination: undefined });
  void stored.save(null, { isQuiet: true });
}

/** The route is planned afresh from where the car now is. Resolves to whether guidance has started. */
export async function resumeUnfinishedTrip(): Promise<boolean> {
  const { destination } = useUnfinishedTripStore.getState();
  if (!destination) return false;
  dropUnfinishedTrip();
  useTripStore.getState().preview(destination);
  await new Promise<void>((resolve) => {
    if (!useTripStore.getState().isRouting) return resolve();
    const stop = useTripStore.subscribe(({ isRouting }) => {
      if (isRouting) return;
      stop();
      resolve();
    });
  });
  useTripStore.getState().start();
  return isTripActive(useTripStore.getState().state);
}

export async function startUnfinishedTrip(): Promise<void> {
  const trip = await stored.load();
  if (trip && Date.now() < trip.arrivalAtMs + OFFERED_FOR_MS) {
    useUnfinishedTripStore.setState({ destination: trip.destination });
  }
  useTripStore.subscribe(({ state, destination, progress, simulation }, previous) => {
    if (simulation || previous.simulation || isTripActive(state) === isTripActive(previous.state)) return;
    const isUnderWay = isTripActive(state) && destination && progress;
    void stored.save(isUnderWay ? { destination, arrivalAtMs: progress.arrivalAtMs } : null, {
      isQuiet: true,
    });
  });
}
