import { isToday } from "date-fns/isToday";
import { z } from "zod";
import { create } from "zustand";
import type { MapChange } from "@/lib/map-package/map-change";
import { bulkStorage } from "@/platform/bulk-storage";
import { changesService } from "@/services/changes.service";
import { storedValue } from "@/store/persistence";
import { oneAtATime } from "./one-at-a-time";
import { signedInUserId } from "./session-store";

interface DailyChanges {
  /** In the order that they apply. They find their roads by geometry, so they stay through a map update. */
  changes: MapChange[];
  /** The last fetch that succeeded. */
  fetchedAtMs?: number;
}

export const useDailyChangesStore = create<DailyChanges>(() => ({ changes: [] }));

const stored = storedValue<DailyChanges>({
  key: "daily-changes",
  version: 1,
  storage: bulkStorage,
  // Each change was checked when it came; thousands of them would hold up every launch.
  schema: z.object({ changes: z.custom<MapChange[]>(Array.isArray), fetchedAtMs: z.number().optional() }),
});

export async function loadDailyChanges(): Promise<void> {
  useDailyChangesStore.setState((await stored.load()) ?? {});
}

function withNewChanges(known: MapChange[], received: readonly MapChange[]): MapChange[] {
  const ids = new Set(known.map(({ id }) => id));
  const added = received.filter(({ id }) => !ids.has(id) && ids.add(id));
  if (added.length === 0) return known;
  // Hermes does not promise a stable sort, and a day's changes keep the backend's order.
  return [...known, ...added]
    .map((change, index) => ({ change, index, dayMs: Date.parse(change.publishedDate) }))
    .sort((a, b) => a.dayMs - b.dayMs || a.index - b.index)
    .map(({ change }) => change);
}

/** Does nothing when signed out, or after a success on the same calendar day. */
export const fetchDailyChanges = oneAtATime(async () => {
  const { changes, fetchedAtMs } = useDailyChangesStore.getState();
  if (!signedInUserId() || isToday(fetchedAtMs ?? 0)) return;
  // From the backend's own dates, so that a wrong clock on the phone skips nothing.
  const received = await changesService.listSince(changes.at(-1)?.publishedDate);
  const updated = { changes: withNewChanges(changes, received), fetchedAtMs: Date.now() };
  useDailyChangesStore.setState(updated);
  await stored.save(updated);
});
