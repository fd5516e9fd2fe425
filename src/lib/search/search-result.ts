import type { LatLon } from "../geo/coordinates";

export interface SearchQuery {
  text: string;
  near?: LatLon;
  limit?: number;
}

export interface SearchResult extends LatLon {
  kind: "address" | "street" | "town" | "place" | "coordinates";
  name: string;
  address: string;
  /** The house number is interpolated, or is not on the map. */
  isApproximate?: boolean;
}
