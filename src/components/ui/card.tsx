import type { ReactElement } from "react";
import type { ViewProps } from "react-native";
import { RADIUS, SPACE } from "@/theme";
import { AppText } from "./app-text";
import { Frost } from "./frost";

interface Props extends ViewProps {
  title?: string;
  /** For a card of rows, which bring their own height. */
  isList?: boolean;
}

export function Card({ title, isList, children, style, ...rest }: Props): ReactElement {
  const spacing = isList
    ? { paddingHorizontal: SPACE.md, paddingVertical: SPACE.sm }
    : { padding: SPACE.lg, gap: SPACE.sm };
  return (
    <Frost {...rest} style={[{ borderRadius: RADIUS.card }, spacing, style]}>
      {title !== undefined && (
        <AppText role="heading" variant="label" tone="accentText" style={isList && { paddingTop: SPACE.sm }}>
          {title}
        </AppText>
      )}
      {children}
    </Frost>
  );
}
