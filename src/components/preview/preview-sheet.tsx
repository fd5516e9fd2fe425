import { type ReactElement, useState } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { MapText } from "@/components/map/map-text";
import { Button, Icon, Pill, Tappable } from "@/components/ui";
import { useMessages } from "@/i18n";
import { commonMessages } from "@/i18n/common";
import { previewMessages } from "@/i18n/route-view";
import { useStartBlocker, useTripStore } from "@/store/trip/trip-store";
import { FONT, PALETTES, RADIUS, SPACE } from "@/theme";
import { DeparturePicker } from "./departure-picker";
import { RouteChoices, RouteSummary } from "./route-choices";
import { StepList } from "./step-list";

function Trouble({ text }: { text: string }): ReactElement {
  const { tryAgain } = useMessages(commonMessages);
  return (
    <View testID="route-error" style={styles.content}>
      <View className="flex-row items-center gap-3">
        <Icon name="alert-circle" size={28} tone="danger" />
        <MapText role="alert" variant="strong" style={styles.growing}>
          {text}
        </MapText>
      </View>
      <Button variant="secondary" label={tryAgain} onPress={useTripStore.getState().replan} />
    </View>
  );
}

/** The list of steps may be taller than `mostHeight`. */
export function PreviewSheet({ mostHeight }: { mostHeight?: number }): ReactElement {
  const texts = useMessages(previewMessages);
  const { needsMap } = useMessages(commonMessages);
  const { routes, route, routeIndex, departAtMs, routingError, ...trip } = useTripStore();
  const blocker = useStartBlocker();
  const [showsSteps, setShowsSteps] = useState(false);

  if (routingError)
    return <Trouble text={routingError === "noMap" ? needsMap : texts.errors[routingError]} />;
  return (
    <View style={[styles.content, !showsSteps && { maxHeight: mostHeight }]}>
      {route ? (
        <StepList route={route} isOpen={showsSteps}>
          <View style={styles.choices}>
            <RouteSummary route={route} />
            {!showsSteps && (
              <RouteChoices routes={routes} chosenIndex={routeIndex} onChoose={trip.chooseRoute} />
            )}
            <View className="flex-row flex-wrap gap-2">
              <DeparturePicker departAtMs={departAtMs} onChange={trip.setDeparture} />
              <Pill
                testID="show-steps"
                icon={showsSteps ? "chevron-down" : "list"}
                label={showsSteps ? texts.hideSteps : texts.steps}
                onPress={() => setShowsSteps(!showsSteps)}
              />
            </View>
          </View>
        </StepList>
      ) : (
        <View role="status" style={styles.finding}>
          <ActivityIndicator color={PALETTES.dark.accent} />
          <MapText variant="strong">{texts.finding}</MapText>
        </View>
      )}
      <View className="flex-row gap-2">
        <Tappable
          testID="simulate"
          aria-label={texts.simulate}
          disabled={!route}
          onPress={trip.simulate}
          style={styles.simulate}
        >
          <MapText isCentered maxFontSizeMultiplier={1.3} style={styles.simulateText}>
            {texts.simulate}
          </MapText>
        </Tappable>
        <Button
          testID="start"
          icon="navigate"
          label={texts.start}
          disabled={blocker !== undefined}
          onPress={trip.start}
          style={styles.start}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flexShrink: 1, gap: 10, padding: 14 },
  choices: { gap: 10 },
  // Its text grows less than a button's, so that Start keeps its room.
  simulate: {
    flexShrink: 1,
    justifyContent: "center",
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.button,
    backgroundColor: PALETTES.dark.selected,
  },
  simulateText: { fontFamily: FONT.bold },
  growing: { flex: 1 },
  start: { flexGrow: 1 },
  finding: {
    minHeight: 108,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACE.md,
  },
});
