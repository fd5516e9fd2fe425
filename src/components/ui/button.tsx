import type { ReactElement } from "react";
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from "react-native";
import { FONT, RADIUS, SIZE_PT, usePalette } from "@/theme";
import { AppText, type Tone } from "./app-text";
import { GoldFill } from "./gold-fill";
import { Icon, type IconId } from "./icon";
import { Tappable, type Action } from "./tappable";

const TONES = {
  gold: "onAccent",
  secondary: "text",
  danger: "danger",
  quiet: "secondary",
} satisfies Record<string, Tone>;

export interface ButtonProps extends Action {
  variant?: keyof typeof TONES;
  icon?: IconId;
  disabled?: boolean;
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Button(props: ButtonProps): ReactElement {
  const { label, variant = "gold", icon, disabled, isBusy, style, ...rest } = props;
  const palette = usePalette();
  const tone = TONES[variant];
  const hasFill = variant === "secondary" || variant === "danger";
  const fill = {
    backgroundColor: palette.selected,
    borderColor: palette.hairline,
    borderWidth: StyleSheet.hairlineWidth,
  };
  return (
    <Tappable
      {...rest}
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      className="flex-row items-center justify-center gap-2 overflow-hidden px-4 py-2"
      style={[{ minHeight: SIZE_PT.button, borderRadius: RADIUS.button }, hasFill && fill, style]}
    >
      {variant === "gold" && <GoldFill />}
      {isBusy ? (
        <ActivityIndicator color={palette[tone]} />
      ) : (
        icon && <Icon name={icon} size={20} tone={tone} />
      )}
      <AppText tone={tone} isCentered style={{ fontFamily: FONT.bold, flexShrink: 1 }}>
        {label}
      </AppText>
    </Tappable>
  );
}
