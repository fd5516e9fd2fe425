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
  addEventListener(
    type: "install" | "activate" | "message" | "fetch",
    listener: (event: WorkerEvent) => void,
  ): void;
};

const NETWORK_PATIENCE_MS = 2000;
const PAGE = "/index.html";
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

self.addEventListener("message", (event) => event.waitUntil(self.clients.claim()));

/** Whether the page that loaded last is of the kept build. Unknown, so false, when this worker has just woken. */
let isPageKept = false;

function freshOrKept(request: Request, kept: Response): Promise<Response> {
  return new Promise((resolve) => {
    setTimeout(resolve, NETWORK_PATIENCE_MS, kept);
    fetch(request).then(
      (fresh) => resolve(fresh.status >= 500 ? kept : fresh),
      () => resolve(kept),
    );
  });
}

/** The server may have a newer build, so it is asked for the page. A weak signal is then waited for only once. */
async function load(request: Request, path: string): Promise<Response> {
  const kept = await caches.match(path, { ignoreVary: true });
  if (!kept) return fetch(request);
  if (path !== PAGE) return isPageKept || HAS_HASH.test(path) ? kept : freshOrKept(request, kept);
  const page = await freshOrKept(request, kept);
  isPageKept = (await page.clone().text()).includes(BUILD.id);
  return page;
}

self.addEventListener("fetch", (event) => {
  const { request } = event;
  const { origin, pathname } = new URL(request.url);
  const path = request.mode === "navigate" ? PAGE : decodeURI(pathname);
  if (origin === self.location.origin && BUILD.paths.includes(path)) event.respondWith(load(request, path));
});

export {};
