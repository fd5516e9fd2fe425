import { LRUCache } from "lru-cache";

const CACHE_BYTES = 16 * 1024 * 1024;

/** Answers as the bytes to send. Drivers in one area ask alike, and writing JSON is most of an answer's cost. */
export function createJsonCache(lifeMs = 0) {
  const cache = new LRUCache<string, Buffer, () => unknown>({
    maxSize: CACHE_BYTES,
    sizeCalculation: (json, key) => json.length + key.length + 200,
    ttl: lifeMs,
    ignoreFetchAbort: true,
    fetchMethod: async (_key, _stale, { context: answer }) => Buffer.from(JSON.stringify(await answer())),
  });
  return (question: unknown, answer: () => unknown): Buffer | Promise<Buffer> => {
    const key = JSON.stringify(question);
    return cache.get(key) ?? cache.forceFetch(key, { context: answer });
  };
}
