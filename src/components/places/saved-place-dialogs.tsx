import { type ReactElement, useState } from "react";
import { Dialog, TextField } from "@/components/ui";
import { useMessages } from "@/i18n";
import { commonMessages } from "@/i18n/common";
import { destinationMessages, savedMessages } from "@/i18n/places";
import {
  deleteSavedPlace,
  MAX_LABEL_LENGTH,
  renameSavedPlace,
  type SavedPlace,
} from "@/store/places/places-store";
import { savedTitle } from "./place-rows";

interface Props {
  saved: SavedPlace;
  onClose: () => void;
}

export function RenameDialog({ saved, onClose }: Props): ReactElement {
  const texts = useMessages(savedMessages);
  const { save } = useMessages(destinationMessages);
  const { cancel } = useMessages(commonMessages);
  const [label, setLabel] = useState(savedTitle(saved));
  const submit = (): void => {
    renameSavedPlace(saved.id, label);
    onClose();
  };
  return (
    <Dialog
      title={texts.rename}
      onClose={onClose}
      actions={[
        { label: save, onPress: submit },
        { label: cancel, onPress: onClose },
      ]}
    >
      <TextField
        label={texts.name}
        value={label}
        maxLength={MAX_LABEL_LENGTH}
        autoFocus
        selectTextOnFocus
        onChangeText={setLabel}
        onSubmitEditing={submit}
      />
    </Dialog>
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
