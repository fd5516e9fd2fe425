import type { ReactElement } from "react";
import { View } from "react-native";
import { AppText, Card } from "@/components/ui";
import { useMessages } from "@/i18n";
import { downloadMessages } from "@/i18n/download";
import { useMapPackageStore } from "@/store/map-package/map-package-store";
import { PackageProgress } from "./package-progress";

function Fact({ label, value }: { label: string; value?: string }): ReactElement | null {
  if (value === undefined) return null;
  return (
    <View accessible className="flex-row flex-wrap justify-between gap-x-4">
      <AppText tone="secondary">{label}</AppText>
      <AppText variant="strong">{value}</AppText>
    </View>
  );
}

/** The package on offer, or else the installed one. */
export function PackageCard(): ReactElement | null {
  const texts = useMessages(downloadMessages);
  const { offer, info, freeBytes, isChecking } = useMapPackageStore();
  const shown = offer ?? info;
  if (!shown && !isChecking) return null;
  return (
    <Card>
      <AppText role="heading" variant="heading">
        {texts.packageName}
      </AppText>
      {!shown && <AppText tone="secondary">{texts.checking}</AppText>}
      <Fact label={texts.area} value={shown?.areaName} />
      <Fact label={texts.version} value={shown?.version} />
      <Fact label={texts.size} value={offer && texts.bytes(offer.sizeBytes)} />
      <Fact label={texts.freeSpace} value={offer && texts.bytes(freeBytes ?? 0)} />
      <PackageProgress />
    </Card>
  );
}
