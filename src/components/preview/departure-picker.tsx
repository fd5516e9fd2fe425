import { type ReactElement, useState } from "react";
import { MINUTE_MS } from "@/components/map/trip-figures";
import { useClockText } from "@/components/map/use-clock-text";
import { AppText, Dialog, Pill } from "@/components/ui";
import { useMessages } from "@/i18n";
import { commonMessages } from "@/i18n/common";
import { previewMessages } from "@/i18n/route-view";
import { DateTimeField } from "./date-time-field";

interface Props {
  /** Undefined is now. */
  departAtMs: number | undefined;
  onChange(departAtMs: number | undefined): void;
}

function DepartureDialog({ departAtMs, onChange, onClose }: Props & { onClose(): void }): ReactElement {
  const texts = useMessages(previewMessages);
  const { cancel } = useMessages(commonMessages);
  const [openedAtMs] = useState(Date.now);
  const [draftMs, setDraftMs] = useState(departAtMs ?? openedAtMs);
  const isAhead = draftMs > openedAtMs - MINUTE_MS;
  const choose = (timeMs: number | undefined): void => {
    onChange(timeMs);
    onClose();
  };
  return (
    <Dialog
      title={texts.departure}
      onClose={onClose}
      actions={[
        { label: texts.setDeparture, disabled: !isAhead, onPress: () => choose(draftMs) },
        { label: texts.leaveNow, variant: "secondary", onPress: () => choose(undefined) },
        { label: cancel, onPress: onClose },
      ]}
    >
      <DateTimeField label={texts.departure} timeMs={draftMs} onChange={setDraftMs} />
      {!isAhead && (
        <AppText role="alert" variant="label" tone="danger">
          {texts.pastDeparture}
        </AppText>
      )}
    </Dialog>
  );
}

export function DeparturePicker({ departAtMs, onChange }: Props): ReactElement {
  const texts = useMessages(previewMessages);
  const clockText = useClockText();
  const [isOpen, setIsOpen] = useState(false);
  const label = departAtMs === undefined ? texts.leaveNow : texts.leaveAt(clockText(departAtMs));
  return (
    <>
      <Pill testID="departure" icon="time-outline" label={label} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <DepartureDialog departAtMs={departAtMs} onChange={onChange} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}
