import { useIsFocused } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { memo, type ReactElement, type ReactNode, useEffect, useMemo } from "react";
import { StyleSheet, View } from "react-native";
import { withTiming } from "react-native-reanimated";
import { useStore } from "zustand";
import { useMessages } from "@/i18n";
import { mapMessages } from "@/i18n/route-view";
import { SWING_MS } from "@/lib/camera/camera-rig";
import type { LatLon } from "@/lib/geo/coordinates";
import { MAP_COLORS, type MapScheme } from "@/lib/map-style/map-style";
import { buildingsLayer, type MapPurpose, routeViewStyle } from "@/lib/route-drawing/map-layers";
import { MapLayer, MapView } from "@/platform/map-view";
import { useMapPackageStore } from "@/store/map-package/map-package-store";
import { useScheme } from "@/theme";
import { LooseMarker, PinnedMarker } from "./followed-marker";
import { Horizon } from "./horizon";
import { RoadAlertShapes } from "./road-alert-shapes";
import type { MapCamera } from "./use-map-camera";

/** Outside guidance the map is as light or dark as the rest of the app. */
export const useDeviceMapScheme = (): MapScheme => (useScheme() === "dark" ? "night" : "day");

interface Props {
  purpose: MapPurpose;
  camera: MapCamera;
  scheme: MapScheme;
  width: number;
  height: number;
  isTilted?: boolean;
  /** How much of the top edge cards cover. The haze of the horizon reaches below them. */
  coveredTop?: number;
  /** What is drawn at the rig's marker. */
  marker?: ReactElement;
  onPress?(point: LatLon): void;
  onLongPress?(point: LatLon): void;
  children?: ReactNode;
}

/** The installed map, full screen, with all that every screen draws on it. It waits for the rig's first pose. */
export const MapCanvas = memo(function MapCanvas(props: Props) {
  const {
    camera,
    scheme,
    width,
    height,
    isTilted = false,
    purpose,
    coveredTop = 0,
    marker,
    children,
    ...viewProps
  } = props;
  const { rig, tilt, bearingDeg } = camera;
  const texts = useMessages(mapMessages);
  const isFocused = useIsFocused();
  const urls = useMapPackageStore((state) => state.urls);
  const firstPose = useStore(rig, (state) => state.isAimed) ? rig.pose() : undefined;
  const mapStyle = useMemo(() => urls && routeViewStyle(scheme, purpose, urls), [purpose, scheme, urls]);
  const buildings = useMemo(() => buildingsLayer(scheme), [scheme]);

  useEffect(() => tilt.set(withTiming(isTilted ? 1 : 0, { duration: SWING_MS })), [isTilted, tilt]);

  return (
    <View style={[StyleSheet.absoluteFill, { backgroundColor: MAP_COLORS[scheme].land }]}>
      {isFocused && <StatusBar style={scheme === "day" ? "dark" : "light"} />}
      {mapStyle && firstPose && (
        <MapView
          {...viewProps}
          testID={`${purpose}-map`}
          key={`${scheme} ${urls?.tilesUrl}`}
          mapStyle={mapStyle}
          initialPose={firstPose}
          size={{ width, height }}
          accessibilityLabel={texts.map}
          onReady={rig.connect}
          onGesture={() => rig.setMode("free")}
          onCameraChange={(seen) => {
            bearingDeg.set(seen.bearingDeg);
            rig.noteSeen(seen);
          }}
        >
          {isTilted && <MapLayer layer={buildings} />}
          <RoadAlertShapes scheme={scheme} rig={rig} />
          {children}
          {marker && <LooseMarker camera={camera}>{marker}</LooseMarker>}
        </MapView>
      )}
      <Horizon tilt={tilt} scheme={scheme} coveredTop={coveredTop} />
      {marker && <PinnedMarker camera={camera}>{marker}</PinnedMarker>}
    </View>
  );
});
