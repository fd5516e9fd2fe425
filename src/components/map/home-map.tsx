import { router, useIsFocused } from "expo-router";
import { type ReactElement, useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { PermissionBanner } from "@/components/permission/permission-banner";
import { dropPin } from "@/components/places/open-destination";
import { Banner } from "@/components/ui";
import { useTabBarClearance } from "@/hooks/use-tab-bar-clearance";
import { useMessages } from "@/i18n";
import { mapMessages } from "@/i18n/route-view";
import { containsPoint } from "@/lib/geo/coordinates";
import type { PackageInfo } from "@/lib/map-package/package-info";
import { accuracyShapes } from "@/lib/route-drawing/alert-shapes";
import { accuracyLayers } from "@/lib/route-drawing/map-layers";
import { MapShapes } from "@/platform/map-view";
import { usePositionStore } from "@/store/position-store";
import { isTripActive, useTripStore } from "@/store/trip/trip-store";
import { SPACE } from "@/theme";
import { MapCanvas, useDeviceMapScheme } from "./map-canvas";
import { MapChip } from "./map-chip";
import { CompassChip, useIs3d, ViewModeChip } from "./map-controls";
import { MapCredit } from "./map-credit";
import { PositionArt } from "./marker-art";
import { SearchBar } from "./search-bar";
import { useMapCamera } from "./use-map-camera";
import { useMapFrame } from "./use-map-frame";
import { usePositionCamera } from "./use-position-camera";

const ACCURACY_LAYERS = accuracyLayers("accuracy");
const SEARCH_BAR_HEIGHT = 56;

function AccuracyDisc(): ReactElement | null {
  const isFocused = useIsFocused();
  const fix = usePositionStore((state) => (isFocused ? state.fix : undefined));
  return fix?.accuracyM ? (
    <MapShapes id="accuracy" data={accuracyShapes(fix, fix.accuracyM)} layers={ACCURACY_LAYERS} />
  ) : null;
}

function PositionDot(): ReactElement {
  const hasHeading = usePositionStore(({ fix }) => fix?.headingDeg !== undefined);
  const isStale = usePositionStore(({ gpsStatus }) => gpsStatus === "searching" || gpsStatus === "none");
  return <PositionArt hasHeading={hasHeading} isStale={isStale} />;
}

/** The Map screen. */
export function HomeMap({ info }: { info: PackageInfo }): ReactElement {
  const texts = useMessages(mapMessages);
  const { width, height, margin, column, onLayout } = useMapFrame();
  const bottom = useTabBarClearance();
  const camera = useMapCamera({ recentersItself: false });
  const { rig } = camera;
  const scheme = useDeviceMapScheme();
  const is3d = useIs3d();
  const [wantsNorthUp, setWantsNorthUp] = useState(false);
  const isNorthUp = !is3d || wantsNorthUp;
  const isFree = useStore(rig, ({ mode }) => mode === "free");
  const isOutside = usePositionStore(({ fix }) => !!fix && !containsPoint(info.bounds, fix));

  const top = margin.top + SEARCH_BAR_HEIGHT;
  const view = useMemo(
    () => ({ viewport: { width, height, covered: { top, right: 0, bottom, left: 0 } }, is3d, isNorthUp }),
    [width, height, top, bottom, is3d, isNorthUp],
  );
  const isFocused = useIsFocused();
  const isDriving = useTripStore(({ state }) => isTripActive(state));
  usePositionCamera(rig, view, info, isFocused);

  function pressCompass(): void {
    const held = rig.pose();
    if (isFree && held) rig.swingTo({ ...held, bearingDeg: 0 });
    else setWantsNorthUp(!wantsNorthUp);
  }

  return (
    <View style={styles.screen} onLayout={onLayout}>
      {/* Under a trip's own map, this one would only hold memory. */}
      {(isFocused || !isDriving) && (
        <MapCanvas
          purpose="home"
          {...{ camera, scheme, width, height }}
          isTilted={is3d}
          coveredTop={top}
          marker={<PositionDot />}
          onLongPress={dropPin}
        >
          <AccuracyDisc />
        </MapCanvas>
      )}
      <View style={[styles.top, column, { top: margin.top }]}>
        <SearchBar />
        <PermissionBanner />
        {isDriving && (
          <Banner
            tone="overMap"
            icon="navigate"
            text={texts.tripGoesOn}
            action={{ label: texts.returnToTrip, onPress: () => router.push("/guidance") }}
          />
        )}
        {isOutside && <Banner tone="overMap" text={texts.outsideMap(info.areaName)} />}
      </View>
      <View style={[styles.corner, { bottom, left: margin.left }]}>
        <MapCredit scheme={scheme} />
      </View>
      <View style={[styles.corner, { bottom, right: margin.right }]}>
        {(isFree || is3d) && (
          <CompassChip camera={camera} isNorthUp={isNorthUp && !isFree} onPress={pressCompass} />
        )}
        <ViewModeChip />
        <MapChip
          testID="recenter"
          icon="locate"
          label={texts.recenter}
          isActive={isFree}
          onPress={() => rig.setMode("follow")}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: "hidden" },
  top: { position: "absolute", gap: SPACE.sm, pointerEvents: "box-none" },
  corner: { position: "absolute", gap: SPACE.sm, pointerEvents: "box-none" },
});
