import { LRUCache } from "lru-cache";
import type { MapEngine } from "@/lib/engine/engine-api";
import { openMapEngine } from "@/lib/engine/map-engine";
import type { MapShelf } from "./map-shelf";

const MOST_OPEN_OLDER_MAPS = 8;

export interface MapEngines {
  current: MapEngine;
  ofVersion(version: string): MapEngine | undefined;
}

export function openMapEngines(shelf: MapShelf): MapEngines {
  const current = openMapEngine(shelf.current.database);
  const older = new LRUCache<string, MapEngine>({ max: MOST_OPEN_OLDER_MAPS });
  return {
    current,
    ofVersion(version) {
      if (version === current.info.version) return current;
      const map = shelf.all.find(({ info }) => info.version === version);
      if (map && !older.has(version)) older.set(version, openMapEngine(map.database));
      return older.get(version);
    },
  };
}
