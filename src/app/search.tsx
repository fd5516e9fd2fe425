import { type ReactElement, useState } from "react";
import { NoMapNotice } from "@/components/map-package/no-map-notice";
import { SearchResults } from "@/components/search/search-results";
import { goBack, IconButton, Screen, TextField } from "@/components/ui";
import { useMessages } from "@/i18n";
import { searchMessages } from "@/i18n/places";
import { MAX_TEXT_LENGTH } from "@/lib/links/locate-text";
import { useMapPackageStore } from "@/store/map-package/map-package-store";

export default function SearchScreen(): ReactElement {
  const texts = useMessages(searchMessages);
  const map = useMapPackageStore((store) => store.info);
  const [text, setText] = useState("");
  const field = (
    <TextField
      label={texts.search}
      isLabelHidden
      icon="search"
      placeholder={texts.placeholder}
      value={text}
      onChangeText={setText}
      editable={!!map}
      autoFocus={!!map}
      autoCorrect={false}
      autoCapitalize="none"
      autoComplete="off"
      enterKeyHint="search"
      maxLength={MAX_TEXT_LENGTH}
      trailing={
        text !== "" && (
          <IconButton icon="close-circle" tone="secondary" label={texts.clear} onPress={() => setText("")} />
        )
      }
    />
  );
  return (
    <Screen onBack={goBack} headerContent={field} scrolls={!map}>
      {map ? <SearchResults text={text} areaName={map.areaName} onSearch={setText} /> : <NoMapNotice />}
    </Screen>
  );
}
