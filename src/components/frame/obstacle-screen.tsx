import type { ReactElement } from "react";
import { EmptyState, Screen } from "@/components/ui";
import { useMessages } from "@/i18n";
import { frameMessages } from "@/i18n/frame";
import type { Obstacle } from "@/platform/app-host/app-host";

export function ObstacleScreen({ obstacle }: { obstacle: Obstacle }): ReactElement {
  return (
    <Screen isCentered>
      <EmptyState icon="browsers-outline" {...useMessages(frameMessages)[obstacle]} />
    </Screen>
  );
}
