import type { ReactElement, ReactNode } from "react";
import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet, View } from "react-native";
import { OVER_MAP, SPACE, usePalette } from "@/theme";
import { AppText } from "./app-text";
import { Button, type ButtonProps } from "./button";
import { Card } from "./card";
import type { IconId } from "./icon";
import { IconDisc } from "./icon-disc";

interface Props {
  isOpen?: boolean;
  title: string;
  body?: string;
  icon?: IconId;
  children?: ReactNode;
  /** Top to bottom. The first is gold and the others quiet, unless they name a variant. */
  actions: readonly ButtonProps[];
  /** Android's back button, or Escape. A tap outside does nothing, so typed text is not lost to it. */
  onClose: () => void;
}

export function Dialog({
  isOpen = true,
  title,
  body,
  icon,
  children,
  actions,
  onClose,
}: Props): ReactElement | null {
  const { raised } = usePalette();
  if (!isOpen) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      supportedOrientations={["portrait", "landscape"]}
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <ScrollView contentContainerStyle={styles.center} keyboardShouldPersistTaps="handled">
          <Card style={[styles.card, { backgroundColor: raised }]}>
            {icon && (
              <View className="items-center">
                <IconDisc icon={icon} size={64} />
              </View>
            )}
            <AppText role="heading" variant="heading" isCentered={!!icon}>
              {title}
            </AppText>
            {!!body && (
              <AppText tone="secondary" isCentered={!!icon}>
                {body}
              </AppText>
            )}
            {children}
            <View className="gap-2 pt-2">
              {actions.map((action, index) => (
                <Button key={action.label} variant={index === 0 ? "gold" : "quiet"} {...action} />
              ))}
            </View>
          </Card>
        </ScrollView>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: OVER_MAP.scrim },
  center: { flexGrow: 1, alignItems: "center", justifyContent: "center", padding: SPACE.lg },
  card: { width: "100%", maxWidth: 400 },
});
