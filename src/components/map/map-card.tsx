import type { ReactElement } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import { FixedScheme } from "@/theme";
import { GLASS } from "./map-look";

export function MapCard({ style, ...rest }: ViewProps): ReactElement {
  return (
    <FixedScheme value="dark">
      <View {...rest} style={[styles.card, style]} />
    </FixedScheme>
  );
}

const styles = StyleSheet.create({ card: { ...GLASS, borderRadius: 22 } });
