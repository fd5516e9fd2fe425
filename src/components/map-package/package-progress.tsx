import type { ReactElement } from "react";
import { View } from "react-native";
import { AppText, ProgressMeter } from "@/components/ui";
import { useMessages } from "@/i18n";
import { downloadMessages } from "@/i18n/download";
import { useMapPackageStore } from "@/store/map-package/map-package-store";

/** Shows nothing until a download has begun. */
export function PackageProgress(): ReactElement | null {
  const texts = useMessages(downloadMessages);
  const { state, offer, downloadedBytes } = useMapPackageStore();
  if (downloadedBytes === 0 && state !== "downloading" && state !== "paused") return null;
  const totalBytes = offer?.sizeBytes ?? downloadedBytes;
  const fraction = totalBytes > 0 ? downloadedBytes / totalBytes : 0;
  return (
    <View className="gap-2 self-stretch pt-2">
      <ProgressMeter label={texts.progress} fraction={fraction} />
      <View className="flex-row flex-wrap justify-between gap-2">
        <AppText variant="caption" tone="secondary">
          {texts.progressOf(downloadedBytes, totalBytes)}
        </AppText>
        <AppText variant="label">
          {state === "paused" ? texts.paused : `${Math.floor(fraction * 100)}%`}
        </AppText>
      </View>
    </View>
  );
}
