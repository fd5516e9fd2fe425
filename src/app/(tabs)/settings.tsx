import type { ReactElement } from "react";
import { AccountSettings } from "@/components/account/account-settings";
import { GpsCard } from "@/components/settings/gps-card";
import { MapUpdatesCard } from "@/components/settings/map-updates-card";
import { PreferenceCards } from "@/components/settings/preference-cards";
import { AppText, Screen } from "@/components/ui";
import { useMessages } from "@/i18n";
import { commonMessages } from "@/i18n/common";
import { settingsMessages } from "@/i18n/settings";

export default function SettingsTab(): ReactElement {
  const { settings } = useMessages(commonMessages);
  const { credit } = useMessages(settingsMessages);
  return (
    <Screen title={settings} isTab>
      {/* First, so that the tab's dot leads to an update that is in sight. */}
      <MapUpdatesCard />
      <PreferenceCards />
      <AccountSettings />
      <GpsCard />
      <AppText variant="caption" tone="secondary" isCentered>
        {credit}
      </AppText>
    </Screen>
  );
}
