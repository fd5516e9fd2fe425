import type { ReactElement } from "react";
import { View } from "react-native";
import { AppText, Icon, type IconId, type Tone } from "@/components/ui";
import { usePalette } from "@/theme";

export interface StatusLook {
  icon: IconId;
  tone: Tone;
}

export function StatusTag({ label, icon, tone }: StatusLook & { label: string }): ReactElement {
  const { background, hairline } = usePalette();
  return (
    <View
      className="flex-row items-center gap-1 rounded-full border px-2.5 py-1"
      style={{ backgroundColor: background, borderColor: hairline }}
    >
      <Icon name={icon} size={16} tone={tone} />
      <AppText variant="label" tone={tone} aria-live="polite">
        {label}
      </AppText>
    </View>
  );
}
