import { expect, it, vi } from "vitest";
import { fakeDevice, setClock } from "./testing/fake-device";

const change = (id, publishedDate) => ({
  id,
  publishedDate,
  type: "roadClosed",
  geometry: { type: "Point", coordinates: [-49.27, -25.43] },
  attrs: {},
});
const TRIP_REQUEST = "GET /maps/BR/changes";

it("fetches once a day, counts only a success, and applies each change once in order", async () => {
  const device = await fakeDevice();
  const { backend } = device;
  setClock("2027-01-06T09:00");
  let app = await device.launch();
  await app.fetchDailyChanges();
  expect(backend.requests).toEqual([]);

  await app.signIn();
  backend.answers[TRIP_REQUEST] = () => [500, {}];
  await expect(app.fetchDailyChanges()).rejects.toThrow("500");
  backend.answers[TRIP_REQUEST] = () => [
    200,
    [change("c", "2027-01-05"), change("b", "2027-01-05"), change("a", "2027-01-04")],
  ];
  await app.fetchDailyChanges();

  setClock("2027-01-06T23:59");
  app = await device.launch();
  await app.fetchDailyChanges();
  expect(backend.sent(TRIP_REQUEST)).toHaveLength(2);

  setClock("2027-01-07T00:01");
  backend.answers[TRIP_REQUEST] = () => [200, [change("b", "2027-01-05"), change("d", "2027-01-05")]];
  await app.fetchDailyChanges();
  expect(backend.sent(TRIP_REQUEST)[2].query).toEqual({ since: "2027-01-05" });
  app.publishAlerts();
  expect(device.overlays.changes.map(({ id }) => id)).toEqual(["a", "c", "b", "d"]);
});

it("fetches in the system's background task, with no screen", async () => {
  const device = await fakeDevice();
  await (await device.launch()).signIn();
  const tasks = new Map();
  const registerTaskAsync = vi.fn();
  vi.doMock("expo-task-manager", () => ({ defineTask: (name, run) => tasks.set(name, run) }));
  vi.doMock("expo-background-task", () => ({
    BackgroundTaskResult: { Success: 1, Failed: 2 },
    registerTaskAsync,
  }));
  await new Promise((resolve) => setImmediate(resolve));
  vi.resetModules();
  await import("./background-sync");
  await (await import("@/platform/daily-task")).scheduleDailyTask();
  const run = tasks.get(registerTaskAsync.mock.calls[0][0]);

  device.backend.isReachable = false;
  expect(await run()).toBe(2);
  device.backend.isReachable = true;
  device.backend.answers[TRIP_REQUEST] = () => [200, [change("a", "2027-01-04")]];
  expect(await run()).toBe(1);
  expect((await device.launch()).useDailyChangesStore.getState().changes).toHaveLength(1);
});
