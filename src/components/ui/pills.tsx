import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { usePalette } from "@/theme";
import { AppText } from "./app-text";
import { Icon, type IconId } from "./icon";
import { Tappable, type Action } from "./tappable";

interface PillProps extends Action {
  icon?: IconId;
  /** Leave out for a pill that is an action and not a choice. */
  isSelected?: boolean;
  testID?: string;
}

export function Pill({ label, icon, isSelected, ...rest }: PillProps): ReactElement {
  const palette = usePalette();
  const tone = isSelected ? "onAccent" : "text";
  return (
    <Tappable
      {...rest}
      role={isSelected === undefined ? "button" : "radio"}
      aria-label={label}
      aria-checked={isSelected}
      className="min-h-11 max-w-full flex-row items-center justify-center gap-1.5 rounded-full px-4 py-1"
      style={{
        backgroundColor: isSelected ? palette.accent : palette.selected,
        borderColor: palette.hairline,
        borderWidth: StyleSheet.hairlineWidth,
      }}
    >
      {icon && <Icon name={icon} size={18} tone={tone} />}
      <AppText variant="label" tone={tone} style={{ flexShrink: 1 }}>
        {label}
      </AppText>
    </Tappable>
  );
}

interface PillChoiceProps<Value> {
  /** For screen readers. */
  label: string;
  options: readonly { value: Value; label: string; icon?: IconId }[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

export function PillChoice<Value>({ label, options, value, onChange }: PillChoiceProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-2">
      {options.map((option) => (
        <Pill
          key={option.label}
          label={option.label}
          icon={option.icon}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}
