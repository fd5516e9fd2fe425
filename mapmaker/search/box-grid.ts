import type { Bounds, LatLon } from "@/lib/geo/coordinates";

const NOTHING: readonly never[] = [];

/** Finds the few items whose box may hold a point. */
export class BoxGrid<Item> {
  private readonly cells = new Map<number, Item[]>();

  constructor(private readonly cellDeg: number) {}

  add(item: Item, { south, west, north, east }: Bounds): void {
    for (let row = this.step(south); row <= this.step(north); row++) {
      for (let column = this.step(west); column <= this.step(east); column++) {
        const items = this.cells.get(cellKey(row, column));
        if (items) items.push(item);
        else this.cells.set(cellKey(row, column), [item]);
      }
    }
  }

  at({ lat, lon }: LatLon): readonly Item[] {
    return this.cells.get(cellKey(this.step(lat), this.step(lon))) ?? NOTHING;
  }

  private step(degrees: number): number {
    return Math.floor(degrees / this.cellDeg);
  }
}

function cellKey(row: number, column: number): number {
  return row * 32_768 + column;
}
