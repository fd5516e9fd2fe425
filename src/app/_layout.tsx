import "@/theme/global.css";
import { Stack } from "expo-router";
import * as SplashScreen from "expo-splash-screen";
import { useEffect, type ReactElement } from "react";
import { SignInRedirect } from "@/components/account/sign-in-redirect";
import { ObstacleScreen } from "@/components/frame/obstacle-screen";
import { SaveFailureBanner } from "@/components/frame/save-failure-banner";
import { RerouteCount } from "@/components/trip/reroute-count";
import { TripDialogs } from "@/components/trip/trip-dialogs";
import { RootProviders } from "@/providers/root-providers";
import { startApp, useStartUpStore } from "@/providers/start-up";

export { CrashScreen as ErrorBoundary } from "@/components/frame/crash-screen";

void SplashScreen.preventAutoHideAsync();

export default function AppFrame(): ReactElement {
  const { hasStarted, obstacle } = useStartUpStore();
  useEffect(() => {
    void startApp().then(SplashScreen.hideAsync);
  }, []);

  return (
    <RootProviders>
      {obstacle && <ObstacleScreen obstacle={obstacle} />}
      {hasStarted && (
        <>
          <Stack screenOptions={{ headerShown: false }} />
          <TripDialogs />
          <RerouteCount />
          <SignInRedirect />
          <SaveFailureBanner />
        </>
      )}
    </RootProviders>
  );
}
