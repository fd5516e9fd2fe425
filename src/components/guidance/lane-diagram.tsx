import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { SIGNAL } from "@/components/map/map-look";
import { useMessages } from "@/i18n";
import { guidanceMessages } from "@/i18n/route-view";
import type { Lane } from "@/lib/directions/route";
import { laneIcon } from "@/lib/route-drawing/arrow-icons";
import { PALETTES, SPACE } from "@/theme";
import { ArrowArt } from "./arrow-art";

const LANE_GAP = 4;

export const LaneDiagram = memo(function LaneDiagram({
  lanes,
  width,
}: {
  lanes: readonly Lane[];
  width: number;
}) {
  const texts = useMessages(guidanceMessages);
  const used = lanes.flatMap((lane, index) => (lane.recommended ? [index + 1] : []));
  const laneWidth = Math.min(58, (width - 2 * SPACE.sm) / lanes.length - LANE_GAP);
  return (
    <View
      testID="lanes"
      accessible
      role="img"
      aria-label={texts.lanes(used, lanes.length)}
      style={styles.road}
    >
      {lanes.map((lane, index) => (
        <View
          key={index}
          testID={lane.recommended ? "lane-recommended" : "lane"}
          style={[styles.lane, { width: laneWidth }, lane.recommended && styles.lit]}
        >
          <ArrowArt icon={laneIcon(lane)} size={Math.min(42, laneWidth - 2)} color={SIGNAL.white} />
        </View>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  road: {
    flexDirection: "row",
    justifyContent: "center",
    gap: LANE_GAP,
    padding: 6,
    borderTopWidth: 1,
    borderColor: PALETTES.dark.hairline,
  },
  lane: {
    alignItems: "center",
    paddingVertical: 3,
    borderRadius: 12,
    borderWidth: 2,
    borderColor: "transparent",
  },
  lit: { borderColor: PALETTES.dark.accent, backgroundColor: "rgba(225,165,102,0.16)" },
});
