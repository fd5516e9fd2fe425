import { randomUUID } from "expo-crypto";
import { z } from "zod";
import { create } from "zustand";
import { distanceM } from "@/lib/geo/coordinates";
import type { Place } from "@/types/place";
import { persistStore } from "../persistence";

const MAX_RECENTS = 50;
export const MAX_LABEL_LENGTH = 60;
export const SAVED_KINDS = ["home", "work", "favorite"] as const;
export const PLACE_SOURCES = ["provider", "online", "contact", "photo", "calendar", "link", "pin"] as const;

export const placeSchema = z.object({
  id: z.string(),
  name: z.string(),
  address: z.string(),
  lat: z.number(),
  lon: z.number(),
  source: z.enum(PLACE_SOURCES),
  externalId: z.string().optional(),
  createdAt: z.string(),
}) satisfies z.ZodType<Place>;

// Each list holds its own copy of a place, so trimming the recents cannot touch a saved one.
const savedSchema = z.object({
  saved: z.array(
    z.object({ id: z.string(), label: z.string(), kind: z.enum(SAVED_KINDS), place: placeSchema }),
  ),
});
const recentsSchema = z.object({
  recents: z.array(z.object({ place: placeSchema, lastUsedAt: z.string() })),
});

type PlacesState = z.infer<typeof savedSchema> & z.infer<typeof recentsSchema>;
export type SavedPlace = PlacesState["saved"][number];
export type SavedKind = SavedPlace["kind"];

/** `saved` has Home, then Work, then the favourites as they were added. `recents` has the latest first. */
export const usePlacesStore = create<PlacesState>(() => ({ saved: [], recents: [] }));

export async function loadPlaces(): Promise<void> {
  await Promise.all([
    persistStore(usePlacesStore, {
      key: "saved-places",
      version: 1,
      schema: savedSchema,
      pick: ({ saved }) => ({ saved }),
    }),
    persistStore(usePlacesStore, {
      key: "recents",
      version: 1,
      schema: recentsSchema,
      pick: ({ recents }) => ({ recents }),
    }),
  ]);
}

const SAME_PLACE_M = 5;

export function isSamePlace(a: Place, b: Place): boolean {
  return a.name === b.name && distanceM(a, b) < SAME_PLACE_M;
}

/** There is one Home and one Work. The place that held the title stays, as a favourite under its own name. */
export function savePlace(place: Place, kind: SavedKind, label: string): void {
  usePlacesStore.setState(({ saved }) => {
    const others = saved
      .filter((entry) => !isSamePlace(entry.place, place))
      .map((entry): SavedPlace =>
        kind !== "favorite" && entry.kind === kind
          ? { ...entry, kind: "favorite", label: entry.label || entry.place.name }
          : entry,
      );
    const all = [...others, { id: randomUUID(), kind, label: label.trim(), place }];
    return { saved: SAVED_KINDS.flatMap((each) => all.filter((entry) => entry.kind === each)) };
  });
}

/** An empty label gives the entry its usual title back. */
export function renameSavedPlace(id: string, label: string): void {
  usePlacesStore.setState(({ saved }) => ({
    saved: saved.map((entry) => (entry.id === id ? { ...entry, label: label.trim() } : entry)),
  }));
}

export function deleteSavedPlace(id: string): void {
  usePlacesStore.setState(({ saved }) => ({ saved: saved.filter((entry) => entry.id !== id) }));
}

export function recordRecent(place: Place): void {
  usePlacesStore.setState(({ recents }) => {
    const others = recents.filter((recent) => !isSamePlace(recent.place, place));
    return { recents: [{ place, lastUsedAt: new Date().toISOString() }, ...others].slice(0, MAX_RECENTS) };
  });
}

export function clearRecents(): void {
  usePlacesStore.setState({ recents: [] });
}
