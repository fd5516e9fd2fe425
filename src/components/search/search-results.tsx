import type { ReactElement } from "react";
import { View } from "react-native";
import { GroupedList } from "@/components/places/grouped-list";
import { Banner, Button, EmptyState } from "@/components/ui";
import { useMessages } from "@/i18n";
import { commonMessages } from "@/i18n/common";
import { savedMessages, searchMessages } from "@/i18n/places";
import { clearRecents, usePlacesStore } from "@/store/places/places-store";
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
  const savedTexts = useMessages(savedMessages);
  const hasRecents = usePlacesStore(({ recents }) => recents.length > 0);
  const { groups, isOnlineGroupMissing, isSettled, retry } = useSearchGroups(text);
  if (!text.trim()) {
    const clear = hasRecents ? (
      <Button variant="quiet" label={savedTexts.clearRecents} onPress={clearRecents} />
    ) : undefined;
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
