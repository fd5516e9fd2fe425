import { memo, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { MapCard } from "@/components/map/map-card";
import { SIGNAL } from "@/components/map/map-look";
import { MapText } from "@/components/map/map-text";
import { nearestMinuteMs, shownDelay } from "@/components/map/trip-figures";
import { useClockText } from "@/components/map/use-clock-text";
import { Icon, Tappable } from "@/components/ui";
import { useMessages } from "@/i18n";
import { guidanceMessages, previewMessages } from "@/i18n/route-view";
import { writtenDistance, writtenDuration } from "@/lib/directions/formats";
import { useWording } from "@/store/settings-store";
import { FONT, OVER_MAP, PALETTES, SPACE } from "@/theme";
import { useProgress } from "./use-progress";

function Remaining(): ReactElement | null {
  const wording = useWording();
  const { traffic, arrive } = useMessages(previewMessages);
  const clockText = useClockText();
  const shown = useProgress(({ remainingS, remainingM, arrivalAtMs, trafficDelayS }) => ({
    time: writtenDuration(remainingS),
    distance: writtenDistance(remainingM, wording),
    arrivalMs: nearestMinuteMs(arrivalAtMs),
    delay: shownDelay(trafficDelayS),
  }));
  if (!shown) return null;
  const arrival = clockText(shown.arrivalMs);
  return (
    <View style={styles.remaining}>
      <MapText testID="remaining-time" variant="title" isCentered style={styles.time}>
        {shown.time}
      </MapText>
      <View style={styles.figures}>
        <MapText testID="remaining-distance" style={styles.details}>
          {shown.distance}
        </MapText>
        <View style={styles.dot} />
        <MapText testID="arrival-time" aria-label={arrive(arrival)} style={styles.details}>
          {arrival}
        </MapText>
      </View>
      {shown.delay && (
        <MapText testID="traffic-delay" variant="label" tone="danger" isCentered>
          {traffic(shown.delay)}
        </MapText>
      )}
    </View>
  );
}

interface Props {
  isOverview: boolean;
  onOverview(): void;
  onEnd(): void;
  header: ReactNode;
}

export const TripBar = memo(function TripBar({ isOverview, onOverview, onEnd, header }: Props) {
  const texts = useMessages(guidanceMessages);
  return (
    <MapCard testID="trip-bar">
      {header}
      <View style={styles.bar}>
        <Tappable testID="end" aria-label={texts.end} onPress={onEnd} style={[styles.button, styles.end]}>
          <Icon name="close" size={26} />
          <MapText maxFontSizeMultiplier={1} style={styles.caption}>
            {texts.end}
          </MapText>
        </Tappable>
        <Remaining />
        <Tappable
          testID="overview"
          aria-label={texts.overview}
          aria-selected={isOverview}
          onPress={onOverview}
          style={[styles.button, isOverview && styles.active]}
        >
          <Icon name="md:map-marker-path" size={26} tone={isOverview ? "onAccent" : "text"} />
          <MapText maxFontSizeMultiplier={1} tone={isOverview ? "onAccent" : "text"} style={styles.caption}>
            {texts.route}
          </MapText>
        </Tappable>
      </View>
    </MapCard>
  );
});

const styles = StyleSheet.create({
  bar: { flexDirection: "row", alignItems: "center", gap: SPACE.xs, padding: SPACE.sm },
  button: {
    width: 66,
    height: 58,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: 15,
    backgroundColor: PALETTES.dark.selected,
  },
  end: { backgroundColor: OVER_MAP.error },
  active: { backgroundColor: PALETTES.dark.accent },
  caption: { fontFamily: FONT.medium, fontSize: 13, lineHeight: 16 },
  remaining: { flex: 1, alignItems: "center" },
  figures: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "center",
    columnGap: 6,
  },
  dot: { width: 4, height: 4, borderRadius: 2, backgroundColor: PALETTES.dark.secondary },
  time: { lineHeight: 32 },
  details: { fontFamily: FONT.medium, fontSize: 18, lineHeight: 24, color: SIGNAL.softText },
});
