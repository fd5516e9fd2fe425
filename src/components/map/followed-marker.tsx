import { type ReactElement, type ReactNode, useEffect, useRef } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { useStore } from "zustand";
import { SWING_MS } from "@/lib/camera/camera-rig";
import { turnAngleDeg } from "@/lib/geo/coordinates";
import { MapMarker } from "@/platform/map-view";
import type { MapCamera } from "./use-map-camera";

export const MARKER_SIZE = 84;
/** Less than the map's own pitch would give, so that the marker stays easy to see. */
const TILTED_HEIGHT = 0.72;

interface Props {
  camera: MapCamera;
  children: ReactNode;
}

/** While the camera follows, the marker stands still over the map, so it is as smooth as the map's glide. */
export function PinnedMarker({ camera: { rig, tilt }, children }: Props): ReactElement | null {
  const pinnedAt = useStore(rig, (state) => state.marker && state.pinnedAt);
  const wantedDeg = useStore(rig, ({ marker }) =>
    Math.round(turnAngleDeg(rig.pose()?.bearingDeg ?? 0, marker?.headingDeg ?? 0)),
  );
  const aimDeg = useRef(wantedDeg);
  const turnDeg = useSharedValue(wantedDeg);
  useEffect(() => {
    aimDeg.current += turnAngleDeg(aimDeg.current, wantedDeg);
    turnDeg.set(pinnedAt ? withTiming(aimDeg.current, { duration: SWING_MS }) : aimDeg.current);
  }, [pinnedAt, turnDeg, wantedDeg]);
  const lying = useAnimatedStyle(() => ({
    transform: [{ scaleY: 1 - (1 - TILTED_HEIGHT) * tilt.get() }, { rotate: `${turnDeg.get()}deg` }],
  }));
  if (!pinnedAt) return null;
  const corner = { left: pinnedAt.x - MARKER_SIZE / 2, top: pinnedAt.y - MARKER_SIZE / 2 };
  return <Animated.View style={[styles.marker, styles.pinned, corner, lying]}>{children}</Animated.View>;
}

function TurnedWithMap({
  camera: { tilt, bearingDeg },
  headingDeg,
  children,
}: Props & { headingDeg: number }): ReactElement {
  const lying = useAnimatedStyle(() => ({
    transform: [
      { scaleY: 1 - (1 - TILTED_HEIGHT) * tilt.get() },
      { rotate: `${headingDeg - bearingDeg.get()}deg` },
    ],
  }));
  return <Animated.View style={[styles.marker, lying]}>{children}</Animated.View>;
}

/** The same marker on the map itself, while the camera is elsewhere. */
export function LooseMarker({ camera, children }: Props): ReactElement | null {
  const marker = useStore(camera.rig, (state) => (state.pinnedAt ? undefined : state.marker));
  if (!marker) return null;
  return (
    <MapMarker point={marker.position} anchor="center">
      <View style={styles.marker}>
        <TurnedWithMap camera={camera} headingDeg={marker.headingDeg}>
          {children}
        </TurnedWithMap>
      </View>
    </MapMarker>
  );
}

const styles = StyleSheet.create({
  marker: { width: MARKER_SIZE, height: MARKER_SIZE, pointerEvents: "none" },
  pinned: { position: "absolute" },
});
