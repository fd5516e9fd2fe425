import type { ReactElement } from "react";
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from "react-native";

export interface Action {
  label: string;
  onPress: () => void;
}

// NativeWind drops a `style` function on phones, so the pressed look is a class.
type Props = Omit<PressableProps, "style"> & { style?: StyleProp<ViewStyle> };

export function Tappable({ className = "", disabled, ...rest }: Props): ReactElement {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      className={`active:opacity-60 ${disabled ? "opacity-40" : ""} ${className}`}
      {...rest}
    />
  );
}
