import type { ReactElement } from "react";
import { Banner } from "@/components/ui";
import { useMessages } from "@/i18n";
import { commonMessages } from "@/i18n/common";
import { downloadMessages } from "@/i18n/download";
import { checkForMap } from "@/store/map-package/download-actions";
import { lacksSpace, neededBytes, useMapPackageStore } from "@/store/map-package/map-package-store";

/** The one thing that the driver should know about the download now, if any. */
export function DownloadNotice(): ReactElement | null {
  const texts = useMessages(downloadMessages);
  const { tryAgain } = useMessages(commonMessages);
  const store = useMapPackageStore();

  if (store.isWaitingForTrip) return <Banner text={texts.waitingForTrip} />;
  if (store.state !== "downloading" && lacksSpace(store)) {
    const needed = neededBytes(store);
    const text = texts.lowSpace(needed, needed - (store.freeBytes ?? 0));
    return <Banner tone="error" text={text} action={{ label: tryAgain, onPress: checkForMap }} />;
  }
  if (store.fault) return <Banner tone="error" text={texts.faults[store.fault]} />;
  return store.isUpToDate ? <Banner icon="checkmark-circle" text={texts.installed} /> : null;
}
