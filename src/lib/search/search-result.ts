import type { LatLon } from "../geo/coordinates";
import type { Category } from "./categories";

export interface SearchQuery {
  text: string;
  near?: LatLon;
  limit?: number;
}

export interface SearchResult extends LatLon {
  kind: "address" | "street" | "town" | "place" | "coordinates";
  name: string;
  address: string;
  category?: Category;
  /** The house number is interpolated, or is not on the map. */
  isApproximate?: boolean;
  /** The text does not fit this result whole, so only a person should choose it. */
  isPartialMatch?: boolean;
}
