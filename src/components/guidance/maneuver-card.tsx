import { memo, type ReactElement, useEffect } from "react";
import { StyleSheet, View } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withSequence,
  withSpring,
  withTiming,
} from "react-native-reanimated";
import { MapCard } from "@/components/map/map-card";
import { SIGNAL } from "@/components/map/map-look";
import { MapText, useGrownSize } from "@/components/map/map-text";
import { useMessages } from "@/i18n";
import { guidanceMessages } from "@/i18n/route-view";
import { writtenDistance } from "@/lib/directions/formats";
import { maneuverText } from "@/lib/directions/prompts";
import type { Maneuver, Route } from "@/lib/directions/route";
import { ROUTE_COLORS } from "@/lib/route-drawing/route-layers";
import { fitStreetName } from "@/lib/route-drawing/text-fit";
import { useWording } from "@/store/settings-store";
import { FONT, SPACE } from "@/theme";
import { ManeuverArt } from "./arrow-art";
import { ExitSign } from "./exit-sign";
import { LaneDiagram } from "./lane-diagram";
import { useProgress } from "./use-progress";

const PADDING = 12;
const NOW_M = 15;
const IMMINENT_S = 5;
const LEAST_STREET_SIZE = 19;

/** Lanes shown too early would be read as those of the road that the car is on. */
function laneReachM({ approachKmh }: Maneuver): number {
  return approachKmh > 60 ? 1500 : 600;
}

/** Springs in for a new maneuver, and beats as the turn comes up. Reanimated skips both under reduced motion. */
function AnimatedArrow({
  maneuver,
  size,
  isImminent,
}: {
  maneuver: Maneuver;
  size: number;
  isImminent: boolean;
}): ReactElement {
  const scale = useSharedValue(1);
  useEffect(() => {
    scale.set(
      withSequence(withTiming(0.6, { duration: 0 }), withSpring(1, { duration: 450, dampingRatio: 0.6 })),
    );
  }, [maneuver, scale]);
  useEffect(() => {
    const beat = withSequence(withTiming(1.12, { duration: 300 }), withTiming(1, { duration: 300 }));
    if (isImminent) scale.set(withRepeat(beat, 2));
  }, [isImminent, scale]);
  const scaling = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  return (
    <Animated.View testID="maneuver-arrow" style={scaling}>
      <ManeuverArt maneuver={maneuver} size={size} color={ROUTE_COLORS.night.gold} />
    </Animated.View>
  );
}

function Distance({ isCompact }: { isCompact: boolean }): ReactElement {
  const wording = useWording();
  const { now } = useMessages(guidanceMessages);
  const text = useProgress(({ distanceToManeuverM: metres }) =>
    metres < NOW_M ? now : writtenDistance(metres, wording),
  );
  const [amount, unit] = (text ?? "").split(" ");
  return (
    <MapText
      testID="maneuver-distance"
      variant="display"
      numberOfLines={1}
      style={isCompact ? styles.compactDistance : styles.distance}
    >
      {amount}
      {unit && <MapText style={styles.unit}> {unit}</MapText>}
    </MapText>
  );
}

interface Props {
  route: Route;
  destinationName: string;
  width: number;
  /** On a short screen. */
  isCompact: boolean;
}

export const ManeuverCard = memo(function ManeuverCard({ route, destinationName, width, isCompact }: Props) {
  const wording = useWording();
  const streetSize = useGrownSize(isCompact ? 22 : 24);
  const shown = useProgress(({ maneuverIndex, distanceToManeuverM, speedMps }) => ({
    maneuver: route.maneuvers[maneuverIndex],
    areLanesNear: distanceToManeuverM <= laneReachM(route.maneuvers[maneuverIndex]),
    isImminent: distanceToManeuverM < IMMINENT_S * Math.max(speedMps, 10),
  }));
  if (!shown) return null;
  const { maneuver, areLanesNear, isImminent } = shown;
  const instruction = maneuverText(maneuver, wording);
  // The sign below says where an exit leads, so the line above it only says what to do.
  const bareInstruction = maneuverText({ ...maneuver, sign: undefined, streetName: undefined }, wording);
  const street = maneuver.type === "arrive" ? destinationName : (maneuver.streetName ?? bareInstruction);
  const arrowSize = isCompact ? 68 : 84;
  const { text, fontSize } = fitStreetName(street, width - arrowSize - 3 * PADDING, {
    least: LEAST_STREET_SIZE,
    most: streetSize,
  });

  return (
    <MapCard testID="maneuver-card">
      <View style={[styles.main, isCompact && styles.compactMain]}>
        <View accessible role="img" aria-label={instruction} aria-live="polite">
          <AnimatedArrow maneuver={maneuver} size={arrowSize} isImminent={isImminent} />
        </View>
        <View style={styles.words}>
          <Distance isCompact={isCompact} />
          <MapText
            testID="maneuver-street"
            aria-label={street}
            allowFontScaling={false}
            numberOfLines={4}
            style={{ fontFamily: FONT.medium, fontSize, lineHeight: Math.round(1.18 * fontSize) }}
          >
            {text}
          </MapText>
        </View>
      </View>
      {maneuver.sign && <ExitSign sign={maneuver.sign} />}
      {maneuver.lanes && areLanesNear && <LaneDiagram lanes={maneuver.lanes} width={width} />}
    </MapCard>
  );
});

const styles = StyleSheet.create({
  main: { flexDirection: "row", alignItems: "center", gap: PADDING, padding: PADDING },
  compactMain: { paddingVertical: SPACE.sm },
  words: { flex: 1 },
  distance: { lineHeight: 52, fontVariant: ["tabular-nums"] },
  compactDistance: { fontSize: 40, lineHeight: 44, fontVariant: ["tabular-nums"] },
  unit: { fontFamily: FONT.medium, fontSize: 26, lineHeight: 32, color: SIGNAL.softText },
});
