import { router } from "expo-router";
import type { ReactElement } from "react";
import { EmptyState, Screen } from "@/components/ui";
import { useMessages } from "@/i18n";
import { frameMessages } from "@/i18n/frame";

export default function NotFoundScreen(): ReactElement {
  const texts = useMessages(frameMessages);
  return (
    <Screen isCentered>
      <EmptyState
        icon="compass-outline"
        title={texts.notFoundTitle}
        action={{ label: texts.openMap, onPress: () => router.replace("/") }}
      />
    </Screen>
  );
}
