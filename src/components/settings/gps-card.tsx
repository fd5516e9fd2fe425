import type { ReactElement } from "react";
import { Card, ListRow } from "@/components/ui";
import { useMessages } from "@/i18n";
import { settingsMessages } from "@/i18n/settings";
import { usePositionStore } from "@/store/position-store";

export function GpsCard(): ReactElement {
  const texts = useMessages(settingsMessages);
  const isExternal = usePositionStore((store) => store.gpsStatus === "external");
  return (
    <Card title={texts.gpsCard} isList>
      <ListRow
        icon="radio-outline"
        title={`${texts.externalGps}: ${isExternal ? texts.externalInUse : texts.externalAbsent}`}
        subtitle={texts.externalHint}
      />
    </Card>
  );
}
