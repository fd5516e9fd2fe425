import { useCallback, useState } from "react";
import { type LayoutChangeEvent, useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import type { Insets } from "@/lib/camera/pose";
import { SPACE } from "@/theme";

export interface MapFrame {
  width: number;
  height: number;
  /** The safe area, and at least a small gap, along each edge. */
  margin: Insets;
  /** In landscape the cards stand in a column this wide at the left. Undefined in portrait. */
  columnWidth?: number;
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
  const columnWidth = width > height ? Math.round(Math.min(400, Math.max(300, width * 0.42))) : undefined;
  return { width, height, margin, columnWidth, onLayout };
}

/** The height of a view, and the `onLayout` that measures it. */
export function useHeight(guess: number): [number, (event: LayoutChangeEvent) => void] {
  const [height, setHeight] = useState(guess);
  const onLayout = useCallback(({ nativeEvent: { layout } }: LayoutChangeEvent) => {
    if (layout.width > 0) setHeight(Math.round(layout.height));
  }, []);
  return [height, onLayout];
}
