import { type ReactElement, useState } from "react";
import { FONT, RADIUS, SIZE_PT, SPACE, usePalette, useScheme } from "@/theme";
import type { DateTimeFieldProps } from "./field-props";

/** The input wants local time, written as ISO without a zone. */
function localIsoMinute(timeMs: number): string {
  return new Date(timeMs - new Date(timeMs).getTimezoneOffset() * 60_000).toISOString().slice(0, 16);
}

export function DateTimeField({ label, timeMs, onChange }: DateTimeFieldProps): ReactElement {
  const { text, background, outline } = usePalette();
  const [firstValue] = useState(() => localIsoMinute(timeMs));
  return (
    <input
      type="datetime-local"
      aria-label={label}
      defaultValue={firstValue}
      onChange={({ target }) => onChange(new Date(target.value).getTime())}
      style={{
        // Positioned like the views around it, or the card's backdrop would lie over it.
        position: "relative",
        minHeight: SIZE_PT.button,
        padding: `0 ${SPACE.md}px`,
        font: `18px ${FONT.medium}`,
        color: text,
        background,
        border: `1px solid ${outline}`,
        borderRadius: RADIUS.field,
        colorScheme: useScheme(),
      }}
    />
  );
}
