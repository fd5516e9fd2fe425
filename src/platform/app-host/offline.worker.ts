/** The service worker: keeps the web build's own files, so that the page loads with no connection. */

/** Filled in by scripts/build-web.ts. */
declare const BUILD: { id: string; paths: string[] };

interface WorkerEvent {
  request: Request;
  waitUntil(work: Promise<unknown>): void;
  respondWith(response: Promise<Response>): void;
}

declare const self: {
  location: Location;
  clients: { claim(): Promise<void> };
  skipWaiting(): Promise<void>;
  addEventListener(type: "install" | "activate" | "fetch", listener: (event: WorkerEvent) => void): void;
};

const NETWORK_PATIENCE_MS = 2000;
const HAS_HASH = /[0-9a-f]{32}/;

self.addEventListener("install", (event) => {
  event.waitUntil(
    caches
      .open(BUILD.id)
      .then((cache) => cache.addAll(BUILD.paths))
      .then(() => self.skipWaiting()),
  );
});

self.addEventListener("activate", (event) => {
  const dropOldBuilds = async (): Promise<void> => {
    for (const name of await caches.keys()) if (name !== BUILD.id) await caches.delete(name);
  };
  event.waitUntil(Promise.all([dropOldBuilds(), self.clients.claim()]));
});

/** A file with no hash in its name may be newer on the server, so the server gets the first word. */
async function load(request: Request, path: string): Promise<Response> {
  const kept = await caches.match(path, { ignoreVary: true });
  if (!kept) return fetch(request);
  if (HAS_HASH.test(path)) return kept;
  return new Promise((resolve) => {
    setTimeout(resolve, NETWORK_PATIENCE_MS, kept);
    fetch(request).then(
      (fresh) => resolve(fresh.status >= 500 ? kept : fresh),
      () => resolve(kept),
    );
  });
}

self.addEventListener("fetch", (event) => {
  const { request } = event;
  const { origin, pathname } = new URL(request.url);
  const path = request.mode === "navigate" ? "/index.html" : decodeURI(pathname);
  if (origin === self.location.origin && BUILD.paths.includes(path)) event.respondWith(load(request, path));
});

export {};
