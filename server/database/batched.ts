import DataLoader from "dataloader";

/**
 * Joins the calls that arrive while a query runs into the next one, so that the busier the server is,
 * the less each call costs. Nothing is cached, so every answer is current.
 */
export function batched<Key, Value>(query: (keys: Key[]) => Promise<Value[]>): (key: Key) => Promise<Value> {
  let running: Promise<unknown> = Promise.resolve();
  function run(keys: readonly Key[]): Promise<Value[]> {
    const values = query([...keys]);
    running = values.catch(() => {});
    return values;
  }
  const loader = new DataLoader<Key, Value>(run, {
    cache: false,
    maxBatchSize: 500,
    batchScheduleFn: (dispatch) => void running.then(() => process.nextTick(dispatch)),
  });
  return (key) => loader.load(key);
}
