import { useState, type ReactElement, type ReactNode, type Ref } from "react";
import { StyleSheet, TextInput, View, type TextInputProps } from "react-native";
import { RADIUS, SIZE_PT, TYPE, usePalette } from "@/theme";
import { AppText } from "./app-text";
import { Icon, type IconId } from "./icon";

interface Props extends TextInputProps {
  label: string;
  /** Keeps the label for screen readers only, as in a search bar. */
  isLabelHidden?: boolean;
  error?: string;
  hint?: string;
  icon?: IconId;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden,
  error,
  hint,
  icon,
  trailing,
  ...input
}: Props): ReactElement {
  const palette = usePalette();
  const [isFocused, setIsFocused] = useState(false);
  const borderColor = error ? palette.danger : isFocused ? palette.accentText : palette.outline;
  const note = error || hint;
  return (
    <View className="gap-1">
      {!isLabelHidden && <AppText variant="label">{label}</AppText>}
      <View style={[styles.box, { borderColor, backgroundColor: palette.background }]}>
        {icon && (
          <View className="pl-3">
            <Icon name={icon} size={20} tone="secondary" />
          </View>
        )}
        <TextInput
          aria-label={label}
          placeholderTextColor={palette.secondary}
          selectionColor={palette.accent}
          {...input}
          onFocus={(event) => {
            setIsFocused(true);
            input.onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            input.onBlur?.(event);
          }}
          style={[styles.input, { color: palette.text }, input.multiline && styles.multiline, input.style]}
        />
        {trailing}
      </View>
      {!!note && (
        <AppText variant="caption" tone={error ? "danger" : "secondary"} role={error ? "alert" : undefined}>
          {note}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { flexDirection: "row", alignItems: "center", borderWidth: 1, borderRadius: RADIUS.field },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: SIZE_PT.target,
    padding: 12,
    fontFamily: TYPE.body.fontFamily,
    fontSize: TYPE.body.fontSize,
    // The box shows the focus. A browser's own ring ignores the width unless it is solid.
    outlineStyle: "solid",
    outlineWidth: 0,
  },
  multiline: { minHeight: 96, textAlignVertical: "top" },
});
