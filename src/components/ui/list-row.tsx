import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { AppText } from "./app-text";
import { Icon, type IconId } from "./icon";
import { IconDisc } from "./icon-disc";
import { Tappable } from "./tappable";

export interface RowContent {
  title: string;
  subtitle?: string;
  icon?: IconId;
}

export const ROW_CLASSES = "min-h-14 flex-row items-center gap-3 py-2";

export function RowLabel({ title, subtitle, icon }: RowContent): ReactElement {
  return (
    <>
      {icon && <IconDisc icon={icon} />}
      <View className="flex-1">
        <AppText variant="strong">{title}</AppText>
        {!!subtitle && (
          <AppText variant="caption" tone="secondary">
            {subtitle}
          </AppText>
        )}
      </View>
    </>
  );
}

interface Props extends RowContent {
  /** A short text at the end of the row. */
  value?: string;
  /** Controls of their own, beside the part that `onPress` covers. */
  trailing?: ReactNode;
  onPress?: () => void;
  hasChevron?: boolean;
  disabled?: boolean;
  testID?: string;
}

export function ListRow({
  value,
  trailing,
  onPress,
  hasChevron,
  disabled,
  testID,
  ...content
}: Props): ReactElement {
  const body = (
    <>
      <RowLabel {...content} />
      {!!value && (
        <AppText variant="caption" tone="secondary" style={{ maxWidth: "55%", textAlign: "right" }}>
          {value}
        </AppText>
      )}
      {hasChevron && <Icon name="chevron-forward" size={18} tone="secondary" />}
    </>
  );
  return (
    <View testID={testID} className="flex-row items-center">
      {onPress ? (
        <Tappable onPress={onPress} disabled={disabled} className={`flex-1 ${ROW_CLASSES}`}>
          {body}
        </Tappable>
      ) : (
        <View className={`flex-1 ${ROW_CLASSES}`}>{body}</View>
      )}
      {trailing}
    </View>
  );
}
