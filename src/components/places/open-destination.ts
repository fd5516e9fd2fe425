import { router } from "expo-router";
import { isOnEarth, type LatLon } from "@/lib/geo/coordinates";
import { MAX_TEXT_LENGTH } from "@/lib/links/locate-text";
import { PLACE_SOURCES } from "@/store/places/places-store";
import type { Place } from "@/types/place";

/** With no `address`, Destination detail looks the nearest one up. */
export type PlaceDraft = LatLon & Pick<Place, "source"> & Partial<Place> & { isApproximate?: boolean };

/** Text that still has to be turned into a position: a contact's address, an event's location, a link. */
export type PlaceText = Pick<Place, "source"> & { text: string; name?: string };

/** The place travels in the address, so the screen survives a reload. */
export function openDestination({
  lat,
  lon,
  source,
  name,
  address,
  externalId,
  isApproximate,
}: PlaceDraft): void {
  const params = { lat, lon, source, name, address, externalId, approximate: isApproximate ? 1 : undefined };
  router.push({ pathname: "/destination", params });
}

export function openPlaceText({ text, source, name }: PlaceText): void {
  router.push({ pathname: "/destination", params: { text, source, name } });
}

export function dropPin({ lat, lon }: LatLon): void {
  openDestination({ lat, lon, source: "pin" });
}

/** Any app or page can send these, so nothing about them is taken for granted. */
export function readDestinationParams(params: Record<string, unknown>): PlaceDraft | PlaceText {
  const field = (key: string): string | undefined =>
    String(params[key] ?? "").slice(0, MAX_TEXT_LENGTH) || undefined;
  const source = PLACE_SOURCES.find((known) => known === field("source")) ?? "link";
  const point = { lat: Number(field("lat")), lon: Number(field("lon")) };
  const name = field("name");
  if (!isOnEarth(point)) return { source, name, text: field("text") ?? field("address") ?? "" };
  return {
    ...point,
    source,
    name,
    address: field("address"),
    externalId: field("externalId"),
    isApproximate: field("approximate") === "1",
  };
}
