import { useQuery } from "@tanstack/react-query";
import { useDebounce } from "use-debounce";
import type { LatLon } from "@/lib/geo/coordinates";
import { BACKEND_KEYS } from "@/lib/http/query-keys";
import { placesService } from "@/services/places.service";
import { type OnlinePlace, PLACE_QUERY_MAX_CHARS } from "@/types/api";

const TYPING_PAUSE_MS = 300;
const FEWEST_CHARS = 3;
const FRESH_FOR_MS = 60_000;
const NO_PLACES: readonly OnlinePlace[] = [];

export interface OnlinePlaces {
  places: readonly OnlinePlace[];
  /** "unavailable" is offline, slow or failing: the group is then hidden. */
  status: "idle" | "loading" | "ready" | "unavailable";
}

export function useOnlinePlaces(typed: string, position?: LatLon): OnlinePlaces {
  const latest = typed.trim().slice(0, PLACE_QUERY_MAX_CHARS);
  const [text] = useDebounce(latest, TYPING_PAUSE_MS);
  // About a kilometre: enough to rank by, and no more than the backend should learn.
  const near = position && { lat: +position.lat.toFixed(2), lon: +position.lon.toFixed(2) };
  const { data, isError } = useQuery({
    queryKey: BACKEND_KEYS.places(text, near),
    queryFn: ({ signal }) => placesService.search(text, near, signal),
    enabled: text.length >= FEWEST_CHARS,
    staleTime: FRESH_FOR_MS,
    refetchOnReconnect: true,
  });

  if (latest.length < FEWEST_CHARS) return { places: NO_PLACES, status: "idle" };
  if (isError) return { places: NO_PLACES, status: "unavailable" };
  return data && text === latest
    ? { places: data, status: "ready" }
    : { places: NO_PLACES, status: "loading" };
}
