import type { ReactElement } from "react";
import { View } from "react-native";
import { usePalette } from "@/theme";
import { Icon, type IconId } from "./icon";

export function IconDisc({ icon, size = 40 }: { icon: IconId; size?: number }): ReactElement {
  return (
    <View
      className="items-center justify-center rounded-full"
      style={{ width: size, height: size, backgroundColor: usePalette().selected }}
    >
      <Icon name={icon} size={size / 2} tone="accentText" />
    </View>
  );
}
