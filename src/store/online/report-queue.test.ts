import { expect, it, vi } from "vitest";
import { fakeDevice } from "./testing/fake-device";

const closure = { type: "roadClosed", lat: -25.43, lon: -49.27, note: "" };
const statuses = (app) => app.useReportsStore.getState().reports.map(({ status }) => status);
const tryToSend = (app) => app.sendQueuedReports().catch(() => {});

async function signedInDevice() {
  const device = await fakeDevice();
  const app = await device.launch();
  await app.signIn();
  return { device, app, backend: device.backend };
}

it("keeps a report through a restart, and sends it under its own id", async () => {
  const { device, app, backend } = await signedInDevice();
  backend.isReachable = false;
  const id = app.queueReport({ ...closure, note: " cut emoji \ud83d" });
  await tryToSend(app);

  backend.isReachable = true;
  const restarted = await device.launch();
  expect(statuses(restarted)).toEqual(["queued"]);
  await Promise.all([tryToSend(restarted), tryToSend(restarted)]);
  expect(statuses(restarted)).toEqual(["sent"]);
  expect(backend.sent("POST /reports")).toMatchObject([
    { token: "token-ana", body: { id, note: "cut emoji" } },
  ]);
  expect([...device.storage.values()].join()).not.toContain("token-ana");
});

it.each([
  [400, {}, "rejected"],
  [429, {}, "rejected"],
  [503, {}, "queued"],
  [401, {}, "queued"],
  [200, "<html>Wi-Fi login</html>", "queued"],
])("after a %i answer of %j, a report is %s", async (status, body, expected) => {
  const { app, backend } = await signedInDevice();
  backend.answers["POST /reports"] = () => [status, body];
  app.queueReport(closure);
  await tryToSend(app);
  expect(statuses(app)).toEqual([expected]);
  expect(app.useSessionStore.getState().isSignInDue).toBe(status === 401);
});

it("lets nobody send or delete another's report", async () => {
  const { app, backend } = await signedInDevice();
  backend.isReachable = false;
  const [first] = [1, 2].map(() => app.queueReport(closure));
  await tryToSend(app);
  await app.signOut();

  backend.isReachable = true;
  await app.signIn("bia");
  await tryToSend(app);
  app.deleteQueuedReport(first);
  expect([statuses(app), backend.sent("POST /reports")]).toEqual([["queued", "queued"], []]);

  await app.signIn("ana");
  app.deleteQueuedReport(first);
  await tryToSend(app);
  expect([statuses(app), backend.sent("POST /reports").map(({ token }) => token)]).toEqual([
    ["sent"],
    ["token-ana"],
  ]);
});

it("takes a locked keychain for a delay, not a sign-out", async () => {
  const { device } = await signedInDevice();
  device.isKeychainLocked = true;
  const app = await device.launch();
  app.queueReport(closure);
  await tryToSend(app);
  expect([statuses(app), app.signedInUserId()]).toEqual([["queued"], "ana"]);
  device.isKeychainLocked = false;
  await tryToSend(app);
  expect(statuses(app)).toEqual(["sent"]);
});

it("keeps a new session when a late 401 answers the old token", async () => {
  const { app, backend } = await signedInDevice();
  let answer;
  backend.answers["POST /reports"] = () => new Promise((resolve) => (answer = resolve));
  app.queueReport(closure);
  await vi.waitUntil(() => answer);
  await app.signIn("bia");
  answer([401, {}]);
  await tryToSend(app);
  expect(app.signedInUserId()).toBe("bia");
});
