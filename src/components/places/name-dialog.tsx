import { type ReactElement, type ReactNode, useState } from "react";
import { Dialog, TextField } from "@/components/ui";
import { useMessages } from "@/i18n";
import { commonMessages } from "@/i18n/common";
import { destinationMessages, savedMessages } from "@/i18n/places";
import { MAX_LABEL_LENGTH } from "@/store/places/places-store";

interface Props {
  title: string;
  initialName: string;
  placeholder?: string;
  /** Choices above the field. Without any, the field takes the focus. */
  children?: ReactNode;
  onSave: (name: string) => void;
  onClose: () => void;
}

/** Asks for the name of a saved place. */
export function NameDialog({
  title,
  initialName,
  placeholder,
  children,
  onSave,
  onClose,
}: Props): ReactElement {
  const texts = useMessages(savedMessages);
  const { save } = useMessages(destinationMessages);
  const { cancel } = useMessages(commonMessages);
  const [name, setName] = useState(initialName);
  const submit = (): void => {
    onSave(name);
    onClose();
  };
  return (
    <Dialog
      title={title}
      onClose={onClose}
      actions={[
        { label: save, onPress: submit },
        { label: cancel, onPress: onClose },
      ]}
    >
      {children}
      <TextField
        label={texts.name}
        placeholder={placeholder}
        value={name}
        maxLength={MAX_LABEL_LENGTH}
        autoFocus={!children}
        selectTextOnFocus
        onChangeText={setName}
        onSubmitEditing={submit}
      />
    </Dialog>
  );
}
