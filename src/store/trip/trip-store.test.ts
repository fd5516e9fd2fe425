import { describe, expect, it, vi } from "vitest";
import { at, drawnRoute, rightTurnRoute } from "@/lib/guidance/testing/drawn-route";
import { launchPhone } from "./testing/phone-trip";

const started = async (options = {}) => (await launchPhone(options)).start();
const wayBack = () =>
  drawnRoute([{ to: [0, 1600] }, { to: [1000, 1600], name: "Rua Nova" }, { to: [1000, 1000] }], {
    from: [0, 1100],
  });

describe("in the background, with no screen and no timers", () => {
  it.each(["android", "ios"])("on %s, prompts duck the music and release it", async (os) => {
    const app = await started({ os });
    await app.endUtterance();
    await app.setAppState("background");
    expect(app.system.watcher).toBeUndefined();
    expect(app.system.taskOptions).toMatchObject({
      accuracy: 6,
      activityType: 2,
      pausesUpdatesAutomatically: false,
      foregroundService: { killServiceOnDestroy: false },
    });
    await app.drive(0, 700);
    expect(app.spoken().at(-1)).toBe("Em 300 metros, vire à direita na Avenida Brasil.");
    expect(app.phone.isDucked).toBe(true);
    await app.endUtterance();
    expect(app.phone.isDucked).toBe(false);
  });

  it("a late batch, out of order, is spoken for once and with the true distance", async () => {
    const app = await started();
    await app.setAppState("background");
    await app.drive(0, 650);
    await app.deliver(app.readings(650, 800).reverse());
    expect(app.trip().progress.alongM).toBeCloseTo(800, 0);
    expect(app.spoken().slice(1)).toEqual(["Em 200 metros, vire à direita na Avenida Brasil."]);
  });

  it("a fix that comes late moves the car and says nothing", async () => {
    const app = await started();
    await app.setAppState("background");
    await app.drive(0, 650);
    const late = app.readings(650, 700);
    vi.setSystemTime(Date.now() + 8000);
    await app.deliver(late);
    expect(app.trip().progress.alongM).toBeCloseTo(700, 0);
    expect(app.spoken()).toHaveLength(1);
  });

  it("the task's promise covers the reroute", async () => {
    const app = await started();
    await app.setAppState("background");
    await app.drive(0, 1090);
    app.engine.route.mockImplementation(
      () => new Promise((resolve) => setImmediate(resolve, { route: wayBack() })),
    );
    await app.system.task({ data: { locations: [app.reading(1100)] } });
    expect(app.trip()).toMatchObject({
      state: "guiding",
      rerouteCount: 1,
      route: { distanceM: expect.closeTo(2100, -1) },
    });
  });

  it("a call silences the voice while the screen goes on, and is followed by the current instruction", async () => {
    const app = await started();
    app.phone.isInCall = true;
    await app.drive(0, 790);
    expect(app.spoken()).toHaveLength(1);
    expect(app.trip().progress.distanceToManeuverM).toBeCloseTo(210, 0);
    app.phone.isInCall = false;
    await app.drive(790, 880);
    expect(app.spoken().slice(1)).toEqual(["Em 200 metros, vire à direita na Avenida Brasil."]);
  });

  it("on Android, a signal that vanishes altogether is told once, and the heartbeat ends with the trip", async () => {
    const app = await started();
    await app.setAppState("background");
    await app.drive(0, 100);
    await app.passSeconds(30);
    expect(app.spoken().slice(1)).toEqual(["Sinal de GPS perdido."]);
    app.trip().end();
    await app.passSeconds(1);
    expect(app.phone.waits).toEqual([]);
  });

  it("GPS stops when the trip ends", async () => {
    const app = await started();
    await app.setAppState("background");
    app.trip().end();
    await app.settle();
    expect(app.system).toMatchObject({ watcher: undefined, taskOptions: undefined });
  });
});

describe("the trip", () => {
  it("keeps the Rerouting banner up for a second", async () => {
    const app = await started();
    app.engine.route.mockResolvedValue({ route: wayBack() });
    await app.drive(0, 1100);
    await app.passSeconds(0.5);
    expect(app.trip()).toMatchObject({ state: "guiding", banner: "rerouting" });
    await app.passSeconds(1);
    expect(app.trip().banner).toBeUndefined();
  });

  it("takes up settings, traffic and cameras on the road, and drops them on expiry", async () => {
    const app = await started();
    app.changeSettings({ streetNamesOn: false, avoidTolls: true });
    await app.settle();
    expect(app.engine.route.mock.lastCall[0].avoidTolls).toBe(true);

    app.engine.route.mockResolvedValue({ route: rightTurnRoute({ trafficDelayS: 60 }) });
    app.useRoadAlertsStore.setState({ incidents: [{ id: "i" }], cameras: [{ id: "c", ...at(0, 400) }] });
    await app.settle();
    expect(app.trip().progress).toMatchObject({
      trafficDelayS: 120,
      cameraAhead: { distanceM: expect.closeTo(400, 0) },
    });

    app.engine.route.mockResolvedValue({ route: rightTurnRoute() });
    app.useRoadAlertsStore.setState({ incidents: [], cameras: [] });
    await app.settle();
    expect(app.trip().progress).toMatchObject({ trafficDelayS: 0, cameraAhead: undefined });
    await app.drive(0, 700);
    expect(app.spoken().at(-1)).toBe("Em 300 metros, vire à direita.");
    expect(app.trip().rerouteCount).toBe(0);
  });

  it("is offered again after a kill, which leaves no task running, and not after it was ended", async () => {
    const { disk } = await started();
    const app = await launchPhone({ disk });
    expect(app.system.taskOptions).toBeUndefined();
    expect(app.useUnfinishedTripStore.getState().destination.name).toBe("Mercado");
    await app.deliver([app.reading(0)]);
    expect(await app.resumeUnfinishedTrip()).toBe(true);
    app.trip().end();
    await app.settle();
    expect((await launchPhone({ disk })).useUnfinishedTripStore.getState().destination).toBeUndefined();
  });

  it("warns about the battery the first time only, and about a missing voice", async () => {
    const first = await started();
    expect(first.useTripNoticesStore.getState()).toMatchObject({
      showsBatteryWarning: true,
      showsMissingVoice: false,
    });
    first.dismissBatteryWarning();
    await first.settle();
    const second = await started({ disk: first.disk, voices: [{ identifier: "en", language: "en-US" }] });
    expect(second.useTripNoticesStore.getState()).toMatchObject({
      showsBatteryWarning: false,
      showsMissingVoice: true,
    });
  });

  it("can be simulated with no permission, but not started", async () => {
    const app = await launchPhone({ status: "denied" });
    await app.preview();
    app.trip().start();
    expect(app.trip()).toMatchObject({ state: "preview", origin: { label: "Rua das Flores" } });
    app.trip().simulate();
    app.trip().setSimulationSpeed(8);
    await vi.advanceTimersByTimeAsync(40_000);
    expect(app.trip()).toMatchObject({ state: "arrived", rerouteCount: 0 });
    expect(app.position()).toMatchObject({ fix: undefined, gpsStatus: "none" });
    expect(app.system.taskOptions).toBeUndefined();
  });

  it("is previewed again from the car when the first position comes", async () => {
    const app = await launchPhone();
    await app.preview();
    expect(app.trip().origin.label).toBeDefined();
    await app.deliver([app.reading(0)]);
    expect(app.trip().origin).toEqual(at(0, 0));
  });
});

describe("the GPS status", () => {
  it("goes from searching to fixed, to external, and back after 10 s of silence", async () => {
    const app = await launchPhone();
    const statuses = [app.position().gpsStatus];
    for (const mocked of [false, true]) {
      await app.deliver([app.reading(0, { mocked })]);
      statuses.push(app.position().gpsStatus);
    }
    await vi.advanceTimersByTimeAsync(10_100);
    expect([...statuses, app.position().gpsStatus]).toEqual(["searching", "fixed", "external", "searching"]);
  });

  it("takes Android's speed of 0 for standing only from a receiver that has shown that it knows speeds", async () => {
    const app = await launchPhone();
    const speedsMps = [];
    for (const speed of [0, 3, 0]) {
      await app.deliver([app.reading(0, { speed })]);
      speedsMps.push(app.position().fix.speedMps);
    }
    expect(speedsMps).toEqual([undefined, 3, 0]);
  });

  it("needs no network location, and watches again after an error ends the watch", async () => {
    const { system, settle } = await launchPhone({ os: "ios" });
    expect(system.watchOptions.mayShowUserSettingsDialog).toBe(false);
    const { watcher } = system;
    system.failWatch("unavailable");
    await settle();
    expect([system.watcher === watcher, typeof system.watcher]).toEqual([false, "function"]);
  });

  it("notices an approximate grant", async () => {
    expect((await launchPhone({ accuracy: "coarse" })).position().isApproximate).toBe(true);
  });
});
