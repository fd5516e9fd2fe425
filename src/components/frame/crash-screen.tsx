import type { ErrorBoundaryProps } from "expo-router";
import type { ReactElement } from "react";
import { AppText, EmptyState, Screen } from "@/components/ui";
import { useMessages } from "@/i18n";
import { commonMessages } from "@/i18n/common";
import { frameMessages } from "@/i18n/frame";

export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactElement {
  const texts = useMessages(frameMessages);
  const { tryAgain } = useMessages(commonMessages);
  return (
    <Screen isCentered>
      <EmptyState
        icon="warning-outline"
        title={texts.crashTitle}
        body={texts.crashBody}
        action={{ label: tryAgain, onPress: () => void retry() }}
      />
      <AppText variant="caption" tone="secondary" isCentered selectable>
        {error.message}
      </AppText>
    </Screen>
  );
}
