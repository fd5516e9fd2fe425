import { useLocalSearchParams } from "expo-router";
import { type ComponentProps, type ReactElement, useState } from "react";
import { openSignIn } from "@/components/account/open-sign-in";
import { EmptyState, goBack, Screen } from "@/components/ui";
import { useMessages } from "@/i18n";
import { accountMessages } from "@/i18n/account";
import { reportMessages } from "@/i18n/reports";
import { isOnEarth } from "@/lib/geo/coordinates";
import { queueReport } from "@/store/online/report-queue";
import { useSessionStore } from "@/store/online/session-store";
import { isTripActive, useTripStore } from "@/store/trip/trip-store";
import { ReportForm } from "./report-form";
import { ReportThanks } from "./report-thanks";

export function ReportScreen(): ReactElement {
  const messages = useMessages(reportMessages);
  const { signIn } = useMessages(accountMessages);
  const { lat = "", lon = "" } = useLocalSearchParams<{ lat?: string; lon?: string }>();
  const point = { lat: parseFloat(lat), lon: parseFloat(lon) };
  const hasAccount = useSessionStore(({ account }) => account !== undefined);
  const isDriving = useTripStore(({ state }) => isTripActive(state));
  const [reportId, setReportId] = useState<string>();

  const notice = (content: ComponentProps<typeof EmptyState>): ReactElement => (
    <Screen title={messages.title} onBack={goBack} isCentered>
      <EmptyState {...content} />
    </Screen>
  );

  if (reportId) return <ReportThanks reportId={reportId} isDriving={isDriving} />;
  if (!isOnEarth(point))
    return notice({ icon: "location-outline", title: messages.noLocation, body: messages.noLocationBody });
  if (!hasAccount) {
    return notice({
      icon: "person-outline",
      title: messages.needsAccount,
      body: isDriving ? messages.signInLater : messages.needsAccountBody,
      action: isDriving
        ? { label: messages.backToGuidance, onPress: goBack }
        : { label: signIn, onPress: openSignIn },
    });
  }
  return (
    <ReportForm point={point} onSend={(type, note) => setReportId(queueReport({ ...point, type, note }))} />
  );
}
