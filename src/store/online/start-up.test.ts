import { expect, it, vi } from "vitest";
import { fakeDevice, setClock } from "./testing/fake-device";

it("syncs at launch, checks subscriptions hourly on a drive, and sends the queue on reconnecting", async () => {
  setClock("2027-01-06T12:00Z");
  const device = await fakeDevice();
  const { backend } = device;
  await (await device.launch()).signIn();

  let reconnect;
  // In the background no timer syncs, so each sync here is one that the test caused.
  vi.doMock("react-native", () => ({ AppState: { currentState: "background", addEventListener() {} } }));
  vi.doMock("@/platform/daily-task", () => ({ defineDailyTask() {}, scheduleDailyTask: async () => {} }));
  vi.doMock("@/platform/network", () => ({ onReconnect: (listener) => (reconnect = listener) }));
  const app = await device.launch();
  const countOf = (route) => expect.poll(() => backend.sent(route).length, { timeout: 20_000 });

  await (await import("./start-up")).startOnlineFeatures();
  await countOf("GET /maps/BR/changes").toBe(1);
  await countOf("GET /subscriptions").toBe(1);

  backend.isReachable = false;
  app.queueReport({ type: "roadClosed", lat: -25.43, lon: -49.27, note: "" });
  await expect(app.sendQueuedReports()).rejects.toThrow();
  backend.isReachable = true;
  setClock("2027-01-06T12:59Z");
  reconnect();
  await countOf("POST /reports").toBe(1);
  await countOf("GET /subscriptions").toBe(1);

  setClock("2027-01-06T13:00Z");
  app.useTripStore.setState({ progress: { alongM: 100 } });
  await countOf("GET /subscriptions").toBe(2);
});
