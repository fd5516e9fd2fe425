/**
 * Runs never overlap. A call during a run gets one more run after it, shared with any other such call,
 * so what prompted the call is always seen: a reconnect during a request that is about to fail, say.
 */
export function oneAtATime(job: () => Promise<void>): () => Promise<void> {
  let running: Promise<void> | undefined;
  let next: Promise<void> | undefined;

  function start(): Promise<void> {
    next = undefined;
    running = job().finally(() => (running = undefined));
    return running;
  }

  return () => next ?? (running ? (next = running.then(start, start)) : start());
}
