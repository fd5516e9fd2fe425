import { Tabs } from "expo-router/js-tabs";
import type { ReactElement } from "react";
import { FloatingTabs } from "@/components/frame/floating-tabs";

export default function TabsLayout(): ReactElement {
  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <FloatingTabs {...props} />}>
      <Tabs.Screen name="index" />
      <Tabs.Screen name="saved" />
      <Tabs.Screen name="store" />
      <Tabs.Screen name="settings" />
    </Tabs>
  );
}
