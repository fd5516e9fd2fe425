import { useMutation } from "@tanstack/react-query";
import { type ReactElement, useState } from "react";
import { Linking, View } from "react-native";
import { openDestination } from "@/components/places/open-destination";
import { Banner, ListRow, Pill } from "@/components/ui";
import { useMessages } from "@/i18n";
import { commonMessages } from "@/i18n/common";
import { importMessages } from "@/i18n/imports";
import { hasPhotoLibrary, pickLibraryPhoto, pickPhotoFile } from "@/platform/photos/photos";

export function PhotoRow(): ReactElement {
  const texts = useMessages(importMessages);
  const { settings } = useMessages(commonMessages);
  const [isChoosing, setIsChoosing] = useState(false);
  const photo = useMutation({
    mutationFn: (pick: typeof pickPhotoFile) => pick(),
    onSuccess: (picked) => typeof picked === "object" && openDestination({ ...picked, source: "photo" }),
  });
  const fault = photo.isError ? "notAPhoto" : typeof photo.data === "string" ? photo.data : undefined;
  return (
    <>
      <ListRow
        icon="image"
        title={texts.photo}
        subtitle={texts.photoHint}
        hasChevron
        onPress={() => (hasPhotoLibrary ? setIsChoosing(!isChoosing) : photo.mutate(pickPhotoFile))}
      />
      {/* Not a dialog: iOS cannot present a picker while one is closing. */}
      {isChoosing && (
        <View className="flex-row flex-wrap gap-2 pb-2">
          <Pill icon="images" label={texts.photoLibrary} onPress={() => photo.mutate(pickLibraryPhoto)} />
          <Pill icon="cloud" label={texts.photoFiles} onPress={() => photo.mutate(pickPhotoFile)} />
        </View>
      )}
      {fault && (
        <Banner
          tone="error"
          text={texts.photoFaults[fault]}
          action={
            fault === "denied" ? { label: settings, onPress: () => void Linking.openSettings() } : undefined
          }
          onDismiss={photo.reset}
        />
      )}
    </>
  );
}
