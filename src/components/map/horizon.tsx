import { LinearGradient } from "expo-linear-gradient";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import Animated, { type SharedValue, useAnimatedStyle } from "react-native-reanimated";
import { MANEUVER_MARGIN_POINTS } from "@/lib/camera/follow-camera";
import type { MapScheme } from "@/lib/map-style/map-style";

const HAZE = {
  day: ["rgb(206,224,240)", "rgba(221,231,240,0.9)", "rgba(234,238,240,0.16)", "rgba(245,243,240,0)"],
  night: ["rgb(24,36,64)", "rgba(27,35,54,0.9)", "rgba(28,35,48,0.16)", "rgba(29,34,43,0)"],
} as const;
const TAIL_POINTS = 48;

interface Props {
  tilt: SharedValue<number>;
  scheme: MapScheme;
  coveredTop: number;
}

/** MapLibre Native draws no sky, so the far streets fade into a haze laid over the tilted map. */
export function Horizon({ tilt, scheme, coveredTop }: Props): ReactElement {
  const fading = useAnimatedStyle(() => ({ opacity: tilt.get() }));
  // The haze lies over the route too, so it is thin wherever the camera may put the next maneuver.
  const thinFrom = coveredTop + MANEUVER_MARGIN_POINTS;
  const height = thinFrom + TAIL_POINTS;
  const thinShare = thinFrom / height;
  return (
    <Animated.View testID="horizon" style={[styles.band, { height }, fading]}>
      <LinearGradient
        colors={HAZE[scheme]}
        locations={[0, 0.6 * thinShare, thinShare, 1]}
        style={StyleSheet.absoluteFill}
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  band: { position: "absolute", top: 0, left: 0, right: 0, pointerEvents: "none" },
});
