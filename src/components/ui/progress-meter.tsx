import type { ReactElement } from "react";
import { View } from "react-native";
import { usePalette } from "@/theme";
import { GoldFill } from "./gold-fill";

export function ProgressMeter({ label, fraction }: { label: string; fraction: number }): ReactElement {
  const percent = Math.floor(Math.min(1, Math.max(0, fraction)) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="h-1.5 overflow-hidden rounded-full"
      style={{ backgroundColor: usePalette().hairline }}
    >
      <View className="h-full overflow-hidden rounded-full" style={{ width: `${percent}%` }}>
        <GoldFill />
      </View>
    </View>
  );
}
