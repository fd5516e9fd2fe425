import type { ReactElement } from "react";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import Svg, { Path } from "react-native-svg";
import { useMessages } from "@/i18n";
import { mapMessages } from "@/i18n/route-view";
import { changeSettings, useSettingsStore } from "@/store/settings-store";
import { MapChip } from "./map-chip";
import { SIGNAL } from "./map-look";
import type { MapCamera } from "./use-map-camera";

export const useIs3d = (): boolean => useSettingsStore(({ viewMode }) => viewMode === "3D");

/** Shows the view that a tap leads to. */
export function ViewModeChip(): ReactElement {
  const { switchTo } = useMessages(mapMessages);
  const viewMode = useIs3d() ? "2D" : "3D";
  return (
    <MapChip
      testID="view-mode"
      label={switchTo(viewMode)}
      text={viewMode}
      onPress={() => changeSettings({ viewMode })}
    />
  );
}

interface CompassProps {
  camera: MapCamera;
  /** Whether a tap turns the map to the car's heading, and not to north. */
  isNorthUp: boolean;
  onPress(): void;
}

export function CompassChip({ camera: { bearingDeg }, isNorthUp, onPress }: CompassProps): ReactElement {
  const texts = useMessages(mapMessages);
  const needle = useAnimatedStyle(() => ({ transform: [{ rotate: `${-bearingDeg.get()}deg` }] }));
  return (
    <MapChip testID="compass" label={isNorthUp ? texts.headingUp : texts.northUp} onPress={onPress}>
      <Animated.View style={needle}>
        <Svg width={36} height={36} viewBox="-18 -18 36 36">
          <Path d="M0 -16L6.5 0H-6.5Z" fill="#ff5a4f" />
          {isNorthUp ? (
            <Path
              d="M-4 15V5l8 10V5"
              fill="none"
              stroke={SIGNAL.white}
              strokeWidth={2.2}
              strokeLinejoin="round"
            />
          ) : (
            <Path d="M0 16L6.5 0H-6.5Z" fill={SIGNAL.white} />
          )}
        </Svg>
      </Animated.View>
    </MapChip>
  );
}
