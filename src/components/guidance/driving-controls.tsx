import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { MapChip } from "@/components/map/map-chip";
import { CompassChip, ViewModeChip } from "@/components/map/map-controls";
import { FLOATING_SHADOW } from "@/components/map/map-look";
import { MapText } from "@/components/map/map-text";
import type { MapCamera } from "@/components/map/use-map-camera";
import { openReport } from "@/components/report/open-report";
import { Button, Icon, Tappable } from "@/components/ui";
import { useMessages } from "@/i18n";
import { guidanceMessages, mapMessages } from "@/i18n/route-view";
import { SIMULATION_SPEEDS, useTripStore } from "@/store/trip/trip-store";
import { PALETTES, RADIUS, SIZE_PT, SPACE } from "@/theme";

function reportHere(): void {
  const { progress } = useTripStore.getState();
  if (progress) openReport(progress.position);
}

interface ChipsProps {
  camera: MapCamera;
  isNorthUp: boolean;
  /** Leave out to hide the compass. */
  onCompass?(): void;
}

export function DrivingChips({ camera, isNorthUp, onCompass }: ChipsProps): ReactElement {
  const texts = useMessages(guidanceMessages);
  const isMuted = useTripStore((trip) => trip.isMuted);
  return (
    <View style={styles.chips}>
      {onCompass && <CompassChip camera={camera} isNorthUp={isNorthUp} onPress={onCompass} />}
      <ViewModeChip />
      <MapChip
        testID="mute"
        icon={isMuted ? "volume-mute" : "volume-high"}
        label={isMuted ? texts.unmute : texts.mute}
        isActive={isMuted}
        onPress={() => useTripStore.getState().setMuted(!isMuted)}
      />
      <MapChip testID="report" icon="md:message-alert" label={texts.report} onPress={reportHere} />
    </View>
  );
}

export function RecenterButton({ onPress }: { onPress(): void }): ReactElement {
  const { recenter } = useMessages(mapMessages);
  return (
    <Button testID="recenter" icon="navigate" label={recenter} onPress={onPress} style={styles.recenter} />
  );
}

export function SimulationControls(): ReactElement | null {
  const texts = useMessages(guidanceMessages);
  const factor = useTripStore(({ simulation }) => simulation?.speedFactor);
  if (factor === undefined) return null;
  const { setSimulationSpeed, missNextTurn } = useTripStore.getState();
  const nextFactor = SIMULATION_SPEEDS.find((speed) => speed > factor) ?? SIMULATION_SPEEDS[0];
  return (
    <View style={styles.simulation}>
      <Tappable
        testID="simulation-speed"
        aria-label={texts.simulationSpeed(factor)}
        onPress={() => setSimulationSpeed(nextFactor)}
        style={[styles.control, styles.speed]}
      >
        <Icon name="play-forward" size={20} tone="accentText" />
        <MapText variant="strong">{factor}×</MapText>
      </Tappable>
      <Tappable
        testID="miss-turn"
        aria-label={texts.missTurn}
        onPress={missNextTurn}
        style={[styles.control, styles.miss]}
      >
        <Icon name="md:call-split" size={20} tone="accentText" />
        <MapText variant="label" style={styles.wrapping}>
          {texts.missTurn}
        </MapText>
      </Tappable>
    </View>
  );
}

const { hairline } = PALETTES.dark;
const styles = StyleSheet.create({
  // Where large cards leave too little height, they wrap into a second column.
  chips: {
    flex: 1,
    flexWrap: "wrap-reverse",
    justifyContent: "flex-end",
    alignContent: "flex-start",
    gap: SPACE.sm,
    paddingBottom: SPACE.xs,
    pointerEvents: "box-none",
  },
  recenter: { borderRadius: RADIUS.pill, boxShadow: FLOATING_SHADOW },
  simulation: { flexDirection: "row", borderBottomWidth: 1, borderColor: hairline },
  control: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACE.sm,
    minHeight: SIZE_PT.target,
    paddingHorizontal: SPACE.sm,
  },
  speed: { minWidth: 96, borderRightWidth: 1, borderColor: hairline },
  miss: { flex: 1 },
  wrapping: { flexShrink: 1 },
});
