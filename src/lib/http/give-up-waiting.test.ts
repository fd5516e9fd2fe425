import { expect, it, onTestFinished, vi } from "vitest";
import { giveUpWaiting } from "./give-up-waiting";

it("passes on what comes within 10 s, and fails what takes longer", async () => {
  vi.useFakeTimers();
  onTestFinished(() => void vi.useRealTimers());
  const after = (ms) => new Promise((resolve) => setTimeout(resolve, ms, "answer"));
  const refusal = new Error("refused");
  const outcomes = Promise.allSettled(
    [after(9_999), Promise.reject(refusal), after(10_001)].map(giveUpWaiting),
  );
  await vi.runAllTimersAsync();
  expect(await outcomes).toMatchObject([{ value: "answer" }, { reason: refusal }, { status: "rejected" }]);
});
