import type { ReactElement } from "react";
import { View } from "react-native";
import { GroupedList } from "@/components/places/grouped-list";
import { Banner, EmptyState } from "@/components/ui";
import { useMessages } from "@/i18n";
import { commonMessages } from "@/i18n/common";
import { searchMessages } from "@/i18n/places";
import { usePlacesStore } from "@/store/places/places-store";
import { ClearRecentsButton } from "./clear-recents-button";
import { SearchShortcuts } from "./search-shortcuts";
import { useSearchGroups } from "./use-search-groups";

interface Props {
  text: string;
  areaName: string;
  onSearch: (text: string) => void;
}

export function SearchResults({ text, areaName, onSearch }: Props): ReactElement {
  const texts = useMessages(searchMessages);
  const { tryAgain } = useMessages(commonMessages);

  const hasRecents = usePlacesStore(({ recents }) => recents.length > 0);
  const { groups, isOnlineGroupMissing, isSettled, retry } = useSearchGroups(text);
  if (!text.trim()) {
    const clear = hasRecents ? <ClearRecentsButton /> : undefined;
    return <GroupedList groups={groups} header={<SearchShortcuts onSearch={onSearch} />} footer={clear} />;
  }
  const nothingFound = (
    <EmptyState icon="search" title={texts.nothingFound} body={texts.nothingFoundHint(areaName)} />
  );
  return (
    <>
      {retry && <Banner tone="error" text={texts.failed} action={{ label: tryAgain, onPress: retry }} />}
      <View className="flex-1">
        <GroupedList groups={groups} empty={isSettled && !retry ? nothingFound : undefined} />
      </View>
      {isOnlineGroupMissing && <Banner icon="cloud-offline-outline" text={texts.offlineNote} />}
    </>
  );
}
