/** A route across Brazil meets a few thousand names. */
const MOST_ENTRIES = 4096;

/** Remembers a function's results by their text, and starts afresh when the store is full. */
export function memoise<T>(compute: (text: string) => T): (text: string) => T {
  const results = new Map<string, T>();
  return (text) => {
    let result = results.get(text);
    if (result === undefined) {
      if (results.size >= MOST_ENTRIES) results.clear();
      result = compute(text);
      results.set(text, result);
    }
    return result;
  };
}
