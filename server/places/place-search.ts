import type { MapEngine } from "@/lib/engine/engine-api";
import type { LatLon } from "@/lib/geo/coordinates";
import type { OnlinePlace } from "@/types/api";
import type { KeepCurrent } from "../database/data-sets";
import type { Database } from "../database/database";
import { scanTable } from "../database/json-sql";
import { places } from "../database/schema";
import { createJsonCache } from "../http/json-cache";
import { createMapPlaceSearch } from "./map-places";
import { WordIndex } from "./word-index";

const MOST_RESULTS = 10;

/** In memory, because a query would hold up the embedded database's one connection at every keystroke. */
async function indexImportedPlaces(database: Database): Promise<WordIndex> {
  const index = new WordIndex();
  for await (const page of scanTable<OnlinePlace>(database, places))
    for (const place of page) index.add(place);
  return index;
}

/** The operator's places, nearest first, then those of the current map, which may be newer than the driver's. */
export function createPlaceSearch(database: Database, keepCurrent: KeepCurrent, engine: MapEngine) {
  const searchMap = createMapPlaceSearch(engine);
  const current = keepCurrent("places", async () => ({
    index: await indexImportedPlaces(database),
    asJson: createJsonCache(),
  }));

  function search(index: WordIndex, text: string, near: LatLon): OnlinePlace[] {
    const imported = index.nearest(text, near, MOST_RESULTS);
    const others = searchMap(text, near).filter(({ id }) => !imported.some((place) => place.id === id));
    // Neither source crowds the other out.
    const kept = imported.slice(0, Math.max(MOST_RESULTS / 2, MOST_RESULTS - others.length));
    return [...kept, ...others].slice(0, MOST_RESULTS);
  }

  return async (text: string, position = engine.info.center): Promise<Buffer> => {
    // To about a kilometre, so that drivers in one neighbourhood share answers.
    const near = { lat: +position.lat.toFixed(2), lon: +position.lon.toFixed(2) };
    const { index, asJson } = await current();
    return asJson([near, text.toLowerCase()], () => search(index, text, near));
  };
}
