import "@/theme/global.css";
import { Stack } from "expo-router";
import * as SplashScreen from "expo-splash-screen";
import { useEffect, useState, type ReactElement } from "react";
import { SaveFailureBanner } from "@/components/frame/save-failure-banner";
import { TripDialogs } from "@/components/trip/trip-dialogs";
import { RootProviders } from "@/providers/root-providers";
import { startApp } from "@/providers/start-up";

export { CrashScreen as ErrorBoundary } from "@/components/frame/crash-screen";

void SplashScreen.preventAutoHideAsync();

export default function RootLayout(): ReactElement {
  const [hasStarted, setHasStarted] = useState(false);
  useEffect(() => {
    void startApp().then(() => {
      setHasStarted(true);
      SplashScreen.hide();
    });
  }, []);

  return (
    <RootProviders>
      {hasStarted && (
        <>
          <Stack screenOptions={{ headerShown: false }} />
          <TripDialogs />
          <SaveFailureBanner />
        </>
      )}
    </RootProviders>
  );
}
