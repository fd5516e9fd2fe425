import { type ReactElement, useState } from "react";
import { Button, Card, ListRow, TextField } from "@/components/ui";
import { useMessages } from "@/i18n";
import { destinationMessages } from "@/i18n/places";
import type { SearchResult } from "@/lib/search/search-result";
import { resultRow } from "./place-rows";

interface Props {
  text: string;
  suggestions: readonly SearchResult[];
  onRetry: (text: string) => void;
  onChoose: (result: SearchResult) => void;
}

export function AddressNotFound({ text, suggestions, onRetry, onChoose }: Props): ReactElement {
  const texts = useMessages(destinationMessages);
  const [edited, setEdited] = useState(text);
  return (
    <>
      <Card>
        <TextField
          label={texts.addressLabel}
          placeholder={texts.addressHint}
          error={texts.addressNotFound}
          value={edited}
          multiline
          autoCorrect={false}
          onChangeText={setEdited}
        />
        <Button
          icon="search"
          label={texts.findAgain}
          disabled={!edited.trim()}
          onPress={() => onRetry(edited)}
        />
      </Card>
      {suggestions.length > 0 && (
        <Card isList title={texts.suggestions}>
          {suggestions.map((result, i) => (
            <ListRow key={i} {...resultRow(result)} onPress={() => onChoose(result)} />
          ))}
        </Card>
      )}
    </>
  );
}
