import { useKeepAwake } from "expo-keep-awake";
import { type ReactElement, useCallback, useEffect, useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { useIs3d } from "@/components/map/map-controls";
import { MapCredit } from "@/components/map/map-credit";
import { useMapCamera } from "@/components/map/use-map-camera";
import { useClearViewport, useHeight, useMapFrame } from "@/components/map/use-map-frame";
import { daylightAt } from "@/lib/camera/daylight";
import type { Route } from "@/lib/directions/route";
import { useTripStore } from "@/store/trip/trip-store";
import { SPACE } from "@/theme";
import type { Place } from "@/types/place";
import { ArrivalCard } from "./arrival-card";
import { DrivingChips, RecenterButton, SimulationControls } from "./driving-controls";
import { GuidanceMap } from "./guidance-map";
import { ManeuverCard } from "./maneuver-card";
import { CameraWarning, CurrentStreet, ThenChip } from "./road-notes";
import { SpeedPanel } from "./speed-panel";
import { GpsBanner, ReroutingCard } from "./trip-banners";
import { TripBar } from "./trip-bar";
import { useProgress } from "./use-progress";

const SHORT_SCREEN_HEIGHT = 700;
/** The speed and the chips in the corners, and Recenter between them. */
const CONTROLS = { width: 56, height: 176, rowHeight: 56 };

interface Props {
  route: Route;
  destination: Place;
  onEnd(): void;
}

/** Lays the cards around the map: above and below it in portrait, and in a column at its left in landscape. */
export function GuidanceScreen({ route, destination, onEnd }: Props): ReactElement {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const frame = useMapFrame();
  const { height, margin, isLandscape, column, onLayout } = frame;
  const camera = useMapCamera({ recentersItself: true });
  const { rig } = camera;
  const mode = useStore(rig, (state) => state.mode);
  const isDriving = useTripStore(({ state }) => state !== "arrived");
  const isRerouting = useTripStore(({ banner }) => banner === "rerouting" || banner === "noNewRoute");
  const scheme = useProgress(({ position, timeMs }) => daylightAt(position, timeMs)) ?? "day";
  const is3d = useIs3d();
  const [wantsNorthUp, setWantsNorthUp] = useState(false);
  const isNorthUp = wantsNorthUp && !is3d;
  const [topHeight, measureTop] = useHeight(110);
  const [barHeight, measureBar] = useHeight(76);

  const viewport = useClearViewport(frame, isDriving ? topHeight : 0, barHeight);
  const view = useMemo(
    () => ({ viewport, is3d, isNorthUp, controls: isDriving ? CONTROLS : undefined, hasArrived: !isDriving }),
    [viewport, is3d, isNorthUp, isDriving],
  );
  const toggleOverview = useCallback(
    () => rig.setMode(rig.getState().mode === "overview" ? "follow" : "overview"),
    [rig],
  );
  // On arrival the map shows the last stretch on foot.
  useEffect(() => {
    if (!isDriving) rig.setMode("overview");
  }, [isDriving, rig]);
  const { covered } = viewport;
  const mapWidth = frame.width - covered.left - covered.right;
  // On a small phone a two-line name would reach the car.
  const hasRoomForStreet = isLandscape ? mapWidth >= 380 : height >= SHORT_SCREEN_HEIGHT;
  const mapFoot = {
    top: covered.top + SPACE.sm,
    left: isLandscape ? covered.left + SPACE.sm : margin.left,
    right: margin.right,
    bottom: covered.bottom + (isLandscape ? 0 : SPACE.xs),
  };
  // In landscape, what doesn't fit above the trip bar flows on to the top of the map.
  const topCards = isLandscape
    ? ({
        left: column.left,
        right: margin.right,
        bottom: margin.bottom + barHeight + 6,
        flexWrap: "wrap",
      } as const)
    : column;

  return (
    <View style={styles.screen} onLayout={onLayout}>
      <GuidanceMap {...{ route, camera, view, scheme }} />
      <View style={[styles.foot, mapFoot]}>
        <View style={styles.side}>
          {isDriving && <SpeedPanel />}
          <MapCredit scheme={scheme} />
        </View>
        <View style={styles.middle}>
          {isDriving && mode === "follow" && hasRoomForStreet && <CurrentStreet route={route} />}
          {isDriving && mode !== "follow" && <RecenterButton onPress={() => rig.setMode("follow")} />}
        </View>
        {isDriving && (
          <DrivingChips
            camera={camera}
            isNorthUp={isNorthUp}
            onCompass={is3d || mode === "overview" ? undefined : () => setWantsNorthUp(!wantsNorthUp)}
          />
        )}
      </View>
      {isDriving && (
        <View style={[styles.stack, topCards, { top: margin.top }]} onLayout={measureTop}>
          <View style={{ width: column.width }}>
            {isRerouting ? (
              <ReroutingCard />
            ) : (
              <ManeuverCard
                route={route}
                destinationName={destination.name}
                width={column.width}
                isCompact={height < SHORT_SCREEN_HEIGHT}
              />
            )}
          </View>
          <View style={[styles.notes, { maxWidth: isLandscape ? mapWidth - 6 : undefined }]}>
            <GpsBanner />
            {!isRerouting && <ThenChip route={route} />}
            <CameraWarning />
          </View>
        </View>
      )}
      <View style={[styles.stack, column, { bottom: margin.bottom }]} onLayout={measureBar}>
        {isDriving ? (
          <TripBar
            isOverview={mode === "overview"}
            onOverview={toggleOverview}
            onEnd={onEnd}
            header={<SimulationControls />}
          />
        ) : (
          <ArrivalCard destination={destination} walkM={route.maneuvers.at(-1)?.walkM} onDone={onEnd} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: "hidden" },
  stack: { position: "absolute", alignContent: "flex-start", gap: 6, pointerEvents: "box-none" },
  notes: { flexDirection: "row", flexWrap: "wrap", gap: 6, pointerEvents: "box-none" },
  foot: {
    position: "absolute",
    flexDirection: "row",
    pointerEvents: "box-none",
  },
  side: { justifyContent: "flex-end", alignItems: "flex-start", gap: SPACE.xs, pointerEvents: "none" },
  middle: {
    position: "absolute",
    left: 70,
    right: 70,
    bottom: 20,
    alignItems: "center",
    pointerEvents: "box-none",
  },
});
