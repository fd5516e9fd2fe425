import type { LatLon } from "@/lib/geo/coordinates";
import type { OnlinePlace } from "@/types/api";

export interface OnlinePlaces {
  places: readonly OnlinePlace[];
  /** "unavailable" is offline, slow or failing: the group is then hidden. */
  status: "idle" | "loading" | "ready" | "unavailable";
}

export function useOnlinePlaces(_text: string, _near?: LatLon): OnlinePlaces {
  return { places: [], status: "idle" };
}
