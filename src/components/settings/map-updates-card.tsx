import { router } from "expo-router";
import type { ReactElement } from "react";
import { ActivityIndicator } from "react-native";
import { DailyChangesRow } from "@/components/account/daily-changes-row";
import { Card, ListRow } from "@/components/ui";
import { useMessages } from "@/i18n";
import { commonMessages } from "@/i18n/common";
import { downloadMessages } from "@/i18n/download";
import { settingsMessages } from "@/i18n/settings";
import { checkForMap } from "@/store/map-package/download-actions";
import { useMapPackageStore } from "@/store/map-package/map-package-store";
import { usePalette } from "@/theme";

const openDownload = (): void => router.push("/download");

function UpdateRow(): ReactElement {
  const texts = useMessages(settingsMessages);
  const download = useMessages(downloadMessages);
  const { needsMap } = useMessages(commonMessages);
  const { accentText } = usePalette();
  const { info, offer, downloadedBytes, fault, isChecking, isUpToDate, isWaitingForTrip } =
    useMapPackageStore();

  if (info && !offer) {
    return (
      <ListRow
        icon="refresh"
        title={texts.checkForUpdate}
        subtitle={fault ? download.faults[fault] : isUpToDate ? texts.upToDate : undefined}
        trailing={isChecking && <ActivityIndicator color={accentText} />}
        onPress={checkForMap}
      />
    );
  }
  const size =
    offer &&
    (downloadedBytes > 0
      ? download.progressOf(downloadedBytes, offer.sizeBytes)
      : download.bytes(offer.sizeBytes));
  return (
    <ListRow
      icon="cloud-download-outline"
      title={info ? texts.updateAvailable : needsMap}
      subtitle={isWaitingForTrip ? download.waitingForTrip : size}
      hasChevron
      onPress={openDownload}
    />
  );
}

export function MapUpdatesCard(): ReactElement {
  const texts = useMessages(settingsMessages);
  const info = useMapPackageStore((store) => store.info);
  return (
    <Card title={texts.mapCard} isList>
      <ListRow
        icon="map-outline"
        title={texts.installedVersion}
        subtitle={info ? `${info.areaName} · ${info.version}` : texts.noMap}
      />
      <UpdateRow />
      <DailyChangesRow />
    </Card>
  );
}
