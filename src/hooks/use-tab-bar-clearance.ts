import { useSafeAreaInsets } from "react-native-safe-area-context";
import { SIZE_PT, SPACE } from "@/theme";

export function useTabBarBottom(): number {
  return Math.max(useSafeAreaInsets().bottom, SPACE.md);
}

/** How far above the bottom of the window a tab's content must end. Includes the safe area. */
export function useTabBarClearance(): number {
  return useTabBarBottom() + SIZE_PT.tabBar + SPACE.md;
}
