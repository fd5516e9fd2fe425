import type { ReactElement } from "react";
import { HomeMap } from "@/components/map/home-map";
import { NoMapNotice } from "@/components/map-package/no-map-notice";
import { Screen } from "@/components/ui";
import { useMessages } from "@/i18n";
import { mapMessages } from "@/i18n/route-view";
import { useMapPackageStore } from "@/store/map-package/map-package-store";

export default function MapRoute(): ReactElement {
  const info = useMapPackageStore((state) => state.info);
  const { map } = useMessages(mapMessages);
  return info ? (
    <HomeMap info={info} />
  ) : (
    <Screen title={map} isTab>
      <NoMapNotice />
    </Screen>
  );
}
