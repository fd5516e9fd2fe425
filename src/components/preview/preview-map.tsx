import { memo, useEffect, useMemo } from "react";
import { MapCanvas } from "@/components/map/map-canvas";
import { DestinationPin, PositionArt } from "@/components/map/marker-art";
import { RouteLine } from "@/components/map/route-line";
import { useMapCamera } from "@/components/map/use-map-camera";
import { boundsAround, fitBounds } from "@/lib/camera/fit-camera";
import type { Viewport } from "@/lib/camera/pose";
import type { Route } from "@/lib/directions/route";
import type { LatLon } from "@/lib/geo/coordinates";
import { pointAlong } from "@/lib/geo/measured-line";
import type { MapScheme } from "@/lib/map-style/map-style";
import { alternativeLayers } from "@/lib/route-drawing/route-layers";
import { tappedLineIndex } from "@/lib/route-drawing/route-picking";
import { alternativeShapes } from "@/lib/route-drawing/route-shapes";
import { MapMarker, MapShapes } from "@/platform/map-view";
import { RouteFlags } from "./route-flags";

interface Props {
  routes: readonly Route[];
  chosenIndex: number;
  destination: LatLon;
  /** The routes start from a stand-in point, not from the user's position. */
  hasStandInStart: boolean;
  /** The map waits for the first route, as the streets around the destination would be drawn for nothing. */
  isAwaitingRoute: boolean;
  viewport: Viewport;
  scheme: MapScheme;
  onChoose(index: number): void;
}

export const PreviewMap = memo(function PreviewMap(props: Props) {
  const { routes, chosenIndex, destination, hasStandInStart, isAwaitingRoute, viewport, scheme, onChoose } =
    props;
  const camera = useMapCamera({ recentersItself: false });
  const lines = useMemo(() => routes.map(({ line }) => line), [routes]);
  const others = useMemo(
    () => alternativeShapes(lines.filter((_, index) => index !== chosenIndex)),
    [lines, chosenIndex],
  );
  const otherLayers = useMemo(() => alternativeLayers("alternatives", scheme), [scheme]);
  const bounds = useMemo(() => boundsAround(lines, [destination]), [lines, destination]);
  const pose = useMemo(() => fitBounds(bounds, viewport), [bounds, viewport]);

  useEffect(() => camera.rig.setMode("overview"), [camera, bounds]);
  useEffect(() => {
    if (!isAwaitingRoute && camera.rig.getState().mode !== "free") camera.rig.swingTo(pose);
  }, [camera, isAwaitingRoute, pose]);

  const chosen: Route | undefined = routes[chosenIndex];
  const start = chosen && pointAlong(chosen.line, 0);
  const pressMap = (tap: LatLon): void => {
    if (lines.length > 1) onChoose(tappedLineIndex(lines, chosenIndex, tap, camera.rig.getState().zoom));
  };
  return (
    <MapCanvas
      purpose="preview"
      {...{ camera, scheme }}
      width={viewport.width}
      height={viewport.height}
      onPress={pressMap}
    >
      <MapShapes id="alternatives" data={others} layers={otherLayers} />
      {chosen && <RouteLine route={chosen} scheme={scheme} />}
      {start && (
        <MapMarker point={start} anchor="center">
          <PositionArt hasHeading={false} isStale={hasStandInStart} />
        </MapMarker>
      )}
      <DestinationPin point={destination} />
      {chosen && (
        <RouteFlags {...{ routes, chosenIndex, destination, hasStandInStart, pose, viewport, onChoose }} />
      )}
    </MapCanvas>
  );
});
