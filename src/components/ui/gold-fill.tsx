import { LinearGradient } from "expo-linear-gradient";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { GOLD_STOPS } from "@/theme";

/** Fills its parent, which must clip it. */
export function GoldFill(): ReactElement {
  return (
    <LinearGradient colors={GOLD_STOPS} start={[0, 0.5]} end={[1, 0.5]} style={StyleSheet.absoluteFill} />
  );
}
