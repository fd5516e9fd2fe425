import { afterEach, vi } from "vitest";
import { at, NOON_MS, rightTurnRoute, road } from "@/lib/guidance/testing/drawn-route";
import { startFakePhone } from "@/platform/voice/testing/fake-phone";

const DESTINATION = {
  ...at(1000, 1000),
  id: "p1",
  name: "Mercado",
  address: "",
  source: "pin",
  createdAt: "2027-01-06T15:00:00.000Z",
};

afterEach(() => vi.useRealTimers());

/**
 * The trip stores, and the phone's own location and voice files, over fakes of the Expo modules. No timer
 * fires unless a test runs it, as in Android's background. `disk` is what a kill leaves behind.
 */
export async function launchPhone({
  os = "android",
  disk = new Map(),
  status = "granted",
  accuracy = "fine",
  voices = undefined,
} = {}) {
  const { phone, settle, endUtterance } = await startFakePhone({ os, voices });
  vi.useFakeTimers({
    now: NOON_MS,
    toFake: ["setTimeout", "setInterval", "clearTimeout", "clearInterval", "Date"],
  });
  const system = {
    watcher: undefined,
    task: undefined,
    onAppState: undefined,
    taskOptions: disk.get("task"),
  };
  const AppState = {
    currentState: "active",
    addEventListener: (_, listener) => (system.onAppState = listener),
  };
  const setTask = async (options) => void disk.set("task", (system.taskOptions = options));

  vi.doMock("react-native", () => ({ Platform: { OS: os }, AppState }));
  vi.doMock("expo-localization", () => ({ getLocales: () => [{ languageCode: "pt" }] }));
  vi.doMock("expo-crypto", () => ({ randomUUID: () => crypto.randomUUID() }));
  vi.doMock("@react-native-async-storage/async-storage", () => ({
    default: {
      getItem: async (key) => disk.get(key) ?? null,
      setItem: async (key, text) => void disk.set(key, text),
    },
  }));
  vi.doMock("expo-task-manager", () => ({
    defineTask: (_, task) => (system.task = task),
    isTaskRegisteredAsync: async () => system.taskOptions !== undefined,
  }));
  vi.doMock("expo-location", () => ({
    Accuracy: { BestForNavigation: 6 },
    ActivityType: { AutomotiveNavigation: 2 },
    PermissionStatus: { DENIED: "denied" },
    getForegroundPermissionsAsync: async () => ({
      status,
      granted: status === "granted",
      android: { accuracy },
    }),
    getBackgroundPermissionsAsync: async () => ({ granted: false }),
    hasServicesEnabledAsync: async () => true,
    async watchPositionAsync(watchOptions, watcher, failWatch) {
      Object.assign(system, { watchOptions, watcher, failWatch });
      return { remove: () => (system.watcher = undefined) };
    },
    async startLocationUpdatesAsync(_, options) {
      if (AppState.currentState !== "active")
        throw new Error("a foreground service cannot start in the background");
      await setTask(options);
    },
    stopLocationUpdatesAsync: () => setTask(undefined),
  }));

  const engine = {
    info: { bounds: { south: -26, north: -25, west: -50, east: -49 }, center: at(0, 0) },
    route: vi.fn(async () => ({ route: rightTurnRoute() })),
    alternatives: vi.fn(async () => []),
    roadsNear: async (point) => [
      { ...point, offsetM: 0, bearingDeg: 0, segmentId: 2, road: road({ name: "Rua das Flores" }) },
    ],
  };
  (await import("../../map-package/map-package-store")).useMapPackageStore.setState({ engine });
  await (await import("../start-up")).startTrips();
  await settle();
  const { useTripStore } = await import("../trip-store");

  /** The next second's reading, `northM` up the first street. */
  function reading(northM, { speed = 10, heading = 0.1, mocked = false } = {}) {
    vi.setSystemTime(Date.now() + 1000);
    const { lat, lon } = at(0, northM);
    return {
      timestamp: Date.now(),
      mocked,
      coords: { latitude: lat, longitude: lon, accuracy: 5, speed, heading },
    };
  }
  const readings = (fromM, toM) =>
    Array.from({ length: (toM - fromM) / 10 }, (_, index) => reading(fromM + 10 * (index + 1)));

  async function deliver(locations) {
    if (AppState.currentState === "active") locations.forEach((each) => system.watcher?.(each));
    if (system.taskOptions) await system.task({ data: { locations } });
    await settle();
  }

  return {
    ...(await import("../trip-notices")),
    ...(await import("../unfinished-trip")),
    ...(await import("../../settings-store")),
    ...(await import("../../online/road-alerts-store")),
    position: (await import("../../position-store")).usePositionStore.getState,
    trip: useTripStore.getState,
    spoken: () => phone.log.filter((line) => line.startsWith("speak ")).map((line) => line.slice(6)),
    ...{ phone, system, disk, engine, settle, endUtterance, reading, readings, deliver },

    async drive(fromM, toM) {
      for (let northM = fromM + 10; northM <= toM; northM += 10) await deliver([reading(northM)]);
    },
    /** Lets time pass for the native module alone. */
    async passSeconds(seconds) {
      for (let half = 0; half < 2 * seconds; half++) {
        vi.setSystemTime(Date.now() + 500);
        phone.waits.splice(0).forEach((end) => end());
        await settle();
      }
    },
    async setAppState(state) {
      system.onAppState((AppState.currentState = state));
      await settle();
    },
    async preview() {
      useTripStore.getState().preview(DESTINATION);
      await settle();
    },
    async start() {
      await deliver([reading(0, { speed: 0, heading: 0 })]);
      await this.preview();
      useTripStore.getState().start();
      await settle();
      return this;
    },
  };
}
