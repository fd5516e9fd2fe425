import { type ReactElement, useState } from "react";
import { ActivityIndicator, Linking } from "react-native";
import { NoMapNotice } from "@/components/map-package/no-map-notice";
import { Banner, EmptyState, goBack, Screen } from "@/components/ui";
import { useMessages } from "@/i18n";
import { commonMessages } from "@/i18n/common";
import { destinationMessages, searchMessages } from "@/i18n/places";
import { type FoundPlace, locateText } from "@/lib/links/locate-text";
import { usePalette } from "@/theme";
import { AddressNotFound } from "./address-not-found";
import { DestinationDetail } from "./destination-detail";
import type { PlaceDraft, PlaceText } from "./open-destination";
import { useMapQuery } from "./use-map-query";
import { usePositionAtOpening } from "./use-position-at-opening";

/** A contact or an event keeps its own name, and what was found becomes its address. */
function draftOf(found: FoundPlace, { name, source }: PlaceText): PlaceDraft {
  if (!name) return { ...found, source };
  const address = found.address === undefined ? "" : [found.name, found.address].filter(Boolean).join(" - ");
  return { ...found, source, name, address };
}

/** Destination detail for text that has yet to be located, or the reason why it cannot be. */
export function DestinationFromText({ given }: { given: PlaceText }): ReactElement {
  const texts = useMessages(destinationMessages);
  const { failed } = useMessages(searchMessages);
  const { tryAgain } = useMessages(commonMessages);
  const { accentText } = usePalette();
  const near = usePositionAtOpening();
  const [text, setText] = useState(given.text);
  const [chosen, setChosen] = useState<FoundPlace>();
  const {
    data: located,
    isPending,
    isError,
    refetch,
  } = useMapQuery(
    ["locate", text, near],
    (engine, signal) =>
      locateText(text, { near, search: engine && ((query) => engine.search(query, signal)) }),
    { placeholderData: (previous) => previous },
  );

  const found = chosen ?? (located?.status === "found" ? located.place : undefined);
  if (found) return <DestinationDetail draft={draftOf(found, given)} />;
  return (
    <Screen title={given.name || texts.title} onBack={goBack}>
      {isPending && <ActivityIndicator color={accentText} />}
      {isError && (
        <Banner tone="error" text={failed} action={{ label: tryAgain, onPress: () => void refetch() }} />
      )}
      {located?.status === "needsMap" && <NoMapNotice />}
      {located?.status === "notFound" && (
        <AddressNotFound {...located} onRetry={setText} onChoose={setChosen} />
      )}
      {located?.status === "needsNetwork" && (
        <EmptyState
          icon="cloud-offline-outline"
          title={texts.shortLink}
          body={texts.shortLinkHint}
          action={{ label: texts.openInBrowser, onPress: () => void Linking.openURL(located.link) }}
        />
      )}
    </Screen>
  );
}
