import {
  Camera,
  type CameraRef,
  GeoJSONSource,
  Layer,
  type LayerProps,
  type LngLat,
  Map,
  type MapProps,
  Marker,
  type ViewState,
} from "@maplibre/maplibre-react-native";
import { memo, type ReactElement, useEffect, useEffectEvent, useMemo, useRef, useState } from "react";
import { Platform } from "react-native";
import { type CameraPose, paddingFor, type SeenPose } from "@/lib/camera/pose";
import type { LatLon } from "@/lib/geo/coordinates";
import { slotLayerId } from "@/lib/route-drawing/overlay-slots";
import {
  type MapLayerProps,
  type MapMarkerProps,
  type MapShapesProps,
  type MapViewProps,
  MAX_ZOOM,
  MIN_ZOOM,
  SHAPE_TILE_ZOOM,
  SHAPE_TOLERANCE,
} from "./map-view-api";

const toLatLon = ([lon, lat]: LngLat): LatLon => ({ lat, lon });

const toSeenPose = ({ center, zoom, bearing }: ViewState): SeenPose => ({
  center: toLatLon(center),
  zoom,
  bearingDeg: bearing,
});

/** Every field is set each time: Android resets the padding when it is left out. */
function toCameraStop(pose: CameraPose, size: MapViewProps["size"]) {
  return {
    center: [pose.center.lon, pose.center.lat] as LngLat,
    zoom: pose.zoom,
    bearing: pose.bearingDeg,
    pitch: pose.pitchDeg,
    padding: paddingFor(pose.focus, size),
  };
}

/** The map on phones, drawn by MapLibre Native. */
export function MapView(props: MapViewProps): ReactElement {
  const { size, onGesture, onCameraChange, onPress, onLongPress } = props;
  const camera = useRef<CameraRef>(null);
  const latestSize = useRef(size);
  const [isLoaded, setIsLoaded] = useState(false);
  // As text, or the library would serialize the style again at each render.
  const [mapStyle] = useState(() => JSON.stringify(props.mapStyle));
  const [initialViewState] = useState(() => toCameraStop(props.initialPose, size));

  useEffect(() => {
    latestSize.current = size;
  }, [size]);

  const announceReady = useEffectEvent(() =>
    props.onReady(({ pose, durationMs, easing }) => {
      const stop = toCameraStop(pose, latestSize.current);
      if (durationMs === 0) camera.current?.jumpTo(stop);
      else camera.current?.easeTo({ ...stop, duration: Math.round(durationMs), easing });
    }),
  );
  useEffect(() => {
    if (isLoaded) return announceReady();
  }, [isLoaded]);

  const reportMove: MapProps["onRegionIsChanging"] = ({ nativeEvent: view }) => {
    // Android may count an animation as the user's; only its gestures are not `animated`.
    if (view.userInteraction && !(Platform.OS === "android" && view.animated)) onGesture();
    onCameraChange(toSeenPose(view));
  };

  return (
    <Map
      mapStyle={mapStyle}
      testID={props.testID}
      accessibilityLabel={props.accessibilityLabel}
      attribution={false}
      logo={false}
      compass={false}
      touchPitch={false}
      onDidFinishLoadingStyle={() => setIsLoaded(true)}
      onRegionWillChange={reportMove}
      onRegionIsChanging={reportMove}
      onRegionDidChange={({ nativeEvent: view }) => onCameraChange(toSeenPose(view))}
      onPress={({ nativeEvent }) => onPress?.(toLatLon(nativeEvent.lngLat))}
      onLongPress={({ nativeEvent }) => onLongPress?.(toLatLon(nativeEvent.lngLat))}
    >
      <Camera ref={camera} initialViewState={initialViewState} minZoom={MIN_ZOOM} maxZoom={MAX_ZOOM} />
      {isLoaded && props.children}
    </Map>
  );
}

export const MapLayer = memo(function MapLayer({ layer }: MapLayerProps) {
  return <Layer {...(layer.spec as LayerProps)} beforeId={slotLayerId(layer.slot)} />;
});

export const MapShapes = memo(function MapShapes({ id, data, layers }: MapShapesProps) {
  // As text, or a new filter would serialize the whole route again.
  const text = useMemo(() => JSON.stringify(data), [data]);
  return (
    <GeoJSONSource id={id} data={text} tolerance={SHAPE_TOLERANCE} maxzoom={SHAPE_TILE_ZOOM}>
      {layers.map((layer) => (
        <MapLayer key={layer.spec.id} layer={layer} />
      ))}
    </GeoJSONSource>
  );
});

export function MapMarker({ point, anchor, onPress, children }: MapMarkerProps): ReactElement {
  return (
    <Marker lngLat={[point.lon, point.lat]} anchor={anchor} onPress={onPress}>
      {children}
    </Marker>
  );
}
