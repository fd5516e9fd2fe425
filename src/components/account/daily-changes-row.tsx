import { isSameDay } from "date-fns/isSameDay";
import type { ReactElement } from "react";
import { ListRow } from "@/components/ui";
import { useApplyDailyChanges } from "@/hooks/mutations/use-apply-daily-changes";
import { useFocusedNow } from "@/hooks/use-focused-now";
import { useMessages } from "@/i18n";
import { dailyChangesMessages } from "@/i18n/account";
import { useDailyChangesStore } from "@/store/online/daily-changes-store";
import { signedInUserId, useSessionStore } from "@/store/online/session-store";
import { FailureBanner } from "./failure-banner";
import { openSignIn } from "./open-sign-in";
import { useDayText } from "./use-day-text";

export function DailyChangesRow(): ReactElement {
  const messages = useMessages(dailyChangesMessages);
  const dayText = useDayText();
  const isSignedIn = useSessionStore(signedInUserId) !== undefined;
  const { changes, fetchedAtMs } = useDailyChangesStore();
  const { nowMs } = useFocusedNow();
  const { mutate, isPending, error } = useApplyDailyChanges();
  const row = {
    icon: "today-outline",
    value: changes.length > 0 ? messages.applied(changes.length) : undefined,
  } as const;

  if (!isSignedIn) {
    return (
      <ListRow
        {...row}
        title={messages.apply}
        subtitle={messages.needsAccount}
        hasChevron
        onPress={openSignIn}
      />
    );
  }
  if (fetchedAtMs !== undefined && isSameDay(fetchedAtMs, nowMs)) {
    return <ListRow {...row} title={messages.title} subtitle={messages.upToDate} />;
  }
  const lastCheck = fetchedAtMs === undefined ? messages.never : messages.checkedOn(dayText(fetchedAtMs));
  return (
    <>
      <ListRow
        {...row}
        title={messages.apply}
        subtitle={isPending ? messages.checking : lastCheck}
        disabled={isPending}
        onPress={() => mutate()}
      />
      <FailureBanner error={error} onRetry={() => mutate()} />
    </>
  );
}
