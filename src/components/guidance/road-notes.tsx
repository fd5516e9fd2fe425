import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { MapCard } from "@/components/map/map-card";
import { SIGNAL } from "@/components/map/map-look";
import { MapText } from "@/components/map/map-text";
import { Icon } from "@/components/ui";
import { useMessages } from "@/i18n";
import { guidanceMessages } from "@/i18n/route-view";
import { writtenDistance, speedInUnits } from "@/lib/directions/formats";
import { maneuverText } from "@/lib/directions/prompts";
import type { Route } from "@/lib/directions/route";
import { segmentAt } from "@/lib/guidance/route-lookup";
import { shortStreetName } from "@/lib/map-style/short-street-name";
import { useWording } from "@/store/settings-store";
import { ManeuverArt } from "./arrow-art";
import { LimitSign } from "./speed-panel";
import { useProgress } from "./use-progress";

export const ThenChip = memo(function ThenChip({ route }: { route: Route }) {
  const texts = useMessages(guidanceMessages);
  const wording = useWording();
  const index = useProgress(({ thenManeuverIndex }) => thenManeuverIndex);
  if (index === undefined) return null;
  const maneuver = route.maneuvers[index];
  return (
    <MapCard
      testID="then-chip"
      accessible
      role="img"
      aria-label={`${texts.then}: ${maneuverText(maneuver, wording)}`}
      style={styles.chip}
    >
      <MapText variant="heading">{texts.then}</MapText>
      <ManeuverArt maneuver={maneuver} size={34} />
    </MapCard>
  );
});

export function CameraWarning(): ReactElement | null {
  const texts = useMessages(guidanceMessages);
  const wording = useWording();
  const camera = useProgress(
    ({ cameraAhead }) =>
      cameraAhead && {
        distance: writtenDistance(cameraAhead.distanceM, wording),
        limitKmh: cameraAhead.limitKmh,
      },
  );
  if (!camera) return null;
  return (
    <MapCard testID="camera-warning" role="alert" style={[styles.chip, styles.camera]}>
      <Icon name="md:cctv" size={28} />
      <View>
        <MapText variant="label" style={styles.tight}>
          {texts.camera}
        </MapText>
        <MapText variant="heading" style={styles.distance}>
          {camera.distance}
        </MapText>
      </View>
      {camera.limitKmh !== undefined && (
        <LimitSign limit={speedInUnits(camera.limitKmh, wording.units)} size={42} />
      )}
    </MapCard>
  );
}

export function CurrentStreet({ route }: { route: Route }): ReactElement | null {
  const road = useProgress(({ isOnRoute, alongM }) =>
    isOnRoute ? segmentAt(route, alongM).road : undefined,
  );
  const name = road?.name ?? road?.ref?.split(";")[0];
  if (!name) return null;
  return (
    <MapCard testID="current-street" style={styles.street}>
      <MapText variant="label" isCentered aria-label={name} numberOfLines={2} maxFontSizeMultiplier={1.3}>
        {shortStreetName(name)}
      </MapText>
    </MapCard>
  );
}

const styles = StyleSheet.create({
  street: { paddingHorizontal: 12, paddingVertical: 5, borderRadius: 16, pointerEvents: "none" },
  chip: {
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    minHeight: 48,
    paddingLeft: 14,
    paddingRight: 10,
    paddingVertical: 4,
    borderRadius: 16,
  },
  camera: { backgroundColor: SIGNAL.cameraBlue },
  tight: { lineHeight: 17 },
  distance: { lineHeight: 23, minWidth: 60 },
});
