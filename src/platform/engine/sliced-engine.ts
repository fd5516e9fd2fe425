import type { MapEngine, RouteRequest } from "@/lib/engine/engine-api";
import type { Work } from "@/lib/map-package/work";
import type { EngineClient } from "./engine-client";

const SLICE_MS = 12;

export interface SlicedEngine {
  engine: EngineClient;
  /** Lets the calls under way finish, and refuses later ones. */
  drain(): Promise<void>;
}

export function abortError(): Error {
  return Object.assign(new Error("the request was dropped"), { name: "AbortError" });
}

/** Runs an engine on a thread that has other duties, calling `pause` between slices of its work. */
export function sliceEngine(engine: MapEngine, pause: () => Promise<void>): SlicedEngine {
  let lastJob: Promise<unknown> = Promise.resolve();
  let isDrained = false;
  let hasOverlays = false;

  async function runInSlices<Result>(work: Work<Result>, signal?: AbortSignal): Promise<Result> {
    for (;;) {
      // Pausing first also keeps jobs that queued together from running as one long slice.
      await pause();
      if (signal?.aborted) {
        work.return(undefined as Result);
        throw abortError();
      }
      const sliceEndMs = performance.now() + SLICE_MS;
      do {
        const step = work.next();
        if (step.done) return step.value;
      } while (performance.now() < sliceEndMs);
    }
  }

  /** Long jobs take turns, so that each sees the overlays that were set before it. */
  async function enqueue<Result>(
    start: () => Work<Result>,
    signal?: AbortSignal,
    turn = lastJob,
  ): Promise<Result> {
    if (isDrained) throw abortError();
    const job = turn.then(() => runInSlices(start(), signal));
    lastJob = Promise.allSettled([lastJob, job]).then(() => {});
    return job;
  }

  /** Even an urgent route waits for the first overlays, which hold every known closure. */
  const turnOf = ({ isUrgent }: RouteRequest): Promise<unknown> =>
    isUrgent && hasOverlays ? Promise.resolve() : lastJob;

  async function lookUp<Result>(read: () => Result, signal?: AbortSignal): Promise<Result> {
    // A keystroke that is already waiting gets its chance to drop this search.
    if (signal) await pause();
    if (isDrained || signal?.aborted) throw abortError();
    return read();
  }

  return {
    engine: {
      info: engine.info,
      route: (request, signal) => enqueue(() => engine.route(request), signal, turnOf(request)),
      alternatives: (request, fastest, signal) =>
        enqueue(() => engine.alternatives(request, fastest), signal),
      async setOverlays(overlays) {
        await enqueue(() => engine.setOverlays(overlays));
        hasOverlays = true;
      },
      roadsNear: (point, radiusM) => lookUp(() => engine.roadsNear(point, radiusM)),
      segmentsAlong: (line) => lookUp(() => engine.segmentsAlong(line)),
      search: (query, signal) => lookUp(() => engine.search(query), signal),
      nearestAddress: (point) => lookUp(() => engine.nearestAddress(point)),
    },
    async drain() {
      isDrained = true;
      await lastJob;
    },
  };
}
