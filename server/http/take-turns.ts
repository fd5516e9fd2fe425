import type { onRequestHookHandler } from "fastify";

const REQUESTS_PER_TURN = 16;

/**
 * Lets requests in by order of arrival, a few in each turn of the event loop. Node would start all that
 * are waiting before it reads the database's next answer, so each query would cost a wait behind all of them.
 */
export function takeTurns(): onRequestHookHandler {
  const waiting: (() => void)[] = [];
  function admit(): void {
    const admitted = waiting.splice(0, REQUESTS_PER_TURN);
    if (waiting.length > 0) setImmediate(admit);
    for (const start of admitted) start();
  }
  return (_request, _reply, start) => {
    if (waiting.push(start) === 1) setImmediate(admit);
  };
}
