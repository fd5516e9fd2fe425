import { router } from "expo-router";
import { useEffect, type ReactElement } from "react";
import { DownloadButtons } from "@/components/map-package/download-buttons";
import { DownloadNotice } from "@/components/map-package/download-notice";
import { PackageCard } from "@/components/map-package/package-card";
import { EmptyState, goBack, Screen } from "@/components/ui";
import { useScreenAwake } from "@/hooks/use-screen-awake";
import { useMessages } from "@/i18n";
import { downloadMessages } from "@/i18n/download";
import { checkForMap } from "@/store/map-package/download-actions";
import { useMapPackageStore } from "@/store/map-package/map-package-store";
import { useSettingsStore } from "@/store/settings-store";

/** Long enough to see the bar reach its end. */
const FULL_BAR_MS = 400;

const goToPermission = (): void => router.replace("/permission");

export default function DownloadScreen(): ReactElement {
  const texts = useMessages(downloadMessages);
  const isFirstRun = !useSettingsStore((settings) => settings.hasFinishedFirstRun);
  const hasMap = useMapPackageStore((store) => store.engine !== undefined);
  // A locked phone suspends the download.
  useScreenAwake(useMapPackageStore((store) => store.state === "downloading"));

  useEffect(() => {
    void checkForMap();
  }, []);
  useEffect(() => {
    if (!isFirstRun || !hasMap) return;
    const timer = setTimeout(goToPermission, FULL_BAR_MS);
    return () => clearTimeout(timer);
  }, [isFirstRun, hasMap]);

  return (
    <Screen
      title={isFirstRun ? undefined : texts.title}
      onBack={isFirstRun ? undefined : goBack}
      isCentered={isFirstRun}
      footer={<DownloadButtons isFirstRun={isFirstRun} onLeave={isFirstRun ? goToPermission : goBack} />}
    >
      {isFirstRun && <EmptyState icon="cloud-download-outline" title={texts.title} body={texts.pitch} />}
      <DownloadNotice />
      <PackageCard />
    </Screen>
  );
}
