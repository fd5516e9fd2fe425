import { router } from "expo-router";
import type { ReactElement } from "react";
import { EmptyState } from "@/components/ui";
import { useMessages } from "@/i18n";
import { commonMessages } from "@/i18n/common";

/** Stands in for whatever needs a map, while there is none. */
export function NoMapNotice(): ReactElement {
  const { needsMap } = useMessages(commonMessages);
  return (
    <EmptyState
      icon="map-outline"
      title={needsMap}
      action={{ label: "Download", onPress: () => router.push("/download") }}
    />
  );
}
