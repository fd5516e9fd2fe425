import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { SIGNAL } from "@/components/map/map-look";
import { MapText } from "@/components/map/map-text";
import { nearestMinuteMs, shownDelay } from "@/components/map/trip-figures";
import { useClockText } from "@/components/map/use-clock-text";
import { Icon, type IconId, Tappable } from "@/components/ui";
import { useMessages } from "@/i18n";
import { previewMessages } from "@/i18n/route-view";
import { writtenDistance, writtenDuration } from "@/lib/directions/formats";
import type { Route } from "@/lib/directions/route";
import { useWording } from "@/store/settings-store";
import { FONT, PALETTES, SPACE } from "@/theme";

const SHOWN_DIRT_M = 20;

interface RouteMark {
  icon: IconId;
  text: string;
  testID: string;
}

function useRouteMarks(route: Route): RouteMark[] {
  const texts = useMessages(previewMessages);
  const wording = useWording();
  const delay = shownDelay(route.trafficDelayS);
  const dirt = route.unpavedM >= SHOWN_DIRT_M && writtenDistance(route.unpavedM, wording);
  const marks: RouteMark[] = [];
  if (delay) marks.push({ icon: "md:car-multiple", text: texts.traffic(delay), testID: "traffic-delay" });
  if (route.hasTolls) marks.push({ icon: "md:cash-multiple", text: texts.tolls, testID: "mark-tolls" });
  if (dirt) marks.push({ icon: "md:terrain", text: texts.dirt(dirt), testID: "mark-dirt" });
  if (route.hasFerry) marks.push({ icon: "md:ferry", text: texts.ferry, testID: "mark-ferry" });
  return marks;
}

/** The chosen route's time, distance and arrival, and what lies on it. */
export function RouteSummary({ route }: { route: Route }): ReactElement {
  const texts = useMessages(previewMessages);
  const wording = useWording();
  const clockText = useClockText();
  const marks = useRouteMarks(route);
  const arrivalMs = nearestMinuteMs(route.departAtMs + route.durationS * 1000);
  return (
    <View testID="route-summary" className="gap-0.5">
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
        <View className="flex-row items-baseline gap-2">
          <MapText testID="route-time" variant="title" tone="accentText">
            {writtenDuration(route.durationS)}
          </MapText>
          <MapText testID="route-distance" style={styles.figure}>
            {writtenDistance(route.distanceM, wording)}
          </MapText>
        </View>
        <MapText testID="route-arrival" style={styles.figure}>
          {texts.arrive(clockText(arrivalMs))}
        </MapText>
      </View>
      {route.viaName && (
        <MapText variant="caption" tone="secondary" numberOfLines={2}>
          {texts.via(route.viaName)}
        </MapText>
      )}
      {marks.length > 0 && (
        <View className="flex-row flex-wrap gap-x-4 gap-y-1 pt-1">
          {marks.map(({ icon, text, testID }) => (
            <View key={testID} testID={testID} className="flex-row items-center gap-1.5">
              <Icon name={icon} size={18} tone={testID === "traffic-delay" ? "danger" : "accentText"} />
              <MapText variant="label">{text}</MapText>
            </View>
          ))}
        </View>
      )}
    </View>
  );
}

function RouteTile({
  route,
  isChosen,
  onPress,
}: {
  route: Route;
  isChosen: boolean;
  onPress(): void;
}): ReactElement {
  const texts = useMessages(previewMessages);
  const wording = useWording();
  const marks = useRouteMarks(route);
  const [time, distance] = [writtenDuration(route.durationS), writtenDistance(route.distanceM, wording)];
  const kind = route.isAlternative ? texts.alternative : texts.fastest;
  const spoken = [
    kind,
    time,
    distance,
    route.viaName && texts.via(route.viaName),
    ...marks.map(({ text }) => text),
  ];
  return (
    <Tappable
      testID="route-choice"
      role="radio"
      aria-checked={isChosen}
      aria-label={spoken.filter(Boolean).join(", ")}
      onPress={onPress}
      style={[styles.tile, isChosen && styles.chosen]}
    >
      <MapText style={styles.time}>{time}</MapText>
      <View className="flex-row flex-wrap items-center justify-center gap-x-1">
        <MapText variant="caption" style={styles.soft}>
          {distance}
        </MapText>
        {marks.map(({ icon }) => (
          <Icon key={icon} name={icon} size={15} tone="accentText" />
        ))}
      </View>
    </Tappable>
  );
}

interface Props {
  routes: readonly Route[];
  chosenIndex: number;
  onChoose(index: number): void;
}

export function RouteChoices({ routes, chosenIndex, onChoose }: Props): ReactElement | null {
  const texts = useMessages(previewMessages);
  if (routes.length < 2) return null;
  return (
    <View role="radiogroup" aria-label={texts.routes} className="flex-row gap-2">
      {routes.map((route, index) => (
        <RouteTile
          key={index}
          route={route}
          isChosen={index === chosenIndex}
          onPress={() => onChoose(index)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  figure: { fontFamily: FONT.medium, fontSize: 18, lineHeight: 24 },
  tile: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    padding: SPACE.xs,
    minHeight: 54,
    borderRadius: 14,
    borderWidth: 2,
    borderColor: "transparent",
    backgroundColor: PALETTES.dark.selected,
  },
  chosen: { borderColor: PALETTES.dark.accent, backgroundColor: "rgba(225,165,102,0.16)" },
  time: { fontFamily: FONT.bold, textAlign: "center" },
  soft: { color: SIGNAL.softText, lineHeight: 18 },
});
