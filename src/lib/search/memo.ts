/** Remembers answers by key. It starts afresh when full, which is cheaper than keeping them in order of use. */
export class Memo<Value> {
  private readonly values = new Map<string, Value>();

  constructor(private readonly maxSize: number) {}

  get(key: string, compute: (key: string) => Value): Value {
    let value = this.values.get(key);
    if (value === undefined) {
      if (this.values.size >= this.maxSize) this.values.clear();
      this.values.set(key, (value = compute(key)));
    }
    return value;
  }
}
