import { LinearGradient } from "expo-linear-gradient";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import Animated, { type SharedValue, useAnimatedStyle } from "react-native-reanimated";
import type { MapScheme } from "@/lib/map-style/map-style";

const HAZE = {
  day: ["rgb(206,224,240)", "rgba(221,231,240,0.92)", "rgba(245,243,240,0)"],
  night: ["rgb(24,36,64)", "rgba(27,35,54,0.9)", "rgba(29,34,43,0)"],
} as const;

/** MapLibre Native draws no sky, so the far streets fade into a haze laid over the tilted map. */
export function Horizon({
  tilt,
  scheme,
  height,
}: {
  tilt: SharedValue<number>;
  scheme: MapScheme;
  height: number;
}): ReactElement {
  const fading = useAnimatedStyle(() => ({ opacity: tilt.get() }));
  return (
    <Animated.View testID="horizon" style={[styles.band, { height }, fading]}>
      <LinearGradient colors={HAZE[scheme]} locations={[0, 0.5, 1]} style={StyleSheet.absoluteFill} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  band: { position: "absolute", top: 0, left: 0, right: 0, pointerEvents: "none" },
});
