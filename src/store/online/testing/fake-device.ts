import { createServer } from "node:http";
import { text } from "node:stream/consumers";
import { onTestFinished, vi } from "vitest";
import { create } from "zustand";

const mapStorage = (values) => ({
  getItem: async (key) => values.get(key) ?? null,
  setItem: async (key, value) => void values.set(key, value),
  removeItem: async (key) => void values.delete(key),
});

/** A backend whose answers a test sets: `answers["GET /path"] = (request) => [status, body]`. */
async function startScriptedBackend() {
  const backend = { url: "", isReachable: true, requests: [], answers: {} };
  const server = createServer(async (incoming, response) => {
    if (!backend.isReachable) return void incoming.destroy();
    const { pathname, searchParams } = new URL(incoming.url, backend.url);
    const request = {
      route: `${incoming.method} ${pathname}`,
      query: Object.fromEntries(searchParams),
      token: incoming.headers.authorization?.replace("Bearer ", ""),
      body: JSON.parse((await text(incoming)) || "null"),
    };
    backend.requests.push(request);
    const [status, body] = (await backend.answers[request.route]?.(request)) ?? [200, []];
    response.writeHead(status, { "content-type": "application/json" }).end(JSON.stringify(body));
  });
  await new Promise((listening) => server.listen(0, "127.0.0.1", listening));
  onTestFinished(() => void server.close().closeAllConnections());
  backend.url = `http://127.0.0.1:${server.address().port}`;
  backend.answers["POST /auth/sign-in"] = ({ body: { email } }) => [
    200,
    { token: `token-${email}`, user: { id: email, email } },
  ];
  backend.answers["POST /reports"] = ({ body }) => [200, { id: body.id, status: "sent" }];
  return Object.assign(backend, {
    sent: (route) => backend.requests.filter((request) => request.route === route),
  });
}

/** A phone whose storage and keychain outlive each `launch`, which loads the app's modules afresh. */
export async function fakeDevice() {
  const backend = await startScriptedBackend();
  const device = {
    backend,
    storage: new Map(),
    keychain: new Map(),
    isKeychainLocked: false,
    overlays: undefined,
    launch,
  };

  async function launch() {
    // Lets the last launch's saves finish.
    await new Promise((resolve) => setImmediate(resolve));
    vi.resetModules();
    const keychain = mapStorage(device.keychain);
    const mocks = {
      "@react-native-async-storage/async-storage": { default: mapStorage(device.storage) },
      "expo-sqlite/kv-store": { default: mapStorage(device.storage) },
      "expo-crypto": { randomUUID: () => crypto.randomUUID() },
      "expo-secure-store": {
        AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
        getItemAsync: (key) =>
          device.isKeychainLocked ? Promise.reject(new Error("locked")) : keychain.getItem(key),
        setItemAsync: keychain.setItem,
        deleteItemAsync: keychain.removeItem,
      },
      "@/platform/backend-url": { backendUrl: () => backend.url },
      "@/store/position-store": { usePositionStore: create(() => ({})) },
      "@/store/trip/trip-store": { useTripStore: create(() => ({})) },
      "@/store/map-package/open-map": {
        setMapOverlays: async (overlays) => void (device.overlays = overlays),
      },
      "@/store/map-package/map-package-store": {
        useMapPackageStore: create(() => ({ info: { version: "v1", center: { lat: -25.5, lon: -49.5 } } })),
      },
    };
    for (const [name, module] of Object.entries(mocks)) vi.doMock(name, () => module);

    const app = Object.assign({}, ...Object.values(mocks));
    const modules = import.meta.glob([
      "../*.ts",
      "!../*.test.ts",
      "!../start-up.ts",
      "!../background-sync.ts",
    ]);
    for (const load of Object.values(modules)) Object.assign(app, await load());
    await Promise.all([app.loadOnlineState(), app.cameraCache.load(), app.trafficCache.load()]);
    app.signIn = (email = "ana") => app.enterAccount("sign-in", { email, password: "correct horse" });
    return app;
  }

  return device;
}

export function setClock(time) {
  vi.setSystemTime(new Date(time));
  onTestFinished(() => void vi.useRealTimers());
}
