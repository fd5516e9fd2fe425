import Constants from "expo-constants";

const DEFAULT_PORT = 8080;

/** With no trailing slash. A development build falls back to the computer that serves its JavaScript. */
export function backendUrl(): string {
  const configured = process.env.EXPO_PUBLIC_BACKEND_URL;
  if (configured) return configured.replace(/\/+$/, "");
  const developmentHost = Constants.expoConfig?.hostUri?.replace(/:\d+$/, "") ?? "localhost";
  return `http://${developmentHost}:${DEFAULT_PORT}`;
}
