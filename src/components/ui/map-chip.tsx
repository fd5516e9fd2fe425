import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";
import { FixedScheme, FONT, OVER_MAP, PALETTES, SIZE } from "@/theme";
import { AppText } from "./app-text";
import { GoldFill } from "./gold-fill";
import { Icon, type IconName } from "./icon";
import { Tappable, type Action } from "./tappable";

interface Props extends Action {
  icon?: IconName;
  /** Two or three characters in place of an icon, such as "3D". */
  text?: string;
  children?: ReactNode;
  isActive?: boolean;
  size?: number;
  testID?: string;
}

/** A round control over the map. The label is for screen readers. */
export function MapChip({
  label,
  icon,
  text,
  children,
  isActive,
  size = SIZE.target,
  ...rest
}: Props): ReactElement {
  const tone = isActive ? "onAccent" : "text";
  return (
    <FixedScheme value="dark">
      <Tappable
        {...rest}
        aria-label={label}
        className="items-center justify-center overflow-hidden rounded-full"
        style={[styles.chip, { width: size, height: size }]}
      >
        {isActive && <GoldFill />}
        {icon && <Icon name={icon} size={24} tone={tone} />}
        {text !== undefined && (
          <AppText tone={tone} maxFontSizeMultiplier={1.2} style={{ fontFamily: FONT.bold }}>
            {text}
          </AppText>
        )}
        {children}
      </Tappable>
    </FixedScheme>
  );
}

const styles = StyleSheet.create({
  chip: {
    backgroundColor: OVER_MAP.glass,
    borderColor: PALETTES.dark.hairline,
    borderWidth: StyleSheet.hairlineWidth,
  },
});
