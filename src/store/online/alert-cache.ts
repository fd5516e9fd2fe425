import { z } from "zod";
import { createStore } from "zustand";
import { bulkStorage } from "@/platform/bulk-storage";
import { persistStore } from "@/store/persistence";
import type { Cell } from "./alert-cells";

/** More than the longest trip across Brazil needs. */
const MOST_CELLS = 200;

interface CachedCell<Item> {
  fetchedAtMs: number;
  items: Item[];
}

interface CacheState<Item> {
  /** What the items are good for, such as a map version. */
  scope: string;
  cells: Record<Cell, CachedCell<Item>>;
}

/** Cameras or incidents by cell, kept on the device for when there is no connection. */
export function createAlertCache<Item extends { id: string }>(key: string, freshForMs: number) {
  const store = createStore<CacheState<Item>>(() => ({ scope: "", cells: {} }));
  const cellsIn = (scope: string) => (store.getState().scope === scope ? store.getState().cells : {});
  const cellSchema = z.object({ fetchedAtMs: z.number(), items: z.custom<Item[]>(Array.isArray) });
  const schema = z.object({ scope: z.string(), cells: z.record(z.string(), cellSchema) });

  return {
    subscribe: store.subscribe,

    load: () =>
      persistStore(store, { key, version: 1, storage: bulkStorage, schema, pick: (state) => state }),

    clear(): void {
      if (Object.keys(store.getState().cells).length > 0) store.setState({ cells: {} });
    },

    /** Each once, though an incident may cross from one cell into another. */
    items(scope: string): Item[] {
      const cells = Object.values(cellsIn(scope)).sort((a, b) => a.fetchedAtMs - b.fetchedAtMs);
      const byId = new Map(cells.flatMap(({ items }) => items.map((item) => [item.id, item] as const)));
      return [...byId.keys()].sort().map((id) => byId.get(id) as Item);
    },

    /** Fetches the cells that are missing or stale, in order. What came before a failure is kept. */
    async fill(
      scope: string,
      wanted: readonly Cell[],
      fetchCell: (cell: Cell) => Promise<Item[]>,
    ): Promise<void> {
      const known = cellsIn(scope);
      const stale = wanted.filter((cell) => !(Math.abs(Date.now() - known[cell]?.fetchedAtMs) < freshForMs));
      const fetched: CacheState<Item>["cells"] = {};
      try {
        for (const cell of stale) {
          fetched[cell] = { items: await fetchCell(cell), fetchedAtMs: Date.now() };
        }
      } finally {
        const newestFirst = Object.entries({ ...known, ...fetched }).sort(
          ([, a], [, b]) => b.fetchedAtMs - a.fetchedAtMs,
        );
        const cells = Object.fromEntries(newestFirst.slice(0, MOST_CELLS));
        if (Object.keys(fetched).length > 0) store.setState({ scope, cells });
      }
    },
  };
}
