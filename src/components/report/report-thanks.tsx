import { router } from "expo-router";
import { type ReactElement, useEffect } from "react";
import { View } from "react-native";
import { StatusTag } from "@/components/account/status-tag";
import { Button, EmptyState, goBack, Screen } from "@/components/ui";
import { useMessages } from "@/i18n";
import { reportMessages } from "@/i18n/reports";
import { useReportsStore } from "@/store/online/reports-store";
import { useSessionStore } from "@/store/online/session-store";
import { REPORT_STATUS_LOOKS } from "./report-looks";

/** A driver gets the road ahead back without another tap. */
const SHOWN_WHILE_DRIVING_MS = 2_500;

export function ReportThanks({
  reportId,
  isDriving,
}: {
  reportId: string;
  isDriving: boolean;
}): ReactElement {
  const messages = useMessages(reportMessages);
  const isRefused = useSessionStore((session) => session.isRefused);
  const status = useReportsStore(
    ({ reports }) => reports.find(({ id }) => id === reportId)?.status ?? "queued",
  );

  useEffect(() => {
    if (!isDriving) return undefined;
    const timer = setTimeout(goBack, SHOWN_WHILE_DRIVING_MS);
    return () => clearTimeout(timer);
  }, [isDriving]);

  const body = {
    queued: isRefused ? messages.waitsForSignIn : messages.waitsForConnection,
    sent: messages.waitsForReview,
    accepted: undefined,
    rejected: messages.wasRefused,
  }[status];
  const footer = (
    <>
      <Button label={isDriving ? messages.backToGuidance : messages.done} onPress={goBack} />
      {!isDriving && (
        <Button variant="quiet" label={messages.listTitle} onPress={() => router.replace("/reports")} />
      )}
    </>
  );
  return (
    <Screen isCentered footer={footer}>
      <View className="items-center">
        <EmptyState icon="flag" title={messages.thanks} body={body} />
        <StatusTag label={messages.statuses[status]} {...REPORT_STATUS_LOOKS[status]} />
      </View>
    </Screen>
  );
}
