import { router } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Icon, Tappable } from "@/components/ui";
import { useMessages } from "@/i18n";
import { mapMessages } from "@/i18n/route-view";
import type { GpsStatus } from "@/lib/guidance/fix";
import { usePositionStore } from "@/store/position-store";
import { FONT, SPACE } from "@/theme";
import { MapCard } from "./map-card";
import { SIGNAL } from "./map-look";
import { MapText } from "./map-text";

const DOT_COLORS: Record<GpsStatus, string> = {
  fixed: "#4ade80",
  external: "#60a5fa",
  searching: "#fbbf24",
  none: "#f87171",
};

/** Only a plain fix goes without words, so the colour never has to be told apart. */
function GpsDot(): ReactElement {
  const { gps } = useMessages(mapMessages);
  const status = usePositionStore((state) => state.gpsStatus);
  return (
    <View testID="gps-status" accessible role="status" aria-label={gps[status]} style={styles.gps}>
      <View style={[styles.dot, { backgroundColor: DOT_COLORS[status] }]} />
      <MapText variant="label" maxFontSizeMultiplier={1.3} style={styles.status}>
        {status === "fixed" ? "GPS" : gps[status]}
      </MapText>
    </View>
  );
}

export function SearchBar(): ReactElement {
  const texts = useMessages(mapMessages);
  return (
    <MapCard style={styles.bar}>
      <Tappable testID="search-bar" onPress={() => router.push("/search")} style={styles.field}>
        <Icon name="search" tone="accentText" />
        <MapText numberOfLines={1} style={styles.prompt}>
          {texts.search}
        </MapText>
      </Tappable>
      <GpsDot />
    </MapCard>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: "row", alignItems: "center", borderRadius: 28 },
  field: { flex: 1, flexDirection: "row", alignItems: "center", gap: 12, minHeight: 54, paddingLeft: 18 },
  prompt: { flex: 1, fontFamily: FONT.medium, fontSize: 18, lineHeight: 24 },
  gps: { flexDirection: "row", alignItems: "center", gap: 6, paddingLeft: SPACE.sm, paddingRight: 18 },
  dot: { width: 10, height: 10, borderRadius: 5 },
  status: { color: SIGNAL.softText },
});
