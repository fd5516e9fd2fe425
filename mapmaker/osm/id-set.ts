const PAGE_SPAN = 65_536;

interface Page {
  /** The low 16 bits of each id, ascending. */
  lows: Uint16Array;
  size: number;
  firstIndex: number;
}

/** A set of OSM ids, of any sign and up to 2^53, in a little over two bytes each. */
export class IdSet {
  size = 0;
  private readonly pages = new Map<number, Page>();
  private lastKey = NaN;
  private lastPage: Page | undefined;
  private lastSlot = 0;

  /** False if the id was already there. */
  add(id: number): boolean {
    const key = Math.floor(id / PAGE_SPAN);
    const low = id - key * PAGE_SPAN;
    let page = this.pageAt(key);
    if (!page) {
      page = this.lastPage = { lows: new Uint16Array(8), size: 0, firstIndex: 0 };
      this.pages.set(key, page);
    }
    const slot = this.slotFor(page, low);
    if (slot < page.size && page.lows[slot] === low) return false;
    if (page.size === page.lows.length) {
      const grown = new Uint16Array(Math.ceil(page.size * 1.5));
      grown.set(page.lows);
      page.lows = grown;
    }
    if (slot < page.size) page.lows.copyWithin(slot + 1, slot, page.size);
    page.lows[slot] = low;
    page.size++;
    this.size++;
    return true;
  }

  /** Numbers the ids from 0 in ascending order. Call it after the last `add` and before `indexOf`. */
  seal(): void {
    let nextIndex = 0;
    for (const [, page] of [...this.pages].sort(([a], [b]) => a - b)) {
      page.firstIndex = nextIndex;
      nextIndex += page.size;
    }
  }

  /** -1 if the id is absent. */
  indexOf(id: number): number {
    const key = Math.floor(id / PAGE_SPAN);
    const page = this.pageAt(key);
    if (!page) return -1;
    const low = id - key * PAGE_SPAN;
    const slot = this.slotFor(page, low);
    return slot < page.size && page.lows[slot] === low ? page.firstIndex + slot : -1;
  }

  private pageAt(key: number): Page | undefined {
    if (key !== this.lastKey) {
      this.lastKey = key;
      this.lastPage = this.pages.get(key);
    }
    return this.lastPage;
  }

  /** The first slot whose value is at least `low`. Ids mostly come in order, so the next slot is tried first. */
  private slotFor({ lows, size }: Page, low: number): number {
    let from = this.lastSlot + 1;
    if (from > size || lows[from - 1] >= low || (from < size && lows[from] < low)) {
      from = 0;
      let to = size;
      while (from < to) {
        const middle = (from + to) >>> 1;
        if (lows[middle] < low) from = middle + 1;
        else to = middle;
      }
    }
    return (this.lastSlot = from);
  }
}
