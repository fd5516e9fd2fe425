/**
 * A long job in slices of a few milliseconds. The engine has no clock, so it only marks where it
 * can pause; the caller decides whether to let the screen draw, go on, or drop the job.
 */
export type Work<Result> = Generator<void, Result, void>;

export function finishWork<Result>(work: Work<Result>): Result {
  for (;;) {
    const step = work.next();
    if (step.done) return step.value;
  }
}
