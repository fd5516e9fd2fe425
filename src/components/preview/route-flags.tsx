import { memo, type ReactElement, useMemo } from "react";
import { StyleSheet, View } from "react-native";
import { SIGNAL } from "@/components/map/map-look";
import { MapText, useGrownSize } from "@/components/map/map-text";
import { useMessages } from "@/i18n";
import { previewMessages } from "@/i18n/route-view";
import type { CameraPose, Corner, Viewport } from "@/lib/camera/pose";
import { writtenDuration } from "@/lib/directions/formats";
import type { Route } from "@/lib/directions/route";
import type { LatLon } from "@/lib/geo/coordinates";
import { pointAlong } from "@/lib/geo/measured-line";
import {
  flagClearingLayers,
  flagClearingShapes,
  placeFlags,
  type RouteFlag,
} from "@/lib/route-drawing/route-flags";
import { ROUTE_COLORS } from "@/lib/route-drawing/route-layers";
import { MapMarker, MapShapes } from "@/platform/map-view";
import { FONT, OVER_MAP } from "@/theme";

const CLEARING_LAYERS = flagClearingLayers("flags");
const FONT_SIZE = 14;
/** The cards repeat what a flag says, and a larger one would hide the routes. */
const LARGEST_FONT_SIZE = 18;

const POINTED = {
  "top-left": { borderTopLeftRadius: 1 },
  "top-right": { borderTopRightRadius: 1 },
  "bottom-left": { borderBottomLeftRadius: 1 },
  "bottom-right": { borderBottomRightRadius: 1 },
} satisfies Record<Corner, object>;

interface FlagProps {
  flag: RouteFlag;
  fontSize: number;
  fill: string;
  ink: string;
  testID: string;
  onPress?(): void;
}

function Flag({
  flag: { point, corner, text },
  fontSize,
  fill,
  ink,
  testID,
  onPress,
}: FlagProps): ReactElement {
  return (
    <MapMarker key={corner} point={point} anchor={corner} onPress={onPress}>
      <View aria-hidden collapsable={false} style={styles.gap}>
        <View testID={testID} style={[styles.flag, POINTED[corner], { backgroundColor: fill }]}>
          <MapText
            allowFontScaling={false}
            numberOfLines={1}
            style={{ fontFamily: FONT.bold, fontSize, lineHeight: 1.3 * fontSize, color: ink }}
          >
            {text}
          </MapText>
        </View>
      </View>
    </MapMarker>
  );
}

interface Props {
  routes: readonly Route[];
  chosenIndex: number;
  destination: LatLon;
  hasStandInStart: boolean;
  /** The view that the flags are laid out for. */
  pose: CameraPose;
  viewport: Viewport;
  onChoose(index: number): void;
}

/** Each route's time, beside its line. */
export const RouteFlags = memo(function RouteFlags(props: Props) {
  const { routes, chosenIndex, destination, hasStandInStart, pose, viewport, onChoose } = props;
  const { startPoint } = useMessages(previewMessages);
  const fontSize = Math.min(useGrownSize(FONT_SIZE), LARGEST_FONT_SIZE);
  const { onLines, atStart, clearings } = useMemo(() => {
    const flags = placeFlags(
      { lines: routes.map(({ line }) => line), destination, pose, viewport, fontSize },
      routes.length > 1 ? routes.map(({ durationS }) => writtenDuration(durationS)) : [],
      hasStandInStart ? startPoint : undefined,
    );
    const all = flags.onLines.concat(flags.atStart ?? []);
    return {
      ...flags,
      clearings: flagClearingShapes(all, pointAlong(routes[0].line, 0), destination, fontSize),
    };
  }, [routes, destination, pose, viewport, fontSize, hasStandInStart, startPoint]);

  return (
    <>
      <MapShapes id="flags" data={clearings} layers={CLEARING_LAYERS} />
      {atStart && (
        <Flag
          testID="start-point"
          flag={atStart}
          fontSize={fontSize}
          fill={OVER_MAP.solid}
          ink={SIGNAL.white}
        />
      )}
      {onLines.map((flag, index) => (
        <Flag
          key={index}
          testID="route-flag"
          flag={flag}
          fontSize={fontSize}
          fill={index === chosenIndex ? ROUTE_COLORS.day.gold : SIGNAL.white}
          ink={SIGNAL.ink}
          onPress={() => onChoose(index)}
        />
      ))}
    </>
  );
});

const styles = StyleSheet.create({
  gap: { padding: 3 },
  flag: {
    paddingHorizontal: 9,
    paddingVertical: 4,
    borderRadius: 13,
    borderWidth: 1,
    borderColor: "rgba(26,18,8,0.55)",
    boxShadow: "0 1px 3px rgba(12,10,9,0.35)",
  },
});
