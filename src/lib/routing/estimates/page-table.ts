/** A number for each node of the pages that one search touches. All start as 0. */
export class PageTable {
  values = new Int32Array(8192);
  /** By page: where its numbers start, or 0 before it is touched. */
  readonly starts: Int32Array;
  private used = 1;

  constructor(pageCount: number) {
    this.starts = new Int32Array(pageCount);
  }

  /** May replace `values`. */
  startOf(pageId: number, size: number): number {
    const start = this.starts[pageId];
    if (start > 0) return start;
    if (this.used + size > this.values.length) {
      const larger = new Int32Array(2 * (this.used + size));
      larger.set(this.values);
      this.values = larger;
    }
    this.starts[pageId] = this.used;
    this.used += size;
    return this.starts[pageId];
  }
}
