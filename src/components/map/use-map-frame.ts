import { useCallback, useMemo, useState } from "react";
import { type LayoutChangeEvent, useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { clamp, type Insets, type Viewport } from "@/lib/camera/pose";
import { SIZE_PT, SPACE } from "@/theme";

export interface MapFrame {
  width: number;
  height: number;
  /** The safe area, and at least a small gap, along each edge. */
  margin: Insets;
  /** The cards stand in a column at the left, and not above and below the map. */
  isLandscape: boolean;
  column: { left: number; width: number };
  onLayout(event: LayoutChangeEvent): void;
}

/** Measures a full-screen map. The window is only a first guess: on Android it may leave out the system bars. */
export function useMapFrame(): MapFrame {
  const window = useWindowDimensions();
  const safe = useSafeAreaInsets();
  const [{ width, height }, setSize] = useState({ width: window.width, height: window.height });
  const onLayout = useCallback(({ nativeEvent: { layout } }: LayoutChangeEvent) => {
    // A hidden tab measures nothing on the web.
    if (layout.width > 0) setSize({ width: layout.width, height: layout.height });
  }, []);
  const margin = {
    top: safe.top + SPACE.sm,
    right: safe.right + SPACE.sm,
    bottom: Math.max(safe.bottom, SPACE.sm),
    left: safe.left + SPACE.sm,
  };
  const isLandscape = width > height;
  const columnWidth = isLandscape
    ? Math.round(clamp(width * (window.fontScale > 1.2 ? 0.48 : 0.42), 300, 420))
    : Math.min(SIZE_PT.contentWidth, width - margin.left - margin.right);
  const column = { width: columnWidth, left: isLandscape ? margin.left : (width - columnWidth) / 2 };
  return { width, height, margin, isLandscape, column, onLayout };
}

/** What is left of the map by cards of these heights at its top and bottom, or by their column. */
export function useClearViewport(frame: MapFrame, topHeight: number, bottomHeight: number): Viewport {
  const { width, height, margin, isLandscape, column } = frame;
  const top = margin.top + (isLandscape ? 0 : topHeight);
  const bottom = margin.bottom + (isLandscape ? 0 : bottomHeight);
  const left = isLandscape ? column.left + column.width : 0;
  const right = isLandscape ? margin.right : 0;
  return useMemo(
    () => ({ width, height, covered: { top, right, bottom, left } }),
    [width, height, top, right, bottom, left],
  );
}

/** The height of a view, and the `onLayout` that measures it. */
export function useHeight(guess: number): [number, (event: LayoutChangeEvent) => void] {
  const [height, setHeight] = useState(guess);
  const onLayout = useCallback(({ nativeEvent: { layout } }: LayoutChangeEvent) => {
    if (layout.width > 0) setHeight(Math.round(layout.height));
  }, []);
  return [height, onLayout];
}
