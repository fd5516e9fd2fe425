import { type ReactElement, useState } from "react";
import { AppText, PillChoice } from "@/components/ui";
import { useMessages } from "@/i18n";
import { savedMessages } from "@/i18n/places";
import {
  isSamePlace,
  SAVED_KINDS,
  type SavedKind,
  savePlace,
  usePlacesStore,
} from "@/store/places/places-store";
import type { Place } from "@/types/place";
import { NameDialog } from "./name-dialog";
import { SAVED_ICONS } from "./place-rows";

export function SaveDialog({ place, onClose }: { place: Place; onClose: () => void }): ReactElement {
  const texts = useMessages(savedMessages);
  const saved = usePlacesStore((store) => store.saved);
  const own = saved.find((entry) => isSamePlace(entry.place, place));
  const [kind, setKind] = useState<SavedKind>(own?.kind ?? "favorite");
  const holder = saved.find((entry) => kind !== "favorite" && entry.kind === kind && entry !== own);
  return (
    <NameDialog
      title={texts.saveAs}
      initialName={own?.label ?? ""}
      placeholder={kind === "favorite" ? place.name : texts.kinds[kind]}
      onSave={(name) => savePlace(place, kind, name)}
      onClose={onClose}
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
    </NameDialog>
  );
}
