import type { ReactElement } from "react";
import { View } from "react-native";
import { StatusTag } from "@/components/account/status-tag";
import { useDayText } from "@/components/account/use-day-text";
import { AppText, Card, IconButton, ListRow } from "@/components/ui";
import { useMessages } from "@/i18n";
import { reportMessages } from "@/i18n/reports";
import { formatCoordinates } from "@/lib/search/coordinates-text";
import { type OwnReport, useReportsStore } from "@/store/online/reports-store";
import { REPORT_ICONS, REPORT_STATUS_LOOKS } from "./report-looks";

export function ReportRow({ report, onDelete }: { report: OwnReport; onDelete: () => void }): ReactElement {
  const messages = useMessages(reportMessages);
  const dayText = useDayText();
  const { id, type, status, note, createdAt } = report;
  const canDelete = useReportsStore(({ sendingId }) => sendingId !== id) && status === "queued";
  return (
    <Card isList testID="report" style={{ marginBottom: 8 }}>
      <ListRow
        icon={REPORT_ICONS[type]}
        title={messages.types[type]}
        subtitle={formatCoordinates(report)}
        trailing={
          canDelete && (
            <IconButton
              icon="trash-outline"
              tone="secondary"
              label={messages.deleteReport}
              onPress={onDelete}
            />
          )
        }
      />
      {!!note && <AppText>{note}</AppText>}
      <View className="flex-row flex-wrap items-center justify-between gap-2 py-2">
        <StatusTag label={messages.statuses[status]} {...REPORT_STATUS_LOOKS[status]} />
        <AppText variant="caption" tone="secondary">
          {dayText(Date.parse(createdAt))}
        </AppText>
      </View>
    </Card>
  );
}
