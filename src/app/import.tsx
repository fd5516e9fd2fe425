import { router } from "expo-router";
import type { ReactElement } from "react";
import { PhotoRow } from "@/components/import/photo-row";
import { Card, goBack, ListRow, Screen } from "@/components/ui";
import { useMessages } from "@/i18n";
import { importMessages } from "@/i18n/imports";

export default function ImportScreen(): ReactElement {
  const { title, contacts, calendar, paste, pasteHint } = useMessages(importMessages);
  return (
    <Screen title={title} onBack={goBack}>
      <Card isList>
        <ListRow
          icon="people"
          title={contacts.title}
          subtitle={contacts.hint}
          hasChevron
          onPress={() => router.push("/import-contacts")}
        />
        <PhotoRow />
        <ListRow
          icon="calendar"
          title={calendar.title}
          subtitle={calendar.hint}
          hasChevron
          onPress={() => router.push("/import-calendar")}
        />
        <ListRow
          icon="link"
          title={paste}
          subtitle={pasteHint}
          hasChevron
          onPress={() => router.push("/import-paste")}
        />
      </Card>
    </Screen>
  );
}
