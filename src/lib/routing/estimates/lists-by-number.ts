export class ListsByNumber<Item> {
  private readonly lists = new Map<number, Item[]>();

  get(key: number): readonly Item[] | undefined {
    return this.lists.get(key);
  }

  add(key: number, item: Item): void {
    const list = this.lists.get(key);
    if (list) list.push(item);
    else this.lists.set(key, [item]);
  }
}
