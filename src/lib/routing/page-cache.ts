import type { RoadPage } from "../map-package/road-page";

/** Every search climbs through the upper pages, so they have a share that a long route cannot flush. */
const BUDGET_BYTES = { road: 75e6, upper: 35e6 };
/** A page's views, and the roads that it comes to hold. */
const PAGE_OVERHEAD_BYTES = 6000;

/** Pages in the order of their loading. */
class Shelf {
  private readonly pages = new Set<RoadPage>();
  private bytes = 0;

  constructor(private readonly budgetBytes: number) {}

  add(page: RoadPage, drop: (oldest: RoadPage) => void): void {
    this.bytes += page.byteCount + PAGE_OVERHEAD_BYTES;
    if (this.bytes > this.budgetBytes) {
      for (const oldest of this.pages) {
        if (this.bytes < 0.9 * this.budgetBytes) break;
        this.pages.delete(oldest);
        this.bytes -= oldest.byteCount + PAGE_OVERHEAD_BYTES;
        drop(oldest);
      }
    }
    this.pages.add(page);
  }
}

export class PageCache {
  readonly pages: (RoadPage | undefined)[];
  private roadShelf = new Shelf(BUDGET_BYTES.road);
  private upperShelf = new Shelf(BUDGET_BYTES.upper);

  constructor(pageCount: number) {
    this.pages = new Array<RoadPage | undefined>(pageCount);
  }

  add(page: RoadPage): void {
    const shelf = page.roadNodes.length > 0 ? this.upperShelf : this.roadShelf;
    shelf.add(page, ({ id }) => (this.pages[id] = undefined));
    this.pages[page.id] = page;
  }

  clear(): void {
    this.pages.fill(undefined);
    this.roadShelf = new Shelf(BUDGET_BYTES.road);
    this.upperShelf = new Shelf(BUDGET_BYTES.upper);
  }
}
