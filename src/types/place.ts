import type { LatLon } from "@/lib/geo/coordinates";

export type PlaceSource = "provider" | "online" | "contact" | "photo" | "calendar" | "link" | "pin";

export interface Place extends LatLon {
  id: string;
  name: string;
  address: string;
  source: PlaceSource;
  externalId?: string;
  /** ISO time. */
  createdAt: string;
}
