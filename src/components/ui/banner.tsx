import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useMessages } from "@/i18n";
import { commonMessages } from "@/i18n/common";
import { FixedScheme, OVER_MAP, PALETTES, RADIUS, useScheme } from "@/theme";
import { AppText } from "./app-text";
import { Icon, type IconId } from "./icon";
import { IconButton } from "./icon-button";
import { Pill } from "./pills";
import type { Action } from "./tappable";

interface Props {
  text: string;
  /** "note" sits in a page; "overMap" and "error" are dark in both schemes. */
  tone?: "note" | "overMap" | "error";
  icon?: IconId;
  action?: Action;
  onDismiss?: () => void;
  testID?: string;
}

export function Banner({ text, tone = "note", icon, action, onDismiss, testID }: Props): ReactElement {
  const pageScheme = useScheme();
  const scheme = tone === "note" ? pageScheme : "dark";
  const { close } = useMessages(commonMessages);
  const { raised, hairline } = PALETTES[scheme];
  const backgroundColor = { note: raised, overMap: OVER_MAP.solid, error: OVER_MAP.error }[tone];
  const isError = tone === "error";
  return (
    <FixedScheme value={scheme}>
      <View
        testID={testID}
        role={isError ? "alert" : "status"}
        aria-live="polite"
        className="min-h-12 flex-row items-center gap-3 py-2 pl-4 pr-2"
        style={{
          backgroundColor,
          borderRadius: RADIUS.card,
          borderColor: hairline,
          borderWidth: StyleSheet.hairlineWidth,
        }}
      >
        <Icon
          name={icon ?? (isError ? "alert-circle" : "information-circle")}
          tone={isError ? "text" : "accentText"}
        />
        <AppText variant="label" style={{ flex: 1 }}>
          {text}
        </AppText>
        {action && <Pill {...action} />}
        {onDismiss && <IconButton icon="close" label={close} onPress={onDismiss} />}
      </View>
    </FixedScheme>
  );
}
