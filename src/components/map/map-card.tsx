import type { ReactElement } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import { FixedScheme, OVER_MAP, PALETTES } from "@/theme";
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
    borderColor: PALETTES.dark.hairline,
    borderWidth: 1,
    borderRadius: 22,
    boxShadow: FLOATING_SHADOW,
  },
});
