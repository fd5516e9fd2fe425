import { router } from "expo-router";
import type { ReactElement } from "react";
import { View } from "react-native";
import { CATEGORY_ICONS } from "@/components/places/place-rows";
import { Card, ListRow, Pill } from "@/components/ui";
import { useMessages } from "@/i18n";
import { searchMessages } from "@/i18n/places";

const KINDS = ["fuel", "parking", "pharmacy", "restaurant", "hospital"] as const;

/** What Search offers before anything is typed. */
export function SearchShortcuts({ onSearch }: { onSearch: (text: string) => void }): ReactElement {
  const texts = useMessages(searchMessages);
  return (
    <View className="gap-4 pb-4">
      <View className="flex-row flex-wrap gap-2">
        {KINDS.map((kind) => (
          <Pill
            key={kind}
            icon={CATEGORY_ICONS[kind]}
            label={texts.kinds[kind]}
            onPress={() => onSearch(texts.kinds[kind])}
          />
        ))}
      </View>
      <Card isList>
        <ListRow
          icon="download-outline"
          title={texts.importFrom}
          subtitle={texts.importHint}
          hasChevron
          onPress={() => router.push("/import")}
        />
      </Card>
    </View>
  );
}
