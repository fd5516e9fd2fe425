import { useMutation } from "@tanstack/react-query";
import { router } from "expo-router";
import { type ReactElement, useState } from "react";
import { View } from "react-native";
import { NoMapNotice } from "@/components/map-package/no-map-notice";
import { AppText, Banner, Button, Card, goBack, IconDisc, ListRow, Screen } from "@/components/ui";
import { useMessages } from "@/i18n";
import { destinationMessages } from "@/i18n/places";
import { containsPoint } from "@/lib/geo/coordinates";
import { shareLink } from "@/lib/links/map-links";
import { formatCoordinates } from "@/lib/search/coordinates-text";
import { shareText } from "@/platform/sharing/sharing";
import { useMapPackageStore } from "@/store/map-package/map-package-store";
import { isSamePlace, usePlacesStore } from "@/store/places/places-store";
import { useTripStore } from "@/store/trip/trip-store";
import type { PlaceDraft } from "./open-destination";
import { distanceText, SAVED_ICONS } from "./place-rows";
import { SaveDialog } from "./save-dialog";
import { useDescribedPlace } from "./use-described-place";
import { usePositionAtOpening } from "./use-position-at-opening";

export function DestinationDetail({ draft }: { draft: PlaceDraft }): ReactElement {
  const texts = useMessages(destinationMessages);
  const place = useDescribedPlace(draft);
  const map = useMapPackageStore((store) => store.info);
  const saved = usePlacesStore((store) => store.saved.find((entry) => isSamePlace(entry.place, place)));
  const distance = distanceText(place, usePositionAtOpening());
  const [isSaving, setIsSaving] = useState(false);
  const share = useMutation({
    mutationFn: () => shareText([place.name, place.address, shareLink(place)].filter(Boolean).join("\n")),
  });
  const drive = (): void => {
    useTripStore.getState().preview(place);
    router.push("/preview");
  };

  const actions = (
    <>
      {share.data === "copied" && (
        <Banner icon="checkmark-circle" text={texts.copied} onDismiss={share.reset} />
      )}
      {share.isError && <Banner tone="error" text={texts.shareFailed} onDismiss={share.reset} />}
      <View className="flex-row gap-2">
        <Button
          variant="secondary"
          icon={saved ? SAVED_ICONS[saved.kind] : "star-outline"}
          label={saved ? texts.saved : texts.save}
          onPress={() => setIsSaving(true)}
          style={{ flexGrow: 1 }}
        />
        <Button
          variant="secondary"
          icon="share-social-outline"
          label={texts.share}
          onPress={() => share.mutate()}
          style={{ flexGrow: 1 }}
        />
      </View>
      <Button icon="navigate" label={texts.drive} disabled={!map} onPress={drive} />
    </>
  );
  return (
    <Screen title={texts.title} onBack={goBack} footer={actions}>
      <Card>
        <IconDisc icon="location" size={56} />
        <AppText role="heading" variant="title" selectable testID="destination-name">
          {place.name}
        </AppText>
        {!!place.address && (
          <AppText tone="secondary" selectable>
            {place.address}
          </AppText>
        )}
      </Card>
      {draft.isApproximate && <Banner text={texts.approximate} />}
      {map && !containsPoint(map.bounds, place) && <Banner text={texts.outsideMap(map.areaName)} />}
      <Card isList>
        <ListRow icon="locate" title={formatCoordinates(place)} subtitle={texts.coordinates} />
        <ListRow icon="layers" title={texts.sources[place.source]} subtitle={texts.source} />
        {distance && <ListRow icon="md:map-marker-distance" title={distance} subtitle={texts.distance} />}
      </Card>
      {!map && <NoMapNotice />}
      {isSaving && <SaveDialog place={place} onClose={() => setIsSaving(false)} />}
    </Screen>
  );
}
