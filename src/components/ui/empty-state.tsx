import type { ReactElement } from "react";
import { View } from "react-native";
import { AppText } from "./app-text";
import { Button, type ButtonProps } from "./button";
import type { IconId } from "./icon";
import { IconDisc } from "./icon-disc";

interface Props {
  icon: IconId;
  title: string;
  body?: string;
  action?: ButtonProps;
}

export function EmptyState({ icon, title, body, action }: Props): ReactElement {
  return (
    <View className="items-center gap-2 px-4 py-6">
      <IconDisc icon={icon} size={80} />
      <AppText role="heading" variant="heading" isCentered style={{ marginTop: 8 }}>
        {title}
      </AppText>
      {!!body && (
        <AppText tone="secondary" isCentered>
          {body}
        </AppText>
      )}
      {action && <Button {...action} style={{ marginTop: 16, minWidth: 200 }} />}
    </View>
  );
}
