import type { ReactElement } from "react";
import { Button, type ButtonProps } from "@/components/ui";
import { useMessages } from "@/i18n";
import { commonMessages } from "@/i18n/common";
import { downloadMessages } from "@/i18n/download";
import {
  checkForMap,
  discardDownload,
  downloadMap,
  pauseDownload,
} from "@/store/map-package/download-actions";
import { lacksSpace, useMapPackageStore } from "@/store/map-package/map-package-store";

interface Props {
  isFirstRun: boolean;
  onLeave: () => void;
}

export function DownloadButtons({ isFirstRun, onLeave }: Props): ReactElement {
  const texts = useMessages(downloadMessages);
  const { tryAgain, notNow } = useMessages(commonMessages);
  const store = useMapPackageStore();
  const { state, offer, engine, fault, isChecking, isWaitingForTrip } = store;
  const isRunning = state === "downloading";
  const hasPart = !isRunning && (state === "paused" || store.downloadedBytes > 0);

  if (isWaitingForTrip || (engine && !offer && !fault))
    return <Button label={texts.proceed} onPress={onLeave} />;

  function mainButton(): ButtonProps {
    if (isRunning) return { label: texts.pause, icon: "pause", variant: "secondary", onPress: pauseDownload };
    if (!offer && fault) return { label: tryAgain, icon: "refresh", onPress: checkForMap };
    return {
      ...(hasPart
        ? { label: texts.resume, icon: "play" }
        : { label: texts.download, icon: "download-outline" }),
      onPress: downloadMap,
      disabled: !offer || lacksSpace(store),
      isBusy: !offer && isChecking,
    };
  }

  return (
    <>
      <Button {...mainButton()} />
      {isFirstRun && <Button variant="quiet" label={isRunning ? texts.proceed : notNow} onPress={onLeave} />}
      {!isFirstRun && hasPart && <Button variant="quiet" label={texts.discard} onPress={discardDownload} />}
    </>
  );
}
