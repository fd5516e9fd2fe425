import { router } from "expo-router";
import type { LatLon } from "@/lib/geo/coordinates";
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
