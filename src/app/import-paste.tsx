import { getStringAsync } from "expo-clipboard";
import { type ReactElement, useState } from "react";
import { openPlaceText } from "@/components/places/open-destination";
import { Button, Card, goBack, Screen, TextField } from "@/components/ui";
import { useMessages } from "@/i18n";
import { importMessages } from "@/i18n/imports";
import { MAX_TEXT_LENGTH } from "@/lib/links/locate-text";

export default function PasteScreen(): ReactElement {
  const texts = useMessages(importMessages);
  const [text, setText] = useState("");
  const [hasTried, setHasTried] = useState(false);
  const paste = async (): Promise<void> => {
    // A refused clipboard reads as an empty one, and leaves what was typed.
    const copied = await getStringAsync().catch(() => "");
    setHasTried(true);
    if (copied) setText(copied.slice(0, MAX_TEXT_LENGTH));
  };
  const find = (): void => {
    setHasTried(true);
    if (text.trim()) openPlaceText({ text, source: "link" });
  };
  return (
    <Screen
      title={texts.paste}
      onBack={goBack}
      footer={<Button icon="search" label={texts.find} onPress={find} />}
    >
      <Card>
        <TextField
          label={texts.pasteLabel}
          hint={texts.pasteHint}
          error={hasTried && !text.trim() ? texts.pasteEmpty : undefined}
          value={text}
          onChangeText={setText}
          multiline
          autoCorrect={false}
          autoCapitalize="none"
          maxLength={MAX_TEXT_LENGTH}
        />
        <Button
          variant="secondary"
          icon="clipboard-outline"
          label={texts.pasteButton}
          onPress={() => void paste()}
        />
      </Card>
    </Screen>
  );
}
