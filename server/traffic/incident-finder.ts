import { setImmediate as nextTurn } from "node:timers/promises";
import { LRUCache } from "lru-cache";
import type { MapEngine } from "@/lib/engine/engine-api";
import type { Bounds, LatLon } from "@/lib/geo/coordinates";
import { pointsOf } from "@/lib/geo/geojson";
import type { LiveIncident } from "@/types/api";
import { contentId } from "../database/content-id";
import type { KeepCurrent } from "../database/data-sets";
import type { Database } from "../database/database";
import { scanTable } from "../database/json-sql";
import { incidents } from "../database/schema";
import { ApiError } from "../http/api-error";
import { createJsonCache } from "../http/json-cache";
import type { MapEngines } from "../maps/map-engines";
import { boundsOf, matchIncident, overlaps } from "./incident-geometry";
import { sampleIncidents } from "./sample-incidents";

const HOUR_MS = 3_600_000;
/** An incident may be listed for this long after its end, which it carries. */
const ANSWER_LIFE_MS = 10_000;
const CACHED_MATCHES = 200_000;
/** Matching a whole feed may take seconds, so it lets other requests through this often. */
const SLICE_MS = 10;

interface Incident {
  id: string;
  points: LatLon[];
  delayS: number;
  description: string;
  /** A sample has none: it lasts as long as the server runs. */
  validUntil?: Date;
}

type StoredIncident = Omit<typeof incidents.$inferSelect, "validUntil"> & { validUntil: string };

const located = (incident: Incident) => ({
  ...incident,
  bounds: boundsOf(incident.points),
  shape: contentId(incident.points),
});

const fromStored = ({ geometry, validUntil, ...row }: StoredIncident) =>
  located({ ...row, points: pointsOf(geometry), validUntil: new Date(validUntil) });

/** Incidents are stored as geometry, and matched to the segments of whichever map version a driver has. */
export function createIncidentFinder(
  database: Database,
  keepCurrent: KeepCurrent,
  engines: MapEngines,
  withSamples: boolean,
) {
  const current = keepCurrent("incidents", async () => {
    const all: ReturnType<typeof located>[] = [];
    for await (const page of scanTable<StoredIncident>(database, incidents))
      all.push(...page.map(fromStored));
    if (withSamples) all.push(...sampleIncidents(engines.current).map(located));
    return { all, asJson: createJsonCache(ANSWER_LIFE_MS) };
  });

  // Keyed by shape, so that importing a feed again does not match its unchanged incidents again.
  const matches = new LRUCache<string, string[][]>({ max: CACHED_MATCHES });
  let sliceEndMs = 0;
  async function match(engine: MapEngine, key: string, points: readonly LatLon[]): Promise<string[][]> {
    if (performance.now() > sliceEndMs) {
      await nextTurn();
      sliceEndMs = performance.now() + SLICE_MS;
    }
    const directions = matchIncident(engine, points);
    matches.set(key, directions);
    return directions;
  }

  async function live(
    all: ReturnType<typeof located>[],
    engine: MapEngine,
    box?: Bounds,
  ): Promise<LiveIncident[]> {
    const nowMs = Date.now();
    const sampleEnd = new Date((Math.floor(nowMs / HOUR_MS) + 3) * HOUR_MS);
    const found: LiveIncident[] = [];
    for (const { id, points, bounds, shape, delayS, description, validUntil } of all) {
      const end = validUntil ?? sampleEnd;
      if (end.getTime() <= nowMs || (box && !overlaps(box, bounds))) continue;
      const key = `${engine.info.version} ${shape}`;
      for (const [index, segmentIds] of (matches.get(key) ?? (await match(engine, key, points))).entries()) {
        found.push({
          id: index === 0 ? id : `${id}~back`,
          segmentIds,
          delayS,
          validUntil: end.toISOString(),
          description,
          isSample: !validUntil,
        });
      }
    }
    return found;
  }

  return async (mapVersion: string | undefined, box: Bounds | undefined): Promise<Buffer> => {
    const engine = mapVersion === undefined ? engines.current : engines.ofVersion(mapVersion);
    if (!engine) throw new ApiError(409, "unknownMapVersion", "traffic needs a newer map; update it");
    const { all, asJson } = await current();
    return asJson([engine.info.version, box], () => live(all, engine, box));
  };
}
