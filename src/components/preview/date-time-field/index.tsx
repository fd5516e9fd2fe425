import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import type { ReactElement } from "react";
import { Platform, View } from "react-native";
import { Pill } from "@/components/ui";
import { useLanguage } from "@/store/settings-store";
import { useScheme } from "@/theme";
import type { DateTimeFieldProps } from "./field-props";

export function DateTimeField({ label, timeMs, onChange }: DateTimeFieldProps): ReactElement {
  const language = useLanguage();
  const scheme = useScheme();
  const value = new Date(timeMs);
  const onValueChange = (_event: unknown, picked: Date): void => onChange(picked.getTime());

  if (Platform.OS === "ios") {
    return (
      <DateTimePicker
        mode="datetime"
        display="spinner"
        accessibilityLabel={label}
        locale={language}
        themeVariant={scheme}
        value={value}
        onValueChange={onValueChange}
      />
    );
  }
  // Android has one dialog for the day and another for the time. Each keeps the other's part of the value.
  return (
    <View role="group" aria-label={label} className="flex-row flex-wrap gap-2">
      <Pill
        icon="calendar-outline"
        label={value.toLocaleDateString(language, { weekday: "short", day: "numeric", month: "short" })}
        onPress={() =>
          DateTimePickerAndroid.open({ mode: "date", value, minimumDate: new Date(), onValueChange })
        }
      />
      <Pill
        icon="time-outline"
        label={value.toLocaleTimeString(language, { hour: "numeric", minute: "2-digit" })}
        onPress={() => DateTimePickerAndroid.open({ mode: "time", value, onValueChange })}
      />
    </View>
  );
}
