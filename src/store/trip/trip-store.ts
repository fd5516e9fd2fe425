import { create } from "zustand";
import type { Place } from "@/types/place";
import { holdMap } from "../map-package/open-map";
import { isGranted, usePositionStore } from "../position-store";
import { RoutePlanner } from "./route-planner";
import { NO_TRIP, type TripData } from "./trip-data";

export { isTripActive } from "./trip-data";

export const SIMULATION_SPEEDS = [1, 2, 4, 8] as const;

export interface TripStore extends TripData {
  preview(place: Place): void;
  /** Plans again with the position, settings and traffic of now. */
  replan(): void;
  chooseRoute(routeIndex: number): void;
  setDeparture(departAtMs: number | undefined): void;
  start(): void;
  simulate(): void;
  setSimulationSpeed(speedFactor: number): void;
  missNextTurn(): void;
  setMuted(isMuted: boolean): void;
  end(): void;
}

export const useTripStore = create<TripStore>((set, get, store) => {
  const planner = new RoutePlanner(store);
  let releaseMap: (() => void) | undefined;

  function begin(simulation?: TripData["simulation"]): void {
    if (get().state !== "preview" || !get().route) return;
    planner.cancel();
    set({ state: "guiding", simulation });
  }

  return {
    ...NO_TRIP,

    preview(destination) {
      get().end();
      releaseMap = holdMap();
      set({ state: "preview", destination });
      void planner.plan();
    },

    replan() {
      if (get().state === "preview") void planner.plan();
    },

    chooseRoute(routeIndex) {
      const { state, routes } = get();
      if (state === "preview" && routes[routeIndex]) set({ routeIndex, route: routes[routeIndex] });
    },

    setDeparture(departAtMs) {
      set({ departAtMs });
      get().replan();
    },

    start: () => begin(),
    simulate: () => begin({ speedFactor: SIMULATION_SPEEDS[0] }),

    setSimulationSpeed(speedFactor) {
      if (get().simulation) set({ simulation: { speedFactor } });
    },

    missNextTurn() {},
    setMuted: (isMuted) => set({ isMuted }),

    end() {
      planner.cancel();
      releaseMap?.();
      releaseMap = undefined;
      set(NO_TRIP);
    },
  };
});

export type StartBlocker = "permission" | "noPosition" | "noRoute";

/** Why the previewed route cannot be driven by GPS, if it cannot. */
export function useStartBlocker(): StartBlocker | undefined {
  const isPermitted = usePositionStore(({ permission }) => isGranted(permission));
  const blocker = useTripStore(({ route, origin }) =>
    !route ? "noRoute" : origin?.label ? "noPosition" : undefined,
  );
  return isPermitted ? blocker : "permission";
}
