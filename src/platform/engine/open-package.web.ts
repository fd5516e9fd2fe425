import { wrap } from "comlink";
import { abortError } from "./sliced-engine";
import type { EngineClient, OpenMap } from "./engine-client";
import { MAP_PROTOCOL, resourceReaders } from "./map-protocol";
import type { EngineHost, EngineMethod } from "./worker/engine.worker";

function startWorker(): Worker {
  const worker = new Worker("/engine.worker.js", { type: "module" });
  worker.onerror = () => {
    if (spareWorker === worker) spareWorker = undefined;
  };
  return worker;
}

/** Loads SQLite while the page is still starting. */
let spareWorker: Worker | undefined = startWorker();

/** Each open package has a worker of its own. */
export async function openPackage(folder: string): Promise<OpenMap> {
  const worker = spareWorker ?? startWorker();
  spareWorker = undefined;
  const host = wrap<EngineHost>(worker);
  const baseUrl = `${MAP_PROTOCOL}://${folder}`;
  let lastCallId = 0;
  let isClosed = false;

  async function call<Result>(method: EngineMethod, args: unknown[], signal?: AbortSignal): Promise<Result> {
    if (isClosed || signal?.aborted) throw abortError();
    const callId = ++lastCallId;
    const abort = (): void => void host.abort(callId);
    signal?.addEventListener("abort", abort);
    try {
      const result = await host.call(method, args, signal && callId);
      if (signal?.aborted) throw abortError();
      return result as Result;
    } finally {
      signal?.removeEventListener("abort", abort);
    }
  }

  const info = await new Promise<EngineClient["info"]>((resolve, reject) => {
    worker.onerror = () => reject(new Error("the map engine did not load"));
    host.open(folder, baseUrl).then(resolve, reject);
  }).catch((error: unknown) => {
    worker.terminate();
    throw error;
  });
  resourceReaders.set(folder, (path) => host.readResource(path));

  return {
    engine: {
      info,
      route: (request, signal) => call("route", [request], signal),
      alternatives: (request, fastest, signal) => call("alternatives", [request, fastest], signal),
      roadsNear: (point, radiusM) => call("roadsNear", [point, radiusM]),
      segmentsAlong: (line) => call("segmentsAlong", [line]),
      search: (query, signal) => call("search", [query], signal),
      nearestAddress: (point) => call("nearestAddress", [point]),
      setOverlays: (overlays) => call("setOverlays", [overlays]),
    },
    urls: {
      tilesUrl: `${baseUrl}/tiles.json`,
      glyphsUrl: `${baseUrl}/glyphs/{fontstack}/{range}.pbf`,
      spriteUrl: `${baseUrl}/sprites/sprite`,
    },
    async close() {
      isClosed = true;
      resourceReaders.delete(folder);
      await host.close();
      worker.terminate();
    },
  };
}
