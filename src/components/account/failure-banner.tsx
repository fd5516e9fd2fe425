import type { ReactElement } from "react";
import { Banner } from "@/components/ui";
import { useMessages } from "@/i18n";
import { failureMessages } from "@/i18n/account";
import { commonMessages } from "@/i18n/common";
import { failureCode } from "@/lib/http/api-failure";

/** Says why a call to the backend failed, and offers "Try again" where that could help. */
export function FailureBanner({
  error,
  onRetry,
}: {
  error: unknown;
  onRetry?: () => void;
}): ReactElement | null {
  const messages: Record<string, string | undefined> & { noAnswer: string } = useMessages(failureMessages);
  const { tryAgain } = useMessages(commonMessages);
  if (!error) return null;
  const reason = messages[failureCode(error) ?? ""];
  if (reason) return <Banner tone="error" text={reason} />;
  return (
    <Banner
      tone="error"
      icon="cloud-offline"
      text={messages.noAnswer}
      action={onRetry && { label: tryAgain, onPress: onRetry }}
    />
  );
}
