import { router } from "expo-router";
import type { ReactElement, ReactNode } from "react";
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useTabBarClearance } from "@/hooks/use-tab-bar-clearance";
import { useMessages } from "@/i18n";
import { commonMessages } from "@/i18n/common";
import { SIZE_PT, SPACE, usePalette } from "@/theme";
import { AppText } from "./app-text";
import { IconButton } from "./icon-button";

/** Back, or to the map when a link opened this screen first. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace("/");
}

interface Props {
  title?: string;
  /** Shows a back button. Usually `goBack`. */
  onBack?: () => void;
  /** After the title; with no title it fills the header, as a search field does. */
  headerContent?: ReactNode;
  /** Keeps the content clear of the floating tab bar. */
  isTab?: boolean;
  /** False when the content is a list that scrolls by itself. */
  scrolls?: boolean;
  isCentered?: boolean;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

export function Screen(props: Props): ReactElement {
  const { title, onBack, headerContent, isTab, scrolls = true, isCentered, footer, children } = props;
  const { background } = usePalette();
  const { back } = useMessages(commonMessages);
  const insets = useSafeAreaInsets();
  const tabBarClearance = useTabBarClearance();
  const bottomEdge = { paddingBottom: isTab ? tabBarClearance : insets.bottom + SPACE.md };
  const content = [styles.column, styles.content, isCentered && styles.centered, !footer && bottomEdge];

  return (
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1, backgroundColor: background }}>
      <View style={{ flex: 1, paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }}>
        {!!(title || onBack || headerContent) && (
          <View style={[styles.column, styles.header, onBack && { paddingLeft: SPACE.xs }]}>
            {onBack && <IconButton icon="arrow-back" label={back} onPress={onBack} />}
            {!!title && (
              <AppText role="heading" variant={onBack ? "heading" : "title"} style={{ flex: 1 }}>
                {title}
              </AppText>
            )}
            {title ? headerContent : <View className="flex-1">{headerContent}</View>}
          </View>
        )}
        {scrolls ? (
          <ScrollView contentContainerStyle={content} keyboardShouldPersistTaps="handled">
            {children}
          </ScrollView>
        ) : (
          <View style={[content, { flex: 1 }]}>{children}</View>
        )}
        {!!footer && <View style={[styles.column, styles.footer, bottomEdge]}>{footer}</View>}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  column: { width: "100%", maxWidth: SIZE_PT.contentWidth, alignSelf: "center", paddingHorizontal: SPACE.md },
  header: {
    minHeight: 64,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.xs,
    paddingVertical: SPACE.sm,
  },
  content: { flexGrow: 1, gap: SPACE.md, paddingVertical: SPACE.sm },
  centered: { justifyContent: "center" },
  footer: { gap: SPACE.sm, paddingTop: SPACE.sm },
});
