import type { ReactElement } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import { FixedScheme, OVER_MAP } from "@/theme";
import { FLOATING_SHADOW } from "./map-look";

/** A dark card over the map. It is opaque: streets showing through would cost contrast. */
export function MapCard({ style, ...rest }: ViewProps): ReactElement {
  return (
    <FixedScheme value="dark">
      <View {...rest} style={[styles.card, style]} />
    </FixedScheme>
  );
}

const styles = StyleSheet.create({
  card: {
    backgroundColor: OVER_MAP.solid,
    // Brighter than a hairline, to stand out from the night map.
    borderColor: "rgba(255,255,255,0.22)",
    borderWidth: 1,
    borderRadius: 22,
    boxShadow: FLOATING_SHADOW,
  },
});
