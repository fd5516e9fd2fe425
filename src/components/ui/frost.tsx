import { BlurView } from "expo-blur";
import { GlassView, isLiquidGlassAvailable } from "expo-glass-effect";
import type { ReactElement } from "react";
import { Platform, StyleSheet, View, type ViewProps } from "react-native";
import { PALETTES, useScheme } from "@/theme";

function Backdrop(): ReactElement {
  const scheme = useScheme();
  const { glass, raised } = PALETTES[scheme];
  if (Platform.OS !== "ios") return <View style={[StyleSheet.absoluteFill, { backgroundColor: raised }]} />;
  if (isLiquidGlassAvailable()) {
    return <GlassView colorScheme={scheme} tintColor={glass} style={StyleSheet.absoluteFill} />;
  }
  return <BlurView tint={scheme} style={[StyleSheet.absoluteFill, { backgroundColor: glass }]} />;
}

/** Frosted glass on iOS, and a plain fill elsewhere, where a blur over a moving map costs frames. */
export function Frost({ children, style, ...rest }: ViewProps): ReactElement {
  const borderColor = PALETTES[useScheme()].hairline;
  return (
    <View
      {...rest}
      style={[{ borderColor, borderWidth: StyleSheet.hairlineWidth, overflow: "hidden" }, style]}
    >
      <Backdrop />
      {children}
    </View>
  );
}
