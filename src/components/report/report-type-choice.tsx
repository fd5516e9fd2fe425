import type { ReactElement } from "react";
import { View } from "react-native";
import { AppText, Icon, Tappable } from "@/components/ui";
import { useMessages } from "@/i18n";
import { reportMessages } from "@/i18n/reports";
import { RADIUS, usePalette } from "@/theme";
import { REPORT_TYPES, type ReportType } from "@/types/api";
import { REPORT_ICONS } from "./report-looks";

interface Props {
  value: ReportType | undefined;
  onChange: (type: ReportType) => void;
}

/** Full-width rows, large enough to hit in a moving car. */
export function ReportTypeChoice({ value, onChange }: Props): ReactElement {
  const messages = useMessages(reportMessages);
  const { accent, raised } = usePalette();
  return (
    <View role="radiogroup" aria-label={messages.whatChanged} className="gap-2">
      {REPORT_TYPES.map((type) => {
        const isChosen = type === value;
        const tone = isChosen ? "onAccent" : "text";
        return (
          <Tappable
            key={type}
            role="radio"
            aria-label={messages.types[type]}
            aria-checked={isChosen}
            onPress={() => onChange(type)}
            className="min-h-16 flex-row items-center gap-4 px-4 py-2"
            style={{ borderRadius: RADIUS.card, backgroundColor: isChosen ? accent : raised }}
          >
            <Icon name={REPORT_ICONS[type]} size={28} tone={isChosen ? tone : "accentText"} />
            <AppText variant="strong" tone={tone} style={{ flex: 1, fontSize: 18 }}>
              {messages.types[type]}
            </AppText>
            {isChosen && <Icon name="checkmark" tone={tone} />}
          </Tappable>
        );
      })}
    </View>
  );
}
