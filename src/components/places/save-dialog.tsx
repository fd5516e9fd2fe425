import { type ReactElement, useState } from "react";
import { AppText, Dialog, PillChoice, TextField } from "@/components/ui";
import { useMessages } from "@/i18n";
import { commonMessages } from "@/i18n/common";
import { destinationMessages, savedMessages } from "@/i18n/places";
import {
  isSamePlace,
  MAX_LABEL_LENGTH,
  SAVED_KINDS,
  type SavedKind,
  savePlace,
  usePlacesStore,
} from "@/store/places/places-store";
import type { Place } from "@/types/place";
import { SAVED_ICONS } from "./place-rows";

export function SaveDialog({ place, onClose }: { place: Place; onClose: () => void }): ReactElement {
  const texts = useMessages(savedMessages);
  const { save } = useMessages(destinationMessages);
  const { cancel } = useMessages(commonMessages);
  const saved = usePlacesStore((store) => store.saved);
  const own = saved.find((entry) => isSamePlace(entry.place, place));
  const [kind, setKind] = useState<SavedKind>(own?.kind ?? "favorite");
  const [label, setLabel] = useState(own?.label ?? "");
  const holder = saved.find((entry) => kind !== "favorite" && entry.kind === kind && entry !== own);
  const submit = (): void => {
    savePlace(place, kind, label);
    onClose();
  };
  return (
    <Dialog
      title={texts.saveAs}
      onClose={onClose}
      actions={[
        { label: save, onPress: submit },
        { label: cancel, onPress: onClose },
      ]}
    >
      <PillChoice
        label={texts.saveAs}
        options={SAVED_KINDS.map((value) => ({ value, label: texts.kinds[value], icon: SAVED_ICONS[value] }))}
        value={kind}
        onChange={setKind}
      />
      {holder && (
        <AppText variant="caption" tone="secondary">
          {texts.replaces(holder.place.name)}
        </AppText>
      )}
      <TextField
        label={texts.name}
        placeholder={kind === "favorite" ? place.name : texts.kinds[kind]}
        value={label}
        maxLength={MAX_LABEL_LENGTH}
        onChangeText={setLabel}
        onSubmitEditing={submit}
      />
    </Dialog>
  );
}
