import { memo, type ReactElement, useEffect, useMemo } from "react";
import { StyleSheet, View } from "react-native";
import { MapCanvas } from "@/components/map/map-canvas";
import { SIGNAL } from "@/components/map/map-look";
import { MapText } from "@/components/map/map-text";
import { DestinationPin, PositionArt } from "@/components/map/marker-art";
import { RouteLine } from "@/components/map/route-line";
import { useMapCamera } from "@/components/map/use-map-camera";
import { useMessages } from "@/i18n";
import { previewMessages } from "@/i18n/route-view";
import { boundsAround, fitBounds } from "@/lib/camera/fit-camera";
import type { Viewport } from "@/lib/camera/pose";
import { formatDuration } from "@/lib/directions/formats";
import type { Route } from "@/lib/directions/route";
import type { LatLon } from "@/lib/geo/coordinates";
import { pointAlong } from "@/lib/geo/measured-line";
import { alternativeLayers, type MapScheme, ROUTE_COLORS } from "@/lib/route-drawing/route-layers";
import { labelSpots, tappedLineIndex } from "@/lib/route-drawing/route-picking";
import { alternativeShapes } from "@/lib/route-drawing/route-shapes";
import { MapMarker, MapShapes } from "@/platform/map-view";
import { FONT, OVER_MAP } from "@/theme";

function Flag({ text, fill, ink }: { text: string; fill: string; ink: string }): ReactElement {
  return (
    <View aria-hidden style={styles.flag}>
      <MapText
        maxFontSizeMultiplier={1.15}
        numberOfLines={1}
        style={[styles.flagText, { backgroundColor: fill, color: ink }]}
      >
        {text}
      </MapText>
      <View style={[styles.flagTip, { borderTopColor: fill }]} />
    </View>
  );
}

interface Props {
  routes: readonly Route[];
  chosenIndex: number;
  destination: LatLon;
  /** The routes start from a stand-in point, not from the user's position. */
  hasStandInStart: boolean;
  viewport: Viewport;
  scheme: MapScheme;
  onChoose(index: number): void;
}

export const PreviewMap = memo(function PreviewMap(props: Props) {
  const { routes, chosenIndex, destination, hasStandInStart, viewport, scheme, onChoose } = props;
  const texts = useMessages(previewMessages);
  const camera = useMapCamera({ recentersItself: false });
  const lines = useMemo(() => routes.map(({ line }) => line), [routes]);
  const others = useMemo(
    () => alternativeShapes(lines.filter((_, index) => index !== chosenIndex)),
    [lines, chosenIndex],
  );
  const otherLayers = useMemo(() => alternativeLayers("alternatives", scheme), [scheme]);
  const spots = useMemo(() => (lines.length > 1 ? labelSpots(lines) : []), [lines]);
  const bounds = useMemo(() => boundsAround(lines, [destination]), [lines, destination]);

  useEffect(() => camera.rig.setMode("overview"), [camera, bounds]);
  useEffect(() => {
    if (camera.rig.getState().mode !== "free") camera.rig.swingTo(fitBounds(bounds, viewport));
  }, [camera, bounds, viewport]);

  const chosen: Route | undefined = routes[chosenIndex];
  const start = chosen && pointAlong(chosen.line, 0);
  const pressMap = (tap: LatLon): void => {
    if (lines.length > 1) onChoose(tappedLineIndex(lines, chosenIndex, tap, camera.rig.getState().zoom));
  };
  return (
    <MapCanvas
      testID="preview-map"
      {...{ camera, scheme }}
      width={viewport.width}
      height={viewport.height}
      onPress={pressMap}
    >
      <MapShapes id="alternatives" data={others} layers={otherLayers} />
      {chosen && <RouteLine route={chosen} scheme={scheme} />}
      {start && (
        <MapMarker point={start} anchor="center">
          <PositionArt hasHeading={false} isStale={hasStandInStart} />
        </MapMarker>
      )}
      {start && hasStandInStart && (
        <MapMarker point={start} anchor="bottom">
          <View testID="start-point" style={styles.overDot}>
            <Flag text={texts.startPoint} fill={OVER_MAP.solid} ink={SIGNAL.white} />
          </View>
        </MapMarker>
      )}
      <DestinationPin point={destination} />
      {spots.map((spot, index) => (
        <MapMarker key={index} point={spot} anchor="bottom" onPress={() => onChoose(index)}>
          <Flag
            text={formatDuration(routes[index].durationS)}
            fill={index === chosenIndex ? ROUTE_COLORS[scheme].gold : SIGNAL.white}
            ink={SIGNAL.ink}
          />
        </MapMarker>
      ))}
    </MapCanvas>
  );
});

const styles = StyleSheet.create({
  flag: { alignItems: "center", paddingBottom: 2 },
  flagText: {
    fontFamily: FONT.bold,
    fontSize: 14,
    lineHeight: 18,
    paddingHorizontal: 9,
    paddingVertical: 5,
    borderRadius: 10,
    overflow: "hidden",
    boxShadow: "0 1px 5px rgba(12,10,9,0.45)",
  },
  flagTip: { borderTopWidth: 7, borderLeftWidth: 6, borderRightWidth: 6, borderColor: "transparent" },
  overDot: { paddingBottom: 12 },
});
