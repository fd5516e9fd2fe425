import type { BottomTabBarProps } from "expo-router/js-tabs";
import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, withSpring } from "react-native-reanimated";
import { AppText, Frost, GoldFill, Icon, Tappable, type IconId } from "@/components/ui";
import { useTabBarBottom } from "@/hooks/use-tab-bar-clearance";
import { useMessages } from "@/i18n";
import { frameMessages } from "@/i18n/frame";
import { settingsMessages } from "@/i18n/settings";
import { useMapPackageStore } from "@/store/map-package/map-package-store";
import { RADIUS, SIZE_PT, usePalette } from "@/theme";

const TAB_ICONS = {
  index: ["map-outline", "map"],
  saved: ["bookmark-outline", "bookmark"],
  store: ["bag-handle-outline", "bag-handle"],
  settings: ["settings-outline", "settings"],
} satisfies Record<string, [idle: IconId, active: IconId]>;

const INSET = 6;

export function FloatingTabs({ state, navigation }: BottomTabBarProps): ReactElement {
  const { tabs: labels } = useMessages(frameMessages);
  const { updateAvailable } = useMessages(settingsMessages);
  const hasMapUpdate = useMapPackageStore((store) => store.state === "updateAvailable");
  const { danger } = usePalette();
  const [rowWidth, setRowWidth] = useState(0);
  const tabWidth = rowWidth / state.routes.length;
  const pillX = state.index * tabWidth;
  const pillMotion = useAnimatedStyle(() => ({
    transform: [{ translateX: withSpring(pillX, { duration: 350, dampingRatio: 0.8 }) }],
  }));

  return (
    <View style={[styles.dock, { bottom: useTabBarBottom() }]}>
      <Frost style={styles.bar}>
        <View
          role="tablist"
          className="flex-1 flex-row"
          onLayout={(event) => setRowWidth(event.nativeEvent.layout.width)}
        >
          {rowWidth > 0 && (
            <Animated.View style={[styles.pill, { width: tabWidth }, pillMotion]}>
              <GoldFill />
            </Animated.View>
          )}
          {state.routes.map((route, index) => {
            const name = route.name as keyof typeof TAB_ICONS;
            const isActive = index === state.index;
            const tone = isActive ? "onAccent" : "text";
            const hasNews = name === "settings" && hasMapUpdate && !isActive;
            return (
              <Tappable
                key={route.key}
                role="tab"
                aria-label={hasNews ? `${labels[name]}, ${updateAvailable}` : labels[name]}
                aria-selected={isActive}
                className="flex-1 items-center justify-center"
                onPress={() => navigation.navigate(route.name)}
              >
                <Icon name={TAB_ICONS[name][Number(isActive)]} size={20} tone={tone} />
                <AppText variant="label" tone={tone} maxFontSizeMultiplier={1.2} numberOfLines={1}>
                  {labels[name]}
                </AppText>
                {hasNews && <View style={[styles.dot, { backgroundColor: danger }]} />}
              </Tappable>
            );
          })}
        </View>
      </Frost>
    </View>
  );
}

const styles = StyleSheet.create({
  dock: { position: "absolute", left: 24, right: 24, alignItems: "center", pointerEvents: "box-none" },
  bar: {
    width: "100%",
    maxWidth: 440,
    height: SIZE_PT.tabBar,
    padding: INSET,
    borderRadius: SIZE_PT.tabBar / 2,
    boxShadow: "0 4px 20px rgba(12,10,9,0.3)",
  },
  dot: { position: "absolute", top: 3, left: "50%", marginLeft: 7, width: 10, height: 10, borderRadius: 5 },
  pill: { position: "absolute", top: 0, bottom: 0, borderRadius: RADIUS.pill, overflow: "hidden" },
});
