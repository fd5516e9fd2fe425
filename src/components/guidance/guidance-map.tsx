import { memo, type ReactElement, useEffect, useMemo, useState } from "react";
import { useStore } from "zustand";
import { MapCanvas } from "@/components/map/map-canvas";
import { CarArt, DestinationPin, PositionArt } from "@/components/map/marker-art";
import { FadingRouteLine } from "@/components/map/route-line";
import type { MapCamera } from "@/components/map/use-map-camera";
import type { CameraRig } from "@/lib/camera/camera-rig";
import { createCarFollower } from "@/lib/camera/car-follower";
import type { CameraView } from "@/lib/camera/follow-camera";
import type { Route } from "@/lib/directions/route";
import type { MapScheme } from "@/lib/map-style/map-style";
import { roadArrowShapes } from "@/lib/route-drawing/road-arrow";
import { roadArrowLayers } from "@/lib/route-drawing/route-layers";
import { MapShapes } from "@/platform/map-view";
import { useTripStore } from "@/store/trip/trip-store";
import { useProgress } from "./use-progress";

interface ArrowProps {
  route: Route;
  rig: CameraRig;
  scheme: MapScheme;
  isTilted: boolean;
}

function RoadArrow({ route, rig, scheme, isTilted }: ArrowProps): ReactElement | null {
  const maneuver = useProgress(({ maneuverIndex }) => route.maneuvers[maneuverIndex]);
  // A turn that was missed, or cut off by a short cut to the destination, would mislead.
  const isAhead = useTripStore(({ state }) => state === "guiding");
  const zoom = useStore(rig, (state) => state.zoom);
  const data = useMemo(
    () => maneuver && roadArrowShapes(route.line, maneuver, zoom, isTilted),
    [route, maneuver, zoom, isTilted],
  );
  const layers = useMemo(() => roadArrowLayers("arrow", scheme), [scheme]);
  return data && isAhead ? <MapShapes id="arrow" data={data} layers={layers} /> : null;
}

function Car(): ReactElement {
  const isEstimate = useProgress((progress) => progress.isEstimate) ?? false;
  const hasArrived = useTripStore(({ state }) => state === "arrived");
  // The car's disc would hide the pin.
  return hasArrived ? <PositionArt hasHeading isStale={false} /> : <CarArt isEstimate={isEstimate} />;
}

interface Props {
  route: Route;
  camera: MapCamera;
  view: CameraView;
  scheme: MapScheme;
}

/** Fixes reach the camera straight from the store, so the map's own tree doesn't render for them. */
export const GuidanceMap = memo(function GuidanceMap({ route, camera, view, scheme }: Props) {
  const { rig } = camera;
  const [follower] = useState(() => createCarFollower(rig));
  const mode = useStore(rig, (state) => state.mode);

  useEffect(() => {
    function follow({ route, progress }: ReturnType<typeof useTripStore.getState>): void {
      if (route && progress) follower.update(route, progress, view, Date.now());
    }
    follow(useTripStore.getState());
    return useTripStore.subscribe(follow);
  }, [follower, view, mode]);

  const isTilted = view.is3d && mode !== "overview";
  const { width, height, covered } = view.viewport;
  return (
    <MapCanvas
      purpose="guidance"
      {...{ camera, scheme, width, height }}
      isTilted={isTilted}
      coveredTop={covered.top}
      marker={<Car />}
    >
      <FadingRouteLine route={route} fade={follower} scheme={scheme} />
      <RoadArrow {...{ route, rig, scheme, isTilted }} />
      <DestinationPin point={route.destination} />
    </MapCanvas>
  );
});
