import type { Obstacle } from "./app-host";

/** After a reload, the page that has just gone may hold the lock for a moment. */
const RELOAD_GRACE_MS = 700;

const forever = new Promise<never>(() => {});

export async function takeOverStorage(onObstacle: (obstacle: Obstacle) => void): Promise<void> {
  try {
    await navigator.storage.getDirectory();
  } catch {
    onObstacle("noStorage");
    return forever;
  }
  const notice = setTimeout(onObstacle, RELOAD_GRACE_MS, "otherTab");
  await new Promise<void>((resolve) => {
    void navigator.locks.request("turnbyturn", () => {
      resolve();
      return forever;
    });
  });
  clearTimeout(notice);
}

export function keepAppOffline(): void {
  navigator.serviceWorker?.register("/offline.worker.js").catch(console.warn);
  // A page that loads while the worker activates, or by a hard reload, is left out until it asks.
  void navigator.serviceWorker?.ready.then(({ active }) => active?.postMessage("claim"));
}
