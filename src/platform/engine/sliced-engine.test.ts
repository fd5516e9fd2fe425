import { afterEach, beforeEach, expect, it, vi } from "vitest";
import { sliceEngine } from "./sliced-engine";

const STEP_MS = 5;
let log;

beforeEach(() => {
  log = [];
  vi.useFakeTimers();
});
afterEach(() => vi.useRealTimers());

function sliced(onPause = () => {}) {
  const engine = {
    *route({ name, steps }) {
      try {
        for (let step = 0; step < steps; step++) {
          vi.advanceTimersByTime(STEP_MS);
          log.push(name);
          yield;
        }
        if (name === "broken") throw new Error("bad page");
        return name;
      } finally {
        log.push("end");
      }
    },
    search: ({ text }) => (log.push(text), [text]),
  };
  return sliceEngine({ ...engine, setOverlays: engine.route }, async () => onPause());
}

it("gives the thread back well within 50 ms, with no timer", async () => {
  const pausesMs = [];
  const { engine } = sliced(() => pausesMs.push(performance.now()));
  expect(await engine.route({ name: "long", steps: 200 })).toBe("long");
  pausesMs.push(performance.now());
  expect(Math.max(...pausesMs.slice(1).map((timeMs, index) => timeMs - pausesMs[index]))).toBeLessThan(20);
  expect(vi.getTimerCount()).toBe(0);
});

it("drops an aborted job at its next pause, and lets it clean up", async () => {
  const controller = new AbortController();
  const { engine } = sliced(() => log.length > 0 && controller.abort());
  await expect(engine.route({ name: "a", steps: 200 }, controller.signal)).rejects.toMatchObject({
    name: "AbortError",
  });
  expect(log).toEqual(["a", "a", "a", "end"]);
});

it("runs jobs one at a time, also after one fails", async () => {
  const { engine } = sliced();
  const results = await Promise.allSettled([
    engine.route({ name: "broken", steps: 4 }),
    engine.route({ name: "b", steps: 1 }),
  ]);
  expect(results.map(({ status }) => status)).toEqual(["rejected", "fulfilled"]);
  expect(log).toEqual(["broken", "broken", "broken", "broken", "end", "b", "end"]);
});

it("finds an urgent route while new traffic is laid, but never before the first overlays", async () => {
  const { engine } = sliced();
  async function firstToFinish(request) {
    const jobs = [
      engine.setOverlays({ name: "overlays", steps: 30 }).then(() => "overlays"),
      engine.route({ name: "route", steps: 1, ...request }),
    ];
    const [first] = await Promise.all([Promise.race(jobs), ...jobs]);
    return first;
  }
  expect(await firstToFinish({ isUrgent: true })).toBe("overlays");
  expect(await firstToFinish({ isUrgent: true })).toBe("route");
  expect(await firstToFinish({})).toBe("overlays");
});

it("skips a search that the next keystroke has replaced", async () => {
  const { engine } = sliced();
  const controller = new AbortController();
  const stale = engine.search({ text: "ru" }, controller.signal);
  controller.abort();
  await expect(stale).rejects.toMatchObject({ name: "AbortError" });
  expect(log).toEqual([]);
});

it("finishes a running job before it closes, and refuses later calls", async () => {
  const { engine, drain } = sliced();
  const running = engine.route({ name: "a", steps: 9 });
  await drain();
  expect(log.at(-1)).toBe("end");
  expect(await running).toBe("a");
  await expect(engine.search({ text: "rua" })).rejects.toMatchObject({ name: "AbortError" });
});
