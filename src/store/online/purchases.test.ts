import { expect, it } from "vitest";
import { lineThrough } from "@/lib/geo/measured-line";
import { fakeDevice, setClock } from "./testing/fake-device";

const END = "2027-02-06T12:00:00.000Z";
const camera = { id: "c", lat: -25.4, lon: -49.3 };
const incident = {
  id: "i",
  segmentIds: ["1"],
  delayS: 60,
  validUntil: "2027-03-01T00:00:00.000Z",
  description: "",
  isSample: false,
};

async function shopper() {
  setClock("2027-01-06T12:00Z");
  const device = await fakeDevice();
  const { answers } = device.backend;
  const bought = [];
  answers["POST /subscriptions/verify"] = ({ body }) => {
    bought.push({ product: body.receipt.product, state: "active", expiresAt: END });
    return [200, bought.at(-1)];
  };
  answers["GET /subscriptions"] = () => [200, bought];
  answers["GET /speed-cameras"] = () => [200, [camera]];
  answers["GET /traffic"] = () => [200, [incident]];
  const app = await device.launch();
  await app.signIn();
  return { device, app, backend: device.backend };
}

async function subscriber() {
  const context = await shopper();
  await context.app.buy("traffic");
  await context.app.buy("speedCameras");
  await context.app.fetchAlertsAhead();
  context.app.publishAlerts();
  return context;
}

it("holds a purchase as pending until the backend answers, and does not buy it twice", async () => {
  const { device, app, backend } = await shopper();
  backend.isReachable = false;
  await expect(app.buy("traffic")).rejects.toThrow();
  const ledger = device.storage.get("turnbyturn.stand-in-billing");
  await expect(app.buy("traffic")).rejects.toThrow();
  expect(device.storage.get("turnbyturn.stand-in-billing")).toBe(ledger);

  backend.isReachable = true;
  const restarted = await device.launch();
  expect(restarted.subscriptionOf("traffic").state).toBe("pending");
  await restarted.refreshSubscriptions();
  expect(restarted.subscriptionOf("traffic")).toEqual({ state: "active", expiresAtMs: Date.parse(END) });
});

it("gives nothing for a refused receipt, and stops sending it", async () => {
  const { app, backend } = await shopper();
  backend.answers["POST /subscriptions/verify"] = () => [403, { error: { code: "receiptRefused" } }];
  await expect(app.buy("traffic")).rejects.toThrow("403");
  await app.refreshSubscriptions();
  await app.fetchAlertsAhead();
  expect(app.subscriptionOf("traffic").state).toBe("none");
  expect([backend.sent("POST /subscriptions/verify").length, backend.sent("GET /traffic")]).toEqual([1, []]);
});

it("keeps cameras and traffic offline until the last known expiry", async () => {
  const { device, backend } = await subscriber();
  backend.isReachable = false;
  setClock(Date.parse(END) - 1);
  const app = await device.launch();
  app.publishAlerts();
  expect(app.useRoadAlertsStore.getState()).toMatchObject({ cameras: [camera], incidents: [incident] });

  setClock(END);
  app.dropExpiredAlerts();
  expect(app.useRoadAlertsStore.getState()).toMatchObject({ cameras: [], incidents: [] });
  expect([device.overlays.incidents, app.subscriptionOf("traffic").state]).toEqual([[], "expired"]);
});

it("keeps subscriptions through a refused token, but not for the next account", async () => {
  const { app } = await subscriber();
  app.noteRefusedToken("token-ana");
  expect(app.isSubscribed("traffic")).toBe(true);
  await app.signIn("bia");
  expect(app.isSubscribed("traffic")).toBe(false);
});

it("fetches cameras along the whole route, traffic for its first stretch, and neither twice", async () => {
  const { app, backend } = await subscriber();
  const shown = app.useRoadAlertsStore.getState();
  app.useTripStore.setState({
    route: {
      line: lineThrough([
        { lat: -25.5, lon: -49.5 },
        { lat: -16.5, lon: -49.5 },
      ]),
    },
  });
  await app.fetchAlertsAhead();
  await app.fetchAlertsAhead();
  const souths = (route) => backend.sent(route).map(({ query }) => Number(query.bbox.split(",")[1]));
  expect(souths("GET /speed-cameras")).toEqual([-26, -25, -24, -23, -22, -21, -20, -19, -18, -17]);
  expect(souths("GET /traffic")).toEqual([-26, -25, -24, -23]);

  app.publishAlerts();
  expect(app.useRoadAlertsStore.getState().incidents).toBe(shown.incidents);
});

it("drops the old map's traffic at an update, and asks for the new one's", async () => {
  const { app, backend } = await subscriber();
  app.useMapPackageStore.setState(({ info }) => ({ info: { ...info, version: "v2" } }));
  app.publishAlerts();
  expect(app.useRoadAlertsStore.getState()).toMatchObject({ cameras: [camera], incidents: [] });
  await app.fetchAlertsAhead();
  expect(backend.sent("GET /traffic").map(({ query }) => query.mapVersion)).toEqual(["v1", "v2"]);
});
