import type { ReactElement } from "react";
import { Platform, Switch, View } from "react-native";
import { usePalette } from "@/theme";
import { ROW_CLASSES, RowLabel, type RowContent } from "./list-row";
import { Tappable } from "./tappable";

interface Props extends RowContent {
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

const THUMB = "#ffffff";
const WEB_ONLY = Platform.OS === "web" ? { activeThumbColor: THUMB, style: { height: 26, width: 48 } } : {};

/** The whole row is the switch, for thumbs and screen readers alike. */
export function SwitchRow({ value, onChange, disabled, ...content }: Props): ReactElement {
  const { accent, outline } = usePalette();
  return (
    <Tappable
      role="switch"
      aria-label={content.title}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      className={ROW_CLASSES}
    >
      <RowLabel {...content} />
      <View aria-hidden pointerEvents="none">
        <Switch
          value={value}
          trackColor={{ true: accent, false: outline }}
          thumbColor={THUMB}
          {...WEB_ONLY}
        />
      </View>
    </Tappable>
  );
}
