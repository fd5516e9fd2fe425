import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";
import { type Action, GoldFill, Icon, type IconId, Tappable } from "@/components/ui";
import { FixedScheme, FONT } from "@/theme";
import { GLASS } from "./map-look";
import { MapText } from "./map-text";

const CHIP_SIZE = 52;

interface Props extends Action {
  icon?: IconId;
  /** Two or three characters in place of an icon, such as "3D". */
  text?: string;
  children?: ReactNode;
  isActive?: boolean;
  testID?: string;
}

/** A round control over the map. The label is for screen readers. */
export function MapChip({ label, icon, text, children, isActive, ...rest }: Props): ReactElement {
  const tone = isActive ? "onAccent" : "text";
  return (
    <FixedScheme value="dark">
      <Tappable
        {...rest}
        aria-label={label}
        className="items-center justify-center overflow-hidden rounded-full"
        style={styles.chip}
      >
        {isActive && <GoldFill />}
        {icon && <Icon name={icon} size={24} tone={tone} />}
        {text !== undefined && (
          <MapText tone={tone} maxFontSizeMultiplier={1.5} style={{ fontFamily: FONT.bold }}>
            {text}
          </MapText>
        )}
        {children}
      </Tappable>
    </FixedScheme>
  );
}

const styles = StyleSheet.create({
  chip: { ...GLASS, width: CHIP_SIZE, height: CHIP_SIZE },
});
