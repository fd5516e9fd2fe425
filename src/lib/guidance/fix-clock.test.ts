import { expect, it } from "vitest";
import { FixClock } from "./fix-clock";
import { at } from "./testing/drawn-route";

it("aligns fixes with a phone whose clock is off, and still sees a late one as late", () => {
  const clock = new FixClock();
  const lagMs = (timeMs, nowMs) => nowMs - clock.align([{ ...at(0, 0), timeMs }], nowMs)[0].timeMs;
  expect([lagMs(0, 120_000), lagMs(1000, 121_000), lagMs(2000, 130_000)]).toEqual([0, 0, 8000]);
});
