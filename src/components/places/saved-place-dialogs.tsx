import type { ReactElement } from "react";
import { Dialog } from "@/components/ui";
import { useMessages } from "@/i18n";
import { commonMessages } from "@/i18n/common";
import { savedMessages } from "@/i18n/places";
import { deleteSavedPlace, renameSavedPlace, type SavedPlace } from "@/store/places/places-store";
import { NameDialog } from "./name-dialog";
import { savedTitle } from "./place-rows";

interface Props {
  saved: SavedPlace;
  onClose: () => void;
}

export function RenameDialog({ saved, onClose }: Props): ReactElement {
  return (
    <NameDialog
      title={useMessages(savedMessages).rename}
      initialName={savedTitle(saved)}
      onSave={(name) => renameSavedPlace(saved.id, name)}
      onClose={onClose}
    />
  );
}

export function DeleteDialog({ saved, onClose }: Props): ReactElement {
  const texts = useMessages(savedMessages);
  const { cancel } = useMessages(commonMessages);
  const confirm = (): void => {
    deleteSavedPlace(saved.id);
    onClose();
  };
  return (
    <Dialog
      title={texts.deleteQuestion(savedTitle(saved))}
      body={saved.place.address}
      onClose={onClose}
      actions={[
        { label: texts.delete, variant: "danger", onPress: confirm },
        { label: cancel, onPress: onClose },
      ]}
    />
  );
}
