import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { type ReactElement, useState } from "react";
import { AppText, Button, Dialog, goBack, Screen, TextField } from "@/components/ui";
import { useMessages } from "@/i18n";
import { reportMessages } from "@/i18n/reports";
import type { LatLon } from "@/lib/geo/coordinates";
import { formatCoordinates } from "@/lib/search/coordinates-text";
import { NOTE_MAX_CHARS, type ReportType } from "@/types/api";
import { ReportTypeChoice } from "./report-type-choice";

interface Props {
  point: LatLon;
  onSend: (type: ReportType, note: string) => void;
}

export function ReportForm({ point, onSend }: Props): ReactElement {
  const messages = useMessages(reportMessages);
  const navigation = useNavigation();
  const [type, setType] = useState<ReportType>();
  const [note, setNote] = useState("");
  const [leaving, setLeaving] = useState<{ goOn: () => void }>();
  const stay = (): void => setLeaving(undefined);
  usePreventRemove(note.trim() !== "", ({ data }) =>
    setLeaving({ goOn: () => navigation.dispatch(data.action) }),
  );

  return (
    <Screen
      title={messages.title}
      onBack={goBack}
      footer={
        <Button
          label={messages.send}
          icon="paper-plane"
          disabled={!type}
          onPress={() => type && onSend(type, note)}
        />
      }
    >
      <AppText tone="secondary">{`${messages.location}: ${formatCoordinates(point)}`}</AppText>
      <ReportTypeChoice value={type} onChange={setType} />
      <TextField
        label={messages.note}
        value={note}
        onChangeText={setNote}
        maxLength={NOTE_MAX_CHARS}
        hint={`${note.length}/${NOTE_MAX_CHARS}`}
        multiline
      />
      {leaving && (
        <Dialog
          title={messages.discardTitle}
          onClose={stay}
          actions={[
            { label: messages.keepEditing, onPress: stay },
            { label: messages.discard, variant: "danger", onPress: leaving.goOn },
          ]}
        />
      )}
    </Screen>
  );
}
