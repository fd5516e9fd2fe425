import { useQuery } from "@tanstack/react-query";
import { router } from "expo-router";
import { type ReactElement, useEffect, useMemo, useState } from "react";
import { ActivityIndicator, AppState, Linking } from "react-native";
import { GroupedList } from "@/components/places/grouped-list";
import { deviceEntryRow } from "@/components/places/place-rows";
import { EmptyState, goBack, Screen, TextField } from "@/components/ui";
import { useMessages } from "@/i18n";
import { commonMessages } from "@/i18n/common";
import { importMessages } from "@/i18n/imports";
import { searchMessages } from "@/i18n/places";
import { listFilter } from "@/lib/search/list-filter";
import { usePalette } from "@/theme";
import type { DeviceList } from "@/types/device-entry";

interface Props {
  source: "contact" | "calendar";
  read: () => Promise<DeviceList>;
}

/** The contacts or the events that have an address, or why there are none. */
export function DeviceListScreen({ source, read }: Props): ReactElement {
  const texts = useMessages(importMessages);
  const common = useMessages(commonMessages);
  const search = useMessages(searchMessages);
  const { accentText } = usePalette();
  const own = source === "contact" ? texts.contacts : texts.calendar;
  const icon = source === "contact" ? "people" : "calendar";
  const [typed, setTyped] = useState("");
  const { data, isPending, isError, refetch } = useQuery({
    queryKey: ["device-list", source],
    queryFn: read,
    gcTime: 0,
    refetchOnReconnect: false,
  });
  const filter = useMemo(
    () => listFilter(Array.isArray(data) ? data : [], ({ name, text }) => `${name} ${text}`),
    [data],
  );

  const [hasOpenedSettings, setHasOpenedSettings] = useState(false);
  useEffect(() => {
    if (!hasOpenedSettings) return;
    const listener = AppState.addEventListener("change", (state) => {
      if (state !== "active") return;
      setHasOpenedSettings(false);
      void refetch();
    });
    return () => listener.remove();
  }, [hasOpenedSettings, refetch]);
  const openSettings = (): void => {
    setHasOpenedSettings(true);
    void Linking.openSettings();
  };

  const hasEntries = Array.isArray(data) && data.length > 0;
  return (
    <Screen title={own.title} onBack={goBack} scrolls={!hasEntries}>
      {isPending && <ActivityIndicator color={accentText} />}
      {isError && (
        <EmptyState
          icon={icon}
          title={texts.listFailed}
          action={{ label: common.tryAgain, onPress: () => void refetch() }}
        />
      )}
      {data === "denied" && (
        <EmptyState
          icon={icon}
          title={own.denied}
          body={texts.deniedHint}
          action={{ label: common.settings, onPress: openSettings }}
        />
      )}
      {data === "needsPhone" && (
        <EmptyState
          icon="phone-portrait-outline"
          title={own.needsPhone}
          body={texts.needsPhoneHint}
          action={{ label: texts.paste, onPress: () => router.replace("/import-paste") }}
        />
      )}
      {Array.isArray(data) && !hasEntries && (
        <EmptyState icon={icon} title={own.empty} body={own.emptyHint} />
      )}
      {hasEntries && (
        <>
          <TextField
            label={search.search}
            isLabelHidden
            icon="search"
            placeholder={search.search}
            value={typed}
            autoCorrect={false}
            onChangeText={setTyped}
          />
          <GroupedList
            groups={[{ rows: filter(typed.trim()).map((entry) => deviceEntryRow(entry, source)) }]}
            empty={<EmptyState icon="search" title={search.nothingFound} />}
          />
        </>
      )}
    </Screen>
  );
}
