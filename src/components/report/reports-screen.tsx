import { FlashList } from "@shopify/flash-list";
import { type ReactElement, useState } from "react";
import { ActivityIndicator } from "react-native";
import { FailureBanner } from "@/components/account/failure-banner";
import { openSignIn } from "@/components/account/open-sign-in";
import { Banner, Dialog, EmptyState, goBack, Screen } from "@/components/ui";
import { useOwnReports } from "@/hooks/queries/use-own-reports";
import { useMessages } from "@/i18n";
import { accountMessages } from "@/i18n/account";
import { commonMessages } from "@/i18n/common";
import { reportMessages } from "@/i18n/reports";
import { deleteQueuedReport } from "@/store/online/report-queue";
import { useSessionStore } from "@/store/online/session-store";
import { ReportRow } from "./report-row";

export function ReportsScreen(): ReactElement {
  const messages = useMessages(reportMessages);
  const { signIn, sessionEnded } = useMessages(accountMessages);
  const { cancel } = useMessages(commonMessages);
  const { account, isRefused } = useSessionStore();
  const { reports, refresh } = useOwnReports();
  const [doomedId, setDoomedId] = useState<string>();
  const doomed = reports.find(({ id, status }) => id === doomedId && status === "queued");
  const keep = (): void => setDoomedId(undefined);
  const signInAction = { label: signIn, onPress: openSignIn };

  const empty = account ? (
    <EmptyState icon="flag-outline" title={messages.empty} body={messages.emptyBody} />
  ) : (
    <EmptyState
      icon="person-outline"
      title={messages.needsAccount}
      body={messages.needsAccountBody}
      action={signInAction}
    />
  );
  return (
    <Screen title={messages.listTitle} onBack={goBack} scrolls={false}>
      {isRefused ? (
        <Banner text={sessionEnded} action={signInAction} />
      ) : (
        <FailureBanner error={refresh.error} onRetry={() => void refresh.refetch()} />
      )}
      <FlashList
        data={reports}
        keyExtractor={({ id }) => id}
        maintainVisibleContentPosition={{ disabled: true }}
        renderItem={({ item }) => <ReportRow report={item} onDelete={() => setDoomedId(item.id)} />}
        ListEmptyComponent={refresh.isLoading ? <ActivityIndicator /> : empty}
      />
      {doomed && (
        <Dialog
          title={messages.deleteTitle}
          body={messages.types[doomed.type]}
          onClose={keep}
          actions={[
            { label: messages.deleteReport, variant: "danger", onPress: () => deleteQueuedReport(doomed.id) },
            { label: cancel, onPress: keep },
          ]}
        />
      )}
    </Screen>
  );
}
