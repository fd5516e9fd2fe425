import { Redirect } from "expo-router";
import { Tabs } from "expo-router/js-tabs";
import type { ReactElement } from "react";
import { FloatingTabs } from "@/components/frame/floating-tabs";
import { useSettingsStore } from "@/store/settings-store";

export default function TabFrame(): ReactElement {
  const hasFinishedFirstRun = useSettingsStore((settings) => settings.hasFinishedFirstRun);
  if (!hasFinishedFirstRun) return <Redirect href="/download" />;
  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <FloatingTabs {...props} />}>
      <Tabs.Screen name="index" />
      <Tabs.Screen name="saved" />
      <Tabs.Screen name="store" />
      <Tabs.Screen name="settings" />
    </Tabs>
  );
}
