import { router } from "expo-router";
import type { ReactElement } from "react";
import { View } from "react-native";
import { EmptyState } from "@/components/ui";
import { useMessages } from "@/i18n";
import { commonMessages } from "@/i18n/common";
import { downloadMessages } from "@/i18n/download";
import { useMapPackageStore } from "@/store/map-package/map-package-store";
import { PackageProgress } from "./package-progress";

/** Stands in for whatever needs a map, while there is none. */
export function NoMapNotice(): ReactElement {
  const { needsMap } = useMessages(commonMessages);
  const texts = useMessages(downloadMessages);
  const hasBegun = useMapPackageStore(({ state }) => state === "downloading" || state === "paused");
  return (
    <View>
      <EmptyState
        icon="map-outline"
        title={needsMap}
        action={{ label: hasBegun ? texts.title : texts.download, onPress: () => router.push("/download") }}
      />
      {hasBegun && <PackageProgress />}
    </View>
  );
}
