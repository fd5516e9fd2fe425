import type { ReactElement } from "react";
import { StyleSheet, Text } from "react-native";
import { useMessages } from "@/i18n";
import { mapMessages } from "@/i18n/route-view";
import type { MapScheme } from "@/lib/map-style/map-style";
import { FONT, PALETTES } from "@/theme";

export function MapCredit({ scheme }: { scheme: MapScheme }): ReactElement {
  const { credit } = useMessages(mapMessages);
  const { secondary, glass } = PALETTES[scheme === "day" ? "light" : "dark"];
  return (
    <Text allowFontScaling={false} style={[styles.credit, { color: secondary, backgroundColor: glass }]}>
      {credit}
    </Text>
  );
}

const styles = StyleSheet.create({
  credit: {
    fontFamily: FONT.regular,
    fontSize: 10,
    lineHeight: 14,
    paddingHorizontal: 5,
    borderRadius: 7,
    overflow: "hidden",
    pointerEvents: "none",
  },
});
