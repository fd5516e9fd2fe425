import type { ReactElement } from "react";
import { FlatList, StyleSheet, View } from "react-native";
import { ManeuverArt } from "@/components/guidance/arrow-art";
import { MapText } from "@/components/map/map-text";
import { writtenDistance } from "@/lib/directions/formats";
import { maneuverText } from "@/lib/directions/prompts";
import type { Route } from "@/lib/directions/route";
import { useWording } from "@/store/settings-store";
import { PALETTES, SPACE } from "@/theme";

interface Props {
  route: Route;
  isOpen: boolean;
  /** Comes first, and scrolls with the steps. */
  children: ReactElement;
}

/** Each step with the distance driven to reach it. */
export function StepList({ route: { maneuvers }, isOpen, children }: Props): ReactElement {
  const wording = useWording();
  return (
    <FlatList
      testID="steps"
      role={isOpen ? "list" : undefined}
      style={styles.list}
      ListHeaderComponent={children}
      ListHeaderComponentStyle={isOpen && styles.header}
      data={isOpen ? maneuvers : []}
      extraData={wording}
      renderItem={({ item, index }) => (
        <View role="listitem" accessible style={styles.step}>
          <ManeuverArt maneuver={item} size={34} color={PALETTES.dark.accent} />
          <MapText style={styles.words}>{maneuverText(item, wording)}</MapText>
          {index > 0 && (
            <MapText variant="label" tone="secondary">
              {writtenDistance(item.atDistanceM - maneuvers[index - 1].atDistanceM, wording)}
            </MapText>
          )}
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0, flexShrink: 1 },
  header: { paddingBottom: 10 },
  step: {
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    minHeight: 56,
    paddingVertical: SPACE.sm,
    borderTopWidth: 1,
    borderColor: PALETTES.dark.hairline,
  },
  words: { flex: 1 },
});
