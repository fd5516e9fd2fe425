import type { ReactNode } from "react";
import type { IconId } from "@/components/ui";
import { writtenDistance } from "@/lib/directions/formats";
import { distanceM, type LatLon } from "@/lib/geo/coordinates";
import type { Category } from "@/lib/search/categories";
import type { SearchResult } from "@/lib/search/search-result";
import { messagesNow } from "@/i18n";
import { savedMessages, searchMessages } from "@/i18n/places";
import type { SavedKind, SavedPlace } from "@/store/places/places-store";
import { currentLanguage, currentWording } from "@/store/settings-store";
import type { DeviceEntry } from "@/types/device-entry";
import { openDestination, openPlaceText, type PlaceDraft } from "./open-destination";

export interface PlaceRow {
  title: string;
  subtitle?: string;
  icon: IconId;
  value?: string;
  trailing?: ReactNode;
  testID?: string;
  onPress(): void;
}

export interface RowGroup {
  title?: string;
  rows: PlaceRow[];
}

export const SAVED_ICONS: Record<SavedKind, IconId> = { home: "home", work: "briefcase", favorite: "star" };

const KIND_ICONS: Record<SearchResult["kind"], IconId> = {
  address: "location",
  street: "md:road-variant",
  town: "md:city-variant",
  place: "storefront",
  coordinates: "locate",
};

export const CATEGORY_ICONS: Partial<Record<Category, IconId>> = {
  fuel: "md:gas-station",
  charging: "md:ev-station",
  parking: "md:parking",
  pharmacy: "md:pill",
  hospital: "md:hospital-building",
  clinic: "medkit",
  police: "shield",
  restaurant: "restaurant",
  fastFood: "fast-food",
  cafe: "cafe",
  supermarket: "cart",
  hotel: "bed",
  airport: "airplane",
  busStation: "bus",
  trainStation: "train",
  school: "school",
  university: "school",
  park: "leaf",
};

export function distanceText(place: LatLon, from: LatLon | undefined): string | undefined {
  return from && writtenDistance(distanceM(from, place), currentWording());
}

export function placeRow(place: PlaceDraft & { name: string }, icon: IconId, near?: LatLon): PlaceRow {
  return {
    title: place.name,
    subtitle: place.address,
    icon,
    value: distanceText(place, near),
    onPress: () => openDestination(place),
  };
}

export function resultRow(result: SearchResult, near?: LatLon): PlaceRow {
  const icon = (result.category && CATEGORY_ICONS[result.category]) ?? KIND_ICONS[result.kind];
  const notes = [result.isApproximate && messagesNow(searchMessages).approximate, result.address];
  const subtitle = notes.filter(Boolean).join(" · ");
  return { ...placeRow({ ...result, source: "provider" }, icon, near), subtitle, testID: "search-result" };
}

export function savedTitle({ label, kind, place }: SavedPlace): string {
  return label || (kind === "favorite" ? place.name : messagesNow(savedMessages).kinds[kind]);
}

export function savedRow(saved: SavedPlace, near?: LatLon): PlaceRow {
  const { place, kind } = saved;
  const title = savedTitle(saved);
  const subtitle = [title !== place.name && place.name, place.address].filter(Boolean).join(" - ");
  return { ...placeRow(place, SAVED_ICONS[kind], near), title, subtitle };
}

export function deviceEntryRow(
  { name, text, startMs }: DeviceEntry,
  source: "contact" | "calendar",
): PlaceRow {
  const day =
    startMs && new Date(startMs).toLocaleDateString(currentLanguage(), { day: "numeric", month: "short" });
  return {
    title: name || text,
    subtitle: name ? text : undefined,
    icon: source === "contact" ? "person" : "calendar",
    value: day || undefined,
    onPress: () => openPlaceText({ text, name, source }),
  };
}
