import { type ReactElement, useState } from "react";
import { Button, Dialog } from "@/components/ui";
import { useMessages } from "@/i18n";
import { commonMessages } from "@/i18n/common";
import { savedMessages, searchMessages } from "@/i18n/places";
import { clearRecents } from "@/store/places/places-store";

export function ClearRecentsButton(): ReactElement {
  const label = useMessages(savedMessages).clearRecents;
  const { clear } = useMessages(searchMessages);
  const { cancel } = useMessages(commonMessages);
  const [isAsking, setIsAsking] = useState(false);
  const close = (): void => setIsAsking(false);
  return (
    <>
      <Button variant="quiet" label={label} onPress={() => setIsAsking(true)} />
      <Dialog
        isOpen={isAsking}
        title={`${label}?`}
        onClose={close}
        actions={[
          { label: clear, variant: "danger", onPress: clearRecents },
          { label: cancel, onPress: close },
        ]}
      />
    </>
  );
}
