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
  type MarkerProps,
  type ViewState,
} from "@maplibre/maplibre-react-native";
import { memo, type ReactElement, useEffect, useEffectEvent, useMemo, useRef, useState } from "react";
import { Platform } from "react-native";
import type { CameraMove } from "@/lib/camera/pose";
import type { LatLon } from "@/lib/geo/coordinates";
import { slotLayerId } from "@/lib/route-drawing/overlay-slots";
import { isOutOfReach, toCameraStop } from "./camera-stop";
import {
  type MapLayerProps,
  type MapMarkerProps,
  type MapShapesProps,
  type MapViewProps,
  MAX_ZOOM,
  MIN_ZOOM,
  SHAPE_TOLERANCE,
  shapeTileZoom,
} from "./map-view-api";

const toLatLon = ([lon, lat]: LngLat): LatLon => ({ lat, lon });

const DOUBLE_TAP_MS = 300;
/** More would only cost battery. */
const IOS_FRAMES_PER_SECOND = 60;
/** iOS stacks the other markers by latitude, from 0 to 180. */
const TOP_Z_INDEX = 200;

/** The map on phones, drawn by MapLibre Native. */
export function MapView(props: MapViewProps): ReactElement {
  const { size, onGesture, onCameraChange, onPress, onLongPress } = props;
  const camera = useRef<CameraRef>(null);
  const latestSize = useRef(size);
  const shownPose = useRef(props.initialPose);
  const touchedAtMs = useRef(-Infinity);
  const [isLoaded, setIsLoaded] = useState(false);
  // As text, or the library would serialize the style again at each render.
  const [mapStyle] = useState(() => JSON.stringify(props.mapStyle));
  const [initialViewState] = useState(() => toCameraStop(props.initialPose, size, 0));

  useEffect(() => {
    latestSize.current = size;
  }, [size]);

  function sendMove({ pose, durationMs, easing }: CameraMove): void {
    const stop = toCameraStop(pose, latestSize.current, shownPose.current.pitchDeg);
    const duration = Math.round(durationMs);
    shownPose.current = duration === 0 ? pose : { ...shownPose.current, focus: pose.focus };
    // It is refused when the native view has gone first.
    camera.current?.setStop({ ...stop, duration, ...(duration > 0 && { easing }) }).catch(() => {});
  }

  const announceReady = useEffectEvent(() =>
    props.onReady((move) => {
      if (isOutOfReach(shownPose.current, move.pose, latestSize.current)) {
        sendMove({ ...move, pose: { ...shownPose.current, pitchDeg: 0 }, durationMs: 0 });
      }
      sendMove(move);
    }),
  );
  useEffect(() => {
    if (isLoaded) return announceReady();
  }, [isLoaded]);

  function reportView({ center, zoom, bearing, pitch }: ViewState): void {
    const seen = { center: toLatLon(center), zoom, bearingDeg: bearing };
    shownPose.current = { ...shownPose.current, ...seen, pitchDeg: pitch };
    onCameraChange(seen);
  }

  const reportMove: MapProps["onRegionIsChanging"] = ({ nativeEvent: view }) => {
    // Android may count an animation as the user's; only its gestures are not `animated`.
    if (view.userInteraction && !(Platform.OS === "android" && view.animated)) onGesture();
    reportView(view);
  };

  // Android reports the zoom of a double or two-finger tap like a move of ours.
  const noticeZoomTap: MapProps["onTouchStart"] = ({ nativeEvent: { timestamp } }) => {
    if (timestamp - touchedAtMs.current < DOUBLE_TAP_MS) onGesture();
    touchedAtMs.current = timestamp;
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
      preferredFramesPerSecond={Platform.OS === "ios" ? IOS_FRAMES_PER_SECOND : undefined}
      onDidFinishLoadingStyle={() => setIsLoaded(true)}
      onTouchStart={noticeZoomTap}
      onRegionWillChange={reportMove}
      onRegionIsChanging={reportMove}
      onRegionDidChange={({ nativeEvent: view }) => reportView(view)}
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

export const MapShapes = memo(function MapShapes({ id, data, layers, isLive }: MapShapesProps) {
  // As text, or a new filter would serialize the whole route again.
  const text = useMemo(() => JSON.stringify(data), [data]);
  return (
    <GeoJSONSource id={id} data={text} tolerance={SHAPE_TOLERANCE} maxzoom={shapeTileZoom(isLive)}>
      {layers.map((layer) => (
        <MapLayer key={layer.spec.id} layer={layer} />
      ))}
    </GeoJSONSource>
  );
});

export function MapMarker({ point, anchor, isOnTop, onPress, children }: MapMarkerProps): ReactElement {
  const press: MarkerProps["onPress"] = (event) => {
    // Or it would bubble on, and count as a press on the map too.
    event.stopPropagation();
    onPress?.();
  };
  return (
    <Marker
      lngLat={[point.lon, point.lat]}
      anchor={anchor}
      style={isOnTop && { zIndex: TOP_Z_INDEX }}
      onPress={onPress && press}
    >
      {children}
    </Marker>
  );
}
