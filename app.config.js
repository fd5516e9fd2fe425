const { withCleartextBackend } = require("./app-config/cleartext");
const { version } = require("./package.json");

const AREAS = [require("./app-config/guidance"), require("./app-config/imports")];
const listed = (field) => AREAS.flatMap((area) => area[field] ?? []);

const APP_ID = "app.turnbyturn";
const NIGHT = "#0c0a09";

module.exports = withCleartextBackend({
  name: "Turn By Turn",
  slug: "turnbyturn",
  scheme: "turnbyturn",
  version,
  orientation: "default",
  userInterfaceStyle: "automatic",
  icon: "./assets/icon.png",
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    infoPlist: Object.assign(
      {
        CFBundleDevelopmentRegion: "pt-BR",
        ITSAppUsesNonExemptEncryption: false,
        // For speech with the screen locked. The plugins add the other modes.
        UIBackgroundModes: ["audio"],
        NSLocalNetworkUsageDescription: "Permite baixar o mapa de um servidor na sua rede local.",
      },
      ...listed("infoPlist"),
    ),
  },
  android: {
    package: APP_ID,
    adaptiveIcon: {
      foregroundImage: "./assets/adaptive-icon.png",
      monochromeImage: "./assets/adaptive-icon.png",
      backgroundColor: NIGHT,
    },
    permissions: listed("androidPermissions"),
    blockedPermissions: [
      "android.permission.SYSTEM_ALERT_WINDOW",
      "android.permission.VIBRATE",
      "android.permission.WRITE_EXTERNAL_STORAGE",
      ...listed("blockedPermissions"),
    ],
    intentFilters: listed("intentFilters"),
  },
  web: { output: "single", favicon: "./assets/favicon.png", themeColor: NIGHT },
  plugins: [
    "expo-router",
    ["expo-dev-client", { addGeneratedScheme: false }],
    ["expo-splash-screen", { image: "./assets/adaptive-icon.png", imageWidth: 240, backgroundColor: NIGHT }],
    ["expo-localization", { supportedLocales: ["pt-BR", "en"] }],
    "@maplibre/maplibre-react-native",
    "expo-background-task",
    ["expo-secure-store", { faceIDPermission: false }],
    ...listed("plugins"),
  ],
});
