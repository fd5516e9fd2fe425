import { memo, useMemo } from "react";
import type { CameraRig } from "@/lib/camera/camera-rig";
import type { MapScheme } from "@/lib/map-style/map-style";
import { cameraShapes } from "@/lib/route-drawing/alert-shapes";
import { changeShapes } from "@/lib/route-drawing/change-shapes";
import { cameraLayers, changeLayers } from "@/lib/route-drawing/map-layers";
import { MapShapes } from "@/platform/map-view";
import { useRoadAlertsStore } from "@/store/online/road-alerts-store";
import { useRoadsOfChanges } from "./use-roads-of-changes";

const CAMERA_LAYERS = cameraLayers("cameras");

/** Daily changes and speed cameras. */
export const RoadAlertShapes = memo(function RoadAlertShapes({
  scheme,
  rig,
}: {
  scheme: MapScheme;
  rig: CameraRig;
}) {
  const changes = useRoadAlertsStore((state) => state.changes);
  const cameras = useRoadAlertsStore((state) => state.cameras);
  const roads = useRoadsOfChanges(changes, rig);
  const changeData = useMemo(() => changeShapes(changes, roads), [changes, roads]);
  const cameraData = useMemo(() => cameraShapes(cameras), [cameras]);
  const layers = useMemo(() => changeLayers("changes", scheme), [scheme]);
  return (
    <>
      {changes.length > 0 && <MapShapes id="changes" data={changeData} layers={layers} />}
      {cameras.length > 0 && <MapShapes id="cameras" data={cameraData} layers={CAMERA_LAYERS} />}
    </>
  );
});
