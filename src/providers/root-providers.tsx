import { QueryClientProvider } from "@tanstack/react-query";
import { DarkTheme, DefaultTheme, ThemeProvider } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { useMemo, type ReactElement, type ReactNode } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { PALETTES, useScheme } from "@/theme";
import { appQueries } from "./query-client";

export function RootProviders({ children }: { children: ReactNode }): ReactElement {
  const scheme = useScheme();
  const navigationTheme = useMemo(() => {
    const base = scheme === "dark" ? DarkTheme : DefaultTheme;
    const { background, accent } = PALETTES[scheme];
    return { ...base, colors: { ...base.colors, background, primary: accent } };
  }, [scheme]);

  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: PALETTES[scheme].background }}>
      <QueryClientProvider client={appQueries}>
        <ThemeProvider value={navigationTheme}>
          <StatusBar style="auto" />
          {children}
        </ThemeProvider>
      </QueryClientProvider>
    </GestureHandlerRootView>
  );
}
