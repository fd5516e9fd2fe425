import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useDeviceMapScheme } from "@/components/map/map-canvas";
import { MapCard } from "@/components/map/map-card";
import { MapCredit } from "@/components/map/map-credit";
import { MapText } from "@/components/map/map-text";
import { useClearViewport, useHeight, useMapFrame } from "@/components/map/use-map-frame";
import { PermissionBanner } from "@/components/permission/permission-banner";
import { goBack, IconButton } from "@/components/ui";
import { useMessages } from "@/i18n";
import { commonMessages } from "@/i18n/common";
import { previewMessages } from "@/i18n/route-view";
import { useTripStore } from "@/store/trip/trip-store";
import { SPACE } from "@/theme";
import type { Place } from "@/types/place";
import { PreviewMap } from "./preview-map";
import { PreviewSheet } from "./preview-sheet";

/** In portrait, large text scrolls within this share of the height, and leaves the rest to the map. */
const SHEET_SHARE = 0.56;

export function PreviewScreen({ destination }: { destination: Place }): ReactElement {
  const texts = useMessages(previewMessages);
  const { back } = useMessages(commonMessages);
  const frame = useMapFrame();
  const { height, margin, isLandscape, column, onLayout } = frame;
  const scheme = useDeviceMapScheme();
  const routes = useTripStore((trip) => trip.routes);
  const isAwaitingRoute = useTripStore((trip) => trip.routes.length === 0 && !trip.routingError);
  const chosenIndex = useTripStore((trip) => trip.routeIndex);
  const chooseRoute = useTripStore((trip) => trip.chooseRoute);
  const startLabel = useTripStore(({ origin }) => origin?.label);
  const hasStandInStart = startLabel !== undefined;
  const [headHeight, measureHead] = useHeight(60);
  const [sheetHeight, measureSheet] = useHeight(200);

  // The list of steps covers the map without squeezing the route out of it.
  const viewport = useClearViewport(frame, headHeight, Math.min(sheetHeight, height * SHEET_SHARE));

  return (
    <View style={styles.screen} onLayout={onLayout}>
      <PreviewMap
        {...{ routes, chosenIndex, destination, hasStandInStart, isAwaitingRoute, viewport, scheme }}
        onChoose={chooseRoute}
      />
      <View style={[styles.credit, { right: margin.right, bottom: viewport.covered.bottom + SPACE.xs }]}>
        <MapCredit scheme={scheme} />
      </View>
      <View style={[styles.column, column, { top: margin.top, bottom: margin.bottom }]}>
        <View style={styles.head} onLayout={measureHead}>
          <MapCard testID="preview-title" style={styles.title}>
            <IconButton icon="arrow-back" label={back} onPress={goBack} />
            <View className="flex-1">
              <MapText role="heading" variant="strong" numberOfLines={3} style={styles.name}>
                {destination.name}
              </MapText>
              <MapText
                variant="caption"
                tone={hasStandInStart ? "accentText" : "secondary"}
                maxFontSizeMultiplier={1.5}
              >
                {hasStandInStart ? texts.fromStartPoint(startLabel) : texts.fromPosition}
              </MapText>
            </View>
          </MapCard>
          <PermissionBanner />
        </View>
        <MapCard testID="preview-sheet" style={styles.sheet} onLayout={measureSheet}>
          <PreviewSheet mostHeight={isLandscape ? undefined : height * SHEET_SHARE} />
        </MapCard>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: "hidden" },
  credit: { position: "absolute" },
  column: { position: "absolute", justifyContent: "space-between", gap: SPACE.sm, pointerEvents: "box-none" },
  head: { gap: 6 },
  title: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.xs,
    paddingVertical: SPACE.sm,
    paddingLeft: SPACE.xs,
    paddingRight: SPACE.md,
  },
  name: { fontSize: 18 },
  sheet: { flexShrink: 1 },
});
