import type { ReactElement } from "react";
import { Text, type TextProps } from "react-native";
import { TYPE, usePalette } from "@/theme";

export type Tone = "text" | "secondary" | "accentText" | "onAccent" | "danger" | "success";

interface Props extends TextProps {
  variant?: keyof typeof TYPE;
  tone?: Tone;
  isCentered?: boolean;
}

export function AppText({
  variant = "body",
  tone = "text",
  isCentered,
  style,
  ...rest
}: Props): ReactElement {
  const color = usePalette()[tone];
  return <Text {...rest} style={[TYPE[variant], { color }, isCentered && { textAlign: "center" }, style]} />;
}
