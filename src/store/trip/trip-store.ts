import { create } from "zustand";
import type { SpeedCamera } from "@/lib/map-package/map-change";
import type { Place } from "@/types/place";
import { currentEngine } from "../map-package/map-package-store";
import { holdMap } from "../map-package/open-map";
import { recordRecent } from "../places/places-store";
import { isGranted, usePositionStore } from "../position-store";
import { RoutePlanner } from "./route-planner";
import { NO_TRIP, type TripData } from "./trip-data";
import { TripSession } from "./trip-session";

export { isTripActive } from "@/lib/guidance/trip-progress";

export const SIMULATION_SPEEDS = [1, 2, 4, 8] as const;

export interface TripStore extends TripData {
  preview(place: Place): void;
  /** Plans again with the position, settings and traffic of now, in the preview or on the road. */
  replan(): void;
  setCameras(cameras: readonly SpeedCamera[]): void;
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
  let session: TripSession | undefined;
  let releaseMap: (() => void) | undefined;

  function begin(simulation?: TripData["simulation"]): void {
    const { state, route, destination, isRouting } = get();
    const engine = currentEngine();
    if (state !== "preview" || !route || !destination || !engine) return;
    planner.cancel();
    recordRecent(destination);
    set({ simulation, isRouting: false });
    session = new TripSession(store, engine, route, destination);
    session.begin();
    if (isRouting) get().replan();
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
      else session?.runner.send({ type: "roadsChanged" });
    },

    setCameras: (cameras) => session?.runner.setCameras(cameras),

    chooseRoute(routeIndex) {
      const { state, routes } = get();
      if (state === "preview" && routes[routeIndex]) set({ routeIndex, route: routes[routeIndex] });
    },

    setDeparture(departAtMs) {
      set({ departAtMs });
      get().replan();
    },

    start() {
      if (isGranted(usePositionStore.getState().permission) && !get().origin?.label) begin();
    },

    simulate: () => begin({ speedFactor: SIMULATION_SPEEDS[0] }),

    setSimulationSpeed(speedFactor) {
      if (get().simulation) set({ simulation: { speedFactor } });
    },

    missNextTurn: () => void session?.simulation?.missNextTurn(),

    setMuted(isMuted) {
      set({ isMuted });
      session?.syncVoice();
    },

    end() {
      planner.cancel();
      session?.runner.send({ type: "end" });
      session = undefined;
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
