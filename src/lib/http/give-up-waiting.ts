export const TIMEOUT_MS = 10_000;

/**
 * For an action that makes several calls, or takes its turn behind the background sync: the driver waits
 * no longer than for one call. The work goes on, and what it fetches is still kept.
 */
export function giveUpWaiting<Result>(work: Promise<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new Error("the backend is too slow")), TIMEOUT_MS);
    work.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
