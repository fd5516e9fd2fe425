import { useEffect, useState } from "react";
import { useStore } from "zustand";
import type { CameraRig } from "@/lib/camera/camera-rig";
import { distanceM, type LatLon } from "@/lib/geo/coordinates";
import { pointsOf } from "@/lib/geo/geojson";
import type { MapChange } from "@/lib/map-package/map-change";
import type { RoadsOfChanges } from "@/lib/route-drawing/change-shapes";
import { traceRoad } from "@/lib/route-drawing/trace-road";
import { letScreenDraw } from "@/platform/engine/let-screen-draw";
import type { EngineClient } from "@/platform/engine/engine-client";
import { useMapPackageStore } from "@/store/map-package/map-package-store";

/** Covers the screen at the zooms that show changes, wherever in its area the camera is. */
const REACH_M = 12_000;
const NO_ROADS: RoadsOfChanges = new Map();
const traced = new WeakMap<MapChange, LatLon[] | undefined>();

async function findRoads(
  engine: EngineClient,
  changes: readonly MapChange[],
  around: LatLon,
): Promise<RoadsOfChanges> {
  const roads = new Map<string, LatLon[]>();
  for (const change of changes) {
    if (change.geometry.type !== "Point" || (change.type !== "name" && change.type !== "roadClosed"))
      continue;
    const [point] = pointsOf(change.geometry);
    if (distanceM(point, around) > REACH_M) continue;
    if (!traced.has(change)) {
      traced.set(change, await traceRoad(engine.roadsNear, point));
      await letScreenDraw();
    }
    const road = traced.get(change);
    if (road) roads.set(change.id, road);
  }
  return roads.size > 0 ? roads : NO_ROADS;
}

/** A change of one point applies to the block that it is on. Only those near the camera are looked up. */
export function useRoadsOfChanges(changes: readonly MapChange[], rig: CameraRig): RoadsOfChanges {
  const engine = useMapPackageStore((state) => state.engine);
  const area = useStore(rig, (state) => state.area);
  const [roads, setRoads] = useState(NO_ROADS);
  useEffect(() => {
    let isWanted = true;
    // The look-up fails only when an update closes the map, and the next map starts its own.
    if (engine && area)
      findRoads(engine, changes, area).then(
        (found) => isWanted && setRoads(found),
        () => {},
      );
    return () => {
      isWanted = false;
    };
  }, [area, changes, engine]);
  return roads;
}
