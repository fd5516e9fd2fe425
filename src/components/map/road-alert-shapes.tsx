import { memo, useMemo } from "react";
import { cameraShapes, changeShapes } from "@/lib/route-drawing/alert-shapes";
import { cameraLayers, changeLayers } from "@/lib/route-drawing/map-layers";
import type { MapScheme } from "@/lib/route-drawing/route-layers";
import { MapShapes } from "@/platform/map-view";
import { useRoadAlertsStore } from "@/store/online/road-alerts-store";

const CAMERA_LAYERS = cameraLayers("cameras");

/** Daily changes and speed cameras. */
export const RoadAlertShapes = memo(function RoadAlertShapes({ scheme }: { scheme: MapScheme }) {
  const changes = useRoadAlertsStore((state) => state.changes);
  const cameras = useRoadAlertsStore((state) => state.cameras);
  const changeData = useMemo(() => changeShapes(changes), [changes]);
  const cameraData = useMemo(() => cameraShapes(cameras), [cameras]);
  const layers = useMemo(() => changeLayers("changes", scheme), [scheme]);
  return (
    <>
      {changes.length > 0 && <MapShapes id="changes" data={changeData} layers={layers} />}
      {cameras.length > 0 && <MapShapes id="cameras" data={cameraData} layers={CAMERA_LAYERS} />}
    </>
  );
});
