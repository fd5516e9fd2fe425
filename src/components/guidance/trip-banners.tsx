import type { ReactElement } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { MapCard } from "@/components/map/map-card";
import { MapText } from "@/components/map/map-text";
import { Icon } from "@/components/ui";
import { useMessages } from "@/i18n";
import { guidanceMessages, mapMessages } from "@/i18n/route-view";
import { useTripStore } from "@/store/trip/trip-store";
import { OVER_MAP, PALETTES, SPACE } from "@/theme";

/** Takes the maneuver's place: the old route's next turn would now mislead. */
export function ReroutingCard(): ReactElement {
  const texts = useMessages(guidanceMessages);
  const hasNoNewRoute = useTripStore(({ banner }) => banner === "noNewRoute");
  return (
    <MapCard testID="rerouting" role="alert" style={styles.rerouting}>
      {hasNoNewRoute ? (
        <Icon name="md:map-marker-question" size={40} tone="onAccent" />
      ) : (
        <ActivityIndicator size="large" color={PALETTES.dark.onAccent} />
      )}
      <View className="flex-1">
        <MapText variant={hasNoNewRoute ? "heading" : "title"} tone="onAccent">
          {hasNoNewRoute ? texts.noNewRoute : texts.rerouting}
        </MapText>
      </View>
    </MapCard>
  );
}

export function GpsBanner(): ReactElement | null {
  const { gps } = useMessages(mapMessages);
  const isSearching = useTripStore(({ banner }) => banner === "gpsSearching");
  if (!isSearching) return null;
  return (
    <MapCard testID="gps-banner" role="alert" style={styles.gps}>
      <Icon name="md:satellite-variant" size={24} />
      <MapText variant="heading" style={styles.wrapping}>
        {gps.searching}
      </MapText>
    </MapCard>
  );
}

const styles = StyleSheet.create({
  rerouting: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.md,
    minHeight: 88,
    paddingHorizontal: SPACE.lg,
    paddingVertical: 12,
    backgroundColor: PALETTES.dark.accent,
  },
  gps: {
    flexShrink: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    paddingHorizontal: SPACE.md,
    paddingVertical: 10,
    borderRadius: 16,
    backgroundColor: OVER_MAP.error,
  },
  wrapping: { flexShrink: 1 },
});
