import { setImmediate as nextTurn } from "node:timers/promises";
import { expect, it } from "vitest";
import { takeTurns } from "./take-turns";

it("starts a crowd of requests in order of arrival, and lets other work in between", async () => {
  const arrive = takeTurns();
  const started = [];
  const all = Array.from({ length: 100 }, (_, index) => index);
  for (const index of all.slice(0, 99)) arrive({}, {}, () => started.push(index));
  await nextTurn();
  expect(started.length).toBeGreaterThan(0);
  expect(started.length).toBeLessThan(50);

  arrive({}, {}, () => started.push(99));
  await expect.poll(() => started).toEqual(all);
});
