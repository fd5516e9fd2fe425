/** Gives each distinct value a number, counting from 0. */
export class Numbering<Value, Key = string> {
  readonly values: Value[] = [];
  private readonly numbers = new Map<Key, number>();

  numberOf(key: Key, create: () => Value): number {
    let number = this.numbers.get(key);
    if (number === undefined) {
      number = this.values.push(create()) - 1;
      this.numbers.set(key, number);
    }
    return number;
  }
}
