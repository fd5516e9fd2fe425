import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Banner } from "@/components/ui";
import { useMessages } from "@/i18n";
import { commonMessages } from "@/i18n/common";
import { frameMessages } from "@/i18n/frame";
import { useFailedSavesStore } from "@/store/persistence";
import { SPACE } from "@/theme";

export function SaveFailureBanner(): ReactElement | null {
  const failures = useFailedSavesStore();
  const [dismissed, setDismissed] = useState<typeof failures>();
  const { saveFailed } = useMessages(frameMessages);
  const { tryAgain } = useMessages(commonMessages);
  const insets = useSafeAreaInsets();
  const retries = Object.values(failures);
  if (retries.length === 0 || dismissed === failures) return null;

  return (
    <View className="absolute left-4 right-4" style={{ top: insets.top + SPACE.sm }}>
      <Banner
        tone="error"
        text={saveFailed}
        action={{ label: tryAgain, onPress: () => retries.forEach((retry) => void retry()) }}
        onDismiss={() => setDismissed(failures)}
      />
    </View>
  );
}
