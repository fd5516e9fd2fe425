import { LRUCache } from "lru-cache";
import type { MapEngine } from "@/lib/engine/engine-api";
import { distanceM, type LatLon } from "@/lib/geo/coordinates";
import type { OnlinePlace } from "@/types/api";
import { plainWord } from "../../mapmaker/input/plain-word";
import { identifyPlace } from "./read-places";

/** About 5 km. A search of the map costs as much as twenty other calls, so a district's drivers share it. */
const DISTRICT_DEG = 0.05;
const CACHED_SEARCHES = 5_000;

enum Fit {
  SameName,
  EveryWord,
  Partial,
}

const toDistrict = (degrees: number) => Math.round(degrees / DISTRICT_DEG) * DISTRICT_DEG;

/** Searches the map's own places. Of those that fit the text equally well, the nearest comes first. */
export function createMapPlaceSearch(engine: MapEngine): (text: string, near: LatLon) => OnlinePlace[] {
  const searches = new LRUCache<string, { place: OnlinePlace; fit: Fit }[]>({ max: CACHED_SEARCHES });

  function searchDistrict(text: string, near: LatLon) {
    const typed = plainWord(text);
    return engine
      .search({ text, near })
      .filter(({ kind }) => kind === "place")
      .map((result) => ({
        place: identifyPlace(result),
        fit:
          plainWord(result.name) === typed
            ? Fit.SameName
            : result.isPartialMatch
              ? Fit.Partial
              : Fit.EveryWord,
      }));
  }

  return (text, near) => {
    const district = { lat: toDistrict(near.lat), lon: toDistrict(near.lon) };
    const key = `${district.lat} ${district.lon} ${text.toLowerCase()}`;
    const found = searches.get(key) ?? searchDistrict(text, district);
    searches.set(key, found);
    // Partial matches differ too much in worth to be ordered by distance, so they keep the map's order.
    return found
      .map(({ place, fit }) => ({ place, fit, awayM: fit === Fit.Partial ? 0 : distanceM(place, near) }))
      .sort((a, b) => a.fit - b.fit || a.awayM - b.awayM)
      .map(({ place }) => place);
  };
}
