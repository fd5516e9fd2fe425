import { router } from "expo-router";
import { type ReactElement, useState } from "react";
import { GroupedList } from "@/components/places/grouped-list";
import { savedRow, savedTitle } from "@/components/places/place-rows";
import { DeleteDialog, RenameDialog } from "@/components/places/saved-place-dialogs";
import { EmptyState, IconButton, Screen } from "@/components/ui";
import { useMessages } from "@/i18n";
import { savedMessages } from "@/i18n/places";
import { type SavedPlace, usePlacesStore } from "@/store/places/places-store";

export default function SavedTab(): ReactElement {
  const texts = useMessages(savedMessages);
  const saved = usePlacesStore((store) => store.saved);
  const [renaming, setRenaming] = useState<SavedPlace>();
  const [deleting, setDeleting] = useState<SavedPlace>();
  const findPlace = { label: texts.findPlace, onPress: () => router.push("/search") };
  const rows = saved.map((entry) => ({
    ...savedRow(entry),
    testID: "saved-place",
    trailing: (
      <>
        <IconButton
          icon="pencil"
          tone="secondary"
          label={`${texts.rename} ${savedTitle(entry)}`}
          onPress={() => setRenaming(entry)}
        />
        <IconButton
          icon="trash-outline"
          tone="secondary"
          label={`${texts.delete} ${savedTitle(entry)}`}
          onPress={() => setDeleting(entry)}
        />
      </>
    ),
  }));
  return (
    <Screen
      title={texts.title}
      isTab
      scrolls={false}
      headerContent={saved.length > 0 && <IconButton icon="add" {...findPlace} />}
    >
      <GroupedList
        groups={[{ rows }]}
        empty={
          <EmptyState icon="star-outline" title={texts.empty} body={texts.emptyHint} action={findPlace} />
        }
      />
      {renaming && <RenameDialog saved={renaming} onClose={() => setRenaming(undefined)} />}
      {deleting && <DeleteDialog saved={deleting} onClose={() => setDeleting(undefined)} />}
    </Screen>
  );
}
